import { getDashboard, getHostBooking, listHostBookings } from "@amrai/core/contract/earnings";
import { findBookings, listAttention } from "@amrai/core/contract/staff";
import { getPayoutAccount, previewStaffRefund } from "@amrai/core/contract/staff-money";
import { expect, it } from "vitest";
import * as stays from "../../../../test/support/bookings";
import { byHand, useDesk } from "../../../../test/support/desk";
import { kycForm, publishListing } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);
const desk = useDesk(market);

const book = (daysAhead = 1, property = scene.property) =>
  stays.book(market, scene.guest, property, stays.longWeekend(market, daysAhead));

const refund = ({ id }, amount: number, expectedRefunded = 0) =>
  desk.act({ name: "refundAsStaff", id }, { amount, expectedRefunded });

const preview = ({ id }, amount: number) =>
  desk.staff.call(previewStaffRefund, { params: { id }, query: { amount } });

const asOwner = ({ id }) => scene.owner.call(getHostBooking, { params: { id } });

it("finds a booking by its listing's landline, and gives staff that number", async () => {
  const contactPhone = "+914023456789";
  const booking = await book(1, await publishListing(market, scene.owner, { contactPhone }));
  const found = await desk.staff.call(findBookings, { query: { q: "040 2345 6789" } });
  expect(found.items).toMatchObject([{ id: booking.id }]);
  expect((await desk.caseOf(booking)).listingPhone).toBe(contactPhone);
});

it("says beforehand what a cancellation leaves the owner, after a loss that Amrai bore", async () => {
  const booking = await book();
  expect(await preview(booking, 16_500_00)).toEqual({ ownerPayout: 14_850_00, ownerOwes: 0 });
  await market.razorpay.refundInDashboard(booking.paymentId!, { amount: 5_000_00 });
  await market.settle();
  await desk.act(await desk.offered(booking, "absorbLoss"));

  expect((await preview(booking, 29_650_00)).ownerPayout).toBe(0);
  expect((await preview(booking, 10_000_00)).ownerPayout).toBe(20_700_00);
  await refund(booking, 10_000_00, 5_000_00);
  expect((await desk.caseOf(booking)).ownerPayout).toBe(20_700_00);
});

it("shows a debt before it is made, on the list of debts, and on the owner's next payout", async () => {
  const [paid, next] = [await book(1), await book(8)];
  await stays.completeStay(market, paid);
  await stays.sendPayouts(market);
  expect(await preview(paid, 4_000_00)).toEqual({ ownerPayout: 26_100_00, ownerOwes: 3_600_00 });
  await refund(paid, 4_000_00);

  const debt = { kind: "debt", bookingId: paid.id, amount: 3_600_00 };
  const debts = await desk.staff.call(listAttention, { query: { kind: ["debt"] } });
  expect(debts.items).toMatchObject([debt]);
  expect((await desk.caseOf(paid)).decisions).toMatchObject([debt]);
  await stays.completeStay(market, next);
  expect((await desk.caseOf(next)).decisions).toEqual([]);
  expect((await asOwner(next)).payout).toMatchObject({ amount: 29_700_00, afterDebt: 26_100_00 });
});

it("gives a dispute's deadline and evidence, tells the owner why they wait, and then asks who bears it", async () => {
  const booking = await book();
  await stays.completeStay(market, booking);
  const { id } = await market.razorpay.openDispute(booking.paymentId!);
  await market.settle();

  const { disputes, evidence } = await desk.caseOf(booking);
  expect(disputes).toMatchObject([{ id, status: "open", amount: 34_650_00 }]);
  expect(await desk.attention("dispute")).toMatchObject([{ deadline: disputes[0].respondBy }]);
  const found = await desk.staff.call(findBookings, { query: { q: id } });
  expect(found.items).toMatchObject([{ id: booking.id }]);
  const words = evidence.flatMap(({ lines }) => lines).join("\n");
  for (const fact of [
    scene.guest.email,
    booking.reference,
    booking.paymentId!,
    "168 hours",
    "Completed",
  ]) {
    expect(words).toContain(fact);
  }
  expect((await asOwner(booking)).payout).toMatchObject({ stops: ["dispute"] });
  expect((await scene.owner.call(getDashboard)).heldPayouts).toBe(29_700_00);
  const history = await scene.owner.call(listHostBookings, { query: { tab: "past" } });
  expect(history.items).toMatchObject([{ payoutHeld: true }]);

  await market.razorpay.decideDispute(id, { outcome: "lost" });
  await market.settle();
  const [loss] = (await desk.caseOf(booking)).decisions;
  await desk.act(loss.actions.find(({ name }) => name === "absorbLoss"));
  expect((await scene.owner.call(getDashboard)).heldPayouts).toBe(0);
});

it("shows the whole account only for a payout that has failed, and logs who looked", async () => {
  await stays.sendPayouts(market);
  const booking = await book();
  await stays.completeStay(market, booking);
  const { id } = (await desk.caseOf(booking)).payout!;
  const account = () => desk.staff.call(getPayoutAccount, { params: { id } });
  await expect(account()).rejects.toMatchObject({ code: "not_payable" });

  market.razorpay.faults.payouts = "fail";
  await stays.sendPayouts(market);
  await desk.act({ name: "takeOverPayout", id });
  expect(await account()).toMatchObject({ accountNumber: kycForm.bankAccount, ifsc: kycForm.ifsc });
  expect((await desk.caseOf(booking)).log.map(({ action }) => action)).toContain(
    "Opened the owner's bank account",
  );
  await desk.act({ name: "settlePayout", id }, byHand());
  await expect(account()).rejects.toMatchObject({ code: "not_payable" });
});
