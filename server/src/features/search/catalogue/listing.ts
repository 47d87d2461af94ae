import type { ClockTime } from "@amrai/core/dates";
import type { PropertyType } from "@amrai/core/listing";
import type { Paise } from "@amrai/core/money";
import type { Rates } from "@amrai/core/pricing";
import type { SeasonTerms } from "@amrai/core/seasons";
import type { Slot, StayTimes } from "@amrai/core/stay";
import type { StayRules } from "@amrai/core/stay-rules";
import type { Stretches } from "./stretches";
import type { TakenTimes } from "./taken-times";

export interface Locality {
  town: string;
  district: string;
  state: string;
  pin: string;
}

/** When a night or a slot starts and ends, as one text by which those alike are grouped. */
interface Hours {
  readonly hours: string;
}

/** Over all dates, and before fees. Those of slots are nothing where there are none. */
export interface Extremes {
  cheapestNight: Paise;
  dearestNight: Paise;
  cheapestSlot: Paise;
  dearestSlot: Paise;
  /** Of the guests that a slot's price includes. */
  fewestIncluded: number;
  mostIncluded: number;
}

/** An approved listing as the catalogue holds it. An edit replaces it whole. */
export interface Listing extends Readonly<Rates & Extremes & StayTimes>, Hours {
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
  readonly slots: readonly (Slot & Hours)[];
  readonly stayRules: StayRules | null;
  /** Only those that close something or price a slot. The nights' prices are in `stretches`. */
  readonly seasons: readonly SeasonTerms[] | undefined;
  readonly stretches: Stretches;
  readonly coverPhotoId: string | null;
  readonly coverPlaceholder: string;
  readonly ratingAvg: number;
  readonly ratingCount: number;
  /** Read again when a search finds it taken. Freeing any time counts as an edit. */
  takenTimes: TakenTimes;
}
