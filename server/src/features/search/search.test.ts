import { randomUUID } from "node:crypto";
import { getQuote } from "@amrai/core/contract/bookings";
import { blockNights } from "@amrai/core/contract/calendar";
import { findNearestDates, searchProperties } from "@amrai/core/contract/search";
import type { Search } from "@amrai/core/contract/search";
import { rupees } from "@amrai/core/money";
import { noStayRules } from "@amrai/core/stay-rules";
import { sql } from "kysely";
import { beforeAll, expect, test } from "vitest";
import { hold } from "../../../../test/support/bookings";
import { publishListing, verifiedOwner } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp } from "../../../../test/support/people";
import type { Person } from "../../../../test/support/people";

const market = useMarketplace({ now: "2027-02-01T06:00:00Z", frozen: true });
const thursdayToSunday = { checkIn: "2027-02-11", checkOut: "2027-02-14" };

let owner: Person;
beforeAll(async () => {
  owner = await verifiedOwner(market);
});

const list = (town: string, name: string, more: Parameters<typeof publishListing>[2] = {}) =>
  publishListing(market, owner, { town, name, ...more });
const search = (query: Search) => market.anyone.call(searchProperties, { query });
const names = async (query: Search) => (await search(query)).items.map(({ name }) => name);
const block = ({ id }: { id: string }, from: string, to = from) =>
  owner.call(blockNights, { params: { id }, body: { from, to } });

test("with dates, a card has the quote's total, and the price filter and sort use it by the night", async () => {
  const { id } = await list("Chevella", "Plain");
  await list("Chevella", "Dear to clean", {
    weekdayPrice: rupees(7000),
    cleaningFee: rupees(5000),
  });
  const undated = { place: "Chevella", guests: 10, sort: "price_low" } as const;
  const dated = { ...undated, ...thursdayToSunday };

  const query = { ...thursdayToSunday, guests: 10 };
  const { total } = await market.anyone.call(getQuote, { params: { id }, query });
  expect(total).toBe(rupees(34_650));
  expect((await search(dated)).items).toMatchObject([
    { name: "Plain", stay: { total, perNight: rupees(11_550), perHead: rupees(3465) } },
    { name: "Dear to clean", stay: { perNight: rupees(12_600) } },
  ]);
  expect(await names({ ...dated, maxPrice: rupees(11_550) })).toEqual(["Plain"]);
  expect(await names({ ...dated, minPrice: rupees(11_551) })).toEqual(["Dear to clean"]);

  expect((await search(undated)).items).toMatchObject([
    { name: "Dear to clean", fromPrice: rupees(7000), stay: null },
    { name: "Plain", fromPrice: rupees(8000) },
  ]);
  expect(await names({ ...undated, maxPrice: rupees(7000) })).toEqual(["Dear to clean"]);
});

test("a hold hides a listing until the moment it lapses, without marking the listing changed", async () => {
  const property = await list("Keesara", "Held");
  const query = { place: "Keesara", ...thursdayToSunday };
  const changes = async () =>
    (await sql`select * from listing_changes order by property_id`.execute(market.db)).rows;
  const before = await changes();

  await hold(await signUp(market), property, thursdayToSunday);
  expect(await names(query)).toEqual([]);
  expect(await names({ ...query, checkIn: "2027-02-14", checkOut: "2027-02-15" })).toEqual([
    "Held",
  ]);
  expect(await changes()).toEqual(before);

  market.clock.advanceMinutes(15);
  expect(await names(query)).toEqual(["Held"]);
});

test("any weekend in a month gives each listing's first free Friday to Sunday", async () => {
  const [late, never] = [await list("Medchal", "Late"), await list("Medchal", "Never")];
  await block(late, "2027-03-06", "2027-03-12");
  await block(never, "2027-03-01", "2027-03-26");
  expect((await search({ place: "Medchal", weekendsIn: "2027-03" })).items).toMatchObject([
    { name: "Late", stay: { checkIn: "2027-03-19", checkOut: "2027-03-21" } },
  ]);
});

test("when nothing is free, the nearest dates that are keep the stay's length", async () => {
  await block(await list("Kothur", "Busy"), "2027-02-09", "2027-02-14");
  await list("Kothur", "Too small", { maxGuests: 10 });
  const query = { place: "Kothur", guests: 12, ...thursdayToSunday };
  expect(await search(query)).toMatchObject({ items: [], placeHasListings: true });
  expect((await market.anyone.call(findNearestDates, { query })).items).toEqual([
    { checkIn: "2027-02-06", checkOut: "2027-02-09" },
    { checkIn: "2027-02-15", checkOut: "2027-02-18" },
    { checkIn: "2027-02-16", checkOut: "2027-02-19" },
  ]);
});

test("stay rules leave a listing out, and the reply says so only if it is otherwise free", async () => {
  const stayRules = { ...noStayRules, weekendMinNights: 2 };
  await list("Bhongir", "Two nights", { stayRules });
  await block(await list("Bhongir", "Taken anyway", { stayRules }), "2027-02-13");
  const saturday = { place: "Bhongir", checkIn: "2027-02-13", checkOut: "2027-02-14" };

  expect(await search(saturday)).toMatchObject({
    items: [],
    stayRuleNote:
      "Two nights is free, but has a stay rule. The minimum stay over a weekend is 2 nights.",
  });
  expect(await search({ ...saturday, checkIn: "2027-02-12" })).toMatchObject({
    items: [{ name: "Two nights" }],
    stayRuleNote: null,
  });

  // It ranks ahead of these two, so it is the first page that leaves it out.
  for (const name of ["Poor", "Poorer"])
    await list("Bhongir", name, { ratingAvg: 1, ratingCount: 9 });
  const page = (cursor?: string) =>
    market.anyone.call(searchProperties, { query: { ...saturday, limit: 1, cursor } });
  expect((await page((await page()).nextCursor!)).stayRuleNote).toMatch("Two nights is free");
});

test("a day out offers the first free slot that holds the party, with its price a head", async () => {
  const terms = { weekdayPrice: rupees(6000), weekendPrice: rupees(9000), baseGuests: 25 };
  const slot = (name: string, startTime: string, endTime: string, maxGuests: number) => ({
    ...{ id: randomUUID(), name, startTime, endTime, maxGuests },
    ...terms,
  });
  const slots = [slot("Evening", "19:00", "08:00", 60), slot("Day", "10:00", "18:00", 30)];
  const property = await list("Gandipet", "Slots", { slots });
  await list("Gandipet", "Nights only", { maxGuests: 80 });
  const query = { place: "Gandipet", kind: "day", checkIn: "2027-02-10", guests: 25 } as const;
  const stays = async (more = {}) => (await search({ ...query, ...more })).items.map((c) => c.stay);

  expect(await stays()).toMatchObject([
    { slotName: "Day", total: rupees(7350), perHead: rupees(294) },
  ]);
  expect(await stays({ guests: 40 })).toMatchObject([{ slotName: "Evening" }]);
  const day = { checkIn: query.checkIn, slotId: slots[1]!.id };
  await hold(await signUp(market), property, day);
  expect(await stays()).toMatchObject([{ slotName: "Evening" }]);
});

test("far down the price order a page gives up on listings shown already, and the next goes on", async () => {
  const slot = (name: string, startTime: string, endTime: string, price: number) => ({
    ...{ id: randomUUID(), name, startTime, endTime, baseGuests: 9, maxGuests: 9 },
    ...{ weekdayPrice: rupees(price), weekendPrice: rupees(price) },
  });
  const [day, evening] = [slot("Day", "10:00", "18:00", 5000), slot("Eve", "19:00", "08:00", 7000)];
  const { id } = await list("Shadnagar", "Both", { slots: [day, evening] });
  await sql`
    insert into properties
    select copy.* from properties, generate_series(1, 110) as n,
      jsonb_populate_record(properties, jsonb_build_object('id', md5(n::text))) as copy
    where properties.id = ${id}`.execute(market.db);
  await list("Shadnagar", "Middle", { slots: [slot("Day", "10:00", "18:00", 6000)] });
  await list("Shadnagar", "Dear", { slots: [slot("Day", "10:00", "18:00", 9000)] });
  const query = {
    place: "Shadnagar",
    kind: "day",
    checkIn: "2027-02-10",
    sort: "price_low",
  } as const;
  const page = (cursor: string) =>
    market.anyone.call(searchProperties, { query: { ...query, cursor } });

  const [cheapest] = (await search(query)).items;
  const short = await page(`${cheapest!.stay!.total + 1}_${id}`);
  expect(short.items).toMatchObject([{ name: "Middle" }]);
  expect(await page(short.nextCursor!)).toMatchObject({
    items: [{ name: "Dear" }],
    nextCursor: null,
  });
});

test("each filter keeps only the listings that meet it", async () => {
  const quiet = { alcohol: false, nonVegetarian: false, outsideCaterers: false, pets: false };
  await list("Tandur", "Bare", { type: "cottage", bedrooms: 2, amenities: [], instantBook: false });
  await list("Tandur", "Calm", {
    amenities: ["lawn"],
    partyRules: { ...quiet, occasions: ["wedding"], musicUntil: "22:00", pets: true, deposit: 0 },
  });
  await list("Tandur", "Loud", {
    maxVisitors: 20,
    maxGuests: 30,
    partyRules: {
      ...quiet,
      occasions: ["birthday"],
      musicUntil: "01:00",
      alcohol: true,
      deposit: 1,
    },
  });
  const expectations: [Search, string][] = [
    [{ instantBook: true }, "Calm Loud"],
    [{ instantBook: false }, "Bare Calm Loud"],
    [{ types: ["cottage", "villa"] }, "Bare"],
    [{ bedrooms: 3 }, "Calm Loud"],
    [{ amenities: ["lawn", "pool"] }, "Loud"],
    [{ guests: 21 }, "Loud"],
    [{ guests: 10, visitors: 15 }, "Loud"],
    [{ occasion: "birthday" }, "Loud"],
    [{ partyNeeds: ["music"] }, "Calm Loud"],
    [{ partyNeeds: ["music", "pets"] }, "Calm"],
    [{ partyNeeds: ["alcohol"] }, "Loud"],
    [{ partyNeeds: ["noDeposit"] }, "Bare Calm"],
    [{ musicUntil: "22:00" }, "Calm Loud"],
    [{ musicUntil: "23:00" }, "Loud"],
    [{ musicUntil: "02:00" }, ""],
  ];
  for (const [filter, expected] of expectations) {
    const found = await names({ place: "Tandur", ...filter });
    expect(found.sort().join(" "), JSON.stringify(filter)).toBe(expected);
  }
});

test("many good reviews outrank one perfect review, unless the sort is by rating", async () => {
  await list("Parigi", "One review", { ratingAvg: 5, ratingCount: 1 });
  await list("Parigi", "Forty reviews", { ratingAvg: 4.8, ratingCount: 40 });
  expect(await names({ place: "Parigi" })).toEqual(["Forty reviews", "One review"]);
  expect(await names({ place: "Parigi", sort: "rating" })).toEqual(["One review", "Forty reviews"]);
});

test.each([
  [{ checkIn: "2027-02-11" }, { checkOut: "Choose a check-out date." }],
  [
    { checkIn: "2027-02-01", checkOut: "2027-02-02" },
    { checkIn: expect.stringMatching("tomorrow") },
  ],
  [{ checkIn: "2027-02-02", checkOut: "2027-03-05" }, { checkOut: "A stay is at most 30 nights." }],
  [{ weekendsIn: "2027-01" }, { weekendsIn: "No weekend in January 2027 can be booked now." }],
  [{ weekendsIn: "2027-13" }, { weekendsIn: "Enter a month as YYYY-MM." }],
  [
    { ...thursdayToSunday, weekendsIn: "2027-03" },
    { weekendsIn: expect.stringMatching("not both") },
  ],
  [{ cursor: "NaN_x" }, { cursor: expect.stringMatching("Start from the top") }],
])("%j is refused with its cause", async (query, fields) => {
  await expect(search(query)).rejects.toMatchObject({ status: 400, fields });
});

test("late at night, a slot that checkout would find too soon is not offered", async () => {
  const prices = { weekdayPrice: rupees(6000), weekendPrice: rupees(9000) };
  const hours = { startTime: "01:00", endTime: "07:00" };
  const slot = { id: randomUUID(), name: "Dawn", baseGuests: 9, maxGuests: 9, ...hours, ...prices };
  await list("Ghatkesar", "Instant", { slots: [slot], instantBook: true });
  await list("Ghatkesar", "By request", { slots: [slot], instantBook: false });
  const query = { place: "Ghatkesar", kind: "day", checkIn: "2027-02-02" } as const;

  market.clock.set(new Date("2027-02-01T21:44+05:30"));
  expect(await names(query)).toHaveLength(2);
  market.clock.advanceMinutes(1);
  expect(await names(query)).toEqual(["Instant"]);
});
