import type { Books } from "../../../dev/stand-ins/razorpay/books";
import { sumOf } from "./arithmetic";
import type { Model } from "./model";
import { divisionOf, ownersOf, sentTo, staysWith } from "./money";
import type { LedgerCopy } from "./money";
import { ensure, ensureSame } from "./violation";

export interface Outstanding {
  /** The staff's list of what needs a person. */
  listed: { kind: string; bookingId: string | null; amount: number | null }[];
  /** What will be taken from each owner's later payouts. */
  debts: Map<string, number>;
  /** Every difference that staff were shown. */
  differences: { kind: string; amount: number }[];
}

/** Once the faults have stopped and all news is in, every captured rupee has exactly one place. */
export function closeBooks(model: Model, ledger: LedgerCopy, books: Books, open: Outstanding) {
  const amountOf = (items: { kind: string; amount: number | null }[], wanted: string) =>
    sumOf(items, ({ kind, amount }) => (kind === wanted ? amount! : 0));
  const divisions = model.bookings.map(divisionOf);
  const captured = sumOf(books.payments.values(), (paid) => (paid.captured ? paid.amount : 0));
  const returned = sumOf(books.refunds.values(), ({ status, amount }) =>
    status === "processed" ? amount : 0,
  );
  const places = {
    refunded: returned + amountOf(model.byHand, "refund"),
    paidOut: sumOf(ownersOf(model), (owner) => sentTo(owner, model, books.payouts.values())),
    earned: sumOf(divisions, ({ platform }) => platform),
    heldForStays: sumOf(divisions, ({ held }) => held),
    listed: sumOf(["refund", "payout", "payment"], (kind) => amountOf(open.listed, kind)),
    guestsDebts: -amountOf(open.differences, "refund_repeated"),
    ownersDebts: -sumOf(open.debts.values(), (debt) => debt),
  };

  for (const owner of ownersOf(model)) {
    const stays = staysWith(owner, model);
    const listed = open.listed.filter(({ bookingId }) => stays.some(({ id }) => id === bookingId));
    const debt = open.debts.get(owner.id) ?? 0;
    const provided =
      sentTo(owner, model, books.payouts.values()) + amountOf(listed, "payout") - debt;
    const earned = sumOf(stays, (stay) => divisionOf(stay).owner);
    ensureSame("accounted", `Sent or listed for ${owner.label}`, provided, earned);
    ensure("accounted", -debt < 100, `${-debt} is carried forward for ${owner.label}, unsent.`);
  }

  const falseAlarm = open.differences.find(({ kind }) => /_(unknown|foreign|amount)$/.test(kind));
  ensure("books", !falseAlarm, `Reconciliation reported ${falseAlarm?.kind}.`);

  const balances = {
    gateway: returned - captured,
    bank: places.paidOut + amountOf(model.byHand, "refund"),
    held: places.heldForStays + amountOf(open.listed, "payment"),
    refunds_owed: amountOf(open.listed, "refund") + places.guestsDebts,
    owners_owed: amountOf(open.listed, "payout") + places.ownersDebts,
    revenue: places.earned,
  };
  for (const [account, due] of Object.entries(balances)) {
    ensureSame("books", `The ledger's "${account}"`, ledger.accounts.of(account), due);
  }
  const placed = sumOf(Object.values(places), (amount) => amount);
  ensureSame("accounted", `The sum of ${JSON.stringify(places)}`, placed, captured);
  return { captured, ...places };
}
