import { orElse } from "./or-else";
import { t, translated } from "./translate";

export const propertyTypeNames = translated(() =>
  orElse(t("Stay"), {
    farmhouse: t("Farmhouse"),
    villa: t("Villa"),
    cottage: t("Cottage"),
    estate: t("Estate"),
  } as const),
);

export type PropertyType = keyof typeof propertyTypeNames;
export const propertyTypes = Object.keys(propertyTypeNames) as PropertyType[];

export const listingStatusNames = translated(() =>
  orElse(t("Update the app to see"), {
    draft: t("Draft"),
    in_review: t("In review"),
    approved: t("Live|of a listing"),
    rejected: t("Changes needed"),
    paused: t("Paused"),
    suspended: t("Suspended"),
  } as const),
);

export type ListingStatus = keyof typeof listingStatusNames;
export const listingStatuses = Object.keys(listingStatusNames) as ListingStatus[];

export const amenityNames = translated(() =>
  orElse(t("Other"), {
    pool: t("Private pool"),
    lawn: t("Lawn"),
    air_conditioning: t("Air conditioning"),
    wifi: t("Wi-Fi"),
    kitchen: t("Kitchen"),
    cook: t("Cook on call"),
    caretaker: t("Caretaker"),
    parking: t("Parking"),
    power_backup: t("Power backup"),
    barbecue: t("Barbecue"),
    bonfire: t("Bonfire pit"),
    music_system: t("Music system"),
    indoor_games: t("Indoor games"),
    outdoor_games: t("Outdoor games"),
    play_area: t("Children's play area"),
    rain_dance: t("Rain dance"),
    orchard: t("Orchard or farm"),
    tv: t("TV"),
    hot_water: t("Hot water"),
    step_free: t("Step-free access"),
  } as const),
);

export type Amenity = keyof typeof amenityNames;
export const amenities = Object.keys(amenityNames) as Amenity[];

export const photoCount = { min: 5, max: 30 };

/** The property lies somewhere within this distance of the position that guests are shown. */
export const approximateRadiusMetres = 1000;

export const addOnUnitNames = translated(() =>
  orElse(t("Each"), {
    booking: t("per booking"),
    guest: t("per guest"),
    guest_day: t("per guest per day"),
  } as const),
);

export const stayKindNames = translated(() =>
  orElse(t("Other"), {
    overnight: t("Overnight stays"),
    day: t("Day slots"),
    evening: t("Evening slots"),
  } as const),
);

/** What shows that a place is the owner's to let. */
export const proofKindNames = translated(() =>
  orElse(t("Document"), {
    electricity_bill: t("Electricity bill"),
    tax_receipt: t("Property tax receipt"),
    land_record: t("Deed or land record"),
    lease: t("Lease"),
  } as const),
);

export type ProofKind = keyof typeof proofKindNames;
export const proofKinds = Object.keys(proofKindNames) as ProofKind[];

/** A proof that was checked for one place says nothing once any of these has changed. */
export const locationFields = [
  "address",
  "town",
  "district",
  "state",
  "pin",
  "lat",
  "lng",
] as const;

/** What a reviewer vouches for. Changing any of it sends an approved listing back to review. */
// Not translated: for staff.
export const reviewedFieldNames = {
  name: "Name",
  description: "Description",
  address: "Street address",
  town: "Town or village",
  district: "District",
  state: "State",
  pin: "PIN code",
  lat: "Latitude",
  lng: "Longitude",
} as const;

export type ReviewedField = keyof typeof reviewedFieldNames;
export const reviewedFields = Object.keys(reviewedFieldNames) as ReviewedField[];
export type ReviewedValues = Record<ReviewedField, string | number>;

export const changedReviewedFields = (before: ReviewedValues, edit: Partial<ReviewedValues>) =>
  reviewedFields.filter((field) => (edit[field] ?? before[field]) !== before[field]);

/** Whether the listing holds an approval that an edit would lose. */
export const holdsApproval = (status: ListingStatus | null): boolean =>
  status === "approved" || status === "paused";

/** Whether the listing is with its owner, to finish and submit. */
export const awaitsSubmission = (status: ListingStatus | null): boolean =>
  status === "draft" || status === "rejected";
