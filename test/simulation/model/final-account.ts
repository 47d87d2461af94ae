import type { Books } from "../../../dev/stand-ins/razorpay/books";
import { at, dateAt, hour, sumOf } from "./arithmetic";
import { dueOn } from "./model";
import type { Booking, Model } from "./model";
import { divisionOf, ownersOf, payoutsForKnownStays, sentTo, staysWith } from "./money";
import type { LedgerCopy } from "./money";
import { taxOn, tcsAndTds } from "./tax";
import { ensure, ensureSame } from "./violation";

export interface Outstanding {
  /** The staff's list of what needs a person. */
  listed: { kind: string; bookingId: string | null; amount: number | null }[];
  /** The payouts that have not been paid, before any debt is taken from them. */
  unpaid: { bookingId: string; amount: number }[];
  /** What will be taken from each owner's later payouts. */
  debts: Map<string, number>;
  /** Every difference that staff were shown. */
  differences: { kind: string; gatewayId: string; amount: number }[];
  now: number;
}

/** Once the faults have stopped and all news is in, every captured rupee has exactly one place. */
export function closeBooks(model: Model, ledger: LedgerCopy, books: Books, open: Outstanding) {
  const amountOf = (items: { kind: string; amount: number | null }[], wanted: string) =>
    sumOf(items, ({ kind, amount }) => (kind === wanted ? (amount ?? 0) : 0));
  function afterTax(booking: Booking) {
    const { held, owner, platform } = divisionOf(booking);
    const tax = { ...taxOn(booking), ...tcsAndTds(ledger, booking) };
    return {
      ...tax,
      held,
      owner: owner - tax.gst - tax.tcs - tax.tds,
      platform: platform - tax.ownGst,
    };
  }
  const divisions = model.bookings.map(afterTax);
  const taxes = {
    stay_gst: sumOf(divisions, ({ stayGst }) => stayGst),
    service_gst: sumOf(divisions, ({ serviceGst }) => serviceGst),
    gst_ahead: sumOf(divisions, (it) => it.gst + it.ownGst - it.stayGst - it.serviceGst),
    tcs: sumOf(divisions, ({ tcs }) => tcs),
    tds: sumOf(divisions, ({ tds }) => tds),
  };
  const captured = sumOf(books.payments.values(), (paid) => (paid.captured ? paid.amount : 0));
  const payouts = payoutsForKnownStays(model, books);
  const returned =
    sumOf(books.refunds.values(), ({ status, amount }) => (status === "processed" ? amount : 0)) +
    sumOf(books.disputes.values(), ({ amount_deducted }) => amount_deducted);
  const guestsByHand = amountOf(model.byHand, "refund") - amountOf(model.byHand, "sentBack");
  const writtenOff = amountOf(model.byHand, "writtenOff");
  const unpaid = sumOf(open.unpaid, ({ amount }) => amount);
  const tooSmall = sumOf([null, ...model.bookingsById.keys()], (id) =>
    ledger.postedOn(id).of("refund_too_small"),
  );
  const places = {
    refunded: returned + guestsByHand,
    paidOut:
      sumOf(ownersOf(model), (owner) => sentTo(owner, model, payouts)) -
      amountOf(model.byHand, "repaid"),
    earned: sumOf(divisions, ({ platform }) => platform) + tooSmall - writtenOff,
    taxes: sumOf(Object.values(taxes), (amount) => amount),
    heldForStays: sumOf(divisions, ({ held }) => held),
    listed: amountOf(open.listed, "refund") + amountOf(open.listed, "payment") + unpaid,
    guestsDebts: -amountOf(open.differences, "refund_repeated"),
    ownersDebts: -sumOf(open.debts.values(), (debt) => debt),
  };

  for (const owner of ownersOf(model)) {
    const stays = staysWith(owner, model);
    const theirs = <Item extends { bookingId: string | null }>(items: Item[]) =>
      items.filter(({ bookingId }) => stays.some(({ id }) => id === bookingId));
    const debt = open.debts.get(owner.id) ?? 0;
    const provided =
      sentTo(owner, model, payouts) +
      sumOf(theirs(open.unpaid), ({ amount }) => amount) -
      sumOf(["repaid", "writtenOff"], (kind) => amountOf(theirs(model.byHand), kind)) -
      debt;
    const listedDebt = amountOf(theirs(open.listed), "debt");
    ensureSame("accounted", `The listed debt of ${owner.label}`, listedDebt, Math.max(0, debt));
    const earned = sumOf(stays, (stay) => afterTax(stay).owner);
    ensureSame("accounted", `Sent or listed for ${owner.label}`, provided, earned);
    ensure("accounted", -debt < 100, `${-debt} is carried forward for ${owner.label}, unsent.`);
  }

  const listedPayouts = open.listed.filter(({ kind }) => kind === "payout").length;
  ensureSame("accounted", "Unpaid payouts on the staff's list", listedPayouts, open.unpaid.length);
  for (const booking of model.bookings) {
    const isListed = open.listed.some((it) => it.kind === "payment" && it.bookingId === booking.id);
    const isUnpaidStay = dueOn(booking) > 0 && booking.from <= open.now;
    ensureSame("accounted", `${booking.label} is listed as unpaid`, isListed, isUnpaidStay);
  }

  const isOfLostStay = (id: string) => books.payouts.has(id) && !payouts.some((it) => it.id === id);
  const falseAlarm = open.differences.find(
    ({ kind, gatewayId }) =>
      /_(unknown|foreign|amount)$|adjustment/.test(kind) && !isOfLostStay(gatewayId),
  );
  ensure("books", !falseAlarm, `Reconciliation reported ${falseAlarm?.kind}.`);

  // The last nightly run has read the settlements of every day before its own.
  const readUpTo = at(dateAt(open.now - 2 * hour), 0) / 1000;
  const lines = [...books.lines.values()];
  const settledLines = lines.filter(({ settled_at }) => settled_at && settled_at < readUpTo);
  const settled = sumOf(settledLines, ({ credit, debit }) => credit - debit);
  const charged = lines.filter((line) => line.type === "payment" || settledLines.includes(line));
  const [fees, tax] = [sumOf(charged, ({ fee }) => fee), sumOf(charged, (line) => line.tax)];
  const payoutFees = sumOf(payouts, ({ purpose, amount }) => (purpose === "rzp_fees" ? amount : 0));

  const balances = {
    ...taxes,
    gateway: returned + fees + settled - captured,
    bank: places.paidOut + guestsByHand + payoutFees - settled,
    gateway_fees: tax - fees - payoutFees,
    fee_tax: -tax,
    losses: -writtenOff,
    held: places.heldForStays + amountOf(open.listed, "payment"),
    refunds_owed: amountOf(open.listed, "refund") + places.guestsDebts,
    owners_owed: unpaid + places.ownersDebts,
    revenue: places.earned + writtenOff,
  };
  for (const [account, due] of Object.entries(balances)) {
    ensureSame("books", `The ledger's "${account}"`, ledger.accounts.of(account), due);
  }
  const placed = sumOf(Object.values(places), (amount) => amount);
  ensureSame("accounted", `The sum of ${JSON.stringify(places)}`, placed, captured);
  return { captured, ...places };
}
