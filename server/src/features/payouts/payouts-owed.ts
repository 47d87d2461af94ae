import { after, dayMs } from "@amrai/core/dates";
import { reversibleDays } from "@amrai/core/payouts";
import type { Db } from "../../platform/database";
import { leastPayout } from "./debts";
import { hasUndecidedLoss } from "./stops";

/** True while any stay has yet to earn, any money is owed, or a payout could still come back. */
export async function needsBankDetails(db: Db, ownerId: string, now: Date): Promise<boolean> {
  const toEarn = db
    .selectFrom("bookings")
    .select("id")
    .where("ownerId", "=", ownerId)
    .where("soldAt", "is not", null)
    .where((eb) => eb("status", "=", "confirmed").or("earnsAt", "is not", null));
  const toPay = db
    .selectFrom("payouts")
    .select("id")
    .where("ownerId", "=", ownerId)
    .where((eb) => eb("status", "<>", "paid").or("checkAt", "is not", null));
  // A repeat of a payout is not asked about again, but can come back too.
  const justSent = db
    .selectFrom("ledgerEntries")
    .select((eb) => eb.ref("ownerId").$notNull().as("id"))
    .where("ownerId", "=", ownerId)
    .where("kind", "in", ["payout", "payout_repeated"])
    .where("postedAt", ">", after(now, -reversibleDays * dayMs));
  const inCredit = db
    .selectFrom("ownerDebts")
    .select("ownerId as id")
    .where("ownerId", "=", ownerId)
    .where("amount", "<=", -leastPayout);
  const mayEarn = db
    .selectFrom("users")
    .select("id")
    .where("id", "=", ownerId)
    .where(hasUndecidedLoss(ownerId));
  const reasons = toEarn.unionAll([toPay, justSent, inCredit, mayEarn]);
  return (await reasons.limit(1).execute()).length > 0;
}
