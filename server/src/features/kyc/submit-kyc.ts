import type * as api from "@amrai/core/contract/kyc";
import type { RequestOf } from "@amrai/core/contract/route";
import { t, translated } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict, Refusal } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { lockAccount } from "../accounts/lock-account";
import { grantRole } from "../accounts/roles";
import { storeDocument } from "../media/documents";
import { removeDocument } from "../media/remove-files";
import { sealBank } from "./bank-details";
import { lockKyc } from "./lock-kyc";

type KycForm = RequestOf<typeof api.submitKyc>["body"];

const submissions: RateLimit = translated(() => ({
  name: "kyc-submissions",
  most: 20,
  minutes: 24 * 60,
  message: t("You have sent your KYC many times today. Try again tomorrow."),
}));

export async function submitKyc(deps: Deps, userId: string, form: KycForm, idPhoto: Buffer) {
  await countAgainstLimit(deps, submissions, userId);
  const documentKey = await storeDocument(deps, idPhoto);
  try {
    await saveKyc(deps, userId, form, documentKey);
  } catch (error) {
    if (error instanceof Refusal) await removeDocument(deps.db, documentKey);
    throw error;
  }
}

function saveKyc({ db, vault, clock }: Deps, userId: string, form: KycForm, idDocumentKey: string) {
  return db.transaction().execute(async (tx) => {
    await lockAccount(tx, userId);
    const before = await lockKyc(tx, userId);
    // Otherwise this would be a way to change bank details without the emailed code.
    if (before?.identityVerified) {
      throw conflict(
        "already_verified",
        t("Your identity is verified. You can still change your bank details."),
      );
    }
    const row = {
      status: "pending",
      version: (before?.version ?? 0) + 1,
      legalName: form.legalName,
      sealedPan: vault.seal(form.pan),
      idKind: form.idKind,
      idDocumentKey,
      sealedBank: sealBank(vault, form),
      submittedAt: clock.now(),
      reviewedAt: null,
    } as const;
    await tx
      .insertInto("kyc")
      .values({ userId, ...row })
      .onConflict((clash) => clash.column("userId").doUpdateSet(row))
      .execute();
    if (before?.idDocumentKey) await removeDocument(tx, before.idDocumentKey);
    await grantRole(tx, userId, "owner");
  });
}
