import * as answers from "@amrai/core/contract/booking-answers";
import * as api from "@amrai/core/contract/bookings";
import { addDays, after, hourMs, instantAt, minuteMs } from "@amrai/core/dates";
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
} from "../../../../test/support/bookings";
import { publishListing } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { balances, noticesOf } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);

const [total, half] = [34_650_00, 16_500_00];
const now = (booking) => reread(scene.guest, booking);
const answer = (route, { id }, body = {}) => scene.owner.call(route, { params: { id }, body });
const trips = async (tab) =>
  (await scene.guest.call(api.listTrips, { query: { tab } })).items.map(({ id }) => id);
const before = ({ startsAt }, hours: number, minutes = 0) =>
  advanceTo(market, after(new Date(startsAt), -hours * hourMs + minutes * minuteMs));

async function bookAt(listing = {}, stay = longWeekend(market)) {
  return book(market, scene.guest, await publishListing(market, scene.owner, listing), stay);
}

describe("a request", () => {
  const request = (stay?) => bookAt({ instantBook: false, policy: "strict" }, stay);

  it("reaches the owner by email, and shows the address only once accepted", async () => {
    const sent = await request();
    expect(sent).toMatchObject({ status: "requested", arrival: null, actions: ["withdraw"] });
    expect(await trips("requests")).toEqual([sent.id]);
    expect(market.mail.sent(scene.owner.email)[0].subject).toContain("New booking request");

    await answer(answers.acceptRequest, sent);
    expect(await now(sent)).toMatchObject({
      status: "confirmed",
      arrival: { address: expect.any(String) },
    });
  });

  it.each([
    ["rejected", (sent) => answer(answers.rejectRequest, sent, { reason: "Repairs" })],
    ["cancelled_by_guest", (sent) => cancel(scene.guest, sent)],
    ["expired", () => market.advance(24 * 60)],
  ])("is refunded in full when it ends as %s", async (status, end) => {
    const sent = await request();
    await end(sent);
    expect(await now(sent)).toMatchObject({ status, refundAmount: total, ownerPayout: 0 });
    expect(await trips("cancelled")).toEqual([sent.id]);
    expect(await noticesOf(market, scene.guest, sent)).toContain(`booking_${status}`);
    const { checkIn, checkOut } = sent;
    expect((await hold(scene.guest, { id: sent.propertyId }, { checkIn, checkOut })).id).not.toBe(
      sent.id,
    );
  });

  it("ends three hours before check-in if that is sooner", async () => {
    await advanceTo(market, instantAt(nightsFrom(market, 1).checkIn, "20:00"));
    const sent = await request(nightsFrom(market, 1));
    expect(sent.expiresAt).toBe(instantAt(sent.checkIn, "09:00").toISOString());
  });

  it("can't be accepted after its time, though no job has run", async () => {
    const sent = await request();
    market.clock.advanceMinutes(24 * 60);
    await expect(answer(answers.acceptRequest, sent)).rejects.toMatchObject({ code: "too_late" });
  });

  it("has one outcome when accepting races with the timeout", async () => {
    const sent = await Promise.all(Array.from({ length: 3 }, () => request()));
    market.clock.advanceMinutes(24 * 60 - 1);
    const accepting = sent.map((each) => answer(answers.acceptRequest, each));
    const [accepted] = await Promise.all([
      Promise.allSettled(accepting),
      Promise.race(accepting).then(() => market.advance(1)),
    ]);
    for (const [index, each] of sent.entries()) {
      const won = accepted[index].status === "fulfilled";
      expect(await now(each)).toMatchObject({
        refundAmount: won ? 0 : total,
        timeline: [{ move: "payRequest" }, { move: won ? "accept" : "lapseRequest" }],
      });
    }
  });
});

describe("a guest's cancellation", () => {
  it("refunds by the policy, a minute either side of each deadline", async () => {
    const stays = [];
    for (const policy of ["flexible", "moderate", "strict"]) stays.push(await bookAt({ policy }));
    const preview = ({ id }) => scene.guest.call(api.previewCancellation, { params: { id } });

    for (const [hours, minutes, ...expected] of [
      [336, -1, total, total, half],
      [336, 1, total, total, 0],
      [168, -1, total, total, 0],
      [168, 1, total, half, 0],
      [48, -1, total, half, 0],
      [48, 0, total, half, 0],
      [48, 1, 0, 0, 0],
    ]) {
      await before(stays[0], hours, minutes);
      const previews = await Promise.all(stays.map(preview));
      expect(previews.map(({ refundAmount }) => refundAmount)).toEqual(expected);
    }
  });

  it("changes nothing when the refund is no longer the one shown", async () => {
    const booked = await bookAt();
    await before(booked, 96);
    const stale = { params: { id: booked.id }, body: { expectedRefund: total } };
    await expect(scene.guest.call(api.cancelBooking, stale)).rejects.toMatchObject({
      status: 409,
      message: expect.stringContaining("₹16,500.00"),
    });
    expect((await now(booked)).status).toBe("confirmed");
  });

  it("refunds once on a double tap, and shares the rest out the day after check-in", async () => {
    const booked = await bookAt();
    await before(booked, 96);
    await Promise.allSettled([cancel(scene.guest, booked), cancel(scene.guest, booked)]);
    expect(await now(booked)).toMatchObject({
      status: "cancelled_by_guest",
      cancelledBy: "guest",
      refunds: [{ amount: half }],
      refundStatus: "pending",
      arrival: null,
    });

    await market.settle();
    await advanceTo(market, instantAt(booked.checkIn, "23:59"));
    expect(await balances(market, booked)).toEqual({ gateway: 18_150_00, held: -18_150_00 });
    await market.advance(1);
    expect(await balances(market, booked)).toEqual({
      gateway: 18_150_00,
      owners_owed: -14_850_00,
      revenue: -3_300_00,
    });
  });
});

it("refunds everything when the owner cancels, and blocks the nights", async () => {
  const booked = await bookAt({ policy: "strict" });
  await answer(answers.cancelAsOwner, booked, { reason: "The well ran dry" });
  expect(await now(booked)).toMatchObject({
    status: "cancelled_by_owner",
    refundAmount: total,
    timeline: [{}, { reason: "The well ran dry" }],
  });
  await expect(
    hold(scene.guest, { id: booked.propertyId }, longWeekend(market)),
  ).rejects.toMatchObject({ code: "taken" });
});

it("reminds the day before, lets nobody cancel after check-in, and completes the day after check-out", async () => {
  const booked = await bookAt();
  const notices = () => noticesOf(market, scene.guest, booked);
  await advanceTo(market, instantAt(addDays(booked.checkIn, -1), "08:59"));
  expect(await notices()).toEqual(["booking_confirmed"]);
  await market.advance(1);
  expect(await notices()).toEqual(["arrival_reminder", "booking_confirmed"]);

  await before(booked, 0);
  await expect(cancel(scene.guest, booked)).rejects.toMatchObject({ code: "too_late" });
  await expect(
    answer(answers.cancelAsOwner, booked, { reason: "Too noisy" }),
  ).rejects.toMatchObject({ code: "too_late" });

  await advanceTo(market, instantAt(booked.checkOut, "23:59"));
  expect((await now(booked)).status).toBe("confirmed");
  await Promise.all([completeStay(market, booked), market.advance(0)]);
  expect(await now(booked)).toMatchObject({ status: "completed", actions: ["review"] });
  expect(await trips("past")).toEqual([booked.id]);
  expect(await notices()).toEqual(["arrival_reminder", "booking_completed", "booking_confirmed"]);
  expect(await balances(market, booked)).toEqual({
    gateway: total,
    owners_owed: -29_700_00,
    revenue: -4_950_00,
  });
});
