import type { Tx } from "../../platform/database";
import { signedOut } from "../../platform/errors";

/** Keeps a request that was under way from storing personal data after the account is deleted. */
export async function lockAccount(tx: Tx, userId: string) {
  await tx
    .selectFrom("users")
    .select("id")
    .where("id", "=", userId)
    .where("deletedAt", "is", null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(signedOut);
}
