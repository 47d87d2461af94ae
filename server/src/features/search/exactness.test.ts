import { randomUUID } from "node:crypto";
import { createBooking, getQuote } from "@amrai/core/contract/bookings";
import * as calendar from "@amrai/core/contract/calendar";
import { importCalendarFile } from "@amrai/core/contract/calendar-sync";
import { editListing, pauseListing, resumeListing } from "@amrai/core/contract/listings";
import { cancelOwnBooking } from "@amrai/core/contract/own-bookings";
import { searchProperties } from "@amrai/core/contract/search";
import type { Search } from "@amrai/core/contract/search";
import { addDays } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import { sorts } from "@amrai/core/search";
import fc from "fast-check";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { ownedListing } from "../../../../test/support/calendar";
import { createClient } from "../../../../test/support/client";
import type { Client } from "../../../../test/support/client";
import { calendarOf, eventOf, stayEvent } from "../../../../test/support/feeds";
import { publishListing, verifiedOwner } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp } from "../../../../test/support/people";
import { searchByBruteForce } from "../../../../test/support/search-by-brute-force";
import { startSecondServer } from "../../../../test/support/start-second-server";

const now = "2027-02-20T06:00:00Z";
const market = useMarketplace({ now, frozen: true });
const listingCount = 30;

const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const maybe = <T>(value: fc.Arbitrary<T>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, value);
const price = between(4, 16).map((thousands) => rupees(thousands * 1000));
const nights = fc.tuple(between(0, 16), between(0, 3)).map(([day, more]) => ({
  from: addDays("2027-02-25", day),
  to: addDays("2027-02-25", day + more),
}));

const location = fc
  .tuple(fc.constantFrom("Moinabad", "Vikarabad", "Bidar"), between(0, 1e6), between(0, 1e6))
  .map(([town, north, west]) => ({
    town,
    state: town === "Bidar" ? "Karnataka" : "Telangana",
    approxLat: 17.2 + north / 2e6,
    approxLng: 78.4 - west / 1e6,
  }));

const slotIds = { Day: randomUUID(), Evening: randomUUID() };
const slot = (name: keyof typeof slotIds, startTime: string, endTime: string) =>
  fc
    .record({
      weekdayPrice: price,
      weekendPrice: price,
      baseGuests: between(2, 10),
      maxGuests: between(10, 40),
    })
    .map((terms) => ({ id: slotIds[name], name, startTime, endTime, ...terms }));

// These reach well past the usual prices on both sides, and run to the paisa.
const seasonPrice = fc.option(between(rupees(500), rupees(40_000)), { nil: undefined, freq: 2 });
const closed = between(0, 4).map((draw) => draw === 0);
const slotInSeason = fc.record({
  id: fc.constantFrom(...Object.values(slotIds)),
  price: seasonPrice,
  closed,
});
const season = fc
  .record({
    id: fc.uuid(),
    dates: nights,
    price: seasonPrice,
    weekendPrice: seasonPrice,
    minNights: between(1, 2),
    closed,
    slots: fc.array(slotInSeason, { maxLength: 2 }),
  })
  .map(({ dates, ...rest }) => ({
    ...rest,
    name: "Holi",
    from: dates.from,
    to: addDays(dates.to, 3),
  }));
const discount = fc.record({ minNights: between(2, 5), percent: between(1, 50) });

const terms = {
  seasons: fc.array(season, { maxLength: 3 }),
  discounts: fc.array(discount, { maxLength: 2 }),
  checkInTime: fc.constantFrom("12:00", "14:00", "16:00"),
  checkOutTime: fc.constantFrom("08:00", "10:00", "12:00"),
  weekdayPrice: price,
  weekendPrice: price,
  cleaningFee: between(0, 300_000),
  extraGuestFee: between(0, 90_000),
  maxGuests: between(10, 30),
  maxVisitors: between(0, 20),
  visitorFee: between(0, 50_000),
  instantBook: fc.boolean(),
  amenities: fc.subarray(["pool", "lawn", "wifi"] as const, { minLength: 1 }),
  slots: fc
    .tuple(slot("Day", "10:00", "18:00"), slot("Evening", "19:00", "08:00"), between(0, 3))
    .map(([day, evening, count]) => [day, evening].slice(0, count)),
};
const rating = fc.record({
  ratingAvg: between(6, 10).map((n) => n / 2),
  ratingCount: between(1, 4),
});
const stayRules = fc.record({
  minNights: between(1, 2),
  weekendMinNights: between(1, 3),
  noticeDays: between(1, 9),
  seasons: nights.map((season) => [{ ...season, minNights: 3 }]),
});

type Change = (as: { owner: Client; guest: () => Promise<Client> }, id: string) => Promise<unknown>;

const byOwner = (route: any, part: "body" | "query", input: fc.Arbitrary<unknown>) =>
  input.map<Change>((value) => (as, id) => as.owner.call(route, { params: { id }, [part]: value }));

const bySql = (columns: fc.Arbitrary<object>) =>
  columns.map<Change>(
    (values) => (_, id) =>
      market.db.updateTable("properties").set(values).where("id", "=", id).execute(),
  );

const holding = nights.map<Change>(({ from, to }) => async (as, id) => {
  const guest = await as.guest();
  const stay = { checkIn: from, checkOut: addDays(to, 1), guests: 2 };
  const { total } = await guest.call(getQuote, { params: { id }, query: stay });
  const body = { ...stay, propertyId: id, contactPhone: "9876543210", expectedTotal: total };
  return guest.call(createBooking, { body });
});

// Whether these hours are in a stay's way depends on the owner's check-in and check-out times.
const takingHours = fc
  .tuple(nights, fc.constantFrom(["0830", "0930"], ["1030", "1130"], ["1230", "1330"]))
  .map<Change>(([{ from }, [start, end]]) => (as, id) => {
    const day = from.replaceAll("-", "");
    const event = eventOf("UID:hours", `DTSTART:${day}T${start}00`, `DTEND:${day}T${end}00`);
    return as.owner.call(importCalendarFile, { params: { id }, rawBody: calendarOf(event) });
  });

const repricing = fc.tuple(nights, fc.option(price)).map(([range, price]) => ({ ...range, price }));

const change = fc.oneof(
  byOwner(editListing, "body", fc.record(terms, { requiredKeys: ["weekdayPrice"] })),
  byOwner(calendar.setNightPrices, "body", repricing),
  byOwner(calendar.blockNights, "body", nights),
  byOwner(calendar.unblockNights, "query", nights),
  byOwner(calendar.setStayRules, "body", stayRules),
  byOwner(pauseListing, "body", fc.constant(undefined)),
  { arbitrary: byOwner(resumeListing, "body", fc.constant(undefined)), weight: 3 },
  holding,
  { arbitrary: takingHours, weight: 2 },
  bySql(fc.oneof(location, rating)),
);

const search: fc.Arbitrary<Search & { limit: number }> = fc
  .record({
    place: fc.constantFrom(undefined, "Hyderabad", "Hyderabad", "Moinabad", "Telangana"),
    party: fc.oneof(
      fc.record({ visitors: maybe(between(1, 12)) }),
      fc.record({
        kind: fc.constant("day"),
        slotKind: fc.constantFrom(undefined, "day", "evening"),
      }),
    ),
    dates: fc.oneof(
      fc.constantFrom({}, { weekendsIn: "2027-02" }),
      fc.constant({ weekendsIn: "2027-03" }),
      nights.map(({ from, to }) => ({ checkIn: from, checkOut: addDays(to, 1) })),
      nights.map(({ from, to }) => ({ checkIn: from, checkOut: addDays(to, 5) })),
    ),
    guests: between(1, 20),
    minPrice: maybe(price),
    maxPrice: maybe(price.map((most) => most * 2)),
    amenities: maybe(fc.constant(["pool"])),
    instantBook: maybe(fc.boolean()),
    sort: fc.constantFrom(...sorts),
    limit: between(3, 12),
  })
  .map(({ party, dates, ...rest }): any => ({ ...rest, ...party, ...dates }));

test("every page agrees with brute force while a second process changes listings", async () => {
  const second = startSecondServer(market);
  const owner = await verifiedOwner(market);
  const listing = fc.tuple(fc.record(terms), location, rating);
  const listings = await Promise.all(
    fc.sample(listing, { seed: 1, numRuns: listingCount }).map((parts, number) => {
      const id = `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;
      return publishListing(market, owner, Object.assign({ id }, ...parts));
    }),
  );
  const url = await second;
  const as = {
    owner: createClient(url, owner.token),
    guest: async () => createClient(url, (await signUp(market)).token),
  };
  const seen = { changes: 0, cards: 0 };
  const changes = fc.array(fc.tuple(change, between(0, listingCount - 1)), { maxLength: 3 });

  await fc.assert(
    fc.asyncProperty(changes, search, async (changes, query) => {
      for (const [make, number] of changes) {
        const made = make(as, listings[number]!.id).then(
          () => seen.changes++,
          (refusal) => expect([400, 404, 409]).toContain(refusal.status),
        );
        // A search that overlaps the change may miss it, but must not hide it from the next.
        await Promise.all([made, market.anyone.call(searchProperties, { query })]);
      }
      const found = await everyPage(query);
      expect(found).toEqual(await searchByBruteForce(market, query));
      seen.cards += found.length;
      await expectFoundByItsPrice(query);
    }),
    { seed: 7, numRuns: 150, endOnFailure: true },
  );
  expect(seen.changes).toBeGreaterThan(100);
  expect(seen.cards).toBeGreaterThan(700);
}, 180_000);

test("a place that a search found taken is found again as soon as its nights are freed", async () => {
  const { owner, params, record } = await ownedListing(market, { town: "Chevella" });
  const query = { place: "Chevella", checkIn: "2027-04-02", checkOut: "2027-04-04" };
  const found = async () => (await everyPage(query)).length;
  const importing = (...events: string[]) =>
    owner.call(importCalendarFile, { params, rawBody: calendarOf(...events) });

  const { id } = await record({ checkIn: "2027-04-03", checkOut: "2027-04-05" });
  expect([await found(), await found()]).toEqual([0, 0]);
  expect(await everyPage({ ...query, checkOut: "2027-04-03" })).toHaveLength(1);
  await owner.call(cancelOwnBooking, { params: { id } });
  expect(await found()).toBe(1);

  await importing(stayEvent(query.checkIn, query.checkOut));
  expect(await found()).toBe(0);
  await importing();
  expect(await found()).toBe(1);
});

test("an edit that began first and commits last still shows, and holds no other edit up", async () => {
  const owner = await verifiedOwner(market);
  const slow = await publishListing(market, owner, { town: "Kothur" });
  const quick = await publishListing(market, owner, { town: "Kothur" });
  const reprice = (db: typeof market.db, id: string, weekdayPrice: number) =>
    db.updateTable("properties").set({ weekdayPrice }).where("id", "=", id).execute();

  await market.db.transaction().execute(async (tx) => {
    await reprice(tx, slow.id, rupees(1000));
    await reprice(market.db, quick.id, rupees(2000));
    expect(await pricesIn("Kothur")).toEqual([rupees(2000), rupees(8000)]);
  });
  expect(await pricesIn("Kothur")).toEqual([rupees(1000), rupees(2000)]);
});

test("edits show after a restore brings transaction numbers from a busier server", async () => {
  const { id } = await publishListing(market, await verifiedOwner(market), { town: "Keesara" });
  await sql`update listing_changes set changed_in = '900000000000'`.execute(market.db);
  await market.restart();
  expect(await pricesIn("Keesara")).toEqual([rupees(8000)]);

  await market.db
    .updateTable("properties")
    .set({ status: "paused" })
    .where("id", "=", id)
    .execute();
  expect(await pricesIn("Keesara")).toEqual([]);
});

async function everyPage(query: Search, cursor?: string): Promise<object[]> {
  const page = await market.anyone.call(searchProperties, { query: { ...query, cursor } });
  const cards = page.items.map(({ id, stay }) => ({
    id,
    total: stay?.total,
    checkIn: stay?.checkIn,
  }));
  return page.nextCursor ? [...cards, ...(await everyPage(query, page.nextCursor))] : cards;
}

/** The first by price is the likeliest to beat a bound, and the narrowest range shows if it does. */
async function expectFoundByItsPrice(search: Search) {
  const sort = search.sort === "price_low" ? search.sort : "price_high";
  const first = async (minPrice?: number, maxPrice?: number) => {
    const query = { ...search, sort, minPrice, maxPrice, limit: 1 } as const;
    return (await market.anyone.call(searchProperties, { query })).items[0];
  };
  const card = await first();
  if (card?.stay) expect(await first(card.stay.perNight - 1, card.stay.perNight + 1)).toEqual(card);
}

async function pricesIn(place: string) {
  const query = { place, sort: "price_low" } as const;
  return (await market.anyone.call(searchProperties, { query })).items.map(
    (card) => card.fromPrice,
  );
}
