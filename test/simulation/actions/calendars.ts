import { blockNights, setNightPrices, unblockNights } from "@amrai/core/contract/calendar";
import { importCalendarFile } from "@amrai/core/contract/calendar-sync";
import * as own from "@amrai/core/contract/own-bookings";
import { calendarOf, stayEvent } from "../../support/feeds";
import {
  dateAt,
  hour,
  isOvernight,
  nights,
  overlap,
  spanOf,
  without,
  written,
} from "../model/arithmetic";
import { ensureFree, isFree, isHeld, newTimeOf, takersOf } from "../model/model";
import { ensure } from "../model/violation";
import { datesBody, inWords, someDates } from "../offers";
import type { World } from "../world";
import { answerTo, judge, someListing } from "./action";

export async function block(world: World) {
  const { listing, call, params, range, span, bookedOvernight, slots, held, said } =
    someNights(world);
  const answer = await answerTo(call(blockNights, { params, body: range }));
  if (answer.code === "ok") {
    ensure("nights", !bookedOvernight && !held, `A block covers a booking at ${said}.`);
    listing.blocks.push(...slots.reduce(without, [span]));
  }
  judge(answer, { nights_booked: bookedOvernight || held });
  return `${said} ${answer.code}`;
}

export async function unblock(world: World) {
  const { listing, call, params, range, span, bookedOvernight, said } = someNights(world);
  const answer = await answerTo(call(unblockNights, { params, query: range }));
  judge(answer, { nights_booked: bookedOvernight });
  if (answer.code === "ok") {
    // The two hours between check-out and check-in open too, on both sides.
    listing.blocks = without(listing.blocks, {
      from: span.from - 2 * hour,
      to: span.to + 2 * hour,
    });
  }
  return `${said} ${answer.code}`;
}

export async function priceNights(world: World) {
  const { listing, call, params, range, first, count, booked, said } = someNights(world);
  const price = world.dice.whole(200_000, 2_000_000);
  const answer = await answerTo(call(setNightPrices, { params, body: { ...range, price } }));
  judge(answer, { nights_booked: booked });
  for (let date = first; !booked && date < first + count; date++) {
    listing.nightPrices.set(date, price);
  }
  return `${said} ${answer.code}`;
}

/** Another site's calendar, which often has the very nights that a guest is paying for here. */
export async function importCalendar(world: World) {
  const { dice, now } = world;
  const holds = world.model.bookings.filter((booking) => isHeld(booking, now));
  const target = dice.chance(0.5) ? world.any(holds) : undefined;
  const listing = target?.listing ?? someListing(world);
  const stays = Array.from({ length: dice.whole(0, 2) }, () => someDates(dice, now));
  if (target) stays.push({ date: dateAt(target.from), days: 1 });

  const events = stays.map(({ date, days }) => stayEvent(written(date), written(date + days)));
  const upload = { params: { id: listing.id }, rawBody: calendarOf(...events) };
  await world.as(listing.owner).call(importCalendarFile, upload);
  listing.imported = stays.map(({ date, days }) => nights(date, days));
  for (const hold of holds) {
    const clashes = hold.listing === listing && listing.imported.some((it) => overlap(it, hold));
    if (clashes) hold.awaited = { move: "loseHold" };
  }
  for (const booking of listing.bookings) {
    const isLost = newTimeOf(booking, now).some((span) => takersOf(listing, span, now).imported);
    if (isLost) booking.change = undefined;
  }
  return `${listing.label} [${stays.map(({ date, days }) => inWords({ date, days }))}]`;
}

export async function recordOwnBooking(world: World) {
  const listing = someListing(world);
  const dates = someDates(world.dice, world.now);
  const span = spanOf(dates);
  const wasFree = isFree(listing, span, world.now);
  const answer = await answerTo(
    world.as(listing.owner).call(own.recordOwnBooking, {
      params: { id: listing.id },
      body: { ...datesBody(dates), guestName: "Kiran Shah", amount: 2_000_000 },
    }),
  );
  if (answer.reply) {
    ensureFree(listing, span, world.now, "An owner's own booking");
    listing.ownBookings.push({ id: answer.reply.id, ...span });
  }
  judge(answer, { nights_taken: !wasFree });
  return `${listing.label} ${inWords(dates)} ${answer.code}`;
}

export async function cancelOwnBooking(world: World) {
  const listing = someListing(world);
  const booking = world.any(listing.ownBookings.filter(({ to }) => to > world.now));
  if (!booking) return;
  await world.as(listing.owner).call(own.cancelOwnBooking, { params: { id: booking.id } });
  listing.ownBookings = listing.ownBookings.filter((other) => other !== booking);
  return `${listing.label} ${written(dateAt(booking.from))}`;
}

function someNights(world: World) {
  const listing = someListing(world);
  const { date: first, days: count } = someDates(world.dice, world.now);
  const span = nights(first, count);
  const asked = listing.bookings
    .flatMap((it) => newTimeOf(it, world.now))
    .filter((it) => !it.isHold);
  const stays = [...asked, ...listing.bookings, ...listing.ownBookings].filter(
    (stay) =>
      overlap(stay, span) &&
      (!("status" in stay) || /^(requested|confirmed|completed)$/.test(stay.status)),
  );
  const slots = stays.filter((stay) => ("isSlot" in stay ? stay.isSlot : !isOvernight(stay)));
  return {
    listing,
    slots,
    bookedOvernight: slots.length < stays.length,
    first,
    count,
    span,
    ...takersOf(listing, span, world.now),
    call: world.as(listing.owner).call,
    params: { id: listing.id },
    range: { from: written(first), to: written(first + count - 1) },
    said: `${listing.label} ${written(first)} +${count}`,
  };
}
