import type * as api from "@amrai/core/contract/kyc";
import type { RequestOf } from "@amrai/core/contract/route";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { redeemFreshCode } from "../accounts/email-codes";
import { lockAccount } from "../accounts/lock-account";
import { notify } from "../notifications/notify";
import { sealBank } from "./bank-details";
import { lockKyc } from "./lock-kyc";
import { kycNotices } from "./notices";

type BankForm = RequestOf<typeof api.changeBankDetails>["body"];

export async function changeBankDetails(deps: Deps, userId: string, form: BankForm) {
  await redeemFreshCode(deps, userId, form.code);
  await deps.db.transaction().execute(async (tx) => {
    await lockAccount(tx, userId);
    const before = await lockKyc(tx, userId);
    if (!before?.identityVerified) {
      throw conflict(
        "kyc_required",
        t("Until your KYC is verified, correct it by submitting it again."),
      );
    }
    const now = deps.clock.now();
    await tx
      .updateTable("kyc")
      .set({
        status: "pending",
        version: before.version + 1,
        sealedBank: sealBank(deps.vault, form),
        sealedFormerBank: before.sealedFormerBank ?? before.sealedBank,
        submittedAt: now,
        reviewedAt: null,
      })
      .where("userId", "=", userId)
      .execute();
    await notify(tx, { userId, ...kycNotices.bankChanged }, now);
  });
}
