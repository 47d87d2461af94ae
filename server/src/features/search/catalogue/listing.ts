import type { ClockTime, IsoDate } from "@amrai/core/dates";
import type { PropertyType } from "@amrai/core/listing";
import type { Paise } from "@amrai/core/money";
import type { Rates } from "@amrai/core/pricing";
import type { Slot, StayTimes } from "@amrai/core/stay";
import type { StayRules } from "@amrai/core/stay-rules";
import type { TakenTimes } from "./taken-times";

export interface Locality {
  town: string;
  district: string;
  state: string;
  pin: string;
}

export type RatesAndSlots = Rates & { slots: readonly Slot[] };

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
  /** Only where they are not the usual ones. */
  readonly times: StayTimes | undefined;
  /** With custom prices or seasons, its rates as if every date had the lowest, and the highest. */
  readonly lowestRates: RatesAndSlots | undefined;
  readonly highestRates: RatesAndSlots | undefined;
  readonly coverPhotoId: string | null;
  readonly coverPlaceholder: string;
  readonly ratingAvg: number;
  readonly ratingCount: number;
  /** Learnt when a search finds it taken. Freeing any time counts as an edit, which forgets this. */
  takenTimes: TakenTimes | undefined;
}
