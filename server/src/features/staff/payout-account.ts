import type { Deps } from "../../platform/deps";
import { conflict, notFound } from "../../platform/errors";
import { logOnBooking } from "../audit/log-staff-action";
import { verifiedBankDetails } from "../kyc/bank-details";
import { isPayoutHeld } from "../payouts/stops";
import { hasFailed } from "./transfer-story";

/** The only place where staff read a whole account number, so that nobody takes one down by phone. */
export async function openPayoutAccount(deps: Deps, staffId: string, id: string) {
  const { db, clock } = deps;
  const payout = await db
    .selectFrom("payouts")
    .select(["ownerId", "bookingId", "status", isPayoutHeld.as("isHeld")])
    .where("id", "=", id)
    .executeTakeFirst();
  if (!payout) throw notFound("payout");
  if (!hasFailed(payout) || payout.isHeld) {
    throw conflict("not_payable", "This payout is not to be paid by hand now.");
  }
  const account = await verifiedBankDetails(deps, payout.ownerId);
  if (!account) {
    throw conflict(
      "kyc_required",
      "The owner's bank account is not verified. Review it in Queue first.",
    );
  }
  const act = { staffId, action: "Opened the owner's bank account", subjectId: payout.bookingId };
  await logOnBooking(db, act, clock.now());
  return account;
}
