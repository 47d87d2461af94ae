import { after, dateInIndia, hourMs, instantAt, minuteMs } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { GatewayUnavailable } from "../../ports/gateway";
import { noteDifference } from "../ledger/differences";
import { compareBooks } from "./compare-books";

/** By then the webhooks for the day's last payments have come. */
const runsAtHour = 2;
const retryMinutes = 30;

/** Once a day, compares the ledger with Razorpay's books since the last run that finished. */
export async function reconcile(deps: Deps) {
  const { db, clock, log } = deps;
  const day = dateInIndia(after(clock.now(), -runsAtHour * hourMs));
  if (!(await claim(deps, day))) return;

  const to = instantAt(day, "00:00");
  const span = { from: await uncomparedSince(db, to), to };
  try {
    for await (const [kind, differing] of compareBooks(deps, span)) {
      await noteDifference(db, kind, differing, clock.now());
    }
    await db.updateTable("reconciliations").set({ done: true }).where("day", "=", day).execute();
  } catch (err) {
    if (!(err instanceof GatewayUnavailable)) throw err;
    log.warn({ err }, "Reconciliation waits for Razorpay");
  }
}

/** Where the last finished run ended. Before any has, the first booking or `latest`, if sooner. */
export async function uncomparedSince(db: Db, latest: Date) {
  const done = db.selectFrom("reconciliations").select("day").where("done", "=", true);
  const last = await done.orderBy("day", "desc").limit(1).executeTakeFirst();
  if (last) return instantAt(last.day, "00:00");
  const { first } = await db
    .selectFrom("bookings")
    .select((eb) => eb.fn.min<Date | null>("createdAt").as("first"))
    .executeTakeFirstOrThrow();
  return first && first < latest ? first : latest;
}

function claim({ db, clock }: Deps, day: IsoDate) {
  const startedAt = clock.now();
  return db
    .insertInto("reconciliations")
    .values({ day, startedAt })
    .onConflict((clash) =>
      clash
        .column("day")
        .doUpdateSet({ startedAt })
        .where("reconciliations.done", "=", false)
        .where("reconciliations.startedAt", "<=", after(startedAt, -retryMinutes * minuteMs)),
    )
    .returning("day")
    .executeTakeFirst();
}
