import { hash } from "node:crypto";
import { dateInIndia } from "@amrai/core/dates";
import { eachNight, joined, nightsOf } from "@amrai/core/nights";
import type { Tx } from "../../platform/database";
import { replaceImported } from "../calendar/imported";
import type { LockedProperty } from "../listings/lock-property";
import type { EventPeriod, Reading } from "./ical/read-feed";
import { settleClashes } from "./settle-clashes";
import { withoutEchoes } from "./without-echoes";

/** Makes a complete reading the source's nights. The caller holds the property's lock. */
export async function storeReading(
  tx: Tx,
  property: LockedProperty,
  id: string,
  reading: Reading,
  now: Date,
) {
  const source = await tx
    .selectFrom("calendarSources")
    .select(["id", "name", "digest", "periods"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  const earlier = source.periods
    .map(({ event, startsAt, endsAt }) => ({
      event,
      startsAt: new Date(startsAt),
      endsAt: new Date(endsAt),
    }))
    .filter(({ endsAt }) => endsAt > now);
  const read = await withoutEchoes(tx, property.id, { periods: reading.periods, earlier }, now);
  const byEvent = distinct([...read.periods, ...takenByUnreadable(earlier, reading)]);
  const taken = joined(byEvent);

  const update = tx.updateTable("calendarSources").where("id", "=", id);
  const periods = JSON.stringify(byEvent, ["event", "startsAt", "endsAt"]);
  const digest = hash("sha256", periods);
  if (digest !== source.digest) {
    await replaceImported(tx, property.id, id, taken);
    await update.set({ periods, digest }).execute();
  }

  const today = dateInIndia(now);
  const dates = taken.flatMap((period) => eachNight(nightsOf(period)));
  const nights = new Set(dates.filter((date) => date >= today)).size;
  await update.set({ nights, skipped: reading.skipped, syncedAt: now, stalled: false }).execute();
  await settleClashes(tx, property, source, { taken, doubtful: read.doubtful }, now);
}

/**
 * An event that can no longer be read has not been cancelled, so it keeps the time that it took.
 * It is known by its UID or by its dates, since Booking.com changes UIDs daily.
 */
function takenByUnreadable(earlier: EventPeriod[], { unreadable }: Reading) {
  const events = new Set(unreadable.map(({ event }) => event));
  const nights = [...new Set(unreadable.flatMap((event) => event.nights))];
  return earlier.filter((period) => {
    if (period.event !== null && events.has(period.event)) return true;
    const { from, to } = nightsOf(period);
    return nights.some((night) => from <= night && night <= to);
  });
}

function distinct(periods: EventPeriod[]) {
  const keyOf = ({ event, startsAt, endsAt }: EventPeriod) => [event, +startsAt, +endsAt].join();
  return [...new Map(periods.map((period) => [keyOf(period), period])).values()];
}
