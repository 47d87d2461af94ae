import type { Search } from "@amrai/core/contract/search";
import { inLanguage } from "@amrai/core/language";
import { useCallback, useMemo } from "react";
import type { ReactNode } from "react";
import { useLanguage } from "../../api/language";
import { useToday } from "../../api/server-clock";
import { useNav } from "../../navigation/use-nav";
import type { ReadSearch, readSearch } from "./read-search";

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

export interface SearchReader {
  useCode: (isNeeded: boolean) => { code?: typeof readSearch; failure?: ReactNode };
}

const nothingAsked: ReadSearch = { search: {} };

/** The search lives in the screen's address, so that it can be shared and survives a reload. */
export function useSearchInLink(params: object, searchReader: SearchReader) {
  const nav = useNav();
  const today = useToday();
  const language = useLanguage();
  // A plain address has nothing to check, so it need not wait for joi.
  const isPlain = Object.values(params).every((value) => value === undefined);
  const { code, failure } = searchReader.useCode(!isPlain);
  const read = useMemo(
    () => (isPlain ? nothingAsked : inLanguage(language, () => code?.(params, today))),
    [isPlain, code, params, today, language],
  );
  const onChange = useCallback((changes: Search) => nav.setParams(withoutBlanks(changes)), [nav]);
  return { ...(read ?? nothingAsked), isRead: read !== undefined, failure, onChange };
}

export const withoutBlanks = (search: Search): Search =>
  Object.fromEntries(Object.entries(search).map(([name, value]) => [name, unlessBlank(value)]));

function unlessBlank(value: unknown) {
  const isBlank = Array.isArray(value) ? value.length === 0 : !value;
  return isBlank ? undefined : value;
}
