import { eachNight, periodAround, periodOf, restOf } from "@amrai/core/nights";
import type { Nights } from "@amrai/core/nights";
import { overlaps } from "@amrai/core/stay";
import type { Period } from "@amrai/core/stay";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { editNights, refuseBooked } from "./edit-nights";
import type { Taken } from "./edit-nights";
import { occupy } from "./occupancy";
import { nightsShared } from "./occupants";

/** On a date that a slot has partly taken, it closes the rest. */
export const block = (deps: Deps, propertyId: string, nights: Nights) =>
  editNights(deps, propertyId, nights, async (tx, taken, now) => {
    const period = periodOf(nights);
    refuseBooked(
      eachNight(nights),
      whollyBooked(nights, taken),
      now,
      nightsShared(period, taken.holds),
    );
    for (const rest of restOf(period, taken.stays)) await blockPeriod(tx, propertyId, rest, now);
  });

export const unblock = (deps: Deps, propertyId: string, nights: Nights) =>
  editNights(deps, propertyId, nights, async (tx, taken, now) => {
    refuseBooked(eachNight(nights), whollyBooked(nights, taken), now);
    const opened = periodAround(nights);
    for (const rest of restOf(await liftBlocks(tx, propertyId, opened), [opened])) {
      await insertBlock(tx, propertyId, rest, now);
    }
  });

/** The caller holds the property's lock, and no booking has any of the period. */
export async function blockPeriod(tx: Tx, propertyId: string, period: Period, now: Date) {
  await insertBlock(tx, propertyId, await liftBlocks(tx, propertyId, period), now);
}

/** A slot leaves some of its night to block, unless it lasts from noon to the next morning. */
function whollyBooked(nights: Nights, { stays }: Taken) {
  return eachNight(nights).filter((date) => {
    const night = periodOf({ from: date, to: date });
    return stays.some((stay) =>
      stay.slotName === null ? overlaps(stay, night) : restOf(night, [stay]).length === 0,
    );
  });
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
  await occupy(tx, { propertyId, kind: "block", sourceId: null, ...period }, now);
}
