import { acceptRequest } from "@amrai/core/contract/booking-answers";
import { saveProperty } from "@amrai/core/contract/wishlist";
import type { Page } from "@playwright/test";
import { book, nightsFrom } from "../test/support/bookings";
import { listingForm, publishListing, verifiedOwner } from "../test/support/listings";
import { signUp } from "../test/support/people";
import { listingAndGuest, newTripPage } from "./support/stays";
import { expect, expectAccessible, shown, test } from "./support/test";

const banner = "You're offline";

const saved = (page: Page) => page.evaluate(() => localStorage.getItem("amrai.replies") ?? "");

test.describe("with the service worker", () => {
  test.use({ device: { serviceWorkers: "allow" } });

  test(
    "the wishlist and a trip's directions open after a cold start with no network",
    { tag: "@acceptance" },
    async ({ context, market, open }) => {
      const [guest, owner] = await Promise.all([signUp(market), verifiedOwner(market)]);
      const description = "A stone house under a banyan, a long way from any phone mast.";
      const liked = await publishListing(market, owner, { name: "Banyan Hollow", description });
      const booked = await publishListing(market, owner, { name: "Tamarind Court" });
      await guest.call(saveProperty, { params: { id: liked.id } });
      await book(market, guest, booked, nightsFrom(market, 10));

      // Only the lists are opened while there is signal.
      const earlier = await open("/explore", guest);
      await expect(earlier.getByRole("link").first()).toBeVisible();
      await earlier.getByRole("tab", { name: "Wishlist" }).click();
      await expect.poll(() => saved(earlier)).toContain(description);
      await earlier.getByRole("tab", { name: "Trips" }).click();
      await expect.poll(() => saved(earlier)).toContain(listingForm.directions);
      await earlier.waitForFunction(() => navigator.serviceWorker.controller);
      await earlier.close();

      await context.setOffline(true);
      const page = await context.newPage();
      await page.goto("/wishlist");
      await expect(shown(page, "Banyan Hollow")).toBeVisible();
      await expect(shown(page, banner)).toBeVisible();
      await expectAccessible(page);

      await shown(page, "Banyan Hollow").click();
      await expect(shown(page, description)).toBeVisible();
      await expect(page.getByRole("button", { name: "Book now" })).toBeDisabled();

      await page.goto("/explore");
      await expect(page.getByRole("link").first()).toBeVisible();
      await page.getByRole("tab", { name: "Trips" }).click();
      await shown(page, "Tamarind Court").click();
      await expect(shown(page, listingForm.directions)).toBeVisible();

      await page.goto("/inbox");
      await expect(shown(page, "No connection")).toBeVisible();
      await context.setOffline(false);
      await expect(shown(page, /confirmed/)).toBeVisible();
      await expect(shown(page, banner)).toBeHidden();
    },
  );
});

test("a server in trouble offers another try, and one out of reach signs nobody out", async ({
  page,
  market,
  open,
}) => {
  const [guest, owner] = await Promise.all([signUp(market), verifiedOwner(market)]);
  const farm = await publishListing(market, owner, { name: "Neem Tree Farm" });
  await book(market, guest, farm, nightsFrom(market, 10));

  await page.route("**/v1/**", (route) => route.fulfill({ status: 503, body: "Unavailable" }));
  await open("/trips", guest);
  await expect(shown(page, "That didn't load")).toBeVisible();
  await page.unrouteAll();
  await page.getByRole("button", { name: "Try again" }).click();
  await expect.poll(() => saved(page)).toContain("Neem Tree Farm");

  await page.route(/\/(v1|health)\//, (route) => route.abort());
  await page.reload();
  await expect(shown(page, banner)).toBeVisible();
  await expect(shown(page, "Neem Tree Farm")).toBeVisible();
});

test("a request that was accepted has its directions saved as soon as Trips shows it", async ({
  page,
  context,
  market,
  open,
}) => {
  const { owner, property, guest } = await listingAndGuest(market, { instantBook: false });
  const { id } = await book(market, guest, property, nightsFrom(market, 2));
  await open(`/trips/${id}`, guest);
  await expect.poll(() => saved(page)).toContain('"requested"');
  await page.goto("about:blank");
  await owner.call(acceptRequest, { params: { id }, body: {} });

  await page.goto("/trips");
  await expect.poll(() => saved(page)).toContain(listingForm.directions);
  await context.setOffline(true);
  await shown(page, property.name).click();
  await expect(shown(page, listingForm.directions)).toBeVisible();
});

test("a friend who has only looked at a trip page keeps its directions", async ({
  page,
  market,
}) => {
  await page.goto(await newTripPage(market));
  await expect.poll(() => saved(page)).toContain(listingForm.directions);

  await page.route("**/v1/**", (route) => route.abort());
  await page.reload();
  await expect(shown(page, listingForm.directions)).toBeVisible();
});
