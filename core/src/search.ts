import type { Paise } from "./money";
import { t, translated } from "./translate";

export const searchKinds = ["overnight", "day"] as const;
export type SearchKind = (typeof searchKinds)[number];

export const sortNames = translated(
  () =>
    ({
      recommended: t("Recommended"),
      price_low: t("Lowest price"),
      price_high: t("Highest price"),
      rating: t("Best rated"),
      distance: t("Nearest"),
    }) as const,
);

export type Sort = keyof typeof sortNames;
export const sorts = Object.keys(sortNames) as Sort[];

/** The weights of the recommended order, in stars. The public pages quote them. */
export const ranking = {
  /** Every listing starts with this many imagined reviews, so that one review doesn't decide. */
  priorReviews: 5,
  priorStars: 4.3,
  starsLostPerKm: 0.002,
  instantBookStars: 0.1,
};

/** What a guest can ask of a listing's party rules. */
export const partyNeedNames = translated(
  () =>
    ({
      music: t("Music"),
      alcohol: t("Alcohol"),
      nonVegetarian: t("Non-vegetarian food"),
      outsideCaterers: t("Outside caterers"),
      pets: t("Pets"),
      noDeposit: t("No deposit"),
    }) as const,
);

export type PartyNeed = keyof typeof partyNeedNames;
export const partyNeeds = Object.keys(partyNeedNames) as PartyNeed[];

/** The price that a listing, or one of its slots, shows before dates are chosen. */
export const fromPrice = (rates: { weekdayPrice: Paise; weekendPrice: Paise }): Paise =>
  Math.min(rates.weekdayPrice, rates.weekendPrice);

/** A map's area, which travels as `west,south,east,north`. */
export function readBounds(text: string) {
  const [west = 0, south = 0, east = 0, north = 0] = text.split(",").map(Number);
  return { west, south, east, north };
}

/** Rounds inwards, so that a map fitted to the result keeps its zoom. */
export function writeBounds({ west, south, east, north }: ReturnType<typeof readBounds>): string {
  const up = (degrees: number) => Math.ceil(degrees * 10_000) / 10_000;
  return [up(west), up(south), -up(-east), -up(-north)].join();
}
