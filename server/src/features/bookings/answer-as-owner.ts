import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { withBooking } from "./booking-rows";
import type { BookingKey, Standing } from "./booking-rows";
import { ensureOpen, makeMove } from "./make-move";

export function accept(deps: Deps, key: BookingKey, despiteClash = false) {
  return withBooking(deps, key, async (tx, booking, now) => {
    ensureOpen("accept", booking, now);
    if (!despiteClash && (await importedClash(tx, booking))) {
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

function importedClash(tx: Tx, { propertyId, startsAt, endsAt }: Standing) {
  return tx
    .selectFrom("occupancy")
    .select("id")
    .where("propertyId", "=", propertyId)
    .where("kind", "=", "imported")
    .where("endsAt", ">", startsAt)
    .where("startsAt", "<", endsAt)
    .limit(1)
    .executeTakeFirst();
}
