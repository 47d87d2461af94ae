import { randomUUID } from "node:crypto";
import { deleteMe } from "@amrai/core/contract/privacy";
import { getLedger } from "@amrai/core/contract/staff";
import { getBalances, postCorrection } from "@amrai/core/contract/staff-money";
import { dateInIndia } from "@amrai/core/dates";
import { expect, it } from "vitest";
import * as stays from "../../../../test/support/bookings";
import { useDesk } from "../../../../test/support/desk";
import { kycForm } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { balances } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);
const desk = useDesk(market);

const day = 24 * 60;
const [total, share] = [34_650_00, 29_700_00];

async function paidOut() {
  const booking = await stays.book(
    market,
    scene.guest,
    scene.property,
    stays.longWeekend(market, 1),
  );
  await stays.completeStay(market, booking);
  await stays.sendPayouts(market);
  return booking;
}

async function accounts(on?: string) {
  const { accounts } = await desk.staff.call(getBalances, { query: { on } });
  return Object.fromEntries(accounts.map(({ account, balance }) => [account, balance]));
}

it("posts fees and settlements, so that both balances match the statements of any day", async () => {
  const [fee, tax, payoutFee] = [693_00, 124_74, 5_90];
  await market.advance(0);
  const dayOfPayment = dateInIndia(market.clock.now());
  await paidOut();
  await market.razorpay.collectPayoutFees();
  for (let night = 0; night < 3; night++) await market.advance(day);

  expect(await accounts(dayOfPayment)).toMatchObject({ gateway: total - fee - tax, bank: 0 });
  expect(await accounts()).toMatchObject({
    gateway: 0,
    bank: total - fee - tax - share - payoutFee,
    gateway_fees: fee + payoutFee,
    fee_tax: tax,
    revenue: total - share,
  });
  const [{ settlement_utr }] = market.razorpay.books.lines.values();
  expect(await desk.staff.call(getLedger)).toContain(settlement_utr);
  expect(await desk.attention("difference")).toEqual([]);
});

it("posts a correction once, however often it is sent", async () => {
  const body = { debit: "bank", credit: "own_funds", amount: 50_000_00, reason: "Opening funds" };
  const params = { id: randomUUID() };
  const send = (changes = {}) =>
    desk.staff.call(postCorrection, { params, body: { ...body, ...changes } });
  await Promise.all([send(), send()]);
  await expect(send({ amount: 1 })).rejects.toMatchObject({ code: "posted" });
  for (const credit of ["bank", "owners_owed"]) {
    await expect(send({ credit })).rejects.toMatchObject({
      fields: { credit: expect.any(String) },
    });
  }
  expect((await accounts()).own_funds).toBe(50_000_00);
});

it("lists the debt of an owner who has left, and keeps their name and PAN only until it ends", async () => {
  const booking = await paidOut();
  await desk.act({ name: "refundAsStaff", id: booking.id }, { amount: total, expectedRefunded: 0 });
  await scene.owner.call(deleteMe);
  await market.advance(30 * day);
  await market.advance(3);
  const [debt] = await desk.attention("debt");
  expect(debt).toMatchObject({ title: "An owner has left with a debt", amount: share });
  expect(debt.details[1]).toContain(`${kycForm.legalName}, PAN ${kycForm.pan}`);

  const [repay, writeOff] = debt.actions;
  const repayment = { amount: 20_000_00, bankReference: "NEFT771" };
  await expect(desk.act(repay, { ...repayment, amount: share + 1 })).rejects.toMatchObject({
    status: 400,
  });
  await desk.act(repay, repayment);
  await expect(desk.act(repay, repayment)).rejects.toMatchObject({ code: "reference_used" });
  expect(await desk.attention("debt")).toMatchObject([{ amount: 9_700_00, details: debt.details }]);

  await desk.act(writeOff);
  await expect(desk.act(writeOff)).rejects.toMatchObject({ code: "nothing_owed" });
  expect(await desk.attention("debt")).toEqual([]);
  expect(await balances(market, booking)).toEqual({ bank: -9_700_00, losses: 9_700_00 });
  const kept = market.db.selectFrom("ownerDebts").where("sealedIdentity", "is not", null);
  expect(await kept.select("ownerId").execute()).toEqual([]);
});
