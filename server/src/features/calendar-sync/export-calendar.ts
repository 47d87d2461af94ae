import { hash, randomBytes } from "node:crypto";
import { getCalendarExport } from "@amrai/core/contract/calendar-sync";
import { addressOf } from "@amrai/core/contract/route";
import { addDays } from "@amrai/core/dates";
import { nightsOf } from "@amrai/core/nights";
import ICAL from "ical.js";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import type { Download } from "../../platform/http/endpoint";
import { lockOwnProperty } from "../listings/lock-property";

export const exportPathOf = (token: string) => addressOf(getCalendarExport, { params: { token } });

export const renewExport = ({ db }: Deps, ownerId: string, propertyId: string) =>
  db.transaction().execute(async (tx) => {
    await lockOwnProperty(tx, ownerId, propertyId);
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
  const { propertyId } = await db
    .selectFrom("calendarExports")
    .select("propertyId")
    .where("token", "=", token)
    .executeTakeFirstOrThrow(() => notFound("calendar"));
  // Imported nights would let two sites keep each other blocked, and a hold ends before any site looks.
  const taken = await db
    .selectFrom("occupancy")
    .select(["sourceId", "startsAt", "endsAt"])
    .where("propertyId", "=", propertyId)
    .where("kind", "in", ["stay", "own", "block"])
    .where("endsAt", ">", now)
    .orderBy("endsAt")
    .execute();

  const events = taken.map(({ sourceId, ...period }) => {
    const { from, to } = nightsOf(period);
    const identity = sourceId ?? `${propertyId} ${period.startsAt.toISOString()}`;
    return component("vevent", {
      uid: `${hash("sha256", identity).slice(0, 32)}@amrai`,
      dtstamp: ICAL.Time.fromJSDate(now, true),
      dtstart: ICAL.Time.fromDateString(from),
      dtend: ICAL.Time.fromDateString(addDays(to, 1)),
      summary: sourceId ? "Reserved" : "Not available",
    });
  });
  const calendar = component("vcalendar", { version: "2.0", prodid: "-//Amrai//Calendar//EN" });
  for (const event of events) calendar.addSubcomponent(event);
  return { body: `${calendar.toString()}\r\n` };
}

function component(name: string, properties: Record<string, string | ICAL.Time>) {
  const made = new ICAL.Component(name);
  for (const [key, value] of Object.entries(properties)) made.addPropertyWithValue(key, value);
  return made;
}
