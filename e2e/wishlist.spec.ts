import { listSavedIds } from "@amrai/core/contract/wishlist";
import { publishListing, verifiedOwner } from "../test/support/listings";
import { newestCode, signUp } from "../test/support/people";
import { press } from "./support/controls";
import { signInByEmail } from "./support/sign-in";
import { expect, expectAccessible, shown, test } from "./support/test";

test("a heart waits for sign-in, answers at once, and goes back when the server refuses", async ({
  page,
  market,
  open,
}) => {
  const listing = { name: "Jamun Court", town: "Narsapur" };
  const { id } = await publishListing(market, await verifiedOwner(market), listing);
  const asha = await signUp(market);
  const heart = page.getByRole("checkbox", { name: "Save Jamun Court" });
  const savedIds = async () => (await asha.call(listSavedIds)).ids;

  await open("/explore?place=Narsapur");
  await heart.click();
  await page.getByRole("textbox", { name: "Email" }).fill(asha.email);
  await page.keyboard.press("Enter");
  const code = page.getByRole("textbox", { name: /code/i });
  await code.waitFor();
  await code.fill(newestCode(market.mail.sent(asha.email)));
  await expect(heart).toBeChecked();
  await expect.poll(savedIds).toEqual([id]);

  await page.getByRole("tab", { name: "Wishlist" }).click();
  await expect(page.getByRole("heading", { name: "Wishlist" })).toBeVisible();
  await expect(shown(page, "From ₹8,000.00 a night")).toBeVisible();
  await expectAccessible(page);

  let refuse!: () => void;
  const refusal = new Promise<void>((resolve) => (refuse = resolve));
  const json = { error: { code: "unavailable", message: "Try again." } };
  await page.route(
    `**/v1/wishlist/${id}`,
    (route) => refusal.then(() => route.fulfill({ status: 503, json })),
    { times: 1 },
  );
  await heart.click();
  await expect(heart).not.toBeChecked();
  refuse();
  await expect(heart).toBeChecked();
  await expect(shown(page, "Your wishlist wasn't changed. Try again.")).toBeVisible();

  await heart.click();
  await expect(shown(page, "Nothing saved yet")).toBeVisible();
  expect(await savedIds()).toEqual([]);
});

test("a heart that was left at sign-in does not go to whoever signs in later", async ({
  page,
  market,
  open,
}) => {
  const owner = await verifiedOwner(market);
  await publishListing(market, owner, { name: "Left Farm", town: "Toopran" });
  const { id } = await publishListing(market, owner, { name: "Liked Farm", town: "Toopran" });
  const asha = await signUp(market);

  await open("/explore?place=Toopran");
  await page.getByRole("checkbox", { name: "Save Left Farm" }).click();
  await press(page, "Browse first");
  await page.getByRole("tab", { name: "Profile" }).click();
  await press(page, "Sign in");
  await signInByEmail(page, market, asha.email);
  await page.getByRole("tab", { name: "Explore" }).click();
  await page.getByRole("checkbox", { name: "Save Liked Farm" }).click();
  await expect.poll(async () => (await asha.call(listSavedIds)).ids).toEqual([id]);
});
