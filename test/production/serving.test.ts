import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { brotliDecompressSync } from "node:zlib";
import { getMe } from "@amrai/core/contract/accounts";
import { reportPayment } from "@amrai/core/contract/bookings";
import { checkLiveness } from "@amrai/core/contract/health";
import { searchProperties } from "@amrai/core/contract/search";
import { receivePaymentEvent } from "@amrai/core/contract/webhooks";
import { createServer, type Server } from "@amrai/server/create-server";
import { clientOf } from "@amrai/server/platform/http/client-address";
import { trafficOn } from "@amrai/server/platform/http/traffic";
import { readSettings } from "@amrai/server/platform/settings";
import { shedLoad } from "@amrai/server/production/shed-load";
import { serveWebApp } from "@amrai/server/web/serve-web-app";
import { fastify } from "fastify";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { checkBundles } from "../../scripts/check-bundles";
import { compressWebApp } from "../../scripts/compress-web-app";
import { createScratchDatabase } from "../support/database";
import { publishListing, verifiedOwner } from "../support/listings";
import { useMarketplace } from "../support/marketplace";

const settings = {
  TRUSTED_PROXIES: "10.0.0.0/8",
  PHOTO_CDN_URL: "https://photos.example/",
  TILE_URL: "https://{s}.tiles.example/{z}/{x}/{y}.png",
};
const market = useMarketplace({ settings });
const root = await mkdtemp(path.join(tmpdir(), "amrai-build-"));
const script = `_expo/static/js/web/index-${"5e".repeat(16)}.js`;
let server: Server;

async function write(files: Record<string, string>) {
  for (const [name, text] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(root, name)), { recursive: true });
    await writeFile(path.join(root, name), text);
  }
}

const get = (url: string, headers = {}, remoteAddress?: string) =>
  server.http.inject({ url, headers, remoteAddress });
const mapOf = (...sources: string[]) => JSON.stringify({ sources });

beforeAll(async () => {
  await write({
    "app/dist/web/index.html": '<head><title>Amrai</title></head><div id="root"></div>',
    "app/dist/web/.well-known/assetlinks.json": "[]",
    "app/dist/web/.well-known/apple-app-site-association": "{}",
    "app/dist/web/sw.js": "// service worker",
    [`app/dist/web/${script}`]: "start();",
    [`app/dist/web/${script}.map`]: mapOf("/app/index.ts", "/node_modules/any/dev/index.js"),
  });
  await compressWebApp(`${root}/app/dist/web`);
  server = await createServer(readSettings(market.env), market.services);
  server.http.get("/client", async (request) => clientOf(request));
  await serveWebApp(server.http, server.deps, `${root}/app/dist/web`);
});
afterAll(() => Promise.all([server.close(), rm(root, { recursive: true })]));

describe("the web app", () => {
  it("sends a hashed file compressed and for good, and the service worker for checking", async () => {
    const { headers, rawPayload } = await get(`/${script}`, { "accept-encoding": "gzip, br" });
    expect(String(brotliDecompressSync(rawPayload))).toBe("start();");
    expect(headers["cache-control"]).toContain("immutable");
    expect(headers["content-type"]).toContain("javascript");
    expect(headers.vary).toMatch(/accept-encoding/i);
    expect((await get(`/${script}`)).body).toBe("start();");
    expect((await get("/sw.js")).headers["cache-control"]).toBe("no-cache");
  });

  it.each(["assetlinks.json", "apple-app-site-association"])("sends %s as JSON", async (name) => {
    const { statusCode, headers } = await get(`/.well-known/${name}`);
    expect([statusCode, headers["content-type"]]).toEqual([
      200,
      expect.stringContaining("application/json"),
    ]);
  });

  it("admits only its own, Razorpay's and Google's scripts, and the map's tiles", async () => {
    const policy = (await get("/")).headers["content-security-policy"];
    expect(policy).toContain(
      "script-src 'self' https://*.razorpay.com https://accounts.google.com/gsi/;",
    );
    expect(policy).toMatch(/img-src [^;]* https:\/\/\*\.tiles\.example;/);
  });

  it("is told of the photos' CDN, and may load from it", async () => {
    expect((await get("/v1/config")).json().photoCdnUrl).toBe("https://photos.example");
    expect((await get("/")).headers["content-security-policy"]).toMatch(
      /img-src [^;]* https:\/\/photos\.example /,
    );
  });

  it.each([
    ["/explore?place=St.+Thomas", undefined],
    ["/trips/123", "noindex"],
    ["/shortlists/secret", "noindex"],
    ["/trip-pages/secret", "noindex"],
  ])("opens %s on a reload, with the robots rule %s", async (link, rule) => {
    const { body, headers } = await get(link);
    expect(body).toContain('<div id="root">');
    expect(headers["x-robots-tag"]).toBe(rule);
  });

  it.each(["/v1/nothing", "/_expo/static/js/web/older.js", `/${script}.map`])(
    "has nothing at %s",
    async (address) => {
      const response = await get(address);
      expect(response.json().error.code).toBe("not_found");
      expect(response.headers["cache-control"]).toBe("no-store");
    },
  );

  it("unfurls a listing on sale with its name as text, its price and its photo, and no other", async () => {
    const owner = await verifiedOwner(market);
    const { id, coverPhotoId } = await publishListing(market, owner, { name: `"Aam" <Bagh> $&` });
    const { body } = await get(`/stays/${id}?guests=4`);
    expect(body).toContain('"og:title" content="&quot;Aam&quot; &lt;Bagh&gt; $&amp;, Moinabad"');
    expect(body).toContain('"og:description" content="From ₹8,000.00 a night');
    expect(body).toContain(
      `"og:image" content="https://photos.example/v1/photos/${coverPhotoId}/card"`,
    );

    const paused = await publishListing(market, owner, { status: "paused" });
    expect((await get(`/stays/${paused.id}`)).body).toContain("<title>Amrai</title>");
  });
});

it.each([
  ["a stranger's header counts for nothing", "203.0.113.9", "198.51.100.1", "203.0.113.9"],
  [
    "our proxy's entry counts, not one that came before",
    "10.0.0.5",
    "198.51.100.1, 203.0.113.9",
    "203.0.113.9",
  ],
  ["an IPv6 subscriber is one client", "10.0.0.5", "2001:0DB8::7:1:2:3:4", "2001:db8:0:7"],
])("in a client's address, %s", async (_rule, peer, forwardedFor, client) => {
  expect((await get("/client", { "x-forwarded-for": forwardedFor }, peer)).body).toBe(client);
});

it("sheds searches first and then the rest, but never a payment, a webhook or a liveness check", async () => {
  const load = { queries: 0, eventLoopDelay: 0 };
  const routes = [searchProperties, getMe, reportPayment, receivePaymentEvent, checkLiveness].map(
    (route) => ({ method: route.method, url: route.path, config: { traffic: trafficOn(route) } }),
  );
  const http = fastify();
  for (const route of routes) http.route({ ...route, handler: async () => "done" });
  await shedLoad({ ...server, http, waitingQueries: () => load.queries });
  http.memoryUsage = () => load as any;
  const shedAt = async (queries: number, eventLoopDelay: number) => {
    Object.assign(load, { queries, eventLoopDelay });
    const replies = await Promise.all(routes.map((route) => http.inject(route)));
    return routes.filter((_, n) => replies[n]!.statusCode !== 200).map(({ url }) => url);
  };

  expect(await shedAt(99, 200)).toEqual([]);
  expect(await shedAt(0, 1500)).toEqual([]);
  expect(await shedAt(999, 200)).toEqual([searchProperties.path]);
  expect(await shedAt(1, 600)).toEqual([searchProperties.path]);
  expect(await shedAt(1000, 0)).toEqual([searchProperties.path, getMe.path]);
  expect(await shedAt(1, 1500)).toEqual([searchProperties.path, getMe.path]);
  await http.close();
});

it("migrates once when several servers start together on an empty database", async () => {
  const database = await createScratchDatabase();
  const settings = readSettings({ ...market.env, DATABASE_URL: database.url });
  const servers = await Promise.all([1, 2, 3].map(() => createServer(settings, market.services)));
  expect(await servers[0]!.deps.db.selectFrom("bookings").select("id").execute()).toEqual([]);
  await Promise.all(servers.map((each) => each.close()));
  await database.drop();
});

it("fails a build in which a bundle is missing or holds a stand-in", async () => {
  const phone = (name: string) => `app/dist/phones/_expo/static/js/${name}/index.hbc.map`;
  await write({
    "server/dist/main.js.map": mapOf("../src/main.ts"),
    [phone("android")]: mapOf("/app/index.ts"),
  });
  await expect(checkBundles(root)).rejects.toThrow("The iOS bundle or its source map is missing");
  await write({ [phone("ios")]: mapOf("/app/index.ts", "/dev/app/dev-console.ts") });
  await expect(checkBundles(root)).rejects.toThrow("The iOS bundle holds /dev/app/dev-console.ts");
  await write({ [phone("ios")]: mapOf("/app/index.ts") });
  await expect(checkBundles(root)).resolves.toBeUndefined();
});
