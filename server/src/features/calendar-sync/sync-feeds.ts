import { syncMinutes } from "@amrai/core/contract/calendar-sync";
import type { syncCalendarFeed } from "@amrai/core/contract/calendar-sync";
import { after, dateInIndia, hourMs, minuteMs } from "@amrai/core/dates";
import { t, translated } from "@amrai/core/translate";
import pLimit from "p-limit";
import type { Db, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import type { Call } from "../../platform/http/endpoint";
import { enqueue } from "../../platform/jobs";
import type { Job } from "../../platform/jobs";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { FeedFailure } from "../../ports/feeds";
import { lockProperty } from "../listings/lock-property";
import type { LockedProperty } from "../listings/lock-property";
import { noticeWords } from "../notifications/wording";
import { notifyTeam } from "../teams/notify-team";
import { readFeed } from "./ical/read-feed";
import { readSource } from "./sources";
import { storeReading } from "./store-reading";

const staleAtCheckoutMinutes = 2;
const stalledAfterHours = 6;
const feedsAtOnce = 8;
const maxFeedsARun = 2000;
/** A run starts no fetch after this, so that it ends before the next minute's run begins. */
const runMs = 40_000;

export const readsByClient: RateLimit = translated(() => ({
  name: "calendar-reads",
  most: 60,
  minutes: 10,
  perClient: true,
  message: t("You have synced many calendars just now. Try again in a few minutes."),
}));

export const fetchFeed = async ({ feeds, clock }: Deps, address: string) =>
  readFeed(await feeds.fetch(address), dateInIndia(clock.now()));

export async function syncNow(
  deps: Deps,
  { client, params: { id } }: Call<typeof syncCalendarFeed>,
) {
  const { site } = await readSource(deps.db, id);
  if (site === null) throw conflict("not_a_feed", t("To update a file, upload it again."));
  await countAgainstLimit(deps, readsByClient, client);
  await syncFeed(deps, id);
  return readSource(deps.db, id);
}

/** All feeds share this one background task, so slow sites can't crowd out refunds and mail. */
export const syncDueFeeds = (deps: Deps) => syncOlderThan(deps, syncMinutes);

export const refreshFeedsJob: Job<{ id: string }> = {
  name: "refresh-feeds",
  run: (deps, { id }) => syncOlderThan(deps, staleAtCheckoutMinutes, id),
};

export async function refreshStaleFeeds({ db, clock }: Deps, propertyId: string) {
  const triedBy = after(clock.now(), -staleAtCheckoutMinutes * minuteMs);
  const stale = await feedsTriedBy(db, triedBy, propertyId);
  if (stale.length > 0) await enqueue(db, refreshFeedsJob, { id: propertyId }, propertyId);
}

async function syncOlderThan(deps: Deps, minutes: number, propertyId?: string) {
  const triedBy = after(deps.clock.now(), -minutes * minuteMs);
  const timeUp = AbortSignal.timeout(runMs);
  const inTurn = pLimit(feedsAtOnce);
  const syncs = (await feedsTriedBy(deps.db, triedBy, propertyId)).map(({ id }) =>
    inTurn(() => (timeUp.aborted ? undefined : syncFeed(deps, id, triedBy))).catch((err: unknown) =>
      deps.log.error({ err, id }, "A feed could not be synced"),
    ),
  );
  await Promise.all(syncs);
}

function feedsTriedBy(db: Db, triedBy: Date, propertyId?: string) {
  const due = db
    .selectFrom("calendarSources")
    .select("id")
    .where("site", "is not", null)
    .where("triedAt", "<=", triedBy)
    .orderBy("triedAt")
    .limit(maxFeedsARun);
  return (propertyId ? due.where("propertyId", "=", propertyId) : due).execute();
}

/** With `triedBy`, a feed that another process has taken up since then is left to it. */
async function syncFeed(deps: Deps, id: string, triedBy?: Date) {
  const { db, clock, vault } = deps;
  const claim = db
    .updateTable("calendarSources")
    .set((eb) => ({ triedAt: clock.now(), tries: eb("tries", "+", 1) }))
    .where("id", "=", id)
    .returning(["propertyId", "sealedAddress", "tries"]);
  const feed = await (triedBy ? claim.where("triedAt", "<=", triedBy) : claim).executeTakeFirst();
  if (!feed?.sealedAddress) return;

  const outcome = await fetchFeed(deps, vault.open(feed.sealedAddress).toString()).catch(
    (error: unknown) => {
      if (error instanceof FeedFailure) return error;
      throw error;
    },
  );
  const failed = outcome instanceof FeedFailure;
  await db.transaction().execute(async (tx) => {
    const property = await lockProperty(tx, feed.propertyId);
    const source = await tx
      .updateTable("calendarSources")
      .set({ settledTry: feed.tries, failure: failed ? outcome.stored : null })
      .where("id", "=", id)
      .where("settledTry", "<", feed.tries)
      .returning("id")
      .executeTakeFirst();
    if (!source) return;
    if (failed) await alertIfStalled(tx, property, id, clock.now());
    else await storeReading(tx, property, id, outcome, clock.now());
  });
}

/** Tells the hosts once, and again only if the feed has worked in between. */
async function alertIfStalled(tx: Tx, property: LockedProperty, id: string, now: Date) {
  const feed = await tx
    .updateTable("calendarSources")
    .set({ stalled: true })
    .where("id", "=", id)
    .where("stalled", "=", false)
    .where("syncedAt", "<=", after(now, -stalledAfterHours * hourMs))
    .returning("name")
    .executeTakeFirst();
  if (!feed) return;
  const alert = {
    propertyId: property.id,
    to: "manage_calendar" as const,
    type: "calendar_stalled",
    ...calendarStalled({ place: property.name, calendar: feed.name, hours: stalledAfterHours }),
    link: `/host/listings/${property.id}/calendar-sync`,
    email: true,
  };
  await notifyTeam(tx, alert, now);
}

const calendarStalled = noticeWords(
  "calendar_stalled",
  (facts: { place: string; calendar: string; hours: number }) => ({
    title: t("A calendar has stopped syncing at {place}", facts),
    body: t(
      'We haven\'t been able to read "{calendar}" for {hours} hours, so nights sold there since are still on sale here. Check its link.',
      facts,
    ),
  }),
);
