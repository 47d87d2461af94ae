import * as api from "@amrai/core/contract/bookings";
import { changeRoutes } from "@amrai/core/contract/changes";
import { getHostBooking } from "@amrai/core/contract/earnings";
import { editListing } from "@amrai/core/contract/listings";
import { addDays, after, hourMs, minuteMs } from "@amrai/core/dates";
import { describe, expect, it } from "vitest";
import * as stays from "../../../../test/support/bookings";
import { acceptChange, openBalance, payBalance, propose } from "../../../../test/support/changes";
import { useDesk } from "../../../../test/support/desk";
import { useMarketplace } from "../../../../test/support/marketplace";
import { balances, noticesOf } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);
const desk = useDesk(market);

const weekend = () => stays.longWeekend(market, 20);
const advance = (stay = weekend()) =>
  stays.book(market, scene.guest, scene.property, { ...stay, payNow: "advance" });
const now = (booking) => stays.reread(scene.guest, booking);
const edit = (body) => scene.owner.call(editListing, { params: { id: scene.property.id }, body });
const quote = (query) => market.anyone.call(api.getQuote, { params: scene.property, query });
const minutesBeforeDue = (booking, minutes: number) =>
  stays.advanceTo(market, after(new Date(booking.balanceDueAt), -minutes * minuteMs));

describe("an advance", () => {
  it("is a quarter, rounded up to the rupee, and the rest is due at the first deadline", async () => {
    const { advance: offer, refundSteps } = await quote(weekend());
    const dueAt = refundSteps[0].until;
    expect(offer).toMatchObject({
      amount: 8663_00,
      balance: 25_987_00,
      dueAt,
      refundIfUnpaid: 8663_00,
    });

    const booking = await advance();
    const state = { status: "confirmed", paid: 8663_00, due: 25_987_00, balanceDueAt: dueAt };
    expect(booking).toMatchObject({
      ...state,
      refundSteps: [{ amount: 8663_00 }, { amount: 16_500_00 }],
    });
    expect(await scene.owner.call(getHostBooking, { params: booking })).toMatchObject(state);
    expect(
      market.mail
        .sent(scene.guest.email)
        .map(({ text }) => text)
        .join(),
    ).toMatch(
      /3 nights: ₹32,000.00[^]*Total: ₹34,650.00\nPaid: ₹8,663.00\nStill to pay: ₹25,987.00/,
    );
  });

  it("is what is kept, where that is more", async () => {
    await edit({ policy: "strict" });
    expect((await quote(weekend())).advance).toMatchObject({
      amount: 18_150_00,
      refundIfUnpaid: 0,
    });
  });

  it("is offered until 72 hours before the first deadline, unless the owner has turned it off", async () => {
    const stay = weekend();
    const { dueAt } = (await quote(stay)).advance!;
    await stays.advanceTo(market, after(new Date(dueAt), -72 * hourMs));
    expect((await quote(stay)).advance).not.toBeNull();
    await market.advance(1);
    await expect(advance(stay)).rejects.toMatchObject({ code: "no_advance" });

    await edit({ takesAdvance: false });
    expect((await quote(weekend())).advance).toBeNull();
    await expect(advance()).rejects.toMatchObject({ code: "no_advance" });
  });
});

describe("a balance", () => {
  it("is paid in parts that UPI will carry, and then earns the owner their whole share", async () => {
    await edit({ weekdayPrice: 60_000_00, weekendPrice: 60_000_00 });
    const booking = await advance();
    expect(booking).toMatchObject({ due: 1_42_537_00, balance: { part: 1_00_000_00 } });
    expect(await payBalance(market, scene.guest, booking, 1_00_000_00)).toMatchObject({
      due: 42_537_00,
      balance: { part: null },
    });
    const paidUp = { paid: booking.total, due: 0, balance: null, balanceDueAt: null };
    expect(await payBalance(market, scene.guest, booking)).toMatchObject(paidUp);
    await expect(openBalance(scene.guest, booking)).rejects.toMatchObject({ code: "nothing_due" });

    await stays.completeStay(market, booking);
    expect(await scene.owner.call(getHostBooking, { params: booking })).toMatchObject({
      payout: { amount: 1_62_900_00 },
    });
  });

  it("has one order however often it is asked for, and only at the amount shown", async () => {
    const booking = await advance();
    const taps = await Promise.all([1, 2, 3].map(() => openBalance(scene.guest, booking)));
    expect(new Set(taps.map(({ orderId }) => orderId)).size).toBe(1);
    await expect(
      scene.guest.call(api.createCharge, { params: booking, body: { expectedAmount: 25_000_00 } }),
    ).rejects.toMatchObject({ code: "amount_changed" });
  });

  it("keeps what is still due of a larger payment, and returns the rest outside refundAmount", async () => {
    const booking = await advance();
    const whole = await openBalance(scene.guest, booking);
    await payBalance(market, scene.guest, booking, 5000_00);
    expect(await stays.pay(market, scene.guest, whole)).toMatchObject({
      paid: 34_650_00,
      refundAmount: 0,
      refundStatus: "none",
      refunds: [{ amount: 5000_00 }],
    });
    expect((await stays.cancel(scene.guest, booking)).refundAmount).toBe(34_650_00);
    await market.settle();
    await market.advance(5);
    expect(await balances(market, booking)).toEqual({});
  });

  it("brings three reminders, and then the booking ends as if cancelled just in time", async () => {
    const booking = await advance();
    for (const hours of [73, 72, 48, 24, 3, 1]) await minutesBeforeDue(booking, hours * 60);
    const notices = await noticesOf(market, scene.guest, booking);
    expect(notices.filter((type) => type === "balance_due")).toHaveLength(3);

    await minutesBeforeDue(booking, -6 * 24 * 60);
    expect(await now(booking)).toMatchObject({
      status: "cancelled_by_guest",
      refundAmount: 8663_00,
      due: 0,
      ownerPayout: 0,
    });
  });

  it("left unpaid under the strict policy gives the owner what the policy does", async () => {
    await edit({ policy: "strict" });
    const booking = await advance();
    await minutesBeforeDue(booking, -1);
    expect(await now(booking)).toMatchObject({ refundAmount: 0, ownerPayout: 14_850_00 });
    expect(
      (await quote({ ...weekend(), checkIn: booking.checkIn, checkOut: booking.checkOut })).total,
    ).toBe(34_650_00);
  });

  it("is judged by the clock, however late the sweep", async () => {
    const booking = await advance();
    await minutesBeforeDue(booking, 1);
    market.clock.advanceMinutes(120);
    await expect(openBalance(scene.guest, booking)).rejects.toMatchObject({ code: "too_late" });
    expect((await stays.cancel(scene.guest, booking)).refundAmount).toBe(8663_00);
  });
});

describe("a balance paid at the deadline", () => {
  async function atTheLastMinute() {
    const booking = await advance();
    await minutesBeforeDue(booking, 1);
    return { booking, ...(await openBalance(scene.guest, booking)) };
  }

  it("keeps the stay on its signature, though Razorpay is silent for hours", async () => {
    const { booking, orderId } = await atTheLastMinute();
    const { paymentId, signature } = await market.razorpay.pay(orderId, { webhook: false });
    market.razorpay.faults.down = true;
    expect(
      await scene.guest.call(api.reportPayment, {
        params: booking,
        body: { paymentId, signature },
      }),
    ).toMatchObject({ confirmingPayment: true });
    await market.advance(300);
    market.razorpay.faults.down = false;
    await market.advance(90);
    expect(await now(booking)).toMatchObject({
      status: "confirmed",
      due: 0,
      confirmingPayment: false,
    });
  });

  it.each([
    [25, { status: "confirmed", refunds: [] }],
    [35, { status: "cancelled_by_guest", refundAmount: 8663_00, refunds: [{}, {}] }],
  ])("waits half an hour for a bank that takes %i minutes", async (minutes, outcome) => {
    const { booking, orderId } = await atTheLastMinute();
    const { paymentId } = await market.razorpay.pay(orderId, { outcome: "under_way" });
    await market.advance(minutes);
    await market.razorpay.finishPayment(paymentId, {});
    await market.settle();
    expect(await now(booking)).toMatchObject(outcome);
  });

  it("is found before the booking is cancelled, though no webhook told of a late bank", async () => {
    const booking = await advance();
    await minutesBeforeDue(booking, 180);
    const { orderId } = await openBalance(scene.guest, booking);
    const { paymentId } = await market.razorpay.pay(orderId, { outcome: "failed" });
    await minutesBeforeDue(booking, 1);
    await market.razorpay.finishPayment(paymentId, { webhook: false });
    await market.advance(35);
    expect(await now(booking)).toMatchObject({ status: "confirmed", due: 0 });
  });

  it("has an hour more once payments are back, and the guest is told", async () => {
    const { booking } = await atTheLastMinute();
    const reminders = async () =>
      (await noticesOf(market, scene.guest, booking)).filter((type) => type === "balance_due");
    market.razorpay.faults.down = true;
    await market.advance(600);
    market.razorpay.faults.down = false;
    await market.advance(59);
    expect(await now(booking)).toMatchObject({ status: "confirmed", balance: { part: null } });
    expect(await reminders()).toHaveLength(2);

    await market.advance(1);
    expect(await now(booking)).toMatchObject({
      status: "cancelled_by_guest",
      refundAmount: 8663_00,
    });
  });
});

describe("a balance that an outage leaves unpaid until after check-in", () => {
  it("keeps the stay and goes to staff, until the guest pays it", async () => {
    const booking = await advance();
    await minutesBeforeDue(booking, 1);
    market.razorpay.faults.down = true;
    await stays.advanceTo(market, after(new Date(booking.startsAt), hourMs));
    market.razorpay.faults.down = false;
    for (const minutes of [5, 120]) await market.advance(minutes);
    expect(await now(booking)).toMatchObject({ status: "confirmed", balance: { part: null } });
    expect(await desk.itemsOn(booking)).toMatchObject([{ kind: "payment" }]);
    const reminders = market.mail.sent(scene.guest.email).map(({ text }) => text);
    expect(reminders.join()).toContain("Pay the balance of ₹25,987.00 from your trip.");

    await payBalance(market, scene.guest, booking);
    expect(await desk.itemsOn(booking)).toEqual([]);
    await stays.completeStay(market, booking);
    expect(await now(booking)).toMatchObject({ status: "completed", due: 0, refunds: [] });
  });
});

describe("a balance paid with a change that the owner has yet to answer", () => {
  async function paidWithMove() {
    const booking = await advance();
    await minutesBeforeDue(booking, 120);
    const { id, orderId } = await propose(scene.guest, booking, {
      checkIn: addDays(booking.checkIn, 1),
      checkOut: addDays(booking.checkOut, 1),
    });
    await stays.pay(market, scene.guest, { ...booking, orderId: orderId! });
    return { booking, params: { id } };
  }

  it("keeps the booking past its deadline, for the owner to accept", async () => {
    const { booking, params } = await paidWithMove();
    await market.advance(20 * 60);
    await acceptChange(scene.owner, params);
    expect(await now(booking)).toMatchObject({ status: "confirmed", due: 0, refunds: [] });
  });

  it("can be paid again for an hour if the owner never answers", async () => {
    const { booking } = await paidWithMove();
    await market.advance(24 * 60 + 59);
    expect(await now(booking)).toMatchObject({ change: null, balance: { part: null } });
    await market.advance(1);
    expect((await now(booking)).status).toBe("cancelled_by_guest");
  });

  it("buys no time for a guest who withdraws it", async () => {
    const { booking, params } = await paidWithMove();
    await scene.guest.call(changeRoutes.guest.withdraw, { params });
    expect((await now(booking)).balanceDueAt).toBe(booking.balanceDueAt);
  });
});
