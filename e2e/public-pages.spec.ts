import { rupees } from "@amrai/core/money";
import type { Page } from "@playwright/test";
import { publishListing, verifiedOwner } from "../test/support/listings";
import { button, heading, link, press } from "./support/controls";
import { expect, expectAccessible, shown, test } from "./support/test";

const partyRules = {
  ...{ alcohol: false, nonVegetarian: false, outsideCaterers: true, pets: true },
  ...{ occasions: ["birthday" as const], musicUntil: "22:00", deposit: rupees(5000) },
};

/** Opens a page with its script held back, and checks that these texts stay put when the app starts. */
async function expectNoJump(page: Page, path: string, texts: string[], scrolled = 0) {
  let startApp = () => {};
  const started = new Promise<void>((resolve) => (startApp = resolve));
  await page.route("**/index-*.js", (route) => started.then(() => route.continue()), { times: 1 });
  await page.goto(path, { waitUntil: "commit" });
  async function places() {
    await shown(page, texts[0]).waitFor();
    await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
    const boxes = await Promise.all(texts.map((text) => shown(page, text).boundingBox()));
    return boxes.flatMap((box) => [box!.x, box!.y]);
  }
  await page.locator("#page footer").waitFor();
  await page.locator("#page main").evaluate((main, top) => main.scrollTo(0, top), scrolled);
  const before = await places();

  // With the API silent, the app has only what came with the page.
  await page.route(/\/v1\/(?!photos)/, () => {});
  startApp();
  await expect(page.locator("#page")).toHaveCount(0);
  const moves = (await places()).map((place, index) => Math.abs(place - before[index]));
  expect(Math.max(...moves), `how far ${path} jumped`).toBeLessThanOrEqual(2);
  await page.unrouteAll({ behavior: "ignoreErrors" });
}

test("with scripts off, links lead from the home page through a city to a farmhouse's price", async ({
  market,
  browser,
}) => {
  const name = `Aam <b>Bagh</b> & "Sons"`;
  const nearPune = { town: "Mulshi", district: "Pune", state: "Maharashtra", lat: 18.5, lng: 73.5 };
  await publishListing(market, await verifiedOwner(market), { name, ...nearPune, partyRules });
  const page = await browser.newPage({ javaScriptEnabled: false });

  await page.goto(market.url);
  await link(page, /^Pune$/)
    .first()
    .click();
  await expect(heading(page, "Farmhouses near Pune")).toBeVisible();
  await link(page, name).click();
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(name);
  await expect(shown(page, "From ₹8,000.00")).toBeInViewport();
  await expect(shown(page, "Vegetarian food only")).toBeInViewport();
  const structured = await page.locator('[type="application/ld+json"]').textContent();
  expect(JSON.parse(structured!)["@graph"][0].name).toBe(name);

  await link(page, "Cancellations and refunds").click();
  await expect(shown(page, /Cancel at least 7 days before check-in/)).toBeVisible();
  await page.close();
});

test("the app takes a page over in its place, and a desktop visitor finds a farmhouse from the first screen", async ({
  page,
  market,
}) => {
  const owner = await verifiedOwner(market);
  const name = "Jamun House";
  const best = { name, partyRules, ratingAvg: 5, ratingCount: 9 };
  const { id } = await publishListing(market, owner, best);
  await publishListing(market, owner, { name: "Next Door", lat: 17.329 });
  await publishListing(market, owner, { name: "Far Fields", lng: 78.9 });
  await expectNoJump(page, "/about", ["About Amrai", "What we do"]);
  await expectNoJump(page, "/farmhouses/hyderabad", [name, "Farmhouses near Hyderabad"], 150);
  await expectNoJump(page, `/stays/${id}`, [name, "Vegetarian food only", "From ₹8,000.00"]);
  await page.setViewportSize({ width: 1280, height: 800 });
  await expectNoJump(page, `/stays/${id}`, [name, "₹8,000.00"]);
  await expectNoJump(page, "/", ["just for your people", name]);
  await expectAccessible(page);

  await link(page, /^Hyderabad$/)
    .first()
    .click();
  const card = link(page, name);
  await expect(heading(page, "Farmhouses near Hyderabad")).toBeVisible();
  await expect(card).toHaveAttribute("href", `/stays/${id}`);
  await card.locator("img").first().hover();
  await card.getByLabel("Next photo").click();
  await expect(card.locator("img").nth(1)).toBeInViewport({ ratio: 0.9 });

  await page.emulateMedia({ colorScheme: "dark" });
  await press(page, "Show map");
  await expect(button(page, "Zoom in")).toHaveCSS("background-color", "rgb(28, 35, 30)");
  await press(page, /^2 places, with Jamun House/);
  await expect(button(page, /^Next Door, from/)).toBeVisible();

  await card.click();
  await expect(page).toHaveTitle(`${name} · Amrai`);
  await expect(link(page, "List your farmhouse")).toHaveAttribute("href", "/host/listings/new");
  await expectAccessible(page);
  await link(page, "Trips").click();
  await expect(page).toHaveURL("/trips");
});
