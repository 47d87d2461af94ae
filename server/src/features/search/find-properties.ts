import type { Search } from "@amrai/core/contract/search";
import { dateInIndia } from "@amrai/core/dates";
import { wantedDates } from "@amrai/core/wanted-dates";
import type { Deps } from "../../platform/deps";
import { invalid } from "../../platform/errors";
import { defaultPageSize, notAPage } from "../../platform/paging";
import type { PageQuery } from "../../platform/paging";
import { candidates } from "./candidates";
import { consultCatalogue } from "./catalogue/catalogue";
import { byRank } from "./catalogue/shelf";
import type { Ranked } from "./catalogue/shelf";
import { firstFree } from "./first-free";
import { offerMaker } from "./offers";
import { presentCard } from "./present-card";
import { scopeOf } from "./scope";
import { stayRuleNote, withinRules } from "./stay-rule-note";

export function findProperties(deps: Deps, search: Search & PageQuery) {
  const { limit = defaultPageSize } = search;
  const today = dateInIndia(deps.clock.now());
  const dates = wantedDates(search, today);
  if ("field" in dates) throw invalid(dates.field, dates.message);
  const after = search.cursor === undefined ? undefined : readCursor(search.cursor);

  return consultCatalogue(deps, async ({ gazetteer, version }) => {
    const scope = scopeOf(gazetteer, search);
    const offersOf = offerMaker(search, dates);
    const bookable = candidates(scope, offersOf, { after, keeps: withinRules(today) });
    const found = await firstFree(deps, bookable, {
      wanted: limit + 1,
      version,
      counts: (candidate) => !after || byRank(candidate, after) > 0,
    });

    const last = found.length > limit ? found[limit - 1] : undefined;
    return {
      items: found.slice(0, limit).map((each) => presentCard(each, search, scope.city)),
      nextCursor: last ? `${last.rank}_${last.id}` : null,
      placeName: scope.placeName,
      placeHasListings: scope.placeHasListings,
      stayRuleNote:
        last || dates.length === 0 ? null : await stayRuleNote(deps, scope, offersOf, today),
    };
  });
}

function readCursor(cursor: string): Ranked {
  const [, rank, id] = /^(-?\d+(?:\.\d+)?(?:e-\d+)?)_([\da-f-]{36})$/.exec(cursor) ?? [];
  if (!id) throw notAPage();
  return { rank: Number(rank), id };
}
