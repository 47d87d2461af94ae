import type { World } from "../data/owners";
import { loaded } from "../view";
import type { Entries } from "../view";

export function ownerEntries({ owner, newcomer, palace, trips, ownBooking }: World): Entries {
  const at = (path: string) => loaded({ path: `/host${path}`, as: owner });
  const orEmpty = (path: string) => ({
    ...at(path),
    empty: { path: `/host${path}`, as: newcomer },
  });
  const listing = `/listings/${palace.id}`;
  return {
    Dashboard: orEmpty(""),
    Today: orEmpty("/today"),
    HostRequests: orEmpty("/requests"),
    HostBookings: orEmpty("/bookings"),
    HostBooking: at(`/bookings/${trips.confirmed.id}`),
    Calendar: orEmpty("/calendar"),
    HostCalendar: at(`${listing}/calendar`),
    SeasonPrices: at(`${listing}/season-prices`),
    StayRules: at(`${listing}/stay-rules`),
    CalendarSync: at(`${listing}/calendar-sync`),
    NewOwnBooking: at("/own-bookings/new"),
    OwnBooking: at(`/own-bookings/${ownBooking.id}`),
    EditOwnBooking: at(`/own-bookings/${ownBooking.id}/edit`),
    Kyc: orEmpty("/verification"),
    ResubmitKyc: at("/verification/correction"),
    ChangeBank: at("/verification/bank"),
    NewListing: { full: at("/listings/new").full },
    Listing: at(listing),
    ListingStep: at(`${listing}/edit/basics`),
    ListingPreview: at(`${listing}/preview`),
    ListingSlots: at(`${listing}/slots`),
    ListingVisitors: at(`${listing}/visitors`),
    ListingPartyRules: at(`${listing}/party-rules`),
    ListingAddOns: at(`${listing}/add-ons`),
  };
}
