import type { Search } from "@amrai/core/contract/search";
import { dateInIndia } from "@amrai/core/dates";
import { wantedDates } from "@amrai/core/wanted-dates";
import type { Deps } from "../../platform/deps";
import { invalid } from "../../platform/errors";
import { defaultPageSize, notAPage } from "../../platform/paging";
import type { PageQuery } from "../../platform/paging";
import { candidates } from "./candidates";
import type { Candidate } from "./candidates";
import { consultCatalogue } from "./catalogue/catalogue";
import { byRank } from "./catalogue/shelf";
import type { Ranked } from "./catalogue/shelf";
import { firstFree } from "./first-free";
import { priceOf } from "./offers";
import { presentCard } from "./present-card";
import type { Ranking } from "./ranking";
import { scopeOf } from "./scope";
import { brokenRule, stayRuleNote } from "./stay-rule-note";

export function findProperties(deps: Deps, search: Search & PageQuery) {
  const { limit = defaultPageSize } = search;
  const today = dateInIndia(deps.clock.now());
  const dates = wantedDates(search, today);
  if ("field" in dates) throw invalid(dates.field, dates.message);
  const start = readCursor(search.cursor);

  return consultCatalogue(deps, async ({ gazetteer, version }) => {
    const scope = scopeOf(gazetteer, search);
    const inOrder = candidates(scope, search, dates);
    const ruledOut: Candidate[] = [];
    function* bookable() {
      for (const candidate of inOrder) {
        if (brokenRule(candidate.listing, candidate.offer, today)) ruledOut.push(candidate);
        else if (reachesPast(start, candidate, scope.ranking)) yield candidate;
      }
    }
    const found = await firstFree(deps, bookable(), {
      wanted: limit + 1,
      version,
      counts: (candidate) => byRank(candidate, start) > 0,
    });

    const last = found.length > limit ? found[limit - 1] : undefined;
    return {
      items: found.slice(0, limit).map((each) => presentCard(each, search.kind, scope.city)),
      nextCursor: last ? `${last.rank}_${last.id}` : null,
      placeName: scope.placeName,
      placeHasListings: scope.placeHasListings,
      stayRuleNote: last ? null : await stayRuleNote(deps, ruledOut, today),
    };
  });
}

/**
 * Whether any offer of the listing ranks after the page's start. If so its earlier offers are
 * checked too: were one of them free, the listing has been shown already.
 */
function reachesPast(start: Ranked, candidate: Candidate, { byPrice }: Ranking) {
  if (byRank(candidate, start) > 0) return true;
  if (!byPrice) return false;
  const { id, listing, offers } = candidate;
  return offers.some((offer) => byRank({ rank: byPrice * priceOf(listing, offer), id }, start) > 0);
}

function readCursor(cursor: string | undefined): Ranked {
  if (cursor === undefined) return { rank: -Infinity, id: "" };
  const [, rank, id] = /^(-?\d+(?:\.\d+)?(?:e-\d+)?)_([\da-f-]{36})$/.exec(cursor) ?? [];
  if (!id) throw notAPage();
  return { rank: Number(rank), id };
}
