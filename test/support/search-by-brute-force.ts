import { totalOf } from "@amrai/core/bill-lines";
import type { Search } from "@amrai/core/contract/search";
import { addDays, dateInIndia, weekdayOf } from "@amrai/core/dates";
import { planStay } from "@amrai/core/plan-stay";
import { priceStay } from "@amrai/core/pricing";
import { isClosed } from "@amrai/core/seasons";
import { kindOf, overlaps } from "@amrai/core/stay";
import type { Slot } from "@amrai/core/stay";
import type { Marketplace } from "./start-marketplace";

const hyderabad = { lat: 17.385, lng: 78.487, reachKm: 80 };

/**
 * What a search should answer, from every row of the database and checkout's own rules.
 * It knows one city, Hyderabad; any other place must be spelt as it is filed.
 */
export async function searchByBruteForce({ db, clock }: Marketplace, search: Search) {
  const [properties, prices, occupancy] = await Promise.all([
    db.selectFrom("properties").selectAll().where("status", "=", "approved").execute(),
    db.selectFrom("nightPrices").selectAll().execute(),
    db.selectFrom("occupancy").selectAll().execute(),
  ]);
  const { guests = 1, visitors = 0, minPrice = 0, maxPrice = Infinity, sort } = search;
  const isDayOut = search.kind === "day";

  const isWanted = (slot: Slot) => !search.slotKind || kindOf(slot) === search.slotKind;

  function offersOf(property: (typeof properties)[number]) {
    const slots = isDayOut ? property.slots.filter(isWanted) : [undefined];
    if (!search.checkIn && !search.weekendsIn) {
      const fromPrices = slots
        .map((slot) => slot ?? property)
        .filter((each) => each.maxGuests >= guests && property.maxVisitors >= visitors)
        .flatMap((each) => [each.weekdayPrice, each.weekendPrice]);
      return fromPrices.length > 0 ? [{ price: Math.min(...fromPrices) }] : [];
    }
    const own = prices.filter((row) => row.propertyId === property.id);
    const custom = new Map(own.map((row) => [row.date, row.price]));
    const live = occupancy.filter(
      (row) => row.propertyId === property.id && (!row.expiresAt || row.expiresAt > clock.now()),
    );
    return datesOf(search).flatMap((dates) =>
      slots.flatMap((slot) => {
        const request = { ...dates, guests, visitors, slotId: slot?.id };
        const stay = planStay(property, request, dateInIndia(clock.now()));
        if ("field" in stay || live.some((row) => overlaps(row, stay))) return [];
        if (isClosed(property.seasons, stay)) return [];
        const total = totalOf(priceStay(property, stay, custom));
        return { price: total / stay.days.length, total, checkIn: stay.checkIn };
      }),
    );
  }

  const direction = sort === "price_low" ? 1 : sort === "price_high" ? -1 : 0;
  return properties
    .filter((property) => matches(property, search))
    .flatMap((property) => {
      const [offer]: any[] = offersOf(property)
        .filter(({ price }) => price >= minPrice && price <= maxPrice)
        .sort((a, b) => direction * (a.price - b.price));
      const rank = direction ? direction * offer?.price : rankOf(property, search);
      return offer ? { ...offer, id: property.id, rank } : [];
    })
    .sort((a, b) => a.rank - b.rank || (a.id < b.id ? -1 : 1))
    .map(({ id, total, checkIn }) => ({ id, total, checkIn }));
}

function datesOf({ checkIn, checkOut, weekendsIn, kind }: Search) {
  if (checkIn) return [{ checkIn, checkOut }];
  return Array.from({ length: 31 }, (_, index) => addDays(`${weekendsIn}-01`, index))
    .filter((date) => date.startsWith(weekendsIn!) && weekdayOf(date) === 6)
    .flatMap((saturday): { checkIn: string; checkOut?: string }[] =>
      kind === "day"
        ? [{ checkIn: saturday }, { checkIn: addDays(saturday, 1) }]
        : [{ checkIn: addDays(saturday, -1), checkOut: addDays(saturday, 1) }],
    );
}

function matches(property: any, { place, amenities = [], instantBook, occasion }: Search) {
  const filedUnder = [property.town, property.district, property.state, property.pin];
  const isNear = place === "Hyderabad" && kmFromHyderabad(property) <= hyderabad.reachKm;
  return (
    (!place || isNear || filedUnder.includes(place)) &&
    amenities.every((amenity) => property.amenities.includes(amenity)) &&
    (!instantBook || property.instantBook) &&
    (!occasion || property.partyRules?.occasions.includes(occasion))
  );
}

function rankOf(property: any, { sort, place }: Search) {
  const { ratingAvg, ratingCount, instantBook } = property;
  const km = place === "Hyderabad" ? kmFromHyderabad(property) : 0;
  if (sort === "rating") return -(ratingAvg * 1e6 + ratingCount);
  if (sort === "distance" && km > 0) return km;
  const stars = (ratingAvg * ratingCount + 4.3 * 5) / (ratingCount + 5);
  return -(stars + (instantBook ? 0.1 : 0) - km / 500);
}

function kmFromHyderabad({ approxLat, approxLng }: any) {
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const narrowing = Math.cos(radians(approxLat)) * Math.cos(radians(hyderabad.lat));
  const angle =
    haversine(approxLat - hyderabad.lat) + narrowing * haversine(approxLng - hyderabad.lng);
  return 2 * 6371 * Math.asin(Math.sqrt(angle));
}
