import { getMe } from "@amrai/core/contract/accounts";
import { instantAt } from "@amrai/core/dates";
import type { Page } from "@playwright/test";
import { advanceTo, book, longWeekend, nightsFrom, reread } from "../test/support/bookings";
import { ownedListing } from "../test/support/calendar";
import { signInByText, signUp } from "../test/support/people";
import { joinTeam } from "../test/support/teams";
import { sidewaysOverflow } from "./screens/in-page";
import { devices } from "./screens/view";
import { phone } from "./support/chromium";
import { button, heading, press, tick } from "./support/controls";
import { listingAndGuest, stayPath } from "./support/stays";
import { expect, expectAccessible, shown, test } from "./support/test";

test("the language follows the device, changes in place, and follows the account", async ({
  page,
  market,
  open,
  openElsewhere,
}) => {
  const hindiFiles: string[] = [];
  page.on("request", (request) => {
    if (/app-words|devanagari/.test(request.url())) hindiFiles.push(request.url());
  });
  const asha = await signUp(market);
  await open("/profile", asha);
  await page.getByRole("button", { name: "Language" }).click();
  await expectAccessible(page);
  expect(hindiFiles).toEqual([]);
  await page.getByRole("radio", { name: "हिन्दी" }).click();
  await expect(shown(page, "नाम और फ़ोन")).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "hi-IN");
  expect(hindiFiles.join()).toContain("app-words");
  await expect.poll(async () => (await asha.call(getMe)).language).toBe("hi");
  await expect(shown(await openElsewhere("/profile", asha), "नाम और फ़ोन")).toBeVisible();

  const visitor = await openElsewhere("/sign-in", undefined, { ...phone, locale: "hi-IN" });
  await visitor.getByRole("textbox").fill("ravi@example.com");
  await visitor.getByRole("button", { name: "भाषा" }).click();
  await visitor.getByRole("radio", { name: "English" }).click();
  await expect(shown(visitor, "Browse first")).toBeVisible();
  await expect(visitor.getByRole("textbox")).toHaveValue("ravi@example.com");
  await visitor.reload();
  await expect(shown(visitor, "Browse first")).toBeVisible();

  const worker = await (await page.request.get("/sw.js")).text();
  expect(worker).not.toMatch(/app-words-\w+\.js|devanagari-\d/);
});

test.describe("on a small phone that is set to Hindi", () => {
  test.use({ device: { locale: "hi-IN", viewport: devices.phone } });

  test("a guest books, and the server's words follow a change to English", async ({
    page,
    market,
    open,
  }) => {
    const { property, guest } = await listingAndGuest(market);
    await open(stayPath(property, longWeekend(market)), guest);
    await press(page, "अभी बुक करें");
    await expect(button(page, "₹34,650.00 पेमेंट करें")).toBeEnabled();
    await expectToFit(page);
    await press(page, "₹34,650.00 पेमेंट करें");
    await press(page, "Pay successfully");
    await expect(heading(page, /की ट्रिप पक्की/)).toBeVisible();
    await press(page, /^कीमत और पेमेंट/);
    await expect(shown(page, "सफ़ाई फ़ीस")).toBeVisible();
    await expectToFit(page);
    await press(page, "वापस");
    await openTab(page, "इनबॉक्स");
    await expect(shown(page, "बुकिंग कन्फ़र्म हो गई")).toBeVisible();

    await openTab(page, "प्रोफ़ाइल");
    await button(page, "भाषा").click();
    await page.getByRole("radio", { name: "English" }).click();
    await openTab(page, "Inbox");
    await shown(page, "Booking confirmed").click();
    await press(page, /^Price and payment/);
    await expect(shown(page, "Cleaning fee")).toBeVisible();
    await expect(shown(page, /\p{Script=Devanagari}/u)).toBeHidden();
  });

  test("an owner accepts a request and blocks a date", async ({ page, market, open }) => {
    const { owner, property, entries } = await ownedListing(market, { instantBook: false });
    const guest = await signUp(market);
    const request = await book(market, guest, property, longWeekend(market));
    await open("/host", owner);
    await button(page, /^1 रिक्वेस्ट/).click();
    await press(page, "मंज़ूर करें");
    await expect(shown(page, "बुकिंग कन्फ़र्म हो गई है।")).toBeVisible();
    expect((await reread(guest, request)).status).toBe("confirmed");

    const night = nightsFrom(market, 1).checkIn;
    await press(page, "वापस");
    await openTab(page, "कैलेंडर");
    await page.getByTestId(`day-${night}`).click();
    await expectToFit(page);
    await press(page, "ब्लॉक करें");
    await expect(page.getByTestId(`day-${night}`)).toHaveAccessibleName(/ब्लॉक$/);
    await expect.poll(entries).toContain(`blocked ${night} ${night}`);
  });

  test("a caretaker sees guests in and out", async ({ page, market, open }) => {
    const { owner, property } = await ownedListing(market);
    const caretaker = await joinTeam(owner, property, "caretaker", await signInByText(market));
    const guest = await signUp(market, { name: "Asha Rao" });
    const stay = await book(market, guest, property, { ...nightsFrom(market, 2, 1), guests: 8 });

    await advanceTo(market, instantAt(stay.checkIn, "11:50"));
    await open("/host/gate", caretaker);
    await expect(heading(page, "आज आ रहे हैं")).toBeVisible();
    await expect(page.getByRole("group", { name: "Asha Rao" })).toContainText(
      /दोपहर\s12\sबजे.*8 लोग/,
    );
    await expect(button(page, "Asha को कॉल करें")).toBeVisible();
    await tick(page, "मेहमान आ गए");
    await tick(page, "आईडी देख लीं");
    await expectToFit(page);

    await advanceTo(market, stay.endsAt);
    await page.reload();
    await tick(page, "मेहमान चले गए");
  });
});

const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

async function expectToFit(page: Page) {
  expect(await page.evaluate(sidewaysOverflow)).toEqual([]);
}
