import { endSession } from "@amrai/core/contract/accounts";
import { book, nightsFrom } from "../test/support/bookings";
import { publishListing, verifiedOwner } from "../test/support/listings";
import { signUp } from "../test/support/people";
import { expect, expectAccessible, shown, test } from "./support/test";

test("the app opens on sign-in, and every way onward has an address and a way back", async ({
  page,
  open,
}) => {
  await open("/");
  await page.getByRole("button", { name: "Browse first" }).click();
  await page.getByRole("tab", { name: "Trips" }).click();
  await expect(page).toHaveTitle("Trips · Amrai");
  await expectAccessible(page);

  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page).toHaveURL("/sign-in");
  await page.goBack();
  await expect(shown(page, "All your trips in one place")).toBeVisible();
  await page.goBack();
  await expect(page).toHaveTitle("Explore · Amrai");

  await page.goto("/no/such/page");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page).toHaveURL("/explore");
});

test("Back returns to the same place in a long list", async ({ page, market, open }) => {
  const owner = await verifiedOwner(market);
  for (let number = 1; number <= 30; number++) {
    await publishListing(market, owner, { name: `Orchard ${number}`, town: "Kothapally" });
  }
  await open("/explore?place=Kothapally");
  const card = page.getByRole("link").last();
  const seen = new Set<string>();
  await expect(async () => {
    await card.scrollIntoViewIfNeeded();
    // By name, since the whole text of a card that is leaving the page reads differently.
    const names = page.getByRole("link").getByText(/^Orchard \d+$/);
    for (const name of await names.allTextContents()) seen.add(name);
    expect(seen.size).toBe(30);
  }).toPass({ intervals: [50] });

  const [name] = /Orchard \d+/.exec(await card.innerText())!;
  await card.click();
  await expect(page).toHaveTitle(`${name} · Amrai`);
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("link").getByText(name, { exact: true })).toBeInViewport();
});

test("a session ended elsewhere leaves nothing of the account on the device", async ({
  page,
  market,
  open,
}) => {
  const [guest, owner] = await Promise.all([signUp(market), verifiedOwner(market)]);
  const farm = await publishListing(market, owner, { name: "Jamun House" });
  await book(market, guest, farm, nightsFrom(market, 10));
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await open("/trips", guest);
  await expect.poll(stored).toContain("Jamun House");

  await guest.call(endSession);
  await page.reload();
  await expect(shown(page, "All your trips in one place")).toBeVisible();
  for (const trace of ["Jamun House", guest.email, guest.token]) {
    await expect.poll(stored).not.toContain(trace);
  }
});
