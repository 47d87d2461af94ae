import { searchSchema } from "@amrai/core/contract/search";
import type { Search } from "@amrai/core/contract/search";
import type { IsoDate } from "@amrai/core/dates";
import { validate } from "@amrai/core/validate";
import { wantedDates } from "@amrai/core/wanted-dates";
import { useMemo } from "react";
import { useToday } from "../../api/server-clock";
import { useNav } from "../../navigation/use-nav";

export interface SearchProps {
  search: Search;
  /** Takes only the fields that change. */
  onChange: (changes: Search) => void;
}

export const noDates: Search = { checkIn: undefined, checkOut: undefined, weekendsIn: undefined };

export const noFilters = {
  minPrice: undefined,
  maxPrice: undefined,
  instantBook: undefined,
  types: undefined,
  bedrooms: undefined,
  amenities: undefined,
  occasion: undefined,
  partyNeeds: undefined,
  musicUntil: undefined,
} satisfies Search;

export const countFilters = (search: Search): number =>
  Object.entries(search).flatMap(([name, value]) => (name in noFilters ? [value].flat() : []))
    .length;

/** The search lives in the screen's address, so that it can be shared and survives a reload. */
export function useSearchInLink(params: object) {
  const nav = useNav();
  const today = useToday();
  const read = useMemo(() => readSearch(params, today), [params, today]);
  const onChange = (changes: Search) => {
    const entries = Object.entries(changes).map(([name, value]) => [name, unlessBlank(value)]);
    nav.setParams(Object.fromEntries(entries) as Search);
  };
  return { ...read, onChange };
}

/** A link may be old or damaged: whatever in it still makes sense is kept. */
function readSearch(params: object, today: IsoDate): { search: Search; lostDates?: string } {
  const given = Object.entries(params).filter(([, value]) => value !== undefined);
  const result = validate(searchSchema, Object.fromEntries(given));
  if (result.fields) {
    const wrong = Object.keys(result.fields).map((path) => path.split(".")[0]);
    const rest = given.filter(([name]) => !wrong.includes(name));
    return readSearch(rest.length < given.length ? Object.fromEntries(rest) : {}, today);
  }
  const dates = wantedDates(result.value, today);
  if (Array.isArray(dates)) return { search: result.value };
  const { checkIn, checkOut, weekendsIn, ...search } = result.value;
  return { search, lostDates: dates.message };
}

function unlessBlank(value: unknown) {
  const isBlank = Array.isArray(value) ? value.length === 0 : !value;
  return isBlank ? undefined : value;
}
