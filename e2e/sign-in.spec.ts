import { createGoogleSession } from "@amrai/core/contract/accounts";
import { saveProperty } from "@amrai/core/contract/wishlist";
import type { Page } from "@playwright/test";
import { book, cancel, nightsFrom } from "../test/support/bookings";
import { publishListing, verifiedOwner } from "../test/support/listings";
import { signInByText, signUp } from "../test/support/people";
import { button, fill, press } from "./support/controls";
import { enterCode, newAddress, saveFirstProfile, signInByEmail } from "./support/sign-in";
import { expect, expectAccessible, shown, test } from "./support/test";

const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

test(
  "a new user signs in by code, gives a name, and finds an empty app",
  { tag: "@acceptance" },
  async ({ page, market, open }) => {
    await open("/");
    await expect(page.getByRole("button", { name: "Continue with Google" })).toBeVisible();
    await expectAccessible(page);
    await page.getByRole("textbox", { name: "Email" }).fill("nisha@");
    await page.reload();
    await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue("nisha@");
    await signInByEmail(page, market, newAddress());

    await expect(page.getByRole("heading", { name: "Welcome to Amrai" })).toBeVisible();
    await expect(page.getByRole("tab", { name: "Explore" })).toBeHidden();
    await expectAccessible(page);
    await page.getByRole("textbox", { name: "Full name" }).fill("Nisha Verma");
    await page.reload();
    await button(page, "Save and continue").click();

    await expect(page.getByRole("tab", { name: "Explore", selected: true })).toBeVisible();
    await openTab(page, "Wishlist");
    await expect(shown(page, "Nothing saved yet")).toBeVisible();
    await openTab(page, "Trips");
    await expect(shown(page, "No upcoming trips")).toBeVisible();
  },
);

test("two people sign in with Google on one device, and the second sees nothing of the first", async ({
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
  // Google is not the authority for this address, so linking it takes our code, once.
  await signInWithGoogle(page, first.email);
  await enterCode(page, () => market.mail.sent(first.email));
  await expect(page.getByRole("textbox", { name: "Full name" })).toHaveValue("Farida Khan");
  const body = { idToken: await market.google.signToken({ email: first.email }) };
  expect((await market.anyone.call(createGoogleSession, { body })).session).not.toBeNull();

  await page.getByRole("textbox", { name: "Mobile number" }).fill("97000 11122");
  await button(page, "Back").click();
  for (const tab of ["Wishlist", "Trips", "Inbox"]) {
    await openTab(page, tab);
    await expect(page.getByRole("main").getByText(property.name).first()).toBeVisible();
  }
  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(saved).toContain(trip.id);

  await openTab(page, "Profile");
  await button(page, "Sign out").click();
  await expect(page).toHaveURL("/explore");
  await expect
    .poll(saved)
    .not.toMatch(new RegExp([first.id, first.email, "Farida", "97000", trip.id].join("|")));

  await openTab(page, "Trips");
  await button(page, "Sign in").click();
  const gmail = newAddress("gmail.com");
  await signInWithGoogle(page, gmail);
  await expect(page.getByRole("textbox", { name: "Mobile number" })).toHaveValue("");
  await saveFirstProfile(page, "Gopal Iyer");
  expect(market.mail.sent(gmail)).toEqual([]);
  const emptyTabs = {
    Trips: "No upcoming trips",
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

test("a number that has been quiet for months also needs the name on its account", async ({
  market,
  open,
}) => {
  const { mobile } = await signInByText(market);
  await market.db
    .updateTable("signInWays")
    .set({ provedAt: new Date(0) })
    .execute();
  const page = await open("/profile/details");
  await fill(page, { "Email or mobile number": mobile });
  await press(page, "Text me a code");
  await enterCode(page, () => market.sms.sent(mobile));

  await fill(page, { "First name": "Raju" });
  await press(page, "Sign in");
  await expect(shown(page, "That isn't the name on this account.")).toBeVisible();
  await fill(page, { "First name": "Ramu" });
  await page.route("**/mobile-sessions", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await press(page, "Sign in");
  await expect(page.getByText(/We can't reach Amrai/)).toBeVisible();
  await press(page, "Sign in");
  await expect(page.getByRole("textbox", { name: "Full name" })).toHaveValue("Ramu Yadav");
});

async function signInWithGoogle(page: Page, email: string) {
  await button(page, "Continue with Google").click();
  await page.getByRole("textbox", { name: "Google account" }).fill(email);
  await button(page, "Use this account").click();
}
