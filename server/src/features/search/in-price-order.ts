import FlatQueue from "flatqueue";
import type { Sign } from "./best-rates";
import { byRank } from "./catalogue/shelf";
import { mayBeFree, priceOf } from "./offers";
import type { Candidate, OffersOf } from "./offers";
import type { Scope } from "./scope";

/** An offer's `turn` is its place among its listing's offers. */
type Priced = Candidate & { turn: number };

interface PriceOrder {
  sign: Sign;
  offersOf: OffersOf;
  /** By position on the shelf. Infinity passes a listing over. */
  estimate?: (position: number) => number;
  /** Where the price range ends. */
  lastRank: number;
}

/**
 * Gives an offer as soon as no listing that is still unpriced could rank ahead of it. A listing
 * waits on the shelf, by a rank that no stay can beat; then by an estimate that this stay can't
 * beat; and only then are its offers priced.
 */
export function* inPriceOrder(
  { shelf, passes }: Scope,
  { sign, offersOf, estimate, lastRank }: PriceOrder,
): Generator<Candidate> {
  const estimated = new FlatQueue();
  const priced = new FlatQueue<Priced>();
  const inRange = (rank = Infinity) => (rank > lastRank ? Infinity : rank);
  const listings = { tried: 0, withOffers: 0 };

  function price(position: number) {
    const listing = shelf.listings[position];
    listings.tried += 1;
    if (!listing || !passes(listing)) return;
    const offers = offersOf(listing);
    if (offers.length > 0) listings.withOffers += 1;
    offers.forEach((offer, turn) => {
      if (!mayBeFree(listing, offer)) return;
      const rank = sign * priceOf(listing, offer);
      priced.push({ rank, id: listing.id, listing, offer, turn }, rank);
    });
  }

  // Where hardly any listing has an offer, finding that out costs less than an estimate does.
  const estimatesPay = () => listings.tried < 200 + 20 * listings.withOffers;

  for (let next = 0; ;) {
    const bound = inRange(shelf.ranks[next]);
    const bestEstimate = estimated.peekValue() ?? Infinity;
    const bestPrice = priced.peekValue() ?? Infinity;
    if (bestPrice < Math.min(bound, bestEstimate)) yield* popBest(priced);
    else if (estimated.length > 0 && bestEstimate <= bound) price(estimated.pop() ?? 0);
    else if (bound === Infinity) return;
    else if (estimate && estimatesPay()) {
      const rank = inRange(estimate(next));
      if (rank < Infinity) estimated.push(next, rank);
      next += 1;
    } else price(next++);
  }
}

/** All that share the best rank, by id and then by date. */
function popBest(priced: FlatQueue<Priced>) {
  const tied: Priced[] = [];
  for (const rank = priced.peekValue(); priced.peekValue() === rank;) {
    tied.push(priced.pop() as Priced);
  }
  return tied.sort((a, b) => byRank(a, b) || a.turn - b.turn);
}
