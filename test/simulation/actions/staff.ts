import { getBookingCase } from "@amrai/core/contract/staff";
import type { AttentionItem } from "@amrai/core/contract/staff";
import * as api from "@amrai/core/contract/staff-actions";
import { staffList } from "../auditor";
import { day } from "../model/arithmetic";
import { followDecision } from "../model/losses";
import { inHand, isHeld, newTimeOf } from "../model/model";
import type { World } from "../world";
import { answerTo, judge, reason, someListing } from "./action";

const cancellations: Record<string, string> = {
  requested: "staffDecline",
  confirmed: "staffCancel",
};

export async function refundAsStaff(world: World) {
  const { dice, model } = world;
  const booking = world.any(model.bookings.filter((it) => inHand(it) > 0));
  if (!booking) return;
  const { id, status, refunded } = booking;
  const left = inHand(booking);
  // The last of these leaves the owner less than a payout can carry.
  const allButPaise = Math.max(0, left - (booking.total - booking.stay) - 60);
  const amount = dice.pick([left, left + 1, 0, dice.whole(1, left), left >> 3, allButPaise]);
  const body = { reason, amount, expectedRefunded: refunded };
  const answer = await answerTo(world.staff.call(api.refundAsStaff, { params: { id }, body }));
  const isTooSmall = amount < 100 && !(amount === 0 && status === "confirmed");
  judge(answer, {
    invalid: amount > left || isTooSmall || (status === "requested" && amount < left),
  });

  const move = cancellations[status];
  if (answer.code === "ok" && move) booking.awaited = { move, refund: amount };
  else if (answer.code === "ok") booking.refunded += amount;
  return `${booking.label} ${amount} ${answer.code}`;
}

const kindsByHand = {
  settleRefund: "refund",
  settlePayout: "payout",
  recordGuestRepayment: "sentBack",
  recordOwnerRepayment: "repaid",
  writeOffDebt: "writtenOff",
};

/** Does one of the things that the list of stuck money offers. */
export async function attendToList(world: World) {
  const nameOf = ({ kind, bookingId, amount, actions }: AttentionItem) =>
    `${kind} ${world.model.bookingsById.get(bookingId!)?.label ?? "unmatched"} ${amount} ${actions[0]?.name}`;
  const items = (await staffList(world.staff)).filter(({ actions }) => actions.length > 0);
  // The list's own order among equals follows random ids.
  const rankOf = (item: AttentionItem) => `${item.since} ${nameOf(item)} ${item.details}`;
  const item = world.any(items.sort((a, b) => rankOf(a).localeCompare(rankOf(b))));
  if (!item) return;

  const { name, id, amount } = world.any(item.actions)!;
  world.tally.add(`staff: ${name}`);
  const route = { ...api.staffActions, ...api.staffSettlements }[name];
  const proof = name in api.staffSettlements && { amount, bankReference: `UTR${world.now}` };
  const answer = await answerTo(
    world.staff.call(route, { params: { id }, body: { reason, ...proof } }),
  );
  // Before a takeover the server asks the gateway, which may be down or may have paid after all.
  const isExcused = name.startsWith("takeOver") && answer.code !== "ok";
  const isCatchingUp = name.startsWith("retry") && world.restores > 0;
  judge(answer, {
    unavailable: isExcused || (isCatchingUp && answer.code === "unavailable"),
    not_failed: isExcused,
    already_sent: isExcused,
    held: isExcused,
    may_still_land: answer.code === "may_still_land",
  });

  const { bookingId } = item;
  const kind = kindsByHand[name];
  if (kind) world.model.byHand.push({ kind, bookingId, amount: amount!, at: world.now });
  if (name === "liftSuspension") world.model.listings.find((it) => it.id === id)!.suspended = false;
  if (name === "extendHold") {
    world.model.bookingsById.get(bookingId!)!.problem = { id, heldUntil: world.now + 7 * day };
  }
  if (name.endsWith("Loss")) {
    followDecision(world.model.bookingsById.get(bookingId!)!, id, name === "absorbLoss");
  }
  return `${nameOf(item)}: ${name}`;
}

export async function decideAllLosses(world: World) {
  for (const booking of world.model.bookings) {
    for (const id of booking.losses.keys()) {
      const name = world.dice.pick(["shareLoss", "absorbLoss"] as const);
      await world.staff.call(api.staffActions[name], { params: { id }, body: { reason } });
      followDecision(booking, id, name === "absorbLoss");
    }
  }
  return "calm";
}

export async function holdPayout(world: World) {
  const booking = world.any(
    world.model.bookings.filter(({ firstShare, to }) => firstShare && world.now < to + 4 * day),
  );
  if (!booking) return;
  const { payout } = await world.staff.call(getBookingCase, { params: { id: booking.id } });
  if (!payout) return;
  const request = { params: { id: payout.id }, body: { reason } };
  const answer = await answerTo(world.staff.call(api.staffActions.holdPayout, request));
  judge(answer, { already_sent: /processing|paid/.test(payout.status) });
  return `${booking.label} ${answer.code}`;
}

export async function suspendOrLift(world: World) {
  const suspended = world.model.listings.find((each) => each.suspended && !each.owner.deleted);
  if (!suspended && world.dice.chance(0.6)) return;
  const listing = suspended ?? someListing(world);
  const route = api.staffActions[suspended ? "liftSuspension" : "suspendListing"];
  await world.staff.call(route, { params: { id: listing.id }, body: { reason } });
  listing.suspended = !suspended;
  for (const hold of world.model.bookings) {
    if (hold.listing === listing && isHeld(hold, world.now)) hold.awaited = { move: "loseHold" };
  }
  for (const booking of listing.bookings) {
    if (newTimeOf(booking, world.now).length > 0) booking.change = undefined;
  }
  return `${listing.label} ${suspended ? "lifted" : "suspended"}`;
}
