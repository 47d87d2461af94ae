import { canOnlyAdd } from "@amrai/core/changes";
import { requestFor, withWhatWasSold } from "@amrai/core/plan-change";
import type { Deps } from "../../../platform/deps";
import { findBooking } from "../../bookings/booking-rows";
import type { BookingKey } from "../../bookings/booking-rows";
import { ensureChangeable, ensureNotSuspended } from "../../bookings/changes/quote-change";
import { termColumns } from "../../listings/lock-property";
import { readAvailability } from "./read-availability";

/** What the pickers need to change a booking, also while its listing is paused or in review. */
export async function readChangeOptions(deps: Deps, key: BookingKey) {
  const { db, clock } = deps;
  const booking = await findBooking(db, key);
  const now = clock.now();
  ensureChangeable(booking, now);
  const listing = await db
    .selectFrom("properties")
    .select(termColumns)
    .where("id", "=", booking.propertyId)
    .executeTakeFirstOrThrow();
  ensureNotSuspended(listing);
  return {
    current: requestFor(booking),
    canOnlyAdd: canOnlyAdd(booking, now),
    terms: withWhatWasSold(listing, booking),
    availability: await readAvailability(deps, booking.propertyId, booking.id),
  };
}
