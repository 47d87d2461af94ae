import { getMe } from "@amrai/core/contract/accounts";
import { getTaxReturn } from "@amrai/core/contract/business";
import { deleteMe } from "@amrai/core/contract/privacy";
import { dateInIndia, monthStart } from "@amrai/core/dates";
import { describe, expect, it } from "vitest";
import { sampleCompany } from "../../../../dev/demo/company";
import { takeSnapshot } from "../../../../test/furnished/snapshot";
import * as stays from "../../../../test/support/bookings";
import { byHand, useDesk } from "../../../../test/support/desk";
import { useMarketplace } from "../../../../test/support/marketplace";
import { useScene } from "../../../../test/support/scene";
import { invoicesOf } from "../../../../test/support/tax";
import { findTraces } from "../../../../test/support/traces";

const market = useMarketplace({ frozen: true, settings: sampleCompany });
const scene = useScene(market);
const desk = useDesk(market);

const day = 24 * 60;
const book = (daysAhead: number) =>
  stays.book(market, scene.guest, scene.property, stays.longWeekend(market, daysAhead));
const sentSoFar = () => market.razorpay.books.refunds.size + market.razorpay.books.payouts.size;
const letBanks = (handling: string) =>
  Object.assign(market.razorpay.faults, { refunds: handling, payouts: handling });

async function loseInARestore<Result>(happenings: () => Promise<Result>) {
  const dump = await takeSnapshot(market.env.DATABASE_URL);
  const result = await happenings();
  await market.advance(1);
  await dump.restore();
  await dump.close();
  await market.restart();
  return result;
}

it("gives out no lost invoice's number again, and none until the journal has been read", async () => {
  const numbersOf = async (booking) =>
    (await invoicesOf(scene.guest, booking)).items.map(({ number }) => Number(number.slice(-6)));
  expect(await numbersOf(await book(30))).toEqual([1, 2]);
  expect(await loseInARestore(async () => numbersOf(await book(40)))).toEqual([3, 4]);

  const { files } = market.services;
  const { list } = files;
  files.list = () => Promise.reject(new Error("The file store is down."));
  const booking = await book(50);
  const query = {
    name: "gstr-1-documents",
    month: monthStart(dateInIndia(market.clock.now())),
  } as const;
  expect(await numbersOf(booking)).toEqual([]);
  await expect(desk.staff.call(getTaxReturn, { query })).rejects.toMatchObject({ status: 503 });

  files.list = list;
  await market.advance(1);
  expect(await numbersOf(booking)).toEqual([5, 6]);
  expect(await desk.staff.call(getTaxReturn, { query })).toMatch(/000001,.*000006,6,2/);
});

it("numbers invoices after a start, though Razorpay's books can't be read", async () => {
  const held = await stays.hold(scene.guest, scene.property, stays.longWeekend(market));
  market.razorpay.faults.down = true;
  await market.restart();
  await market.razorpay.pay(held.orderId);
  await market.settle();
  const { items } = await invoicesOf(scene.guest, held);

  market.razorpay.faults.down = false;
  await market.advance(1);
  expect(items).toHaveLength(2);
});

it("deletes a deleted account again, once the stay that it had cancelled is cancelled again", async () => {
  const booking = await book(30);
  await loseInARestore(async () => {
    await stays.cancel(scene.guest, booking);
    await scene.guest.call(deleteMe);
  });
  await market.advance(1);
  const cancelling = { amount: 0, expectedRefunded: booking.total };
  await desk.act({ name: "refundAsStaff", id: booking.id }, cancelling);
  for (const minutes of [1, day, 1]) await market.advance(minutes);

  await expect(scene.guest.call(getMe)).rejects.toMatchObject({ status: 401 });
  expect(await findTraces(market, [scene.guest.email])).toEqual([]);
});

/** Each leaves a booking with a transfer that has failed, and gives its id. */
const fail = {
  async Refund({ id }) {
    await desk.act({ name: "refundAsStaff", id }, { amount: 1000_00, expectedRefunded: 0 });
    await market.advance(1);
    return (await desk.caseOf({ id })).refunds[0].id;
  },
  async Payout(booking) {
    await stays.completeStay(market, booking);
    await market.advance(day);
    return (await desk.caseOf(booking)).payout.id;
  },
};

describe.each([
  ["Payout", 1],
  ["Refund", 300],
])("a %s that staff took over", (kind, daysAhead) => {
  const differencesOn = async (booking) =>
    (await desk.itemsOn(booking)).filter((item) => item.kind === "difference");
  async function explainAll(booking) {
    for (const { actions } of await differencesOn(booking)) await desk.act(actions[0]);
    await market.advance(day);
  }

  it("and paid is not sent again, even if the dump has never tried it", async () => {
    const [booking, payment] = [await book(daysAhead), byHand()];
    async function payByHand(id: string) {
      await desk.act({ name: `takeOver${kind}`, id });
      await desk.act({ name: `settle${kind}`, id }, payment);
    }
    letBanks("refuse");
    await loseInARestore(async () => payByHand(await fail[kind](booking)));
    letBanks("process");
    const sent = sentSoFar();
    await fail[kind](booking);
    expect(sentSoFar()).toBe(sent);
    expect(JSON.stringify(await differencesOn(booking))).toContain(payment.bankReference);
    await expect(desk.act(await desk.offered(booking, `retry${kind}`))).rejects.toMatchObject({
      code: "held",
    });

    await payByHand((await desk.offered(booking, `takeOver${kind}`)).id);
    await explainAll(booking);
    expect(sentSoFar()).toBe(sent);
    expect(await desk.itemsOn(booking)).toEqual([]);
  });

  it("and may have paid is sent only once they have explained it", async () => {
    const booking = await book(daysAhead);
    letBanks("refuse");
    const id = await fail[kind](booking);
    await loseInARestore(() => desk.act({ name: `takeOver${kind}`, id }));
    letBanks("process");
    const sent = sentSoFar();
    await market.advance(day);
    expect(sentSoFar()).toBe(sent);

    await explainAll(booking);
    expect(sentSoFar()).toBe(sent + 1);
  });
});
