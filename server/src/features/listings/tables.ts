import type { ListingEdit } from "@amrai/core/contract/listings";
import type { PartyRules } from "@amrai/core/contract/terms";
import type { ClockTime } from "@amrai/core/dates";
import type { Discount } from "@amrai/core/discounts";
import type {
  Amenity,
  ListingStatus,
  ProofKind,
  PropertyType,
  ReviewedValues,
} from "@amrai/core/listing";
import type { Paise } from "@amrai/core/money";
import type { Policy } from "@amrai/core/refunds";
import type { Season } from "@amrai/core/seasons";
import type { AddOn, Slot } from "@amrai/core/stay";
import type { StayRules } from "@amrai/core/stay-rules";
import type { Generated } from "kysely";
import type { Json } from "../../platform/database";
import type { StoredPhoto } from "../media/present-photo";

/** What a reviewer last approved. `terms` is the rest of the listing, which older copies lack. */
export type ApprovedCopy = ReviewedValues & { photoIds: string[]; terms?: ListingEdit };

declare module "../../platform/database" {
  interface Tables {
    properties: {
      id: Generated<string>;
      ownerId: string;
      status: Generated<ListingStatus>;
      rejectReason: string | null;
      version: Generated<number>;
      submittedAt: Date | null;
      approvedCopy: Json<ApprovedCopy | null, string | null>;
      /** The owner's pause outlasts a review. */
      staysPaused: Generated<boolean>;
      /** The status that lifting a suspension gives back. */
      suspendedFrom: ListingStatus | null;
      suspensionReason: string | null;
      name: Generated<string>;
      type: Generated<PropertyType>;
      description: Generated<string>;
      town: Generated<string>;
      district: Generated<string>;
      state: Generated<string>;
      pin: Generated<string>;
      lat: Generated<number>;
      lng: Generated<number>;
      /** The only position that guests see before their booking is confirmed. */
      approxLat: Generated<number>;
      approxLng: Generated<number>;
      address: Generated<string>;
      directions: Generated<string>;
      contactPhone: Generated<string>;
      bedrooms: Generated<number>;
      bathrooms: Generated<number>;
      baseGuests: Generated<number>;
      maxGuests: Generated<number>;
      amenities: Generated<Amenity[]>;
      rules: Generated<string>;
      weekdayPrice: Generated<Paise>;
      weekendPrice: Generated<Paise>;
      cleaningFee: Generated<Paise>;
      extraGuestFee: Generated<Paise>;
      instantBook: Generated<boolean>;
      takesAdvance: Generated<boolean>;
      policy: Generated<Policy>;
      maxVisitors: Generated<number>;
      visitorFee: Generated<Paise>;
      slots: Json<Slot[], string | undefined>;
      addOns: Json<AddOn[], string | undefined>;
      partyRules: Json<PartyRules | null, string | null>;
      stayRules: Json<StayRules | null, string | null>;
      seasons: Json<Season[], string | undefined>;
      discounts: Json<Discount[], string | undefined>;
      checkInTime: Generated<ClockTime>;
      checkOutTime: Generated<ClockTime>;
      addOnPhotos: Json<(StoredPhoto & { addOnId: string })[], string | undefined>;
      proofKind: ProofKind | null;
      /** The encrypted photo of the proof of possession, in the file store. */
      proofKey: string | null;
      proofChecked: Generated<boolean>;
      submitsAfterKyc: Generated<boolean>;
      coverPhotoId: string | null;
      coverPlaceholder: Generated<string>;
      ratingAvg: Generated<number>;
      ratingCount: Generated<number>;
      createdAt: Date;
    };
    photos: {
      id: string;
      propertyId: string;
      placeholder: string;
      position: number;
      uploadKey: string | null;
    };
  }
}
