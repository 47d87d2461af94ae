import type { Search } from "@amrai/core/contract/search";
import { dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { stayRuleProblem } from "@amrai/core/stay-rules";
import type { StayRules } from "@amrai/core/stay-rules";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import type { Listing } from "./catalogue/listing";
import type { Choice } from "./choices";
import { firstFree } from "./first-free";
import { none, offerMaker } from "./offers";
import type { Offer, OffersOf } from "./offers";
import type { Scope } from "./scope";

const mostCounted = 10;

const brokenRule = ({ stayRules }: Listing, { dates, slot }: Offer, today: IsoDate) =>
  stayRules &&
  dates &&
  stayRuleProblem(stayRules, { checkIn: dates.checkIn, days: dates.days, slot }, today);

export const withinRules = (today: IsoDate) => (listing: Listing, offer: Offer) =>
  !brokenRule(listing, offer, today);

/** Says how many free listings are missing only because of their stay rules, and gives one's rule. */
export async function stayRuleNote(deps: Deps, scope: Scope, search: Search, choices: Choice[]) {
  const today = dateInIndia(deps.clock.now());
  const offersOf = offerMaker(search, choices);
  const ruledOut: OffersOf = (listing) => {
    const offers = offersOf(listing);
    return offers.every((offer) => brokenRule(listing, offer, today)) ? offers : none;
  };
  const ruled = withRulesAgainst(scope, choices, today);
  const { found } = await firstFree(deps, ruled, ruledOut, { wanted: mostCounted });
  const [first] = found;
  const rule = first && brokenRule(first.listing, first.offer, today);
  if (!first || !rule) return null;

  const { name } = first.listing;
  return `${countInWords(found.length, name)} ${rule.message}`;
}

/** The listings whose rules forbid any of the dates, best rated first. Most share their rules. */
function withRulesAgainst(scope: Scope, choices: Choice[], today: IsoDate): Scope {
  const verdicts = new Map<StayRules, boolean>();
  function forbidsAny(row: number) {
    const stayRules = scope.table.columns.stayRules[row];
    if (!stayRules) return false;
    const forbids =
      verdicts.get(stayRules) ??
      choices.some(({ dates }) => stayRuleProblem(stayRules, dates, today));
    verdicts.set(stayRules, forbids);
    return forbids;
  }
  const byListing = ({ stayRules, ratingAvg }: Listing) => (stayRules ? -ratingAvg : Infinity);
  return {
    ...scope,
    ranking: { byListing },
    shelf: scope.main.sorted("ruled", byListing),
    sift: (rows, range) =>
      scope.sift(
        rows.filter((row) => forbidsAny(row)),
        range,
      ),
  };
}

function countInWords(count: number, place: string) {
  if (count === 1) return t("{place} is free, but has a stay rule.", { place });
  return count === mostCounted
    ? t("At least {count} places are free but have stay rules, such as {place}.", { count, place })
    : t("{count} places are free but have stay rules, such as {place}.", { count, place });
}
