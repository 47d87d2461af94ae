import { randomUUID } from "node:crypto";
import { blockNights } from "@amrai/core/contract/calendar";
import { addDays, dateInIndia, monthStart, weekdayOf } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import { noStayRules } from "@amrai/core/stay-rules";
import { formatDays, monthName } from "@amrai/core/wording";
import type { Page } from "@playwright/test";
import { publishListing, verifiedOwner } from "../test/support/listings";
import type { Marketplace } from "../test/support/start-marketplace";
import { press } from "./support/controls";
import { expect, expectAccessible, shown, test } from "./support/test";

const cards = (page: Page) => page.getByRole("main").getByRole("link");

/** A day counted from the second Thursday of next month. */
function fromThursday({ clock }: Marketplace, days: number) {
  const eighth = addDays(monthStart(dateInIndia(clock.now()), 1), 7);
  return addDays(eighth, ((11 - weekdayOf(eighth)) % 7) + days);
}

test("a guest searches by a mistyped city, dates and guests, then filters, sorts and uses the map", async ({
  page,
  market,
  open,
}) => {
  const owner = await verifiedOwner(market);
  const nearJaipur = { district: "Dudu", state: "Rajasthan", pin: "303007", lat: 26.8 };
  const list = (more: object) => publishListing(market, owner, { ...nearJaipur, ...more });
  await list({ name: "Bagru Haveli", town: "Bagru", lng: 75.55, ratingAvg: 5, ratingCount: 9 });
  await list({ name: "Kanota Hut", town: "Kanota", lng: 76, weekendPrice: rupees(6000) });
  await list({ name: "Tiny Tent", town: "Kanota", lng: 76.1, maxGuests: 4, baseGuests: 2 });
  const [checkIn, checkOut] = [fromThursday(market, 0), fromThursday(market, 3)];

  await open("/explore");
  await press(page, /^Search:/);
  await page.getByRole("textbox", { name: "Place" }).fill("jiapur");
  await expect(shown(page, "3 places nearby")).toBeVisible();
  await press(page, /^Jaipur/);
  await press(page, "Next month");
  await page.getByTestId(`day-${checkIn}`).click();
  await expectAccessible(page);
  await page.getByTestId(`day-${checkOut}`).click();
  await page.getByRole("textbox", { name: "Guests" }).fill("10");
  // What was chosen outlasts closing the sheet.
  await press(page, "Close");
  await press(page, /^Search:/);
  await press(page, "Search");

  await expect(cards(page)).toHaveText([/Bagru Haveli/, /Kanota Hut/]);
  await expect(shown(page, "Bagru · 27 km from Jaipur")).toBeVisible();
  await expect(shown(page, "₹34,650.00 for 3 nights, fees included")).toBeVisible();
  await expect(shown(page, "₹11,550.00 a night · ₹3,465.00 a head")).toBeVisible();
  await expectAccessible(page);

  await press(page, /^Sort/);
  await page.getByRole("radio", { name: "Lowest price" }).click();
  await expect(cards(page)).toHaveText([/Kanota Hut/, /Bagru Haveli/]);

  await page.getByRole("checkbox", { name: "Instant book" }).click();
  await press(page, "Filters, 1 chosen");
  const filters = page.getByRole("dialog", { name: "Filters" });
  await filters.getByRole("textbox", { name: "Minimum" }).fill("Rs. 10,000/-");
  await filters.getByRole("textbox", { name: "Maximum" }).fill("9000");
  await press(page, "Show places");
  await expect(shown(page, "This is below the minimum.")).toBeVisible();
  await expectAccessible(page);
  await filters.getByRole("textbox", { name: "Maximum" }).fill("");
  await filters.getByRole("checkbox", { name: "Private pool" }).click();
  await page.keyboard.press("Escape");
  await press(page, "Filters, 1 chosen");
  await expect(filters.getByRole("checkbox", { name: "Private pool" })).toBeChecked();
  await filters.getByRole("checkbox", { name: "Wi-Fi" }).click();
  await press(page, "Show places");
  await expect(page).toHaveURL(/minPrice=1000000/);
  await page.reload();
  await expect(cards(page)).toHaveText([/Bagru Haveli/]);
  await press(page, "Filters, 4 chosen");
  await press(page, "Clear all");

  await press(page, "Show map");
  await expect(page.getByRole("button", { name: /^Kanota Hut/ })).toHaveText("₹22.1k");
  const searchAfter = (zoom: string) =>
    press(page, zoom).then(() => press(page, "Search this area"));
  await searchAfter("Zoom in");
  await expect(page).toHaveURL(/bounds=/);
  await searchAfter("Zoom in");
  await expect(shown(page, "No farmhouses match here")).toBeVisible();
  await searchAfter("Zoom out");
  await press(page, "Bagru Haveli, total ₹34,650.00");
  await expectAccessible(page);
  await cards(page).click();
  await expect(page).toHaveURL(/\/stays\//);
  const carried = Object.fromEntries(new URL(page.url()).searchParams);
  expect(carried).toEqual({ checkIn, checkOut, guests: "10" });
});

test("when nothing is free a guest is told why, and finds other dates, a weekend or a day out", async ({
  page,
  market,
  open,
}) => {
  const owner = await verifiedOwner(market);
  const prices = { weekdayPrice: rupees(9000), weekendPrice: rupees(9000) };
  const hours = { startTime: "10:00", endTime: "18:00", baseGuests: 25, maxGuests: 40 };
  const rules = { alcohol: false, nonVegetarian: true, outsideCaterers: true, pets: false };
  const { id } = await publishListing(market, owner, {
    town: "Ananthagiri",
    maxVisitors: 20,
    stayRules: { ...noStayRules, minNights: 2 },
    slots: [{ id: randomUUID(), name: "Picnic", ...hours, ...prices }],
    partyRules: { ...rules, occasions: ["birthday"], musicUntil: "22:00", deposit: 0 },
  });
  const day = (days: number) => fromThursday(market, days);
  await owner.call(blockNights, { params: { id }, body: { from: day(-7), to: day(1) } });

  await open(`/explore?place=Ananthagiri&checkIn=${day(4)}&checkOut=${day(5)}`);
  await expect(shown(page, /The minimum stay here is 2 nights/)).toBeVisible();

  await open(`/explore?place=Ananthagiri&checkIn=${day(0)}&checkOut=${day(2)}`);
  await expect(shown(page, "No farmhouses match these dates")).toBeVisible();
  await press(page, formatDays(day(3), day(5)));
  await expect(cards(page)).toHaveText([/₹17,850.00 for 2 nights/]);

  const laterMonth = monthStart(day(0), 1);
  await press(page, /^Search:/);
  await press(page, /^When/);
  await page.getByRole("tab", { name: "Any weekend" }).click();
  await page.getByRole("radio", { name: monthName(laterMonth) }).click();
  await page.getByRole("textbox", { name: "Guests" }).fill("10");
  await page.getByRole("textbox", { name: "Day visitors" }).fill("15");
  await press(page, "Search");
  await expect(cards(page)).toHaveText([/Fri \d+ \w+ – Sun .*₹26,250.00.*₹1,050.00 a head/]);

  await page.getByRole("tab", { name: "Day out" }).click();
  await expect(cards(page)).toHaveText([/Picnic · Sat .*₹10,500.00 total.*₹420.00 a head/]);
  await press(page, "Filters");
  await page.getByRole("radio", { name: "Wedding" }).click();
  await press(page, "Show places");
  await expect(shown(page, "No farmhouses match these dates")).toBeVisible();
  await expectAccessible(page);
  await press(page, "Clear filters");
  await expect(cards(page)).toHaveCount(1);
});

test("an old link still opens, the list scrolls to its end, and the last search stays without signal", async ({
  page,
  context,
  market,
  open,
}) => {
  const owner = await verifiedOwner(market);
  const farAway = { town: "Ziro", district: "Subansiri", state: "Arunachal", lat: 27.5, lng: 93.8 };
  await Promise.all(
    Array.from({ length: 25 }, (_, index) => {
      const priced = { name: `Paddy ${index + 1}.`, weekdayPrice: rupees(1000 + index) };
      return publishListing(market, owner, { ...farAway, ...priced, instantBook: false });
    }),
  );

  await open(
    "/explore?place=Ziro&sort=price_low&checkIn=2020-01-03&checkOut=2020-01-05&guests=x&utm=y",
  );
  await expect(shown(page, /The dates in this link can't be used/)).toBeVisible();
  await expect(cards(page).first()).toHaveText(/Paddy 1\./);
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(shown(page, "Paddy 25.")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await context.setOffline(true);
  await page.getByRole("checkbox", { name: "Instant book" }).click();
  await expect(shown(page, "Showing your last search")).toBeVisible();
  await expect(shown(page, /Paddy \d+\./)).toBeVisible();
});
