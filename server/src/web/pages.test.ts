import { randomUUID } from "node:crypto";
import { pauseListing } from "@amrai/core/contract/listings";
import { createShortlist } from "@amrai/core/contract/shortlists";
import { saveTripPage } from "@amrai/core/contract/trip-pages";
import { rupees } from "@amrai/core/money";
import { publicPages } from "@amrai/core/pages/public-pages";
import escapeHtml from "escape-html";
import { afterAll, beforeAll, expect, it } from "vitest";
import { book, longWeekend } from "../../../test/support/bookings";
import { publishListing } from "../../../test/support/listings";
import { useMarketplace } from "../../../test/support/marketplace";
import { useScene } from "../../../test/support/scene";
import { createServer } from "../create-server";
import type { Server } from "../create-server";
import { readSettings } from "../platform/settings";
import { serveWebApp } from "./serve-web-app";

const site = "https://amrai.example";
const market = useMarketplace({ settings: { PUBLIC_URL: site } });
const scene = useScene(market);
let server: Server;

async function startSite() {
  const started = await createServer(readSettings(market.env), market.services);
  await serveWebApp(started.http, started.deps, "app/public");
  return started;
}
beforeAll(async () => void (server = await startSite()));
afterAll(() => server.close());

const get = (url: string) => server.http.inject({ url });
const listed = async (url: string) =>
  [...(await get(url)).body.matchAll(/<loc>(.*?)<\/loc>/g)].map(([, loc]) => loc.replace(site, ""));
const sitemap = async () => (await Promise.all((await listed("/sitemap.xml")).map(listed))).flat();
const scriptsOf = (body: string) =>
  [...body.matchAll(/<script.*?>(.*?)<\/script>/gs)].map(([, json]) => JSON.parse(json));

function expectNothingPrivate(body: string) {
  const { address, directions, contactPhone, lat, lng, pin, ownerId } = scene.property;
  for (const secret of [address, directions, contactPhone, lat, lng, `"${pin}"`, ownerId]) {
    expect(body).not.toContain(String(secret));
  }
}

it("draws a farmhouse with its price and the API's own reply, and nothing private", async () => {
  const { id } = scene.property;
  const { body, headers } = await get(`/stays/${id}?guests=4`);
  expect(headers["x-robots-tag"]).toBeUndefined();
  expect(body).toContain(`rel="canonical" href="${site}/stays/${id}"`);
  expect(body).toContain("<span>₹8,000.00</span>");
  const [structured, replies] = scriptsOf(body);
  expect(structured["@graph"][0]).toMatchObject({ address: { addressLocality: "Moinabad" } });
  const fromApi = (await get(`/v1/properties/${id}`)).json();
  expect(replies).toContainEqual(["/v1/properties/:id", { params: { id } }, fromApi]);
  expectNothingPrivate(body);
});

it("keeps a listing's text as text, in each page and in its structured data", async () => {
  const text = `</script></title><em title="a">$& <!-- <div id="root"> 'b'`;
  const prices = { weekdayPrice: rupees(900), weekendPrice: rupees(900) };
  const hours = { startTime: "10:00", endTime: "18:00", baseGuests: 5, maxGuests: 9 };
  const { id } = await publishListing(market, scene.owner, {
    ...{ name: text, description: text, town: text, district: text, rules: text },
    slots: [{ id: randomUUID(), name: text, ...hours, ...prices }],
    addOns: [{ id: randomUUID(), name: text, description: text, price: 100, per: "booking" }],
  });
  for (const path of [`/stays/${id}`, "/farmhouses/hyderabad", "/explore", "/"]) {
    const { body } = await get(path);
    expect(body).toContain(escapeHtml(text));
    expect(body).not.toMatch(/<em|<!--/);
    expect(scriptsOf(body)).toHaveLength(2);
  }
  const [structured] = scriptsOf((await get(`/stays/${id}`)).body);
  expect(structured["@graph"][0]).toMatchObject({ name: text, description: text });
});

it("has a page for a city with one listing, and for a farm belt or a version with three", async () => {
  const rules = { alcohol: true, nonVegetarian: true, outsideCaterers: true, pets: true };
  const hours = { startTime: "10:00", endTime: "18:00", baseGuests: 25, maxGuests: 40 };
  const prices = { weekdayPrice: rupees(4500), weekendPrice: rupees(9000) };
  const list = () =>
    publishListing(market, scene.owner, {
      ...{ town: "Bagru Khurd", district: "Dudu", state: "Rajasthan", lat: 26.8, lng: 75.55 },
      slots: [{ id: randomUUID(), name: "Picnic", ...hours, ...prices }],
      partyRules: { ...rules, occasions: ["friends_party"], musicUntil: "22:00", deposit: 0 },
    });
  const inRajasthan = async () => (await sitemap()).filter((path) => /jaipur|bagru/.test(path));
  expect((await get("/farmhouses/jaipur")).statusCode).toBe(404);

  const [{ id }] = await Promise.all([list(), list(), list()]);
  expect(await inRajasthan()).toHaveLength(6);
  for (const path of await sitemap()) {
    expect((await get(path)).body).toContain(`rel="canonical" href="${site}${path}"`);
  }
  const { body } = await get("/farmhouses/jaipur/day-out");
  expect(body).toContain("<title>Days out near Jaipur</title>");
  expect(body).toMatch(/₹4,500.00<\/b>\s+a slot/);
  expect(body).toContain('href="/farmhouses/bagru-khurd"');

  await scene.owner.call(pauseListing, { params: { id } });
  expect(await inRajasthan()).toEqual(["/farmhouses/jaipur"]);
  expect(await sitemap()).not.toContain(`/stays/${id}`);
  for (const path of ["/farmhouses/jaipur/party", "/farmhouses/bagru-khurd", `/stays/${id}`]) {
    const gone = await get(path);
    expect([gone.statusCode, gone.body]).toEqual([404, expect.stringContaining('id="root"')]);
  }
});

it("gives a place one canonical address, however it is spelt, and names the sitemap", async () => {
  await publishListing(market, scene.owner, { town: "Hoskote", lat: 13.07, lng: 77.8 });
  const { body } = await get("/farmhouses/Bangalore/");
  expect(body).toContain(`rel="canonical" href="${site}/farmhouses/bengaluru"`);
  expect((await get("/robots.txt")).body).toContain(`Sitemap: ${site}/sitemap.xml`);
});

it.each(Object.entries(publicPages))("draws every paragraph of %s", async (path, { sections }) => {
  const { body } = await get(path);
  const paragraphs = sections.flatMap(({ heading, blocks }) => [heading, ...blocks]);
  for (const text of paragraphs.filter((block) => typeof block === "string")) {
    expect(body).toContain(escapeHtml(text));
  }
});

it("previews a shortlist and a trip's invitation, with no address and not for search", async () => {
  const { guest, property } = scene;
  const plan = { title: "Reunion", ...longWeekend(market), propertyIds: [property.id] };
  const shortlist = await guest.call(createShortlist, { body: plan });
  const { id } = await book(market, guest, property, longWeekend(market));
  const settings = { organiserHeads: 2, splitAmong: "nobody" } as const;
  const { group } = await guest.call(saveTripPage, { params: { id }, body: settings });
  for (const [path, title] of [
    [`/shortlists/${shortlist.token}`, "Vote: Reunion"],
    [`/trip-pages/${group.token}`, "Asha invites you to Mango Grove Farm"],
  ]) {
    const { body, headers } = await get(path);
    expect(body).toContain(`"og:title" content="${title}"`);
    expect(body).toContain(`"og:image" content="${site}/v1/photos/${property.coverPhotoId}/card"`);
    expect(headers["x-robots-tag"]).toBe("noindex");
    expectNothingPrivate(body);
  }
  expect((await get("/trip-pages/ended")).body).toContain("<title>Amrai</title>");
});

it("still opens the app while the database is away", async () => {
  const cutOff = await startSite();
  await cutOff.http.inject({ url: "/explore" });
  await cutOff.deps.db.destroy();
  const { statusCode, body } = await cutOff.http.inject({ url: "/explore" });
  expect([statusCode, body]).toEqual([503, expect.stringContaining('id="root"')]);
  await cutOff.http.close();
});

it("words each page for a Hindi reader, and leaves a legal page's text in English", async () => {
  const inHindi = async (url: string) =>
    (await server.http.inject({ url, headers: { "accept-language": "hi" } })).body;
  const farmhouse = await inHindi(`/stays/${scene.property.id}`);
  expect(farmhouse).toContain("<b><span>₹8,000.00</span> से शुरू</b>");
  expect(farmhouse).toContain("Moinabad, तेलंगाना में फ़ार्महाउस");
  expect(scriptsOf(farmhouse)[0]["@graph"][0].address.addressRegion).toBe("Telangana");
  expect(await inHindi("/farmhouses/hyderabad")).toContain("<title>हैदराबाद के पास फ़ार्महाउस");

  const article = (page: string) => /<article.*<\/article>/s.exec(page)![0];
  for (const path of Object.keys(publicPages)) {
    expect(article(await inHindi(path))).toBe(article((await get(path)).body));
  }
});
