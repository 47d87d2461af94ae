import { expect, test } from "vitest";
import { bestRates, bestRatesOn, withBestPrices } from "./best-rates";

test.each([1, -1] as const)("a long shelf gives each listing's own rates, with sign %i", (sign) => {
  const listings: any[] = Array.from({ length: 700 }, (_, n) => ({
    weekdayPrice: 1_00_00_000_00 - n,
    weekendPrice: 900_000 + n,
    cleaningFee: 50_000 + n,
    extraGuestFee: 40_000 + n,
    visitorFee: 30_000 + n,
    baseGuests: n,
    slots: [],
  }));
  const custom = new Map([["2027-02-12", 2_097_000]]);
  listings[699].lowestRates = withBestPrices(listings[699], { custom }, 1);
  listings[699].highestRates = withBestPrices(listings[699], { custom }, -1);
  listings[3].discounts = [{ minNights: 3, percent: 10 }];
  const ratesAt = bestRatesOn({ listings, ranks: [] }, sign);

  expect(ratesAt(699, 1).weekendPrice).toBe(sign > 0 ? 900_699 : 2_097_000);
  expect(ratesAt(3, 3).discounts).toBe(listings[3].discounts);
  expect(listings.map((_, n) => ratesAt(n, 2))).toEqual(
    listings.map((each) => ({ ...bestRates(each, sign), slots: undefined, discounts: undefined })),
  );
});
