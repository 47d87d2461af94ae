import { changeBankDetails } from "@amrai/core/contract/kyc";
import { getListingCase } from "@amrai/core/contract/listings";
import { listNotifications } from "@amrai/core/contract/notifications";
import { writeReview } from "@amrai/core/contract/reviews";
import { sendReport } from "@amrai/core/contract/reports";
import * as api from "@amrai/core/contract/staff";
import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import {
  advanceTo,
  book,
  cancel,
  completeStay,
  hold,
  longWeekend,
  nightsFrom,
  reread,
  sendPayouts,
} from "../../../../test/support/bookings";
import { staffReason, useDesk } from "../../../../test/support/desk";
import { publishListing, verifiedOwner } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { freshCode } from "../../../../test/support/people";
import { useScene } from "../../../../test/support/scene";
import { grantRole } from "../accounts/roles";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);
const desk = useDesk(market);
const { act, attention, caseOf } = desk;

const bookWeekend = (daysAhead?) =>
  book(market, scene.guest, scene.property, longWeekend(market, daysAhead));

it("finds a booking by anything that a caller might read out", async () => {
  const booking = await book(market, scene.guest, scene.property, {
    ...longWeekend(market),
    contactPhone: "9000011111",
  });
  await cancel(scene.guest, booking);
  await market.settle();
  const [refund] = market.razorpay.order(booking.orderId).refunds;
  const spoken = `#${booking.reference.toLowerCase().replace(/.../g, "$& ")}`;

  for (const q of [
    spoken,
    scene.guest.email.toUpperCase(),
    scene.owner.email,
    "090000 11111",
    booking.id,
    booking.orderId,
    booking.paymentId,
    refund.id,
  ]) {
    expect((await desk.staff.call(api.findBookings, { query: { q } })).items, q!).toMatchObject([
      { id: booking.id },
    ]);
  }
  expect((await caseOf(booking)).ledger.map(({ name }) => name)).toEqual([
    "Payment received",
    "Refund owed",
  ]);
});

it("finds a listing by any part of its name, in which no sign is a wildcard", async () => {
  const { id } = await publishListing(market, scene.owner, { name: "The 100% Jamun Orchard" });
  const found = async (q) =>
    (await desk.staff.call(api.findListings, { query: { q } })).items.map((each) => each.id);
  for (const q of ["AMUN orch", "100% j"]) expect(await found(q), q).toEqual([id]);
  for (const q of ["The%Orchard", "J_mun", "Jamun\\"]) expect(await found(q), q).toEqual([]);
});

it("cancels a stay that has begun, with a chosen refund, and logs who did and why", async () => {
  const booking = await bookWeekend(1);
  await advanceTo(market, booking.startsAt);
  const refund = (amount) =>
    act({ name: "refundAsStaff", id: booking.id }, { amount, expectedRefunded: 0 });
  await expect(refund(34_650_01)).rejects.toMatchObject({
    fields: { amount: expect.stringContaining("At most") },
  });
  await refund(16_500_00);

  expect(await caseOf(booking)).toMatchObject({
    status: "cancelled_by_staff",
    refundAmount: 16_500_00,
    refundable: 18_150_00,
    ownerPayout: 14_850_00,
    log: [
      {
        staffName: desk.staff.name,
        action: "Cancelled with a refund of ₹16,500.00",
        reason: staffReason,
        booking: { id: booking.id, reference: booking.reference },
      },
    ],
  });
  expect(await desk.staff.call(api.getLedger)).toContain("Held for stays,Owed to guests,16500.00");
});

it("lets nobody act on a case of their own", async () => {
  const booking = await bookWeekend(1);
  await completeStay(market, booking);
  const review = await scene.guest.call(writeReview, {
    params: { id: booking.id },
    body: { stars: 1, text: "The pool was empty all weekend." },
  });
  const { payout } = await caseOf(booking);
  const logged = await desk.staff.call(api.listStaffLog);

  for (const party of [scene.guest, scene.owner]) {
    await grantRole(market.db, party.id, "reviewer");
    const refused = (action, more?) =>
      expect(act(action, more, party)).rejects.toMatchObject({ status: 403 });
    await refused({ name: "refundAsStaff", id: booking.id }, { amount: 100, expectedRefunded: 0 });
    await refused({ name: "holdPayout", id: payout.id });
    await refused({ name: "hideReview", id: review.id });
    expect(await party.call(api.getBookingCase, { params: { id: booking.id } })).toMatchObject({
      isOwnCase: true,
      payout: { actions: [] },
      review: { actions: [] },
    });
  }
  const listingActionsOf = async (staff) => [
    ...(await staff.call(getListingCase, { params: { id: scene.property.id } })).actions,
    ...(await staff.call(api.findListings, { query: { q: scene.owner.email } })).items[0].actions,
  ];
  expect(await listingActionsOf(scene.owner)).toEqual([]);
  expect(await listingActionsOf(scene.guest)).toHaveLength(2);
  await expect(
    act({ name: "suspendListing", id: scene.property.id }, {}, scene.owner),
  ).rejects.toMatchObject({ status: 403 });
  expect(await desk.staff.call(api.listStaffLog)).toEqual(logged);
  expect(await caseOf(booking)).toMatchObject({
    isOwnCase: false,
    refundAmount: 0,
    payout: { held: false, actions: [{ name: "holdPayout" }] },
    review: { hidden: false, actions: [{ name: "hideReview" }] },
  });
});

describe("needs attention", () => {
  it("lists a failing payout until it is settled by hand", async () => {
    await sendPayouts(market);
    const booking = await bookWeekend(1);
    await completeStay(market, booking);
    market.razorpay.faults.payouts = "fail";
    await sendPayouts(market);

    const [failing] = await attention("payout");
    expect(failing).toMatchObject({
      title: "A payout has failed",
      subject: `Booking ${booking.reference} at ${scene.property.name}`,
      bookingId: booking.id,
      amount: 29_700_00,
    });
    await act(failing.actions.find(({ name }) => name === "takeOverPayout"));
    const [{ title, actions }] = await attention("payout");
    expect(title).toBe("A payout is to be paid by hand");
    expect(actions[0]).toMatchObject({ name: "settlePayout", amount: 29_700_00 });
    await act(actions[0], { bankReference: "UTR42" });
    expect(await attention("payout")).toEqual([]);
  });

  it("promises another try at a payout only when one will come", async () => {
    const owner = await verifiedOwner(market);
    const property = await publishListing(market, owner);
    const booking = await book(market, scene.guest, property, longWeekend(market, 1));
    await completeStay(market, booking);
    market.razorpay.faults.payouts = "refuse";
    await sendPayouts(market);
    const outlook = async () => (await attention("payout"))[0].details.at(-1);
    expect(await outlook()).toBe("Tried once. Amrai will try again by itself.");
    await market.advance(60);
    expect(await outlook()).toBe("Tried 2 times. Amrai will try again by itself.");

    const bank = { bankHolder: "Meera Reddy", bankAccount: "30012345678", ifsc: "SBIN0004321" };
    await owner.call(changeBankDetails, {
      body: { ...bank, code: await freshCode(market, owner) },
    });
    expect(await outlook()).toMatch(/until staff have approved the owner's bank account/);
    const { payout } = await caseOf(booking);
    expect(payout.details.at(-1)).toBe(await outlook());

    await act({ name: "takeOverPayout", id: payout.id });
    await act({ name: "settlePayout", id: payout.id }, { bankReference: "UTR43" });
  });

  it("lists a payment that matches nothing until it is refunded", async () => {
    const order = await market.deps.payments.createOrder({ amount: 777_00, receipt: "elsewhere" });
    await market.razorpay.pay(order.id);
    await market.settle();

    const [stray] = await attention("payment");
    await act(stray.actions[0]);
    await expect(act(stray.actions[0])).rejects.toMatchObject({ status: 409 });
    await market.settle();
    expect(market.razorpay.order(order.id).refunds).toMatchObject([{ amount: 777_00 }]);
    expect(await attention("payment")).toEqual([]);
  });

  it("lists dead jobs, a page at a time, to retry or drop", async () => {
    market.mail.down = true;
    await bookWeekend();
    market.mail.down = false;
    await sql`select from graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs), 'Mail is down')`.execute(
      market.db,
    );

    const first = await desk.staff.call(api.listAttention, { query: { limit: 1 } });
    const rest = await desk.staff.call(api.listAttention, { query: { cursor: first.nextCursor } });
    expect([...first.items, ...rest.items]).toEqual(await attention("job"));
    const sent = market.mail.sent().length;
    await act(first.items[0].actions[0]);
    await act(rest.items[0].actions[1]);
    await market.settle();
    expect(market.mail.sent()).toHaveLength(sent + 1);
    expect(await attention("job")).toEqual([]);
  });

  it("lists reports, from which a review is hidden and a listing suspended", async () => {
    const [stayed, ahead] = [await bookWeekend(1), await bookWeekend(30)];
    await completeStay(market, stayed);
    const review = await scene.guest.call(writeReview, {
      params: { id: stayed.id },
      body: { stars: 1, text: "Call me for cheaper farms nearby." },
    });
    const propertyId = scene.property.id;
    await scene.owner.call(sendReport, {
      body: { propertyId, reviewId: review.id, reason: "An advert" },
    });
    await market.advance(1);
    for (const why of ["Old photos", "Another farm's photos"])
      await scene.guest.call(sendReport, { body: { propertyId, reason: why } });

    const reports = await attention("report");
    expect(reports.map(({ details }) => details[0])).toEqual([
      "The report: An advert",
      "The report: Another farm's photos",
    ]);
    for (const action of reports.flatMap(({ actions }) => actions)) await act(action);
    expect(await attention("report")).toEqual([]);
    expect((await caseOf(stayed)).review.hidden).toBe(true);
    await expect(hold(scene.guest, scene.property, nightsFrom(market, 2))).rejects.toMatchObject({
      status: 404,
    });
    expect((await reread(scene.guest, ahead)).status).toBe("confirmed");

    const [suspended] = (await desk.staff.call(api.findListings)).items;
    await act(suspended.actions[0]);
    expect((await hold(scene.guest, scene.property, nightsFrom(market, 2))).status).toBe(
      "pending_payment",
    );
  });
});

it("tells an owner that a refund by staff is on its way, and not that it is made", async () => {
  const { id } = await bookWeekend();
  await act({ name: "refundAsStaff", id }, { amount: 0, expectedRefunded: 0 });
  await act({ name: "refundAsStaff", id }, { amount: 1000_00, expectedRefunded: 0 });
  const { items } = await scene.owner.call(listNotifications);
  expect(items.map(({ title }) => title)).toContain("We are refunding a guest ₹1,000.00");
});
