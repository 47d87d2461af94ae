import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { statement } from "../../platform/statement";
import { summariseBank } from "./bank-details";

/** An owner's KYC with their account's details. Each route's reply picks what its reader may see. */
export async function readKyc({ db, vault }: Deps, userId: string) {
  const [row] = await selectKyc(db, { userId });
  if (!row?.sealedPan) return null;
  const pan = vault.open(row.sealedPan).toString();
  return {
    ...row,
    ...summariseBank(vault, row.sealedBank),
    pan,
    panLast4: pan.slice(-4),
    formerBank: row.sealedFormerBank && summariseBank(vault, row.sealedFormerBank),
  };
}

/** Reviewers still see why it was last rejected. For the owner, sending it again has answered that. */
export async function readOwnKyc(deps: Deps, userId: string) {
  const kyc = await readKyc(deps, userId);
  return { kyc: kyc && { ...kyc, reason: kyc.status === "rejected" ? kyc.reason : null } };
}

export async function isKycVerified(db: Db, userId: string) {
  const [row] = await selectKyc(db, { userId });
  return row?.status === "verified";
}

const selectKyc = statement<{ userId: string }>()((db, arg) =>
  db
    .selectFrom("kyc")
    .innerJoin("users", "users.id", "kyc.userId")
    .select(["id", "name", "email", "phone"])
    .select(["status", "reason", "version", "identityVerified", "submittedAt", "reviewedAt"])
    .select(["legalName", "idKind", "sealedPan", "sealedBank", "sealedFormerBank"])
    .where("userId", "=", arg("userId")),
);
