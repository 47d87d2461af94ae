import { createBooking } from "@amrai/core/contract/bookings";
import * as api from "@amrai/core/contract/offers";
import {
  at,
  atOwnPrice,
  day,
  firstDeadline,
  hour,
  leastAdvance,
  priceOf,
  spanOf,
  isClosed,
} from "../model/arithmetic";
import { awaitsPayment, isFree, isHeld, isOnSale, isUsed } from "../model/model";
import { holdBody, inWords, someDates, somePrice, someWantedStay, stayBody } from "../offers";
import type { World } from "../world";
import { answerTo, judge, someListing } from "./action";

export async function makeOffer(world: World) {
  const { dice, model, now } = world;
  const listing = someListing(world);
  const wanted = someWantedStay(dice, someDates(dice, now));
  const listed = priceOf(listing.terms, listing.nightPrices, wanted);
  const { isTooLow, ...price } = atOwnPrice(listed, somePrice(dice, listed.stay));
  const answer = await answerTo(
    world.as(listing.owner).call(api.makeOffer, {
      params: { id: listing.id },
      body: { ...stayBody(wanted), price: price.stay },
    }),
  );
  judge(answer, {
    off_sale: !isOnSale(listing),
    taken: !isFree(listing, spanOf(wanted), now) || isClosed(listing.terms, wanted),
    invalid: isTooLow,
  });
  if (answer.reply) {
    const { id, token } = answer.reply;
    const deadline = Math.min(now + 48 * hour, at(wanted.date, 0));
    model.offers.set(id, { id, token, listing, wanted, price, deadline });
  }
  return `${listing.label} ${inWords(wanted)} for ${price.stay} ${answer.code}`;
}

export async function holdOffer(world: World) {
  const { dice, model, now } = world;
  const { faults } = world.market.razorpay;
  const offer = someOffer(world);
  if (!offer) return;
  const { listing, wanted, price } = offer;
  const guest = world.any(world.guests.filter(({ deleted }) => !deleted))!;
  const sale = { ...listing.terms, ...spanOf(wanted), ...price };
  const paysAdvance =
    sale.takesAdvance && firstDeadline(sale) - now >= 72 * hour && dice.chance(0.5);
  const theirs = model.bookings.filter((booking) => booking.guest === guest);
  const unpaid = theirs.filter(
    (it) => it.listing === listing && !it.sold && it.createdAt > now - day,
  );
  const grounds = {
    offer_used: isUsed(offer),
    offer_withdrawn: offer.withdrawn,
    offer_expired: now >= offer.deadline,
    not_found: !isOnSale(listing),
    taken: !isFree(listing, spanOf(wanted), now) || isClosed(listing.terms, wanted),
    too_many_holds: theirs.filter((booking) => awaitsPayment(booking, now)).length >= 3,
    too_many_unpaid: unpaid.length >= 5,
    payments_down: faults.down || faults.loseReplies.has("order"),
  };
  const body = {
    ...holdBody(listing.id, wanted, price.total),
    offer: offer.token,
    payNow: paysAdvance ? ("advance" as const) : undefined,
  };
  const answer = await answerTo(world.as(guest).call(createBooking, { body }));
  judge(answer, grounds);
  if (!answer.reply) return `${guest.label} ${listing.label} ${answer.code}`;

  const { id, orderId } = answer.reply;
  const payNow = paysAdvance ? leastAdvance(sale, now) : price.total;
  const booking = model.addHold({ id, orderId, listing, guest, payNow }, wanted, now);
  Object.assign(booking, price, { instantBook: true, offerId: offer.id });
  world.tally.add("held: an offer");
  return `${guest.label} ${listing.label} ${booking.label}`;
}

export async function withdrawOffer(world: World) {
  const offer = someOffer(world);
  if (!offer) return;
  const { id, listing } = offer;
  const answer = await answerTo(
    world.as(listing.owner).call(api.withdrawOffer, { params: { id } }),
  );
  const isBeingPaid = listing.bookings.some((it) => it.offerId === id && isHeld(it, world.now));
  judge(answer, { offer_used: isUsed(offer) || isBeingPaid });
  if (answer.code === "ok") world.model.offers.set(id, { ...offer, withdrawn: true });
  return `${listing.label} ${answer.code}`;
}

/** Now and then one that has just expired. */
const someOffer = (world: World) =>
  world.any(
    [...world.model.offers.values()].filter(
      ({ deadline, listing }) => world.now < deadline + 6 * hour && !listing.owner.deleted,
    ),
  );
