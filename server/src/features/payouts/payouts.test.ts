import { approveKyc, changeBankDetails, getKycCase } from "@amrai/core/contract/kyc";
import { describe, expect, it } from "vitest";
import { book, completeStay, longWeekend, sendPayouts } from "../../../../test/support/bookings";
import { useDesk } from "../../../../test/support/desk";
import { useMarketplace } from "../../../../test/support/marketplace";
import { freshCode, signUpReviewer } from "../../../../test/support/people";
import { balances, noticesOf } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";
import { refundByStaff } from "../bookings/refund-by-staff";
import * as byStaff from "./hold-payout";
import { needsBankDetails } from "./payouts-owed";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);
const desk = useDesk(market);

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
  expect(await payoutOf(booking)).toMatchObject({ status: "processing" });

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
  await market.razorpay.reversePayout((await desk.caseOf(booking)).payout.gatewayId);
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

it("goes as soon as a corrected bank account is verified, and can't be retried before", async () => {
  const { booking, transfers } = await earned();
  market.razorpay.faults.payouts = "refuse";
  for (let round = 0; round < 3; round++) await sendPayouts(market);
  market.razorpay.faults.payouts = "process";
  const bank = { bankHolder: "Meera Reddy", bankAccount: "30012345678", ifsc: "SBIN0004321" };
  const code = await freshCode(market, scene.owner);
  await scene.owner.call(changeBankDetails, { body: { ...bank, code } });

  const { id } = await payoutOf(booking);
  await expect(desk.act({ name: "retryPayout", id })).rejects.toMatchObject({ status: 409 });
  expect((await desk.caseOf(booking)).log).toEqual([]);
  const failures = (await noticesOf(market, scene.owner, booking)).filter((it) =>
    /failed/.test(it),
  );
  expect(failures).toHaveLength(1);

  const params = { id: scene.owner.id };
  const { version } = await desk.staff.call(getKycCase, { params });
  await desk.staff.call(approveKyc, { params, body: { version } });
  await market.settle();
  expect(transfers()).toEqual([["processing", share]]);
});

it("waits while its listing is suspended, whether it was scheduled before or after", async () => {
  const later = await book(market, scene.guest, scene.property, longWeekend(market, 8));
  const { booking, transfers } = await earned();
  await desk.act({ name: "suspendListing", id: scene.property.id });
  const atStake = await desk.attention("suspension");
  expect(atStake.map(({ bookingId }) => bookingId).sort()).toEqual([later.id, null].sort());

  await completeStay(market, later);
  await sendPayouts(market);
  const { id } = await payoutOf(booking);
  await expect(desk.act({ name: "releasePayout", id })).rejects.toMatchObject({ code: "held" });
  expect(await desk.itemsOn(later)).toMatchObject([{ title: "A payout is held", amount: share }]);
  expect(transfers()).toEqual([]);

  await desk.act((await desk.attention("suspension"))[0].actions[0]);
  await market.settle();
  expect(transfers()).toHaveLength(2);
  expect(await desk.attention("suspension")).toEqual([]);
});

describe("without blaming the owner's bank details", () => {
  async function sentWith(faults: object) {
    const { booking, transfers } = await earned();
    Object.assign(market.razorpay.faults, faults);
    await sendPayouts(market);
    const story = async () =>
      (await desk.itemsOn(booking)).flatMap(({ details }) => details).join();
    const isBlamed = async () =>
      (await noticesOf(market, scene.owner, booking)).includes("payout_failed");
    return { booking, transfers, story, isBlamed };
  }

  it("goes by NEFT where the account takes no IMPS", async () => {
    const { transfers, isBlamed } = await sentWith({ payouts: "refuse_imps" });
    await market.advance(3);
    expect(transfers().map(([status]) => status)).toEqual(["failed", "processed"]);
    expect(await isBlamed()).toBe(false);
  });

  it.each([
    [{ payouts: "queue" }, /short of money/],
    [{ payouts: "await_approval" }, /approve it in RazorpayX/],
    [{ setup: "wrong_address" }, /Our own set-up is at fault/],
  ])("shows staff %o at once, and goes once that is mended", async (faults, words) => {
    const { transfers, story, isBlamed } = await sentWith(faults);
    expect(await story()).toMatch(words);
    Object.assign(market.razorpay.faults, { payouts: "process", setup: "right" });
    await sendPayouts(market);
    expect(transfers()).toEqual([["processed", share]]);
    expect([await story(), await isBlamed()]).toEqual(["", false]);
  });

  it.each(["queue", "await_approval"])(
    "is held once a person stops it in the %s",
    async (payouts) => {
      const { booking, transfers, isBlamed } = await sentWith({ payouts });
      await market.razorpay.stopPayout((await desk.caseOf(booking)).payout.gatewayId);
      market.razorpay.faults.payouts = "process";
      for (let round = 0; round < 3; round++) await sendPayouts(market);
      expect(transfers()).toHaveLength(1);
      expect(await isBlamed()).toBe(false);

      await desk.act(await desk.offered(booking, "releasePayout"));
      await sendPayouts(market);
      expect(transfers()[1]).toEqual(["processed", share]);
    },
  );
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
