import { randomUUID } from "node:crypto";
import type { Season } from "@amrai/core/seasons";
import { noStayRules } from "@amrai/core/stay-rules";
import type { StayRules } from "@amrai/core/stay-rules";

// A season's minimum stay is also a stay rule, where it is called busy dates. An owner can set it
// from either side, and these two functions keep the other side in step.

type BusyDates = StayRules["seasons"];

export const rulesWithSeasons = (rules: StayRules | null, seasons: Season[]): StayRules => ({
  ...(rules ?? noStayRules),
  seasons: seasons
    .filter(({ minNights }) => minNights > 1)
    .map(({ from, to, minNights }) => ({ from, to, minNights })),
});

/** A season that loses its minimum stays only if it also prices or closes something. */
export function seasonsWithBusyDates(seasons: Season[], busyDates: BusyDates): Season[] {
  const minimums = (season: Season) => busyDates.filter((busy) => haveSameDates(busy, season));
  const kept = seasons
    .filter((season) => minimums(season).length > 0 || pricesOrCloses(season))
    .map((season) => ({
      ...season,
      minNights: Math.max(1, ...minimums(season).map(({ minNights }) => minNights)),
    }));
  // Not translated: it is stored as the season's name, which its owner can change.
  const added = busyDates
    .filter((busy) => !seasons.some((season) => haveSameDates(busy, season)))
    .map((busy) => ({ ...busy, id: randomUUID(), name: "Busy dates", closed: false, slots: [] }));
  return [...kept, ...added];
}

const haveSameDates = (busy: BusyDates[number], { from, to }: Season) =>
  busy.from === from && busy.to === to;

const pricesOrCloses = (season: Season) =>
  season.weekendPrice !== undefined ||
  [season, ...season.slots].some(({ price, closed }) => price !== undefined || closed);
