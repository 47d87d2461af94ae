import type { IdKind, KycStatus } from "@amrai/core/contract/kyc";
import type { Generated } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    kyc: {
      userId: string;
      status: KycStatus;
      /** Why it was last rejected. It stays for the next reviewer to read. */
      reason: string | null;
      version: Generated<number>;
      identityVerified: Generated<boolean>;
      legalName: string;
      /** Null, like the document, once the account is deleted. */
      sealedPan: Buffer | null;
      idKind: IdKind;
      idDocumentKey: string | null;
      sealedBank: Buffer;
      /** The verified account, while a change from it awaits review. */
      sealedFormerBank: Buffer | null;
      submittedAt: Date;
      reviewedAt: Date | null;
    };
  }
}
