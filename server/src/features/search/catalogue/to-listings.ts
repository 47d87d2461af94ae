import type { IsoDate } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import type { SeasonTerms } from "@amrai/core/seasons";
import type { Slot } from "@amrai/core/stay";
import type { Selectable } from "kysely";
import type { Tables } from "../../../platform/database";
import { hoursOfNight, hoursOfSlot } from "./hours";
import type { ListedSlot, Listing } from "./listing";
import { packTogether } from "./packed";
import type { Packed } from "./packed";
import { possiblePrices } from "./possible-prices";
import { stretchesOf } from "./stretches";
import { amenityBits, partyBitsOf } from "./traits";

// prettier-ignore
export const storedFields = [
  "id", "name", "type", "town", "district", "state", "pin", "approxLat", "approxLng",
  "bedrooms", "baseGuests", "maxGuests", "maxVisitors", "instantBook", "amenities",
  "weekdayPrice", "weekendPrice", "cleaningFee", "extraGuestFee", "visitorFee",
  "slots", "partyRules", "stayRules", "coverPhotoId", "coverPlaceholder", "ratingAvg", "ratingCount",
  "seasons", "discounts", "checkInTime", "checkOutTime",
] as const;

export interface Stored extends Pick<
  Selectable<Tables["properties"]>,
  (typeof storedFields)[number]
> {
  customPrices: [IsoDate, Paise][] | null;
  takenTimes: number[];
}

type Share = <T>(value: T) => T;

export function toListings(batch: Stored[], share: Share, today: IsoDate) {
  const figures = batch.map((stored) => {
    stored.seasons = stored.seasons.filter(({ to }) => to > today);
    const stretches = stretchesOf(stored, new Map(stored.customPrices));
    return { stored, stretches, prices: possiblePrices(stored, stretches) };
  });
  const stretches = packTogether(figures.map((each) => each.stretches));
  const weekendTotals = packTogether(figures.map(({ prices }) => prices.weekendTotals));
  const slotPrices = packTogether(figures.map(({ prices }) => prices.slotPrices));
  const takenTimes = packTogether(batch.map((stored) => stored.takenTimes));

  return figures.map(({ stored, prices }, index): Listing => {
    const { town, district, state, pin } = stored;
    const { starts, ends } = hoursOfNight(stored);
    return {
      row: -1,
      id: stored.id,
      name: stored.name,
      type: share(stored.type),
      locality: share({ town, district, state, pin }),
      lat: stored.approxLat,
      lng: stored.approxLng,
      coverPhotoId: stored.coverPhotoId,
      coverPlaceholder: stored.coverPlaceholder,
      ratingAvg: stored.ratingAvg,
      ratingCount: stored.ratingCount,
      amenityBits: amenityBits(stored.amenities),
      partyBits: partyBitsOf(stored.partyRules),
      musicUntil: stored.partyRules?.musicUntil ?? null,
      bedrooms: stored.bedrooms,
      instantBook: stored.instantBook,
      stayRules: share(stored.stayRules),
      maxGuests: stored.maxGuests,
      maxVisitors: stored.maxVisitors,
      starts,
      ends,
      slots: stored.slots.length > 0 ? stored.slots.map(toSlot) : share([]),
      largestSlot: Math.max(0, ...stored.slots.map(({ maxGuests }) => maxGuests)),
      weekdayPrice: stored.weekdayPrice,
      weekendPrice: stored.weekendPrice,
      cleaningFee: stored.cleaningFee,
      baseGuests: stored.baseGuests,
      extraGuestFee: stored.extraGuestFee,
      visitorFee: stored.visitorFee,
      discounts: stored.discounts.length > 0 ? share(stored.discounts) : undefined,
      seasons: toSeasons(stored.seasons.filter(pricesASlot), share),
      closures: toSeasons(stored.seasons.filter(closesAnything), share),
      lowestNight: prices.lowestNight,
      highestNight: prices.highestNight,
      lowestAtWeekends: prices.lowestAtWeekends,
      highestAtWeekends: prices.highestAtWeekends,
      lowestSlot: prices.lowestSlot,
      stretches: stretches[index] as Packed,
      weekendTotals: weekendTotals[index] as Packed,
      slotPrices: slotPrices[index] as Packed,
      takenTimes: takenTimes[index] as Packed,
    };
  });
}

function toSlot(slot: Slot): ListedSlot {
  const { id, name, startTime, endTime, weekdayPrice, weekendPrice, baseGuests, maxGuests } = slot;
  const { starts, ends, endsNextDay } = hoursOfSlot(slot);
  // prettier-ignore
  return {
    id, name, startTime, endTime, weekdayPrice, weekendPrice, baseGuests, maxGuests,
    starts, ends, endsNextDay,
  };
}

const pricesASlot = ({ slots }: SeasonTerms) => slots.some(({ price }) => price !== undefined);
const closesAnything = ({ closed, slots }: SeasonTerms) =>
  closed || slots.some((slot) => slot.closed);

const toSeasons = (seasons: SeasonTerms[], share: Share) =>
  seasons.length > 0
    ? share(seasons.map(({ from, to, closed, slots }) => ({ from, to, closed, slots })))
    : undefined;

/** Gives equal values one copy in memory. */
export function sharer(): Share {
  const known = new Map<string, unknown>();
  return <T>(value: T) => {
    const key = typeof value === "string" ? value : JSON.stringify(value);
    if (!known.has(key)) known.set(key, value);
    return known.get(key) as T;
  };
}
