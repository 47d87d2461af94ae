import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { redeemCode } from "./one-time-codes";
import { readProfile } from "./profile";
import { emailCode } from "./send-code";

export async function sendFreshCode(deps: Deps, userId: string, client: string) {
  const claim = await freshClaim(deps, userId);
  const claimant = { id: userId, isFamiliar: true };
  await emailCode(deps, { claim, to: claim.address, claimant, client });
}

/** Proves that whoever is signed in can read the account's email now. Call it outside a transaction. */
export async function redeemFreshCode(deps: Deps, userId: string, code: string) {
  await redeemCode(deps, await freshClaim(deps, userId), code);
}

async function freshClaim({ db }: Deps, userId: string) {
  const { email } = await readProfile(db, userId);
  if (!email) throw conflict("email_required", t("First add an email, under Ways to sign in."));
  return { purpose: "bank_details", address: email, by: userId } as const;
}
