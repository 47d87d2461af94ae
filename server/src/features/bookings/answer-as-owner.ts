import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { withBooking } from "./booking-rows";
import type { BookingKey } from "./booking-rows";
import { ensureOpen, makeMove } from "./make-move";
import { takenElsewhere } from "./taken-elsewhere";

export function accept(deps: Deps, key: BookingKey, despiteClash = false) {
  return withBooking(deps, key, async (tx, booking, now) => {
    ensureOpen("accept", booking, now);
    if (!despiteClash && (await isTakenElsewhere(tx, booking.id))) {
      throw conflict("calendar_clash", "One of your other calendars shows these dates as taken.");
    }
    return makeMove(tx, booking, "accept", { now });
  });
}

export function turnAway(
  deps: Deps,
  key: BookingKey,
  move: "reject" | "ownerCancel",
  reason: string,
) {
  return withBooking(deps, key, (tx, booking, now) => makeMove(tx, booking, move, { now, reason }));
}

async function isTakenElsewhere(tx: Tx, id: string) {
  const asked = tx.selectFrom("bookings").select(takenElsewhere).where("id", "=", id);
  return (await asked.executeTakeFirstOrThrow()).takenElsewhere;
}
