import { orElse } from "./or-else";

export const propertyTypeNames = orElse("Stay", {
  farmhouse: "Farmhouse",
  villa: "Villa",
  cottage: "Cottage",
  estate: "Estate",
} as const);

export type PropertyType = keyof typeof propertyTypeNames;
export const propertyTypes = Object.keys(propertyTypeNames) as PropertyType[];

export const listingStatusNames = orElse("Update the app to see", {
  draft: "Draft",
  in_review: "In review",
  approved: "Live",
  rejected: "Changes needed",
  paused: "Paused",
  suspended: "Suspended",
} as const);

export type ListingStatus = keyof typeof listingStatusNames;
export const listingStatuses = Object.keys(listingStatusNames) as ListingStatus[];

export const amenityNames = orElse("Other", {
  pool: "Private pool",
  lawn: "Lawn",
  air_conditioning: "Air conditioning",
  wifi: "Wi-Fi",
  kitchen: "Kitchen",
  cook: "Cook on call",
  caretaker: "Caretaker",
  parking: "Parking",
  power_backup: "Power backup",
  barbecue: "Barbecue",
  bonfire: "Bonfire pit",
  music_system: "Music system",
  indoor_games: "Indoor games",
  outdoor_games: "Outdoor games",
  play_area: "Children's play area",
  rain_dance: "Rain dance",
  orchard: "Orchard or farm",
  tv: "TV",
  hot_water: "Hot water",
  step_free: "Step-free access",
} as const);

export type Amenity = keyof typeof amenityNames;
export const amenities = Object.keys(amenityNames) as Amenity[];

export const photoCount = { min: 5, max: 30 };

/** The property lies somewhere within this distance of the position that guests are shown. */
export const approximateRadiusMetres = 1000;

export const addOnUnitNames = orElse("Each", {
  booking: "per booking",
  guest: "per guest",
  guest_day: "per guest per day",
} as const);

export const stayKindNames = orElse("Other", {
  overnight: "Overnight stays",
  day: "Day slots",
  evening: "Evening slots",
} as const);

/** What shows that a place is the owner's to let. */
export const proofKindNames = orElse("Document", {
  electricity_bill: "Electricity bill",
  tax_receipt: "Property tax receipt",
  land_record: "Deed or land record",
  lease: "Lease",
} as const);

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
