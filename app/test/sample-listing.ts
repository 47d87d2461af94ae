import type { Kyc, KycCase } from "@amrai/core/contract/kyc";
import type { Listing } from "@amrai/core/contract/listings";
import { rupees } from "@amrai/core/money";

const photos = ["a", "b", "c", "d", "e"].map((id) => ({
  id,
  url: `/${id}/full`,
  cardUrl: `/${id}/card`,
  thumbUrl: `/${id}/thumb`,
  placeholder: "",
}));

export const listing: Listing = {
  id: "grove",
  status: "approved",
  version: 3,
  rejectReason: null,
  suspensionReason: null,
  unfinishedSteps: [],
  name: "Mango Grove Farm",
  type: "farmhouse",
  description: "Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.",
  address: "Survey 42, Chilkur Temple Road",
  town: "Moinabad",
  district: "Ranga Reddy",
  state: "Telangana",
  pin: "501504",
  lat: 17.32641,
  lng: 78.27513,
  directions: "",
  contactPhone: "+919848012345",
  maxGuests: 20,
  bedrooms: 4,
  bathrooms: 4,
  amenities: ["pool"],
  rules: "",
  photos,
  cover: photos[0]!,
  weekdayPrice: rupees(8000),
  weekendPrice: rupees(12_000),
  cleaningFee: rupees(1000),
  baseGuests: 10,
  extraGuestFee: rupees(500),
  instantBook: true,
  policy: "moderate",
  maxVisitors: 0,
  visitorFee: 0,
  slots: [],
  addOns: [],
  partyRules: null,
  ratingAvg: 0,
  ratingCount: 0,
};

export const kyc: Kyc = {
  status: "pending",
  reason: null,
  identityVerified: false,
  legalName: "Meera Reddy",
  panLast4: "234F",
  idKind: "passport",
  bankHolder: "Meera Reddy",
  bankAccountLast4: "7890",
  ifsc: "HDFC0001234",
  submittedAt: "2027-01-05T06:00:00.000Z",
  reviewedAt: null,
};

export const kycCase: KycCase = {
  ...kyc,
  id: "meera",
  version: 1,
  name: "Meera",
  email: "meera@example.com",
  phone: null,
  pan: "ABCPR1234F",
  formerBank: null,
};
