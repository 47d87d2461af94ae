import { getConfig } from "@amrai/core/contract/config";
import type { ReplyOf, Route } from "@amrai/core/contract/route";
import { publicPages } from "@amrai/core/pages/public-pages";
import type { Schema } from "@amrai/core/schema";
import type { FastifyReply } from "fastify";
import { currentGazetteer } from "../../features/search/catalogue/catalogue";
import { readConfig } from "../../platform/basics";
import type { Deps } from "../../platform/deps";
import { clientOf } from "../../platform/http/client-address";
import { serialize } from "../../platform/http/json-schema";
import { html, jsonScript } from "../html";
import type { Markup } from "../html";
import { farmhousePage } from "./farmhouse-page";
import { homePage } from "./home-page";
import { legalPage } from "./legal-page";
import type { Page, Visit } from "./page";
import { explorePage, placePage } from "./place-page";

type Draw = (visit: Visit) => Page | Promise<Page>;

/** The public page at an address. Every other screen is personal, or is reached by a secret link. */
export function publicPageAt(screen: string): Draw | undefined {
  const path = `/${screen.replace(/\/$/, "")}`;
  if (path === "/") return homePage;
  if (path === "/explore") return explorePage;
  if (path in publicPages) {
    return (visit) => legalPage(visit, path, publicPages[path as keyof typeof publicPages]);
  }
  const [, id] = /^\/stays\/([^/]+)$/.exec(path) ?? [];
  if (id) return (visit) => farmhousePage(visit, id);
  const [, place, version] = /^\/farmhouses\/([^/]+)(?:\/([^/]+))?$/.exec(path) ?? [];
  return place ? (visit) => placePage(visit, place, version) : undefined;
}

/** The page covers the app until that has started. The replies that it was drawn from go with it. */
export async function drawPublicPage(deps: Deps, reply: FastifyReply, draw: Draw, styles: Markup) {
  const replies: string[] = [];
  function handOver<R extends Route & { reply: Schema }>(route: R, input: object, answer: object) {
    const json = serialize(reply, route.reply, answer);
    replies.push(`[${JSON.stringify(route.path)},${JSON.stringify(input)},${json}]`);
    return JSON.parse(json) as ReplyOf<R>;
  }
  handOver(getConfig, {}, readConfig(deps));
  const gazetteer = await currentGazetteer(deps);
  const page = await draw({ deps, client: clientOf(reply.request), gazetteer, handOver });

  const graph = JSON.stringify({ "@context": "https://schema.org", "@graph": page.structuredData });
  return {
    ...page,
    head: html`<link rel="canonical" href="${deps.settings.PUBLIC_URL + page.path}" />`,
    body: html`<div id="page">${styles}${page.body}</div>
      ${jsonScript(html`type="application/ld+json"`, graph)}
      ${jsonScript(html`type="application/json" id="replies"`, `[${replies.join()}]`)}`,
  };
}
