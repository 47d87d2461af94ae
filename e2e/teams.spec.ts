import { instantAt } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import type { Page } from "@playwright/test";
import { wholeListing } from "../test/furnished/details";
import { advanceTo, book, nightsFrom } from "../test/support/bookings";
import { publishListing, verifiedOwner } from "../test/support/listings";
import { newestCode, signUp } from "../test/support/people";
import { button, fill, heading, press, tick } from "./support/controls";
import { enterCode, saveFirstProfile } from "./support/sign-in";
import { expect, expectAccessible, shown, test } from "./support/test";

const buffet = {
  id: "add00000-0000-4000-8000-000000000002",
  name: "Lunch buffet",
  price: rupees(450),
  per: "guest",
} as const;

async function askForText(page: Page, typed: string) {
  await fill(page, { "Email or mobile number": typed });
  await press(page, "Text me a code");
}

test("a caretaker with only a mobile goes from the invitation to a guest's departure", async ({
  page,
  market,
  open,
  openElsewhere,
}) => {
  test.slow();
  const texts = () => market.sms.sent("+919700012345");
  const owner = await verifiedOwner(market, { name: "Meera Reddy" });
  const addOns = [...wholeListing.addOns, buffet];
  const { partyRules } = wholeListing;
  const property = await publishListing(market, owner, { name: "Jamun Court", partyRules, addOns });
  const stay = await book(market, await signUp(market, { name: "Asha Rao" }), property, {
    ...nightsFrom(market, 2, 1),
    guests: 8,
    occasion: "birthday",
    acceptsRules: true,
    addOnIds: addOns.map(({ id }) => id),
  });

  await open(`/host/listings/${property.id}`, owner);
  await press(page, /^Team/);
  await press(page, "Invite someone");
  await press(page, "Make the link");
  // Keeps the address that WhatsApp would be opened at, and opens nothing.
  await page.evaluate("window.open = (url) => void (window.opened = url); undefined");
  await press(page, "Send on WhatsApp");
  const message = new URL(await page.evaluate<string>("window.opened")).searchParams.get("text")!;

  const phone = await openElsewhere(/http\S+/.exec(message)![0]);
  await expect(heading(phone, "You are invited to be a caretaker")).toBeVisible();
  await press(phone, "Sign in to join");
  await askForText(phone, "097000 12345");
  await enterCode(phone, texts);
  await saveFirstProfile(phone, "Ramu Yadav");
  await press(phone, "Join the team");

  const card = phone.getByRole("group", { name: "Asha Rao" });
  for (const fact of ["12 noon", "8 people", "Birthday", "Bonfire", "Lunch buffet for 8"]) {
    await expect(card).toContainText(fact);
  }
  expect((await card.innerText()).match(/₹\S+/g)).toEqual(["₹5,000.00"]);
  await expect(phone.getByRole("tab")).toHaveText(["Today", "Profile"]);
  await expect(button(card, "Call")).toBeHidden();

  await advanceTo(market, instantAt(stay.checkIn, "11:50"));
  expect(texts()[0]!.text).toContain("guests arrive at Jamun Court");
  await phone.goto(market.url);
  await expect(heading(phone, "Arriving today")).toBeVisible();
  await expect(button(card, "Call Asha")).toBeVisible();
  await tick(phone, "Guests arrived");
  // The second half of a double click must not take the tick away again.
  await phone.mouse.down({ clickCount: 2 });
  await phone.mouse.up({ clickCount: 2 });
  await tick(phone, "IDs seen");
  await expect(phone.getByRole("checkbox", { checked: true })).toHaveCount(2);
  await expectAccessible(phone);
  await page.goto("/host");
  await expect(button(page, /Asha Rao.*Lunch buffet.*IDs seen/)).toBeVisible();

  await advanceTo(market, stay.endsAt);
  await phone.getByRole("tab", { name: "Profile" }).click();
  await press(phone, "Sign out");
  await expect(phone.getByRole("tab", { name: "Explore" })).toBeVisible();
  await phone.goto(market.url);
  await askForText(phone, "9700012345");
  await enterCode(phone, texts);
  await tick(phone, "Guests left");
  await page.goto(`/host/bookings/${stay.id}`);
  await expect(shown(page, "Guests left")).toBeVisible();
  await expect(shown(page, "Noted by Ramu Yadav")).toBeVisible();

  await page.goto(`/host/listings/${property.id}/team`);
  await expect(shown(page, "+91 97000 12345")).toBeVisible();
  await press(page, "Remove Ramu Yadav");
  await press(page, "Remove");
  await expect(heading(page, "Run it together")).toBeVisible();
  await phone.reload();
  await expect(heading(phone, "You are in no team now")).toBeVisible();
});

test("someone who came in by Apple adds a mobile, swaps the relay address and unlinks Apple", async ({
  page,
  market,
  open,
}) => {
  const way = (name: string) => page.getByRole("group", { name });
  const codeTo = (address: string) =>
    page.getByRole("textbox", { name: `Code sent to ${address}` });
  await open("/profile/sign-in");
  await press(page, "Continue with Apple");
  await page.getByRole("switch", { name: "Hide my email" }).click();
  await press(page, "Use this account");
  await saveFirstProfile(page, "Usha Iyer");
  const [relay] = /\S+@privaterelay.appleid.com/.exec(await way("Email").innerText())!;

  await press(page, "Add a mobile number");
  await fill(page, { "Indian mobile number": "97000 54321" });
  await press(page, "Text me a code");
  await codeTo("+91 97000 54321").waitFor();
  await codeTo("+91 97000 54321").fill(newestCode(market.sms.sent("+919700054321")));
  await expect(way("Mobile")).toContainText("+91 97000 54321");
  await expectAccessible(page);

  await button(way("Email"), "Change").click();
  await fill(page, { "New email": "usha@example.com" });
  await press(page, "Email me a code");
  await codeTo(relay).waitFor();
  for (const address of ["usha@example.com", relay]) {
    await codeTo(address).fill(newestCode(market.mail.sent(address)));
  }
  await expect(way("Email")).toContainText("usha@example.com");

  await button(way("Apple"), "Remove").click();
  await press(page, "Yes, remove it");
  await expect(button(page, "Continue with Apple")).toBeVisible();
  await market.settle();
  expect(market.apple.revoked).toHaveLength(1);

  await button(way("Email"), "Remove").click();
  await press(page, "Email me a code");
  await codeTo("usha@example.com").waitFor();
  await codeTo("usha@example.com").fill(newestCode(market.mail.sent("usha@example.com")));
  await press(page, "Remove my email");
  await expect(button(page, "Add an email")).toBeVisible();
  await expect(button(way("Mobile"), "Remove")).toBeHidden();
  await page.goto("/host/listings/new");
  await expect(heading(page, "Add an email first")).toBeVisible();
});
