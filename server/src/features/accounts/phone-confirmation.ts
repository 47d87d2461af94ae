import { canBeTexted } from "@amrai/core/phone";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict, invalid } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import { redeemCode } from "./one-time-codes";
import { changeProfile, readProfile } from "./profile";
import { textCode, textsPerAccount } from "./send-code";

export async function sendPhoneCode(deps: Deps, userId: string, client: string) {
  const { phone, claim } = await phoneToConfirm(deps, userId);
  await countAgainstLimit(deps, textsPerAccount, userId);
  await textCode(deps, { claim, to: phone, claimant: { id: userId, isFamiliar: false }, client });
}

export async function confirmPhone(deps: Deps, userId: string, code: string) {
  const { phone, claim } = await phoneToConfirm(deps, userId);
  await redeemCode(deps, claim, code);
  return changeProfile(deps.db, userId)
    .set({ phoneConfirmed: true })
    .where("phone", "=", phone)
    .executeTakeFirstOrThrow(() => invalid("code", t("Your number changed. Ask for a new code.")));
}

async function phoneToConfirm({ db }: Deps, userId: string) {
  const { phone, phoneConfirmed } = await readProfile(db, userId);
  if (phone === null) throw invalid("phone", t("Add a mobile number to your profile first."));
  if (!canBeTexted(phone)) throw invalid("phone", t("We can only confirm Indian mobiles."));
  if (phoneConfirmed) throw conflict("already_confirmed", t("This number is already confirmed."));
  const claim = { purpose: "phone", address: `${userId}:${phone}`, by: userId } as const;
  return { phone, claim };
}
