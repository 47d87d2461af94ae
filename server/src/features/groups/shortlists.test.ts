import { getQuote } from "@amrai/core/contract/bookings";
import { setNightPrices } from "@amrai/core/contract/calendar";
import { editListing, pauseListing } from "@amrai/core/contract/listings";
import { deleteMe } from "@amrai/core/contract/privacy";
import * as api from "@amrai/core/contract/shortlists";
import { completesAt } from "@amrai/core/lifecycle";
import { rupees } from "@amrai/core/money";
import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { hold, longWeekend, nightsFrom, pay } from "../../../../test/support/bookings";
import { friendWith } from "../../../../test/support/groups";
import { publishListing } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace();
const scene = useScene(market);
const ended = { status: 404 };

async function share(plan: Partial<api.ShortlistPlan> = {}) {
  const body = {
    title: "Reunion",
    ...longWeekend(market),
    propertyIds: [scene.property.id],
    ...plan,
  };
  const { id, token } = await scene.guest.call(api.createShortlist, { body });
  return { params: { id }, body, token, friend: friendWith(market, token) };
}

it("shows totals and availability as they are now, and nothing private", async () => {
  const { guest, owner, property } = scene;
  const { friend, body } = await share();
  const page = await friend.readShortlist();
  expect(page).toMatchObject({
    organiserName: "Asha",
    places: [{ stay: { total: rupees(34_650), perHead: rupees(3465) } }],
  });
  for (const secret of [property.address, property.contactPhone, guest.email, guest.id, "Rao"]) {
    expect(JSON.stringify(page)).not.toContain(secret);
  }

  const params = { id: property.id };
  await owner.call(setNightPrices, {
    params,
    body: { from: body.checkIn, to: body.checkOut, price: rupees(20_000) },
  });
  const quote = await guest.call(getQuote, { params, query: longWeekend(market) });
  expect(quote.total).toBe(rupees(64_050));
  expect((await friend.readShortlist()).places[0].stay.total).toBe(quote.total);

  const held = await hold(guest, property, longWeekend(market));
  expect((await friend.readShortlist()).places).toMatchObject([
    { stay: null, chosen: false, held: true, obstacle: "No longer free on these dates." },
  ]);
  await pay(market, guest, held);
  expect((await friend.readShortlist()).places[0].chosen).toBe(true);

  await owner.call(pauseListing, { params });
  expect((await friend.readShortlist()).places[0].obstacle).toMatch("Not taking bookings");
  await owner.call(editListing, { params, body: { name: "A name that nobody has reviewed" } });
  expect((await friend.readShortlist()).places).toMatchObject([
    { name: property.name, chosen: true, onSale: false },
  ]);
});

it("prices a day out at the cheapest slot that is free, until one is booked", async () => {
  const slot = (name: string, startTime: string, endTime: string, price: number) => ({
    id: randomUUID(),
    name,
    startTime,
    endTime,
    baseGuests: 30,
    maxGuests: 40,
    weekdayPrice: rupees(price),
    weekendPrice: rupees(price),
  });
  const slots = [slot("Evening", "19:00", "08:00", 9000), slot("Day", "10:00", "18:00", 5000)];
  const venue = await publishListing(market, scene.owner, { slots });
  const { friend, body } = await share({
    checkOut: null,
    guests: 25,
    propertyIds: [venue.id, scene.property.id],
  });
  expect((await friend.readShortlist()).places).toMatchObject([
    { stay: { slotName: "Day", total: rupees(6300) } },
    { obstacle: "This place takes overnight stays only." },
  ]);

  const held = await hold(scene.guest, venue, { checkIn: body.checkIn, slotId: slots[1].id });
  expect((await friend.readShortlist()).places[0].stay.slotName).toBe("Evening");

  Object.assign(slots[0], { baseGuests: 15, maxGuests: 15 });
  await scene.owner.call(editListing, { params: { id: venue.id }, body: { slots } });
  expect((await friend.readShortlist()).places[0].obstacle).toBe("No longer free on these dates.");

  Object.assign(slots[0], { maxGuests: 40 });
  await scene.owner.call(editListing, { params: { id: venue.id }, body: { slots } });
  await pay(market, scene.guest, held);
  expect((await friend.readShortlist()).places[0]).toMatchObject({ chosen: true, stay: null });
});

it("keeps a place and its votes through edits made while it is suspended", async () => {
  const { guest, owner, property } = scene;
  const other = await publishListing(market, owner);
  const { friend, params, body } = await share({ propertyIds: [property.id, other.id] });
  const setStatus = (status) =>
    market.db.updateTable("properties").set({ status }).where("id", "=", other.id).execute();
  await friend.vote(other);

  await setStatus("suspended");
  await guest.call(api.changeShortlist, { params, body: { ...body, guests: 12 } });
  expect(await friend.readShortlist()).toMatchObject({
    places: [{ id: property.id }],
    yourVote: { propertyIds: [other.id] },
  });
  await setStatus("approved");
  expect((await friend.readShortlist()).places[1].voterNames).toEqual(["Kiran"]);
});

it("counts each friend once, and lets only them change their vote", async () => {
  const { guest, owner, property } = scene;
  const other = await publishListing(market, owner);
  const { friend, token, params, body } = await share({ propertyIds: [property.id, other.id] });
  await Promise.all([friend.vote(property, other), friend.vote(property, other)]);
  const page = await friendWith(market, token, "Zoya").vote(other);
  expect(page.yourVote).toEqual({ name: "Zoya", propertyIds: [other.id] });
  expect(page.places).toMatchObject([
    { voterNames: ["Kiran"], leading: false },
    { voterNames: ["Kiran", "Zoya"], leading: true },
  ]);
  await expect(friendWith(market, token, " KIRAN ").vote(other)).rejects.toMatchObject({
    fields: { name: expect.stringContaining("Add your surname") },
  });

  await guest.call(api.changeShortlist, { params, body: { ...body, propertyIds: [other.id] } });
  expect((await friend.readShortlist()).yourVote.propertyIds).toEqual([other.id]);
  await guest.call(api.removeVote, { params: { ...params, voteId: page.voters[1].id } });
  expect(await friend.vote()).toMatchObject({ voters: [], yourVote: null });
});

it("refuses dates that can't be booked, and a list with no real place", async () => {
  await expect(share(nightsFrom(market, -1))).rejects.toHaveProperty("fields.checkIn");
  await expect(share({ propertyIds: [randomUUID()] })).rejects.toHaveProperty("fields.propertyIds");
});

it("limits the voters on a link, even when they answer at once", async () => {
  const { token, params } = await share();
  const earlier = Array.from({ length: api.shortlistLimits.voters - 1 }, (_, index) => ({
    shortlistId: params.id,
    friend: `${index}`,
    name: `Friend ${index}`,
    propertyIds: [scene.property.id],
    createdAt: market.clock.now(),
  }));
  await market.db.insertInto("votes").values(earlier).execute();

  const last = ["A", "B", "C"].map((name) => friendWith(market, token, name).vote(scene.property));
  const outcomes = (await Promise.allSettled(last)).map((each) => each.reason?.code ?? "counted");
  expect(outcomes.sort()).toEqual(["counted", "group_full", "group_full"]);
});

it("limits how fast a link is answered", async () => {
  const { friend } = await share();
  await friend.vote(scene.property);
  await market.db.updateTable("rateLimits").set({ used: 600 }).execute();
  await expect(friend.vote()).rejects.toMatchObject({ status: 429 });
  market.clock.advanceMinutes(10);
  expect((await friend.vote()).voters).toEqual([]);
});

it("ends a link when its organiser withdraws it or leaves, and not for anyone else", async () => {
  const [withdrawn, kept] = [await share(), await share()];
  const { params } = withdrawn;
  await expect(scene.owner.call(api.withdrawShortlist, { params })).rejects.toMatchObject(ended);
  await scene.guest.call(api.withdrawShortlist, { params });
  await expect(withdrawn.friend.readShortlist()).rejects.toMatchObject(ended);
  await expect(withdrawn.friend.vote(scene.property)).rejects.toMatchObject(ended);

  await kept.friend.vote(scene.property);
  await scene.guest.call(deleteMe);
  await expect(kept.friend.readShortlist()).rejects.toMatchObject(ended);
});

it("ends a link after its dates, and then erases the friends' names", async () => {
  const { friend, body } = await share();
  await friend.vote(scene.property);
  market.clock.set(completesAt(body.checkOut));
  await expect(friend.readShortlist()).rejects.toMatchObject(ended);

  await market.advance(1);
  expect(await market.db.selectFrom("votes").selectAll().execute()).toEqual([]);
});
