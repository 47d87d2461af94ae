import { after, dayMs } from "@amrai/core/dates";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { sweepBatch, sweepEach } from "../../platform/jobs";
import type { Vault } from "../../platform/vault";
import { notificationsData } from "../notifications/personal-data";
import { isOwedRefund } from "../payments/owe-refund";

export const keepEmail = (tx: Tx, vault: Vault, userId: string, email: string) =>
  tx
    .insertInto("keptEmails")
    .values({ userId, sealedEmail: vault.seal(email) })
    .execute();

/** Forgets a leaver's address once their refunds are done and they have been told so. */
export async function eraseKeptEmails(deps: Deps) {
  const leavers = await deps.db
    .selectFrom("keptEmails")
    .select("userId as id")
    // Stuck refunds can't then fill every batch.
    .orderBy((eb) => eb.fn("random"))
    .limit(sweepBatch)
    .execute();
  await sweepEach(deps, leavers, async ({ id }) => {
    if ((await isOwedRefund(deps.db, id)) || (await awaitsMail(deps, id))) return;
    await deps.db.transaction().execute(async (tx) => {
      await tx.deleteFrom("keptEmails").where("userId", "=", id).execute();
      await notificationsData.erase(tx, id, deps);
    });
  });
}

/** An email that is still unsent after a day has run out of tries. */
function awaitsMail({ db, clock }: Deps, userId: string) {
  return db
    .selectFrom("notifications")
    .select("id")
    .where("userId", "=", userId)
    .where("mailDue", "=", true)
    .where("createdAt", ">", after(clock.now(), -dayMs))
    .limit(1)
    .executeTakeFirst();
}
