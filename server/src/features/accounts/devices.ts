import type { Db } from "../../platform/database";

/** A device's token moves to its newest sign-in, so whoever used it before is no longer pushed to. */
export function registerDevice(db: Db, signInId: string, pushToken: string) {
  return db.transaction().execute(async (tx) => {
    await forgetPushTokens(tx, [pushToken]);
    await tx.updateTable("signIns").set({ pushToken }).where("id", "=", signInId).execute();
  });
}

export async function forgetPushTokens(db: Db, tokens: string[]) {
  if (tokens.length === 0) return;
  await db
    .updateTable("signIns")
    .set({ pushToken: null })
    .where((eb) => eb("pushToken", "=", eb.fn.any(eb.val(tokens))))
    .execute();
}
