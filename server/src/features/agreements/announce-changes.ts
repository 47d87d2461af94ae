import { agreements, forOwners } from "@amrai/core/agreements";
import type { Agreement } from "@amrai/core/agreements";
import { formatDate } from "@amrai/core/wording";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { lockUnlessDeleted } from "../accounts/lock-account";
import { notify } from "../notifications/notify";

/** For each agreement and each minute, so that these emails never crowd out a booking's. */
const batchSize = 100;

/** Tells each person once that something they accepted has a new version. */
export async function announceChanges({ db, clock }: Deps) {
  for (const agreement of forOwners) {
    const behind = await db
      .selectFrom("acceptances")
      .select("userId")
      .where("agreement", "=", agreement)
      .where("knowsOf", "<", agreements[agreement].version)
      .limit(batchSize)
      .execute();
    for (const { userId } of behind) {
      await db.transaction().execute((tx) => announce(tx, userId, agreement, clock.now()));
    }
  }
}

async function announce(tx: Tx, userId: string, agreement: Agreement, now: Date) {
  if (!(await lockUnlessDeleted(tx, userId))) return;
  const { name, path, version, since } = agreements[agreement];
  const alreadyKnows = await tx
    .selectFrom("acceptances")
    .select("version")
    .where((eb) => eb.and({ userId, agreement }))
    .where("knowsOf", ">=", version)
    .executeTakeFirst();
  await tx
    .updateTable("acceptances")
    .set({ knowsOf: version })
    .where((eb) => eb.and({ userId, agreement }))
    .where("knowsOf", "<", version)
    .execute();
  if (alreadyKnows) return;

  const title = `We have changed our ${name}`;
  const body = `The new version applies from ${formatDate(since)}. Please read it. Bookings already made keep their prices and policy.`;
  await notify(
    tx,
    { userId, type: "terms_changed", title, body, link: path, email: "always" },
    now,
  );
}
