import { blockNights, setNightPrices, setStayRules } from "@amrai/core/contract/calendar";
import * as sync from "@amrai/core/contract/calendar-sync";
import { cancelOwnBooking, recordOwnBooking } from "@amrai/core/contract/own-bookings";
import type { OwnBookingDetails } from "@amrai/core/contract/own-bookings";
import { addDays } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import { nightsFrom } from "../../../test/support/bookings";
import { calendarOf, startFeedSite, stayEvent } from "../../../test/support/feeds";
import type { BrowserMarketplace } from "../../support/browser-marketplace";
import type { Guests } from "./guests";
import { furnishNewHosts } from "./new-hosts";
import { makeTrouble } from "./troubles";

export type World = Awaited<ReturnType<typeof furnishOwners>>;

/** What only owners and staff see. Moving the clock here would lapse the guest's hold. */
export async function furnishOwners(market: BrowserMarketplace, world: Guests) {
  const day = (daysAhead: number) => nightsFrom(market, daysAhead).checkIn;
  const ownBookings = await takeBookingsByPhone(world, day);
  await shapeCalendar(world, day);
  await linkCalendars(world, day);
  await market.db
    .updateTable("calendarSources")
    .set({ stalled: true })
    .where("failure", "is not", null)
    .execute();
  const hosts = await furnishNewHosts(market, world);
  const troubled = await makeTrouble(market, world);
  return { ...world, day, ownBookings, hosts, troubled };
}

type Day = (daysAhead: number) => string;

async function takeBookingsByPhone({ owner, palace, kothi, grove }: Guests, day: Day) {
  const record = ({ id }: { id: string }, body: OwnBookingDetails) =>
    owner.call(recordOwnBooking, { params: { id }, body });
  const paid = { amount: rupees(85_000), advance: rupees(85_000) };
  const standing = await record(palace, {
    checkIn: day(0),
    checkOut: day(2),
    guestName: "चौधरी रणवीर सिंह राठौड़ and family",
    guestPhone: "98765 04444",
    amount: rupees(12_50_000),
    advance: rupees(2_75_000),
    note: "बारात शाम सात बजे पहुँचेगी। They bring their own band and a mare.",
  });
  await record(kothi, { ...paid, checkIn: day(-2), checkOut: day(0), guestName: "Zoya Merchant" });
  await record(palace, {
    ...paid,
    checkIn: day(16),
    slotId: palace.slots[0]!.id,
    guestName: "Rotary Club of Secunderabad",
  });
  const cancelled = await record(grove, {
    ...paid,
    checkIn: day(5),
    checkOut: day(6),
    guestName: "Arjun Mehta",
  });
  await owner.call(cancelOwnBooking, { params: { id: cancelled.id } });
  return { standing, cancelled };
}

async function shapeCalendar({ owner, palace }: Guests, day: Day) {
  const params = { id: palace.id };
  await owner.call(blockNights, { params, body: { from: day(6), to: day(7) } });
  await owner.call(setNightPrices, {
    params,
    body: { from: day(13), to: day(15), price: rupees(1_87_500) },
  });
  const seasons = [{ from: day(288), to: day(294), minNights: 3 }];
  await owner.call(setStayRules, {
    params,
    body: { minNights: 1, weekendMinNights: 1, noticeDays: 1, seasons },
  });
}

/** A feed that works, one that has stopped, and a file that clashes with a request. */
async function linkCalendars({ owner, palace, kothi, trips }: Guests, day: Day) {
  const params = { id: palace.id };
  const site = await startFeedSite();
  const working = site.publish(calendarOf(stayEvent(day(3), day(5))));
  const stopped = site.publish(calendarOf(stayEvent(day(10), day(12))));
  for (const [name, { address }] of Object.entries({ Airbnb: working, MakeMyTrip: stopped })) {
    await owner.call(sync.addCalendarFeed, { params, body: { name, address } });
  }
  stopped.answer = "<html>Log in</html>";
  for (const { id } of (await owner.call(sync.getCalendarSync, { params })).sources) {
    await owner.call(sync.syncCalendarFeed, { params: { id } });
  }
  site.close();
  await owner.call(sync.renewCalendarExport, { params });

  const { checkIn, checkOut } = trips.requested;
  await owner.call(sync.importCalendarFile, {
    params: { id: kothi.id },
    rawBody: calendarOf(
      stayEvent(addDays(checkIn, 1), addDays(checkOut, 2)),
      stayEvent(day(9), day(8)),
    ),
  });
}
