import { stayTotals } from "@amrai/core/pricing";
import type { Rates } from "@amrai/core/pricing";
import type { Stay } from "@amrai/core/stay";
import FlatQueue from "flatqueue";
import { bestRatesOn } from "./best-rates";
import type { Sign } from "./best-rates";
import type { Candidate } from "./candidates";
import { byRank } from "./catalogue/shelf";
import type { Sorted } from "./catalogue/shelf";
import { priceOf } from "./offers";
import type { OffersOf } from "./offers";
import type { Scope } from "./scope";

/** Gives an offer as soon as no listing that is still unpriced could rank ahead of it. */
export function* inPriceOrder(
  { shelf, passes }: Scope,
  sign: Sign,
  offersOf: OffersOf,
  overnightStays: Stay[],
): Generator<Candidate> {
  const priced = new FlatQueue<Candidate>();
  const nextUpTo = byEstimate(shelf, sign, overnightStays);
  for (;;) {
    const best = priced.peekValue();
    const listing = nextUpTo(best ?? Infinity);
    if (listing) {
      const offers = passes(listing) ? offersOf(listing) : [];
      for (const offer of offers) {
        const rank = sign * priceOf(listing, offer);
        priced.push({ rank, id: listing.id, listing, offer, offers }, rank);
      }
    } else if (best === undefined) {
      return;
    } else {
      for (const candidate of popBest(priced)) yield candidate;
    }
  }
}

/** All that share the best rank, by id and then by date. */
function popBest(priced: FlatQueue<Candidate>) {
  const tied: Candidate[] = [];
  for (const rank = priced.peekValue(); priced.peekValue() === rank;) {
    tied.push(priced.pop() as Candidate);
  }
  const turn = ({ offers, offer }: Candidate) => offers.indexOf(offer);
  return tied.length > 1 ? tied.sort((a, b) => byRank(a, b) || turn(a) - turn(b)) : tied;
}

/** Gives listings by a rank that they can't beat, which unlike the shelf's knows the stay. */
function byEstimate(shelf: Sorted, sign: Sign, stays: Stay[]) {
  const { listings, ranks } = shelf;
  const ratesAt = bestRatesOn(shelf, sign);
  const estimated = new FlatQueue<number>();
  let next = 0;

  return (limit: number) => {
    for (; next < ranks.length; next++) {
      const bound = ranks[next] ?? 0;
      if (bound > limit || bound >= (estimated.peekValue() ?? Infinity)) break;
      estimated.push(next, stays.length > 0 ? estimate(ratesAt(next), sign, stays) : bound);
    }
    const first = estimated.peekValue();
    return first !== undefined && first <= limit ? listings[estimated.pop() ?? 0] : undefined;
  };
}

function estimate(rates: Rates, sign: Sign, stays: Stay[]) {
  let best = Infinity;
  for (const stay of stays) {
    best = Math.min(best, (sign * stayTotals(rates, stay).total) / stay.days.length);
  }
  return best;
}
