import type { Deps } from "../../platform/deps";

export async function resealPayouts({ db, vault }: Deps) {
  const unanswered = await db
    .selectFrom("transferAttempts")
    .select(["id", "sealedBank"])
    .where("sealedBank", "is not", null)
    .$narrowType<{ sealedBank: Buffer }>()
    .execute();
  for (const { id, sealedBank } of unanswered) {
    await db
      .updateTable("transferAttempts")
      .set({ sealedBank: vault.reseal(sealedBank) })
      .where("id", "=", id)
      .where("sealedBank", "=", sealedBank)
      .execute();
  }

  const debtors = await db
    .selectFrom("ownerDebts")
    .select(["ownerId", "sealedIdentity"])
    .where("sealedIdentity", "is not", null)
    .$narrowType<{ sealedIdentity: Buffer }>()
    .execute();
  for (const { ownerId, sealedIdentity } of debtors) {
    await db
      .updateTable("ownerDebts")
      .set({ sealedIdentity: vault.reseal(sealedIdentity) })
      .where("ownerId", "=", ownerId)
      .where("sealedIdentity", "=", sealedIdentity)
      .execute();
  }
}
