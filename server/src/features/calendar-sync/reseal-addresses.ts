import type { Deps } from "../../platform/deps";

export async function resealAddresses({ db, vault }: Deps) {
  const sources = await db.selectFrom("calendarSources").select(["id", "sealedAddress"]).execute();
  for (const { id, sealedAddress } of sources) {
    if (!sealedAddress) continue;
    await db
      .updateTable("calendarSources")
      .set({ sealedAddress: vault.reseal(sealedAddress) })
      .where("id", "=", id)
      .execute();
  }
}
