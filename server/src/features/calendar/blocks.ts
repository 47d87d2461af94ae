import { addDays, instantAt } from "@amrai/core/dates";
import { eachNight, periodOf } from "@amrai/core/nights";
import type { Nights } from "@amrai/core/nights";
import { checkInTime, checkOutTime } from "@amrai/core/stay";
import type { Period } from "@amrai/core/stay";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { editNights, refuseBooked } from "./edit-nights";
import { occupy } from "./occupancy";

export const block = (deps: Deps, ownerId: string, propertyId: string, nights: Nights) =>
  editNights(deps, ownerId, propertyId, nights, async (tx, { booked, held }, now) => {
    refuseBooked(eachNight(nights), booked, held);
    await blockPeriod(tx, propertyId, periodOf(nights), now);
  });

export const unblock = (deps: Deps, ownerId: string, propertyId: string, nights: Nights) =>
  editNights(deps, ownerId, propertyId, nights, async (tx, { booked }, now) => {
    refuseBooked(eachNight(nights), booked);
    // With the mornings on both sides, so that what is left of a block is whole nights.
    const opened = {
      startsAt: instantAt(nights.from, checkOutTime),
      endsAt: instantAt(addDays(nights.to, 1), checkInTime),
    };
    const lifted = await liftBlocks(tx, propertyId, opened);
    await insertBlock(tx, propertyId, { startsAt: lifted.startsAt, endsAt: opened.startsAt }, now);
    await insertBlock(tx, propertyId, { startsAt: opened.endsAt, endsAt: lifted.endsAt }, now);
  });

/** The caller holds the property's lock, and no booking has any of the period. */
export async function blockPeriod(tx: Tx, propertyId: string, period: Period, now: Date) {
  await insertBlock(tx, propertyId, await liftBlocks(tx, propertyId, period), now);
}

/** Removes the blocks that overlap a period, and gives the stretch that they and it cover. */
async function liftBlocks(tx: Tx, propertyId: string, period: Period): Promise<Period> {
  const lifted = await tx
    .deleteFrom("occupancy")
    .where("propertyId", "=", propertyId)
    .where("kind", "=", "block")
    .where("endsAt", ">", period.startsAt)
    .where("startsAt", "<", period.endsAt)
    .returning(["startsAt", "endsAt"])
    .execute();
  const edges = [period, ...lifted].flatMap((each) => [+each.startsAt, +each.endsAt]);
  return { startsAt: new Date(Math.min(...edges)), endsAt: new Date(Math.max(...edges)) };
}

async function insertBlock(tx: Tx, propertyId: string, period: Period, now: Date) {
  if (period.startsAt >= period.endsAt) return;
  await occupy(tx, { propertyId, kind: "block", sourceId: null, ...period }, now);
}
