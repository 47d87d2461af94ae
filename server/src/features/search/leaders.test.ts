import { expect, test } from "vitest";
import { byRank, Shelf } from "./catalogue/shelf";
import { leaders } from "./leaders";
import type { OffersOf } from "./offers";
import { rankOf } from "./ranking";
import type { Ranking } from "./ranking";
import type { Scope } from "./scope";

// The exactness test has too few listings for a search to leave its shelf.
const listings: any[] = Array.from({ length: 9000 }, (_, n) => ({
  id: String((n * 7919) % 9000).padStart(4, "0"),
  stars: n % 50,
  prices: [31, 31, 17].map((step) => 100 + ((n * step) % 997)),
  isRare: n % 401 === 0,
}));

const offersOf: OffersOf = ({ prices }: any, { min, max } = { min: 0, max: Infinity }) =>
  prices.flatMap((price: number) => (price >= min && price <= max ? { price } : []));

const rankings: Record<string, Ranking> = {
  rating: { best: ({ stars }: any) => -stars },
  cheapest: { byPrice: 1, best: ({ prices }: any) => Math.min(...prices) / 2 },
  dearest: { byPrice: -1 },
};

const scopeOf = (ranking: Ranking, passes: Scope["passes"]): any => ({
  ranking,
  passes,
  shelf: ranking.best && new Shelf(listings, ranking.best).read(),
  unsorted: () => listings,
});

test.each(Object.entries(rankings))(
  "a large place's leaders by %s are those of a plain sort",
  async (_, ranking) => {
    for (const passes of [() => true, ({ isRare }: any) => isRare]) {
      const scope = scopeOf(ranking, passes);
      const all = listings
        .filter(passes)
        .flatMap((listing) => {
          const ranks = new Set(offersOf(listing).map((offer) => rankOf(ranking, listing, offer)));
          return [...ranks].map((rank) => ({ rank, id: listing.id }));
        })
        .sort(byRank);
      for (const shown of [1, all.length >> 1, all.length - 5]) {
        const found = await leaders(scope, offersOf, { after: all[shown - 1]!, most: 20 });
        expect(found.listings.map(({ id }, at) => ({ rank: found.ranks[at], id }))).toEqual(
          all.slice(shown, shown + 20),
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
