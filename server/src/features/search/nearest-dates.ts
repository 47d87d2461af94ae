import type { Search } from "@amrai/core/contract/search";
import { addDays, dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { datesProblem } from "@amrai/core/stay-rules";
import { wantedDates } from "@amrai/core/wanted-dates";
import type { WantedDates } from "@amrai/core/wanted-dates";
import type { Deps } from "../../platform/deps";
import { invalid } from "../../platform/errors";
import { inShelfOrder } from "./candidates";
import { currentGazetteer } from "./catalogue/catalogue";
import { firstFree } from "./first-free";
import { offerMaker } from "./offers";
import { scopeOf } from "./scope";
import type { Scope } from "./scope";
import { brokenRule } from "./stay-rule-note";
import { take } from "./take";

const mostSuggested = 3;
const mostDaysAway = 60;
const mostListingsTried = 300;
const datesAtOnce = 4;

/** Moves the stay a day at a time, later and earlier, until it has found a few that are free. */
export async function nearestDates(deps: Deps, search: Search) {
  const today = dateInIndia(deps.clock.now());
  const asked = wantedDates(search, today);
  if ("field" in asked) throw invalid(asked.field, asked.message);
  // The shortlist is drawn from the end of the shelf where a price limit is likeliest to be met.
  const sort = search.maxPrice ? "price_low" : search.minPrice ? "price_high" : "recommended";
  const scope = shortlisted(scopeOf(await currentGazetteer(deps), { ...search, sort }), search);

  const free: WantedDates[] = [];
  const others = around(asked, today);
  while (free.length < mostSuggested && scope.shelf.listings.length > 0) {
    const tried = take(others, datesAtOnce);
    if (tried.length === 0) break;
    const found = await Promise.all(
      tried.map((dates) => firstFree(deps, bookable(scope, search, dates, today), { wanted: 1 })),
    );
    free.push(...tried.filter((_, index) => found[index]?.length));
  }
  const items = free
    .slice(0, mostSuggested)
    .map(({ checkIn, checkOut = null }) => ({ checkIn, checkOut }));
  return { items: items.sort((a, b) => a.checkIn.localeCompare(b.checkIn)) };
}

/** Keeps the listings that could take the party on some date, so that each date tries only those. */
function shortlisted(scope: Scope, { kind, guests, visitors }: Search): Scope {
  const offersOf = offerMaker({ kind, guests, visitors }, []);
  const fitting = take(inShelfOrder(scope, offersOf), mostListingsTried);
  const listings = fitting.map(({ listing }) => listing);
  return { ...scope, shelf: { listings, ranks: fitting.map(({ rank }) => rank) } };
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

function* bookable(scope: Scope, search: Search, dates: WantedDates, today: IsoDate) {
  for (const candidate of inShelfOrder(scope, offerMaker(search, [dates]))) {
    if (!brokenRule(candidate.listing, candidate.offer, today)) yield candidate;
  }
}
