import type { Search } from "@amrai/core/contract/search";
import { dateInIndia } from "@amrai/core/dates";
import { leftOver } from "@amrai/core/plan-stay";
import { wantedDates } from "@amrai/core/wanted-dates";
import type { Deps } from "../../platform/deps";
import { invalid } from "../../platform/errors";
import { currentGazetteer } from "./catalogue/catalogue";
import { firstFree } from "./first-free";
import { none, offerMaker } from "./offers";
import type { OffersOf } from "./offers";
import { scopeOf } from "./scope";
import { withinRules } from "./stay-rule-note";

const mostCounted = 10;

/** Counts the places that are too small for a party to sleep at, but have a free slot that holds it. */
export async function countSlotMatches(deps: Deps, overnight: Search) {
  const { guests = 1, visitors = 0 } = overnight;
  const search: Search = { ...overnight, kind: "day", sort: undefined };
  const today = dateInIndia(deps.clock.now());
  const dates = wantedDates(search, today);
  if ("field" in dates) throw invalid(dates.field, dates.message);

  const offersOf = offerMaker(search, dates);
  const sleepers = { slot: null, guests, visitors };
  const matches: OffersOf = (listing) => (leftOver(listing, sleepers) ? offersOf(listing) : none);
  const scope = scopeOf(await currentGazetteer(deps), search, dates);
  const options = { wanted: mostCounted + 1, keeps: withinRules(today) };
  const { length } = (await firstFree(deps, scope, matches, options)).found;
  return { count: Math.min(length, mostCounted), hasMore: length > mostCounted };
}
