import type { Period } from "@amrai/core/stay";
import type { Db, Tx } from "../../../platform/database";
import { occupy, releaseHolds } from "../../calendar/occupancy";
import { occupantsOf } from "../../calendar/occupants";
import type { LockedBooking } from "../booking-rows";

export async function isTakenByOthers(db: Db, booking: LockedBooking, time: Period[], now: Date) {
  for (const period of time) {
    const occupants = await occupantsOf(db, { propertyId: booking.propertyId, ...period, now });
    if (occupants.some(({ sourceId }) => sourceId !== booking.id)) return true;
  }
  return false;
}

/** Keeps a change's new time from other guests, as holds in the booking's name. */
export async function holdNewTime(
  tx: Tx,
  { id: sourceId, propertyId }: LockedBooking,
  { time, expiresAt }: { time: Period[]; expiresAt: Date },
  now: Date,
) {
  await releaseHolds(tx, sourceId);
  for (const period of time) {
    await occupy(tx, { propertyId, kind: "hold", sourceId, ...period, expiresAt }, now);
  }
}
