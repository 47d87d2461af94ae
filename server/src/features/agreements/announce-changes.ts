import { agreements, forOwners } from "@amrai/core/agreements";
import type { Agreement } from "@amrai/core/agreements";
import type { IsoDate } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { formatDate } from "@amrai/core/wording";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { lockUnlessDeleted } from "../accounts/lock-account";
import { notify } from "../notifications/notify";
import { noticeWords } from "../notifications/wording";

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
  const { path, version, since } = agreements[agreement];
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

  const words = termsChanged({ agreement, since });
  await notify(tx, { ...words, userId, type: "terms_changed", link: path, email: "always" }, now);
}

const termsChanged = noticeWords(
  "terms_changed",
  ({ agreement, since }: { agreement: Agreement; since: IsoDate }) => ({
    title: t("We have changed our {agreement}", { agreement: agreements[agreement].name }),
    body: t(
      "The new version applies from {date}. Please read it. Bookings already made keep their prices and policy.",
      { date: formatDate(since) },
    ),
  }),
);
