import { changeRoutes } from "@amrai/core/contract/changes";
import {
  atOwnPrice,
  dateAt,
  day,
  firstDeadline,
  hour,
  isClosed,
  minute,
  without,
} from "../model/arithmetic";
import * as rules from "../model/changes";
import type { ChangedStay } from "../model/changes";
import { dueOn, isFree, liveChange } from "../model/model";
import type { Booking } from "../model/model";
import { ensureSame } from "../model/violation";
import { inWords, someChange, somePrice, stayBody } from "../offers";
import type { World } from "../world";
import { answerTo, judge, reason, someBooking } from "./action";
import { excusesFor, noteCharge, payOrder } from "./balances";

type Side = "guest" | "owner";

const personOn = (world: World, booking: Booking, side: Side) =>
  world.as(side === "guest" ? booking.guest : booking.listing.owner);

const hasEnded = (booking: Booking, now: number) =>
  booking.status !== "confirmed" ||
  now >= booking.to ||
  (dueOn(booking) > 0 && now >= booking.balanceDueAt);

export async function proposeChange(world: World) {
  const { dice, model, now } = world;
  const booking = someBooking(world, (it) => !hasEnded(it, now) && !liveChange(it, now));
  if (!booking) return;
  const by = dice.chance(0.75) ? "guest" : "owner";
  const listed = rules.changedStay(booking, someChange(dice, booking.wanted, now));
  const price = by === "owner" && dice.chance(0.4) ? somePrice(dice, listed.stay) : undefined;
  const { isTooLow = false, ...stay } = { ...listed, ...(price ? atOwnPrice(listed, price) : {}) };
  const isLateDiscount =
    price !== undefined && price < booking.stay && now >= booking.from - 3 * hour;
  const needsAnswer = rules.needsAnswer(booking, stay, by, now);
  const amount = by === "guest" ? rules.owedWith(booking, stay, now) : 0;

  const body = { ...stayBody(stay.wanted), price, expectedTotal: stay.total };
  const excuses = excusesFor(world, booking);
  const answer = await answerTo(
    personOn(world, booking, by).call(changeRoutes[by].propose, {
      params: { id: booking.id },
      body,
    }),
  );
  judge(answer, {
    ...groundsAgainst(booking, { stay, by, needsAnswer }, now),
    ...((isTooLow || isLateDiscount) && { invalid: true }),
    ...excuses(answer),
  });
  const said = `${booking.label} by its ${by} to ${inWords(stay.wanted)} for ${stay.total}`;
  if (!answer.reply) return `${said} ${answer.code}`;

  const { id, orderId } = answer.reply;
  ensureSame(
    "answers",
    `Whether a change of ${booking.label} is paid for`,
    orderId !== null,
    amount > 0,
  );
  const deadline = orderId ? now + 15 * minute : rules.answerBy(booking, stay, now);
  const awaits = orderId ? "payment" : by === "guest" ? "owner" : "guest";
  booking.change = { id, by, stay, needsAnswer, awaits, deadline, createdAt: now };
  booking.proposals.push({ by, at: now });
  if (!orderId) {
    if (!needsAnswer) rules.makeChange(model, booking, now, now);
    return said;
  }
  noteCharge(world, booking, orderId, { payer: "guest", changeId: id, amount, dueAt: deadline });
  return `${said} ${await payOrder(world, booking, orderId)}`;
}

function groundsAgainst(
  booking: Booking,
  { stay, by, needsAnswer }: { stay: ChangedStay; by: Side; needsAnswer: boolean },
  now: number,
) {
  const theirs = booking.proposals.filter((proposal) => proposal.by === by);
  const lastToPay = Math.min(booking.from, stay.from) - (needsAnswer ? 3 * hour : 0);
  return {
    change_open: liveChange(booking, now) !== undefined,
    too_many_changes: theirs.length >= 40 || theirs.filter(({ at }) => at > now - day).length >= 10,
    wrong_status: hasEnded(booking, now),
    listing_suspended: booking.listing.suspended,
    invalid: stay.from !== booking.from && stay.wanted.date <= dateAt(now),
    no_change: rules.addsOnly(booking, stay) && rules.addsOnly(stay, booking),
    too_late:
      !rules.extendsOnly(booking, stay) &&
      (now >= booking.from - 3 * hour || now + 15 * minute >= lastToPay),
    taken:
      isClosed(booking.listing.terms, stay.wanted, booking.wanted) ||
      !without([stay], booking).every((span) => isFree(booking.listing, span, now)),
  };
}

export async function answerChange(world: World) {
  const { dice, model, now } = world;
  const booking = someBooking(world, ({ change }) => change !== undefined);
  const change = booking?.change;
  if (!booking || !change || (change.awaits === "payment" && dice.chance(0.8))) return;
  const word = dice.pick(["accept", "accept", "accept", "accept", "reject", "withdraw"] as const);
  const side = (word === "withdraw") === (change.by === "guest") ? "guest" : "owner";
  const body = { accept: {}, reject: { reason }, withdraw: undefined }[word];

  const excuses = excusesFor(world, booking);
  const answer = await answerTo(
    personOn(world, booking, side).call(changeRoutes[side][word], {
      params: { id: change.id },
      body,
    }),
  );
  judge(answer, {
    change_ended: !liveChange(booking, now),
    wrong_side: word !== "withdraw" && change.awaits !== side,
    wrong_status: word === "accept" && hasEnded(booking, now),
    listing_suspended: word === "accept" && booking.listing.suspended,
    ...excuses(answer),
  });
  const said = `${booking.label} ${word} ${answer.code}`;
  if (!answer.reply) return said;
  if (word === "withdraw") {
    const usual = Math.max(firstDeadline(booking), now + hour);
    booking.balanceDueAt = Math.min(booking.balanceDueAt, usual);
  }
  if (word !== "accept") {
    booking.change = undefined;
    return said;
  }

  const { orderId } = answer.reply;
  const amount = side === "guest" ? rules.owedWith(booking, change.stay, now) : 0;
  ensureSame(
    "answers",
    `Whether a change of ${booking.label} is paid for`,
    orderId !== null,
    amount > 0,
  );
  if (!orderId) {
    rules.makeChange(model, booking, side === "guest" ? now : change.createdAt, now);
    return said;
  }
  const dueAt = Math.min(change.deadline, now + 15 * minute);
  noteCharge(world, booking, orderId, { payer: "guest", changeId: change.id, amount, dueAt });
  return `${said} ${await payOrder(world, booking, orderId)}`;
}
