import type { Search } from "@amrai/core/contract/search";
import { dateInIndia } from "@amrai/core/dates";
import { leftOver } from "@amrai/core/plan-stay";
import type { Deps } from "../../platform/deps";
import { currentGazetteer } from "./catalogue/catalogue";
import { choicesIn } from "./choices";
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
  const choices = choicesIn(search, today);

  const offersOf = offerMaker(search, choices);
  const sleepers = { slot: null, guests, visitors };
  const matches: OffersOf = (listing) => (leftOver(listing, sleepers) ? offersOf(listing) : none);
  const scope = scopeOf(await currentGazetteer(deps), search, choices);
  const options = { wanted: mostCounted + 1, keeps: withinRules(today) };
  const { length } = (await firstFree(deps, scope, matches, options)).found;
  return { count: Math.min(length, mostCounted), hasMore: length > mostCounted };
}
