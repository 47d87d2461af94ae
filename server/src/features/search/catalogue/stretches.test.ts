import { addDays } from "@amrai/core/dates";
import { rupees, sum } from "@amrai/core/money";
import { priceOn } from "@amrai/core/pricing";
import { maxNights, overnightDates } from "@amrai/core/stay";
import fc from "fast-check";
import { expect, test } from "vitest";
import { packTogether } from "./packed";
import { addedTotal, countNights, stretchesOf, usualTotal } from "./stretches";

const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const price = between(rupees(100), rupees(5_00_000));
const date = between(0, 50).map((day) => addDays("2027-12-10", day));
const season = fc
  .record({
    from: date,
    more: between(0, 30),
    price: fc.option(price, { nil: undefined }),
    weekendPrice: fc.option(price, { nil: undefined, freq: 2 }),
    closed: between(0, 4).map((draw) => draw === 0),
  })
  .map(({ more, ...terms }) => ({ ...terms, to: addDays(terms.from, more), slots: [] }));
const listing = fc.record({
  weekdayPrice: price,
  weekendPrice: price,
  seasons: fc.array(season, { maxLength: 5 }),
  custom: fc.array(fc.tuple(date, price)).map((prices) => new Map(prices)),
});

test("stretches add up to the prices that a calendar shows night by night", () => {
  const stay = fc.tuple(date, between(1, maxNights));
  fc.assert(
    fc.property(
      fc.array(listing, { minLength: 3, maxLength: 3 }),
      stay,
      (all, [checkIn, count]) => {
        const dates = overnightDates(checkIn, addDays(checkIn, count));
        const nights = countNights(dates);
        const packed = packTogether(all.map((rates) => stretchesOf(rates, rates.custom)));
        all.forEach((rates, index) => {
          const stretches = packed[index]!;
          const shown = dates.days.map((day) => priceOn(day.date, rates, null, rates.custom));
          expect(usualTotal(rates, nights) + addedTotal(stretches, nights)).toBe(sum(shown));
        });
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
