import { dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { formatNights } from "@amrai/core/nights";
import { overlaps } from "@amrai/core/stay";
import type { Period } from "@amrai/core/stay";
import { t } from "@amrai/core/translate";
import { sql } from "kysely";
import type { Tx } from "../../platform/database";
import { statement } from "../../platform/statement";
import { stockWords, wordStock } from "../../platform/stock-words";
import { loseHold } from "../bookings/end-hold";
import { takes } from "../calendar/occupancy";
import { nightsShared } from "../calendar/occupants";
import type { LockedProperty } from "../listings/lock-property";
import { noticeWords } from "../notifications/wording";
import { notifyTeam } from "../teams/notify-team";

/**
 * Ends the holds that an import overlaps, and tells the hosts once of each confirmed stay that it
 * does. A request is left alone: accepting it warns the owner. A doubtful echo gets a calm note in
 * place of the alert.
 */
export async function settleClashes(
  tx: Tx,
  property: LockedProperty,
  source: { id: string; name: string },
  { taken, doubtful }: Record<"taken" | "doubtful", Period[]>,
  now: Date,
) {
  const sourceId = source.id;
  for (const stay of await selectUnalerted(tx, { propertyId: property.id, sourceId, now })) {
    const clashing = taken.filter((period) => overlaps(period, stay));
    const isClash = clashing.length > 0;
    const shared = isClash ? clashing : doubtful.filter((period) => overlaps(period, stay));
    if (shared.length === 0) continue;
    if (stay.kind === "hold") {
      await loseHold(tx, stay.id, stockWords.bookedElsewhere, now);
      continue;
    }
    const nights = nightsShared(stay, shared);
    const alert = {
      propertyId: property.id,
      to: "manage_calendar" as const,
      type: isClash ? "calendar_clash" : "calendar_echo",
      ...(isClash ? calendarClash : calendarEcho)({
        place: property.name,
        calendar: source.name,
        nights,
        today: dateInIndia(now),
      }),
      email: isClash,
      ...(stay.kind === "own"
        ? { link: `/host/own-bookings/${stay.id}` }
        : { link: `/host/bookings/${stay.id}`, bookingId: stay.id }),
    };
    await tx
      .insertInto("clashAlerts")
      .values({ sourceId, stayId: stay.id, during: stay.during, sentAt: now })
      .execute();
    await notifyTeam(tx, alert, now);
  }
}

interface SharedNights {
  place: string;
  calendar: string;
  nights: IsoDate[];
  today: IsoDate;
}

const calendarEcho = noticeWords("calendar_echo", (echo: SharedNights) => ({
  title: t('"{calendar}" has closed your booked nights at {place}', {
    calendar: wordStock(echo.calendar),
    place: echo.place,
  }),
  body: t(
    "It seems to have copied the {nights} from Amrai. There is nothing to do, unless it has sent you a guest for the same dates.",
    { nights: formatNights(echo.nights, echo.today) },
  ),
}));

const calendarClash = noticeWords("calendar_clash", (clash: SharedNights) => ({
  title: t("Possible double booking at {place}", { place: clash.place }),
  body: t(
    '"{calendar}" also has the {nights}, when you have a confirmed booking. Nothing has been cancelled. Check both calendars.',
    { calendar: wordStock(clash.calendar), nights: formatNights(clash.nights, clash.today) },
  ),
}));

/** A clash is new if its calendar is, or if the stay has moved. */
const selectUnalerted = statement<{ propertyId: string; sourceId: string; now: Date }>()(
  (_, arg) => sql<Period & { id: string; during: string; kind: "hold" | "stay" | "own" }>`
    select o.source_id as id, o.kind, o.starts_at, o.ends_at, tstzrange(o.starts_at, o.ends_at) as during
    from occupancy o
    where ${takes({ propertyId: arg("propertyId"), startsAt: arg("now"), endsAt: sql`'infinity'`, now: arg("now") })}
      and (o.kind in ('hold', 'own')
        or o.kind = 'stay' and (select status from bookings where id = o.source_id) = 'confirmed')
      and not exists (
        select from clash_alerts a
        where a.source_id = ${arg("sourceId")} and a.stay_id = o.source_id
          and a.during = tstzrange(o.starts_at, o.ends_at)
      )
    order by o.source_id
  `,
);
