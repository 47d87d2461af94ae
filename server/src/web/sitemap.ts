import { placePath } from "@amrai/core/pages/places";
import { publicPages } from "@amrai/core/pages/public-pages";
import type { FastifyInstance, FastifyReply } from "fastify";
import { currentGazetteer } from "../features/search/catalogue/catalogue";
import type { Deps } from "../platform/deps";
import { notFound } from "../platform/errors";
import { hasPage, versionsOf } from "./pages/directory";

/** The protocol allows 50,000, but other requests wait while a file is written. */
const staysPerFile = 5000;
// Not translated: this is a header.
const keptForAnHour = { "cache-control": "public, max-age=3600" };

/** Tells search engines of every public page. */
export function serveSitemap(http: FastifyInstance, deps: Deps) {
  const { PUBLIC_URL } = deps.settings;
  function send(reply: FastifyReply, list: "sitemapindex" | "urlset", paths: string[]) {
    const entry = list === "urlset" ? "url" : "sitemap";
    // A path holds only letters, digits, dashes and percent signs, so XML has nothing to escape.
    const entries = paths.map((path) => `<${entry}><loc>${PUBLIC_URL}${path}</loc></${entry}>`);
    reply.headers(keptForAnHour).type("application/xml; charset=utf-8");
    return `<?xml version="1.0" encoding="UTF-8"?>
<${list} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">${entries.join("")}</${list}>`;
  }

  // Personal screens are not barred here, since a crawler must fetch one to read its `noindex`.
  http.get("/robots.txt", (_, reply) => {
    reply.headers(keptForAnHour);
    // Not translated: for crawlers.
    return `User-agent: *\nDisallow: /explore?\nSitemap: ${PUBLIC_URL}/sitemap.xml\n`;
  });

  http.get("/sitemap.xml", async (_, reply) => {
    const length = Math.ceil((await currentGazetteer(deps)).everywhere.count / staysPerFile);
    const stays = Array.from({ length }, (_file, index) => `/sitemap-stays-${index + 1}.xml`);
    return send(reply, "sitemapindex", ["/sitemap-places.xml", ...stays]);
  });

  http.get("/sitemap-places.xml", async (_, reply) => {
    const { places } = await currentGazetteer(deps);
    const paths = [...new Set(places.values())]
      .filter(hasPage)
      .flatMap((place) =>
        [undefined, ...versionsOf(place)].map((version) => placePath(place.name, version)),
      );
    return send(reply, "urlset", ["/", "/explore", ...Object.keys(publicPages), ...paths]);
  });

  http.get<{ Params: { file: string } }>(
    "/sitemap-stays-:file(^[1-9]\\d*).xml",
    async ({ params }, reply) => {
      const { listings } = (await currentGazetteer(deps)).everywhere.sorted("id", () => 0);
      const end = Number(params.file) * staysPerFile;
      const paths = listings.slice(end - staysPerFile, end).map(({ id }) => `/stays/${id}`);
      if (paths.length === 0) throw notFound("page");
      return send(reply, "urlset", paths);
    },
  );
}
