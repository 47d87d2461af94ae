import { addDays, dateInIndia, datesBetween } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { eachNight } from "@amrai/core/nights";
import { priceOn } from "@amrai/core/pricing";
import { isClosed } from "@amrai/core/seasons";
import { maxDaysAhead, maxNights, overlaps, periodOfNights, slotDates } from "@amrai/core/stay";
import type { Period, Slot } from "@amrai/core/stay";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { Deps } from "../../../platform/deps";
import { notFound } from "../../../platform/errors";
import { statement } from "../../../platform/statement";
import { takes } from "../../calendar/occupancy";
import type { Question } from "../../calendar/occupancy";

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

  const periods = row.occupants.map(({ sourceId, from, to }) => ({
    isOwn: sourceId === forBookingId,
    startsAt: new Date(from),
    endsAt: new Date(to),
  }));
  const custom = new Map(row.customPrices.map(({ date, price }) => [date, price]));
  const usualRates = { weekdayPrice: row.weekdayPrice, weekendPrice: row.weekendPrice };
  const specialDates = distinct([...custom.keys(), ...row.seasons.flatMap(eachNight)]).filter(
    (date) => date > today && date < lastCheckOut,
  );

  /** Of a slot, or else of the nights. */
  const calendarOf = (slot: Slot | null) => {
    const periodOn = (date: IsoDate) =>
      slot ? slotDates(date, slot) : periodOfNights(date, addDays(date, 1), row);
    const datesOf = (own: boolean) =>
      periods.filter(({ isOwn }) => isOwn === own).flatMap((each) => datesLostTo(each, periodOn));
    const ownDates = datesOf(true);
    const closed = specialDates.filter(
      (date) => isClosed(row.seasons, { days: [{ date }], slot }) && !ownDates.includes(date),
    );
    return {
      takenDates: distinct([...datesOf(false), ...closed]),
      customPrices: specialDates
        .map((date) => ({ date, price: priceOn(date, row, slot, custom) }))
        .filter(
          ({ date, price }) =>
            (!slot && custom.has(date)) || price !== priceOn(date, usualRates, slot),
        ),
    };
  };
  const { takenDates: takenNights, customPrices } = calendarOf(null);
  const slots = row.slots.map((slot) => ({ id: slot.id, ...calendarOf(slot) }));
  return { ...usualRates, today, customPrices, takenNights, slots };
}

/** A night or an evening runs into the next morning, so the day before the occupant is tried too. */
function datesLostTo(occupant: Period, periodOn: (date: IsoDate) => Period) {
  const from = addDays(dateInIndia(occupant.startsAt), -1);
  const to = addDays(dateInIndia(occupant.endsAt), 1);
  return datesBetween(from, to).filter((date) => overlaps(periodOn(date), occupant));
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
    .select(["seasons", "checkInTime", "checkOutTime"])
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
