import type { Marketplace } from "./start-marketplace";

/** Each account's debits less its credits, leaving out those that come to nothing. */
export async function balances({ db }: Marketplace, ...bookings: { id: string }[]) {
  const ids = bookings.map(({ id }) => id);
  const entries = await db
    .selectFrom("ledgerEntries")
    .select(["debit", "credit", "amount"])
    .$if(ids.length > 0, (query) => query.where("bookingId", "in", ids))
    .execute();
  const totals: Record<string, number> = {};
  for (const { debit, credit, amount } of entries) {
    totals[debit] = (totals[debit] ?? 0) + amount;
    totals[credit] = (totals[credit] ?? 0) - amount;
  }
  return Object.fromEntries(Object.entries(totals).filter(([, total]) => total !== 0));
}

/** The kinds of notice in a person's inbox about a booking, in alphabetical order. */
export async function noticesOf(
  { db }: Marketplace,
  person: { id: string },
  booking: { id: string },
) {
  const rows = await db
    .selectFrom("notifications")
    .select("type")
    .where("userId", "=", person.id)
    .where("bookingId", "=", booking.id)
    .execute();
  return rows.map(({ type }) => type).sort();
}

/** The status and amount of each payout that RazorpayX has made for a booking, oldest first. */
export const payoutsFor = ({ razorpay }: Marketplace, { id }: { id: string }) =>
  [...razorpay.books.payouts.values()]
    .filter(({ reference_id }) => reference_id?.startsWith(id.replaceAll("-", "")))
    .map(({ status, amount }) => [status, amount]);
