import type { PropertyCard } from "@amrai/core/contract/search";
import { perHead } from "@amrai/core/pricing";
import { fromPrice } from "@amrai/core/search";
import type { SearchKind } from "@amrai/core/search";
import { coverOf } from "../listings/cover";
import { priceOf, totalOf } from "./offers";
import type { Candidate } from "./offers";
import { kmFrom } from "./places/cities";
import type { City } from "./places/cities";

export function presentCard(
  { listing, offer }: Candidate,
  kind: SearchKind | undefined,
  city: City | undefined,
): PropertyCard {
  const { stay, slot } = offer;
  const total = stay ? totalOf(listing, stay) : 0;
  const rooms = kind === "day" ? listing.slots : [listing];
  return {
    id: listing.id,
    name: listing.name,
    type: listing.type,
    town: listing.locality.town,
    state: listing.locality.state,
    cover: coverOf(listing),
    bedrooms: listing.bedrooms,
    maxGuests: stay?.slot?.maxGuests ?? Math.max(...rooms.map(({ maxGuests }) => maxGuests)),
    instantBook: listing.instantBook,
    ratingAvg: listing.ratingAvg,
    ratingCount: listing.ratingCount,
    fromPrice: fromPrice(slot ?? listing),
    approxLat: listing.lat,
    approxLng: listing.lng,
    distance: city ? { km: Math.round(kmFrom(city, listing)), from: city.name } : null,
    stay: stay && {
      checkIn: stay.checkIn,
      checkOut: stay.checkOut,
      slotId: slot?.id ?? null,
      slotName: slot?.name ?? null,
      total,
      perNight: Math.round(priceOf(listing, offer)),
      perHead: perHead(total, stay),
    },
  };
}
