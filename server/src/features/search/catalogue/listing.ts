import type { ClockTime, IsoDate } from "@amrai/core/dates";
import type { PropertyType } from "@amrai/core/listing";
import type { Paise } from "@amrai/core/money";
import type { Rates } from "@amrai/core/pricing";
import type { Slot } from "@amrai/core/stay";
import type { StayRules } from "@amrai/core/stay-rules";
import type { TakenTimes } from "./taken-times";

export interface Locality {
  town: string;
  district: string;
  state: string;
  pin: string;
}

/** An approved listing as the catalogue holds it. An edit replaces it whole. */
export interface Listing extends Readonly<Rates> {
  readonly id: string;
  readonly name: string;
  readonly type: PropertyType;
  readonly locality: Locality;
  /** Only the approximate position, so that no search can narrow down the real one. */
  readonly lat: number;
  readonly lng: number;
  readonly bedrooms: number;
  readonly maxGuests: number;
  readonly maxVisitors: number;
  readonly instantBook: boolean;
  readonly amenityBits: number;
  readonly partyBits: number;
  readonly musicUntil: ClockTime | null;
  readonly slots: readonly Slot[];
  readonly stayRules: StayRules | null;
  readonly customPrices: ReadonlyMap<IsoDate, Paise> | undefined;
  /** With custom prices, its rates as if every night had the lowest of them, and the highest. */
  readonly lowestRates: Rates | undefined;
  readonly highestRates: Rates | undefined;
  readonly coverPhotoId: string | null;
  readonly coverPlaceholder: string;
  readonly ratingAvg: number;
  readonly ratingCount: number;
  /** Learnt when a search finds it taken. Freeing any time counts as an edit, which forgets this. */
  takenTimes: TakenTimes | undefined;
}
