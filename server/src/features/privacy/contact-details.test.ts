import { randomUUID } from "node:crypto";
import { updateMe } from "@amrai/core/contract/accounts";
import { acceptRequest, rejectRequest } from "@amrai/core/contract/booking-answers";
import { getQuote } from "@amrai/core/contract/bookings";
import { getHostBooking, listRequests } from "@amrai/core/contract/earnings";
import { editListing } from "@amrai/core/contract/listings";
import { getAvailability, getProperty } from "@amrai/core/contract/property-page";
import { listReviews, replyToReview, writeReview } from "@amrai/core/contract/reviews";
import { maskMark } from "@amrai/core/messages";
import { rupees } from "@amrai/core/money";
import { beforeEach, expect, it } from "vitest";
import { book, completeStay, nightsFrom, reread } from "../../../../test/support/bookings";
import { daySlot } from "../../../../test/support/calendar";
import { useMarketplace } from "../../../../test/support/marketplace";
import { ask, say } from "../../../../test/support/messages";
import { useScene } from "../../../../test/support/scene";
import { migrations } from "../../migrations";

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

async function whatAnyoneReads() {
  const params = { id: scene.property.id };
  const { checkIn } = nightsFrom(market, 40);
  const query = { checkIn, slotId: daySlot.id, guests: 4, addOnIds: [dinner.id] };
  return JSON.stringify([
    await market.anyone.call(getProperty, { params }),
    await market.anyone.call(getAvailability, { params }),
    await market.anyone.call(listReviews, { params }),
    await market.anyone.call(getQuote, { params, query }),
  ]);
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
  return { booking, text };
}

it("lets no phone number pass between the two sides of a request", async () => {
  const { guest, owner } = scene;
  const params = { id: (await request(20)).id };
  const read = [
    await owner.call(listRequests),
    await owner.call(getHostBooking, { params }),
    await owner.call(rejectRequest, { params, body: { reason: `Call me on ${phone}` } }),
    { ...(await reread(guest, params)), note: "Their own words" },
  ];
  expect(JSON.stringify(read)).not.toContain("91234 ");
});

it("shows none in public, and gives a confirmed guest the house rules whole", async () => {
  const { booking } = await reviewedStay();
  expect(await whatAnyoneReads()).not.toMatch(/91234[ "]/);
  expect(await reread(scene.guest, booking)).toMatchObject({ rules });
  const params = { id: booking.id };
  expect(await scene.owner.call(getHostBooking, { params })).toMatchObject({ note: phone });
});

it("masks what the first release stored as it was typed", async () => {
  const { db } = market;
  const { text } = await reviewedStay();
  const typed = { slots: JSON.stringify(slots), addOns: JSON.stringify([dinner]) };
  await db.updateTable("properties").set(typed).execute();
  await db.updateTable("users").set({ name: phone }).execute();
  await db.updateTable("reviews").set({ text, reply: text, guestName: phone }).execute();
  await migrations["045-masking"](db);
  expect(await whatAnyoneReads()).not.toMatch(/91234[ "]/);
});

it("masks the end of a number that is sent over several messages", async () => {
  const thread = await ask(scene.guest, scene.property, "Call me on 912");
  await say(scene.guest, thread, "345");
  expect(await say(scene.guest, thread, "6780 after 6")).toMatchObject({
    text: `${maskMark} after 6`,
  });
});
