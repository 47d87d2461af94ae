import { t } from "@amrai/core/translate";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { lockProperty } from "../listings/lock-property";
import { withBooking } from "./booking-rows";
import { ensureOpen, makeMove } from "./make-move";
import { takenElsewhere } from "./taken-elsewhere";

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
