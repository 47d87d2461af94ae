import { randomBytes } from "node:crypto";
import { updateMe } from "@amrai/core/contract/accounts";
import { rejectRequest } from "@amrai/core/contract/booking-answers";
import { reportPayment } from "@amrai/core/contract/bookings";
import * as api from "@amrai/core/contract/invoices";
import { deleteMe, downloadMyData } from "@amrai/core/contract/privacy";
import { saveTripPage, sendRsvp } from "@amrai/core/contract/trip-pages";
import { addDays } from "@amrai/core/dates";
import { expect, it } from "vitest";
import { sampleCompany } from "../../../../dev/demo/company";
import * as stays from "../../../../test/support/bookings";
import { change, changeRequest, payBalance } from "../../../../test/support/changes";
import { useDesk } from "../../../../test/support/desk";
import { friendWith } from "../../../../test/support/groups";
import { publishListing } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp, signUpReviewer } from "../../../../test/support/people";
import { balances, payoutsFor } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";
import { company, givePan, gstinOf, invoicesOf } from "../../../../test/support/tax";
import { findTraces } from "../../../../test/support/traces";
import { tax } from "./feature";
import { partiesOf, partyAt } from "./parties";

const inMumbai = `${gstinOf("AAACE0000A", "27").toLowerCase()}: 2 Example Marg, Mumbai 400001`;
const settings = {
  ...sampleCompany,
  COMPANY_GSTINS: `${sampleCompany.COMPANY_GSTINS}; ${inMumbai}`,
};
const market = useMarketplace({ frozen: true, settings });
const scene = useScene(market);
const desk = useDesk(market);

const book = (more = {}, property = scene.property) =>
  stays.book(market, scene.guest, property, { ...stays.longWeekend(market), ...more });
const summary = async (booking) =>
  (await invoicesOf(scene.guest, booking)).items.map((it) => [
    it.kind,
    it.supply,
    it.percent,
    it.total,
  ]);
const bytesOf = async (reply: Promise<Response>) => Buffer.from(await (await reply).arrayBuffer());
const pdfOf = ({ id }, document) =>
  bytesOf(scene.guest.send(api.getInvoice, { params: { id, documentId: document.id } }));

it("invoices the whole bill at an advance, and gives each payer a receipt", async () => {
  const booking = await book({
    ...stays.longWeekend(market, 30),
    payNow: "advance",
    billing: company,
  });
  const params = { id: booking.id };
  const { group } = await scene.guest.call(saveTripPage, {
    params,
    body: { organiserHeads: 2, splitAmong: "booked" },
  });
  const friend = friendWith(market, group.token);
  await friend.rsvp(2);
  await friend.payShare();
  await payBalance(market, scene.guest, booking);
  await market.razorpay.pay(booking.orderId);
  await market.settle();

  const { items, receipts } = await invoicesOf(scene.guest, booking);
  expect(items).toMatchObject([
    { number: "36T/2627/000001", supply: "stay", taxable: 27_966_10, cgst: 2516_95, sgst: 2516_95 },
    { number: "36T/2627/000002", supply: "service_fee", total: 1650_00, igst: 251_69 },
  ]);
  expect(receipts.map(({ total }) => total)).toEqual([8663_00, 34_650_00 - 8663_00 - 6930_00]);
  expect(await scene.guest.call(api.getBilling)).toEqual({ billing: company });
  expect(market.mail.sent(scene.guest.email)[0].text).toContain(`/trips/${booking.id}/invoices`);

  const [, token] = /receipts\/(\S+)/.exec(market.mail.sent(friend.email)[0].text)!;
  const open = (token) => market.anyone.send(api.getFriendsReceipt, { params: { token } });
  expect(String(await bytesOf(open(token)))).toMatch(/^%PDF/);
  expect((await open(receipts[0].id)).status).toBe(404);
});

it("leaves a friend's receipt as it was when they pay again under another name", async () => {
  const booking = await book({ ...stays.longWeekend(market, 30), payNow: "advance" });
  const { group } = await scene.guest.call(saveTripPage, {
    params: { id: booking.id },
    body: { organiserHeads: 2, splitAmong: "booked" },
  });
  const friend = friendWith(market, group.token, "Dev");
  await friend.rsvp(2);
  await friend.payShare();
  await market.settle();
  const [, token] = /receipts\/(\S+)/.exec(market.mail.sent(friend.email)[0].text)!;
  const receipt = () => bytesOf(market.anyone.send(api.getFriendsReceipt, { params: { token } }));
  const issued = await receipt();

  await market.anyone.call(sendRsvp, { ...friend.visit, body: { name: "Isha", heads: 3 } });
  await friend.payShare();
  expect((await receipt()).equals(issued)).toBe(true);
});

it("charges local tax where Amrai is registered, and IGST on a stay anywhere else", async () => {
  const stayIn = async (state) =>
    (
      await invoicesOf(
        scene.guest,
        await book({}, await publishListing(market, scene.owner, { state })),
      )
    ).items;
  expect(await stayIn("Maharashtra")).toMatchObject([
    { number: "27T/2627/000001", cgst: 2516_95 },
    { cgst: 125_85 },
  ]);
  expect(await stayIn("Goa")).toMatchObject([{ cgst: 0, igst: 5033_90 }, { cgst: 125_85 }]);
});

it("asks for what an invoice needs, but not of a program that sends nothing", async () => {
  const large = stays.nightsFrom(market, 40, 8);
  const refusal = (billing) =>
    stays
      .hold(scene.guest, scene.property, { ...large, billing })
      .catch(({ fields }) => Object.keys(fields));
  expect(await refusal({ state: "goa" })).toEqual(["billing.address"]);
  expect(await refusal({ ...company, state: "Goa" })).toEqual(["billing.state"]);
  expect(await refusal(undefined)).toMatchObject({ status: "pending_payment" });
});

it("asks for an address with a change that passes ₹50,000, for its invoice and no earlier one", async () => {
  const booking = await book({ ...stays.longWeekend(market, 60), billing: { state: "Goa" } });
  const [params, address] = [{ id: booking.id }, "4 Tamarind Close, Mapusa"];
  const longer = (nights: number) => ({ checkOut: addDays(booking.checkOut, nights) });
  const isAsked = async (nights: number) =>
    (await changeRequest(scene.guest, booking, longer(nights))).quote.needsAddress;
  const [first] = (await invoicesOf(scene.guest, booking)).items;
  const asIssued = await pdfOf(booking, first);
  expect([await isAsked(1), await isAsked(4)]).toEqual([false, true]);

  await market.advance(1);
  await scene.guest.call(api.addBillingAddress, { params, body: { address } });
  await scene.guest.call(api.addBillingAddress, {
    params,
    body: { address: "From a second device" },
  });
  expect(await isAsked(4)).toBe(false);
  await change(market, scene, booking, longer(4));

  const { issuedAt } = (await invoicesOf(scene.guest, booking)).items.at(-1);
  const { guest } = await partiesOf(market.deps, booking.id);
  expect(partyAt(guest, new Date(issuedAt)).address).toBe(address);
  expect((await pdfOf(booking, first)).length).toBe(asIssued.length);
});

it("credits a rejected request whole, and owes no tax on it", async () => {
  const booking = await book({}, await publishListing(market, scene.owner, { instantBook: false }));
  await scene.owner.call(rejectRequest, { params: { id: booking.id }, body: { reason: "Closed" } });
  await market.advance(3);
  await market.advance(3);
  expect((await summary(booking)).slice(2)).toEqual([
    ["credit_note", "stay", 18, 33_000_00],
    ["credit_note", "service_fee", 18, 1650_00],
  ]);
  expect(await balances(market, booking)).toEqual({});
});

it("follows changes, and asks the owner about one that crosses into the higher rate", async () => {
  const prices = { weekdayPrice: 7500_00, weekendPrice: 7500_00, cleaningFee: 0 };
  const booking = await book({}, await publishListing(market, scene.owner, prices));
  const quoteFor = async (wanted) => (await changeRequest(scene.guest, booking, wanted)).quote;
  const longer = { checkOut: addDays(booking.checkOut, 1) };
  expect(await quoteFor(longer)).toMatchObject({ needsAnswer: false });
  await change(market, scene, booking, longer);
  const forGuest = await quoteFor({ guests: 11 });
  const forOwner = (await changeRequest(scene.owner, booking, { guests: 11 }, "owner")).quote;
  expect([forGuest.needsAnswer, forGuest.afterGst, forOwner.afterGst]).toEqual([
    true,
    undefined,
    { before: 25_571_42, after: 23_918_64 },
  ]);
  await change(market, scene, booking, { guests: 11 });

  expect((await summary(booking)).filter(([, supply]) => supply === "stay")).toEqual([
    ["invoice", "stay", 5, 22_500_00],
    ["invoice", "stay", 5, 7500_00],
    ["credit_note", "stay", 5, 30_000_00],
    ["invoice", "stay", 18, 32_000_00],
  ]);
});

it("leaves a booking that was paid before tax was on untaxed", async () => {
  await market.restart({ COMPANY_GSTINS: "" });
  const booking = await book(stays.longWeekend(market, 1));
  await market.restart(settings);
  await change(market, scene, booking, { guests: 11 });
  await stays.completeStay(market, booking);
  await stays.sendPayouts(market);
  expect(await invoicesOf(scene.guest, booking)).toMatchObject({ items: [], receipts: [] });
  expect(payoutsFor(market, booking)).toEqual([["processed", 31_050_00]]);
});

it("never changes a document, whatever becomes of its guest, its stay, the company or the key", async () => {
  await scene.guest.call(updateMe, { body: { name: "லக்ஷ்மி श्रीनिवास" } });
  const booking = await book();
  const [invoice] = (await invoicesOf(scene.guest, booking)).items;
  const original = await pdfOf(booking, invoice);
  expect(String(original)).toMatch(/(?=.*NotoSansTamil)(?=.*NotoSansDevanagari)/s);

  await scene.guest.call(updateMe, { body: { name: "Someone Else" } });
  await change(market, scene, booking, stays.longWeekend(market, 50));
  const newKey = randomBytes(32).toString("base64");
  await market.restart({ ENCRYPTION_KEYS: `${newKey},${market.env.ENCRYPTION_KEYS}` });
  await tax.reseal(market.deps);
  const keys = market.env.ENCRYPTION_KEYS;
  await market.restart({ ENCRYPTION_KEYS: newKey, COMPANY_NAME: "Renamed Limited" });
  expect((await pdfOf(booking, invoice)).equals(original)).toBe(true);
  const params = { id: booking.id, documentId: invoice.id };
  expect((await bytesOf(desk.staff.send(api.getCaseInvoice, { params }))).equals(original)).toBe(
    true,
  );
  await market.restart({ ...settings, ENCRYPTION_KEYS: keys });

  const { db } = market;
  for (const edit of [
    db.updateTable("taxDocuments").set({ percent: 5 }),
    db.deleteFrom("taxDocuments"),
  ]) {
    await expect(edit.where("id", "=", invoice.id).execute()).rejects.toThrow("append-only");
  }
});

it("numbers without a gap while payments and readers race across midnight on 31 March", async () => {
  await stays.advanceTo(market, "2027-03-31T18:29:59Z");
  const holds = [];
  for (let n = 0; n < 12; n += 1) {
    const guest = await signUp(market);
    holds.push({
      guest,
      ...(await stays.hold(
        guest,
        await publishListing(market, scene.owner),
        stays.longWeekend(market),
      )),
    });
  }
  const payAndRead = async ({ guest, id, orderId }) => {
    const { paymentId, signature } = await market.razorpay.pay(orderId);
    await guest.call(reportPayment, { params: { id }, body: { paymentId, signature } });
    return (await invoicesOf(guest, { id })).items;
  };
  const early = holds.slice(0, 6).map(payAndRead);
  await Promise.race(early);
  market.clock.set(new Date("2027-03-31T18:30:00Z"));
  const issued = (await Promise.all([...early, ...holds.slice(6).map(payAndRead)])).flat();

  const years = issued.map(
    ({ number, issuedAt }) => `${number.slice(4, 8)} at ${issuedAt.slice(11, 19)}`,
  );
  expect([issued.length, new Set(years)]).toEqual([
    24,
    new Set(["2627 at 18:29:59", "2728 at 18:30:00"]),
  ]);
  const series = await market.db
    .selectFrom("taxDocuments")
    .select(({ fn }) => ["series", fn.countAll().as("count"), fn.max("serial").as("last")])
    .groupBy("series")
    .execute();
  expect(series.filter(({ count, last }) => count !== last)).toEqual([]);
});

it("bears the tax itself when a refund comes after the time for credit notes", async () => {
  const booking = await book(stays.longWeekend(market, 1));
  await stays.completeStay(market, booking);
  await stays.sendPayouts(market);
  const before = await balances(market, booking);
  market.clock.set(new Date("2028-12-01T06:00:00Z"));
  await desk.act(
    { name: "refundAsStaff", id: booking.id },
    { amount: 34_650_00, expectedRefunded: 0 },
    await signUpReviewer(market),
  );

  const { stay_gst, service_gst, losses, gst_ahead } = await balances(market, booking);
  expect([stay_gst, service_gst, losses, gst_ahead]).toEqual([
    before.stay_gst,
    before.service_gst,
    5788_98,
    undefined,
  ]);
});

it("keeps only what documents say of those who leave, and only while the law asks", async () => {
  const [name, pan] = ["Zoya Thanawala", "ZZZPT9876K"];
  const billing = { state: "Goa", address: "9 Casuarina Walk, Panaji" };
  const browser = await signUp(market);
  await stays.hold(browser, scene.property, {
    ...stays.longWeekend(market, 30),
    billing: { ...billing, address: "Never paid, Margao" },
  });
  await scene.guest.call(updateMe, { body: { name } });
  await givePan(market, scene.owner, pan);
  await stays.completeStay(market, await book({ ...stays.longWeekend(market, 1), billing }));
  expect(await scene.guest.call(downloadMyData)).toContain(billing.address);
  for (const person of [scene.guest, scene.owner, browser]) await person.call(deleteMe);
  expect(market.mail.sent(scene.guest.email)[0].text).toContain("keep tax records");

  const tracesOn = async (day: string) => {
    market.clock.set(new Date(day));
    await tax.sweeps.eraseOldRecords(market.deps);
    return findTraces(market, [name, billing.address, pan, "Never paid"]);
  };
  expect(await tracesOn("2035-12-31")).toEqual(
    [name, billing.address, pan].map((text) => `tax_parties: ${text}`),
  );
  expect(await tracesOn("2036-01-01")).toEqual([]);
});
