import { addDays, dateInIndia } from "@amrai/core/dates";
import type { Line } from "./books";
import { bankReferenceFor, type Gateway } from "./gateway";

const gstPercent = 18;
const daysToSettle = 2;

const dayOf = (unixSeconds: number) => dateInIndia(new Date(unixSeconds * 1000));

/** As Razorpay states a charge: `fee` includes `tax`. */
export function feeOf(beforeTax: number) {
  const tax = Math.round((beforeTax * gstPercent) / 100);
  return { fee: Math.round(beforeTax) + tax, tax };
}

/** Moves the account's balance by an amount, less any fee, in a line that waits to be settled. */
export function addLine(
  gateway: Gateway,
  line: Pick<Line, "id" | "type"> & Partial<Pick<Line, "payment_id" | "dispute_id">>,
  change: number,
  { fee, tax } = feeOf(0),
) {
  gateway.books.save<Line>({
    entity: "line",
    entity_id: line.id,
    amount: Math.abs(change),
    currency: "INR",
    credit: Math.max(change - fee, 0),
    debit: Math.max(fee - change, 0),
    fee,
    tax,
    payment_id: null,
    dispute_id: null,
    settlement_id: null,
    settlement_utr: null,
    settled_at: null,
    created_at: gateway.now(),
    ...line,
  });
}

/** Sends the bank what is two days old. While that sums to a debt, it waits for more payments. */
export function settleBalance(gateway: Gateway) {
  const { books } = gateway;
  const lastDay = addDays(dayOf(gateway.now()), -daysToSettle);
  const due = [...books.lines.values()].filter(
    (line) => !line.settlement_id && dayOf(line.created_at) <= lastDay,
  );
  if (due.reduce((sum, { credit, debit }) => sum + credit - debit, 0) <= 0) return;

  const id = gateway.newId("setl");
  for (const line of due) {
    // Razorpay's sample report leaves the bank's reference off an adjustment.
    const settlement_utr = line.type === "adjustment" ? null : bankReferenceFor(id);
    books.save({ ...line, settlement_id: id, settlement_utr, settled_at: gateway.now() });
  }
}

export function linesSettledOn({ books }: Gateway, day: string) {
  return [...books.lines.values()].filter(
    ({ settled_at }) => settled_at !== null && dayOf(settled_at) === day,
  );
}
