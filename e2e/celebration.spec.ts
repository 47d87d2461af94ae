import { randomUUID } from "node:crypto";
import { addDays, dateInIndia } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import type { Page } from "@playwright/test";
import { publishListing, verifiedOwner } from "../test/support/listings";
import { press } from "./support/controls";
import { newAddress, saveFirstProfile, signInByEmail } from "./support/sign-in";
import { expect, expectAccessible, shown, test } from "./support/test";

test("a new user plans a birthday for 25, from the search to the RSVPs", async ({
  page,
  market,
  open,
  openElsewhere,
}) => {
  test.slow();
  await listVenues(market);
  const date = addDays(dateInIndia(market.clock.now()), 1);
  const [kiran, zoya] = [await openElsewhere("/health/live"), await openElsewhere("/health/live")];

  await test.step("sign up", async () => {
    await open("/");
    await signInByEmail(page, market, newAddress());
    await saveFirstProfile(page, "Riya Sen");
  });

  await test.step("find a day out with music near Hyderabad", async () => {
    await page.getByRole("tab", { name: "Day out" }).click();
    await press(page, /^Search:/);
    await page.getByRole("textbox", { name: "Place" }).fill("Hyderabad");
    await page
      .getByRole("group", { name: "Suggestions" })
      .getByRole("button", { name: /^Hyderabad/ })
      .click();
    await page.getByTestId(`day-${date}`).click();
    await page.getByRole("textbox", { name: "Guests" }).fill("25");
    await press(page, "Search");
    await press(page, /^Filters/);
    await page.getByRole("radio", { name: "Birthday" }).click();
    await page.getByRole("radio", { name: "10 pm" }).click();
    await press(page, "Show places");

    await expect(page.getByRole("link", { name: /Silent Acres/ })).toBeHidden();
    await expect(page.getByRole("link", { name: /Dhol Lawns/ })).toContainText("km from Hyderabad");
    for (const name of venues) await page.getByRole("checkbox", { name: `Save ${name}` }).click();
  });

  await test.step("collect two votes", async () => {
    await page.getByRole("tab", { name: "Wishlist" }).click();
    await press(page, "Decide together");
    await expect(shown(page, "Let your friends choose")).toBeVisible();
    await expectAccessible(page);
    await press(page, "New shortlist");
    await page.getByRole("textbox", { name: "What's the plan?" }).fill("Riya turns 30");
    for (const name of venues) await page.getByRole("checkbox", { name }).click();
    await expectAccessible(page);
    await page.reload();
    await press(page, "Make the shortlist");

    const link = await sharedLink(page, "/shortlists/");
    for (const [name, friend] of Object.entries({ Kiran: kiran, Zoya: zoya })) {
      await friend.goto(link);
      await expect(shown(friend, "₹10,500.00 total · ₹420.00 a head")).toBeVisible();
      await press(friend, "Vote for Dhol Lawns");
      await friend.getByRole("textbox", { name: "Your name" }).fill(name);
      await press(friend, "Add my vote");
      await expect(friend.getByRole("button", { name: "Voted for Dhol Lawns" })).toBeVisible();
    }
    await page.reload();
    await expect(shown(page, "Kiran, Zoya")).toBeVisible();
    await expectAccessible(page);
  });

  await test.step("book the favourite's day slot, with lunch", async () => {
    await page.getByRole("link", { name: /Most votes/ }).click();
    await press(page, "Book now");
    await press(page, /^Add-ons/);
    await page.getByRole("checkbox", { name: /Lunch/ }).click();
    await press(page, /^What's the occasion/);
    await page.getByRole("radio", { name: "Birthday" }).click();
    await page.getByRole("textbox", { name: "Contact phone" }).fill("98765 43210");
    await page.getByRole("checkbox", { name: "My group accepts these rules" }).click();
    await page.reload();
    await press(page, /^Pay.*₹21,000\.00/);
    await press(page, "Pay successfully");
  });

  await test.step("collect RSVPs, and tick off a share", async () => {
    await press(page, /^Invite your group/);
    await page.getByRole("textbox", { name: /UPI ID/ }).fill("riya@okaxis");
    await expectAccessible(page);
    await page.goBack();
    await press(page, /^Invite your group/);
    await press(page, "Make the trip page");

    const link = await sharedLink(page, "/trip-pages/");
    for (const [friend, heads] of [
      [kiran, "3"],
      [zoya, "2"],
    ] as const) {
      await friend.goto(link);
      await press(friend, "Say if you're coming");
      await friend.getByRole("textbox", { name: "People" }).fill(heads);
      await friend.reload();
      await press(friend, "Say if you're coming");
      await press(friend, "Send");
      await expect(shown(friend, `${heads} of you are coming`)).toBeVisible();
    }
    await expect(shown(kiran, "Survey 42")).toBeVisible();
    await expectAccessible(kiran);
    await press(kiran, "Pay Riya ₹2,520.00");
    await expect(kiran.getByRole("img", { name: "UPI QR code" })).toBeVisible();

    await page.reload();
    await expect(shown(page, "6 of 25 said yes")).toBeVisible();
    await page.getByRole("checkbox", { name: "Kiran has settled up" }).click();
    await expect(shown(page, "3 people · Paid")).toBeVisible();
    await expectAccessible(page);
  });

  await test.step("withdraw the link", async () => {
    await press(page, "Withdraw the link");
    await press(page, "Withdraw");
    await expect(shown(page, "The link is withdrawn")).toBeVisible();
    await zoya.reload();
    await expect(shown(zoya, "This link has ended")).toBeVisible();
    await expect(shown(zoya, "Survey 42")).toBeHidden();
  });
});

const venues = ["Dhol Lawns", "Tabla Gardens"];

async function sharedLink(page: Page, path: string) {
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  // Without a share sheet, which a test could not read, the link is copied.
  await page.evaluate(() => delete Navigator.prototype.share);
  await press(page, "Share the link");
  await expect.poll(copied).toContain(path);
  return copied();
}

async function listVenues(market) {
  const owner = await verifiedOwner(market);
  const list = (name: string, price: number, musicUntil: string | null) =>
    publishListing(market, owner, {
      name,
      town: "Shankarpally",
      lat: 17.455,
      lng: 78.131,
      slots: [
        {
          id: randomUUID(),
          name: "Day",
          startTime: "10:00",
          endTime: "18:00",
          weekdayPrice: rupees(price),
          weekendPrice: rupees(price),
          baseGuests: 25,
          maxGuests: 40,
        },
      ],
      addOns: [{ id: randomUUID(), name: "Lunch", price: rupees(400), per: "guest" }],
      partyRules: {
        occasions: ["birthday"],
        musicUntil,
        deposit: 0,
        alcohol: false,
        nonVegetarian: true,
        outsideCaterers: true,
        pets: false,
      },
    });
  await list(venues[0], 9000, "23:00");
  await list(venues[1], 14_000, "22:00");
  await list("Silent Acres", 5000, null);
}
