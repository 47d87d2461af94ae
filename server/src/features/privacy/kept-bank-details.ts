import type { Deps } from "../../platform/deps";
import { sweepBatch, sweepEach } from "../../platform/jobs";
import { eraseBankDetails } from "../kyc/bank-details";
import { needsBankDetails } from "../payouts/payouts-owed";
import { payoutsData } from "../payouts/personal-data";

/** Forgets a leaver's bank account once their last payout can no longer come back. */
export async function eraseKeptBankDetails(deps: Deps) {
  const leavers = await deps.db
    .selectFrom("users")
    .innerJoin("kyc", "kyc.userId", "users.id")
    .select("users.id")
    .where("deletedAt", "is not", null)
    // Stuck payouts can't then fill every batch.
    .orderBy((eb) => eb.fn("random"))
    .limit(sweepBatch)
    .execute();
  await sweepEach(deps, leavers, async ({ id }) => {
    if (await needsBankDetails(deps.db, id, deps.clock.now())) return;
    await deps.db.transaction().execute(async (tx) => {
      await eraseBankDetails(tx, id);
      await payoutsData.erase(tx, id, deps);
    });
  });
}
