import { t } from "@amrai/core/translate";
import pLimit from "p-limit";
import type { LimitFunction } from "p-limit";
import type { Deps } from "../../platform/deps";
import { tooMany, unavailable } from "../../platform/errors";

/** Fewer than the pool has connections, so that a payment always finds one. */
const inAll = pLimit(8);
const mostForOneClient = 2;
const mostWaiting = 5000;
const patienceMs = 3000;

const byClient = new Map<string, { inTurn: LimitFunction; searches: number }>();

const busy = () => unavailable(t("Many people are searching just now. Try again."), "busy");

/**
 * Runs a search when its turn comes, first among its client's and then among everyone's. Searches
 * are the dearest thing that anyone may ask for, and while they wait here they cost nothing, so a
 * flood of them delays no other route. One that has waited too long is refused in its turn.
 */
export async function whenItsTurn<T>({ settings }: Deps, client: string, search: () => Promise<T>) {
  if (inAll.pendingCount >= mostWaiting) throw busy();
  const tooLateAt = performance.now() + patienceMs;
  const own = byClient.get(client) ?? {
    inTurn: pLimit(mostForOneClient * settings.CLIENT_LIMIT_SCALE),
    searches: 0,
  };
  byClient.set(client, own);
  own.searches += 1;
  try {
    return await own.inTurn(() => {
      if (performance.now() > tooLateAt) throw tooMany(t("Too many searches at once. Try again."));
      return inAll(() => (performance.now() > tooLateAt ? Promise.reject(busy()) : search()));
    });
  } finally {
    own.searches -= 1;
    if (own.searches === 0) byClient.delete(client);
  }
}
