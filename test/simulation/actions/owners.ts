import * as answers from "@amrai/core/contract/booking-answers";
import { editListing, pauseListing, resumeListing } from "@amrai/core/contract/listings";
import { takersOf } from "../model/model";
import { someTerms } from "../offers";
import type { World } from "../world";
import { answerTo, groundsAgainst, judge, reason, someBooking, someListing } from "./action";

export async function accept(world: World) {
  const booking = someBooking(world, ({ status }) => status === "requested");
  if (!booking) return;
  const { id, listing } = booking;
  const body = { despiteClash: world.dice.chance(0.3) };
  const answer = await answerTo(
    world.as(listing.owner).call(answers.acceptRequest, { params: { id }, body }),
  );
  judge(answer, {
    ...groundsAgainst(booking, "requested", world.now),
    listing_suspended: listing.suspended,
    calendar_clash: !body.despiteClash && takersOf(listing, booking, world.now).imported,
  });
  if (answer.reply) booking.awaited = { move: "accept" };
  return `${booking.label} ${answer.code}`;
}

export const reject = (world: World) => turnAway(world, "reject", "requested");
export const cancelAsOwner = (world: World) => turnAway(world, "ownerCancel", "confirmed");

async function turnAway(world: World, move: string, from: string) {
  const booking = someBooking(world, ({ status }) => status === from);
  if (!booking) return;
  const route = move === "reject" ? answers.rejectRequest : answers.cancelAsOwner;
  const answer = await answerTo(
    world.as(booking.listing.owner).call(route, { params: { id: booking.id }, body: { reason } }),
  );
  judge(answer, groundsAgainst(booking, from, world.now));
  if (answer.reply) booking.awaited = { move };
  return `${booking.label} ${answer.code}`;
}

/** Bookings that exist must keep the terms that they were sold with. */
export async function changeTerms(world: World) {
  const listing = someListing(world);
  if (listing.suspended) return;
  listing.terms = someTerms(world.dice, world.now);
  const edit = { params: { id: listing.id }, body: listing.terms };
  await world.as(listing.owner).call(editListing, edit);
  return listing.label;
}

export async function pauseOrResume(world: World) {
  const paused = world.model.listings.find((each) => each.paused && !each.owner.deleted);
  const listing = paused ?? someListing(world);
  if (listing.suspended || (!paused && world.dice.chance(0.5))) return;
  const route = paused ? resumeListing : pauseListing;
  await world.as(listing.owner).call(route, { params: { id: listing.id } });
  listing.paused = !paused;
  return `${listing.label} ${paused ? "resumed" : "paused"}`;
}
