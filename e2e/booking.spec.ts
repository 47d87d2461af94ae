import { readFile } from "node:fs/promises";
import { registerDevice } from "@amrai/core/contract/accounts";
import { getAvailability } from "@amrai/core/contract/property-page";
import { addDays, datesBetween } from "@amrai/core/dates";
import { formatDay, formatDays } from "@amrai/core/wording";
import type { Locator, Page } from "@playwright/test";
import { longWeekend, nightsFrom, reread } from "../test/support/bookings";
import { newestCode } from "../test/support/people";
import { button, findDay, heading, listingAndGuest, pickDays, stayPath } from "./support/stays";
import { expect, expectAccessible, shown, test } from "./support/test";

const acceptance = { tag: "@acceptance" };

test(
  "Thursday to Sunday is priced with two weekend nights",
  acceptance,
  async ({ page, market, open }) => {
    const { property } = await listingAndGuest(market);
    const { checkIn, checkOut } = longWeekend(market);
    await open(stayPath(property));
    await pickDays(page, checkIn, checkOut);
    await page.getByRole("textbox", { name: "Guests" }).fill("10");

    const bill = ["3 nights₹32,000.00", "Cleaning fee₹1,000.00", "Service fee₹1,650.00"].join("");
    await expect(page.getByRole("main")).toContainText(`${bill}Total₹3,465.00 a head₹34,650.00`);
    await expectAccessible(page);
  },
);

test("paying for an instant booking confirms it", acceptance, async ({ page, market, open }) => {
  const { property, guest } = await listingAndGuest(market);
  const pushToken = `ExponentPushToken[${guest.id}]`;
  await guest.call(registerDevice, { body: { pushToken } });
  const stay = longWeekend(market);
  await open(stayPath(property, stay), guest);

  // Two taps reach the payment sheet.
  await button(page, "Book now").click();
  await button(page, "Pay ₹34,650.00").click();
  await expect(shown(page, /Your dates are held for 1[45]:\d\d/)).toBeVisible();
  await button(page, "Pay successfully").click();
  await expect(heading(page, "You’re going to Moinabad!")).toBeVisible();

  await expect
    .poll(() => market.push.sent(pushToken))
    .toMatchObject([{ title: "Booking confirmed" }]);
  await button(page, "Back").click();
  await expect(button(page, /Mango Grove Farm.+Confirmed/)).toBeVisible();
  await page.getByRole("tab", { name: /Inbox/ }).click();
  await expect(shown(page, "Booking confirmed")).toBeVisible();
  await page.goto(stayPath(property));
  for (const night of datesBetween(stay.checkIn, stay.checkOut)) {
    await expect(await findDay(page, night)).toBeDisabled();
  }
});

test("closing the payment sheet frees the dates", acceptance, async ({ page, market, open }) => {
  const { property, guest } = await listingAndGuest(market);
  await open(stayPath(property, longWeekend(market), "/checkout"), guest);
  const held = page.waitForResponse((reply) => reply.status() === 201);
  await button(page, "Pay ₹34,650.00").click();
  const hold = await (await held).json();

  await button(page, "Fail payment").click();
  await expect(shown(page, "The bank declined this payment")).toBeVisible();
  expect((await reread(guest, hold)).status).toBe("pending_payment");
  await button(page, "Close").click();
  await expect(shown(page, "the dates were released")).toBeVisible();
  expect((await reread(guest, hold)).status).toBe("expired");

  await market.advance(15);
  expect((await reread(guest, hold)).status).toBe("expired");
  const params = { id: property.id };
  expect((await market.anyone.call(getAvailability, { params })).takenNights).toEqual([]);
  await button(page, "Pay ₹34,650.00").click();
  await button(page, "Pay successfully").click();
  await expect(heading(page, "You’re going to Moinabad!")).toBeVisible();
});

test("a newcomer goes from Explore to a confirmed trip", async ({ page, market, open }) => {
  await listingAndGuest(market, { name: "Neem Tree House", town: "Chevella" });
  const { checkIn, checkOut } = longWeekend(market);
  const email = "kiran.journey@example.com";
  await open("/explore?place=Chevella");
  await page.getByRole("link", { name: /Neem Tree House/ }).click();

  await button(page, "Open photo 1 of 5").click();
  await button(page, "Next photo").click();
  await expect(page.getByRole("img", { name: "Photo 2" }).last()).toBeInViewport();
  await button(page, "Close photos").click();

  await button(page, "Book now").click();
  const sheet = page.getByRole("dialog");
  await pickDays(sheet, checkIn, checkOut);
  await button(sheet, "Book now").click();

  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.keyboard.press("Enter");
  const code = page.getByRole("textbox", { name: "6-digit code" });
  await expect(code).toBeVisible();
  await code.fill(newestCode(market.mail.sent(email)));
  await page.getByRole("textbox", { name: /name/i }).fill("Kiran Shah");
  await button(page, "Save and continue").click();

  await expect(button(page, formatDays(checkIn, checkOut))).toBeVisible();
  await page.getByRole("textbox", { name: "Contact phone" }).fill("098765-43210");
  await page.getByRole("textbox", { name: /Note to the owner/ }).fill("We arrive at two.");
  await page.reload();
  await expect(button(page, "Pay ₹34,650.00")).toBeEnabled();
  await expectAccessible(page);
  await button(page, "Pay ₹34,650.00").click();
  await button(page, "Pay successfully").click();

  await expect(heading(page, "You’re going to Chevella!")).toBeVisible();
  await expect(shown(page, "Survey 42, Chilkur Temple Road")).toBeVisible();
  await expect(shown(page, "We arrive at two.")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Add to calendar").click();
  const saving = page.waitForEvent("download");
  await button(page, "Apple, Outlook or another").click();
  const event = await readFile(await (await saving).path(), "utf8");
  expect(event).toContain(`DTSTART:${checkIn.replaceAll("-", "")}T063000Z`);
  expect(event).toContain("LOCATION:Survey 42\\, Chilkur Temple Road");
});

test("a booking can be made by keyboard alone", async ({ page, market, open }) => {
  const { property, guest } = await listingAndGuest(market);
  await open(stayPath(property), guest);
  await enter(page, button(page, "Book now"));
  const sheet = page.getByRole("dialog");
  await enter(page, button(sheet, "Next month"));
  for (const key of ["Tab", "ArrowDown", "Enter", "ArrowRight", "ArrowRight", "Enter"]) {
    await page.keyboard.press(key);
  }
  await enter(page, button(sheet, "Book now"));
  await expect(shown(page, "2 nights")).toBeVisible();
  await enter(page, button(page, /^Pay ₹/));
  await enter(page, button(page, "Pay successfully"));
  await expect(heading(page, "You’re going to Moinabad!")).toBeVisible();
});

test("dates and totals are the same in every time zone", async ({ market, openElsewhere }) => {
  const stay = longWeekend(market);
  const tomorrow = nightsFrom(market, 1).checkIn;
  for (const timezoneId of ["UTC", "Asia/Kolkata", "America/Los_Angeles"]) {
    const { property, guest } = await listingAndGuest(market);
    const page = await openElsewhere(stayPath(property), guest, { timezoneId });
    const firstFree = page.getByRole("button", { name: /^\w{3} \d+ \w{3}, ₹/ }).first();
    await expect(firstFree).toHaveAttribute("data-testid", `day-${tomorrow}`);

    await pickDays(page, stay.checkIn, stay.checkOut);
    await button(page, "Book now").click();
    await button(page, "Pay ₹34,650.00").click();
    await button(page, "Pay successfully").click();
    const trip = page.getByRole("main");
    await expect(trip).toContainText(`Check-in${formatDay(stay.checkIn)}From 12 noon`);
    await expect(trip).toContainText(`Check-out${formatDay(stay.checkOut)}By 10 am`);
    await expect(trip).toContainText(`Cancel by ${formatDay(addDays(stay.checkIn, -7))}, 12 noon`);
  }
});

async function enter(page: Page, control: Locator) {
  await expect(control).toBeEnabled();
  for (let tabs = 0; tabs < 60; tabs++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
  await page.keyboard.press("Enter");
}
