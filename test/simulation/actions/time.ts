import { day, hour, minute } from "../model/arithmetic";
import type { Booking } from "../model/model";
import type { World } from "../world";

export const waitMinutes = (world: World) => wait(world, world.dice.whole(1, 16) * minute);
export const waitHours = (world: World) => wait(world, world.dice.whole(1, 14) * hour);

/** Once in a while it is half a year, after which the gateway won't refund a payment. */
export const waitDays = (world: World) =>
  wait(world, (world.dice.chance(0.02) ? 185 : world.dice.whole(1, 7)) * day);

/** Stops at the next deadline exactly, or a little short of it, so that a next step falls on it. */
export function waitForDeadline(world: World) {
  const ahead = world.model.bookings.flatMap(deadlinesOf).filter((at) => at > world.now + 2000);
  if (ahead.length === 0) return;
  return wait(world, Math.min(...ahead) - world.now - world.dice.whole(0, 2) * 1000);
}

function deadlinesOf({ status, sold, deadline, from }: Booking) {
  if (status === "confirmed") return [336, 168, 48, 0].map((hours) => from - hours * hour);
  if (status === "requested") return [deadline];
  return sold ? [] : [deadline, deadline + 30 * minute];
}

function wait(world: World, ms: number) {
  world.now += ms;
  return `${ms / 1000} s`;
}
