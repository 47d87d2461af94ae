import { codeMinutes } from "@amrai/core/contract/accounts";
import type { Deps } from "../../platform/deps";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { countAgainstAllowance } from "./allowances";
import type { Allowance, Claimant } from "./allowances";
import { composeMail } from "./compose-mail";
import { claimantOf, idOf } from "./familiar-callers";
import type { Caller } from "./familiar-callers";
import { issueCode, redeemCode } from "./one-time-codes";
import type { Claim } from "./one-time-codes";
import { readProfile } from "./profile";

/** It is high because a mobile carrier puts many people behind one address. */
const perClient: RateLimit = {
  name: "email-codes-by-client",
  most: 300,
  minutes: 15,
  perClient: true,
  message: "Too many codes were asked for from this network. Try again in 15 minutes.",
};
const perClaimant: RateLimit = {
  name: "email-codes",
  most: 8,
  minutes: 15,
  message: "We have sent several codes already. Use the newest, or try again in 15 minutes.",
};
const codesADay: Allowance = {
  name: "email-codes-daily",
  each: 40,
  strangers: { first: 120, later: 60 },
  message: "This address has had too many codes today. Try again tomorrow.",
};
/** Together, strangers have 200 chances in a million each day. */
const triesADay: Allowance = {
  name: "email-code-tries",
  each: 60,
  strangers: { first: 120, later: 80 },
  message: "Too many codes have been tried for this address today. Try again tomorrow.",
};

const uses = {
  sign_in: { to: "sign in to Amrai", otherwise: "you can ignore this email" },
  bank_details: {
    to: "change your bank details on Amrai",
    otherwise: "someone may be using your account, so write to us",
  },
};

export async function sendSignInCode(deps: Deps, email: string, caller: Caller) {
  await countAgainstLimit(deps, perClient, caller.client);
  const claimant = await claimantOf(deps, email, caller);
  await emailCode(deps, { purpose: "sign_in", address: email, by: idOf(caller) }, claimant);
}

export async function redeemSignInCode(deps: Deps, email: string, code: string, caller: Caller) {
  await countAgainstAllowance(deps, triesADay, email, await claimantOf(deps, email, caller));
  await redeemCode(deps, { purpose: "sign_in", address: email, by: idOf(caller) }, code);
}

export async function sendFreshCode(deps: Deps, userId: string, client: string) {
  await countAgainstLimit(deps, perClient, client);
  await emailCode(deps, await freshClaim(deps, userId), { id: userId, isFamiliar: true });
}

/** Proves that whoever is signed in can read the account's email now. Call it outside a transaction. */
export async function redeemFreshCode(deps: Deps, userId: string, code: string) {
  await redeemCode(deps, await freshClaim(deps, userId), code);
}

async function freshClaim({ db }: Deps, userId: string) {
  const { email } = await readProfile(db, userId);
  return { purpose: "bank_details", address: email, by: userId } as const;
}

async function emailCode(
  deps: Deps,
  claim: Claim & { purpose: keyof typeof uses },
  claimant: Claimant,
) {
  const { purpose, address: email } = claim;
  await countAgainstLimit(deps, perClaimant, `${purpose}:${email}:${claimant.id}`);
  await countAgainstAllowance(deps, codesADay, `${purpose}:${email}`, claimant);

  const use = uses[purpose];
  await issueCode(deps, claim, (code) =>
    deps.mail.send(
      composeMail(deps.settings, {
        to: email,
        subject: `${code} is your code to ${use.to}`,
        headline: code,
        paragraphs: [
          `Enter this code to ${use.to}. It works once, for ${codeMinutes} minutes.`,
          `Nobody from Amrai will ever ask you for it. If you didn't ask for it, ${use.otherwise}.`,
        ],
      }),
    ),
  );
}
