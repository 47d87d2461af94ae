import { saveTripPage } from "@amrai/core/contract/trip-pages";
import type { Locator, Page } from "@playwright/test";
import { book, nightsFrom } from "../../test/support/bookings";
import { publishListing, verifiedOwner } from "../../test/support/listings";
import { signUp } from "../../test/support/people";
import type { BrowserMarketplace } from "./browser-marketplace";
import { button } from "./controls";
import { expect } from "./test";

/** A listing on sale, and a guest who has given us a phone number before. */
export async function listingAndGuest(
  market: BrowserMarketplace,
  listing?: Parameters<typeof publishListing>[2],
) {
  const owner = await verifiedOwner(market);
  const property = await publishListing(market, owner, listing);
  return { owner, property, guest: await signUp(market, { phone: "98765 43210" }) };
}

/** Gives the path that friends open. */
export async function newTripPage(market: BrowserMarketplace) {
  const { property, guest } = await listingAndGuest(market);
  const { id } = await book(market, guest, property, nightsFrom(market, 10));
  const { group } = await guest.call(saveTripPage, {
    params: { id },
    body: { organiserHeads: 1, splitAmong: "booked" },
  });
  return `/trip-pages/${group!.token}`;
}

export const stayPath = ({ id }: { id: string }, choice: object = {}, step = "") =>
  `/stays/${id}${step}?${new URLSearchParams(choice as Record<string, string>)}`;

/** Turns the calendar forward until the date is in view. */
export async function findDay(scope: Page | Locator, date: string) {
  const day = scope.getByTestId(`day-${date}`).filter({ visible: true });
  await expect(scope.getByTestId(/^day-/).filter({ visible: true }).first()).toBeVisible();
  while ((await day.count()) === 0) await button(scope, "Next month").click();
  return day;
}

export async function pickDays(scope: Page | Locator, ...dates: string[]) {
  for (const date of dates) await (await findDay(scope, date)).click();
}
