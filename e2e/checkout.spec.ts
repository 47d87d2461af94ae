import { randomUUID } from "node:crypto";
import { listTrips } from "@amrai/core/contract/bookings";
import { setNightPrices } from "@amrai/core/contract/calendar";
import { editListing } from "@amrai/core/contract/listings";
import { rupees } from "@amrai/core/money";
import type { Locator, Page } from "@playwright/test";
import { longWeekend, reread } from "../test/support/bookings";
import { button, heading, link } from "./support/controls";
import { listingAndGuest, stayPath } from "./support/stays";
import { expect, shown, test } from "./support/test";

test("a payment outlasts a new price, a lost reply, a released hold and a slow bank", async ({
  page,
  market,
  open,
}) => {
  const { property, guest, owner } = await listingAndGuest(market);
  const stay = longWeekend(market);
  await open(stayPath(property, stay, "/checkout"), guest);
  await expect(button(page, "Pay ₹34,650.00")).toBeEnabled();

  const body = { from: stay.checkIn, to: stay.checkIn, price: rupees(10_000) };
  await owner.call(setNightPrices, { params: { id: property.id }, body });
  await button(page, "Pay ₹34,650.00").click();
  await expect(shown(page, "The price has changed")).toBeVisible();
  expect((await guest.call(listTrips)).items).toEqual([]);

  await page.route("**/v1/bookings", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, "Pay ₹36,750.00").click();
  await expect(heading(page, "Your dates are on hold")).toBeVisible();
  expect((await guest.call(listTrips)).items).toHaveLength(1);

  await button(page, "Release these dates").click();
  await expect(heading(page, "These dates were released")).toBeVisible();
  expect((await guest.call(listTrips)).items).toEqual([]);
  for (const name of ["Book again", "Book now", "Pay ₹36,750.00"]) await button(page, name).click();
  await expect(button(page, "Leave pending")).toBeVisible();

  // The app is closed with the sheet open, and the hold is found again in Trips and on the page.
  await page.goto("/trips");
  await expect(link(page, /Awaiting payment/)).toBeVisible();
  await page.goto(stayPath(property, stay));
  await button(page, "Finish paying").click();
  await button(page, "Pay ₹36,750.00").click();
  await button(page, "Leave pending").click();
  await expect(heading(page, "Confirming your payment")).toBeVisible();
  await page.reload();
  await expect(heading(page, "Confirming your payment")).toBeVisible();

  const { items } = await guest.call(listTrips);
  const { payments } = market.razorpay.order((await reread(guest, items[0]!)).orderId);
  await market.razorpay.finishPayment(payments[0]!.id);
  await market.settle();
  await expect(heading(page, "You're going to Moinabad!")).toBeVisible();
});

test("a party is requested with its add-ons and rules, and withdrawn for a full refund", async ({
  page,
  market,
  open,
}) => {
  const { owner, property, guest } = await listingAndGuest(market, {
    instantBook: false,
    policy: "strict",
    maxVisitors: 20,
    visitorFee: rupees(200),
    addOns: [{ id: randomUUID(), name: "Lunch", price: rupees(400), per: "guest" }],
    partyRules: {
      occasions: ["birthday"],
      musicUntil: "22:00",
      alcohol: false,
      nonVegetarian: true,
      outsideCaterers: true,
      pets: false,
      deposit: rupees(5000),
    },
  });
  await open(stayPath(property, longWeekend(market)), guest);
  await page.getByRole("textbox", { name: "Day visitors" }).fill("5");
  await button(page, "Request to book").click();

  const lunch = page.getByRole("checkbox", { name: /Lunch/ });
  await expect(button(page, "Pay ₹35,700.00")).toBeVisible();
  await button(page, /^Add-ons/).click();
  await expect(lunch).not.toBeChecked();
  await lunch.click();
  await expect(page).toHaveURL(/addOns=/);
  await page.goBack();
  await expect(page).toHaveURL(new RegExp(`${property.id}\\?.*addOns=`));
  await button(page, "Request to book").click();
  await expect(lunch).toBeChecked();
  await button(page, "Just a getaway").click();
  await page.getByRole("radio", { name: "Birthday" }).click();
  await button(page, "Pay ₹42,000.00").click();
  await expect(shown(page, "Accept the party rules to book.")).toBeInViewport();
  const accepted = page.getByRole("checkbox", { name: "My group accepts these rules" });
  await accepted.click();
  const partyRules = { ...property.partyRules!, deposit: rupees(50_000) };
  await owner.call(editListing, { params: { id: property.id }, body: { partyRules } });
  await button(page, "Pay ₹42,000.00").click();
  await expect(shown(page, "has just changed the party rules")).toBeVisible();
  await expect(shown(page, "₹50,000.00")).toBeVisible();
  await expect(accepted).not.toBeChecked();
  await accepted.click();
  await button(page, "Pay ₹42,000.00").click();
  await button(page, "Pay successfully").click();
  await expect(heading(page, "Your request is with the owner")).toBeVisible();
  await button(page, "Details and timeline").click();
  await expect(page.getByRole("main")).toContainText("OccasionBirthday");
  await expect(page.getByRole("main")).not.toContainText(property.address);

  await button(page, "Withdraw request").click();
  await expect(page.getByRole("dialog")).toContainText("Your refund₹42,000.00");
  await button(page, "Yes, withdraw it").click();
  await expect(heading(page, "You withdrew this request")).toBeVisible();
  await expect(shown(page, "Refund pending")).toBeInViewport();
});

test("a booking can be made by keyboard alone, and Back skips its pages", async ({
  page,
  market,
  open,
}) => {
  const { guest } = await listingAndGuest(market, { name: "Peepal Porch" });
  await open("/explore?place=Peepal", guest);
  await enter(page, page.getByRole("link", { name: /Peepal Porch/ }));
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
  await expect(heading(page, "You're going to Moinabad!")).toBeVisible();

  await expect(page).toHaveURL(/\/trips\/.+/);
  await page.goBack();
  await expect(link(page, /Peepal Porch.+Confirmed/)).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL("/explore?place=Peepal");
  await expect(page.getByRole("link", { name: /Peepal Porch/ })).toBeVisible();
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
