import { saveTripPage } from "@amrai/core/contract/trip-pages";
import { book, cancel, nightsFrom, pay } from "../../../test/support/bookings";
import { change, propose } from "../../../test/support/changes";
import { friendWith } from "../../../test/support/groups";
import type { Person } from "../../../test/support/people";
import type { BrowserMarketplace } from "../../support/browser-marketplace";
import type { Places } from "./places";

/** Trips with a balance, with friends' money in them, and with a change that awaits each side. */
export async function changingTrips(market: BrowserMarketplace, places: Places, guest: Person) {
  const { owner, palace, grove } = places;
  const stay = (daysAhead: number) => ({ ...nightsFrom(market, daysAhead), guests: 10 });
  async function shared(daysAhead: number) {
    const trip = await book(market, guest, palace, { ...stay(daysAhead), payNow: "advance" });
    const { group } = await guest.call(saveTripPage, {
      params: { id: trip.id },
      body: { organiserHeads: 2, splitAmong: "booked" },
    });
    const link = group!.token!;
    await friendWith(market, link, "Zoya").rsvp(1);
    const friend = friendWith(market, link, "Tirumala Venkata Satyanarayana Murthy");
    await friend.rsvp(2);
    await friend.payShare();
    return { trip, link };
  }

  const { trip: withBalance, link: balanceLink } = await shared(220);
  const changeAsked = await book(market, guest, grove, stay(220));
  const wanted = { ...stay(227), guests: 14, addOnIds: [grove.addOns[0]!.id] };
  const { orderId } = await propose(guest, changeAsked, wanted);
  await pay(market, guest, { id: changeAsked.id, orderId: orderId! });

  const changeOffered = await book(market, guest, grove, stay(240));
  await change(market, { guest, owner }, changeOffered, stay(247));
  await propose(owner, changeOffered, { guests: 13 }, "owner");
  const sharedRefund = await cancel(guest, (await shared(240)).trip);
  return { balanceLink, trips: { withBalance, changeAsked, changeOffered, sharedRefund } };
}
