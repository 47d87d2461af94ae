import type { Deps } from "../../platform/deps";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";

/** How often in a day a code may be sent to one email or phone, or be tried for it. */
export interface Allowance {
  name: string;
  /** For each claimant. */
  each: number;
  /** For all strangers together: each one's first use, and all their later ones. */
  strangers: { first: number; later: number };
  message: string;
}

/** Whoever says that an address is theirs: a device, a network or an account. */
export interface Claimant {
  id: string;
  /** Where anyone could make up more ids, the network that they would all come from. */
  network?: string;
  /** They have proved the address before. */
  isFamiliar: boolean;
}

/** A network's allowance, in claimants' allowances. What is over one is left for the neighbours. */
const networkShare = 1.25;

/**
 * One count for an address would let a stranger use it up, and a count for each claimant alone
 * would let someone with many networks guess the code. So strangers also share a total, most of
 * which is kept for those who have used none yet. A familiar claimant depends on nobody else.
 */
export async function countAgainstAllowance(
  deps: Deps,
  { name, each, strangers, message }: Allowance,
  address: string,
  claimant: Claimant,
) {
  const daily = (most: number) => ({ name, most, minutes: 24 * 60, message });
  const used = await countClaimant(deps, daily(each), address, claimant);
  if (claimant.isFamiliar) return;
  const use = used === 1 ? "first" : "later";
  await countAgainstLimit(deps, daily(strangers[use]), `${address}:strangers:${use}`);
}

/** Counts one use by a claimant, and gives the uses so far of their network, or else their own. */
export async function countClaimant(
  deps: Deps,
  limit: RateLimit,
  address: string,
  { id, network }: Claimant,
) {
  const used = await countAgainstLimit(deps, limit, `${address}:${id}`);
  if (!network) return used;
  const most = Math.ceil(limit.most * networkShare);
  return countAgainstLimit(deps, { ...limit, most }, `${address}:everyone:${network}`);
}
