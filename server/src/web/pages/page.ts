import type { ReplyOf, Route } from "@amrai/core/contract/route";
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
   * Cuts a use case's answer down to its route's reply, and sends that along for the app to start
   * from. So a page can show nothing that the API would not, and the app asks for nothing first.
   */
  handOver: <R extends Route>(route: R, input: object, answer: object) => ReplyOf<R>;
}

export interface Page extends Preview {
  /** Its canonical address. */
  path: string;
  /** In schema.org's terms. */
  structuredData: object[];
  body: Markup;
}
