import type { PersonalData } from "../../platform/feature";
import { removeDocument } from "../media/remove-files";
import { eraseBankDetails } from "./bank-details";
import { lockKyc } from "./lock-kyc";
import { readOwnKyc } from "./read-kyc";

export const kycData: PersonalData = {
  async collect(deps, userId) {
    const { kyc } = await readOwnKyc(deps, userId);
    if (!kyc) return {};
    const { status, reason, legalName, pan, idKind, bankHolder, bankAccountLast4, ifsc } = kyc;
    return { kyc: { status, reason, legalName, pan, idKind, bankHolder, bankAccountLast4, ifsc } };
  },

  // The last verified bank account stays, sealed, so that what the owner is owed still reaches them.
  async erase(tx, userId) {
    const kyc = await lockKyc(tx, userId);
    if (kyc?.idDocumentKey) await removeDocument(tx, kyc.idDocumentKey);
    if (!kyc?.identityVerified) return eraseBankDetails(tx, userId);
    await tx
      .updateTable("kyc")
      .set({
        status: "verified",
        reason: null,
        legalName: "",
        sealedPan: null,
        idDocumentKey: null,
        sealedBank: kyc.sealedFormerBank ?? kyc.sealedBank,
        sealedFormerBank: null,
      })
      .where("userId", "=", userId)
      .execute();
  },
};
