import type { Page } from "@playwright/test";
import { book, cancel, longWeekend } from "../test/support/bookings";
import { publishListing, verifiedOwner } from "../test/support/listings";
import { signUp, signUpReviewer } from "../test/support/people";
import { button, fill, press } from "./support/controls";
import { expect, shown, test } from "./support/test";

test("a report outlasts closing, a reload and Back", async ({ page, market, open }) => {
  const { name } = await publishListing(market, await verifiedOwner(market), { name: "Neem Farm" });
  await open("/explore", await signUp(market));
  const enter = () => shown(page, name).click();

  await expectKept(page, enter, "Report this listing", { Reason: "The pool has been filled in" });
  await press(page, "Send report");
  await expect(page.getByRole("dialog")).toBeHidden();
  await press(page, "Report this listing");
  await expectTyped(page, { Reason: "" });
});

test("a rejection outlasts closing, a reload and Back", async ({ page, market, open }) => {
  const details = { name: "Tamarind Court", status: "in_review" } as const;
  await publishListing(market, await verifiedOwner(market), details);
  await open("/staff/reviews", await signUpReviewer(market));
  const enter = () => button(page, details.name).click();

  await expectKept(page, enter, "Reject", { Reason: "The photos are too dark" });
  await press(page, "Reject and tell the owner");
  await expect(shown(page, "No listings are waiting")).toBeVisible();
});

test("a search and a refund outlast closing, a reload and Back", async ({ page, market, open }) => {
  const property = await publishListing(market, await verifiedOwner(market));
  const { reference } = await book(market, await signUp(market), property, longWeekend(market));
  await open("/staff?part=search", await signUpReviewer(market));
  const search = { "Reference, email, phone or Razorpay id": reference };
  await fill(page, search);
  await page.reload();
  await expectTyped(page, search);
  await press(page, "Search");
  const enter = () => button(page, reference).click();

  await expectKept(page, enter, "Cancel with a refund", { Refund: "16,500", Reason: "A flood" });
  await expect(button(page, "Cancel and refund ₹16,500.00")).toBeVisible();
});

test("paying by hand outlasts closing, a reload and Back", async ({ page, market, open }) => {
  const guest = await signUp(market);
  const property = await publishListing(market, await verifiedOwner(market));
  market.razorpay.faults.refunds = "refuse";
  await cancel(guest, await book(market, guest, property, longWeekend(market)));
  await market.settle();
  await open("/staff", await signUpReviewer(market));
  const enter = () => press(page, "Open the booking");

  await expectKept(page, enter, "Take over", { Reason: "Razorpay refuses it" });
  await press(page, "Take over ₹34,650.00");
  await expect(page.getByRole("dialog")).toBeHidden();
  await press(page, "Back");
  await expectKept(page, enter, "Record as paid", { "Bank reference": "UTR42", Reason: "By NEFT" });
});

/** Types in a sheet on the screen that `enter` leads to, and leaves it in every way. It ends open. */
async function expectKept(
  page: Page,
  enter: () => Promise<void>,
  opener: string,
  fields: Record<string, string>,
) {
  await enter();
  await press(page, opener);
  await fill(page, fields);
  const waysOut = [
    () => press(page, "Close"),
    () => page.goBack().then(enter),
    () => page.reload(),
  ];
  for (const leave of waysOut) {
    await leave();
    await press(page, opener);
    await expectTyped(page, fields);
  }
}

async function expectTyped(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) {
    await expect(page.getByRole("textbox", { name, exact: true })).toHaveValue(text);
  }
}
