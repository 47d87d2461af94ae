import { after, dateInIndia, dayMs } from "@amrai/core/dates";
import { eachNight, joined, nightsOf, periodAround, restOf } from "@amrai/core/nights";
import { maxNights, overlaps } from "@amrai/core/stay";
import type { Period } from "@amrai/core/stay";
import type { Tx } from "../../platform/database";
import { exportedKinds, exportedUid } from "./export-calendar";
import { eventKey } from "./ical/read-feed";
import type { EventPeriod } from "./ical/read-feed";

/**
 * Takes out of a calendar what it only repeats from this property's export, which would otherwise
 * clash with the very booking that it came from. Some sites repeat our event under its own UID.
 * Others write a closure of their own over its nights, once they have read the export.
 * `doubtful` has the echoes that could also be a guest's booking of just the same nights.
 */
export async function withoutEchoes(
  tx: Tx,
  propertyId: string,
  { periods, earlier }: { periods: EventPeriod[]; earlier: Period[] },
  now: Date,
): Promise<{ periods: EventPeriod[]; doubtful: Period[] }> {
  const link = await tx
    .selectFrom("calendarExports")
    .select("readUpTo")
    .where("propertyId", "=", propertyId)
    .executeTakeFirst();
  if (!link) return { periods, doubtful: [] };

  const exported = await tx
    .selectFrom("occupancy")
    .select(["id", "sourceId", "startsAt", "endsAt"])
    .where("propertyId", "=", propertyId)
    .where("endsAt", ">", now)
    .where("kind", "in", exportedKinds)
    .execute();
  const keyOf = (idOrStart: string | Date) => eventKey(exportedUid(propertyId, idOrStart));
  // A site goes on repeating a cancelled booking or a lifted block until it reads the export again.
  const ours = new Set([
    ...exported.map(({ sourceId, startsAt }) => keyOf(sourceId ?? startsAt)),
    ...(await comingBookings(tx, propertyId, now)).map(({ id }) => keyOf(id)),
  ]);
  const isOurs = ({ event, startsAt }: EventPeriod) =>
    event !== null && (ours.has(event) || event === keyOf(startsAt));

  // What this calendar had closed before any site could know of our stay is a real clash.
  const closedBefore = joined(earlier);
  const staysKnown = exported
    .filter(({ id, sourceId }) => sourceId !== null && id <= link.readUpTo)
    .filter((stay) => !closedBefore.some((period) => overlaps(period, stay)))
    .map(wholeNights);
  const explained = joined([...exported, ...closedBefore].map(wholeNights));
  const theirs = periods.filter((period) => !isOurs(period));
  const doubtful = theirs
    .filter(({ title }) => title === "closed_or_sold")
    .filter((period) => takesWhole(period, staysKnown, now))
    .filter((period) => restOf(period, explained).every(({ endsAt }) => endsAt <= now));
  const left = theirs.flatMap((period) =>
    period.title === "closed" || doubtful.includes(period)
      ? restOf(period, staysKnown).map((rest) => ({ ...period, ...rest }))
      : period,
  );
  return { periods: left, doubtful };
}

const wholeNights = (period: Period) => periodAround(nightsOf(period));

/** The period meets a stay, and has every coming night of each stay that it meets. */
function takesWhole(period: Period, stays: Period[], now: Date) {
  const met = stays.filter((stay) => overlaps(stay, period));
  if (met.length === 0) return false;
  const { from, to } = nightsOf(period);
  return met
    .flatMap((stay) => eachNight(nightsOf(stay)))
    .every((night) => night < dateInIndia(now) || (from <= night && night <= to));
}

function comingBookings(tx: Tx, propertyId: string, now: Date) {
  const among = (table: "bookings" | "ownBookings") =>
    tx
      .selectFrom(table)
      .select("id")
      .where("propertyId", "=", propertyId)
      .where("startsAt", ">", after(now, -maxNights * dayMs));
  return among("bookings").unionAll(among("ownBookings")).execute();
}
