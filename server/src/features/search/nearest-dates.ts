import type { Search } from "@amrai/core/contract/search";
import { addDays, dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { datesProblem } from "@amrai/core/stay-rules";
import { wantedDates } from "@amrai/core/wanted-dates";
import type { WantedDates } from "@amrai/core/wanted-dates";
import type { Deps } from "../../platform/deps";
import { invalid } from "../../platform/errors";
import { candidates } from "./candidates";
import { currentGazetteer } from "./catalogue/catalogue";
import { firstFree } from "./first-free";
import { scopeOf } from "./scope";
import type { Scope } from "./scope";
import { brokenRule } from "./stay-rule-note";
import { take } from "./take";

const mostSuggested = 3;
const mostDaysAway = 60;
const mostListingsTried = 300;

/** Moves the stay a day at a time, later and earlier, until it has found a few that are free. */
export async function nearestDates(deps: Deps, search: Search) {
  const today = dateInIndia(deps.clock.now());
  const asked = wantedDates(search, today);
  if ("field" in asked) throw invalid(asked.field, asked.message);
  // The shortlist is drawn from the end of the shelf where a price limit is likeliest to be met.
  const sort = search.maxPrice ? "price_low" : search.minPrice ? "price_high" : "recommended";
  const scope = shortlisted(scopeOf(await currentGazetteer(deps), { ...search, sort }), search);

  const free: WantedDates[] = [];
  for (const dates of around(asked, today)) {
    if (free.length === mostSuggested || scope.shelf.length === 0) break;
    const found = await firstFree(deps, bookable(scope, search, dates, today), { wanted: 1 });
    if (found.length > 0) free.push(dates);
  }
  const items = free.map(({ checkIn, checkOut = null }) => ({ checkIn, checkOut }));
  return { items: items.sort((a, b) => a.checkIn.localeCompare(b.checkIn)) };
}

/** Keeps the listings that could take the party on some date, so that each date tries only those. */
function shortlisted(scope: Scope, { kind, guests, visitors }: Search): Scope {
  const inShelfOrder = { ...scope, ranking: { best: scope.ranking.best } };
  const fitting = take(candidates(inShelfOrder, { kind, guests, visitors }, []), mostListingsTried);
  return { ...scope, shelf: fitting.map(({ listing }) => listing) };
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
  for (const candidate of candidates(scope, search, [dates])) {
    if (!brokenRule(candidate.listing, candidate.offer, today)) yield candidate;
  }
}
