import type { Search } from "@amrai/core/contract/search";
import { dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { stayRuleProblem } from "@amrai/core/stay-rules";
import { t } from "@amrai/core/translate";
import type { WantedDates } from "@amrai/core/wanted-dates";
import type { Deps } from "../../platform/deps";
import { inShelfOrder } from "./candidates";
import type { Listing } from "./catalogue/listing";
import { firstFree } from "./first-free";
import { offerMaker } from "./offers";
import type { Offer } from "./offers";
import type { Scope } from "./scope";

const mostCounted = 10;

export const brokenRule = ({ stayRules }: Listing, { stay }: Offer, today: IsoDate) =>
  stayRules && stay && stayRuleProblem(stayRules, stay, today);

/** Says how many free listings are missing only because of their stay rules, and gives one's rule. */
export async function stayRuleNote(deps: Deps, scope: Scope, search: Search, dates: WantedDates[]) {
  if (dates.length === 0) return null;
  const today = dateInIndia(deps.clock.now());
  const offersOf = offerMaker(search, dates);
  const ruledOut = inShelfOrder(scope, (listing) => {
    const offers = listing.stayRules ? offersOf(listing) : [];
    return offers.every((offer) => brokenRule(listing, offer, today)) ? offers : [];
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
