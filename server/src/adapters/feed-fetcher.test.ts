import { gzipSync } from "node:zlib";
import { afterAll, beforeEach, expect, it } from "vitest";
import { serveOnLoopback } from "../../../test/support/loopback";
import { FeedFailure } from "../ports/feeds";
import { createFeedFetcher } from "./feed-fetcher";
import { isPublic } from "./public-connections";

const calendar = "BEGIN:VCALENDAR\r\nX-WR-CALNAME:आम बाग़\r\nEND:VCALENDAR\r\n";
const gzipped = { "content-encoding": "gzip" };

/** A small download that unpacks, in three layers, to gigabytes of empty pieces and no text. */
const layered = [50_000, 400, 8].reduce(
  (inner, copies) => Buffer.concat(Array(copies).fill(gzipSync(inner))),
  Buffer.alloc(0),
);

const site = await serveOnLoopback(({ url = "" }, response) => {
  const [path, to] = url.split("?to=");
  if (to) return response.writeHead(302, { location: to }).end();
  if (path === "/loop") return response.writeHead(302, { location: "/loop" }).end();
  if (path === "/feed") return response.writeHead(200, gzipped).end(gzipSync(calendar));
  if (path === "/huge") return response.writeHead(200, gzipped).end(gzipSync(Buffer.alloc(6e6)));
  if (path === "/layered") {
    return response.writeHead(200, { "content-encoding": "gzip, gzip, gzip" }).end(layered);
  }
  if (path === "/stalled") return void response.write("BEGIN:VCALENDAR");
  if (path === "/stalled-packed") {
    return void response.writeHead(200, gzipped).write(gzipSync(calendar).subarray(0, 20));
  }
  if (path === "/stalled-redirect") {
    return void response.writeHead(302, { location: "/stalled" }).write("Moved");
  }
  if (path === "/cut") {
    response.writeHead(200, { "content-length": 999 });
    return void response.write(calendar, () => response.destroy());
  }
  return response.writeHead(Number(path!.slice(1))).end();
});
afterAll(site.close);
beforeEach(() => void site.requests.splice(0));

const reachingOurSite = { protocols: ["http:"], privateRanges: ["127.0.0.0/8"] };
const feeds = createFeedFetcher(reachingOurSite);

it("follows a redirect and reads a compressed calendar", async () => {
  expect(await feeds.fetch(` ${site.url}/?to=/feed `)).toBe(calendar);
});

it("says where a link leads, under the same guard, without going there", async () => {
  const link = `${site.url}/?to=/feed`;
  expect(await feeds.redirectOf(link)).toBe("/feed");
  expect(await createFeedFetcher({ protocols: ["http:"] }).redirectOf(link)).toBeNull();
  expect(site.requests).toHaveLength(1);
});

it.each([
  ["/404", "no calendar at this link"],
  ["/403", "refused this link"],
  ["/502", "error 502"],
  ["/loop", "redirects too many times"],
  ["/huge", "larger than 5\u00a0MB"],
  ["/cut", "couldn't download"],
  [`/?to=https://127.0.0.1:${site.port}/feed`, "doesn't lead to"],
])("names the cause when a site fails (%#)", async (path, cause) => {
  const failure = await feeds.fetch(site.url + path).catch((error) => error);
  expect(failure).toBeInstanceOf(FeedFailure);
  expect(failure.message).toContain(cause);
});

it("sends a link's password to its own site, and to no other", async () => {
  const link = `http://asha:p%40ss@127.0.0.1:${site.port}`;
  await feeds.fetch(`${link}/?to=/feed`);
  await feeds.fetch(`${link}/?to=${site.url}/feed`);
  const login = `Basic ${btoa("asha:p@ss")}`;
  expect(site.requests.map(({ headers }) => headers.authorization)).toEqual([
    login,
    login,
    login,
    undefined,
  ]);
});

it.each(["/stalled", "/stalled-packed", "/stalled-redirect"])("gives up on %s", async (path) => {
  const impatient = createFeedFetcher({ ...reachingOurSite, timeoutSeconds: 0.05 });
  await expect(impatient.fetch(site.url + path)).rejects.toThrow("took too long");
});

it("unpacks only one layer, since more could keep it busy long after its time is up", async () => {
  await expect(feeds.fetch(`${site.url}/layered`)).rejects.toThrow("larger than");
});

it.each([
  ["https://127.0.0.1", "isn't on the public internet"],
  ["https://localhost", "isn't on the public internet"],
  ["http://127.0.0.1", "https or webcal"],
  ["127.0.0.1", "https or webcal"],
])("by default refuses %s", async (origin, cause) => {
  await expect(createFeedFetcher().fetch(`${origin}:${site.port}/feed`)).rejects.toThrow(cause);
  expect(site.requests).toHaveLength(0);
});

it("judges the address again after a redirect", async () => {
  const notAllowed = `http://[::ffff:7f00:1]:${site.port}/feed`;
  await expect(feeds.fetch(`${site.url}/?to=${notAllowed}`)).rejects.toThrow("public internet");
  expect(site.requests).toHaveLength(1);
});

it("reaches a site by its name, where its addresses are allowed", async () => {
  const byName = createFeedFetcher({
    ...reachingOurSite,
    privateRanges: ["127.0.0.0/8", "::1/128"],
  });
  expect(await byName.fetch(`http://localhost:${site.port}/feed`)).toBe(calendar);
});

// These addresses are only judged. Nothing connects to them.
it("calls public no private, shared or reserved address, nor one wrapped in IPv6", () => {
  const ipv4 = "0.0.0.0 10.0.0.1 100.64.0.1 127.0.0.1 169.254.0.1 172.16.0.1 192.168.0.1 224.0.0.1";
  const ipv6 = ":: ::1 ::7f00:1 ::ffff:a00:1 64:ff9b::a00:1 2002:a00:1:: fc00::1 fe80::1 fec0::1";
  const onTheInternet = ["93.184.215.14", "2606:2800:21f:cb07::1"];
  expect([...`${ipv4} ${ipv6}`.split(" "), ...onTheInternet].filter(isPublic)).toEqual(
    onTheInternet,
  );
});
