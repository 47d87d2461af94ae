import type { ComponentProps, ComponentType } from "react";
import type { FilterSheet } from "./filter-sheet";
import type { ResultMap } from "./result-map";
import type { SearchReader } from "./search-in-link";
import type { SearchSheet } from "./search-sheet/search-sheet";

/** What Explore's list can start without. The shell hands it in, since a browser fetches it later. */
export interface ExploreParts {
  FilterSheet: ComponentType<ComponentProps<typeof FilterSheet>>;
  ResultMap: ComponentType<ComponentProps<typeof ResultMap>>;
  SearchSheet: ComponentType<ComponentProps<typeof SearchSheet>>;
  searchReader: SearchReader;
}
