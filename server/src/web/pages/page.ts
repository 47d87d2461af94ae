import type { ReplyOf, Route } from "@amrai/core/contract/route";
import type { Schema } from "@amrai/core/schema";
import type { Gazetteer } from "../../features/search/places/gazetteer";
import type { Deps } from "../../platform/deps";
import type { Markup } from "../html";
import type { Preview } from "../write-page";

/** What a public page is drawn from. */
export interface Visit {
  deps: Deps;
  client: string;
  gazetteer: Gazetteer;
  /**
   * Drops from a use case's answer whatever its route's reply does not declare, so that a page shows
   * nothing that the API would not. The reply also goes into the page, for the app to start from.
   */
  handOver: <R extends Route & { reply: Schema }>(
    route: R,
    input: object,
    answer: object,
  ) => ReplyOf<R>;
}

export interface Page extends Preview {
  /** Its canonical address. */
  path: string;
  /** In schema.org's terms. */
  structuredData: object[];
  body: Markup;
}
