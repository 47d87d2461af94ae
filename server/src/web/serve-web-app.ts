import { readFile } from "node:fs/promises";
import path from "node:path";
import { publicPages } from "@amrai/core/pages/public-pages";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import type { Deps } from "../platform/deps";
import { notFound, StartupError } from "../platform/errors";
import { filesIn } from "./files-in";
import { withLinkPreview } from "./link-preview";
import { pageHeaders } from "./page-headers";

const notAScreen = /^(v1|health|_expo|assets|\.well-known)\/|\.\w+$/;
/** But for these and the public pages, every screen is personal, or is reached by a secret link. */
const searchableScreen = /^(explore|stays\/[^/]+)?$/;
const contentHash = /[.-][\da-f]{32}[.@]/;

/** Serves the exported web app in `folder`. Every screen's address gets the page, so links reload. */
export async function serveWebApp(
  http: FastifyInstance,
  deps: Deps,
  folder: string,
  otherApis: string[] = [],
) {
  const page = await readFile(path.join(folder, "index.html"), "utf8").catch(() => {
    throw new StartupError(`The web app isn't in ${folder}. Build it with: npm run build`);
  });
  const files = new Set((await filesIn(folder)).filter((name) => !name.endsWith(".map")));
  const headers = {
    ...pageHeaders(deps.settings, otherApis),
    "cache-control": "no-cache",
  };

  await http.register(fastifyStatic, {
    root: path.resolve(folder),
    serve: false,
    preCompressed: true,
    dotfiles: "allow",
    cacheControl: false,
  });
  http.get<{ Params: { "*": string } }>("/*", async ({ params: { "*": name } }, reply) => {
    if (files.has(name)) {
      reply.headers({ ...headers, vary: "accept-encoding" });
      if (contentHash.test(name)) {
        reply.header("cache-control", "public, max-age=31536000, immutable");
      }
      // Apple wants JSON from a file with no extension before links will open the phone app.
      const isAppleLinkFile = name === ".well-known/apple-app-site-association";
      if (isAppleLinkFile)
        return reply.type("application/json").send(await readFile(path.join(folder, name)));
      return reply.sendFile(name);
    }
    if (notAScreen.test(name)) throw notFound("page");

    const isSearchable = searchableScreen.test(name) || `/${name}` in publicPages;
    if (!isSearchable) reply.header("x-robots-tag", "noindex");
    reply.headers(headers).type("text/html; charset=utf-8");
    return withLinkPreview(deps, page, name);
  });
}
