import type { ClockTime } from "@amrai/core/dates";
import type { PropertyType } from "@amrai/core/listing";
import type { Rates } from "@amrai/core/pricing";
import type { SeasonTerms } from "@amrai/core/seasons";
import type { Slot } from "@amrai/core/stay";
import type { StayRules } from "@amrai/core/stay-rules";
import type { Hours } from "./hours";
import type { PossiblePrices } from "./possible-prices";
import type { Stretches } from "./stretches";
import type { TakenTimes } from "./taken-times";

export interface Locality {
  town: string;
  district: string;
  state: string;
  pin: string;
}

export interface ListedSlot extends Readonly<Slot>, Hours {
  readonly endsNextDay: boolean;
}

/** An approved listing as the catalogue holds it. An edit replaces it whole. */
export interface Listing extends Readonly<Rates & PossiblePrices>, Hours {
  /** Its row in the table, which sets this. */
  row: number;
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
  readonly slots: readonly ListedSlot[];
  /** The most guests that any slot takes, or nothing if there are none. */
  readonly largestSlot: number;
  readonly stayRules: StayRules | null;
  /** Only those that price a slot. The nights' prices are in `stretches`. */
  readonly seasons: readonly SeasonTerms[] | undefined;
  /** The seasons that close the nights or a slot. */
  readonly closures: readonly SeasonTerms[] | undefined;
  readonly stretches: Stretches;
  readonly coverPhotoId: string | null;
  readonly coverPlaceholder: string;
  readonly ratingAvg: number;
  readonly ratingCount: number;
  /** Read again when a search finds it taken. Freeing any time counts as an edit. */
  takenTimes: TakenTimes;
}
