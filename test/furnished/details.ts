import { rupees } from "@amrai/core/money";
import { daySlot } from "../support/calendar";
import { kycForm, listingForm } from "../support/listings";
import type { Person } from "../support/people";

export type People = Record<keyof typeof profiles, Person>;

export const openingDay = "2027-01-04T04:30:00Z";

export const profiles = {
  guest: { name: "Asha Raghavan", email: "asha.raghavan@example.com", phone: "9876501111" },
  owner: { name: "Meera Reddy", email: "meera.reddy@example.com", phone: "9876502222" },
  applicant: { name: "Farhan Qureshi", email: "farhan.qureshi@example.com" },
  leaver: { name: "Leela Nambiar", email: "leela.nambiar@example.com" },
  reviewer: { name: "Ravi Menon", email: "ravi.menon@example.com" },
};

export const slot = { ...daySlot, id: "51070000-0000-4000-8000-000000000001" };

export const addOn = {
  id: "add00000-0000-4000-8000-000000000001",
  name: "Bonfire",
  price: rupees(1500),
  per: "booking",
} as const;

export const wholeListing = {
  ...listingForm,
  maxVisitors: 30,
  visitorFee: rupees(200),
  slots: [slot],
  addOns: [addOn],
  partyRules: {
    occasions: ["birthday" as const],
    musicUntil: "22:00",
    alcohol: true,
    nonVegetarian: true,
    outsideCaterers: false,
    pets: false,
    deposit: rupees(5000),
  },
};

export const draftName = "Unlisted Tamarind House";
export const checkout = { contactPhone: "9876503333", note: "नानी के लिए नीचे का कमरा चाहिए 🙏" };
export const walkIn = { guestName: "Kiran Deshpande", guestPhone: "9876504444" };
export const privateWords = "My father uses a wheelchair. Is there a ramp?";
export const upiId = "asha.r@okhdfcbank";
export const pushToken = "ExponentPushToken[ashas-phone]";

/** What a trip page shows to the friends who hold its link, and to nobody else. */
export const arrivalDetails = [
  listingForm.address,
  listingForm.directions,
  String(listingForm.lat),
  String(listingForm.lng),
  upiId,
];

export const privateDetails = [
  ...Object.values(profiles).flatMap(Object.values),
  ...[checkout, walkIn].flatMap(Object.values),
  ...arrivalDetails,
  listingForm.contactPhone.slice(-10),
  kycForm.pan,
  kycForm.bankAccount,
  kycForm.ifsc,
  draftName,
  pushToken,
  privateWords,
];
