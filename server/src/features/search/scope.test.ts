import type { Search } from "@amrai/core/contract/search";
import { addDays, dayNumber } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import fc from "fast-check";
import { expect, test } from "vitest";
import { listingForm } from "../../../../test/support/listings";
import { bundlesOf } from "./catalogue/bundles";
import { sharer, toListings } from "./catalogue/to-listings";
import { choicesIn } from "./choices";
import { offerMaker } from "./offers";
import { Gazetteer } from "./places/gazetteer";
import { scopeOf } from "./scope";

const today = "2027-02-20";
const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const maybe = <T>(value: fc.Arbitrary<T>) => fc.option(value, { nil: undefined, freq: 3 });
const price = between(rupees(100), rupees(60_000));
const date = between(1, 40).map((day) => addDays(today, day));

const slot = (id: string, startTime: string, endTime: string) =>
  fc
    .record({
      weekdayPrice: price,
      weekendPrice: price,
      baseGuests: between(8, 10),
      maxGuests: between(10, 30),
    })
    .map((terms) => ({ id, name: id, startTime, endTime, ...terms }));
const season = fc
  .record({
    from: date,
    more: between(0, 16),
    price: maybe(price),
    weekendPrice: maybe(price),
    slots: fc.array(fc.record({ id: fc.constantFrom("Day", "Evening"), price }), { maxLength: 1 }),
  })
  .map(({ more, ...terms }) => ({ ...terms, to: addDays(terms.from, more), closed: false }));
const takenHours = fc.tuple(date, between(0, 23), between(1, 30)).map(([day, hour, hours]) => {
  const starts = (dayNumber(day) * 24 + hour) * 60;
  return [starts, starts + hours * 60];
});
const stored = fc
  .record({
    id: fc.noBias(fc.uuid()),
    weekdayPrice: price,
    weekendPrice: price,
    cleaningFee: fc.oneof(fc.constant(0), between(0, 300_000)),
    baseGuests: between(2, 12),
    extraGuestFee: between(0, 90_000),
    maxVisitors: between(0, 20),
    visitorFee: between(0, 50_000),
    checkInTime: fc.constantFrom("12:00", "16:00"),
    checkOutTime: fc.constantFrom("08:00", "12:00"),
    slots: fc.tuple(slot("Day", "10:00", "18:00"), slot("Evening", "19:00", "08:00")),
    seasons: fc.array(season, { maxLength: 3 }),
    customPrices: fc.array(fc.tuple(date, price)),
    discounts: fc.array(fc.record({ minNights: between(2, 9), percent: between(1, 50) }), {
      maxLength: 2,
    }),
    takenTimes: takenHours,
  })
  .map((terms): any => ({ ...listingForm, partyRules: null, stayRules: null, ...terms }));

const search = fc
  .tuple(
    fc.oneof(fc.record({ visitors: between(0, 6) }), fc.constant({ kind: "day" })),
    fc.oneof(
      fc.constantFrom({}, { weekendsIn: "2027-02" }, { weekendsIn: "2027-03" }),
      fc
        .tuple(date, between(1, 12))
        .map(([checkIn, nights]) => ({ checkIn, checkOut: addDays(checkIn, nights) })),
    ),
    fc.record({ guests: between(1, 20) }),
  )
  .map((parts): Search => Object.assign({}, ...parts));

function catalogueOf(listings: any[], gazetteer = new Gazetteer()) {
  const all = toListings(listings, sharer(), today);
  for (const listing of all) gazetteer.add(listing);
  return { gazetteer, all };
}

test("no listing is passed over for a price that one of its offers has", () => {
  const { gazetteer, all } = catalogueOf(fc.sample(stored, { seed: 1, numRuns: 150 }));
  const verdicts = fc.sample(search, { seed: 1, numRuns: 100 }).flatMap((asked) => {
    const choices = choicesIn(asked, today);
    const [{ sift }, offersOf] = [scopeOf(gazetteer, asked, choices), offerMaker(asked, choices)];
    return all.flatMap((listing) =>
      offersOf(listing).map(({ price }) => {
        const { row } = listing;
        const [{ lowest }] = bundlesOf([row], gazetteer.table.columns, asked.kind ?? "overnight");
        return {
          asked,
          row,
          price,
          isFound: lowest <= price && sift([row], { min: price, max: price }).length > 0,
        };
      }),
    );
  });
  expect(verdicts.length).toBeGreaterThan(20_000);
  expect(verdicts.find(({ isFound }) => !isFound)).toBeUndefined();
});

test("a slot that a night has raised past two crore is still found by its price", () => {
  const [plain] = fc.sample(stored, { seed: 1, numRuns: 1 });
  const dear = { ...plain.slots[0], weekdayPrice: rupees(50_000) };
  const asked: Search = { kind: "day", checkIn: "2027-03-01", minPrice: rupees(2_40_00_000) };
  const { gazetteer } = catalogueOf([
    {
      ...plain,
      weekdayPrice: rupees(100),
      slots: [dear],
      seasons: [],
      customPrices: [[asked.checkIn, rupees(50_000)]],
    },
  ]);
  const { sift, prices } = scopeOf(gazetteer, asked, choicesIn(asked, today));
  expect(sift([0], prices)).toEqual([0]);
});

test("a search that is under way keeps its rows, and can't mark an edited listing as taken", () => {
  const [first, second] = fc.sample(stored, { seed: 1, numRuns: 2 });
  const { gazetteer, all } = catalogueOf([first, second]);
  const { table, bundles } = scopeOf(gazetteer, {}, []);
  const beingRead = bundles();

  gazetteer.remove(first.id);
  expect([beingRead, bundles()]).toMatchObject([[{ rows: [0, 1] }], [{ rows: [1] }]]);

  catalogueOf([{ ...first, takenTimes: [] }], gazetteer);
  table.noteTaken(all[0]!, {
    numbers: Int32Array.of(0, dayNumber("2028-01-01") * 24 * 60),
    start: 0,
    end: 2,
  });
  const asked = { checkIn: "2027-03-01", checkOut: "2027-03-02" };
  const { sift, prices } = scopeOf(gazetteer, asked, choicesIn(asked, today));
  expect(sift([0], prices)).toEqual([0]);
});
