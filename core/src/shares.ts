import { sum } from "./money";
import type { Paise } from "./money";

/** Who a trip's cost is split among: everyone it was booked for, those who are coming, or nobody. */
export const splits = ["booked", "coming", "nobody"] as const;
export type Split = (typeof splits)[number];

interface Group<Friend> {
  cost: Paise;
  splitAmong: Split;
  bookedHeads: number;
  organiserHeads: number;
  friends: readonly Friend[];
}

/**
 * Splits a cost by heads, adding up to the paisa. Every share rounds down and the organiser takes
 * the odd paise, so that one friend's answer never moves another's share by a paisa.
 */
export function splitCost<Friend extends { heads: number }>(group: Group<Friend>) {
  const { cost, splitAmong, bookedHeads, organiserHeads } = group;
  const comingHeads = organiserHeads + sum(group.friends.map(({ heads }) => heads));
  const openHeads = splitAmong === "booked" ? Math.max(0, bookedHeads - comingHeads) : 0;
  const shareOf = (heads: number): Paise =>
    splitAmong === "nobody" ? 0 : Math.floor((cost * heads) / (comingHeads + openHeads));

  const friends = group.friends.map((friend) => ({ ...friend, share: shareOf(friend.heads) }));
  const unclaimed = { heads: openHeads, share: shareOf(openHeads) };
  const organiserShare = cost - unclaimed.share - sum(friends.map(({ share }) => share));
  return { comingHeads, friends, unclaimed, organiserShare };
}
