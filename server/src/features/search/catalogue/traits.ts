import type { PartyRules } from "@amrai/core/contract/terms";
import { amenities } from "@amrai/core/listing";
import { occasions } from "@amrai/core/occasions";
import { partyNeeds } from "@amrai/core/search";
import type { PartyNeed } from "@amrai/core/search";

export const amenityBits = bitsFrom(amenities);
export const partyBits = bitsFrom([...occasions, ...partyNeeds]);

export const hasAll = (bits: number, wanted: number) => (bits & wanted) === wanted;

/** A listing that states no party rules promises nothing, and takes no deposit. */
export function partyBitsOf(rules: PartyRules | null) {
  if (!rules) return partyBits(["noDeposit"]);
  const met: Record<PartyNeed, boolean> = {
    ...rules,
    music: rules.musicUntil !== null,
    noDeposit: rules.deposit === 0,
  };
  return partyBits([...rules.occasions, ...partyNeeds.filter((need) => met[need])]);
}

/** Packs a set into one small integer, which a listing holds in no extra memory. */
function bitsFrom<T>(all: readonly T[]) {
  if (all.length > 31) throw new RangeError("One integer holds 31 traits.");
  return (chosen: readonly T[]) =>
    chosen.reduce((bits, trait) => bits | (1 << all.indexOf(trait)), 0);
}
