import type { Deps } from "../../platform/deps";

export async function resealPayouts({ db, vault }: Deps) {
  const underWay = await db
    .selectFrom("payouts")
    .select(["id", "sealedBank"])
    .where("sealedBank", "is not", null)
    .$narrowType<{ sealedBank: Buffer }>()
    .execute();
  for (const { id, sealedBank } of underWay) {
    await db
      .updateTable("payouts")
      .set({ sealedBank: vault.reseal(sealedBank) })
      .where("id", "=", id)
      .where("sealedBank", "=", sealedBank)
      .execute();
  }
}
