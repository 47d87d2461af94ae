import { codeMinutes } from "@amrai/core/contract/accounts";
import type { Deps } from "../../platform/deps";
import { conflict, tooMany } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { countAgainstAllowance, countClaimant } from "./allowances";
import type { Allowance, Claimant } from "./allowances";
import { composeMail } from "./compose-mail";
import { issueCode } from "./one-time-codes";
import type { Claim } from "./one-time-codes";
import { sendText } from "./send-text";

interface CodeRequest<Purpose> {
  claim: Claim & { purpose: Purpose };
  /** The email or the mobile. */
  to: string;
  claimant: Claimant;
  client: string;
}

interface Limits {
  /** These are high because a mobile carrier puts many people behind one address. */
  perClient: RateLimit[];
  perClaimant: RateLimit;
  aDay: Allowance;
}

const emailLimits: Limits = {
  perClient: [
    {
      name: "email-codes-by-client",
      most: 300,
      minutes: 15,
      perClient: true,
      message: "Too many codes were asked for from this network. Try again in 15 minutes.",
    },
  ],
  perClaimant: {
    name: "email-codes",
    most: 8,
    minutes: 15,
    message: "We have sent several codes already. Use the newest, or try again in 15 minutes.",
  },
  aDay: {
    name: "email-codes-daily",
    each: 40,
    strangers: { first: 120, later: 60 },
    message: "This address has had too many codes today. Try again tomorrow.",
  },
};

const textLimits: Limits = {
  perClient: [
    {
      name: "texts-by-client",
      most: 200,
      minutes: 60,
      perClient: true,
      message: "Too many codes were asked for from this network. Try again in an hour.",
    },
    {
      name: "texts-by-client-daily",
      most: 400,
      minutes: 24 * 60,
      perClient: true,
      message: "Too many codes were asked for from this network today. Use your email instead.",
    },
  ],
  perClaimant: {
    name: "texts",
    most: 4,
    minutes: 60,
    message: "We have sent several codes already. Use the newest, or try again in an hour.",
  },
  aDay: {
    name: "texts-daily",
    each: 10,
    strangers: { first: 30, later: 20 },
    message: "This number has had too many codes today. Try again tomorrow.",
  },
};

export const textsPerAccount: RateLimit = {
  name: "texts-by-account",
  most: textLimits.aDay.each,
  minutes: 24 * 60,
  message: "You have asked for too many codes today. Try again tomorrow.",
};

/** Anyone can ask for codes, so the rest of the day's texts is kept for notices and known devices. */
const strangersShare = 0.6;

const takenOver = "someone may be using your account, so write to us";
const emailUses = {
  sign_in: { to: "sign in to Amrai", otherwise: "you can ignore this email" },
  bank_details: { to: "change your bank details on Amrai", otherwise: takenOver },
  new_address: { to: "add this email to an Amrai account", otherwise: "you can ignore this email" },
  old_email: { to: "take this email off your Amrai account", otherwise: takenOver },
};

export async function emailCode(deps: Deps, request: CodeRequest<keyof typeof emailUses>) {
  await countRequest(deps, emailLimits, request);
  const use = emailUses[request.claim.purpose];
  await issueCode(deps, request.claim, (code) =>
    deps.mail.send(
      composeMail(deps.settings, {
        to: request.to,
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

const templates = {
  sign_in: "sign_in_code",
  new_address: "new_mobile_code",
  phone: "phone_code",
} as const;

export async function textCode(deps: Deps, request: CodeRequest<keyof typeof templates>) {
  if (!deps.sms) throw conflict("not_offered", "We can't send texts. Use your email.");
  await countRequest(deps, textLimits, request);
  const { claim, to, claimant } = request;
  await issueCode(deps, claim, async (code) => {
    const text = { template: templates[claim.purpose], values: { code } };
    if (await sendText(deps, to, text, claimant.isFamiliar ? 1 : strangersShare)) return;
    throw tooMany("We can't text any more codes today. Use your email, or try again tomorrow.");
  });
}

async function countRequest(deps: Deps, limits: Limits, request: CodeRequest<unknown>) {
  const { claim, to, claimant, client } = request;
  for (const limit of limits.perClient) await countAgainstLimit(deps, limit, client);
  await countClaimant(deps, limits.perClaimant, `${claim.purpose}:${to}`, claimant);
  await countAgainstAllowance(deps, limits.aDay, `${claim.purpose}:${to}`, claimant);
}
