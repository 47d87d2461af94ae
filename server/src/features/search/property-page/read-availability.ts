import { addDays, dateInIndia, datesBetween } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { maxDaysAhead, maxNights, overlaps, periodOfNights, slotDates } from "@amrai/core/stay";
import type { Period, Slot } from "@amrai/core/stay";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { Deps } from "../../../platform/deps";
import { notFound } from "../../../platform/errors";
import { statement } from "../../../platform/statement";
import { takes } from "../../calendar/occupancy";
import type { Question } from "../../calendar/occupancy";
import { nightsShared } from "../../calendar/occupants";

/** Says that a date is taken, and never by what or whom. A booking is not in its own way. */
export async function readAvailability(
  { db, clock }: Deps,
  propertyId: string,
  forBookingId?: string,
) {
  const now = clock.now();
  const today = dateInIndia(now);
  const lastCheckOut = addDays(today, maxDaysAhead + maxNights);
  const horizon = periodOfNights(today, lastCheckOut);
  const [row] = await selectCalendar(db, { propertyId, now, today, lastCheckOut, ...horizon });
  if (!row || (row.status !== "approved" && !forBookingId)) throw notFound("property");

  const occupants = row.occupants
    .filter(({ sourceId }) => sourceId !== forBookingId)
    .map(({ from, to }) => ({
      startsAt: new Date(from),
      endsAt: new Date(to),
    }));
  return {
    ...row,
    today,
    takenNights: distinct(nightsShared(horizon, occupants)),
    slots: row.slots.map((slot) => ({
      id: slot.id,
      takenDates: distinct(occupants.flatMap((occupant) => datesLostTo(occupant, slot))),
    })),
  };
}

/** An evening slot runs into the next morning, so the day before the occupant is tried too. */
function datesLostTo(occupant: Period, slot: Slot) {
  const from = addDays(dateInIndia(occupant.startsAt), -1);
  const to = addDays(dateInIndia(occupant.endsAt), 1);
  return datesBetween(from, to).filter((date) => overlaps(slotDates(date, slot), occupant));
}

function distinct(dates: IsoDate[]) {
  return [...new Set(dates)].sort();
}

const selectCalendar = statement<Question & { today: IsoDate; lastCheckOut: IsoDate }>()((
  db,
  arg,
) => {
  const [propertyId, startsAt, endsAt] = [arg("propertyId"), arg("startsAt"), arg("endsAt")];
  return db
    .selectFrom("properties")
    .select(["status", "weekdayPrice", "weekendPrice", "slots"])
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom("nightPrices")
          .select(["date", "price"])
          .where("propertyId", "=", propertyId)
          .where("date", ">", arg("today"))
          .where("date", "<", arg("lastCheckOut"))
          .orderBy("date"),
      ).as("customPrices"),
      jsonArrayFrom(
        eb
          .selectFrom("occupancy as o")
          .select(({ fn }) => [
            "o.sourceId",
            fn<Date>("greatest", ["o.startsAt", startsAt]).as("from"),
            fn<Date>("least", ["o.endsAt", endsAt]).as("to"),
          ])
          .where(takes({ propertyId, startsAt, endsAt, now: arg("now") })),
      ).as("occupants"),
    ])
    .where("id", "=", propertyId);
});
