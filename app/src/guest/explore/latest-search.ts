import type { PropertyCard, Search } from "@amrai/core/contract/search";
import { useEffect } from "react";
import { useToday } from "../../api/server-clock";
import type { StayParams } from "../../navigation/params";
import { useDraft, writeDraft } from "../../ui/forms/drafts";
import { noDates } from "./search-in-link";

const nothingAsked: Search = {};

/** What Explore last showed, for the screens that start from its dates and party. */
export function useLatestSearch(): Search {
  const [search] = useDraft("latestSearch", nothingAsked);
  const today = useToday();
  return search.checkIn && search.checkIn <= today ? { ...search, ...noDates } : search;
}

export function useKeptAsLatest(search: Search | undefined): void {
  useEffect(() => {
    if (search) writeDraft("latestSearch", search);
  }, [search]);
}

/** Carries a search over to a farmhouse's page, with the very stay that was priced if one was. */
export function carriedOver(search: Search, stay?: PropertyCard["stay"]): Omit<StayParams, "id"> {
  const { guests, visitors, occasion } = search;
  const { checkIn, checkOut } = stay ?? search;
  const party = { guests, visitors, occasion };
  if (stay?.slotId) return { checkIn, slotId: stay.slotId, ...party };
  if (search.kind === "day") return { checkIn, kind: "day", slotKind: search.slotKind, ...party };
  return { checkIn, checkOut, ...party };
}
