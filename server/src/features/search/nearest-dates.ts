import type { Search } from "@amrai/core/contract/search";
import { addDays, dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { datesProblem } from "@amrai/core/stay-rules";
import type { WantedDates } from "@amrai/core/wanted-dates";
import type { Deps } from "../../platform/deps";
import { currentGazetteer } from "./catalogue/catalogue";
import type { Listing } from "./catalogue/listing";
import { datesIn, toChoice } from "./choices";
import { firstFree } from "./first-free";
import { leaders } from "./leaders";
import { offerMaker, pricesIn } from "./offers";
import { scopeOf } from "./scope";
import type { Scope } from "./scope";
import { withinRules } from "./stay-rule-note";

const mostSuggested = 3;
const mostDaysAway = 60;
const mostListingsTried = 300;
const datesAtOnce = 4;

/** Moves the stay a day at a time, later and earlier, until it has found a few that are free. */
export async function nearestDates(deps: Deps, search: Search) {
  const today = dateInIndia(deps.clock.now());
  const asked = datesIn(search, today);
  // The shortlist is drawn from the end of the price order where a price limit is likeliest to be met.
  const sort = search.maxPrice ? "price_low" : search.minPrice ? "price_high" : "recommended";
  const gazetteer = await currentGazetteer(deps);
  const scope = await shortlisted(scopeOf(gazetteer, { ...search, sort }, []), search);
  const anyOne = { wanted: 1, keeps: withinRules(today) };

  const free: WantedDates[] = [];
  const others = around(asked, today);
  while (free.length < mostSuggested && scope.shelf?.listings.length) {
    const tried = take(others, datesAtOnce);
    if (tried.length === 0) break;
    const answers = await Promise.all(
      tried.map((dates) => firstFree(deps, scope, offerMaker(search, [toChoice(dates)]), anyOne)),
    );
    free.push(...tried.filter((_, index) => answers[index]?.found.length));
  }
  const items = free
    .slice(0, mostSuggested)
    .map(({ checkIn, checkOut = null }) => ({ checkIn, checkOut }));
  return { items: items.sort((a, b) => a.checkIn.localeCompare(b.checkIn)) };
}

/** Keeps the listings that could take the party on some date, so that each date tries only those. */
async function shortlisted(scope: Scope, { kind, guests, visitors }: Search): Promise<Scope> {
  const offersOf = offerMaker({ kind, guests, visitors }, []);
  // Only a stay on its dates can be held to the prices that were asked for.
  const fitting = await leaders({ ...scope, prices: pricesIn({}) }, offersOf, {
    most: mostListingsTried,
  });
  const listings = fitting.map(({ listing }) => listing);
  // Any that is free will do, so they rank as they were found.
  const ranks = new Map(listings.map((listing, rank) => [listing, rank]));
  const ranking = { byListing: (listing: Listing) => ranks.get(listing) ?? 0 };
  const shelf = { listings, ranks: [...ranks.values()] };
  return {
    ...scope,
    ranking,
    shelf,
    bundles: () => [{ rows: listings.map(({ row }) => row), lowest: 0 }],
    sift: (rows) => rows,
  };
}

function* around(asked: WantedDates[], today: IsoDate): Generator<WantedDates> {
  for (const { checkIn, checkOut } of asked) {
    for (let away = 1; away <= mostDaysAway; away++) {
      for (const days of [away, -away]) {
        const moved = {
          checkIn: addDays(checkIn, days),
          checkOut: checkOut && addDays(checkOut, days),
        };
        if (!datesProblem(moved.checkIn, moved.checkOut, today)) yield moved;
      }
    }
  }
}

/** The next few items, leaving the iterator open for more. */
function take<T>(items: Iterator<T>, most: number): T[] {
  const taken: T[] = [];
  while (taken.length < most) {
    const next = items.next();
    if (next.done) break;
    taken.push(next.value);
  }
  return taken;
}
