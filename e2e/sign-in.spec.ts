import { createGoogleSession, sendEmailCode } from "@amrai/core/contract/accounts";
import { saveProperty } from "@amrai/core/contract/wishlist";
import type { Page } from "@playwright/test";
import { book, cancel, longWeekend, nightsFrom } from "../test/support/bookings";
import { publishListing, verifiedOwner } from "../test/support/listings";
import { newestCode, signUp } from "../test/support/people";
import { enterCode, newAddress, saveFirstProfile, signInByEmail } from "./sign-in-steps";
import { expect, expectAccessible, shown, test } from "./support/test";

const press = (page: Page, name: string) => page.getByRole("button", { name }).click();
const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

test(
  "a new user signs in by code, gives a name, and finds an empty app",
  { tag: "@acceptance" },
  async ({ page, market, open }) => {
    await open("/");
    await expect(page.getByRole("button", { name: "Continue with Google" })).toBeVisible();
    await expectAccessible(page);
    await signInByEmail(page, market, newAddress());

    await expect(page.getByRole("heading", { name: "Welcome to Amrai" })).toBeVisible();
    await expect(page.getByRole("tab", { name: "Explore" })).toBeHidden();
    await expectAccessible(page);
    await saveFirstProfile(page, "Nisha Verma");

    await expect(page.getByRole("tab", { name: "Explore", selected: true })).toBeVisible();
    await openTab(page, "Wishlist");
    await expect(shown(page, "Nothing saved yet")).toBeVisible();
    await openTab(page, "Trips");
    await expect(shown(page, "No trips yet")).toBeVisible();
  },
);

test("signing in from a shared link outlasts a lost connection, a reload and a wrong code, and keeps the dates", async ({
  page,
  market,
  open,
}) => {
  const { id } = await publishListing(market, await verifiedOwner(market));
  const { email } = await signUp(market);
  const { checkIn, checkOut } = longWeekend(market);
  await open(`/stays/${id}?checkIn=${checkIn}&checkOut=${checkOut}&guests=10`);
  await expect(shown(page, "₹34,650.00")).toBeVisible();
  await press(page, "Book now");

  await page.route(sendEmailCode.path, (request) => request.abort(), { times: 1 });
  await page.getByRole("textbox", { name: "Email" }).fill(email.toUpperCase());
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toContainText("We can’t reach Amrai");
  await press(page, "Try again");
  await expect(shown(page, "Check your email")).toBeVisible();

  await page.reload();
  const code = newestCode(market.mail.sent(email));
  const field = page.getByRole("textbox", { name: "6-digit code" });
  await field.pressSequentially(code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toContainText("4 tries left");
  await expectAccessible(page);
  await page.keyboard.type(code);

  await expect(page.getByRole("button", { name: /Pay.*₹34,650\.00/ })).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/checkout\\?.*checkIn=${checkIn}`));
});

test("Google signs a Gmail user straight in, and links any other address by our code", async ({
  page,
  market,
  open,
}) => {
  async function withGoogle(email: string) {
    await openTab(page, "Profile");
    await press(page, "Sign in");
    await press(page, "Continue with Google");
    await page.getByRole("textbox", { name: "Google account" }).fill(email);
    await press(page, "Use this account");
  }
  const gmail = newAddress("gmail.com");
  await open("/");
  await press(page, "Browse first");
  await withGoogle(gmail);
  await saveFirstProfile(page, "Kiran Das");
  await expect(shown(page, gmail)).toBeVisible();
  expect(market.mail.sent(gmail)).toEqual([]);

  await press(page, "Sign out");
  await expect(page).toHaveURL("/explore");
  const { email } = await signUp(market, { name: "Dev Malhotra" });
  await withGoogle(email);
  await enterCode(page, () => market.mail.sent(email));
  await expect(shown(page, "Dev Malhotra")).toBeVisible();

  const body = { idToken: await market.google.signToken({ email }) };
  expect((await market.anyone.call(createGoogleSession, { body })).session).not.toBeNull();
});

test("a second person on the same device sees nothing of the first", async ({
  page,
  market,
  open,
}) => {
  const first = await signUp(market, { name: "Farida Khan" });
  const property = await publishListing(market, await verifiedOwner(market), {
    name: "Hidden Well Farm",
  });
  const trip = await book(market, first, property, nightsFrom(market, 12));
  await first.call(saveProperty, { params: { id: property.id } });
  await open("/profile/details");
  await signInByEmail(page, market, first.email);
  await page.getByRole("textbox", { name: "Mobile number" }).fill("97000 11122");
  await press(page, "Back");
  for (const tab of ["Wishlist", "Trips", "Inbox"]) {
    await openTab(page, tab);
    await expect(page.getByRole("main").getByText(property.name).first()).toBeVisible();
  }
  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(saved).toContain(trip.id);

  await openTab(page, "Profile");
  await press(page, "Sign out");
  await expect
    .poll(saved)
    .not.toMatch(new RegExp([first.id, first.email, "Farida", "97000", trip.id].join("|")));

  await openTab(page, "Trips");
  await press(page, "Sign in");
  await signInByEmail(page, market, newAddress());
  await expect(page.getByRole("textbox", { name: "Mobile number" })).toHaveValue("");
  await saveFirstProfile(page, "Gopal Iyer");
  const emptyTabs = {
    Trips: "No trips yet",
    Wishlist: "Nothing saved yet",
    Inbox: "Nothing here yet",
  };
  for (const [tab, words] of Object.entries(emptyTabs)) {
    await openTab(page, tab);
    await expect(shown(page, words)).toBeVisible();
  }

  await cancel(first, trip);
  await market.settle();
  expect(JSON.stringify(market.push.sent())).not.toContain(property.name);
});
