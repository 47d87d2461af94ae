import type { Deps } from "../../platform/deps";
import type { Decision } from "../kyc/decision";
import { decideKyc } from "../kyc/review-kyc";
import { wakePayouts } from "./pursue-payout";

/** Payouts that failed or waited for the owner's bank account go as soon as it is verified. */
export async function verifyKyc(deps: Deps, approval: Decision) {
  await decideKyc(deps, approval);
  await wakePayouts(deps.db, { ownerId: approval.id }, deps.clock.now());
}
