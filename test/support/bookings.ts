import * as api from "@amrai/core/contract/bookings";
import type { Booking } from "@amrai/core/contract/bookings";
import type { RequestOf } from "@amrai/core/contract/route";
import { addDays, dateInIndia, minuteMs, weekdayOf } from "@amrai/core/dates";
import { completesAt } from "@amrai/core/lifecycle";
import { payoutDelayHours } from "@amrai/core/payouts";
import type { Client } from "./client";
import type { Marketplace } from "./start-marketplace";

type Guest = Pick<Client, "call">;
type Stay = Partial<RequestOf<typeof api.createBooking>["body"]> & { checkIn: string };

/** Dates that start so many days from the marketplace's today. */
export function nightsFrom({ clock }: Pick<Marketplace, "clock">, daysAhead: number, nights = 2) {
  const checkIn = addDays(dateInIndia(clock.now()), daysAhead);
  return { checkIn, checkOut: addDays(checkIn, nights) };
}

/** Thursday to Sunday for ten, at least so many days ahead: ₹34,650 at the usual test listing. */
export function longWeekend(market: Pick<Marketplace, "clock">, daysAhead = 15) {
  const toThursday = (11 - weekdayOf(nightsFrom(market, daysAhead).checkIn)) % 7;
  return { ...nightsFrom(market, daysAhead + toThursday, 3), guests: 10 };
}

/** Asks for the price, as the app does, and gives the request that would hold the stay. */
export async function holdRequest(guest: Guest, property: { id: string }, stay: Stay) {
  const { checkIn, checkOut, guests = 4, slotId, visitors, addOnIds } = stay;
  const query = { checkIn, checkOut, guests, slotId, visitors, addOnIds };
  const { total } = await guest.call(api.getQuote, { params: { id: property.id }, query });
  return {
    propertyId: property.id,
    contactPhone: "98765 43210",
    expectedTotal: total,
    guests,
    ...stay,
  };
}

export async function hold(guest: Guest, property: { id: string }, stay: Stay) {
  return guest.call(api.createBooking, { body: await holdRequest(guest, property, stay) });
}

/** Pays in the sheet, reports it as the app does, and runs the jobs that follow. */
export async function pay(
  market: Marketplace,
  guest: Guest,
  { id, orderId }: Pick<Booking, "id" | "orderId">,
) {
  const { paymentId, signature } = await market.razorpay.pay(orderId);
  const paid = await guest.call(api.reportPayment, {
    params: { id },
    body: { paymentId, signature },
  });
  await market.settle();
  return paid;
}

export async function book(
  market: Marketplace,
  guest: Guest,
  property: { id: string },
  stay: Stay,
) {
  return pay(market, guest, await hold(guest, property, stay));
}

export const reread = (guest: Guest, { id }: { id: string }) =>
  guest.call(api.getBooking, { params: { id } });

export async function cancel(guest: Guest, { id }: { id: string }) {
  const params = { id };
  const { refundAmount } = await guest.call(api.previewCancellation, { params });
  return guest.call(api.cancelBooking, { params, body: { expectedRefund: refundAmount } });
}

export const advanceTo = (market: Marketplace, instant: Date | string) =>
  market.advance((new Date(instant).getTime() - market.clock.now().getTime()) / minuteMs);

export const completeStay = (market: Marketplace, { checkOut }: { checkOut: string }) =>
  advanceTo(market, completesAt(checkOut));

/** Moves on until every scheduled payout has been sent and has ended. */
export async function sendPayouts(market: Marketplace) {
  await market.advance(payoutDelayHours * 60);
  await market.advance(3);
}
