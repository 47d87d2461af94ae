import { getHostCalendar, setStayRules } from "@amrai/core/contract/calendar";
import { editListing, getListing, listOwnListings } from "@amrai/core/contract/listings";
import { editOwnBooking, getOwnBooking, markOwnBalance } from "@amrai/core/contract/own-bookings";
import { addDays, dateInIndia, monthStart } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import { formatDay } from "@amrai/core/wording";
import type { Page, Request } from "@playwright/test";
import { nightsFrom } from "../test/support/bookings";
import { ownedListing } from "../test/support/calendar";
import { verifiedOwner } from "../test/support/listings";
import { button, fill, heading, press } from "./support/controls";
import { expect, shown, test } from "./support/test";

/** Gives a function that lets them through, and waits for a reply. */
async function delayWrites(page: Page) {
  const isWrite = (request: Request) => request.method() !== "GET";
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/v1/**", async (route) => {
    if (isWrite(route.request())) await released;
    await route.continue();
  });
  return () => Promise.all([page.waitForEvent("requestfinished", isWrite), release()]);
}

/** The owner's next write reaches the server, and so does its repeat, but both replies are lost. */
async function loseNextReply(page: Page) {
  let toLose = 2;
  await page.route("**/v1/host/**", async (route) => {
    if (toLose === 0 || route.request().method() === "GET") return route.continue();
    toLose--;
    await route.fetch();
    await route.abort();
  });
}

test("a note typed earlier does not undo a move made on another device", async ({
  page,
  market,
  open,
}) => {
  const { owner, record } = await ownedListing(market);
  const { id, guestName } = await record(nightsFrom(market, 10));
  await open(`/host/own-bookings/${id}`, owner);
  await press(page, "Edit booking");
  await fill(page, { "Note (optional)": "Jain food" });
  await press(page, "Back");
  await expect(button(page, "Edit booking")).toBeVisible();

  const moved = { ...nightsFrom(market, 20), guestName, amount: rupees(30_000) };
  await owner.call(editOwnBooking, { params: { id }, body: moved });
  await press(page, "Edit booking");
  await press(page, "Save booking");
  await expect(button(page, "Edit booking")).toBeVisible();
  expect(await owner.call(getOwnBooking, { params: { id } })).toMatchObject({
    ...moved,
    note: "Jain food",
  });
});

test("a date chosen earlier keeps its other end", async ({ page, market, open }) => {
  const { owner, record } = await ownedListing(market);
  const on = (day: number) => addDays(monthStart(dateInIndia(market.clock.now()), 2), day);
  const { id, guestName, amount } = await record({ checkIn: on(10), checkOut: on(12) });
  await open(`/host/own-bookings/${id}`, owner);
  await press(page, "Edit booking");
  await press(page, /^Check-in/);
  await page.getByTestId(`day-${on(9)}`).click();

  const body = { checkIn: on(20), checkOut: on(22), guestName, amount };
  await owner.call(editOwnBooking, { params: { id }, body });
  await page.reload();
  await expect(button(page, /^Check-out/)).toContainText(formatDay(on(12)));
});

test("a slow save on Back leaves alone what is typed after it", async ({ page, market, open }) => {
  const { owner, params } = await ownedListing(market, { status: "draft" });
  await open(`/host/listings/${params.id}`, owner);
  await press(page, /^Basics/);
  await fill(page, { "Property name": "First Farm" });
  const answer = await delayWrites(page);
  await press(page, "Back");
  await press(page, /^Basics/);
  await fill(page, { "Property name": "Second Farm" });
  await answer();

  await press(page, "Back");
  await expect(heading(page, "Second Farm")).toBeVisible();
});

test("a step waits for the newest prices, and going back a step saves it", async ({
  page,
  market,
  open,
}) => {
  const { owner, params } = await ownedListing(market, { status: "draft" });
  await open(`/host/listings/${params.id}`, owner);
  await expect(shown(page, "at weekends")).toBeVisible();
  await owner.call(editListing, { params, body: { weekendPrice: rupees(20_000) } });

  await page.route(`**/v1/host/properties/${params.id}`, (route) => route.fulfill({ status: 503 }));
  await press(page, /at weekends/);
  await expect(button(page, "Try again")).toBeVisible();
  await page.unrouteAll();
  await press(page, "Try again");
  await fill(page, { "Cleaning fee": "2500" });
  await press(page, "Back");
  await expect
    .poll(() => owner.call(getListing, { params }))
    .toMatchObject({ weekendPrice: rupees(20_000), cleaningFee: rupees(2500) });
});

test("a new listing outlasts typing in another tab, and a double tap saves it once", async ({
  page,
  context,
  market,
  open,
}) => {
  const owner = await verifiedOwner(market);
  await open("/host/listings/new", owner);
  const otherTab = await context.newPage();
  await otherTab.goto("/explore");
  await press(otherTab, /^Search:/);
  await fill(page, { "Property name": "Twin Farm" });
  await fill(otherTab, { Place: "Hy" });
  await page.reload();

  const answer = await delayWrites(page);
  await button(page, "Save and exit").dblclick({ delay: 80 });
  await answer();
  await expect(heading(page, "Twin Farm")).toBeVisible();
  const { items } = await owner.call(listOwnListings, { query: {} });
  expect(items).toMatchObject([{ name: "Twin Farm" }]);
});

test("an add-on whose reply was lost is saved once, and the next one starts blank", async ({
  page,
  market,
  open,
}) => {
  const { owner, params } = await ownedListing(market);
  await open(`/host/listings/${params.id}/add-ons`, owner);
  await press(page, "New add-on");
  await fill(page, { Name: "DJ", Price: "5000" });
  await loseNextReply(page);
  await press(page, "Save");
  await expect(heading(page, "Edit add-on")).toBeVisible();
  await press(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();

  await press(page, "New add-on");
  await expect(page.getByRole("textbox", { name: "Name" })).toBeEmpty();
  expect((await owner.call(getListing, { params })).addOns).toMatchObject([{ name: "DJ" }]);
});

test("an own booking is saved once after a lost reply, and edited beside another device", async ({
  page,
  market,
  open,
}) => {
  const { owner, params: listing } = await ownedListing(market);
  const dates = nightsFrom(market, 10);
  await open(
    `/host/own-bookings/new?${new URLSearchParams({ propertyId: listing.id, ...dates })}`,
    owner,
  );
  await fill(page, { "Guest's name": "Earlier Caller", "Advance paid": "5000" });
  await page.reload();
  await press(page, "Discard");
  await fill(page, { "Guest's name": "Kiran Shah", "Total amount": "42000" });

  await loseNextReply(page);
  await press(page, "Save booking");
  await expect(shown(page, "Check your connection and try again")).toBeVisible();
  await page.reload();
  await press(page, "Save booking");
  await expect(button(page, "Edit booking")).toBeVisible();

  const params = { id: new URL(page.url()).pathname.split("/").at(-1)! };
  await owner.call(markOwnBalance, { params, body: { paid: true } });
  await press(page, "Edit booking");
  await fill(page, { "Total amount": "30000" });
  const elsewhere = {
    ...dates,
    guestName: "Kiran Shah",
    amount: rupees(42_000),
    note: "Jain food",
  };
  await owner.call(editOwnBooking, { params, body: elsewhere });
  await press(page, "Save booking");
  await expect(shown(page, "To give back")).toBeVisible();
  await expect(shown(page, "₹12,000.00")).toBeVisible();
  expect(await owner.call(getOwnBooking, { params })).toMatchObject({
    note: "Jain food",
    advance: 0,
  });
});

test("stay rules say when they are unsaved, and keep what another device saved", async ({
  page,
  market,
  open,
}) => {
  const { owner, params } = await ownedListing(market);
  const { checkIn: from, checkOut: to } = nightsFrom(market, 30);
  const rules = async () =>
    (await owner.call(getHostCalendar, { params, query: { from, to } })).stayRules;
  await open(`/host/listings/${params.id}/stay-rules`, owner);
  await fill(page, { "Minimum nights": "2" });
  await page.reload();
  await expect(shown(page, "aren't saved yet")).toBeVisible();

  const elsewhere = { ...(await rules()), noticeDays: 3, seasons: [{ from, to, minNights: 3 }] };
  await owner.call(setStayRules, { params, body: elsewhere });
  await press(page, "Save rules");
  await expect.poll(rules).toEqual({ ...elsewhere, minNights: 2 });
});
