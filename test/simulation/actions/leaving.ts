import { deleteMe } from "@amrai/core/contract/privacy";
import { ownersOf } from "../model/money";
import type { World } from "../world";
import { answerTo, judge } from "./action";

const closingMoves: Record<string, { guest: string; owner: string }> = {
  pending_payment: { guest: "release", owner: "loseHold" },
  requested: { guest: "withdraw", owner: "reject" },
};

/** Somebody new takes the place of whoever leaves. */
export async function deleteAccount(world: World) {
  const { model, now } = world;
  const role = world.dice.pick(["guest", "owner"] as const);
  const members = role === "guest" ? world.guests : [...ownersOf(model)];
  const leaver = world.any(members.filter(({ deleted }) => !deleted))!;
  const own = model.bookings.filter(({ guest, listing }) =>
    [guest, listing.owner].includes(leaver),
  );

  const answer = await answerTo(world.as(leaver).call(deleteMe));
  judge(answer, { stay_ahead: own.some(({ status, to }) => status === "confirmed" && now < to) });
  if (answer.code === "ok") {
    leaver.deleted = true;
    world.tally.add(`deleted: ${role}`);
    for (const booking of own) {
      booking.change = undefined;
      if (role === "guest") booking.problem = undefined;
      const move = closingMoves[booking.status]?.[role];
      if (move && now < booking.deadline) booking.awaited = { move };
    }
    await (role === "guest" ? world.addGuest() : world.addOwner());
  }
  return `${leaver.label} ${answer.code}`;
}
