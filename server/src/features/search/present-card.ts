import type { PropertyCard, Search } from "@amrai/core/contract/search";
import { maskContacts } from "@amrai/core/mask-contacts";
import { perHead } from "@amrai/core/pricing";
import { fromPrice } from "@amrai/core/search";
import { coverOf } from "../listings/cover";
import type { Candidate } from "./free-among";
import { kmFrom } from "./places/cities";
import type { City } from "./places/cities";

export function presentCard(
  { listing, offer }: Candidate,
  { kind, guests = 1, visitors = 0 }: Search,
  city: City | undefined,
): PropertyCard {
  const { dates, slot, total, price } = offer;
  const rooms = kind === "day" ? listing.slots : [listing];
  return {
    id: listing.id,
    name: listing.name,
    type: listing.type,
    town: listing.locality.town,
    state: listing.locality.state,
    cover: coverOf(listing),
    bedrooms: listing.bedrooms,
    maxGuests: (dates && slot?.maxGuests) ?? Math.max(...rooms.map(({ maxGuests }) => maxGuests)),
    instantBook: listing.instantBook,
    ratingAvg: listing.ratingAvg,
    ratingCount: listing.ratingCount,
    fromPrice: fromPrice(slot ?? listing),
    approxLat: listing.lat,
    approxLng: listing.lng,
    distance: city ? { km: Math.round(kmFrom(city, listing)), from: city.name } : null,
    stay: dates && {
      checkIn: dates.checkIn,
      checkOut: dates.checkOut,
      slotId: slot?.id ?? null,
      slotName: slot && maskContacts(slot.name),
      total,
      perNight: Math.round(price),
      perHead: perHead(total, { guests, visitors }),
    },
  };
}
