import { readFile } from "node:fs/promises";
import { refundAsStaff } from "@amrai/core/contract/staff-actions";
import {
  book,
  cancel,
  completeStay,
  longWeekend,
  reread,
  sendPayouts,
} from "../test/support/bookings";
import { kycForm, publishListing, verifiedOwner } from "../test/support/listings";
import { signUp, signUpReviewer } from "../test/support/people";
import { button, fill, press } from "./support/controls";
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

  await press(page, "Ledger");
  await press(page, "Post a correction");
  await press(page, "A bank's charge");
  await fill(page, { Amount: "5.90", Reason: "The charge for that NEFT" });
  await press(page, "Post the entry");
  await expect(shown(page, "₹34,655.90")).toBeVisible();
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
  await expect(page.getByRole("dialog")).toContainText(/left with\s*₹14,850.00/);
  await press(page, "Cancel and refund ₹16,500.00");
  await expect(shown(page, "Cancelled with a refund of ₹16,500.00")).toBeVisible();
  await expectAccessible(page);
  expect(await reread(guest, booking)).toMatchObject({
    status: "cancelled_by_staff",
    refundAmount: 16_500_00,
  });

  await press(page, "Make another refund");
  await fill(page, { Refund: "500", Reason: "For the taxi" });
  const colleague = await signUpReviewer(market);
  const body = { amount: 1_000_00, expectedRefunded: 16_500_00, reason: "For the trouble" };
  await page.route(
    "**/refund",
    async (overtaken) => {
      await colleague.call(refundAsStaff, { params: { id: booking.id }, body });
      await overtaken.continue();
    },
    { times: 1 },
  );
  await press(page, "Refund ₹500.00");
  await press(page, "Go on all the same");
  await press(page, "Refund ₹500.00");
  await expect(page.getByRole("dialog")).toBeHidden();
  expect((await reread(guest, booking)).refundAmount).toBe(18_000_00);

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
  await button(page, `Open booking ${booking.reference}`).first().click();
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

test("a lost dispute becomes a debt, which a payout made by hand pays off", async ({
  page,
  market,
  open,
}) => {
  const guest = await signUp(market);
  const property = await publishListing(market, await verifiedOwner(market));
  const disputed = await book(market, guest, property, longWeekend(market, 1));
  const next = await book(market, guest, property, longWeekend(market, 8));
  await completeStay(market, disputed);
  await sendPayouts(market);
  const dispute = await market.razorpay.openDispute(disputed.paymentId!, { amount: 4_000_00 });
  await market.settle();
  const sheet = page.getByRole("dialog");
  const show = (name: RegExp) => page.getByRole("radio", { name }).click();
  async function act(action: string, confirmation: string, fields = {}) {
    await press(page, action);
    await fill(page, { Reason: "Agreed by phone", ...fields });
    await press(page, confirmation);
    await expect(sheet).toBeHidden();
  }

  await open("/staff", await signUpReviewer(market));
  await show(/Disputes · 1/);
  await expect(shown(page, /\d days left/)).toBeVisible();
  await press(page, "Open the booking");
  await press(page, "See the evidence");
  await expect(sheet).toContainText(guest.email);

  await market.razorpay.decideDispute(dispute.id, { outcome: "lost" });
  await completeStay(market, next);
  await page.reload();
  await act("Share with the owner", "Share the loss of ₹4,000.00");
  const repayment = { Amount: "600", "Bank reference": "UTR600600" };
  await act("Record repayment", "Record ₹600.00 as received", repayment);
  await press(page, "Back");
  await show(/Debts/);
  await expect(shown(page, "₹3,000.00")).toBeVisible();

  market.razorpay.faults.payouts = "refuse";
  await page.goto(`/staff?open=${next.id}`);
  await act("Hold payout", "Hold ₹26,700.00");
  await press(page, "Release payout");
  await expect(sheet).toContainText("₹3,000.00 is kept back");
  await press(page, "Close");
  await act("Release payout", "Release ₹26,700.00");
  await market.settle();
  await page.reload();
  await act("Take over", "Take over ₹26,700.00");
  await expect(shown(page, "Taken over by you")).toBeVisible();
  await press(page, "Show the account to pay");
  await expect(shown(page, kycForm.bankAccount)).toBeVisible();
  await expectAccessible(page);
  await act("Record as paid", "Record ₹26,700.00 as paid", { "Bank reference": "UTR267000" });
  await expect(shown(page, "₹26,700.00 paid by hand")).toBeVisible();
});
