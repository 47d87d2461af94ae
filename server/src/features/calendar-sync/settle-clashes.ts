import { formatNights } from "@amrai/core/nights";
import { overlaps } from "@amrai/core/stay";
import type { Period } from "@amrai/core/stay";
import { sql } from "kysely";
import type { Tx } from "../../platform/database";
import { statement } from "../../platform/statement";
import { loseHold } from "../bookings/end-hold";
import { takes } from "../calendar/occupancy";
import { nightsShared } from "../calendar/occupants";
import type { LockedProperty } from "../listings/lock-property";
import { notify } from "../notifications/notify";

/**
 * Ends the holds that an import overlaps, and tells the owner once of each confirmed stay that it
 * does. A request is left alone: accepting it warns the owner.
 */
export async function settleClashes(
  tx: Tx,
  property: LockedProperty,
  sourceName: string,
  imported: Period[],
  now: Date,
) {
  for (const stay of await selectUnalerted(tx, { propertyId: property.id, now })) {
    const clashing = imported.filter((period) => overlaps(period, stay));
    if (clashing.length === 0) continue;
    if (stay.kind === "hold") {
      await loseHold(tx, stay.id, "The dates were booked elsewhere.", now);
      continue;
    }
    const nights = formatNights(nightsShared(stay, clashing));
    const alert = {
      userId: property.ownerId,
      type: "calendar_clash",
      title: `Possible double booking at ${property.name}`,
      body: `"${sourceName}" also has the ${nights}, when you have a confirmed booking. Nothing has been cancelled. Check both calendars.`,
      email: true,
      topic: "hosting" as const,
      ...(stay.kind === "own"
        ? { link: `/host/own-bookings/${stay.id}` }
        : { link: `/host/bookings/${stay.id}`, bookingId: stay.id }),
    };
    await tx.insertInto("clashAlerts").values({ stayId: stay.id, sentAt: now }).execute();
    await notify(tx, alert, now);
  }
}

const selectUnalerted = statement<{ propertyId: string; now: Date }>()(
  (_, arg) => sql<Period & { id: string; kind: "hold" | "stay" | "own" }>`
    select o.source_id as id, o.kind, o.starts_at, o.ends_at
    from occupancy o
    where ${takes({ propertyId: arg("propertyId"), startsAt: arg("now"), endsAt: sql`'infinity'`, now: arg("now") })}
      and (o.kind in ('hold', 'own')
        or o.kind = 'stay' and (select status from bookings where id = o.source_id) = 'confirmed')
      and not exists (select from clash_alerts where stay_id = o.source_id)
    order by o.source_id
  `,
);
