import { lazy, onDemand } from "../../ui/lazy";
import type { FilterSheet } from "./filter-sheet";
import type { readSearch } from "./read-search";
import type { ResultMap } from "./result-map";
import type { SearchSheet } from "./search-sheet/search-sheet";

interface Parts {
  FilterSheet: typeof FilterSheet;
  ResultMap: typeof ResultMap;
  SearchSheet: typeof SearchSheet;
  readSearch: typeof readSearch;
}

export type LazyParts = ReturnType<typeof lazyParts>;

/** What Explore's list can start without. The shell says which script brings it. */
export const lazyParts = (load: () => Promise<Parts>) => ({
  searchReader: onDemand(async () => (await load()).readSearch),
  FilterSheet: lazy(async () => (await load()).FilterSheet),
  ResultMap: lazy(async () => (await load()).ResultMap),
  SearchSheet: lazy(async () => (await load()).SearchSheet),
});
