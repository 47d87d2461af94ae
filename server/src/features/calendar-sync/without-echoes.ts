import { after, dayMs } from "@amrai/core/dates";
import { joined, nightsOf, periodAround, restOf } from "@amrai/core/nights";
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
 */
export async function withoutEchoes(
  tx: Tx,
  propertyId: string,
  { periods, earlier }: { periods: EventPeriod[]; earlier: Period[] },
  now: Date,
): Promise<EventPeriod[]> {
  const link = await tx
    .selectFrom("calendarExports")
    .select("readUpTo")
    .where("propertyId", "=", propertyId)
    .executeTakeFirst();
  if (!link) return periods;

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
    .map((stay) => periodAround(nightsOf(stay)));
  return periods
    .filter((period) => !isOurs(period))
    .flatMap((period) =>
      period.isClosure
        ? restOf(period, staysKnown).map((rest) => ({ ...period, ...rest }))
        : period,
    );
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
