import { readFile } from "node:fs/promises";
import { registerDevice, sendEmailCode } from "@amrai/core/contract/accounts";
import { getAvailability } from "@amrai/core/contract/property-page";
import { addDays, datesBetween } from "@amrai/core/dates";
import { formatDay, formatDays } from "@amrai/core/wording";
import type { Locator, Page } from "@playwright/test";
import { longWeekend, nightsFrom, reread } from "../test/support/bookings";
import { newestCode } from "../test/support/people";
import { button, heading, link } from "./support/controls";
import { newAddress, saveFirstProfile } from "./support/sign-in";
import type { BrowserMarketplace } from "./support/browser-marketplace";
import { findDay, listingAndGuest, pickDays, stayPath } from "./support/stays";
import { expect, expectAccessible, shown, test } from "./support/test";

const acceptance = { tag: "@acceptance" };
const pay = "Pay ₹34,650.00";

// Each time zone books the same stay, and must see the same dates and totals.
test.describe("in UTC", () => {
  test.use({ device: { timezoneId: "UTC" } });

  test("Thursday to Sunday has two weekend nights", acceptance, async ({ page, market, open }) => {
    const { property } = await listingAndGuest(market);
    const { checkIn, checkOut } = longWeekend(market);
    await open(stayPath(property));
    await expectTomorrowFirst(page, market);
    await pickDays(page, checkIn, checkOut);
    await page.getByRole("textbox", { name: "Guests" }).fill("10");

    const bill = ["3 nights₹32,000.00", "Cleaning fee₹1,000.00", "Service fee₹1,650.00"].join("");
    await expect(page.getByRole("main")).toContainText(`${bill}Total₹3,465.00 a head₹34,650.00`);
    await expectAccessible(page);
  });

  test("closing the payment sheet frees the dates", acceptance, async ({ page, market, open }) => {
    const { property, guest } = await listingAndGuest(market);
    const stay = longWeekend(market);
    await open(stayPath(property, stay, "/checkout"), guest);
    const held = page.waitForResponse((reply) => reply.status() === 201);
    await button(page, pay).click();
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
    for (const name of [pay, "Fail payment", "Pay successfully"]) await button(page, name).click();
    await expectConfirmed(page, stay);
  });
});

test.describe("in India", () => {
  test.use({ device: { timezoneId: "Asia/Kolkata" } });

  test("paying for an instant booking confirms it", acceptance, async ({ page, market, open }) => {
    const { property, guest } = await listingAndGuest(market);
    const stay = longWeekend(market);
    const registered = page.waitForResponse(registerDevice.path);
    await open(stayPath(property, stay), guest);
    const { pushToken } = (await registered).request().postDataJSON();

    // Two taps reach the payment sheet.
    await button(page, "Book now").click();
    await button(page, pay).click();
    await expect(shown(page, /Your dates are held · 1[45]:\d\d left/)).toBeVisible();
    await button(page, "Pay successfully").click();
    await expectConfirmed(page, stay);
    await expect
      .poll(() => market.push.sent(pushToken))
      .toMatchObject([{ title: "Booking confirmed" }]);

    await button(page, /Mango Grove Farm/).click();
    await expectTomorrowFirst(page, market);
    for (const night of datesBetween(stay.checkIn, stay.checkOut)) {
      await expect(await findDay(page, night)).toBeDisabled();
    }
    await button(page, "Back").click();
    await expect(heading(page, "Your trip")).toBeVisible();
    await button(page, "Back").click();
    await expect(link(page, /Mango Grove Farm.+Confirmed/)).toBeVisible();
    await page.getByRole("tab", { name: /Inbox/ }).click();
    await expect(shown(page, "Booking confirmed")).toBeVisible();
  });
});

test.describe("in Los Angeles", () => {
  // The usual phone asks for reduced motion, so this is also where sheets rise.
  test.use({ device: { timezoneId: "America/Los_Angeles", reducedMotion: "no-preference" } });

  test("a newcomer goes from Explore to a confirmed trip", async ({ page, market, open }) => {
    await listingAndGuest(market, { name: "Neem Tree House", town: "Chevella" });
    const { checkIn, checkOut } = longWeekend(market);

    await test.step("looks at the photos and the policy without an account", async () => {
      await open("/explore?place=Chevella");
      await page.getByRole("link", { name: /Neem Tree House/ }).click();
      await button(page, "Open photo 1 of 5").click();
      await button(page, "Next photo").click();
      await expect(page.getByRole("img", { name: "Photo 2" }).last()).toBeInViewport();
      await button(page, "Close photos").click();
      await button(page, "Cancellation policy").click();
      await link(page, "Read the full policy").click();
      await expect(shown(page, "at least 14 days before check-in")).toBeVisible();
      await expectAccessible(page);
      await button(page, "Back").click();
    });

    await test.step("chooses dates", async () => {
      await button(page, "Book now").click();
      const sheet = page.getByRole("dialog");
      await expectTomorrowFirst(sheet, market);
      await pickDays(sheet, checkIn, checkOut);
      await button(sheet, "Book now").click();
    });

    await test.step("signs in, past a lost connection, a reload and a wrong code", async () => {
      const email = newAddress();
      await page.route(sendEmailCode.path, (request) => request.abort(), { times: 1 });
      await page.getByRole("textbox", { name: "Email" }).fill(email.toUpperCase());
      await page.keyboard.press("Enter");
      await expect(page.getByRole("alert")).toContainText("We can't reach Amrai");
      await button(page, "Try again").click();
      await expect(shown(page, "Check your email")).toBeVisible();

      await page.reload();
      const code = newestCode(market.mail.sent(email));
      const field = page.getByRole("textbox", { name: "6-digit code" });
      await field.fill(code === "000000" ? "111111" : "000000");
      await expect(page.getByRole("alert")).toContainText("4 tries left");
      await expectAccessible(page);
      await page.keyboard.type(code);
      await saveFirstProfile(page, "Kiran Shah");
    });

    await test.step("finds the dates kept, and what was typed kept over a reload", async () => {
      await expect(button(page, formatDays(checkIn, checkOut))).toBeVisible();
      await page.getByRole("textbox", { name: "Contact phone" }).fill("098765-43210");
      await page.getByRole("textbox", { name: /Note to the owner/ }).fill("We arrive at two.");
      await page.reload();
      await expect(button(page, pay)).toBeEnabled();
      await expectAccessible(page);
    });

    await test.step("pays, and adds the trip to a calendar", async () => {
      await button(page, pay).click();
      await button(page, "Pay successfully").click();
      await expectConfirmed(page, { checkIn, checkOut });
      await expect(shown(page, "Survey 42, Chilkur Temple Road")).toBeVisible();
      await button(page, "Details and timeline").click();
      await expect(shown(page, "We arrive at two.")).toBeVisible();
      await expectAccessible(page);
      await button(page, "Add to calendar").click();
      const saving = page.waitForEvent("download");
      await button(page, "Apple, Outlook or another").click();
      const event = await readFile(await (await saving).path(), "utf8");
      expect(event).toContain(`DTSTART:${checkIn.replaceAll("-", "")}T063000Z`);
      expect(event).toContain("LOCATION:Survey 42\\, Chilkur Temple Road");
    });

    await test.step("finds it under Trips, though that is first opened with no signal", async () => {
      await page.context().setOffline(true);
      await button(page, "Back").click();
      await expect(link(page, /Neem Tree House.+Confirmed/)).toBeVisible();
    });
  });
});

async function expectTomorrowFirst(scope: Page | Locator, market: BrowserMarketplace) {
  const firstFree = button(scope, /^\w{3} \d+ \w{3}, ₹/).first();
  await expect(firstFree).toHaveAttribute("data-testid", `day-${nightsFrom(market, 1).checkIn}`);
}

async function expectConfirmed(page: Page, stay: { checkIn: string; checkOut: string }) {
  await expect(heading(page, /^You're going to/)).toBeVisible();
  const trip = page.getByRole("main");
  await expect(trip).toContainText(`Check-in${formatDay(stay.checkIn)}From 12 noon`);
  await expect(trip).toContainText(`Check-out${formatDay(stay.checkOut)}By 10 am`);
  await expect(trip).toContainText(`Cancel by ${formatDay(addDays(stay.checkIn, -7))}, 12 noon`);
}
