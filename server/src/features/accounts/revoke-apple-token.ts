import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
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

export async function resealAppleTokens({ db, vault }: Deps) {
  const linked = await db
    .selectFrom("signInWays")
    .select(["kind", "subject", "sealedToken"])
    .where("sealedToken", "is not", null)
    .$narrowType<{ sealedToken: Buffer }>()
    .execute();
  for (const way of linked) {
    const sealedToken = vault.reseal(way.sealedToken);
    await db
      .updateTable("signInWays")
      .set({ sealedToken })
      .where((eb) => eb.and(way))
      .execute();
  }
  for (const row of await db
    .selectFrom("appleRevocations")
    .select(["id", "sealedToken"])
    .execute()) {
    const sealedToken = vault.reseal(row.sealedToken);
    await db
      .updateTable("appleRevocations")
      .set({ sealedToken })
      .where("id", "=", row.id)
      .execute();
  }
}
