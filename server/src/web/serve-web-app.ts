import { readFile } from "node:fs/promises";
import path from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance, FastifyReply } from "fastify";
import type { Deps } from "../platform/deps";
import { notFound, Refusal, StartupError } from "../platform/errors";
import { filesIn } from "./files-in";
import { aboutAmrai, linkPreview } from "./link-preview";
import { pageHeaders } from "./page-headers";
import { drawPublicPage, publicPageAt } from "./pages/public-page";
import { pageStyles } from "./pages/styles";
import { serveSitemap } from "./sitemap";
import { writePage } from "./write-page";

const notAScreen = /^(v1|health|_expo|assets|\.well-known)\/|\.\w+$/;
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
  const styles = pageStyles([...files]);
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

    reply.headers(headers).type("text/html; charset=utf-8");
    return writeScreen(name, reply);
  });
  serveSitemap(http, deps);

  async function writeScreen(screen: string, reply: FastifyReply) {
    const draw = publicPageAt(screen);
    if (!draw) {
      reply.header("x-robots-tag", "noindex");
      return writePage(deps.settings, page, await linkPreview(deps, screen));
    }
    // The server doesn't read a search from an address, and would draw places that don't match it.
    if (reply.request.url.startsWith("/explore?"))
      return writePage(deps.settings, page, aboutAmrai);
    try {
      const drawn = await drawPublicPage(deps, reply, draw, styles);
      return writePage(deps.settings, page, drawn, drawn);
    } catch (err) {
      // The app still opens, and says what is wrong. The status is for search engines.
      if (!(err instanceof Refusal)) deps.log.error({ err }, "A public page failed");
      reply.code(err instanceof Refusal ? err.status : 503);
      return writePage(deps.settings, page, aboutAmrai);
    }
  }
}
