import { day, hour, minute, countedFrom } from "../model/arithmetic";
import type { Booking } from "../model/model";
import type { World } from "../world";

export const waitMinutes = (world: World) => wait(world, world.dice.whole(1, 16) * minute);
export const waitHours = (world: World) => wait(world, world.dice.whole(1, 14) * hour);

/** Half a year outlasts the gateway's time to refund. Two of them would outlast every session. */
export function waitDays(world: World) {
  const { dice, tally } = world;
  const longGap = "fault: half a year passes";
  if (!dice.chance(0.02) || tally.has(longGap)) return wait(world, dice.whole(1, 7) * day);
  tally.add(longGap);
  return wait(world, 185 * day);
}

/** Stops at the next deadline exactly, or a little short of it, so that a next step falls on it. */
export function waitForDeadline(world: World) {
  const ahead = world.model.bookings.flatMap(deadlinesOf).filter((at) => at > world.now + 2000);
  const gap = Math.min(...ahead) - world.now;
  if (gap > 7 * day) return;
  return wait(world, gap - world.dice.whole(0, 2) * 1000);
}

function deadlinesOf({ status, sold, deadline, from, change }: Booking) {
  if (change) return [change.deadline];
  if (status === "confirmed")
    return [336, 168, 48, 0].map((hours) => countedFrom({ from }) - hours * hour);
  if (status === "requested") return [deadline];
  return sold ? [] : [deadline, deadline + 30 * minute];
}

function wait(world: World, ms: number) {
  world.now += ms;
  return `${ms / 1000} s`;
}
