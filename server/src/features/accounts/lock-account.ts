import type { Tx } from "../../platform/database";
import { signedOut } from "../../platform/errors";
import { statement } from "../../platform/statement";

/** Keeps a request that was under way from storing personal data after the account is deleted. */
export async function lockAccount(tx: Tx, userId: string) {
  if (!(await lockUnlessDeleted(tx, userId))) throw signedOut();
}

/** Keeps what a person does, and the deletion of their account, in single file. False if deleted. */
export async function lockUnlessDeleted(tx: Tx, userId: string): Promise<boolean> {
  return (await selectAndLock(tx, { userId })).length > 0;
}

const selectAndLock = statement<{ userId: string }>()((db, arg) =>
  db
    .selectFrom("users")
    .select("id")
    .where("id", "=", arg("userId"))
    .where("deletedAt", "is", null)
    .forNoKeyUpdate(),
);
