import { randomUUID } from "node:crypto";
import { getBusiness, getTaxReturn, recordTaxPayment } from "@amrai/core/contract/business";
import { getDashboard, getHostBooking, getStatement } from "@amrai/core/contract/earnings";
import { listHostInvoices } from "@amrai/core/contract/invoices";
import * as api from "@amrai/core/contract/owner-tax";
import { getBalances, previewStaffRefund } from "@amrai/core/contract/staff-money";
import { addDays, monthStart } from "@amrai/core/dates";
import { sum } from "@amrai/core/money";
import { beforeEach, describe, expect, it } from "vitest";
import { sampleCompany } from "../../../../dev/demo/company";
import * as stays from "../../../../test/support/bookings";
import { useDesk } from "../../../../test/support/desk";
import { publishListing, verifiedOwner } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { balances, payoutsFor } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";
import {
  address,
  company,
  givePan,
  gstinOf,
  invoicesOf,
  register,
} from "../../../../test/support/tax";
import { readProductionSettings } from "../../production/settings";

const market = useMarketplace({
  frozen: true,
  settings: sampleCompany,
  now: "2027-04-02T04:30:00Z",
});
const scene = useScene(market);
const desk = useDesk(market);

let owners = 1000;
/** A firm's, which has no allowance. */
let pan: string;
beforeEach(() => givePan(market, scene.owner, (pan = `ABCFR${++owners}F`)));

const book = (more = {}, property = scene.property) =>
  stays.book(market, scene.guest, property, { ...stays.longWeekend(market, 1), ...more });
const asOwner = (route, { id }, owner = scene.owner) => owner.call(route, { params: { id } });
const refund = ({ id }, amount) =>
  desk.act({ name: "refundAsStaff", id }, { amount, expectedRefunded: 0 });
const subjects = () => market.mail.sent(scene.owner.email).map(({ subject }) => subject);

async function payOut(booking) {
  await stays.completeStay(market, booking);
  await stays.sendPayouts(market);
}

it("pays an unregistered owner's GST out of their share, which stays 90%", async () => {
  const booking = await book();
  const withheld = { gst: 5033_90, tcs: 0, tds: 29_36 };
  expect(await asOwner(getHostBooking, booking)).toMatchObject({ withheld, payout: null });
  await payOut(booking);

  expect(await asOwner(getHostBooking, booking)).toMatchObject({
    ownerPayout: 29_700_00,
    withheld,
    payout: { amount: 24_636_74, deducted: 0 },
  });
  expect(payoutsFor(market, booking)).toEqual([["processed", 24_636_74]]);
  expect((await scene.owner.call(getDashboard)).earnings.allTime).toBe(29_700_00);
  const { revenue, stay_gst, service_gst, tds, ...others } = await balances(market, booking);
  expect([revenue, stay_gst, service_gst, tds]).toEqual([-4194_92, -5033_90, -755_08, -29_36]);
  expect(Object.keys(others).join()).not.toMatch(/held|gst_ahead|owners_owed/);
  expect(await scene.owner.call(getStatement)).toContain(
    "29700.00,,33000.00,3300.00,5033.90,0.00,29.36,24636.74",
  );
  expect(await scene.owner.call(api.getTaxYear, { query: { year: 2027 } })).toEqual({
    ...withheld,
    gross: 33_000_00,
    commission: 3300_00,
    commissionGst: 503_38,
    transfer: 24_636_74,
  });
});

it("takes only TCS and TDS from an owner who was registered when the guest paid", async () => {
  const earlier = await book({}, await publishListing(market, scene.owner));
  await register(scene.owner, desk.staff, gstinOf(pan));
  const elsewhere = await book({}, await publishListing(market, scene.owner, { state: "Goa" }));
  const booking = await book({ billing: company });
  for (const other of [earlier, elsewhere]) {
    expect((await asOwner(getHostBooking, other)).withheld).toMatchObject({ gst: 5033_90, tcs: 0 });
    await refund(other, other.total);
  }
  await payOut(booking);

  expect(payoutsFor(market, booking)).toEqual([["processed", 29_530_80]]);
  expect(await invoicesOf(scene.guest, booking)).toMatchObject({
    items: [{ supply: "service_fee" }],
    ownerInvoices: true,
  });
  expect(await asOwner(listHostInvoices, booking)).toMatchObject({
    items: [{ number: "36H/2728/000002", total: 3300_00, cgst: 251_69 }],
    ownInvoice: {
      taxable: 27_966_10,
      cgst: 2516_95,
      billTo: company,
      collectorGstin: sampleCompany.COMPANY_GSTINS.slice(-15),
    },
  });
  expect(await asOwner(api.getSeller, scene.property, market.anyone)).toEqual({
    seller: { name: "Meera Reddy", gstin: gstinOf(pan) },
  });
});

it("gives back the GST on a refund after the payout, and sets its TDS against the next booking", async () => {
  const booking = await book();
  await payOut(booking);
  const preview = await desk.staff.call(previewStaffRefund, {
    params: { id: booking.id },
    query: { amount: 16_500_00 },
  });
  await refund(booking, 16_500_00);
  const debt = 14_850_00 - 2516_96;
  expect([preview.ownerOwes, (await scene.owner.call(getDashboard)).debt]).toEqual([debt, debt]);
  expect(await scene.owner.call(getStatement)).toContain(
    ",-16500.00,-1650.00,-2516.96,0.00,0.00,-12333.04",
  );

  const next = await book();
  await payOut(next);
  expect(payoutsFor(market, next)).toEqual([["processed", 24_666_10 - 15_39 - debt]]);
});

it("credits a loss that Amrai bears, and pays the owner as if the money had stayed", async () => {
  const booking = await book();
  await market.razorpay.refundInDashboard(booking.paymentId);
  await market.settle();
  await desk.act(await desk.offered(booking, "absorbLoss"));
  await payOut(booking);
  expect((await invoicesOf(scene.guest, booking)).items.map(({ kind }) => kind)).toEqual([
    "invoice",
    "invoice",
    "credit_note",
    "credit_note",
  ]);
  expect(payoutsFor(market, booking)).toEqual([["processed", 24_666_10 - 27_97]]);
  expect(Object.keys(await balances(market, booking)).join()).not.toMatch(
    /held|gst_ahead|stay_gst/,
  );
});

it("catches up TDS once for a PAN, across accounts whose stays earn at the same moment", async () => {
  const twin = await verifiedOwner(market);
  const prices = { weekdayPrice: 50_000_00, weekendPrice: 50_000_00, cleaningFee: 0 };
  const sold = [];
  for (const owner of [scene.owner, twin, scene.owner, twin, scene.owner, twin]) {
    await givePan(market, owner, "ABCPT7777T");
    sold.push({ owner, ...(await book({}, await publishListing(market, owner, prices))) });
  }
  expect((await twin.call(api.getTaxStatus)).bearsTds).toBe(false);
  await stays.completeStay(market, sold[0]);

  const [first, second] = await Promise.all(
    [scene.owner, twin].map((owner) => owner.call(api.getTaxYear, { query: { year: 2027 } })),
  );
  expect(first.tds + second.tds).toBe(Math.round((6 * (127_118_64 + 6355_94)) / 1000));
  expect((await twin.call(api.getTaxStatus)).bearsTds).toBe(true);
});

it("tells staff and the owner when sales pass ₹20 lakh without a GSTIN", async () => {
  const prices = { weekdayPrice: 150_000_00, weekendPrice: 150_000_00 };
  const sold = [];
  for (let n = 0; n < 6; n += 1)
    sold.push(await book({}, await publishListing(market, scene.owner, prices)));
  await stays.completeStay(market, sold[0]);

  expect(await desk.attention("tax")).toMatchObject([{ title: "An owner must register for GST" }]);
  expect(subjects().filter((subject) => subject.includes("need to register"))).toHaveLength(1);
  const declaring = scene.owner.call(api.declareUnregistered, { body: { state: "Goa", address } });
  await expect(declaring).rejects.toMatchObject({ code: "must_register" });
  await register(scene.owner, desk.staff, gstinOf(pan));
  expect(await desk.attention("tax")).toEqual([]);
});

it("takes a GSTIN only under the owner's PAN, and only as a reviewer read it", async () => {
  const send = (gstin) => scene.owner.call(api.addGstin, { body: { gstin, address } });
  await expect(send(gstinOf("ZZZFR0000F"))).rejects.toThrow("not under the PAN");
  await send(gstinOf(pan));
  const [stale] = (await desk.attention("tax"))[0].actions;
  await send(gstinOf(pan).toLowerCase());
  await expect(desk.act(stale)).rejects.toMatchObject({ status: 404 });

  const [verify, reject] = (await desk.attention("tax"))[0].actions;
  await desk.act(reject, { reason: "It is a composition registration." });
  await expect(desk.act(verify)).rejects.toMatchObject({ code: "not_waiting" });
  expect(await scene.owner.call(api.getTaxStatus)).toMatchObject({
    needsAnswer: true,
    gstins: [{ status: "rejected", reason: "It is a composition registration." }],
  });
});

it("drops TCS that a later month's refund would take below zero", async () => {
  await register(scene.owner, desk.staff, gstinOf(pan));
  const booking = await book();
  await payOut(booking);
  await stays.advanceTo(market, monthStart(addDays(booking.checkOut, 2), 1));
  await refund(booking, 16_500_00);
  expect((await asOwner(getHostBooking, booking)).withheld.tcs).toBe(139_84);

  const next = await book();
  await payOut(next);
  expect((await asOwner(getHostBooking, next)).withheld.tcs).toBe(69_92);
});

describe("the accountant, after all of the above,", () => {
  const monthsOf = async () =>
    (await desk.staff.call(getBusiness, { query: { year: 2027 } })).items;

  async function taxIn(name, month, keep: (row: any) => boolean = () => true) {
    const csv = await desk.staff.call(getTaxReturn, { query: { name, month } });
    const [headings, ...lines] = csv
      .trim()
      .split("\r\n")
      .map((line) => line.split(","));
    const rows = lines.map((cells) =>
      Object.fromEntries(cells.map((cell, n) => [headings[n], cell])),
    );
    const taxes = rows
      .filter(keep)
      .flatMap((row) => headings.filter((it) => /^([ICS]GST|TDS)/.test(it)).map((it) => row[it]));
    return sum(taxes.map((cell) => Math.round(cell * 100)));
  }

  it("gets returns whose totals are the ledger's, month by month", async () => {
    await payOut(await book({ billing: company }));
    const balanceOn = async (on) =>
      Object.fromEntries(
        (await desk.staff.call(getBalances, { query: { on } })).accounts.map((it) => [
          it.account,
          it.balance,
        ]),
      );
    for (const { month, taxes, owedToGovernment, owedToOwners } of await monthsOf()) {
      const [start, end] = [
        await balanceOn(addDays(month, -1)),
        await balanceOn(addDays(monthStart(month, 1), -1)),
      ];
      const inLedger = taxes.map(({ account }) => end[account] - start[account]);
      expect([
        await taxIn("gstr-1", month, (row) => row.Table.startsWith("15")),
        await taxIn("gstr-1", month, (row) => !row.Table.startsWith("15")),
        await taxIn("gstr-8", month),
        await taxIn("tds", month),
      ]).toEqual(inLedger);
      expect(await taxIn("gstr-1-sac", month)).toBe(inLedger[0] + inLedger[1]);
      expect(taxes.map(({ arose }) => arose)).toEqual(inLedger);
      expect([owedToGovernment, owedToOwners]).toEqual([
        sum(taxes.map(({ account }) => end[account])),
        end.owners_owed,
      ]);
    }
    const april = (name) => desk.staff.call(getTaxReturn, { query: { name, month: "2027-04-15" } });
    expect(await april("gstr-1")).toContain(
      `4A B2B,${company.gstin},${company.companyName},Tax invoice,36T/2728/`,
    );
    expect(await april("gstr-1-documents")).toMatch(
      /Tax invoice,36T\/2728\/000001,36T\/2728\/0*(\d+),\1,0/,
    );
  });

  it("records a month's tax as paid, once, in whole rupees", async () => {
    const month = "2027-04-01";
    const april = async () => (await monthsOf()).at(-1).taxes[0];
    const [{ arose, toPay }, before] = [await april(), await balances(market)];
    const params = { id: randomUUID() };
    const pay = (more = {}) =>
      desk.staff.call(recordTaxPayment, {
        params,
        body: { account: "stay_gst", month, amount: toPay, bankReference: "CPIN 123", ...more },
      });

    await expect(pay({ amount: toPay + 100 })).rejects.toThrow("left to pay");
    await expect(pay({ amount: 0, inputCredit: 100 })).rejects.toMatchObject({
      fields: { inputCredit: "This tax must be paid in cash." },
    });
    await Promise.all([pay(), pay()]);
    await expect(pay({ amount: 100 })).rejects.toMatchObject({ code: "posted" });

    const after = await balances(market);
    expect([toPay % 100, toPay === arose, await april()]).toEqual([
      0,
      false,
      { account: "stay_gst", arose, toPay: 0 },
    ]);
    expect([after.stay_gst - before.stay_gst, before.bank - after.bank]).toEqual([arose, toPay]);
  });
});

it("tells an owner once how tax works, and asks for a declaration each year", async () => {
  const told = () => subjects().filter((subject) => /tax|GST/.test(subject));
  await market.advance(1);
  const { needsAnswer } = await scene.owner.call(api.declareUnregistered, {
    body: { state: "goa", address },
  });
  await market.advance(1);
  expect([needsAnswer, told()]).toEqual([false, ["How tax comes out of your payouts"]]);
  await stays.advanceTo(market, "2028-04-01");
  await market.advance(1);
  expect(told()).toEqual([
    "Do you need to register for GST this year?",
    "How tax comes out of your payouts",
  ]);
});

it("does not start with a live key and no GSTIN, or with a GSTIN and no name", () => {
  const start = (env) => () => readProductionSettings(env);
  expect(start({ RAZORPAY_KEY_ID: "rzp_live_1" })).toThrow("COMPANY_GSTINS: A live Razorpay key");
  expect(start({ RAZORPAY_KEY_ID: "rzp_test_1" })).not.toThrow("COMPANY_");
  expect(start({ RAZORPAY_KEY_ID: "rzp_live_1", ...sampleCompany })).not.toThrow("COMPANY_");
  expect(start({ COMPANY_GSTINS: gstinOf() })).toThrow(
    /COMPANY_ADDRESS.*COMPANY_NAME.*COMPANY_SIGNATORY/s,
  );
  expect(start({ ...sampleCompany, COMPANY_GSTINS: `${gstinOf()}, 29AAGCR4375J1ZV` })).toThrow(
    "29AAGCR4375J1ZV: One character",
  );
});
