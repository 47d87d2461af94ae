import type { Db } from "../../platform/database";

/** True while any stay has yet to earn, any money is owed, or a payout could still come back. */
export async function needsBankDetails(db: Db, ownerId: string): Promise<boolean> {
  const toEarn = db
    .selectFrom("bookings")
    .select("id")
    .where("ownerId", "=", ownerId)
    .where("paymentId", "is not", null)
    .where((eb) => eb("status", "=", "confirmed").or("earnsAt", "is not", null));
  const toPay = db
    .selectFrom("payouts")
    .select("id")
    .where("ownerId", "=", ownerId)
    .where((eb) => eb("status", "<>", "paid").or("checkAt", "is not", null));
  return (await toEarn.unionAll(toPay).limit(1).execute()).length > 0;
}
