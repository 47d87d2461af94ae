import { addDays, dateInIndia, monthStart, weekdayOf } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import { formatDay, formatDays } from "@amrai/core/wording";
import type { Page } from "@playwright/test";
import { book, nightsFrom } from "../test/support/bookings";
import { ownedListing } from "../test/support/calendar";
import { calendarOf, startFeedSite, stayEvent } from "../test/support/feeds";
import type { FeedSite } from "../test/support/feeds";
import { publishListing } from "../test/support/listings";
import { signUp } from "../test/support/people";
import { button, fill, press } from "./support/controls";
import { expect, expectAccessible, shown, test } from "./support/test";
import { dragByTouch } from "./support/touch";

let site: FeedSite;
test.beforeAll(async () => {
  site = await startFeedSite();
});
test.afterAll(() => site.close());

const day = (page: Page, date: string) => page.getByTestId(`day-${date}`).filter({ visible: true });

/** Counts days from next month's first Monday, so that three weeks fit one page of the calendar. */
function nextMonth({ clock }: { clock: { now: () => Date } }) {
  const first = monthStart(dateInIndia(clock.now()), 1);
  return (days: number) => addDays(first, ((8 - weekdayOf(first)) % 7) + days);
}

async function turnTo(page: Page, date: string) {
  await expect(page.getByTestId(/^day-/).filter({ visible: true }).first()).toBeVisible();
  if (!(await day(page, date).isVisible())) await press(page, "Next month");
  return day(page, date);
}

async function pickDate(page: Page, field: string, date: string) {
  await page.getByRole("button", { name: field }).click();
  await (await turnTo(page, date)).click();
}

test(
  "a date that the owner blocks is greyed for guests",
  { tag: "@acceptance" },
  async ({ page, market, open, openElsewhere }) => {
    const { owner, property } = await ownedListing(market);
    const on = nextMonth(market);
    await open("/host/calendar", owner);
    await (await turnTo(page, on(2))).click();
    await press(page, "Block");
    await expect(day(page, on(2))).toHaveAccessibleName(/Blocked/);

    const guest = await openElsewhere(`/stays/${property.id}`);
    const blocked = await turnTo(guest, on(2));
    await expect(blocked).toBeDisabled();
    await expect(blocked).not.toHaveCSS("opacity", "1");
    await blocked.click({ force: true });
    await expect(blocked).not.toHaveAccessibleName(/selected/);
    await day(guest, on(3)).click();
    await expect(day(guest, on(3))).toHaveAccessibleName(/selected/);
  },
);

test("an owner drags by mouse and by touch to block, unblock and price nights around a booking", async ({
  page,
  market,
  open,
}) => {
  const { owner, property, entries } = await ownedListing(market);
  const on = nextMonth(market);
  await book(market, await signUp(market), property, { checkIn: on(15), checkOut: on(16) });
  await open(`/host/listings/${property.id}/calendar?month=${on(0)}`, owner);

  await day(page, on(1)).hover();
  await page.mouse.down();
  for (const date of [on(3), on(9)]) await day(page, date).hover();
  await page.mouse.up();
  await expectAccessible(page);
  await press(page, "Block");
  await expect(day(page, on(4))).toHaveAccessibleName(/Blocked$/);
  await day(page, on(4)).click();
  await press(page, "Unblock");
  await expect(day(page, on(4))).toHaveAccessibleName(/₹12,000.00$/);
  expect((await entries()).slice(0, 2)).toEqual([
    `blocked ${on(1)} ${on(3)}`,
    `blocked ${on(5)} ${on(9)}`,
  ]);

  await dragByTouch(day(page, on(4)), day(page, on(18)), () =>
    expect(day(page, on(4))).toHaveAccessibleName(/selected$/),
  );
  await expect(shown(page, "15 nights")).toBeVisible();

  await dragByTouch(day(page, on(14)), day(page, on(16)));
  await press(page, "Set price");
  await fill(page, { "Price per night": "Rs. 9,500/-" });
  await press(page, "Save price");
  await expect(shown(page, `Already booked: the night of ${formatDay(on(15))}.`)).toBeVisible();
  await press(page, "Change only the other nights");
  await expect(day(page, on(16))).toHaveAccessibleName(/₹9,500.00, custom price$/);

  await day(page, on(16)).click();
  await press(page, "Set price");
  await press(page, "Remove custom prices");
  await expect(day(page, on(16))).toHaveAccessibleName(/₹8,000.00$/);

  // The booked night's weekday is left out, so nothing is refused.
  await day(page, on(10)).click();
  await day(page, on(17)).click();
  await press(page, "Set price");
  await page.getByRole("checkbox", { name: formatDay(on(15)).slice(0, 3) }).click();
  await fill(page, { "Price per night": "9500" });
  await press(page, "Save price");
  await expect(day(page, on(17))).toHaveAccessibleName(/₹9,500.00, custom price$/);

  const top = async () => (await day(page, on(18)).boundingBox())!.y;
  const beforeSwipe = await top();
  await dragByTouch(day(page, on(18)), day(page, on(4)));
  await expect.poll(top).toBeLessThan(beforeSwipe);
  await expect(button(page, "Clear selection")).toBeHidden();
});

test("a season's prices and the stay rules reach guests", async ({
  page,
  market,
  open,
  openElsewhere,
}) => {
  const { owner, property } = await ownedListing(market);
  const on = nextMonth(market);
  await open("/host/calendar", owner);
  await press(page, "Seasons");
  await press(page, "Summer holidays");
  await pickDate(page, "First night", on(7));
  await pickDate(page, "Last night", on(9));
  await fill(page, { "Price per night": "15000", "Shortest stay": "3" });
  await press(page, "Save");
  await expect(shown(page, "At least 3 nights")).toBeVisible();
  await press(page, "Back");
  await expect(await turnTo(page, on(7))).toHaveAccessibleName(/₹15,000.00, Summer holidays/);

  await press(page, "Stay rules");
  await press(page, "Increase weekend minimum");
  await expectAccessible(page);
  await press(page, "Save rules");
  await expect(shown(page, "Stay rules saved")).toBeVisible();

  const guest = await openElsewhere(`/stays/${property.id}`);
  await expect(await turnTo(guest, on(7))).toHaveAccessibleName(/₹15,000.00/);
  await expect(day(guest, on(1))).toHaveAccessibleName(/₹8,000.00/);
  await day(guest, on(8)).click();
  await expect(shown(guest, `for ${formatDays(on(7), on(9))} is 3 nights`)).toBeVisible();
  await day(guest, on(4)).click();
  await expect(shown(guest, "over a weekend is 2 nights")).toBeVisible();
});

test("calendars come in by link and by file, and ours goes out by a link", async ({
  page,
  market,
  open,
}) => {
  const { owner, record } = await ownedListing(market);
  const on = nextMonth(market);
  await record({ checkIn: on(18), checkOut: on(19) });
  const feed = site.publish(calendarOf(stayEvent(on(0), on(2))));
  await open(`/host/calendar?month=${on(0)}`, owner);

  await press(page, "Sync");
  await press(page, "Add a link");
  await fill(page, { Name: "Airbnb", "Calendar link": feed.address });
  await press(page, "Import calendar");
  await expect(shown(page, "2 nights taken")).toBeVisible();
  feed.answer = calendarOf(stayEvent(on(7), on(10)));
  await press(page, "Sync now");
  await expect(shown(page, "3 nights taken")).toBeVisible();
  feed.answer = "<html>Log in</html>";
  await press(page, "Sync now");
  await expect(shown(page, "perhaps a sign-in page")).toBeVisible();
  await expect(shown(page, "Last good sync")).toBeVisible();

  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    press(page, "Upload a file"),
  ]);
  const buffer = Buffer.from(calendarOf(stayEvent(on(14), on(15)), stayEvent(on(17), on(16))));
  await chooser.setFiles({ name: "stays.ics", mimeType: "text/calendar", buffer });
  await expect(shown(page, /The event on .* ends before it starts/)).toBeVisible();

  await press(page, "Make my link");
  const link = await shown(page, /amrai\.ics$/).innerText();
  expect(await (await fetch(link)).text()).toContain(
    `DTSTART;VALUE=DATE:${on(18).replaceAll("-", "")}`,
  );
  await expectAccessible(page);
  await press(page, "Renew link");
  await press(page, "Make a new link");
  await expect(page.getByText(link)).toBeHidden();
  expect((await fetch(link)).status).toBe(404);

  await press(page, "Back");
  await expect(day(page, on(7))).toHaveAccessibleName(/Airbnb/);
  await expect(day(page, on(14))).toHaveAccessibleName(/Uploaded file/);
  await expect(day(page, on(0))).toHaveAccessibleName(/₹8,000.00/);
});

test("a phone booking is recorded, changed and cancelled", async ({ page, market, open }) => {
  const { owner, entries } = await ownedListing(market);
  const on = nextMonth(market);
  await open(`/host/calendar?month=${on(0)}`, owner);
  for (const date of [on(4), on(5)]) await day(page, date).click();
  await press(page, "Add booking");
  await fill(page, {
    "Guest's name": "Kiran Shah",
    "Phone (optional)": "98765 43210",
    "Total amount": "1,20,000",
    "Advance paid": "20000",
  });
  await expectAccessible(page);
  await page.reload();
  await press(page, "Save booking");
  await expect(shown(page, "₹1,00,000.00")).toBeVisible();
  await expectAccessible(page);

  await press(page, "Edit booking");
  await pickDate(page, "Check-out", on(7));
  await expectAccessible(page);
  await press(page, "Save booking");
  await expect(shown(page, `${formatDay(on(7))}, 10 am`)).toBeVisible();
  expect(await entries()).toEqual([`own ${on(4)} ${on(6)}`]);

  await page.goto("/host/bookings");
  await page.getByRole("button", { name: "Kiran Shah" }).click();
  await press(page, "Cancel booking");
  await press(page, "Yes, cancel it");
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(shown(page, "Cancelled")).toBeVisible();
  expect(await entries()).toEqual([]);
});

test("a phone booking's dates show what is taken, months ahead", async ({ page, market, open }) => {
  const { owner, property, record } = await ownedListing(market);
  const checkIn = monthStart(dateInIndia(market.clock.now()), 3);
  await record({ checkIn, checkOut: addDays(checkIn, 1) });
  await open(`/host/own-bookings/new?propertyId=${property.id}`, owner);
  for (const name of [/^Check-in/, "Next month", "Next month", "Next month"])
    await press(page, name);
  await expect(day(page, checkIn)).toHaveAccessibleName(/Kiran Shah/);
});

test("Today and the timeline cover all of an owner's properties", async ({
  page,
  market,
  open,
}) => {
  const { owner, record } = await ownedListing(market);
  await record({ ...nightsFrom(market, 0), guestName: "Kiran Shah", advance: rupees(5000) });
  await record({ ...nightsFrom(market, -2), guestName: "Priya Nair", advance: rupees(20_000) });
  const lakeHouse = await publishListing(market, owner, { name: "Lake House" });
  await book(market, await signUp(market, { name: "Asha Rao" }), lakeHouse, nightsFrom(market, 1));

  await open("/host/today", owner);
  await expect(page.getByRole("button", { name: /Kiran Shah.*12 noon/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /Priya Nair.*Leaves by 10 am/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "₹15,000.00 due" }).click();
  await press(page, "Mark balance as paid");
  await expect(button(page, "Mark balance as unpaid")).toBeVisible();
  await press(page, "Back");
  await expect(shown(page, "Arriving")).toBeVisible();
  await expect(shown(page, "Balances due")).toBeHidden();
  await page.getByRole("tab", { name: "Tomorrow" }).click();
  await expect(page.getByRole("button", { name: /Asha Rao.*Lake House/ })).toBeVisible();

  await page.goto("/host/calendar");
  await expect(page.getByRole("button", { name: /Mango Grove Farm.*Kiran Shah/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: /Lake House.*Asha Rao/ }).click();
  await expect(await turnTo(page, nightsFrom(market, 1).checkIn)).toHaveAccessibleName(
    /Booked, Asha Rao/,
  );
});
