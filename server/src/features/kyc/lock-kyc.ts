import type { Tx } from "../../platform/database";

export const lockKyc = (tx: Tx, userId: string) =>
  tx
    .selectFrom("kyc")
    .select(["status", "version", "identityVerified", "idDocumentKey"])
    .select(["sealedPan", "sealedBank", "sealedFormerBank"])
    .where("userId", "=", userId)
    .forUpdate()
    .executeTakeFirst();
