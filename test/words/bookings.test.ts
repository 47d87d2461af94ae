import * as accounts from "@amrai/core/contract/accounts";
import * as bookings from "@amrai/core/contract/bookings";
import * as sync from "@amrai/core/contract/calendar-sync";
import { getInvoice } from "@amrai/core/contract/invoices";
import { getKycCase } from "@amrai/core/contract/kyc";
import { listNotifications } from "@amrai/core/contract/notifications";
import { inLanguage } from "@amrai/core/language";
import { fillText } from "@amrai/core/texts";
import { sql } from "kysely";
import { afterAll, afterEach, expect, test } from "vitest";
import { sampleCompany } from "../../dev/demo/company";
import { wordText } from "../../server/src/features/bookings/texts";
import { book, cancel, hold, longWeekend, nightsFrom, reread } from "../support/bookings";
import { calendarOf, startFeedSite, stayEvent } from "../support/feeds";
import { useMarketplace } from "../support/marketplace";
import { signUpReviewer } from "../support/people";
import { useScene } from "../support/scene";
import { invoicesOf } from "../support/tax";

const market = useMarketplace({
  now: "2027-01-04T04:30:00Z",
  frozen: true,
  settings: sampleCompany,
});
const scene = useScene(market);
const site = await startFeedSite();
afterAll(() => site.close());

const headers = { "accept-language": "hi" };
const inHindi = (person) => ({
  call: (route, input = {}) => person.call(route, { ...input, headers }),
  send: (route, input = {}) => person.send(route, { ...input, headers }),
});

// Nobody types Hindi in these tests, so any that is stored has come from a request's language.
afterEach(async () => {
  for (const { schema, name } of await market.db.introspection.getTables()) {
    const { rows } = await sql`select r::text from ${sql.id(schema!, name)} r`.execute(market.db);
    expect(JSON.stringify(rows), name).not.toMatch(/\p{Script=Devanagari}/u);
  }
});

test("a quote and a refusal are worded for their reader, with the same figures", async () => {
  const params = { id: scene.property.id };
  const quote = (reader, query) =>
    reader.call(bookings.getQuote, { params, query }).catch((refusal) => refusal);
  const [english, hindi] = [scene.guest, inHindi(scene.guest)];
  const stay = longWeekend(market);
  const amounts = [32_000_00, 1000_00, 1650_00];
  const lines = (...labels: string[]) =>
    labels.map((label, index) => ({ label, amount: amounts[index] }));
  expect((await quote(hindi, stay)).lines).toEqual(lines("3 रातें", "सफ़ाई फ़ीस", "सर्विस फ़ीस"));
  expect((await quote(english, stay)).lines).toEqual(
    lines("3 nights", "Cleaning fee", "Service fee"),
  );

  const today = { ...nightsFrom(market, 0), guests: 2 };
  expect((await quote(hindi, today)).fields).toEqual({
    checkIn: "चेक-इन कल या उसके बाद ही हो सकता है।",
  });
  expect((await quote(english, today)).fields).toEqual({
    checkIn: "Check-in is from tomorrow onwards.",
  });
});

test("a guest hears of a booking in Hindi, and its owner in English", async () => {
  const { owner, property } = scene;
  const guest = inHindi(scene.guest);
  const tokens = { guest: "ExponentPushToken[guest]", owner: "ExponentPushToken[owner]" };
  await guest.call(accounts.saveLanguage, { body: { language: "hi" } });
  await guest.call(accounts.registerDevice, { body: { pushToken: tokens.guest } });
  await owner.call(accounts.registerDevice, { body: { pushToken: tokens.owner } });
  const booking = await book(market, guest, property, longWeekend(market));

  const confirmed = {
    title: "बुकिंग कन्फ़र्म हो गई",
    body: `${property.name}, गुरु 21 जनवरी – रवि 24 जनवरी, 10 मेहमानों के लिए। आपका रेफ़रेंस ${booking.reference} है। रास्ता देखने के लिए अपनी ट्रिप खोलें।`,
  };
  const sold = {
    title: "New booking",
    body: `${property.name}, Thu 21 Jan – Sun 24 Jan, for 10 guests. You earn ₹29,700.00 before tax.`,
  };
  const told = async (reader) =>
    (await reader.call(listNotifications)).items.find(({ type }) => type === "booking_confirmed");
  expect(await told(guest)).toMatchObject(confirmed);
  expect(await told(owner)).toMatchObject(sold);
  expect((await told(inHindi(owner))).body).toMatch(/के लिए। टैक्स से पहले आपकी कमाई ₹29,700.00 है।$/);
  expect(market.push.sent(tokens.guest)).toMatchObject([confirmed]);
  expect(market.push.sent(tokens.owner)).toContainEqual(expect.objectContaining(sold));

  const mailed = ({ email }, { title }) =>
    market.mail.sent(email).find(({ subject }) => subject === title)!.text;
  expect(mailed(scene.guest, confirmed)).toMatch(/3 रातें.*₹32,000.00[^]*कुल.*₹34,650.00/);
  expect(mailed(owner, sold)).toMatch(/3 nights.*₹32,000.00[^]*Total.*₹34,650.00/);

  await cancel(guest, booking);
  await market.settle();
  expect(market.push.sent(tokens.guest).map(({ body }) => body)).toContainEqual(
    expect.stringContaining("हम ₹34,650.00 का रिफ़ंड भेज रहे हैं।"),
  );
});

test("an invoice and the staff desk are the same in any language", async () => {
  const booking = await book(market, inHindi(scene.guest), scene.property, longWeekend(market));
  const { items } = await invoicesOf(scene.guest, booking);
  const params = { id: booking.id, documentId: items[0].id };
  const pdfFor = async (reader) =>
    Buffer.from(await (await reader.send(getInvoice, { params })).arrayBuffer());
  const pdf = await pdfFor(scene.guest);
  expect(String(pdf)).toMatch(/^%PDF/);
  expect(pdf.equals(await pdfFor(inHindi(scene.guest)))).toBe(true);

  const staff = inHindi(await signUpReviewer(market));
  await expect(staff.call(getKycCase, { params: { id: booking.id } })).rejects.toMatchObject({
    message: "We couldn't find that KYC.",
  });
});

test("our own reason for ending a hold is worded when it is read", async () => {
  const guest = inHindi(scene.guest);
  const held = await hold(guest, scene.property, longWeekend(market));
  await guest.call(bookings.abandonBooking, { params: { id: held.id } });
  const reason = async (reader) => (await reread(reader, held)).timeline.at(-1)!.reason;
  expect(await reason(guest)).toBe("स्टे की ज़रूरत नहीं रही।");
  expect(await reason(scene.guest)).toBe("The stay was no longer wanted.");
});

test("a calendar's faults are worded for whoever reads them", async () => {
  const owner = inHindi(scene.owner);
  const params = { id: scene.property.id };
  const feed = site.publish(calendarOf(stayEvent("2027-06-03", "2027-06-01")));
  const { id } = await owner.call(sync.addCalendarFeed, {
    params,
    body: { name: "Airbnb", address: feed.address },
  });
  feed.answer = (response) => response.writeHead(500).end();

  expect(await owner.call(sync.syncCalendarFeed, { params: { id } })).toMatchObject({
    failure: "कैलेंडर की साइट में गड़बड़ हुई (एरर 500)।",
    skipped: ["गुरु 3 जून 2027 का इवेंट शुरू होने से पहले ही खत्म हो जाता है।"],
  });
  expect((await scene.owner.call(sync.getCalendarSync, { params })).sources).toMatchObject([
    {
      failure: "The calendar's site had a problem (error 500).",
      skipped: ["The event on Thu 3 Jun 2027 ends before it starts."],
    },
  ]);

  const released = { failure: "This link redirects too many times.", skipped: ["And 2 more."] };
  await market.db.updateTable("calendarSources").set(released).where("id", "=", id).execute();
  expect((await owner.call(sync.getCalendarSync, { params })).sources).toMatchObject([released]);
});

test("the longest deadline keeps its hour in a Hindi text", () => {
  const deadline = "2027-10-22T07:00:00Z";
  const facts = { template: "new_request", place: "Farm", checkIn: "2027-10-29", deadline, due: 0 };
  expect(inLanguage("hi", () => fillText(wordText(facts), market.url))).toContain(
    "22 अक्टूबर, दोपहर 12:30 बजे तक",
  );
});
