import { randomUUID } from "node:crypto";
import { getHostCalendar } from "@amrai/core/contract/calendar";
import { recordOwnBooking } from "@amrai/core/contract/own-bookings";
import type { OwnBookingDetails } from "@amrai/core/contract/own-bookings";
import { addDays, dateInIndia } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import type { Season } from "@amrai/core/seasons";
import { publishListing, verifiedOwner } from "./listings";
import type { Marketplace } from "./start-marketplace";

export const daySlot = {
  id: randomUUID(),
  name: "Day",
  startTime: "10:00",
  endTime: "18:00",
  weekdayPrice: rupees(5000),
  weekendPrice: rupees(7000),
  baseGuests: 15,
  maxGuests: 40,
};

export const eveningSlot = {
  ...daySlot,
  id: randomUUID(),
  name: "Evening",
  startTime: "19:00",
  endTime: "08:00",
  weekdayPrice: rupees(9000),
  weekendPrice: rupees(11_000),
};

export const seasonOf = (from: string, to: string, terms: Partial<Season> = {}): Season => ({
  ...{ id: randomUUID(), name: "Diwali", from, to, minNights: 1, closed: false, slots: [] },
  ...terms,
});

/** A new owner's listing, with ways to read and fill its calendar. */
export async function ownedListing(
  market: Marketplace,
  overrides?: Parameters<typeof publishListing>[2],
) {
  const owner = await verifiedOwner(market);
  const property = await publishListing(market, owner, overrides);
  const params = { id: property.id };

  return {
    owner,
    property,
    params,
    /** The coming year, as lines of kind, first night and last night. */
    async entries() {
      const from = dateInIndia(market.clock.now());
      const query = { from, to: addDays(from, 365) };
      const { entries } = await owner.call(getHostCalendar, { params, query });
      return entries.map((entry) => `${entry.kind} ${entry.from} ${entry.to}`);
    },
    record: (details: Partial<OwnBookingDetails> & { checkIn: string }) =>
      owner.call(recordOwnBooking, {
        params,
        body: { guestName: "Kiran Shah", amount: rupees(20_000), ...details },
      }),
  };
}
