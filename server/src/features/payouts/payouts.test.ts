import { describe, expect, it } from "vitest";
import { book, completeStay, longWeekend, sendPayouts } from "../../../../test/support/bookings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUpReviewer } from "../../../../test/support/people";
import { balances, noticesOf } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";
import { refundByStaff } from "../bookings/refund-by-staff";
import * as byStaff from "./payouts-by-staff";
import { needsBankDetails } from "./payouts-owed";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);

const share = 29_700_00;
const day = 24 * 60;
const payoutOf = ({ id }) =>
  market.db.selectFrom("payouts").selectAll().where("bookingId", "=", id).executeTakeFirstOrThrow();
const asStaff = async ({ id }) => ({
  id,
  staffId: (await signUpReviewer(market)).id,
  reason: "A complaint",
});

/** A completed stay, and what RazorpayX has been asked to pay since. */
async function earned() {
  const { payouts } = market.razorpay.books;
  const booking = await book(market, scene.guest, scene.property, longWeekend(market, 1));
  await completeStay(market, booking);
  const earlier = payouts.size;
  const transfers = () =>
    [...payouts.values()].slice(earlier).map(({ status, amount }) => [status, amount]);
  return { booking, transfers };
}

it("pays the owner's share after the stay, and keeps their bank details while it could come back", async () => {
  const { booking, transfers } = await earned();
  expect(await payoutOf(booking)).toMatchObject({ status: "scheduled", amount: share });

  await sendPayouts(market);
  expect(await payoutOf(booking)).toMatchObject({
    status: "paid",
    bankReference: expect.any(String),
    sealedBank: null,
  });
  expect(transfers()).toEqual([["processed", share]]);
  expect(await balances(market, booking)).toEqual({
    gateway: 34_650_00,
    bank: -share,
    revenue: -4_950_00,
  });
  expect(await noticesOf(market, scene.owner, booking)).toContain("payout_paid");

  expect(await needsBankDetails(market.db, scene.owner.id, market.clock.now())).toBe(true);
  await market.advance(8 * day);
  expect(await needsBankDetails(market.db, scene.owner.id, market.clock.now())).toBe(false);
});

it("pays once when the reply is lost, even after RazorpayX has forgotten the key", async () => {
  const { booking, transfers } = await earned();
  market.razorpay.webhooks.held = true;
  market.razorpay.faults.loseReplies.add("payout");
  await market.advance(day);
  expect(await payoutOf(booking)).toMatchObject({ status: "processing", gatewayId: null });

  await market.advance(8 * day);
  expect((await payoutOf(booking)).status).toBe("paid");
  expect(transfers()).toEqual([["processed", share]]);
});

it("tries again after a failure and after a reversal", async () => {
  const { booking, transfers } = await earned();
  market.razorpay.faults.payouts = "fail";
  await sendPayouts(market);
  expect((await payoutOf(booking)).status).toBe("failed");

  market.razorpay.faults.payouts = "process";
  await sendPayouts(market);
  await market.razorpay.reversePayout((await payoutOf(booking)).gatewayId!);
  await market.settle();
  expect((await payoutOf(booking)).status).toBe("reversed");
  expect((await balances(market, booking)).owners_owed).toBe(-share);

  await sendPayouts(market);
  expect(transfers().map(([status]) => status)).toEqual(["failed", "reversed", "processed"]);
  expect(await balances(market, booking)).toEqual({
    gateway: 34_650_00,
    bank: -share,
    revenue: -4_950_00,
  });
});

it("waits while new bank details are unverified, and while staff hold it", async () => {
  const { booking, transfers } = await earned();
  const setKyc = (status) =>
    market.db.updateTable("kyc").set({ status }).where("userId", "=", scene.owner.id).execute();
  const request = await asStaff(await payoutOf(booking));

  await setKyc("pending");
  await sendPayouts(market);
  await byStaff.holdPayout(market.deps, request);
  await setKyc("verified");
  await sendPayouts(market);
  expect(transfers()).toEqual([]);

  await byStaff.releasePayout(market.deps, request);
  await sendPayouts(market);
  expect(transfers()).toEqual([["processed", share]]);
});

it("is settled by hand only after a failure, with its retries stopped", async () => {
  const { booking, transfers } = await earned();
  const request = { ...(await asStaff(await payoutOf(booking))), bankReference: "UTR9" };
  await expect(byStaff.takeOverPayout(market.deps, request)).rejects.toMatchObject({
    code: "not_failed",
  });

  market.razorpay.faults.payouts = "refuse";
  await sendPayouts(market);
  await expect(byStaff.settlePayoutByHand(market.deps, request)).rejects.toMatchObject({
    code: "not_taken_over",
  });
  await byStaff.takeOverPayout(market.deps, request);
  market.razorpay.faults.payouts = "process";
  await sendPayouts(market);
  await byStaff.settlePayoutByHand(market.deps, request);
  await sendPayouts(market);

  expect(transfers()).toEqual([]);
  expect(await payoutOf(booking)).toMatchObject({ status: "paid", bankReference: "UTR9" });
  expect((await balances(market, booking)).bank).toBe(-share);
});

describe("a refund by staff", () => {
  const refund = async (booking, amount) =>
    refundByStaff(market.deps, { ...(await asStaff(booking)), amount, expectedRefunded: 0 });

  it("lowers a payout that is still scheduled, once", async () => {
    const { booking, transfers } = await earned();
    await refund(booking, 16_500_00);
    await expect(refund(booking, 16_500_00)).rejects.toMatchObject({ code: "refund_changed" });
    await sendPayouts(market);
    expect(transfers()).toEqual([["processed", 14_850_00]]);
    expect(await balances(market, booking)).toEqual({
      gateway: 18_150_00,
      bank: -14_850_00,
      revenue: -3_300_00,
    });
  });

  it.each([
    [10_000_00, [["processed", share - 9_000_00]]],
    [34_650_00, []],
  ])("of %i paise after the payout is taken from the next one", async (amount, expected) => {
    const first = await earned();
    await sendPayouts(market);
    await refund(first.booking, amount);

    const second = await earned();
    await sendPayouts(market);
    expect(second.transfers()).toEqual(expected);
    expect((await payoutOf(second.booking)).status).toBe("paid");
    expect(Object.keys(await balances(market, first.booking, second.booking)).sort()).toEqual([
      "bank",
      "gateway",
      "revenue",
    ]);
  });
});
