import type { Deps } from "../../platform/deps";
import { resealDocument } from "../media/documents";
import { removeDocument } from "../media/remove-files";
import { lockKyc } from "./lock-kyc";

export async function resealKyc(deps: Deps) {
  const rows = await deps.db.selectFrom("kyc").select(["userId", "idDocumentKey"]).execute();
  for (const { userId, idDocumentKey } of rows) await resealOne(deps, userId, idDocumentKey);
}

async function resealOne(deps: Deps, userId: string, original: string | null) {
  const { db, vault, log } = deps;
  const copy = original && (await resealDocument(deps, original));
  if (original && !copy) log.warn({ userId }, "An owner's ID photo is missing from the bucket");
  await db.transaction().execute(async (tx) => {
    const kyc = await lockKyc(tx, userId);
    // The owner may have replaced or erased the document while it was being copied.
    const takesCopy = copy !== null && kyc?.idDocumentKey === original;
    const spare = takesCopy ? original : copy;
    if (spare) await removeDocument(tx, spare);
    if (!kyc) return;
    await tx
      .updateTable("kyc")
      .set({
        idDocumentKey: takesCopy ? copy : kyc.idDocumentKey,
        sealedPan: kyc.sealedPan && vault.reseal(kyc.sealedPan),
        sealedBank: vault.reseal(kyc.sealedBank),
        sealedFormerBank: kyc.sealedFormerBank && vault.reseal(kyc.sealedFormerBank),
      })
      .where("userId", "=", userId)
      .execute();
  });
}
