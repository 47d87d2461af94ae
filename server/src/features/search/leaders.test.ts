import { expect, test } from "vitest";
import { bundlesOf } from "./catalogue/bundles";
import { byRank, Shelf } from "./catalogue/shelf";
import { leaders } from "./leaders";
import type { OffersOf } from "./offers";
import { rankOf } from "./ranking";
import type { Ranking } from "./ranking";

// The exactness test has too few listings for a search to leave its shelf.
const listings: any[] = Array.from({ length: 10_000 }, (_, n) => ({
  id: String((n * 7919) % 10_000).padStart(4, "0"),
  row: n,
  stars: n % 50,
  prices: [31, 31, 17].map((step) => 100 + ((n * step) % 997)),
  isRare: n % 401 === 0,
}));

const offersOf: OffersOf = ({ prices }: any, { min, max } = { min: 0, max: Infinity }) =>
  prices.flatMap((price: number) => (price >= min && price <= max ? { price } : []));

const rankings: Record<string, Ranking> = {
  rating: { byListing: ({ stars }: any) => -stars },
  cheapest: { byPrice: 1 },
  dearest: { byPrice: -1 },
};

const scopeOf = (ranking: Ranking, passes: (listing: any) => boolean): any => ({
  ranking,
  prices: { min: 0, max: Infinity },
  sift: (rows: number[]) => rows.filter((row) => passes(listings[row])),
  shelf: ranking.byListing && new Shelf(listings, ranking.byListing).read(),
  table: { at: (row: number) => listings[row] },
  bundles: () =>
    bundlesOf(
      [...listings.keys()],
      { lowestNight: listings.map(({ prices }) => Math.min(...prices)) } as any,
      "overnight",
    ),
});

test.each(Object.entries(rankings))(
  "a large place's leaders by %s are those of a plain sort",
  async (_, ranking) => {
    for (const passes of [() => true, ({ isRare }: any) => isRare]) {
      const scope = scopeOf(ranking, passes);
      const ranked = listings.filter(passes).map((listing) =>
        offersOf(listing)
          .map((offer) => ({ rank: rankOf(ranking, listing, offer), id: listing.id, listing }))
          .sort(byRank),
      );
      const all = ranked.flat().sort(byRank);
      for (const after of [all[0]!, all[all.length >> 1]!, all.at(-10)!]) {
        const past = ranked.flatMap((own) => own.find((each) => byRank(each, after) > 0) ?? []);
        expect(await leaders(scope, offersOf, { after, most: 20 })).toEqual(
          past.sort(byRank).slice(0, 20),
        );
      }
    }
  },
);

test("other work gets a turn while a large place is read", async () => {
  let [read, readByThen] = [0, Infinity];
  setImmediate(() => (readByThen = read));
  const scope = scopeOf({ byPrice: -1 }, () => ++read > 0);
  await leaders(scope, offersOf, { after: { rank: -Infinity, id: "" }, most: 1 });
  expect(readByThen).toBeLessThan(listings.length / 2);
});
