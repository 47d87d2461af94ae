import type { ListingStatus } from "./listing";
import type { Paise } from "./money";
import type { Policy } from "./refunds";

export const insightDays = 30;
/** The owner's calendar is judged this far ahead. */
export const nightsAhead = 60;
export const enoughPhotos = 12;

/** A listing as it is now, and how it did over the last `insightDays`. */
export interface ListingFacts {
  status: ListingStatus;
  views: number;
  bookings: number;
  requestsMissed: number;
  /** Of the next `nightsAhead`, by a block or a season. */
  closedNights: number;
  weekdayPrice: Paise;
  /** The median weekday price of places of a like size in its district. Null if they are too few. */
  nearbyPrice: Paise | null;
  photos: number;
  minNights: number;
  instantBook: boolean;
  policy: Policy;
  hasSlots: boolean;
  proofChecked: boolean;
}

/** In order: what stops a booking outright, then what turns guests away, then what would draw more. */
const applies = {
  not_on_sale: ({ status }) => status !== "approved",
  missed_requests: ({ requestsMissed, instantBook }) => requestsMissed > 0 && !instantBook,
  closed_calendar: ({ closedNights }) => closedNights > nightsAhead / 2,
  high_price: ({ weekdayPrice, nearbyPrice, bookings }) =>
    bookings < 2 && nearbyPrice !== null && weekdayPrice > nearbyPrice * 1.25,
  few_photos: ({ photos }) => photos < enoughPhotos,
  few_views: ({ views }) => views < insightDays,
  long_minimum: ({ minNights }) => minNights > 1,
  no_instant_book: ({ instantBook }) => !instantBook,
  strict_policy: ({ policy }) => policy === "strict",
  no_slots: ({ hasSlots }) => !hasSlots,
  no_proof: ({ proofChecked }) => !proofChecked,
} satisfies Record<string, (facts: ListingFacts) => boolean>;

export type Advice = keyof typeof applies;
export const adviceCodes = Object.keys(applies) as Advice[];

/** The one or two things most worth fixing. */
export const adviceFor = (facts: ListingFacts): Advice[] =>
  adviceCodes.filter((code) => applies[code](facts)).slice(0, 2);
