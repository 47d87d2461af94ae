import type { IsoDate } from "@amrai/core/dates";
import { stayRuleProblem } from "@amrai/core/stay-rules";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { candidates } from "./candidates";
import type { Listing } from "./catalogue/listing";
import { firstFree } from "./first-free";
import { none } from "./offers";
import type { Offer, OffersOf } from "./offers";
import type { Scope } from "./scope";

const mostCounted = 10;

const brokenRule = ({ stayRules }: Listing, { dates, slot }: Offer, today: IsoDate) =>
  stayRules && dates && stayRuleProblem(stayRules, { ...dates, slot }, today);

export const withinRules = (today: IsoDate) => (listing: Listing, offer: Offer) =>
  !brokenRule(listing, offer, today);

/** Says how many free listings are missing only because of their stay rules, and gives one's rule. */
export async function stayRuleNote(deps: Deps, scope: Scope, offersOf: OffersOf, today: IsoDate) {
  const passes = (listing: Listing) => listing.stayRules !== null && scope.passes(listing);
  const ruledOut = candidates({ ...scope, passes }, (listing) => {
    const offers = offersOf(listing);
    return offers.every((offer) => brokenRule(listing, offer, today)) ? offers : none;
  });
  const free = await firstFree(deps, ruledOut, { wanted: mostCounted });
  const [first] = free;
  const rule = first && brokenRule(first.listing, first.offer, today);
  if (!first || !rule) return null;

  const { name } = first.listing;
  return `${countInWords(free.length, name)} ${rule.message}`;
}

function countInWords(count: number, place: string) {
  if (count === 1) return t("{place} is free, but has a stay rule.", { place });
  return count === mostCounted
    ? t("At least {count} places are free but have stay rules, such as {place}.", { count, place })
    : t("{count} places are free but have stay rules, such as {place}.", { count, place });
}
