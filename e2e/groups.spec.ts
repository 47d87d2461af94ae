import { createShortlist } from "@amrai/core/contract/shortlists";
import type { Page } from "@playwright/test";
import { nightsFrom } from "../test/support/bookings";
import { button, press } from "./support/controls";
import { listingAndGuest, newTripPage } from "./support/stays";
import { expect, shown, test } from "./support/test";

test("a voter's name outlasts closing its sheet, Back and a reload", async ({ page, market }) => {
  const { property, guest } = await listingAndGuest(market, { name: "Jamun Court" });
  const { token } = await guest.call(createShortlist, {
    body: { title: "Holi", ...nightsFrom(market, 10), guests: 8, propertyIds: [property.id] },
  });

  await nameDespiteLeaving(page, `/shortlists/${token}`, "Vote for Jamun Court");
  await press(page, "Add my vote");
  await expect(button(page, "Voted for Jamun Court")).toBeVisible();
  await expect(shown(page, "Kiran Kumar Rao")).toBeVisible();
});

test("a name on a trip page outlasts closing its sheet, Back and a reload", async ({
  page,
  market,
}) => {
  await nameDespiteLeaving(page, await newTripPage(market), "Say if you're coming");
  await press(page, "Send");
  await expect(shown(page, "Kiran Kumar Rao (you)")).toBeVisible();
});

/** Types a name one word at a time, and leaves its sheet in another way after each. */
async function nameDespiteLeaving(page: Page, link: string, opener: string) {
  const leavings = {
    Kiran: () => press(page, "Close"),
    "Kiran Kumar": () => page.goBack().then(() => page.goForward()),
    "Kiran Kumar Rao": () => page.reload(),
  };
  const field = page.getByRole("textbox", { name: "Your name" });
  await page.goto("/explore");
  await page.goto(link);
  await press(page, opener);
  for (const [typed, leave] of Object.entries(leavings)) {
    await field.fill(typed);
    await leave();
    await press(page, opener);
    await expect(field).toHaveValue(typed);
  }
}
