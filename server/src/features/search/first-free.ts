import type { Deps } from "../../platform/deps";
import type { Listing } from "./catalogue/listing";
import { byRank } from "./catalogue/shelf";
import type { Ranked } from "./catalogue/shelf";
import { noVersion } from "./catalogue/version";
import type { Version } from "./catalogue/version";
import { freeAmong } from "./free-among";
import type { Candidate } from "./free-among";
import { leaders } from "./leaders";
import type { Leader } from "./leaders";
import type { Offer, OffersOf } from "./offers";
import { rankOf } from "./ranking";
import type { Scope } from "./scope";

/** Asking about a few more than should be needed usually saves a second statement. */
const spare = 5;
/** Each taken listing brings its periods back, and other requests wait while those are read. */
const mostAskedAtOnce = 200;
/** Finding more leaders may mean reading every listing again, so each time finds more of them. */
const growth = 4;

interface Options {
  wanted: number;
  version?: Version;
  /** Where the last page ended. */
  after?: Ranked;
  /** A test too dear to put to every offer, which is put only to the leaders'. */
  keeps?: (listing: Listing, offer: Offer) => boolean;
  /** After so many listings it gives what it has, and where it stopped. */
  mostTried?: number;
}

/** The first listings in a search's order that are free, each at its first free offer. */
export async function firstFree(
  deps: Deps,
  scope: Scope,
  offersOf: OffersOf,
  { wanted, version = noVersion, after, keeps = () => true, mostTried }: Options,
): Promise<{ found: Candidate[]; stoppedAt?: Ranked }> {
  const free = new Map<string, Candidate>();
  const freeUpTo = (end?: Ranked) =>
    [...free.values()]
      .filter((each) => (!after || byRank(each, after) > 0) && (!end || byRank(each, end) <= 0))
      .sort(byRank)
      .slice(0, wanted);
  const choicesOf = ({ id, listing }: Leader) =>
    offersOf(listing)
      .filter((offer) => keeps(listing, offer))
      .map((offer) => ({ rank: rankOf(scope.ranking, listing, offer), id, listing, offer }))
      .sort((a, b) => a.rank - b.rank || a.offer.starts - b.offer.starts);

  let [reached, unchecked, atOnce] = [after, version, wanted + spare];
  for (let most = mostTried ?? atOnce; ; most *= growth) {
    const untried = await leaders(scope, offersOf, { after: reached, most });
    const areTheLast = untried.length < most;
    do {
      const batch = untried.splice(0, atOnce);
      for (const each of await firstOfEach(deps, scope, batch.map(choicesOf), unchecked))
        free.set(each.id, each);
      reached = batch.at(-1) ?? reached;
      // A listing whose best offer proved taken has fallen back, perhaps behind some not yet tried.
      const found = freeUpTo(reached);
      if (found.length === wanted) return { found };
      // One check is enough: any later edit was committed after the request began.
      [unchecked, atOnce] = [noVersion, Math.min(mostAskedAtOnce, atOnce * 2)];
    } while (untried.length > 0);
    if (areTheLast) return { found: freeUpTo() };
    if (mostTried) return { found: freeUpTo(reached), stoppedAt: reached };
  }
}

/** A listing's first choice is nearly always free, so its others are asked about only if it is not. */
async function firstOfEach(deps: Deps, { table }: Scope, choices: Candidate[][], version: Version) {
  const firsts = choices.map(([first]) => first).filter((first) => first !== undefined);
  const free = new Set(await freeAmong(deps, table, firsts, version));
  if (free.size === firsts.length) return firsts;
  const others = choices.flatMap(([first, ...rest]) => (first && free.has(first) ? [] : rest));
  for (const other of await freeAmong(deps, table, others, noVersion)) free.add(other);
  return choices.flatMap((all) => all.find((each) => free.has(each)) ?? []);
}
