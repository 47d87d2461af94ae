import { getBalances } from "@amrai/core/contract/staff-money";
import { expect, it } from "vitest";
import {
  book,
  cancel,
  completeStay,
  longWeekend,
  sendPayouts,
} from "../../../../test/support/bookings";
import { useDesk } from "../../../../test/support/desk";
import { useMarketplace } from "../../../../test/support/marketplace";
import { balances } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);
const desk = useDesk(market);

const day = 24 * 60;
const share = 29_700_00;
const bookWeekend = (daysAhead: number) =>
  book(market, scene.guest, scene.property, longWeekend(market, daysAhead));

async function paidOut() {
  const booking = await bookWeekend(1);
  await completeStay(market, booking);
  await sendPayouts(market);
  const { gatewayId } = (await desk.caseOf(booking)).payout;
  return { booking, payout: market.razorpay.books.payouts.get(gatewayId)! };
}

/** Explains every difference, and gives what they were. */
async function explainAll() {
  const found = await desk.attention("difference");
  for (const { actions } of found) await desk.act(actions[0]);
  return found.map(({ title, amount }) => [title, amount]).sort();
}

it("goes back to the first booking when its first run is weeks late", async () => {
  await bookWeekend(300);
  market.razorpay.faults.down = true;
  await market.advance(3 * day);
  await market.advance(14 * day);
  market.razorpay.faults.down = false;
  await market.advance(30);

  const { accounts } = await desk.staff.call(getBalances, { query: {} });
  const balanceOf = (name: string) => accounts.find(({ account }) => account === name)!.balance;
  expect([balanceOf("gateway"), balanceOf("gateway_fees")]).toEqual([0, 693_00]);
  expect(await explainAll()).toEqual([]);
});

it("finds a payout that came back after two months with no webhook, and sends it again", async () => {
  const { booking, payout } = await paidOut();
  await market.advance(60 * day);
  expect(await explainAll()).toEqual([]);

  market.razorpay.books.save({ ...payout, status: "reversed" });
  await market.advance(day);
  expect(await explainAll()).toEqual([["Razorpay did not tell us of a returned payout", share]]);
  expect((await balances(market, booking)).owners_owed).toBe(-share);

  await sendPayouts(market);
  await market.advance(2 * day);
  expect((await balances(market, booking)).bank).toBe(-share);
  expect(await explainAll()).toEqual([]);
});

it("compares payouts in both directions", async () => {
  const { books } = market.razorpay;
  const [lost, altered] = [await paidOut(), await paidOut()];
  await market.advance(8 * day);
  books.save({ ...altered.payout, amount: 100 });
  books.payouts.delete(lost.payout.id);
  await market.deps.payouts.createPayout({
    amount: 500_00,
    account: { holder: "A Plumber", number: "123456789", ifsc: "HDFC0001234" },
    reference: "in-the-dashboard",
    idempotencyKey: "in-the-dashboard",
  });

  await market.advance(2 * day);
  expect(await explainAll()).toEqual([
    ["A payout's amount differs at Razorpay", 100],
    ["Razorpay does not show a payout in our ledger", share],
    ["Razorpay made a payout that we did not ask for", 500_00],
  ]);
});

it("compares payments and refunds in both directions, once Razorpay answers, and lists each once", async () => {
  const { payments } = market.deps;
  const { books, faults } = market.razorpay;
  const [altered, refunded, cancelled] = [
    await bookWeekend(30),
    await bookWeekend(40),
    await bookWeekend(50),
  ];
  await cancel(scene.guest, cancelled);
  await market.settle();
  await market.advance(day);
  expect(await explainAll()).toEqual([]);

  books.save({ ...books.payments.get(altered.paymentId!)!, amount: 100 });
  books.refunds.delete(books.refundsOf(cancelled.paymentId!)[0].id);
  books.payments.delete(cancelled.paymentId!);
  await payments.createRefund({
    paymentId: refunded.paymentId!,
    amount: 500_00,
    receipt: "by-hand",
    idempotencyKey: "in-the-dashboard",
  });
  const link = await payments.createOrder({ amount: 900_00, receipt: "link" });
  await market.razorpay.pay(link.id, { webhook: false });

  faults.down = true;
  await market.advance(2 * day);
  faults.down = false;
  await market.advance(30);
  expect(await explainAll()).toEqual([
    ["A payment's amount differs at Razorpay", 100],
    ["Razorpay did not tell us of a payment", 900_00],
    ["Razorpay does not show a payment in our ledger", cancelled.total],
    ["Razorpay does not show a refund in our ledger", cancelled.total],
  ]);
  expect(await desk.itemsOn(refunded)).toMatchObject([{ kind: "loss", amount: 500_00 }]);
  await market.advance(day);
  expect(await explainAll()).toEqual([]);
});
