export const propertyTypeNames = {
  farmhouse: "Farmhouse",
  villa: "Villa",
  cottage: "Cottage",
  estate: "Estate",
} as const;

export type PropertyType = keyof typeof propertyTypeNames;
export const propertyTypes = Object.keys(propertyTypeNames) as PropertyType[];

export const listingStatusNames = {
  draft: "Draft",
  in_review: "In review",
  approved: "Live",
  rejected: "Changes needed",
  paused: "Paused",
  suspended: "Suspended",
} as const;

export type ListingStatus = keyof typeof listingStatusNames;
export const listingStatuses = Object.keys(listingStatusNames) as ListingStatus[];

export const amenityNames = {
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
} as const;

export type Amenity = keyof typeof amenityNames;
export const amenities = Object.keys(amenityNames) as Amenity[];
