import type { Search } from "@amrai/core/contract/search";
import { dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { stayRuleProblem } from "@amrai/core/stay-rules";
import type { StayRules } from "@amrai/core/stay-rules";
import { t } from "@amrai/core/translate";
import type { WantedDates } from "@amrai/core/wanted-dates";
import type { Deps } from "../../platform/deps";
import type { Listing } from "./catalogue/listing";
import { firstFree } from "./first-free";
import { asNights, none, offerMaker } from "./offers";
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
export async function stayRuleNote(deps: Deps, scope: Scope, search: Search, dates: WantedDates[]) {
  const today = dateInIndia(deps.clock.now());
  const offersOf = offerMaker(search, dates);
  const ruledOut: OffersOf = (listing) => {
    const offers = offersOf(listing);
    return offers.every((offer) => brokenRule(listing, offer, today)) ? offers : none;
  };
  const ruled = withRulesAgainst(scope, dates, today);
  const { found } = await firstFree(deps, ruled, ruledOut, { wanted: mostCounted });
  const [first] = found;
  const rule = first && brokenRule(first.listing, first.offer, today);
  if (!first || !rule) return null;

  const { name } = first.listing;
  return `${countInWords(found.length, name)} ${rule.message}`;
}

/** The listings whose rules forbid any of the dates, best rated first. Most share their rules. */
function withRulesAgainst(scope: Scope, dates: WantedDates[], today: IsoDate): Scope {
  const stays = dates.map(asNights);
  const verdicts = new Map<StayRules, boolean>();
  function passes(listing: Listing) {
    const { stayRules } = listing;
    if (!stayRules) return false;
    const forbids =
      verdicts.get(stayRules) ?? stays.some((stay) => stayRuleProblem(stayRules, stay, today));
    verdicts.set(stayRules, forbids);
    return forbids && scope.passes(listing);
  }
  const best = ({ stayRules, ratingAvg }: Listing) => (stayRules ? -ratingAvg : Infinity);
  return { ...scope, ranking: { best }, shelf: scope.shelfBy("ruled", best), passes };
}

function countInWords(count: number, place: string) {
  if (count === 1) return t("{place} is free, but has a stay rule.", { place });
  return count === mostCounted
    ? t("At least {count} places are free but have stay rules, such as {place}.", { count, place })
    : t("{count} places are free but have stay rules, such as {place}.", { count, place });
}
