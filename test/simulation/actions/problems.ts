import * as api from "@amrai/core/contract/problems";
import { day, ownersShare } from "../model/arithmetic";
import { inHand } from "../model/model";
import { ensure } from "../model/violation";
import type { World } from "../world";
import { answerTo, judge, reason, someBooking } from "./action";

export async function reportProblem(world: World) {
  const { now } = world;
  const booking = someBooking(
    world,
    ({ sold, from, to }) => sold && now > from - 5 * day && now < to + 2 * day,
  );
  if (!booking) return;
  const answer = await answerTo(
    world.as(booking.guest).call(api.problemRoutes.guest.report, {
      params: { id: booking.id },
      body: { topic: "other", text: reason },
    }),
  );
  judge(answer, {
    problem_open: booking.problem !== undefined,
    too_many_requests: answer.code === "too_many_requests",
  });
  if (!answer.reply) return `${booking.label} ${answer.code}`;

  // Once the money is shared out, only the server knows whether it has asked for the payout yet.
  const holds = answer.reply.holdsUntil !== null;
  const mustHold = booking.sold && booking.firstShare === undefined && ownersShare(booking) > 0;
  ensure("held", holds || !mustHold, `The problem with ${booking.label} holds no payout.`);
  booking.problem = { id: answer.reply.id, heldUntil: holds ? now + 7 * day : undefined };
  return `${booking.label}${holds ? " holds its payout" : ""}`;
}

export async function closeProblem(world: World) {
  const { dice, model } = world;
  const booking = world.any(model.bookings.filter(({ problem }) => problem));
  if (!booking) return;
  const left = inHand(booking);
  const amount = dice.pick([0, left, left + 1, dice.whole(0, left), left >> 3]);
  const bearer = dice.pick(["owner", "amrai"] as const);
  const refund = { amount, bearer, expectedRefunded: booking.refunded };
  const answer = await answerTo(
    world.staff.call(api.closeProblem, {
      params: { id: booking.problem!.id },
      body: { outcome: reason, refund: amount > 0 ? refund : undefined },
    }),
  );
  judge(answer, {
    invalid: amount > left || (amount > 0 && amount < 100),
    wrong_status: amount > 0 && booking.status === "requested",
  });
  if (answer.code === "ok") {
    booking.problem = undefined;
    booking.refunded += amount;
    if (bearer === "amrai") booking.absorbed += amount;
    if (amount > 0) world.tally.add(`staff: a part refund that ${bearer} bears`);
  }
  return `${booking.label} ${amount} ${bearer} ${answer.code}`;
}
