import { readFile } from "node:fs/promises";
import { book, cancel, longWeekend, reread } from "../test/support/bookings";
import { publishListing, verifiedOwner } from "../test/support/listings";
import { signUp, signUpReviewer } from "../test/support/people";
import { fill, press } from "./support/controls";
import { expect, expectAccessible, shown, test } from "./support/test";

test("staff clear a stuck refund, and find it in the ledger", async ({ page, market, open }) => {
  const guest = await signUp(market);
  const booking = await book(
    market,
    guest,
    await publishListing(market, await verifiedOwner(market)),
    longWeekend(market),
  );
  market.razorpay.faults.refunds = "refuse";
  await cancel(guest, booking);
  await market.settle();
  market.razorpay.faults.refunds = "process";

  await open("/staff", await signUpReviewer(market));
  await expect(shown(page, "A refund has failed")).toBeVisible();
  await expectAccessible(page);
  await press(page, "Take over");
  await fill(page, { Reason: "Razorpay keeps refusing it" });
  await expect(page.getByRole("dialog")).toContainText(`Booking ${booking.reference}`);
  await press(page, "Take over ₹34,650.00");
  await expect(shown(page, "A refund is to be paid by hand")).toBeVisible();
  await press(page, "Record as paid");
  await fill(page, { "Bank reference": "HDFCN52027010712", Reason: "Paid by NEFT" });
  await press(page, "Record ₹34,650.00 as paid");
  await expect(shown(page, "Nothing needs attention")).toBeVisible();
  expect(await reread(guest, booking)).toMatchObject({
    refundStatus: "done",
    refunds: [{ bankReference: "HDFCN52027010712" }],
  });

  await press(page, "Download the ledger");
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Download")]);
  expect(await readFile(await download.path(), "utf8")).toContain(
    `Refund paid by hand,${booking.reference}`,
  );
});

test("staff find a booking by email, cancel it with a chosen refund, and suspend its listing", async ({
  page,
  market,
  open,
}) => {
  const guest = await signUp(market);
  const owner = await verifiedOwner(market);
  const property = await publishListing(market, owner);
  const booking = await book(market, guest, property, longWeekend(market));

  await open("/staff?part=search", await signUpReviewer(market));
  await fill(page, { "Reference, email, phone or Razorpay id": guest.email });
  await press(page, "Search");
  await shown(page, property.name).click();
  await press(page, "Cancel with a refund");
  await fill(page, { Refund: "Rs. 16,500/-", Reason: "The road is flooded" });
  await press(page, "Cancel and refund ₹16,500.00");
  await expect(shown(page, "Cancelled with a refund of ₹16,500.00")).toBeVisible();
  await expectAccessible(page);
  expect(await reread(guest, booking)).toMatchObject({
    status: "cancelled_by_staff",
    refundAmount: 16_500_00,
  });

  await press(page, "Back");
  await page.getByRole("radio", { name: "Listings" }).click();
  await fill(page, { "Listing's name or owner's email": owner.email });
  await press(page, "Search");
  await press(page, "Suspend listing");
  await fill(page, { Reason: "Closed until the road is mended" });
  await press(page, "Suspend and tell the owner");
  await expect(page.getByRole("button", { name: "Lift suspension" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("tab", { name: "Log" }).click();
  await expect(shown(page, "“Closed until the road is mended”")).toBeVisible();
  await expectAccessible(page);
  await press(page, `Open booking ${booking.reference}`);
  await expect(shown(page, guest.email)).toBeVisible();
});

test("at a desktop, a second refund is told from the one that failed", async ({
  page,
  market,
  open,
}) => {
  const guest = await signUp(market);
  const property = await publishListing(market, await verifiedOwner(market), { policy: "strict" });
  const booking = await book(market, guest, property, longWeekend(market));
  market.razorpay.faults.refunds = "refuse";
  await cancel(guest, booking);
  await market.settle();
  market.razorpay.faults.refunds = "process";

  await page.setViewportSize({ width: 1280, height: 800 });
  await open("/staff/reviews", await signUpReviewer(market));
  await expect(shown(page, "No listings are waiting")).toBeVisible();
  await expect(shown(page, "Choose one to review")).toBeHidden();
  await page.getByRole("tab", { name: "Attention" }).click();
  await expect(shown(page, "No booking open")).toBeVisible();
  await press(page, "Open the booking");
  await expect(shown(page, "Refund failed")).toBeVisible();
  await expect(shown(page, "A refund has failed")).toBeVisible();
  await page.goBack();
  await expect(shown(page, "No booking open")).toBeVisible();
  await page.goForward();

  await press(page, "Make another refund");
  await expect(page.getByRole("dialog")).toContainText("This one is paid on top of it");
  await press(page, "Close");
  await page.getByRole("button", { name: "Retry now" }).last().click();
  await fill(page, { Reason: "The balance is topped up" });
  await press(page, "Retry ₹16,500.00");
  await expect(shown(page, "Retried the refund")).toBeVisible();
  await market.settle();
  await market.advance(3);
  expect(await reread(guest, booking)).toMatchObject({
    refundStatus: "done",
    refundAmount: 16_500_00,
  });
});
