import { acceptRequest } from "@amrai/core/contract/booking-answers";
import { getBooking } from "@amrai/core/contract/bookings";
import { blockNights, unblockNights } from "@amrai/core/contract/calendar";
import * as api from "@amrai/core/contract/calendar-sync";
import { listNotifications } from "@amrai/core/contract/notifications";
import { cancelOwnBooking, editOwnBooking } from "@amrai/core/contract/own-bookings";
import { addDays } from "@amrai/core/dates";
import ical from "node-ical";
import { afterAll, describe, expect, test } from "vitest";
import { book, hold, pay } from "../../../../test/support/bookings";
import { daySlot, ownedListing } from "../../../../test/support/calendar";
import { calendarOf, startFeedSite, stayEvent } from "../../../../test/support/feeds";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp } from "../../../../test/support/people";

const market = useMarketplace({ now: "2027-01-04T04:30:00Z" });
const site = await startFeedSite();
afterAll(() => site.close());

const weekend = { checkIn: "2027-02-12", checkOut: "2027-02-14" };

async function setUp(overrides = {}) {
  const listing = await ownedListing(market, overrides);
  const { owner, params } = listing;
  return {
    ...listing,
    guest: await signUp(market, { name: "Asha Rao" }),
    soldElsewhere: (checkIn: string, checkOut: string) =>
      owner.call(api.importCalendarFile, {
        params,
        rawBody: calendarOf(stayEvent(checkIn, checkOut)),
      }),
    alerts: async () =>
      (await owner.call(listNotifications)).items.filter(({ type }) => type === "calendar_clash"),
  };
}

describe("an import that clashes", () => {
  test("with a confirmed booking cancels nothing, and alerts the owner once", async () => {
    const { property, guest, soldElsewhere, alerts } = await setUp();
    const { id } = await book(market, guest, property, weekend);
    await soldElsewhere("2027-02-14", "2027-02-20");
    expect(await alerts()).toEqual([]);

    await soldElsewhere("2027-02-13", "2027-02-20");
    await soldElsewhere("2027-02-12", "2027-02-20");
    expect(await alerts()).toMatchObject([
      { bookingId: id, body: expect.stringContaining("has the night of Sat 13 Feb,") },
    ]);
    expect((await guest.call(getBooking, { params: { id } })).status).toBe("confirmed");
  });

  test("alerts again for another calendar, and for a booking that has moved", async () => {
    const { owner, params, record, soldElsewhere, alerts } = await setUp();
    const { id, guestName, amount } = await record(weekend);
    await soldElsewhere(weekend.checkIn, weekend.checkOut);
    const { address } = site.publish(calendarOf(stayEvent(weekend.checkIn, weekend.checkOut)));
    await owner.call(api.addCalendarFeed, { params, body: { name: "Airbnb", address } });
    expect(await alerts()).toHaveLength(2);

    const april = { checkIn: "2027-04-02", checkOut: "2027-04-04" };
    await owner.call(editOwnBooking, { params: { id }, body: { guestName, amount, ...april } });
    await soldElsewhere(april.checkIn, april.checkOut);
    expect(await alerts()).toHaveLength(3);
  });

  test("with a hold ends it, and money that follows is refunded", async () => {
    const { property, guest, soldElsewhere } = await setUp();
    const held = await hold(guest, property, weekend);
    await soldElsewhere("2027-02-13", "2027-02-20");
    await pay(market, guest, held);
    await market.advance(5);
    expect(await guest.call(getBooking, { params: { id: held.id } })).toMatchObject({
      status: "expired",
      refunds: [{ amount: held.total, status: "done" }],
    });
  });

  test("with a request warns the owner at Accept", async () => {
    const { owner, property, guest, soldElsewhere, alerts } = await setUp({ instantBook: false });
    const params = { id: (await book(market, guest, property, weekend)).id };
    await soldElsewhere("2027-02-13", "2027-02-20");
    expect(await alerts()).toEqual([]);
    await expect(owner.call(acceptRequest, { params, body: {} })).rejects.toMatchObject({
      code: "calendar_clash",
    });
    const accepted = await owner.call(acceptRequest, { params, body: { despiteClash: true } });
    expect(accepted.status).toBe("confirmed");
  });
});

describe("a site that repeats our export", () => {
  async function linked(overrides = {}) {
    const scene = await setUp(overrides);
    const { owner, params } = scene;
    const { exportPath } = await owner.call(api.renewCalendarExport, { params });
    return {
      ...scene,
      readExport: async () => (await fetch(market.url + exportPath)).text(),
      shows: (rawBody: string) => owner.call(api.importCalendarFile, { params, rawBody }),
    };
  }
  const titled = (title: string, checkOut = weekend.checkOut) =>
    calendarOf(stayEvent(weekend.checkIn, checkOut, `SUMMARY:${title}`));

  test("under our UIDs takes nothing, even after the nights have opened here", async () => {
    const { owner, params, property, guest, record, readExport, shows, alerts, entries } =
      await linked();
    await book(market, guest, property, weekend);
    const { id } = await record({ checkIn: "2027-04-02", checkOut: "2027-04-04" });
    const nights = { from: "2027-03-01", to: "2027-03-03" };
    await owner.call(blockNights, { params, body: nights });
    const echo = await readExport();
    await shows(echo);
    expect(await alerts()).toEqual([]);

    await owner.call(cancelOwnBooking, { params: { id } });
    await owner.call(unblockNights, { params, query: nights });
    await shows(echo);
    expect(await entries()).toEqual(["booked 2027-02-12 2027-02-13"]);
    expect(await (await linked()).shows(echo), "at another property").toMatchObject({ nights: 7 });
  });

  test("as a closure of its own takes only the nights that aren't ours", async () => {
    const { owner, property, guest, readExport, shows, entries } = await linked({
      instantBook: false,
    });
    const { id } = await book(market, guest, property, weekend);
    await readExport();
    await shows(titled("Airbnb (Not available)", "2027-02-16"));
    await shows(titled("Airbnb (Not available)", "2027-02-16"));
    await owner.call(acceptRequest, { params: { id }, body: {} });
    expect(await entries()).toEqual([
      "booked 2027-02-12 2027-02-13",
      "imported 2027-02-14 2027-02-15",
    ]);
  });

  test("as Booking.com does, in a sale's words, is no clash and gets one calm note", async () => {
    const { owner, property, guest, readExport, shows, entries } = await linked();
    await book(market, guest, property, weekend);
    await readExport();
    await shows(titled("CLOSED - Not available"));
    await shows(titled("CLOSED - Not available"));
    expect(await entries()).toEqual(["booked 2027-02-12 2027-02-13"]);
    const { items } = await owner.call(listNotifications);
    expect(items.filter(({ type }) => type.startsWith("calendar_"))).toMatchObject([
      { type: "calendar_echo", body: expect.stringContaining("nights of Fri 12 and Sat 13 Feb") },
    ]);
  });

  test.each([
    ["Reserved", "2027-02-14", true],
    ["CLOSED - Not available", "2027-02-13", true],
    ["CLOSED - Not available", "2027-02-15", true],
    ["CLOSED - Not available", "2027-02-14", false],
    ["Airbnb (Not available)", "2027-02-14", false],
  ])("may have sold %j until %s, if the export was read: %s", async (title, checkOut, wasRead) => {
    const { property, guest, readExport, shows, alerts, entries } = await linked();
    await book(market, guest, property, weekend);
    if (wasRead) await readExport();
    await shows(titled(title, checkOut));
    await readExport();
    await shows(titled(title, checkOut));
    expect(await alerts()).toHaveLength(1);
    expect(await entries()).toContain(`imported 2027-02-12 ${addDays(checkOut, -1)}`);
  });
});

describe("the export", () => {
  async function readBack(path: string) {
    const text = await (await fetch(market.url + path)).text();
    const events = Object.values(ical.sync.parseICS(text)).filter((each) => each.type === "VEVENT");
    // node-ical gives a date as midnight in this process's zone.
    const dates = events.map(({ start, end }) =>
      [start, end].map((at) => at.toLocaleDateString("sv")),
    );
    return { text, dates, uids: events.map((event) => event.uid) };
  }

  test("reads back through another parser, without guests, holds or imported nights", async () => {
    const { owner, property, params, guest, record, soldElsewhere } = await setUp({
      slots: [daySlot],
    });
    const booking = await book(market, guest, property, weekend);
    await owner.call(blockNights, { params, body: { from: "2027-03-01", to: "2027-03-03" } });
    const own = await record({
      checkIn: "2027-04-01",
      slotId: daySlot.id,
      guestPhone: "9876543210",
    });
    await hold(guest, property, { checkIn: "2027-05-01", checkOut: "2027-05-02" });
    await soldElsewhere("2027-06-01", "2027-06-02");

    const { exportPath } = await owner.call(api.renewCalendarExport, { params });
    const first = await readBack(exportPath);
    expect(first.dates).toEqual([
      ["2027-02-12", "2027-02-14"],
      ["2027-03-01", "2027-03-04"],
      ["2027-04-01", "2027-04-02"],
    ]);
    expect(first.text).not.toMatch(
      new RegExp(`Asha|Kiran|9876543210|${booking.reference}|${booking.id}`),
    );
    expect(new Set(first.uids).size).toBe(3);

    const body = { checkIn: "2027-04-05", checkOut: "2027-04-07", guestName: "Kiran", amount: 0 };
    await owner.call(editOwnBooking, { params: { id: own.id }, body });
    const second = await readBack(exportPath);
    expect(second.dates[2]).toEqual(["2027-04-05", "2027-04-07"]);
    expect(second.uids).toEqual(first.uids);
  });

  test("stops at its old address once renewed", async () => {
    const { owner, params } = await setUp();
    const old = await owner.call(api.renewCalendarExport, { params });
    const renewed = await owner.call(api.renewCalendarExport, { params });
    expect((await fetch(market.url + old.exportPath)).status).toBe(404);
    expect((await fetch(market.url + renewed.exportPath)).headers.get("content-type")).toContain(
      "text/calendar",
    );
    expect(await owner.call(api.getCalendarSync, { params })).toMatchObject(renewed);
  });
});
