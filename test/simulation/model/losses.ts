import type { Books } from "../../../dev/stand-ins/razorpay/books";
import { minute } from "./arithmetic";
import { inHand } from "./model";
import type { Booking, Model } from "./model";
import { lowerPart } from "./payments";
import { shareAfterGst } from "./tax";
import { ensure } from "./violation";

/** A refund that the server has recorded without having asked for it. */
export interface OutsideRefund {
  id: string;
  booking: string;
  payment: string;
  source: string;
  /** The part that it says it did not owe already. */
  lost: number;
}

/**
 * The model can't know which of its refunds the server had yet to send, so it holds the loss
 * between bounds. The final account then shows whether any guest got too much or too little.
 */
export function followLoss(booking: Booking, loss: OutsideRefund, books: Books) {
  const { id, source, lost } = loss;
  const left = books.refunds.get(source)?.amount ?? books.disputes.get(source)?.amount_deducted;
  const { change } = booking;
  const waiting = change?.payment?.id === loss.payment ? change.payment : undefined;
  const most = Math.min(left ?? 0, waiting ? waiting.amount - waiting.lost : inHand(booking));
  ensure("books", lost <= most, `${booking.label} lost ${lost} by ${source}.`);
  if (lost === 0) return;
  if (waiting) booking.change = { ...change!, payment: { ...waiting, lost: waiting.lost + lost } };
  else booking.refunded += lost;
  lowerPart(booking, loss.payment, lost);
  booking.losses.set(id, loss);
}

export function followDecision(booking: Booking, id: string, isAbsorbed: boolean) {
  const { payment, lost } = booking.losses.get(id)!;
  if (booking.change?.payment?.id === payment) booking.change = undefined;
  if (isAbsorbed && booking.parts.has(payment)) booking.absorbed += lost;
  booking.losses.delete(id);
  if (booking.firstShare !== undefined) {
    booking.firstShare = Math.max(booking.firstShare, shareAfterGst(booking));
  }
}

/** What should be holding a booking's payout. `polledAt` is when the server last could have asked. */
function stopsOn(booking: Booking, books: Books, polledAt: number) {
  const disputes = [...books.disputes.values()].filter(
    ({ payment_id, status, created_at }) =>
      [booking.orderId, ...booking.charges.keys()].includes(
        books.payments.get(payment_id)!.order_id,
      ) &&
      /open|review/.test(status) &&
      (created_at + 1) * 1000 + 10 * minute <= polledAt,
  );
  const suspension = booking.listing.suspended ? ["a suspension"] : [];
  const problem = booking.problem?.heldUntil ? ["a problem"] : [];
  return [...suspension, ...problem, ...booking.losses.keys(), ...disputes.map(({ id }) => id)];
}

/** No payout may begin in a step that one stop lasted through. */
export class PayoutWatch {
  readonly #seen = new Set<string>();
  #stops = new Map<string, string[]>();

  check(model: Model, books: Books, polledAt: number) {
    const keyOf = ({ id }: Booking) => id.replaceAll("-", "");
    const stops = new Map(model.bookings.map((it) => [keyOf(it), stopsOn(it, books, polledAt)]));
    for (const { id, reference_id } of books.payouts.values()) {
      if (this.#seen.has(id) || model.landed.has(id)) continue;
      this.#seen.add(id);
      const key = reference_id?.slice(0, 32) ?? "";
      const stop = stops.get(key)?.find((each) => this.#stops.get(key)?.includes(each));
      ensure("held", !stop, `${id} left despite ${stop}.`);
    }
    this.#stops = stops;
  }
}
