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
  const waiting = new TinyQueue<Waiting>([], (a, b) => byRank(a, b) || a.turn - b.turn);
  let position = 0;

  function priceUntilFirstIsSure() {
    for (; position < shelf.length; position++) {
      const listing = shelf[position];
      if (!listing || !passes(listing)) continue;
      const { id } = listing;
      const best = ranking.best(listing);
      const first = waiting.peek();
      if (first && byRank(first, { rank: best, id }) < 0) return;
      offersOf(listing).forEach((offer, turn) => {
        const rank = ranking.ofPrice?.(offer.price) ?? best;
        if (isAffordable(offer)) waiting.push({ rank, id, listing, turn });
      });
    }
  }

  for (;;) {
    priceUntilFirstIsSure();
    const first = waiting.pop();
    if (!first) return;
    const { rank, id, listing, turn } = first;
    const offers = offersOf(listing);
    const offer = offers[turn];
    if (offer) yield { rank, id, listing, offer, offers: offers.filter(isAffordable) };
  }
}

/** Thousands wait and few are given, so each keeps only which of its listing's offers it is. */
interface Waiting extends Ranked {
  listing: Listing;
  turn: number;
}
