import type { Search } from "@amrai/core/contract/search";
import { dateInIndia } from "@amrai/core/dates";
import type { Deps } from "../../platform/deps";
import { defaultPageSize, notAPage } from "../../platform/paging";
import type { PageQuery } from "../../platform/paging";
import { consultCatalogue } from "./catalogue/catalogue";
import type { Ranked } from "./catalogue/shelf";
import { choicesIn } from "./choices";
import { firstFree } from "./first-free";
import { offerMaker } from "./offers";
import { presentCard } from "./present-card";
import { scopeOf } from "./scope";
import { stayRuleNote, withinRules } from "./stay-rule-note";

/**
 * A listing with several prices comes up again after it has been shown, and only PostgreSQL can say
 * that it was. Far down the order nearly all are such, so a page gives up after this many.
 */
const mostTriedOnLaterPage = 100;

export function findProperties(deps: Deps, search: Search & PageQuery) {
  const { limit = defaultPageSize } = search;
  const today = dateInIndia(deps.clock.now());
  const choices = choicesIn(search, today);
  const after = search.cursor === undefined ? undefined : readCursor(search.cursor);
  const hasManyPrices = choices.length > (search.kind === "day" ? 0 : 1);

  return consultCatalogue(deps, async ({ gazetteer, version }) => {
    const scope = scopeOf(gazetteer, search, choices);
    const offersOf = offerMaker(search, choices);
    const isWithinRules = withinRules(today);
    // Nothing is known of what earlier pages left out.
    let mayHaveRuledOut = after !== undefined && choices.length > 0;
    const { found, stoppedAt } = await firstFree(deps, scope, offersOf, {
      wanted: limit + 1,
      version,
      after,
      keeps(listing, offer) {
        const isKept = isWithinRules(listing, offer);
        mayHaveRuledOut ||= !isKept;
        return isKept;
      },
      mostTried: after && scope.ranking.byPrice && hasManyPrices ? mostTriedOnLaterPage : undefined,
    });

    const last = found.length > limit ? found[limit - 1] : stoppedAt;
    return {
      items: found.slice(0, limit).map((each) => presentCard(each, search, scope.main.city)),
      nextCursor: last ? `${last.rank}_${last.id}` : null,
      placeName: scope.placeName,
      placeHasListings: scope.placeHasListings,
      stayRuleNote:
        !last && mayHaveRuledOut ? await stayRuleNote(deps, scope, search, choices) : null,
    };
  });
}

function readCursor(cursor: string): Ranked {
  const [, rank, id] = /^(-?\d+(?:\.\d+)?(?:e-\d+)?)_([\da-f-]{36})$/.exec(cursor) ?? [];
  if (!id) throw notAPage();
  return { rank: Number(rank), id };
}
