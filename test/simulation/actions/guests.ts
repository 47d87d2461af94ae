import { randomUUID } from "node:crypto";
import * as api from "@amrai/core/contract/bookings";
import {
  day,
  firstDeadline,
  hour,
  leastAdvance,
  minute,
  priceOf,
  spanOf,
  isClosed,
} from "../model/arithmetic";
import { keptByPolicy } from "../model/lifecycle";
import { awaitsPayment, inHand, isFree, isHeld, isOnSale, liveChange } from "../model/model";
import type { Booking } from "../model/model";
import { ensure, ensureSame } from "../model/violation";
import { holdBody, inWords, someDates, someWantedStay } from "../offers";
import type { World } from "../world";
import { answerTo, groundsAgainst, judge, someBooking, someListing } from "./action";

export async function hold(world: World) {
  const { dice, model, now, tally } = world;
  const { faults } = world.market.razorpay;
  const guest = world.any(world.guests.filter(({ deleted }) => !deleted))!;
  const listing = someListing(world);
  const wanted = someWantedStay(dice, someDates(dice, now));
  const sawOldPrice = dice.chance(0.03);
  const sale = {
    ...listing.terms,
    ...spanOf(wanted),
    ...priceOf(listing.terms, listing.nightPrices, wanted),
  };
  const total = sale.total - (sawOldPrice ? 1 : 0);
  const hasAdvance = sale.takesAdvance && firstDeadline(sale) - now >= 72 * hour;
  const paysAdvance = dice.chance(hasAdvance ? 0.6 : 0.02);
  const payNow = paysAdvance ? leastAdvance(sale, now) : total;
  const holds = model.bookings.filter(
    (booking) => booking.guest === guest && awaitsPayment(booking, now),
  );
  const unpaid = listing.bookings.filter(
    (booking) => booking.guest === guest && !booking.sold && booking.createdAt > now - day,
  );
  const grounds = {
    not_found: !isOnSale(listing),
    taken: !isFree(listing, spanOf(wanted), now) || isClosed(listing.terms, wanted),
    price_changed: sawOldPrice,
    no_advance: paysAdvance && !hasAdvance,
    too_many_holds: holds.length >= 3,
    too_many_unpaid: unpaid.length >= 5,
    payments_down: faults.down || faults.loseReplies.has("order"),
  };

  // Two requests at once ask for the same thing, so that the trace is the same whichever wins.
  const key = randomUUID();
  const ways = { "": [key], "double tap": [key, key], "two devices": [key, randomUUID()] };
  const isTwice = !grounds.payments_down && dice.chance(0.2);
  const way = isTwice ? dice.pick(["double tap", "two devices"] as const) : "";
  if (way) tally.add(`fault: a hold raced by ${way}`);
  const body = {
    ...holdBody(listing.id, wanted, total),
    payNow: paysAdvance ? ("advance" as const) : undefined,
  };
  const send = (each: string) =>
    world.as(guest).call(api.createBooking, { body, headers: { "idempotency-key": each } });
  const answers = await Promise.all(ways[way].map((each) => answerTo(send(each))));

  const made = new Map(answers.flatMap(({ reply }) => (reply ? [[reply.id, reply]] : [])));
  const [booking] = [...made.values()].map(({ id, orderId }) =>
    model.addHold({ id, orderId, listing, guest, payNow }, wanted, now),
  );
  for (const answer of answers) {
    const isOutrun = way === "two devices" && booking && !answer.reply;
    judge(answer, isOutrun ? { taken: true, too_many_holds: holds.length === 2 } : grounds);
  }
  if (booking) {
    const { amount } = world.market.razorpay.books.orders.get(booking.orderId)!;
    ensureSame("books", `The order for ${booking.label}`, amount, payNow);
    if (paysAdvance) tally.add("held: with an advance");
    if (wanted.slot) tally.add("held: a slot");
    else tally.add(wanted.visitors > 0 ? "held: nights with visitors" : "held: nights");
    if (wanted.addOns.length > 0) tally.add("held: with add-ons");
  }
  return `${guest.label} ${listing.label} ${inWords(wanted)} ${booking?.label ?? answers[0]!.code}`;
}

/** The sheet can outlive its hold, and a guest who is unsure can pay again. */
export async function pay(world: World) {
  const { dice, now, market } = world;
  const isTardy = dice.chance(0.12);
  const booking = world.any(
    world.model.bookings.filter((each) =>
      isTardy ? now < each.createdAt + 2 * hour : isHeld(each, now) && !hasMoney(world, each),
    ),
  );
  if (!booking) return;
  const outcome = dice.chance(0.7)
    ? "captured"
    : dice.pick(["authorized", "failed", "under_way"] as const);
  if (outcome !== "captured") world.tally.add(`fault: a payment left ${outcome}`);
  if (hasMoney(world, booking)) world.tally.add("fault: an order paid again");
  const method = dice.pick(["upi", "card", "netbanking"] as const);
  const { paymentId, signature } = await market.razorpay.pay(booking.orderId, { outcome, method });

  const succeeded = outcome === "captured" || outcome === "authorized";
  const reports = succeeded && !booking.guest.deleted && dice.chance(0.7);
  if (reports) {
    world.model.prove(booking.orderId, now);
    const report = { params: { id: booking.id }, body: { paymentId, signature } };
    const { status } = await world.as(booking.guest).call(api.reportPayment, report);
    const isKnown = outcome === "captured" && !market.razorpay.faults.down;
    const isStuck = isKnown && status === "pending_payment";
    ensure("answers", !isStuck, `${booking.label} still awaits a payment that was reported.`);
  }
  return `${booking.label} ${outcome}${reports ? " and reported" : ""}`;
}

export async function closeSheet(world: World) {
  const { now, market } = world;
  const booking = someBooking(world, (each) =>
    each.sold ? each.change?.awaits === "payment" : now < each.createdAt + 20 * minute,
  );
  if (!booking) return;
  const { books, faults } = market.razorpay;
  const [orderId = booking.orderId, charge] =
    [...booking.charges].findLast(([, { payer, isPaid }]) => payer === "guest" && !isPaid) ?? [];
  const isQuiet =
    !faults.down && books.paymentsOf(orderId).every(({ status }) => status === "failed");
  const change = liveChange(booking, now);
  if (isQuiet && awaitsPayment(booking, now)) booking.awaited = { move: "release" };
  if (isQuiet && change?.awaits === "payment" && change.id === charge?.changeId)
    booking.change = undefined;
  await world.as(booking.guest).call(api.releaseHold, { params: { id: booking.id } });
  return booking.label;
}

export async function cancelAsGuest(world: World) {
  const booking = someBooking(world, ({ status }) => /requested|confirmed/.test(status));
  if (!booking) return;
  const isRequest = booking.status === "requested";
  const sawOldRefund = world.dice.chance(0.1);
  const refund = Math.max(0, inHand(booking) - (isRequest ? 0 : keptByPolicy(booking, world.now)));
  const answer = await answerTo(
    world.as(booking.guest).call(api.cancelBooking, {
      params: { id: booking.id },
      body: { expectedRefund: refund + (sawOldRefund ? 1 : 0) },
    }),
  );
  judge(answer, {
    ...groundsAgainst(booking, isRequest ? "requested" : "confirmed", world.now),
    refund_changed: sawOldRefund,
  });
  if (answer.reply) booking.awaited = { move: isRequest ? "withdraw" : "guestCancel" };
  return `${booking.label} ${answer.code}`;
}

const hasMoney = ({ market }: World, { orderId }: Booking) =>
  market.razorpay.books.orders.get(orderId)!.status === "paid";
