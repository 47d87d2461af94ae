import { t } from "@amrai/core/translate";
import { sql } from "kysely";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { lockProperty } from "../listings/lock-property";
import { withBooking } from "./booking-rows";
import { ensureOpen, makeMove } from "./make-move";

/** The booking, and the owner or co-host who answers. */
interface Answer {
  id: string;
  actorId: string;
}

export function accept(deps: Deps, { id, actorId }: Answer, despiteClash = false) {
  return withBooking(deps, { id }, async (tx, booking, now) => {
    ensureOpen("accept", booking, now);
    if ((await lockProperty(tx, booking.propertyId)).status === "suspended") {
      throw conflict(
        "listing_suspended",
        t("This listing is suspended, so it can't accept requests. Please contact support."),
      );
    }
    if (!despiteClash && (await isTakenElsewhere(tx, booking.id))) {
      throw conflict(
        "calendar_clash",
        t("One of your other calendars shows these dates as taken."),
      );
    }
    return makeMove(tx, booking, "accept", { now, actorId });
  });
}

export function turnAway(
  deps: Deps,
  { id, actorId }: Answer,
  move: "reject" | "ownerCancel",
  reason: string,
) {
  return withBooking(deps, { id }, (tx, booking, now) =>
    makeMove(tx, booking, move, { now, actorId, reason }),
  );
}

async function isTakenElsewhere(tx: Tx, id: string) {
  const asked = tx.selectFrom("bookings").select(takenElsewhere).where("id", "=", id);
  return (await asked.executeTakeFirstOrThrow()).takenElsewhere;
}

/** Whether an imported calendar has any of the time of a row of `bookings`. */
export const takenElsewhere = sql<boolean>`exists (
  select from occupancy o
  where o.property_id = bookings.property_id and o.kind = 'imported'
    and o.ends_at > bookings.starts_at and o.starts_at < bookings.ends_at
)`.as("takenElsewhere");
