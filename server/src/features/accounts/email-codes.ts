import { codeMinutes } from "@amrai/core/contract/accounts";
import type { Deps } from "../../platform/deps";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { composeMail } from "./compose-mail";
import { issueCode, redeemCode } from "./one-time-codes";
import { readProfile } from "./profile";

const perClient: RateLimit = {
  name: "email-codes-by-client",
  most: 30,
  minutes: 15,
  perClient: true,
  message: "Too many codes were asked for from this network. Try again in 15 minutes.",
};
const perAddress: RateLimit = {
  name: "email-codes",
  most: 8,
  minutes: 15,
  message: "We have sent several codes already. Use the newest, or try again in 15 minutes.",
};
const perAddressDaily: RateLimit = {
  name: "email-codes-daily",
  most: 40,
  minutes: 24 * 60,
  message: "This address has had too many codes today. Try again tomorrow.",
};

const uses = {
  sign_in: { to: "sign in to Amrai", otherwise: "you can ignore this email" },
  bank_details: {
    to: "change your bank details on Amrai",
    otherwise: "someone may be using your account, so write to us",
  },
};

export const sendSignInCode = (deps: Deps, email: string, client: string) =>
  emailCode(deps, "sign_in", email, client);

export const redeemSignInCode = (deps: Deps, email: string, code: string) =>
  redeemCode(deps, { purpose: "sign_in", address: email }, code);

export async function sendFreshCode(deps: Deps, userId: string, client: string) {
  const { email } = await readProfile(deps.db, userId);
  await emailCode(deps, "bank_details", email, client);
}

/** Proves that whoever is signed in can read the account's email now. Call it outside a transaction. */
export async function redeemFreshCode(deps: Deps, userId: string, code: string) {
  const { email } = await readProfile(deps.db, userId);
  await redeemCode(deps, { purpose: "bank_details", address: email }, code);
}

async function emailCode(deps: Deps, purpose: keyof typeof uses, email: string, client: string) {
  await countAgainstLimit(deps, perClient, client);
  await countAgainstLimit(deps, perAddress, `${purpose}:${email}`);
  await countAgainstLimit(deps, perAddressDaily, `${purpose}:${email}`);

  const use = uses[purpose];
  await issueCode(deps, { purpose, address: email }, (code) =>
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
