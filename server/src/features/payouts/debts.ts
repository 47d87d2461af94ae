import { rupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { sql } from "kysely";
import type { Tx } from "../../platform/database";

/** RazorpayX's smallest payout. */
export const leastPayout = rupees(1);

/** What reaches the bank once the owner's debt is taken. Under ₹1 waits for their next payout. */
export const netOfDebt = (amount: Paise, debt: Paise): Paise =>
  amount - debt < leastPayout ? 0 : amount - debt;

/** Locks the owner's debt, and gives its new total. It remembers the booking that began it. */
export async function addToDebt(
  tx: Tx,
  { ownerId, bookingId }: { ownerId: string; bookingId: string },
  amount: Paise,
  now: Date,
): Promise<Paise> {
  const total = sql<Paise>`owner_debts.amount + excluded.amount`;
  const goesOn = sql`sign(${total}) = sign(owner_debts.amount)`;
  const debt = await tx
    .insertInto("ownerDebts")
    .values({ ownerId, bookingId, amount, since: now })
    .onConflict((clash) =>
      clash.column("ownerId").doUpdateSet({
        amount: total,
        bookingId: sql`case when ${goesOn} then owner_debts.booking_id else excluded.booking_id end`,
        since: sql`case when ${goesOn} then owner_debts.since else excluded.since end`,
        sealedIdentity: sql`case when ${total} > 0 then owner_debts.sealed_identity end`,
      }),
    )
    .returning("amount")
    .executeTakeFirstOrThrow();
  return debt.amount;
}
