import type { Deps } from "../../platform/deps";
import { countAgainstLimit } from "../../platform/rate-limits";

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
  /** They have proved the address before. */
  isFamiliar: boolean;
}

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
  const count = (most: number, whose: string) =>
    countAgainstLimit(deps, { name, most, minutes: 24 * 60, message }, `${address}:${whose}`);
  const use = (await count(each, claimant.id)) === 1 ? "first" : "later";
  if (!claimant.isFamiliar) await count(strangers[use], `strangers:${use}`);
}
