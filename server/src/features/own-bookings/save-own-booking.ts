import { t } from "@amrai/core/translate";
import { randomUUID } from "node:crypto";
import type { OwnBookingDetails } from "@amrai/core/contract/own-bookings";
import { dateInIndia, daysBetween } from "@amrai/core/dates";
import { calendarDaysAhead, eachNight, formatNights, nightsOf } from "@amrai/core/nights";
import { overnightDates, slotDates } from "@amrai/core/stay";
import type { Period, StayDates } from "@amrai/core/stay";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, invalid } from "../../platform/errors";
import { occupy, vacate } from "../calendar/occupancy";
import { nightsShared, occupantsOf } from "../calendar/occupants";
import { lockProperty } from "../listings/lock-property";
import type { LockedProperty } from "../listings/lock-property";
import { lockOwnBooking, readOwnBooking } from "./read-own-booking";

export const maxOwnNights = 180;

export function record({ db, clock }: Deps, propertyId: string, details: OwnBookingDetails) {
  return db.transaction().execute(async (tx) => {
    const property = await lockProperty(tx, propertyId);
    const { ownerId } = property;
    const now = clock.now();
    const booking = { id: randomUUID(), propertyId, ...dateColumns(plan(property, details, now)) };
    await takeNights(tx, booking, now);
    await tx
      .insertInto("ownBookings")
      .values({ ...booking, ...guestColumns(details), ownerId, createdAt: now })
      .execute();
    return readOwnBooking(tx, booking.id);
  });
}

export function edit({ db, clock }: Deps, id: string, details: OwnBookingDetails) {
  return db.transaction().execute(async (tx) => {
    const { property, booking } = await lockOwnBooking(tx, id);
    if (booking.status === "cancelled") {
      throw conflict("cancelled", t("This booking is cancelled. Record a new one."));
    }
    const update = tx.updateTable("ownBookings").where("id", "=", id);
    const { checkIn, checkOut, slotId = null } = details;
    const sameEnd = slotId !== null || checkOut === booking.checkOut;
    if (checkIn !== booking.checkIn || slotId !== booking.slotId || !sameEnd) {
      const now = clock.now();
      const dates = dateColumns(plan(property, details, now));
      await vacate(tx, id);
      await takeNights(tx, { ...booking, ...dates }, now, booking);
      await update.set(dates).execute();
    }
    await update.set(guestColumns(details)).execute();
    return readOwnBooking(tx, id);
  });
}

/** The owner's stay rules are for guests: an owner may also write down tonight, or last month. */
function plan(
  property: LockedProperty,
  { checkIn, checkOut, slotId }: OwnBookingDetails,
  now: Date,
) {
  if (Math.abs(daysBetween(dateInIndia(now), checkIn)) > calendarDaysAhead) {
    throw invalid(
      "checkIn",
      t("Choose a date within {days} days of today.", { days: calendarDaysAhead }),
    );
  }
  if (slotId !== undefined) {
    const slot = property.slots.find(({ id }) => id === slotId);
    if (!slot) throw invalid("slotId", t("This slot is no longer offered."));
    return slotDates(checkIn, slot);
  }
  if (checkOut === undefined || checkOut <= checkIn) {
    throw invalid("checkOut", t("Check-out must be after check-in."));
  }
  if (daysBetween(checkIn, checkOut) > maxOwnNights) {
    throw invalid("checkOut", t("A booking is at most {nights} nights.", { nights: maxOwnNights }));
  }
  return overnightDates(checkIn, checkOut, property);
}

async function takeNights(
  tx: Tx,
  { id, propertyId, startsAt, endsAt }: Period & { id: string; propertyId: string },
  now: Date,
  before?: Period,
) {
  const period = { startsAt, endsAt };
  // Another site may echo our export, so an import is no obstacle on nights that were already ours.
  const ours = before ? eachNight(nightsOf(before)) : [];
  const taken = (await occupantsOf(tx, { propertyId, ...period, now })).flatMap((occupant) =>
    nightsShared(period, [occupant]).filter(
      (date) => occupant.kind !== "imported" || !ours.includes(date),
    ),
  );
  if (taken.length > 0) {
    const nights = formatNights(taken, dateInIndia(now));
    throw conflict("nights_taken", t("Already booked or blocked: the {nights}.", { nights }));
  }
  await occupy(tx, { propertyId, kind: "own", sourceId: id, ...period }, now);
}

function dateColumns({ checkIn, checkOut, startsAt, endsAt, slot }: StayDates) {
  return {
    checkIn,
    checkOut,
    startsAt,
    endsAt,
    slotId: slot?.id ?? null,
    slotName: slot?.name ?? null,
  };
}

function guestColumns(details: OwnBookingDetails) {
  const { guestName, guestPhone = null, note = null, amount, advance = 0, deposit } = details;
  return { guestName, guestPhone, note, amount, advance, deposit };
}
