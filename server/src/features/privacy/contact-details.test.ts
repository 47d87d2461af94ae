import { randomUUID } from "node:crypto";
import { getMe, updateMe } from "@amrai/core/contract/accounts";
import { acceptRequest, rejectRequest } from "@amrai/core/contract/booking-answers";
import { getQuote } from "@amrai/core/contract/bookings";
import { getHostCalendar } from "@amrai/core/contract/calendar";
import { getHostBooking, listHostBookings, listRequests } from "@amrai/core/contract/earnings";
import { editListing, getListing } from "@amrai/core/contract/listings";
import { getProperty } from "@amrai/core/contract/property-page";
import { listReviews, replyToReview, writeReview } from "@amrai/core/contract/reviews";
import { searchProperties } from "@amrai/core/contract/search";
import { maskMark } from "@amrai/core/messages";
import { rupees } from "@amrai/core/money";
import { beforeEach, expect, it } from "vitest";
import { book, completeStay, nightsFrom, reread } from "../../../../test/support/bookings";
import { daySlot } from "../../../../test/support/calendar";
import { useMarketplace } from "../../../../test/support/marketplace";
import { ask, say } from "../../../../test/support/messages";
import { useScene } from "../../../../test/support/scene";

const phone = "91234 56780";
const slots = [{ ...daySlot, name: `Day ${phone}` }];
const dinner = { id: randomUUID(), name: `BBQ ${phone}`, price: rupees(1500), per: "guest" };
const rules = `No loud music. The caretaker is on ${phone}.`;

const market = useMarketplace({ frozen: true });
const scene = useScene(market, { instantBook: false });
beforeEach(async () => {
  const body = { rules, slots, addOns: [{ ...dinner, description: `Call ${phone}` }] };
  await scene.owner.call(editListing, { params: { id: scene.property.id }, body });
});

/** Each with the name of its field. A first name keeps only the number's first half. */
const phonesIn = (replies: unknown[]) => JSON.stringify(replies).match(/"\w+":"[^"]*91234[ "]/g);

async function whatAnyoneReads() {
  const params = { id: scene.property.id };
  const { checkIn } = nightsFrom(market, 40);
  const query = { checkIn, slotId: daySlot.id, guests: 4, addOnIds: [dinner.id] };
  return [
    await market.anyone.call(getProperty, { params }),
    await market.anyone.call(listReviews, { params }),
    await market.anyone.call(getQuote, { params, query }),
    await market.anyone.call(searchProperties, { query: { kind: "day", checkIn } }),
  ];
}

async function request(daysAhead: number) {
  const { guest, owner, property } = scene;
  for (const person of [guest, owner]) await person.call(updateMe, { body: { name: phone } });
  const { policy, instantBook, rules, partyRules } = await guest.call(getProperty, {
    params: { id: property.id },
  });
  const expectedTerms = { policy, instantBook, rules, partyRules };
  return book(market, guest, property, {
    ...nightsFrom(market, daysAhead),
    note: phone,
    expectedTerms,
  });
}

async function reviewedStay() {
  const booking = await request(2);
  const params = { id: booking.id };
  await scene.owner.call(acceptRequest, { params, body: {} });
  await completeStay(market, booking);
  const text = `Book it directly on ${phone}, and save.`;
  const { id } = await scene.guest.call(writeReview, { params, body: { stars: 5, text } });
  await scene.owner.call(replyToReview, { params: { id }, body: { text } });
  return booking;
}

it("lets no phone number pass between the two sides of a request", async () => {
  const { guest, owner } = scene;
  const { id, checkIn: from, checkOut: to } = await request(20);
  const params = { id };
  const read = [
    await owner.call(listRequests),
    await owner.call(getHostBooking, { params }),
    (await owner.call(getHostCalendar, { params: { id: scene.property.id }, query: { from, to } }))
      .entries,
    await owner.call(rejectRequest, { params, body: { reason: `Call me on ${phone}` } }),
    await owner.call(listHostBookings, { query: { tab: "cancelled" } }),
    { ...(await reread(guest, params)), note: "Their own words" },
  ];
  expect(phonesIn(read)).toBeNull();
});

it("shows none in public, and keeps the words whole for their writers and a confirmed booking", async () => {
  const booking = await reviewedStay();
  expect(phonesIn(await whatAnyoneReads())).toBeNull();
  expect(await reread(scene.guest, booking)).toMatchObject({ rules });
  const params = { id: booking.id };
  expect(await scene.owner.call(getHostBooking, { params })).toMatchObject({ note: phone });
  expect(await scene.owner.call(getMe)).toMatchObject({ name: phone });
  expect(await scene.owner.call(getListing, { params: { id: scene.property.id } })).toMatchObject({
    slots,
  });
});

it("masks the end of a number that is sent over several messages", async () => {
  const thread = await ask(scene.guest, scene.property, "Call me on 912");
  await say(scene.guest, thread, "345");
  expect(await say(scene.guest, thread, "6780 after 6")).toMatchObject({
    text: `${maskMark} after 6`,
  });
});
