import { daysBetween } from "../dates";
import { id, instant, isoDate, line, paise } from "../fields";
import { maxSlots } from "../listing-fields";
import { calendarDaysAhead } from "../nights";
import type { Nights } from "../nights";
import {
  boolean,
  integer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  refined,
  setOf,
  skippable,
  string,
} from "../schema";
import type { Infer, Schema } from "../schema";
import { t } from "../translate";
import { byId, route } from "./route";
import { nightlyPrice, slotFields, stayRuleFields } from "./terms";

const nightFields = { from: isoDate, to: isoDate };

/** For anything that names a first and a last night. */
const inOrder = <T extends Nights>(schema: Schema<T>): Schema<T> =>
  refined(schema, ({ from, to }) => {
    if (to < from) return { field: "to", message: t("The last night can't be before the first.") };
    if (daysBetween(from, to) <= calendarDaysAhead) return undefined;
    return {
      field: "to",
      message: t("Choose at most {count} nights.", { count: calendarDaysAhead }),
    };
  });

export const maxSeasons = 24;

export const season = inOrder(
  object({
    id,
    name: line(2, 40),
    ...nightFields,
    price: skippable(nightlyPrice),
    weekendPrice: skippable(nightlyPrice),
    minNights: stayRuleFields.minNights,
    closed: boolean,
    slots: list(object({ id, price: skippable(nightlyPrice), closed: boolean }), { max: maxSlots }),
  }),
);

/** Something that takes a property's time. `from` and `to` are its first and last night. */
export const calendarEntry = object({
  kind: oneOf(["booked", "requested", "held", "own", "imported", "blocked"]),
  /** The booking, the owner's own booking or the imported calendar. */
  sourceId: nullable(id),
  /** The guest, or the imported calendar. */
  name: nullable(string()),
  slotName: nullable(string()),
  ...nightFields,
  startsAt: instant,
  endsAt: instant,
});
export type CalendarEntry = Infer<typeof calendarEntry>;

const hostCalendar = object({
  name: string(),
  today: isoDate,
  nights: list(object({ date: isoDate, price: paise, customPrice: boolean })),
  seasons: list(season),
  entries: list(calendarEntry),
  slots: list(object(slotFields)),
  stayRules: object(stayRuleFields),
});
export type HostCalendar = Infer<typeof hostCalendar>;

export const getHostCalendar = route({
  method: "GET",
  path: "/v1/host/properties/:id/calendar",
  summary: "See each night's price, and what takes the nights, from one night to another",
  access: "manage_calendar",
  params: byId,
  query: inOrder(object(nightFields)),
  reply: hostCalendar,
});

export const blockNights = route({
  method: "POST",
  path: "/v1/host/properties/:id/blocks",
  summary: "Block nights, the last included. 409 names any that are booked or held",
  access: "manage_calendar",
  params: byId,
  body: inOrder(object(nightFields)),
});

export const unblockNights = route({
  method: "DELETE",
  path: "/v1/host/properties/:id/blocks",
  summary: "Open blocked nights again. 409 names any that are booked",
  access: "manage_calendar",
  params: byId,
  query: inOrder(object(nightFields)),
});

export const setNightPrices = route({
  method: "PUT",
  path: "/v1/host/properties/:id/night-prices",
  summary: "Price nights, or clear their price with null. 409 names any that are booked",
  access: "manage_calendar",
  params: byId,
  body: inOrder(
    object({
      ...nightFields,
      price: nullable(nightlyPrice),
      /** Only these days of the week, where 0 is Sunday. */
      weekdays: optional(setOf(integer(0, 6), 7)),
      /** Leaves booked nights as they are, in place of refusing. */
      skipBooked: optional(boolean),
    }),
  ),
});

const busyDates = inOrder(object({ ...nightFields, minNights: stayRuleFields.minNights }));

export const setStayRules = route({
  method: "PUT",
  path: "/v1/host/properties/:id/stay-rules",
  summary:
    "Set minimum stays and days of notice. `seasons`, if given, replaces every season's minimum",
  access: "manage_calendar",
  params: byId,
  body: object({ ...stayRuleFields, seasons: optional(list(busyDates, { max: maxSeasons })) }),
});
