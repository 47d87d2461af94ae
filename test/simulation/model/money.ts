import type { Books, Payout } from "../../../dev/stand-ins/razorpay/books";
import { ownersShare, sumOf } from "./arithmetic";
import { inHand } from "./model";
import type { Booking, Member, Model } from "./model";
import { ensure, ensureSame } from "./violation";

export interface Entry {
  kind: string;
  debit: string;
  credit: string;
  amount: number;
  booking: string | null;
  source: string | null;
}

/** Running totals by name. */
export class Sums extends Map<string, number> {
  add(key: string, amount = 1) {
    this.set(key, this.of(key) + amount);
  }
  of(key: string) {
    return this.get(key) ?? 0;
  }
}

/** The server's ledger, added up by the model. */
export class LedgerCopy {
  /** Credits less debits. */
  readonly accounts = new Sums();
  readonly payments = new Set<string>();
  readonly #posted = new Map<string | null, Sums>();

  take({ kind, debit, credit, amount, booking, source }: Entry, books: Books) {
    this.accounts.add(debit, -amount);
    this.accounts.add(credit, amount);
    this.postedOn(booking).add(kind, amount);
    ensure("accounted", kind !== "refund_too_small" || amount < 100, `${amount} was not refunded.`);
    if (kind !== "capture") return;
    const payment = books.payments.get(source!);
    ensure("once", !this.payments.has(source!), `The ledger has ${source} twice.`);
    ensureSame("books", `Captured by ${source}`, amount, payment?.captured ? payment.amount : 0);
    this.payments.add(source!);
  }

  /** By kind of entry. Null stands for the payments that match no booking. */
  postedOn(bookingId: string | null) {
    if (!this.#posted.has(bookingId)) this.#posted.set(bookingId, new Sums());
    return this.#posted.get(bookingId)!;
  }
}

/** How a stay's money is divided by now. */
export function divisionOf(booking: Booking) {
  const { amount = 0, lost = 0 } = booking.change?.payment ?? {};
  const kept = inHand(booking) + amount - lost;
  if (booking.firstShare === undefined) return { held: kept, owner: 0, platform: 0 };
  const owner = ownersShare(booking);
  return { held: 0, owner, platform: kept - owner };
}

/** Each owner has an account that ends in their number, which is all that the gateway shows of it. */
export const accountEndingOf = ({ label }: Member) => label.replace(/\D/g, "").padStart(4, "0");

/** What has left for an owner's bank, or is on its way. */
export function sentTo(owner: Member, model: Model, payouts: Iterable<Payout>) {
  const ending = accountEndingOf(owner);
  const byGateway = sumOf(payouts, ({ fund_account, status, amount }) =>
    fund_account.bank_account.last4 === ending && status.startsWith("process") ? amount : 0,
  );
  const byHand = sumOf(model.byHand, ({ kind, bookingId, amount }) =>
    kind === "payout" && model.bookingsById.get(bookingId!)!.listing.owner === owner ? amount : 0,
  );
  return byGateway + byHand;
}

export const ownersOf = (model: Model) => new Set(model.listings.map(({ owner }) => owner));

export const staysWith = (owner: Member, model: Model) =>
  model.bookings.filter(({ listing }) => listing.owner === owner);

/** What must hold at every moment, however far the server's news lags behind the gateway. */
export function checkMoney(model: Model, ledger: LedgerCopy, books: Books) {
  const sentBack = new Sums();
  const processed = new Sums();
  for (const { id, payment_id, status, amount, receipt } of books.refunds.values()) {
    const stay = bookingPaidBy(model, books, payment_id)?.id ?? "";
    const isKnowing = receipt && !model.overdue.has(id) && !model.forgotten.has(id);
    if (status !== "failed" && isKnowing) sentBack.add(stay, amount);
    if (status === "processed" || model.sentBackByBank.has(id)) processed.add(stay, amount);
  }
  for (const { kind, bookingId, amount } of model.byHand) {
    const booking = model.bookingsById.get(bookingId!);
    if (booking && kind === "refund") sentBack.add(booking.id, amount);
  }

  for (const booking of model.bookings) {
    const { label, id } = booking;
    const posted = ledger.postedOn(booking.id);
    const { held, owner, platform } = divisionOf(booking);
    const owed = posted.of("capture") - held - owner - platform;
    const net = (kind: string) => posted.of(kind) - posted.of(`${kind}_returned`);
    const sent = sentBack.of(id);
    ensure("once", sent <= owed, `${label} is owed ${owed}, and was sent ${sent}.`);
    ensureSame("books", `Refunds owed on ${label}`, posted.of("refund_owed"), owed);
    checkNewRefunds(model, books, booking, owed);
    // The shares stay as they were until staff have decided who bears a loss.
    if (booking.losses.size === 0) {
      ensureSame("books", `The owner's share of ${label}`, net("earning"), owner);
      ensureSame("books", `Our share of ${label}`, net("fee"), platform);
    }
    const isBacked = posted.of("refund_paid") + posted.of("refund_repeated") <= processed.of(id);
    ensure("books", isBacked, `The ledger has a refund of ${label} that the gateway has not made.`);
  }

  const timely = payoutsForKnownStays(model, books).filter(({ id }) => !model.overdue.has(id));
  for (const owner of ownersOf(model)) {
    const earned = sumOf(staysWith(owner, model), ({ firstShare = 0, formerShare = 0 }) =>
      Math.max(firstShare, formerShare),
    );
    const sent = sentTo(owner, model, timely);
    ensure("once", sent <= earned, `${owner.label} earned ${earned}, and was sent ${sent}.`);
  }
}

const bookingPaidBy = (model: Model, books: Books, paymentId: string) =>
  model.bookingsByOrder.get(books.payments.get(paymentId)!.order_id);

/** A refund may leave only if it is still owed after all that anyone has refunded of its payment. */
function checkNewRefunds(model: Model, books: Books, booking: Booking, owed: number) {
  const { label } = booking;
  for (const { id, payment_id, receipt } of books.refunds.values()) {
    if (model.checked.has(id) || bookingPaidBy(model, books, payment_id) !== booking) continue;
    model.checked.add(id);
    if (!receipt || model.landed.has(id)) continue;
    const gone = sumOf(books.refundsOf(payment_id), (made) =>
      made.status === "failed" || model.landed.has(made.id) ? 0 : made.amount,
    );
    ensure(
      "once",
      gone <= owed,
      `${label} is owed ${owed}, and ${id} brings its refunds to ${gone}.`,
    );
  }
}

/** A restore can lose a whole booking, whose payout is then no part of the books. */
export function payoutsForKnownStays(model: Model, books: Books) {
  const lost = (reference: string | null) => model.lostStays.has(reference?.slice(0, 32) ?? "");
  return [...books.payouts.values()].filter(({ reference_id }) => !lost(reference_id));
}
