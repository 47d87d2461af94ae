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
  await expect(shown(page, "Cancelled and refunded ₹16,500.00")).toBeVisible();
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
});
