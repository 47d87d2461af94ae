import { readFile } from "node:fs/promises";
import { getBooking } from "@amrai/core/contract/bookings";
import { getDashboard } from "@amrai/core/contract/earnings";
import { sum } from "@amrai/core/money";
import { afterAll, beforeAll, expect, test } from "vitest";
import { at } from "../routes/samples/sample";
import { advanceTo, cancel, completeStay, sendPayouts } from "../support/bookings";
import { createScratchDatabase } from "../support/database";
import { useMarketplace } from "../support/marketplace";
import { balances } from "../support/records";
import { connectedTo } from "./inspect-database";
import { now, records } from "./records.json";
import { dumpFile, storedSettings } from "./stored-copy";

const stored = await createScratchDatabase();
afterAll(() => stored.drop());
const market = useMarketplace({ now, frozen: true, settings: storedSettings });
const guest = () => market.as(records.tokens.guest);
const read = (id: string) => guest().call(getBooking, at(id));

const breakdownOf = (nights: number[], lines: [string, number][], totals: object) => ({
  nights: nights.map((price, index) => ({ date: `2027-06-0${index + 1}`, price })),
  lines: lines.map(([label, amount]) => ({ label, amount })),
  ...{ nightsTotal: sum(nights), extraGuestTotal: 0, visitorTotal: 0, cleaningFee: 0, ...totals },
});

/** Lapsed holds as the first release wrote them, with the kinds of line that the dump lacks. */
// prettier-ignore
const [party, dayOut] = [
  { id: crypto.randomUUID(), guests: 12, visitors: 5, service_fee: 3175_00, total: 66_675_00, owner_payout: 57_150_00,
    breakdown: breakdownOf(
      [12_000_00, 12_600_00],
      [["2 nights", 24_600_00], ["2 extra guests", 2000_00], ["5 day visitors", 1500_00], ["Bonfire", 1500_00],
        ["Lunch for 17", 6800_00], ["Meals for 17", 26_100_00], ["Cleaning fee", 1000_00], ["Service fee", 3175_00]],
      { extraGuestTotal: 2000_00, visitorTotal: 1500_00, addOnTotal: 34_400_00, cleaningFee: 1000_00 }) },
  { id: crypto.randomUUID(), slot_name: "Evening", service_fee: 350_00, total: 7350_00, owner_payout: 6300_00,
    breakdown: breakdownOf(
      [6000_00],
      [["Evening", 6000_00], ["2 extra guests", 400_00], ["Cleaning fee", 600_00], ["Service fee", 350_00]],
      { addOnTotal: 1000_00 }) },
];

let released: Record<string, any[]>;

beforeAll(async () => {
  await connectedTo(stored.url, async (client) => client.query(await readFile(dumpFile, "utf8")));
  await connectedTo(stored.url, async (client) => {
    for (const hold of [party, dayOut]) {
      const lapsed = {
        ...hold,
        reference: hold.id,
        order_id: hold.id,
        status: "expired",
        check_order_at: null,
      };
      await client.query(
        "insert into bookings select (jsonb_populate_record(b, $1)).* from bookings b where id = $2",
        [lapsed, records.held],
      );
    }
    released = {};
    for (const table of ["bookings", "payments", "refunds", "payouts"]) {
      released[table] = (await client.query(`select * from ${table}`)).rows;
    }
  });
  remindRazorpay();
  await market.restart({ DATABASE_URL: stored.url });
});

/** Gives the stand-in the records that Razorpay had at the moment of the dump. */
function remindRazorpay() {
  const save = (entity: string, id: string, amount: number, made: Date, more: object) =>
    market.razorpay.books.save({
      ...{ entity, id, amount, currency: "INR", notes: [], created_at: made.getTime() / 1000 },
      ...more,
    } as any);
  for (const { id, order_id, total, payment_id, created_at } of released.bookings) {
    const state = payment_id
      ? { status: "paid", amount_paid: total }
      : { status: "created", amount_paid: 0 };
    save("order", order_id, total, created_at, { ...state, receipt: id, attempts: 0 });
  }
  for (const { id, order_id, amount, refunded, method, captured_at } of released.payments) {
    const isBack = released.refunds.some(
      (each) => each.payment_id === id && each.status === "done",
    );
    const state = { status: "captured", captured: true, amount_refunded: isBack ? refunded : 0 };
    save("payment", id, amount, captured_at, { ...state, order_id, method, fee: 0, tax: 0 });
  }
  for (const {
    gateway_id,
    payment_id,
    amount,
    status,
    attempt_key,
    created_at,
  } of released.refunds) {
    const state = { status: status === "done" ? "processed" : "failed", acquirer_data: {} };
    save("refund", gateway_id, amount, created_at, { ...state, payment_id, receipt: attempt_key });
  }
  for (const {
    gateway_id,
    amount,
    status,
    attempt_key,
    bank_reference,
    sent_at,
  } of released.payouts) {
    const state = { status: status === "paid" ? "processed" : "failed", utr: bank_reference };
    save("payout", gateway_id, amount, sent_at, {
      ...state,
      reference_id: attempt_key,
      purpose: "payout",
      fees: 0,
      tax: 0,
    });
  }
}

test("each booking's bill reads as its breakdown did", async () => {
  const own = released.bookings.filter(({ guest_id }) => guest_id === records.users.guest);
  expect(own).toHaveLength(7);
  for (const row of own) {
    const { perHead, ...breakdown } = row.breakdown;
    expect(await read(row.id)).toMatchObject({
      ...breakdown,
      total: row.total,
      serviceFee: row.service_fee,
      ownerPayout: row.owner_payout,
      orderId: row.order_id,
      paymentId: row.payment_id,
    });
  }
});

test("lines get their kinds and figures back, even an add-on that is named like another line", async () => {
  const linesOf = async ({ id }) =>
    (
      await market.db
        .selectFrom("billRevisions")
        .select("lines")
        .where("bookingId", "=", id)
        .execute()
    )[0].lines;
  expect(await linesOf(party)).toMatchObject([
    { kind: "night", date: "2027-06-01", amount: 12_000_00, payee: "owner" },
    { kind: "night", date: "2027-06-02" },
    { kind: "extra_guests", guests: 2, days: 2 },
    { kind: "visitors", visitors: 5 },
    { kind: "add_on", name: "Bonfire", per: "booking", price: 1500_00 },
    { kind: "add_on", name: "Lunch", per: "guest", price: 400_00 },
    { kind: "add_on", name: "Meals", per: "guest_day", price: 900_00 },
    { kind: "cleaning" },
    { kind: "service_fee", payee: "platform" },
  ]);
  expect((await linesOf(dayOut)).map(({ kind }) => kind)).toEqual([
    "slot",
    "add_on",
    "add_on",
    "service_fee",
  ]);
});

test("a hold, a request, a stay, a refund and a payout in flight finish with the same amounts", async () => {
  const { books } = market.razorpay;
  const sent = (transfers: Map<string, { status: string; amount: number }>) =>
    [...transfers.values()]
      .filter(({ status }) => status === "processed")
      .map(({ amount }) => amount);

  // No app and no webhook reports it, so only the order check that was due can find it.
  await market.razorpay.pay(records.heldOrder, { webhook: false });
  await market.advance(15);
  const held = await read(records.held);
  expect(held).toMatchObject({ status: "confirmed", payments: [{ amount: 34_650_00 }] });

  await advanceTo(market, "2027-01-24T06:30:00Z");
  expect(await read(records.requested)).toMatchObject({
    status: "expired",
    refundAmount: 34_650_00,
  });
  expect(await cancel(guest(), { id: records.confirmed })).toMatchObject({
    refundAmount: 16_500_00,
    ownerPayout: 14_850_00,
  });
  await completeStay(market, held);
  await sendPayouts(market);

  expect(sent(books.refunds).sort((a, b) => a - b)).toEqual([
    1000_00, 9450_00, 16_500_00, 34_650_00,
  ]);
  // Two completed stays, less the debt of ₹900; half of the cancelled stay; and the hold's stay.
  expect(sum(sent(books.payouts))).toBe(8100_00 + 11_700_00 - 900_00 + 14_850_00 + 29_700_00);
  expect(await market.as(records.tokens.owner).call(getDashboard)).toMatchObject({
    earnings: { allTime: 7200_00 + 11_700_00 + 29_700_00 },
    cancellations: { allTime: 14_850_00 },
    pendingPayouts: 0,
    debt: 0,
  });
  const {
    held: unshared,
    owners_owed,
    refunds_owed,
  } = await balances(market, ...released.bookings);
  expect({ unshared, owners_owed, refunds_owed }).toEqual({});
});
