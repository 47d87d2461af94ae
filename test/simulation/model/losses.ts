import type { Books } from "../../../dev/stand-ins/razorpay/books";
import { minute, ownersShare } from "./arithmetic";
import type { Booking, Model } from "./model";
import { ensure } from "./violation";

/** A refund that the server has recorded without having asked for it. */
export interface OutsideRefund {
  id: string;
  booking: string;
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
  const most = Math.min(left ?? 0, booking.sold ? booking.total - booking.refunded : 0);
  // A move that returned everything in this same step has counted the loss already.
  const isCounted = booking.cancellationFee === 0 && lost <= (left ?? 0);
  ensure("books", lost <= most || isCounted, `${booking.label} lost ${lost} by ${source}.`);
  if (lost === 0) return;
  booking.refunded += Math.min(lost, most);
  booking.losses.set(id, lost);
}

export function followDecision(booking: Booking, id: string, isAbsorbed: boolean) {
  if (isAbsorbed) booking.absorbed += booking.losses.get(id)!;
  booking.losses.delete(id);
  if (booking.firstShare !== undefined) {
    booking.firstShare = Math.max(booking.firstShare, ownersShare(booking));
  }
}

/** What should be holding a booking's payout. `polledAt` is when the server last could have asked. */
function stopsOn(booking: Booking, books: Books, polledAt: number) {
  const disputes = [...books.disputes.values()].filter(
    ({ payment_id, status, created_at }) =>
      books.payments.get(payment_id)!.order_id === booking.orderId &&
      /open|review/.test(status) &&
      (created_at + 1) * 1000 + 10 * minute <= polledAt,
  );
  const suspension = booking.listing.suspended ? ["a suspension"] : [];
  return [...suspension, ...booking.losses.keys(), ...disputes.map(({ id }) => id)];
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
