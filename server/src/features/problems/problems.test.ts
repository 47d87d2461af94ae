import { staffThreadRoutes } from "@amrai/core/contract/messages";
import {
  closeProblem,
  problemRoutes,
  recordComplaint,
  sendComplaint,
} from "@amrai/core/contract/problems";
import { previewStaffRefund } from "@amrai/core/contract/staff-money";
import { dayMs, hourMs } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import { describe, expect, it } from "vitest";
import * as stays from "../../../../test/support/bookings";
import { useDesk } from "../../../../test/support/desk";
import { useMarketplace } from "../../../../test/support/marketplace";
import {
  ask,
  messagesIn,
  reportProblem,
  say,
  uploadPhoto,
} from "../../../../test/support/messages";
import { balances, payoutsFor } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";
import { grantRole } from "../accounts/roles";

const market = useMarketplace();
const scene = useScene(market);
const desk = useDesk(market);
const outcome = "The pool was dirty on the first day.";
const days = (count: number) => market.advance(count * 24 * 60);
const paidOut = (booking) => payoutsFor(market, booking).map(([, amount]) => amount);
const close = ({ id }, refund?, who = desk.staff) =>
  who.call(closeProblem, {
    params: { id },
    body: { outcome, refund: refund && { expectedRefunded: 0, ...refund } },
  });

async function completedStay() {
  const booking = await stays.book(
    market,
    scene.guest,
    scene.property,
    stays.longWeekend(market, 1),
  );
  await stays.completeStay(market, booking);
  return booking;
}

describe("a guest's problem", () => {
  it("can leave paise too few for Razorpay to refund, which then end in the ledger", async () => {
    const stay = stays.longWeekend(market, 30);
    const booking = await stays.book(market, scene.guest, scene.property, stay);
    const problem = await reportProblem(scene.guest, booking);
    await close(problem, { amount: booking.total - 40, bearer: "owner" });
    await stays.cancel(scene.guest, booking);
    for (const minutes of [1, 5]) await market.advance(minutes);

    expect(await stays.reread(scene.guest, booking)).toMatchObject({
      refundStatus: "done",
      refunds: [{ amount: booking.total - 40 }],
    });
    expect(await desk.itemsOn(booking)).toEqual([]);
    expect(await balances(market, booking)).toEqual({ gateway: 40, revenue: -40 });
  });

  it.each([
    ["owner", 25_200],
    ["amrai", 29_700],
  ] as const)(
    "holds the payout, and ends in one part refund that %s bears",
    async (bearer, share) => {
      const booking = await completedStay();
      const problem = await reportProblem(scene.guest, booking);
      await stays.sendPayouts(market);
      expect(paidOut(booking)).toEqual([]);

      const refund = { amount: rupees(5000), bearer };
      const params = { id: booking.id };
      expect(await desk.staff.call(previewStaffRefund, { params, query: refund })).toMatchObject({
        ownerPayout: rupees(share),
      });
      const tries = await Promise.allSettled([close(problem, refund), close(problem, refund)]);
      expect(tries.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
      await market.advance(0);
      await market.advance(3);

      expect(paidOut(booking)).toEqual([rupees(share)]);
      expect(await stays.reread(scene.guest, booking)).toMatchObject({
        refundAmount: rupees(5000),
      });
      expect(await balances(market, booking)).toMatchObject({
        gateway: rupees(29_650),
        bank: -rupees(share),
      });
      const seen = { outcome, refunded: rupees(5000), holdsUntil: null };
      expect((await scene.guest.call(problemRoutes.guest.list, { params })).items).toMatchObject([
        seen,
      ]);
      expect((await scene.owner.call(problemRoutes.owner.list, { params })).items).toMatchObject([
        { ...seen, threadId: null },
      ]);
    },
  );

  it("is not closed with a refund until staff have seen a colleague's", async () => {
    const booking = await completedStay();
    const problem = await reportProblem(scene.guest, booking);
    const amount = rupees(2000);
    await desk.act({ name: "refundAsStaff", id: booking.id }, { amount, expectedRefunded: 0 });

    const unseen = close(problem, { amount, bearer: "owner" });
    await expect(unseen).rejects.toMatchObject({ code: "refund_changed" });
    await close(problem, { amount, bearer: "owner", expectedRefunded: amount });
    expect(await stays.reread(scene.guest, booking)).toMatchObject({ refundAmount: 2 * amount });
  });

  it("refunds part of a stay that is under way, which stands", async () => {
    const booking = await stays.book(
      market,
      scene.guest,
      scene.property,
      stays.longWeekend(market, 1),
    );
    await stays.advanceTo(market, booking.startsAt);
    const problem = await reportProblem(scene.guest, booking);
    const tooMuch = close(problem, { amount: booking.total + 1, bearer: "owner" });
    await expect(tooMuch).rejects.toMatchObject({ status: 400 });
    await close(problem, { amount: rupees(3000), bearer: "owner" });
    expect(await stays.reread(scene.guest, booking)).toMatchObject({ status: "confirmed", due: 0 });

    await stays.completeStay(market, booking);
    await stays.sendPayouts(market);
    expect(paidOut(booking)).toEqual([rupees(27_000)]);
  });

  it("holds for seven days, and seven from when staff extend it", async () => {
    const booking = await completedStay();
    await reportProblem(scene.guest, booking);
    await days(6.9);
    await desk.act(await desk.offered(booking, "extendHold"));
    await days(6.9);
    expect(paidOut(booking)).toEqual([]);
    await days(0.2);
    await market.advance(3);
    expect(paidOut(booking)).toEqual([rupees(29_700)]);
    expect(await desk.itemsOn(booking)).toMatchObject([{ kind: "problem", actions: [] }]);
  });

  it("holds nothing once the payout has left, and an owner's never does", async () => {
    const booking = await completedStay();
    expect(await reportProblem(scene.owner, booking, {}, "owner")).toMatchObject({
      holdsUntil: null,
    });
    await stays.sendPayouts(market);
    expect(paidOut(booking)).toHaveLength(1);
    expect(await reportProblem(scene.guest, booking)).toMatchObject({ holdsUntil: null });
    await expect(reportProblem(scene.guest, booking)).rejects.toMatchObject({
      code: "problem_open",
    });
  });

  it("opens the stay's messages to staff while it is open, but not to an owner who is staff", async () => {
    const params = await ask(scene.guest, scene.property, "Is the pool clean?");
    const booking = await completedStay();
    const problem = await reportProblem(scene.guest, booking);
    const own = { params: { id: problem.threadId! } };
    expect(await desk.staff.call(staffThreadRoutes.get, own)).toMatchObject({
      stayThreadId: params.id,
    });
    await desk.staff.call(staffThreadRoutes.messages, { params });
    expect((await desk.caseOf(booking)).log).toHaveLength(1);

    await expect(messagesIn(scene.owner, own.params)).rejects.toMatchObject({ status: 404 });
    await grantRole(market.db, scene.owner.id, "reviewer");
    await expect(scene.owner.call(staffThreadRoutes.messages, own)).rejects.toMatchObject({
      status: 403,
    });
    await expect(close(problem, undefined, scene.owner)).rejects.toMatchObject({ status: 403 });
    await close(problem);
    await expect(desk.staff.call(staffThreadRoutes.messages, { params })).rejects.toMatchObject({
      status: 404,
    });
  });
});

it("gives a complaint with no booking a number, a copy, a thread and its deadlines", async () => {
  const { guest } = scene;
  const text = "I was charged twice. Call me on 98765 43210.";
  const photoIds = [await uploadPhoto(guest)];
  const problem = await guest.call(sendComplaint, { body: { topic: "payment", text, photoIds } });
  const params = { id: problem.threadId! };
  await market.settle();
  expect(market.mail.sent(guest.email)[0]).toMatchObject({
    subject: expect.stringMatching(/P-\d{4}$/),
    text: expect.stringContaining(text),
  });

  const timeGiven = async () => {
    const item = (await desk.attention("problem")).find(({ threadId }) => threadId === params.id);
    return item && Date.parse(item.deadline!) - Date.parse(problem.createdAt);
  };
  expect(await timeGiven()).toBe(48 * hourMs);
  await desk.staff.call(staffThreadRoutes.send, { params, body: { text: "We are looking." } });
  expect(await timeGiven()).toBe(28 * dayMs);
  expect(await messagesIn(guest, params)).toMatchObject([
    { text, photos: [{ id: photoIds[0] }] },
    { sender: { name: "Ravi", side: "staff" } },
  ]);

  await expect(close(problem, { amount: 100, bearer: "amrai" })).rejects.toMatchObject({
    status: 400,
  });
  await close(problem);
  expect(await timeGiven()).toBeUndefined();
  await expect(say(guest, params, "One more thing")).rejects.toMatchObject({ code: "closed" });
});

describe("a complaint that came by email or phone", () => {
  const text = "Nobody answered the support line.";
  const record = (address: string, reference?: string) =>
    desk.staff.call(recordComplaint, { body: { address, reference, topic: "other", text } });

  it("gets a number and a copy, even for someone with no account", async () => {
    const { number, threadId } = await record("caller@example.com");
    await market.settle();
    expect(market.mail.sent("caller@example.com")).toMatchObject([
      { subject: expect.stringContaining(number), text: expect.stringContaining(text) },
    ]);
    expect(await desk.attention("problem")).toContainEqual(expect.objectContaining({ threadId }));
    await expect(record(desk.staff.email)).rejects.toMatchObject({ status: 403 });
  });

  it("is recorded once, though two devices send it together", async () => {
    const tries = await Promise.allSettled([1, 2].map(() => record("twice@example.com")));
    expect(tries.filter(({ status }) => status === "rejected")).toMatchObject([
      { reason: { code: "problem_open" } },
    ]);
  });

  it("holds the payout of its guest's booking, and can't name anyone else's", async () => {
    const booking = await stays.book(
      market,
      scene.guest,
      scene.property,
      stays.longWeekend(market),
    );
    await expect(record("caller@example.com", booking.reference)).rejects.toMatchObject({
      status: 400,
    });
    expect(await record(scene.guest.email, booking.reference.toLowerCase())).toMatchObject({
      bookingId: booking.id,
      holdsUntil: expect.any(String),
    });
  });
});
