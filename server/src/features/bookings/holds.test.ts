import * as api from "@amrai/core/contract/bookings";
import { getPaymentAvailability } from "@amrai/core/contract/payments";
import { getProperty } from "@amrai/core/contract/property-page";
import { addDays } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import { periodOfNights } from "@amrai/core/stay";
import { describe, expect, it } from "vitest";
import {
  book,
  hold,
  holdRequest,
  longWeekend,
  nightsFrom,
  reread,
} from "../../../../test/support/bookings";
import { daySlot } from "../../../../test/support/calendar";
import { publishListing } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp } from "../../../../test/support/people";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace();
const scene = useScene(market);

const quote = (query, id = scene.property.id) =>
  market.anyone.call(api.getQuote, { params: { id }, query });
const trips = async (tab?) =>
  (await scene.guest.call(api.listTrips, { query: { tab } })).items.map(({ id }) => id);
const edit = (changes) =>
  market.db.updateTable("properties").set(changes).where("id", "=", scene.property.id).execute();

describe("a quote", () => {
  it("prices a long weekend, with its refund deadlines", async () => {
    const stay = longWeekend(market);
    expect(await quote(stay)).toMatchObject({
      nightsTotal: rupees(32_000),
      serviceFee: rupees(1650),
      total: rupees(34_650),
      perHead: rupees(3465),
      advice: null,
      refundSteps: [
        { until: `${addDays(stay.checkIn, -7)}T06:30:00.000Z`, amount: rupees(34_650) },
        { until: `${addDays(stay.checkIn, -2)}T06:30:00.000Z`, amount: rupees(16_500) },
      ],
    });
  });

  it.each([
    ["today", 0, 1, 2, "checkIn"],
    ["366 days ahead", 366, 1, 2, "checkIn"],
    ["no nights", 5, 0, 2, "checkOut"],
    ["31 nights", 5, 31, 2, "checkOut"],
    ["too many guests", 5, 1, 21, "guests"],
  ])("refuses %s", async (_, ahead, nights, guests, field) => {
    await expect(quote({ ...nightsFrom(market, ahead, nights), guests })).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  });

  it("warns about UPI above one lakh, and makes no hold above the payment limit", async () => {
    const month = { ...nightsFrom(market, 365, 30), guests: 4 };
    expect(await quote(month)).toMatchObject({
      advice: expect.stringMatching(/UPI.*the advance now/),
      obstacle: null,
    });

    await edit({ weekdayPrice: rupees(25_000) });
    expect(await quote(month)).toMatchObject({
      advice: expect.stringContaining("Have a card"),
      obstacle: expect.stringContaining("booked in parts"),
    });
    await expect(hold(scene.guest, scene.property, month)).rejects.toMatchObject({
      code: "over_payment_limit",
    });
    expect(await trips()).toEqual([]);
  });
});

describe("a hold", () => {
  it("is guarded by PostgreSQL itself, even against a writer that skips the lock", async () => {
    const { checkIn, checkOut } = await hold(scene.guest, scene.property, nightsFrom(market, 10));
    const row = {
      propertyId: scene.property.id,
      kind: "stay" as const,
      ...periodOfNights(checkIn, checkOut),
    };
    await expect(market.db.insertInto("occupancy").values(row).execute()).rejects.toMatchObject({
      constraint: "no_night_sold_twice",
    });
  });

  it("may begin on the day that another stay ends", async () => {
    await book(market, scene.guest, scene.property, nightsFrom(market, 10, 2));
    const next = await hold(scene.guest, scene.property, nightsFrom(market, 12, 1));
    expect(next).toMatchObject({ status: "pending_payment", actions: ["pay"], arrival: null });
  });

  it("is made once for one Idempotency-Key, which can't be used for another stay", async () => {
    const body = await holdRequest(scene.guest, scene.property, nightsFrom(market, 10));
    const tap = (sent) =>
      scene.guest.call(api.createBooking, { body: sent, headers: { "idempotency-key": "tap" } });

    const replies = await Promise.all([tap(body), tap(body), tap(body)]);
    expect(new Set(replies.map(({ id, orderId }) => `${id} ${orderId}`)).size).toBe(1);
    expect(await trips()).toEqual([replies[0].id]);
    await expect(tap({ ...body, guests: 5 })).rejects.toMatchObject({ code: "key_reused" });
  });

  it("is refused when the total is not the one that the guest saw", async () => {
    const body = await holdRequest(scene.guest, scene.property, longWeekend(market));
    await edit({ cleaningFee: 0 });
    await expect(scene.guest.call(api.createBooking, { body })).rejects.toMatchObject({
      status: 409,
      code: "price_changed",
    });
    expect(await trips()).toEqual([]);
  });

  const partyRules = {
    occasions: ["birthday"],
    musicUntil: "22:00",
    alcohol: true,
    nonVegetarian: true,
    outsideCaterers: true,
    pets: false,
    deposit: 0,
  };

  it.each([
    ["cancellation policy", { policy: "strict" }],
    ["how bookings are confirmed", { instantBook: false }],
    ["house rules", { rules: "" }],
    ["party rules", { partyRules: JSON.stringify({ ...partyRules, deposit: rupees(50_000) }) }],
  ])("is refused until the guest has seen the new %s: %j", async (what, change) => {
    async function asShown() {
      const page = await market.anyone.call(getProperty, { params: { id: scene.property.id } });
      const { policy, instantBook, rules, partyRules } = page;
      return {
        ...nightsFrom(market, 10),
        expectedTerms: { policy, instantBook, rules, partyRules },
      };
    }
    await edit({ rules: "No fireworks.\nजूते बाहर।", partyRules: JSON.stringify(partyRules) });
    const seen = await asShown();
    await edit(change);
    await expect(hold(scene.guest, scene.property, seen)).rejects.toMatchObject({
      code: "terms_changed",
      message: expect.stringContaining(what),
    });
    expect(await trips()).toEqual([]);
    expect((await hold(scene.guest, scene.property, await asShown())).actions).toEqual(["pay"]);
  });

  it.each([
    { guests: 12, payNow: "advance", note: "Late", billing: { state: "Goa" } },
    { checkOut: undefined, slotId: daySlot.id, occasion: "birthday", acceptsRules: true },
  ] as const)("answers with just what a read of it gives (%#)", async (choices) => {
    const [slots, rules] = [JSON.stringify([daySlot]), "Ring 91234 56780 at the gate."];
    await edit({ slots, rules, partyRules: JSON.stringify(partyRules) });
    const held = await hold(scene.guest, scene.property, { ...nightsFrom(market, 40), ...choices });
    expect(held).toStrictEqual(await reread(scene.guest, held));
  });

  it("tells a repeated key's request by its nested fields too, in whatever order they come", async () => {
    await edit({ partyRules: JSON.stringify(partyRules) });
    const { policy, instantBook, rules } = scene.property;
    const body = await holdRequest(scene.guest, scene.property, nightsFrom(market, 10));
    const tap = (shown) =>
      scene.guest.call(api.createBooking, {
        body: { ...body, expectedTerms: { policy, instantBook, rules, partyRules: shown } },
        headers: { "idempotency-key": "tap" },
      });

    const { id } = await tap(partyRules);
    expect(await tap(Object.fromEntries(Object.entries(partyRules).reverse()))).toMatchObject({
      id,
    });
    await expect(tap({ ...partyRules, pets: true })).rejects.toMatchObject({ code: "key_reused" });
  });

  it("is refused for a day to a guest who has left five unpaid at that place", async () => {
    const { guest, owner, property } = scene;
    const stay = nightsFrom(market, 10);
    await book(market, guest, property, nightsFrom(market, 20));
    for (let unpaid = 0; unpaid < 5; unpaid++) {
      await hold(guest, property, stay);
      market.clock.advanceMinutes(15);
    }
    await expect(hold(guest, property, stay)).rejects.toMatchObject({ code: "too_many_unpaid" });

    const elsewhere = await hold(guest, await publishListing(market, owner), stay);
    const anothers = await hold(await signUp(market), property, stay);
    market.clock.advanceMinutes(22 * 60);
    await expect(hold(guest, property, stay)).rejects.toMatchObject({ code: "too_many_unpaid" });
    market.clock.advanceMinutes(45);
    const nextDay = await hold(guest, property, stay);
    expect([elsewhere, anothers, nextDay].flatMap(({ actions }) => actions)).toEqual([
      "pay",
      "pay",
      "pay",
    ]);
  });

  it("is refused to the owner, and at a listing that is off sale", async () => {
    const body = await holdRequest(scene.guest, scene.property, nightsFrom(market, 10));
    await expect(scene.owner.call(api.createBooking, { body })).rejects.toMatchObject({
      status: 403,
    });
    await edit({ status: "paused" });
    await expect(scene.guest.call(api.createBooking, { body })).rejects.toMatchObject({
      status: 404,
    });
  });

  it("keeps nobody out once its time is up, though no job has run", async () => {
    const stay = nightsFrom(market, 10);
    const first = await hold(scene.guest, scene.property, stay);
    market.clock.advanceMinutes(15);
    expect(await trips()).toEqual([]);

    const other = await signUp(market);
    const second = await book(market, other, scene.property, stay);
    await market.advance(1);
    expect(await reread(scene.guest, first)).toMatchObject({ status: "expired", actions: [] });
    expect(await trips("cancelled")).toEqual([]);
    expect(second.status).toBe("confirmed");
    await expect(quote({ ...stay, guests: 2 })).rejects.toMatchObject({ code: "taken" });
  });

  it("is not made while Razorpay is down, and the same key works once it is back", async () => {
    const body = await holdRequest(scene.guest, scene.property, nightsFrom(market, 10));
    const tap = () =>
      scene.guest.call(api.createBooking, { body, headers: { "idempotency-key": "tap" } });

    market.razorpay.faults.down = true;
    expect(await market.anyone.call(getPaymentAvailability)).toEqual({ available: false });
    await expect(tap()).rejects.toMatchObject({ status: 503, code: "payments_down" });
    market.razorpay.faults.down = false;
    expect(await tap()).toMatchObject({ status: "pending_payment", orderId: expect.any(String) });
  });
});

it("keeps what a booking was sold with, but shows the current phone and directions", async () => {
  const sold = await book(market, scene.guest, scene.property, longWeekend(market));
  const contact = { directions: "Use the north gate.", contactPhone: "+919000000001" };
  await edit({
    ...contact,
    weekendPrice: 100,
    policy: "strict",
    rules: "New.",
    address: "Elsewhere",
  });
  await edit({ instantBook: false, status: "in_review", name: "Renamed" });

  expect(await reread(scene.guest, sold)).toEqual({
    ...sold,
    arrival: { ...sold.arrival, directions: contact.directions, phone: contact.contactPhone },
  });
});

it("pages through trips in order of arrival", async () => {
  const ids = [];
  for (const ahead of [30, 10, 20])
    ids.push((await book(market, scene.guest, scene.property, nightsFrom(market, ahead))).id);

  const first = await scene.guest.call(api.listTrips, { query: { limit: 2 } });
  const rest = await scene.guest.call(api.listTrips, { query: { cursor: first.nextCursor! } });
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual([ids[1], ids[2], ids[0]]);
  expect(rest.nextCursor).toBeNull();
});
