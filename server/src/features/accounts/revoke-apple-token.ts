import type { Tx } from "../../platform/database";
import { enqueue } from "../../platform/jobs";
import type { Job } from "../../platform/jobs";

/** The token outlives its account, tied to nobody, so that a deletion never waits on Apple. */
export async function revokeLater(tx: Tx, sealedToken: Buffer) {
  const revocation = await tx
    .insertInto("appleRevocations")
    .values({ sealedToken })
    .returning("id")
    .executeTakeFirstOrThrow();
  await enqueue(tx, revokeAppleToken, revocation);
}

export const revokeAppleToken: Job<{ id: string }> = {
  name: "revoke-apple-token",
  async run({ db, apple, vault }, { id }) {
    const waiting = db.selectFrom("appleRevocations").select("sealedToken").where("id", "=", id);
    for (const { sealedToken } of await waiting.execute()) {
      if (!apple) throw new Error("Sign in with Apple is no longer set up.");
      await apple.revoke(vault.open(sealedToken).toString());
    }
    await db.deleteFrom("appleRevocations").where("id", "=", id).execute();
  },
};
