import { codeMinutes } from "@amrai/core/contract/accounts";
import { t, translated } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict, tooMany } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { countAgainstAllowance, countClaimant } from "./allowances";
import type { Allowance, Claimant } from "./allowances";
import { composeMail } from "./compose-mail";
import { emailedKey } from "./familiar-callers";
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

const emailLimits: Limits = translated(() => ({
  perClient: [
    {
      name: "email-codes-by-client",
      most: 300,
      minutes: 15,
      perClient: true,
      message: t("Too many codes were asked for from this network. Try again in 15 minutes."),
    },
  ],
  perClaimant: {
    name: "email-codes",
    most: 8,
    minutes: 15,
    message: t("We have sent several codes already. Use the newest, or try again in 15 minutes."),
  },
  aDay: {
    name: "email-codes-daily",
    each: 40,
    strangers: { first: 120, later: 60 },
    message: t(
      "This address has had too many codes today. Try again tomorrow, or use the link beside the last code that we emailed.",
    ),
  },
}));

const textLimits: Limits = translated(() => ({
  perClient: [
    {
      name: "texts-by-client",
      most: 200,
      minutes: 60,
      perClient: true,
      message: t("Too many codes were asked for from this network. Try again in an hour."),
    },
    {
      name: "texts-by-client-daily",
      most: 400,
      minutes: 24 * 60,
      perClient: true,
      message: t("Too many codes were asked for from this network today. Use your email instead."),
    },
  ],
  perClaimant: {
    name: "texts",
    most: 4,
    minutes: 60,
    message: t("We have sent several codes already. Use the newest, or try again in an hour."),
  },
  aDay: {
    name: "texts-daily",
    each: 10,
    strangers: { first: 30, later: 20 },
    message: t("This number has had too many codes today. Try again tomorrow."),
  },
}));

export const textsPerAccount: RateLimit = translated(() => ({
  name: "texts-by-account",
  most: textLimits.aDay.each,
  minutes: 24 * 60,
  message: t("You have asked for too many codes today. Try again tomorrow."),
}));

/** Anyone can ask for codes, so the rest of the day's texts is kept for notices and known devices. */
const strangersShare = 0.6;

type EmailUse = keyof ReturnType<typeof wordsOfEmails>;

export async function emailCode(deps: Deps, request: CodeRequest<EmailUse>) {
  await countRequest(deps, emailLimits, request);
  const sideLink = request.claim.purpose === "sign_in" ? linkPastLimits(deps, request.to) : null;
  await issueCode(deps, request.claim, (code) => {
    const [subject, ...paragraphs] = wordsOfEmails({ code, minutes: codeMinutes })[
      request.claim.purpose
    ];
    return deps.mail.send(
      composeMail(deps.settings, { to: request.to, subject, headline: code, paragraphs, sideLink }),
    );
  });
}

const linkPastLimits = (deps: Deps, email: string) => ({
  label: t("If you are told of too many codes, start again here"),
  link: `/sign-in?deviceKey=${emailedKey(deps, email, deps.clock.now())}`,
});

function wordsOfEmails(figures: { code: string; minutes: number }) {
  const ignorable = t(
    "Nobody from Amrai will ever ask you for it. If you didn't ask for it, you can ignore this email.",
  );
  const takenOver = t(
    "Nobody from Amrai will ever ask you for it. If you didn't ask for it, someone may be using your account, so write to us.",
  );
  return {
    sign_in: [
      t("{code} is your code to sign in to Amrai", figures),
      t("Enter this code to sign in to Amrai. It works once, for {minutes} minutes.", figures),
      ignorable,
    ],
    bank_details: [
      t("{code} is your code to change your bank details on Amrai", figures),
      t(
        "Enter this code to change your bank details on Amrai. It works once, for {minutes} minutes.",
        figures,
      ),
      takenOver,
    ],
    new_address: [
      t("{code} is your code to add this email to an Amrai account", figures),
      t(
        "Enter this code to add this email to an Amrai account. It works once, for {minutes} minutes.",
        figures,
      ),
      ignorable,
    ],
    old_email: [
      t("{code} is your code to take this email off your Amrai account", figures),
      t(
        "Enter this code to take this email off your Amrai account. It works once, for {minutes} minutes.",
        figures,
      ),
      takenOver,
    ],
  } as const;
}

const templates = {
  sign_in: "sign_in_code",
  new_address: "new_mobile_code",
  phone: "phone_code",
} as const;

export async function textCode(deps: Deps, request: CodeRequest<keyof typeof templates>) {
  if (!deps.sms) throw conflict("not_offered", t("We can't send texts. Use your email."));
  await countRequest(deps, textLimits, request);
  const { claim, to, claimant } = request;
  await issueCode(deps, claim, async (code) => {
    const text = { template: templates[claim.purpose], values: { code } };
    if (await sendText(deps, to, text, claimant.isFamiliar ? 1 : strangersShare)) return;
    throw tooMany(t("We can't text any more codes today. Use your email, or try again tomorrow."));
  });
}

async function countRequest(deps: Deps, limits: Limits, request: CodeRequest<unknown>) {
  const { claim, to, claimant, client } = request;
  for (const limit of limits.perClient) await countAgainstLimit(deps, limit, client);
  await countClaimant(deps, limits.perClaimant, `${claim.purpose}:${to}`, claimant);
  await countAgainstAllowance(deps, limits.aDay, `${claim.purpose}:${to}`, claimant);
}
