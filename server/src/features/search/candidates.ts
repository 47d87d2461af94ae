import type { Search } from "@amrai/core/contract/search";
import type { WantedDates } from "@amrai/core/wanted-dates";
import TinyQueue from "tinyqueue";
import type { Listing } from "./catalogue/listing";
import { byRank } from "./catalogue/shelf";
import type { Ranked } from "./catalogue/shelf";
import { offerMaker } from "./offers";
import type { Offer } from "./offers";
import type { Scope } from "./scope";

/** An offer that passes every filter. It may yet be taken, or break its owner's stay rules. */
export interface Candidate extends Ranked {
  listing: Listing;
  offer: Offer;
  /** All of the listing's offers that pass, this one among them. */
  offers: readonly Offer[];
}

/**
 * Candidates in order, priced only as far as they are asked for: one is given
 * as soon as no listing further along the shelf could rank ahead of it.
 */
export function* candidates(
  { shelf, ranking, passes }: Pick<Scope, "shelf" | "ranking" | "passes">,
  search: Search,
  dates: WantedDates[],
): Generator<Candidate> {
  const { minPrice = 0, maxPrice = Infinity } = search;
  const isAffordable = ({ price }: Offer) => price >= minPrice && price <= maxPrice;
  const offersOf = offerMaker(search, dates);
  const waiting = new TinyQueue<Candidate>([], inOrder);

  for (const listing of shelf) {
    if (!passes(listing)) continue;
    const offers = offersOf(listing).filter(isAffordable);
    if (offers.length === 0) continue;

    const best = { rank: ranking.best(listing), id: listing.id };
    for (let next = waiting.peek(); next && byRank(next, best) < 0; next = waiting.peek()) {
      waiting.pop();
      yield next;
    }
    for (const offer of offers) {
      const rank = ranking.ofPrice?.(offer.price) ?? best.rank;
      waiting.push({ rank, id: listing.id, listing, offer, offers });
    }
  }
  for (let next = waiting.pop(); next; next = waiting.pop()) yield next;
}

const inOrder = (a: Candidate, b: Candidate) =>
  byRank(a, b) || a.offers.indexOf(a.offer) - b.offers.indexOf(b.offer);
