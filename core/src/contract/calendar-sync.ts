import { id, instant, line } from "../fields";
import { adjusted, integer, list, nullable, object, string } from "../schema";
import type { Infer } from "../schema";
import { byId, route } from "./route";

export const syncMinutes = 15;
export const maxFeeds = 10;

const calendarSource = object({
  id,
  name: string(),
  /** The site that it is fetched from, or null for an uploaded file. The full address is a secret. */
  site: nullable(string()),
  /** When it was last read in full. */
  syncedAt: nullable(instant),
  /** Why the last try failed, if it did. */
  failure: nullable(string()),
  /** How many coming nights it took when it was last read. */
  nights: integer(),
  /** A sentence for each event that was left out. */
  skipped: list(string()),
});
export type CalendarSource = Infer<typeof calendarSource>;

export const getCalendarSync = route({
  method: "GET",
  path: "/v1/host/properties/:id/calendar-sync",
  summary: "See a property's imported calendars, and the path of its export",
  access: "manage_calendar",
  params: byId,
  reply: object({ name: string(), sources: list(calendarSource), exportPath: nullable(string()) }),
});

export const addCalendarFeed = route({
  method: "POST",
  path: "/v1/host/properties/:id/calendar-feeds",
  summary: "Import a calendar by its https or webcal address. 400 says why it can't be read",
  access: "manage_calendar",
  params: byId,
  body: object({ name: line(1, 40), address: adjusted(string(2000), (text) => text.trim()) }),
  status: 201,
  reply: calendarSource,
});

export const importCalendarFile = route({
  method: "POST",
  path: "/v1/host/properties/:id/calendar-imports",
  summary: "Import a calendar file, in place of the last one sent",
  access: "manage_calendar",
  params: byId,
  rawBody: { type: "text/calendar", maxBytes: 5 * 1024 * 1024 },
  reply: calendarSource,
});

export const syncCalendarFeed = route({
  method: "POST",
  path: "/v1/host/calendar-sources/:id/sync",
  summary: "Fetch an imported calendar now. The reply's failure says if that went wrong",
  access: "manage_calendar",
  params: byId,
  reply: calendarSource,
});

export const removeCalendarSource = route({
  method: "DELETE",
  path: "/v1/host/calendar-sources/:id",
  summary: "Stop importing a calendar, and free its nights",
  access: "manage_calendar",
  params: byId,
});

export const refreshCalendars = route({
  method: "POST",
  path: "/v1/properties/:id/calendar-refresh",
  summary:
    "Have a property's stale imported calendars fetched in the background, as checkout opens",
  access: "account",
  params: byId,
});

export const renewCalendarExport = route({
  method: "POST",
  path: "/v1/host/properties/:id/calendar-export",
  summary: "Make a secret export address. An earlier one stops working",
  access: "manage_calendar",
  params: byId,
  reply: object({ exportPath: string() }),
});

export const getCalendarExport = route({
  method: "GET",
  path: "/v1/calendars/:token/amrai.ics",
  summary: "A property's booked and blocked nights, for other sites to import",
  access: "link",
  params: object({ token: string(64) }),
  produces: "text/calendar",
});
