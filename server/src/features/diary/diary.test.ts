import { getTimeline, getToday } from "@amrai/core/contract/diary";
import { cancelOwnBooking } from "@amrai/core/contract/own-bookings";
import { rupees } from "@amrai/core/money";
import { beforeAll, expect, test } from "vitest";
import { book, hold } from "../../../../test/support/bookings";
import { ownedListing } from "../../../../test/support/calendar";
import { publishListing } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp } from "../../../../test/support/people";
import type { Person } from "../../../../test/support/people";

const market = useMarketplace({ now: "2027-01-04T04:30:00Z" });
const names = (stays: { guestName: string }[]) => stays.map((stay) => stay.guestName);
let owner: Person;

beforeAll(async () => {
  const first = await ownedListing(market);
  owner = first.owner;
  await first.record({
    guestName: "Owes",
    checkIn: "2026-03-01",
    checkOut: "2026-03-02",
    advance: rupees(19_000),
  });
  await first.record({
    guestName: "Leaves",
    checkIn: "2027-01-04",
    checkOut: "2027-01-06",
    advance: rupees(20_000),
  });
  const { id } = await first.record({
    guestName: "Cancelled",
    checkIn: "2027-01-06",
    checkOut: "2027-01-07",
  });
  await owner.call(cancelOwnBooking, { params: { id } });
  await first.record({ guestName: "Arrives", checkIn: "2027-01-06", checkOut: "2027-01-08" });
  await first.record({ guestName: "Later", checkIn: "2027-03-06", checkOut: "2027-03-08" });

  const second = await publishListing(market, owner, { name: "Lake House" });
  const guest = await signUp(market, { name: "Stays" });
  await book(market, guest, second, { checkIn: "2027-01-05", checkOut: "2027-01-07" });
  await hold(guest, second, { checkIn: "2027-01-07", checkOut: "2027-01-08" });
  await publishListing(market, owner, { status: "draft" });
});

test("today is India's date, across all of an owner's properties", async () => {
  market.clock.set("2027-01-05T18:45:00Z");
  const today = await owner.call(getToday);
  expect(today).toMatchObject({ date: "2027-01-06", balanceTotal: rupees(21_000) });
  expect([today.arrivals, today.departures, today.staying, today.balances].map(names)).toEqual([
    ["Arrives"],
    ["Leaves"],
    ["Stays"],
    ["Owes", "Arrives"],
  ]);

  const tomorrow = await owner.call(getToday, { query: { date: "2027-01-07" } });
  expect(tomorrow.arrivals).toEqual([]);
  expect(tomorrow.departures).toMatchObject([{ kind: "booked", propertyName: "Lake House" }]);
});

test("the timeline has a row for each property past its draft, a page at a time", async () => {
  const query = { from: "2027-01-06", limit: 1 };
  const first = await owner.call(getTimeline, { query });
  expect(first.items).toMatchObject([
    { entries: [{ kind: "own", name: "Arrives", to: "2027-01-07" }] },
  ]);
  expect(
    await owner.call(getTimeline, { query: { ...query, cursor: first.nextCursor! } }),
  ).toMatchObject({
    items: [{ name: "Lake House" }],
    nextCursor: null,
  });
});

test("someone else sees none of it", async () => {
  const other = await signUp(market);
  const today = await other.call(getToday, { query: { date: "2027-01-06" } });
  expect(today).toMatchObject({ arrivals: [], departures: [], staying: [], balances: [] });
  expect((await other.call(getTimeline, { query: { from: "2027-01-06" } })).items).toEqual([]);
});
