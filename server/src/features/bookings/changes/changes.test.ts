import { randomUUID } from "node:crypto";
import * as api from "@amrai/core/contract/bookings";
import { renewCalendarExport } from "@amrai/core/contract/calendar-sync";
import { changeRoutes, listWaitingChanges } from "@amrai/core/contract/changes";
import { getToday } from "@amrai/core/contract/diary";
import { getHostBooking } from "@amrai/core/contract/earnings";
import { editListing } from "@amrai/core/contract/listings";
import { deleteMe, downloadMyData } from "@amrai/core/contract/privacy";
import { getAvailability } from "@amrai/core/contract/property-page";
import { addDays, after, datesBetween, hourMs } from "@amrai/core/dates";
import { describe, expect, it } from "vitest";
import * as stays from "../../../../../test/support/bookings";
import { daySlot } from "../../../../../test/support/calendar";
import {
  acceptChange,
  change,
  changeRequest,
  payBalance,
  propose,
} from "../../../../../test/support/changes";
import { useMarketplace } from "../../../../../test/support/marketplace";
import { signUp } from "../../../../../test/support/people";
import { balances, noticesOf } from "../../../../../test/support/records";
import { useScene } from "../../../../../test/support/scene";
import { findTraces } from "../../../../../test/support/traces";

const cake = { id: randomUUID(), name: "Cake", price: 2000_00, per: "booking" } as const;
const market = useMarketplace({ frozen: true });
const scene = useScene(market, { addOns: [cake], slots: [daySlot] });

const book = (more = {}) =>
  stays.book(market, scene.guest, scene.property, { ...stays.longWeekend(market, 12), ...more });
const now = (booking) => stays.reread(scene.guest, booking);
const edit = (body) => scene.owner.call(editListing, { params: scene.property, body });
const moved = ({ checkIn, checkOut }, days = 7) => ({
  checkIn: addDays(checkIn, days),
  checkOut: addDays(checkOut, days),
});
const nightsOf = ({ checkIn, checkOut }) => datesBetween(checkIn, checkOut);
const takenNights = async () =>
  (await market.anyone.call(getAvailability, { params: scene.property })).takenNights;
const hoursBefore = (booking, hours: number) =>
  stays.advanceTo(market, after(new Date(booking.startsAt), -hours * hourMs));

/** A move with two more guests, paid for and waiting for the owner. */
async function paidProposal() {
  const booking = await book();
  const proposal = await propose(scene.guest, booking, { ...moved(booking), guests: 12 });
  await stays.pay(market, scene.guest, { ...booking, orderId: proposal.orderId! });
  return { booking, params: { id: proposal.id } };
}

describe("a change that only adds", () => {
  it("is made as soon as it is paid for, and both sides get the new bill", async () => {
    const booking = await book();
    const { orderId, quote } = await propose(scene.guest, booking, { guests: 12 });
    expect(quote).toMatchObject({
      total: 37_800_00,
      difference: 3150_00,
      payNow: 3150_00,
      needsAnswer: false,
    });
    expect(await now(booking)).toMatchObject({
      guests: 10,
      change: { status: "awaiting_payment" },
    });

    expect(await stays.pay(market, scene.guest, { ...booking, orderId })).toMatchObject({
      reference: booking.reference,
      guests: 12,
      total: 37_800_00,
      paid: 37_800_00,
      ownerPayout: 32_400_00,
      balanceDueAt: null,
      change: null,
      pastChanges: [{ status: "made", before: { guests: 10 }, after: { guests: 12 } }],
    });
    for (const { email } of [scene.guest, scene.owner]) {
      const { text } = market.mail
        .sent(email)
        .find(({ subject }) => subject === "Booking changed")!;
      expect(text).toMatch(/Guests: 10 → 12[^]*2 extra guests: ₹3,000.00[^]*Total: ₹37,800.00/);
    }
  });

  it("keeps the sold prices, and has today's for the new night", async () => {
    const booking = await book();
    await edit({ weekdayPrice: 10_000_00, weekendPrice: 20_000_00, cleaningFee: 5000_00 });
    const longer = await change(market, scene, booking, { checkOut: addDays(booking.checkOut, 1) });
    expect(longer.total).toBe(45_150_00);
    expect(await takenNights()).toEqual(nightsOf(longer));
  });

  it("waits for the owner at a request-mode listing, and for an add-on within a day", async () => {
    const booking = await book();
    const needsAnswer = async (wanted) =>
      (await changeRequest(scene.guest, booking, wanted)).quote.needsAnswer;
    await hoursBefore(booking, 24);
    expect(await needsAnswer({ addOnIds: [cake.id] })).toBe(false);
    await market.advance(1);
    expect(await needsAnswer({ addOnIds: [cake.id] })).toBe(true);
    expect(await needsAnswer({ guests: 11 })).toBe(false);
    await edit({ instantBook: false });
    expect(await needsAnswer({ guests: 11 })).toBe(true);
  });

  it("is all that is left after check-in, when the owner can propose the guests at the gate", async () => {
    const booking = await book();
    await hoursBefore(booking, -2);
    await expect(propose(scene.guest, booking, { guests: 9 })).rejects.toMatchObject({
      code: "too_late",
    });

    const proposal = await propose(scene.owner, booking, { guests: 13 }, "owner");
    expect((await now(booking)).change).toMatchObject({
      status: "awaiting_guest",
      expiresAt: booking.endsAt,
      payNow: 4725_00,
    });
    await expect(acceptChange(scene.owner, proposal)).rejects.toMatchObject({ code: "wrong_side" });
    const { orderId } = await acceptChange(scene.guest, proposal, "guest");
    expect((await acceptChange(scene.guest, proposal, "guest")).orderId).toBe(orderId);
    await stays.pay(market, scene.guest, { ...booking, orderId });
    expect((await scene.owner.call(getToday, { query: {} })).arrivals).toMatchObject([
      { guests: 13 },
    ]);

    await stays.completeStay(market, booking);
    expect((await scene.owner.call(getHostBooking, { params: booking })).payout?.amount).toBe(
      33_750_00,
    );
  });

  it("frees its new night when the sheet closes, or after 15 minutes, and late money goes back", async () => {
    const booking = await book();
    const oneMore = () => propose(scene.guest, booking, { checkOut: addDays(booking.checkOut, 1) });
    await oneMore();
    expect(await takenNights()).toHaveLength(4);
    await expect(oneMore()).rejects.toMatchObject({ code: "change_open" });
    await scene.guest.call(api.releaseHold, { params: booking });
    expect(await takenNights()).toHaveLength(3);

    const { orderId } = await oneMore();
    await market.advance(15);
    expect(await takenNights()).toHaveLength(3);
    expect(await stays.pay(market, scene.guest, { ...booking, orderId })).toMatchObject({
      checkOut: booking.checkOut,
      refundAmount: 0,
      refunds: [{ amount: 8400_00 }],
    });
  });

  it("keeps its new night on proof of payment, though Razorpay is silent for an hour", async () => {
    const booking = await book();
    const { orderId } = await propose(scene.guest, booking, {
      checkOut: addDays(booking.checkOut, 1),
    });
    const { paymentId, signature } = await market.razorpay.pay(orderId!, { webhook: false });
    market.razorpay.faults.down = true;
    await scene.guest.call(api.reportPayment, { params: booking, body: { paymentId, signature } });
    await market.advance(60);
    expect(await takenNights()).toHaveLength(4);
    market.razorpay.faults.down = false;
    await market.advance(1);
    expect((await now(booking)).pastChanges).toMatchObject([{ status: "made" }]);
  });
});

describe("a move", () => {
  it("holds both sets of nights until the owner accepts, and then everything follows", async () => {
    const { booking, params } = await paidProposal();
    const { exportPath } = await scene.owner.call(renewCalendarExport, { params: scene.property });
    expect(await now(booking)).toMatchObject({ checkIn: booking.checkIn, paid: booking.total });
    expect(await takenNights()).toHaveLength(6);
    expect((await scene.owner.call(listWaitingChanges)).items).toMatchObject([params]);

    await acceptChange(scene.owner, params);
    const changed = await now(booking);
    expect(changed).toMatchObject({ ...moved(booking), paid: 37_800_00, due: 0 });
    expect(await takenNights()).toEqual(nightsOf(changed));
    const exported = await (await fetch(market.url + exportPath)).text();
    expect(exported.match(/DTSTART.*/g)).toEqual([
      `DTSTART;VALUE=DATE:${changed.checkIn.replaceAll("-", "")}`,
    ]);
    await expect(acceptChange(scene.owner, params)).rejects.toMatchObject({ code: "change_ended" });
  });

  it("may overlap the booking's own nights, or become a slot, and is reminded of afresh", async () => {
    const booking = await book();
    await hoursBefore(booking, 20);
    expect(await change(market, scene, booking, moved(booking, 1))).toMatchObject(
      moved(booking, 1),
    );
    const slot = { checkIn: addDays(booking.checkIn, 4), checkOut: undefined, slotId: daySlot.id };
    const dayOut = await change(market, scene, booking, slot);
    expect(dayOut).toMatchObject({ slotName: "Day", total: 6300_00 });

    await hoursBefore(dayOut, 20);
    const notices = await noticesOf(market, scene.guest, booking);
    expect(notices.filter((type) => type === "arrival_reminder")).toHaveLength(2);
  });

  it.each([
    ["rejected", (params) => scene.owner.call(changeRoutes.owner.reject, { params, body: {} })],
    ["withdrawn", (params) => scene.guest.call(changeRoutes.guest.withdraw, { params })],
    ["expired", () => market.advance(24 * 60)],
  ])("that is %s leaves the booking whole, and returns the difference", async (status, end) => {
    const { booking, params } = await paidProposal();
    await end(params);
    expect(await now(booking)).toMatchObject({
      status: "confirmed",
      total: booking.total,
      refundAmount: 0,
      refunds: [{ amount: 3150_00 }],
      pastChanges: [{ status }],
    });
    expect(await takenNights()).toEqual(nightsOf(booking));
  });

  it("can't be accepted once its time has run out, however late the sweep", async () => {
    const { params } = await paidProposal();
    market.clock.advanceMinutes(24 * 60);
    await expect(acceptChange(scene.owner, params)).rejects.toMatchObject({ code: "change_ended" });
  });

  it("is no way round the policy", async () => {
    const booking = await book();
    await hoursBefore(booking, 96);
    const later = await change(market, scene, booking, moved(booking, 28));
    expect(later.refundSteps).toMatchObject([{ percent: 50, amount: 16_500_00 }]);
    expect(await stays.cancel(scene.guest, later)).toMatchObject({
      refundAmount: 16_500_00,
      ownerPayout: 14_850_00,
    });
  });
});

describe("the difference", () => {
  it("is refunded if the stay is cheaper, and due again if it grows back", async () => {
    const booking = await book({ guests: 12 });
    expect(await change(market, scene, booking, { guests: 10 })).toMatchObject({
      refundAmount: 3150_00,
      due: 0,
      ownerPayout: 29_700_00,
    });
    expect((await changeRequest(scene.guest, booking, { guests: 12 })).quote.payNow).toBe(3150_00);
  });

  it("lowers a balance first, and joins one as far as a quarter stays paid", async () => {
    const booking = await book({ guests: 12, payNow: "advance" });
    expect(await change(market, scene, booking, { guests: 10 })).toMatchObject({
      refunds: [],
      paid: 9450_00,
      due: 25_200_00,
    });
    expect(await change(market, scene, booking, { guests: 14 })).toMatchObject({
      total: 40_950_00,
      paid: 10_238_00,
      balanceDueAt: booking.balanceDueAt,
    });
  });

  it("is paid with the whole balance if new dates bring its deadline close, and never twice", async () => {
    const booking = await book({ ...stays.longWeekend(market, 24), payNow: "advance" });
    const proposal = await propose(scene.guest, booking, moved(booking, -21));
    expect(proposal.amount).toBe(25_987_00);
    await stays.pay(market, scene.guest, { ...booking, orderId: proposal.orderId! });
    await payBalance(market, scene.guest, booking, 1000_00);
    await acceptChange(scene.owner, proposal);
    expect(await now(booking)).toMatchObject({
      paid: 34_650_00,
      balanceDueAt: null,
      refunds: [{ amount: 1000_00 }],
    });
  });

  it("must be the one that was shown", async () => {
    const booking = await book();
    const { params, body } = await changeRequest(scene.guest, booking, { guests: 12 });
    await edit({ extraGuestFee: 600_00 });
    await expect(
      scene.guest.call(changeRoutes.guest.propose, { params, body }),
    ).rejects.toMatchObject({ code: "price_changed" });
  });
});

it("is in both sides' data downloads, and the reason for declining it goes with an account", async () => {
  const { booking, params } = await paidProposal();
  const reason = "Sorry Usha, my daughter Mrinalini is visiting.";
  await scene.owner.call(changeRoutes.owner.reject, { params, body: { reason } });
  for (const person of [scene.guest, scene.owner]) {
    const { changes } = JSON.parse(await person.call(downloadMyData));
    expect(changes).toMatchObject([{ reason, after: { guests: 12 } }]);
  }
  await stays.cancel(scene.guest, booking);
  await scene.guest.call(deleteMe);
  expect(await findTraces(market, ["Mrinalini"])).toEqual([]);
});

describe("a race has one outcome:", () => {
  it("an acceptance against a cancellation", async () => {
    const { booking, params } = await paidProposal();
    const body = { expectedRefund: booking.total };
    const outcomes = await Promise.allSettled([
      acceptChange(scene.owner, params),
      scene.guest.call(api.cancelBooking, { params: booking, body }),
    ]);
    expect(outcomes.filter(({ status }) => status === "fulfilled")).toHaveLength(1);

    if ((await now(booking)).status === "confirmed") await stays.cancel(scene.guest, booking);
    await market.settle();
    await market.advance(5);
    expect(await balances(market, booking)).toEqual({});
    expect(await takenNights()).toEqual([]);
  });

  it("a change against another guest, for one night", async () => {
    const booking = await book();
    const rival = await signUp(market);
    const night = { checkIn: booking.checkOut, checkOut: addDays(booking.checkOut, 1) };
    const { params, body } = await changeRequest(scene.guest, booking, {
      checkOut: night.checkOut,
    });
    const hold = await stays.holdRequest(rival, scene.property, night);
    const outcomes = await Promise.allSettled([
      scene.guest.call(changeRoutes.guest.propose, { params, body }),
      rival.call(api.createBooking, { body: hold }),
    ]);
    expect(outcomes.flatMap((outcome: any) => outcome.reason?.code ?? [])).toEqual(["taken"]);
  });
});
