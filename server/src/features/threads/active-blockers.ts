import { t } from "@amrai/core/translate";
import { sql } from "kysely";
import { conflict } from "../../platform/errors";

/**
 * Of a row of `threads`: which of its guest and its owner has blocked the other. A block that was
 * made earlier rests for as long as they have a confirmed booking.
 */
export const activeBlockers = sql<string[]>`array(
  select blocker_id from properties place join blocked_people on (blocker_id, blocked_id)
    in ((threads.person_id, place.owner_id), (place.owner_id, threads.person_id))
  where place.id = threads.property_id and not exists (
    select from bookings
    where guest_id = threads.person_id and property_id = place.id and status = 'confirmed'))`;

export const blocked = () => conflict("blocked", t("Messages can't be sent in this conversation."));
