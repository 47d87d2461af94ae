import { canBeTexted, codeMinutes } from "@amrai/core/contract/accounts";
import type { Deps } from "../../platform/deps";
import { conflict, invalid } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { countAgainstAllowance } from "./allowances";
import type { Allowance } from "./allowances";
import { issueCode, redeemCode } from "./one-time-codes";
import type { Claim } from "./one-time-codes";
import { changeProfile, readProfile } from "./profile";

const perClient: RateLimit = {
  name: "texts-by-client",
  most: 200,
  minutes: 60,
  perClient: true,
  message: "Too many codes were asked for from this network. Try again in an hour.",
};
const perAccount: RateLimit = {
  name: "texts-by-account",
  most: 10,
  minutes: 24 * 60,
  message: "You have asked for too many codes today. Try again tomorrow.",
};
const perAccountHourly: RateLimit = {
  name: "texts",
  most: 4,
  minutes: 60,
  message: "We have sent several codes already. Use the newest, or try again in an hour.",
};
const textsADay: Allowance = {
  name: "texts-daily",
  each: perAccount.most,
  strangers: { first: 30, later: 20 },
  message: "This number has had too many codes today. Try again tomorrow.",
};

export async function sendPhoneCode(deps: Deps, userId: string, client: string) {
  const { sms } = deps;
  if (!sms) throw conflict("not_offered", "Phone confirmation isn't available.");
  const { phone, claim } = await phoneToConfirm(deps, userId);

  await countAgainstLimit(deps, perClient, client);
  await countAgainstLimit(deps, perAccount, userId);
  await countAgainstLimit(deps, perAccountHourly, claim.address);
  await countAgainstAllowance(deps, textsADay, phone, { id: userId, isFamiliar: false });
  await issueCode(deps, claim, (code) =>
    sms.send({
      to: phone,
      text: `${code} is your Amrai code to confirm this phone. It works for ${codeMinutes} minutes. Don't share it.`,
    }),
  );
}

export async function confirmPhone(deps: Deps, userId: string, code: string) {
  const { phone, claim } = await phoneToConfirm(deps, userId);
  await redeemCode(deps, claim, code);
  return changeProfile(deps.db, userId)
    .set({ phoneConfirmed: true })
    .where("phone", "=", phone)
    .executeTakeFirstOrThrow(() => invalid("code", "Your number changed. Ask for a new code."));
}

async function phoneToConfirm({ db }: Deps, userId: string) {
  const { phone, phoneConfirmed } = await readProfile(db, userId);
  if (phone === null) throw invalid("phone", "Add a mobile number to your profile first.");
  if (!canBeTexted(phone)) throw invalid("phone", "We can only confirm Indian mobiles.");
  if (phoneConfirmed) throw conflict("already_confirmed", "This number is already confirmed.");
  const claim: Claim = { purpose: "phone", address: `${userId}:${phone}`, by: userId };
  return { phone, claim };
}
