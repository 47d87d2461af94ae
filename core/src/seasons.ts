import { daysBetween } from "./dates";
import type { IsoDate } from "./dates";
import type { Paise } from "./money";
import type { Nights } from "./nights";
import type { Day, Slot } from "./stay";

/** Dates that an owner sells in another way than usual. Whatever it leaves out stays as usual. */
export interface Season extends Nights {
  id: string;
  name: string;
  price?: Paise;
  /** For Friday and Saturday nights, in place of `price`. */
  weekendPrice?: Paise;
  minNights: number;
  /** Closes the nights, and every slot that `slots` does not name. */
  closed: boolean;
  slots: { id: string; price?: Paise; closed: boolean }[];
}

/** All that pricing needs of a season. */
export type SeasonTerms = Omit<Season, "id" | "name" | "minNights">;

export const covers = ({ from, to }: Nights, date: IsoDate): boolean => from <= date && date <= to;

/** The price of a night or a slot. Where seasons overlap, the shortest that has one decides. */
export function seasonPrice(seasons: readonly SeasonTerms[], day: Day, slot: Slot | null) {
  let shortest: SeasonTerms | undefined;
  for (const season of seasons) {
    if (!covers(season, day.date) || priceIn(season, day, slot) === undefined) continue;
    if (!shortest || lengthOf(season) < lengthOf(shortest)) shortest = season;
  }
  return shortest && priceIn(shortest, day, slot);
}

/** Whether any season closes any night of a stay, or its slot. */
export function isClosed(
  seasons: readonly SeasonTerms[],
  { days, slot }: { days: readonly Pick<Day, "date">[]; slot: { id: string | null } | null },
): boolean {
  for (const season of seasons) {
    const { closed } = (slot && termsOf(season, slot)) ?? season;
    if (closed && days.some(({ date }) => covers(season, date))) return true;
  }
  return false;
}

function priceIn(season: SeasonTerms, { weekend }: Day, slot: Slot | null) {
  if (slot) return termsOf(season, slot)?.price;
  if (season.closed) return undefined;
  return weekend ? (season.weekendPrice ?? season.price) : season.price;
}

const termsOf = ({ slots }: SeasonTerms, slot: { id: string | null }) =>
  slots.find(({ id }) => id === slot.id);

const lengthOf = ({ from, to }: SeasonTerms) => daysBetween(from, to);
