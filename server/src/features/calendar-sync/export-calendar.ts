import { hash, randomBytes } from "node:crypto";
import { getCalendarExport } from "@amrai/core/contract/calendar-sync";
import { addressOf } from "@amrai/core/contract/route";
import { addDays } from "@amrai/core/dates";
import { joined, nightsOf, periodOf } from "@amrai/core/nights";
import ICAL from "ical.js";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import type { Download } from "../../platform/http/endpoint";
import { statement } from "../../platform/statement";
import { lockProperty } from "../listings/lock-property";

export const exportPathOf = (token: string) => addressOf(getCalendarExport, { params: { token } });

/** Imported nights would let two sites keep each other blocked, and a hold ends before any site looks. */
export const exportedKinds = ["stay", "own", "block"] as const;

/** A booking is known by its id, and a block by when it starts. */
export function exportedUid(propertyId: string, idOrStart: string | Date) {
  const identity =
    idOrStart instanceof Date ? `${propertyId} ${idOrStart.toISOString()}` : idOrStart;
  return `${hash("sha256", identity).slice(0, 32)}@amrai`;
}

export const renewExport = ({ db }: Deps, propertyId: string) =>
  db.transaction().execute(async (tx) => {
    await lockProperty(tx, propertyId);
    const token = randomBytes(24).toString("base64url");
    await tx
      .insertInto("calendarExports")
      .values({ propertyId, token })
      .onConflict((clash) => clash.column("propertyId").doUpdateSet({ token }))
      .execute();
    return { exportPath: exportPathOf(token) };
  });

export async function exportCalendar({ db, clock }: Deps, token: string): Promise<Download> {
  const now = clock.now();
  const [found] = await selectTaken(db, { token, now });
  if (!found) throw notFound("calendar");

  const readUpTo = Math.max(...found.taken.map(({ id }) => id));
  if (readUpTo > found.readUpTo) {
    await db.updateTable("calendarExports").set({ readUpTo }).where("token", "=", token).execute();
  }

  const stamp = ICAL.Time.fromJSDate(now, true).toString();
  const events = takenPeriods(found, now).map(({ source, startsAt, endsAt }) => {
    const { from, to } = nightsOf({ startsAt, endsAt }, found);
    const properties = [
      ["uid", {}, "text", exportedUid(found.propertyId, source ?? startsAt)],
      ["dtstamp", {}, "date-time", stamp],
      ["dtstart", {}, "date", from],
      ["dtend", {}, "date", addDays(to, 1)],
      // Not translated: other sites read these words.
      ["summary", {}, "text", source ? "Reserved" : "Not available"],
    ];
    return ["vevent", properties, []];
  });
  return { body: ICAL.stringify(["vcalendar", heading, events]) };
}

/** To another site, a season that closes the nights is one more block. */
function takenPeriods(
  { taken, seasons }: Awaited<ReturnType<typeof selectTaken>>[number],
  now: Date,
) {
  const periods = taken.map(({ source, starts, ends }) => ({
    source,
    startsAt: new Date(starts),
    endsAt: new Date(ends),
  }));
  const closures = joined([
    ...periods.filter(({ source }) => source === null),
    ...seasons.filter(({ closed }) => closed).map(periodOf),
  ]).map((period) => ({ ...period, source: null }));
  return [...periods.filter(({ source }) => source !== null), ...closures]
    .filter(({ endsAt }) => endsAt > now)
    .sort((a, b) => +a.endsAt - +b.endsAt);
}

// As jCal (RFC 7265), which ical.js writes out directly.
const heading = [
  ["version", {}, "text", "2.0"],
  ["prodid", {}, "text", "-//Amrai//Calendar//EN"],
];

const selectTaken = statement<{ token: string; now: Date }>()((db, arg) =>
  db
    .selectFrom("calendarExports as export")
    .innerJoin("properties", "properties.id", "export.propertyId")
    .select(["seasons", "checkInTime", "checkOutTime"])
    .select((eb) => [
      "propertyId",
      "readUpTo",
      jsonArrayFrom(
        eb
          .selectFrom("occupancy as o")
          .select(["o.id", "sourceId as source", "startsAt as starts", "endsAt as ends"])
          .whereRef("o.propertyId", "=", "export.propertyId")
          .where("kind", "in", exportedKinds)
          .where("endsAt", ">", arg("now"))
          .orderBy("endsAt"),
      ).as("taken"),
    ])
    .where("token", "=", arg("token")),
);
