import { randomUUID } from "node:crypto";
import { approveKyc, submitKyc } from "@amrai/core/contract/kyc";
import { addDays, dateInIndia, monthStart, weekdayOf } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import { formatMonth, monthName } from "@amrai/core/wording";
import type { Page } from "@playwright/test";
import { daySlot, ownedListing } from "../test/support/calendar";
import { kycForm, listingForm, plainPhoto, publishListing } from "../test/support/listings";
import { standInForShortLinks } from "../test/support/loopback";
import { signUp, signUpReviewer } from "../test/support/people";
import { approveCase, openCase } from "./support/become-a-host";
import { button, chooseFiles, fill, press } from "./support/controls";
import { pickDays, stayPath } from "./support/stays";
import { expect, expectAccessible, shown, test } from "./support/test";

const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });
const tick = (page: Page, name: string) => page.getByRole("checkbox", { name }).click();

test("an owner's season, discount, times and evening reach guests", async ({
  page,
  market,
  open,
  openElsewhere,
}) => {
  const { owner, property } = await ownedListing(market, { slots: [daySlot], town: "Chevella" });
  const today = dateInIndia(market.clock.now());
  const month = monthStart(today, 9);
  const monday = addDays(month, (8 - weekdayOf(month)) % 7);
  await open(`/host/listings/${property.id}`, owner);

  await press(page, /^How you sell/);
  await press(page, /^Celebrations/);
  await press(page, /^Long-stay discounts/);
  await press(page, "Add a discount");
  await press(page, "Save");
  await press(page, /^Check-in and check-out/);
  await press(page, /^Check-in from/);
  await page.getByRole("radio", { name: "2 pm", exact: true }).click();
  await press(page, "Save");

  await press(page, /^Slots/);
  await expect(shown(page, "A booking takes that night off sale")).toBeVisible();
  await press(page, "Add an evening slot");
  await press(page, "Save");
  await expect(shown(page, "7 pm – 8 am next day")).toBeVisible();
  await press(page, "Back");

  await press(page, /^Add-ons/);
  await press(page, "Lunch");
  await fill(page, { Price: "450", "Menu or description (optional)": "Biryani and dal." });
  await press(page, "Save");
  await expect(shown(page, "₹450.00 per guest")).toBeVisible();
  await press(page, "Back");

  await press(page, /^Seasons/);
  await press(page, "Diwali");
  await press(page, /^First night/);
  await press(page, formatMonth(today));
  await page
    .getByRole("radio", { name: monthName(month) })
    .first()
    .click();
  await pickDays(page, monday);
  await press(page, /^Last night/);
  await pickDays(page, addDays(monday, 3));
  await fill(page, { "Price per night": "24,000", "Evening price": "20k" });
  await expectAccessible(page);
  await press(page, "Save");
  await expect(shown(page, "₹24,000.00 a night · At least 2 nights")).toBeVisible();

  const dates = { checkIn: monday, checkOut: addDays(monday, 3) };
  const guest = await openElsewhere(stayPath(property, dates), await signUp(market));
  await press(guest, /^Add-ons/);
  for (const words of ["−₹7,200.00", "₹69,090.00", "Check in from 2 pm", "Biryani and dal."]) {
    await expect(shown(guest, words)).toBeVisible();
  }
  await guest.getByRole("radio", { name: "Day", exact: true }).click();
  await expect(guest.getByTestId(`day-${monday}`)).toHaveAccessibleName(/₹15,000.00/);

  await guest.goto(`/explore?place=Chevella&guests=25&${new URLSearchParams(dates)}`);
  await press(guest, "See days and evenings");
  await tick(guest, "Evening");
  await guest.getByRole("link", { name: /₹27,300.00/ }).click();
  await expect(shown(guest, "Evening · 40 guests · 7 pm – 8 am next day")).toBeVisible();
  await press(guest, "Book now");
  await expect(field(guest, "Contact phone")).toBeVisible();
  await expect(button(guest, /^Add-ons.*Lunch/)).toHaveCount(0);
});

test("a listing with a proof submits itself after KYC, and its owner sees how it does", async ({
  page,
  context,
  market,
  open,
  openElsewhere,
}) => {
  const owner = await signUp(market);
  const file = await plainPhoto();
  const addOns = [
    { id: randomUUID(), name: "Bonfire", price: rupees(1200), per: "booking" as const },
  ];
  const { id, name } = await publishListing(market, owner, {
    status: "draft",
    name: "Jamun Ridge",
    addOns,
  });
  await owner.call(submitKyc, { body: kycForm, file });

  await open(`/host/listings/${id}/add-ons`, owner);
  await press(page, /^Bonfire/);
  await chooseFiles(page, "Choose a photo", [file]);
  await expect(button(page, "Remove the photo")).toBeVisible();
  await page.goto(`/host/listings/${id}`);
  await press(page, "Add a proof");
  await chooseFiles(page, "Choose a photo of it", [file]);
  await press(page, "Done");
  await press(page, "Submit for review");
  await page.getByRole("switch", { name: "Submit it for me" }).click();
  await expect(page.getByRole("switch", { name: "Submit it for me" })).toBeChecked();

  const reviewer = await signUpReviewer(market);
  await reviewer.call(approveKyc, { params: { id: owner.id }, body: { version: 1 } });
  await market.advance(1);
  const desk = await openElsewhere("/staff/reviews", reviewer);
  await openCase(desk, "listings", name);
  await press(desk, "Show the proof");
  await tick(desk, "It names this owner and this place");
  await approveCase(desk);
  await Promise.all([desk.waitForResponse(/\/views$/), desk.goto(`/stays/${id}`)]);
  await expect(shown(desk, "proof that the place is theirs to let")).toBeVisible();
  await press(desk, /^Add-ons/);
  await expect(button(desk, "Enlarge the photo of Bonfire")).toBeVisible();

  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.reload();
  await press(page, /^Why am I not booked/);
  await expect(shown(page, /^1\s*Views$/)).toBeVisible();
  await expect(shown(page, "You have 5 photos.")).toBeVisible();
  await expectAccessible(page);
  await press(page, "Share my listing");
  await expect(shown(page, "Link copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(`/stays/${id}`);
});

test("a second farm starts as a copy, and its PIN, link or phone says where it is", async ({
  page,
  context,
  market,
  open,
}) => {
  const { owner } = await ownedListing(market);
  const shortener = await standInForShortLinks(market.deps, { "/gate123": "/maps?q=18.75,73.41" });
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 18.7546, longitude: 73.4062, accuracy: 10 });
  await open("/host/listings/new", owner);
  await press(page, `Copy ${listingForm.name}`);
  await expect(field(page, "Description")).toHaveValue(listingForm.description);
  await fill(page, { "Property name": "Lake Orchard" });
  await press(page, "Next");

  await fill(page, {
    "Street address": "Plot 9, Lake Road",
    "Town or village": "Lonavala",
    "PIN code": "410 401",
  });
  await expect(field(page, "District")).toHaveValue("Pune");
  await press(page, "I'm here now");
  await expect(field(page, "Coordinates")).toHaveValue("18.7546, 73.4062");
  await fill(page, { Coordinates: "Our gate https://maps.app.goo.gl/gate123" });
  await expect(field(page, "Coordinates")).toHaveValue("18.75, 73.41");
  shortener.close();
  await press(page, "Save and exit");
  await expect(shown(page, "Lonavala, Maharashtra")).toBeVisible();
  await expect(shown(page, "₹8,000.00 · ₹12,000.00 at weekends")).toBeVisible();
});
