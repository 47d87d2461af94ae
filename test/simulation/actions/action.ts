import type { Booking } from "../model/model";
import { ensure } from "../model/violation";
import type { World } from "../world";

/** Does one thing and says what, for the trace. Gives nothing if there was nothing to do it to. */
export type Action = (world: World) => Promise<string | undefined> | string | undefined;

export interface Answer<Reply = unknown> {
  reply?: Reply;
  /** `ok`, or the refusal's code. */
  code: string;
}

export const reason = "Plans have changed.";

export const answerTo = <Reply>(call: Promise<Reply>): Promise<Answer<Reply>> =>
  call.then(
    (reply) => ({ reply, code: "ok" }),
    (error) => (error.status ? { code: error.code } : Promise.reject(error)),
  );

/** `grounds` says, by code, which refusals the model finds due. With none, the call must succeed. */
export function judge({ code }: Answer, grounds: Record<string, boolean | undefined>) {
  const due = Object.keys(grounds).filter((refusal) => grounds[refusal]);
  if (due.length === 0) due.push("ok");
  ensure("answers", due.includes(code), `The answer was ${code}, and not ${due.join(" or ")}.`);
}

/** Mostly a booking that suits the action, and now and then a recent one that may not. */
export function someBooking(world: World, suits: (booking: Booking) => boolean) {
  const { bookings } = world.model;
  const choices = world.dice.chance(0.07) ? bookings.slice(-15) : bookings.filter(suits);
  return world.any(
    choices.filter(({ guest, listing }) => !guest.deleted && !listing.owner.deleted),
  );
}

export const someListing = (world: World) =>
  world.any(world.model.listings.filter(({ owner }) => !owner.deleted))!;

/** Why a party can't end or answer a booking that should be in this status. */
export const groundsAgainst = (booking: Booking, status: string, now: number) => ({
  wrong_status: booking.status !== status,
  too_late: now >= (status === "requested" ? booking.deadline : booking.from),
});
