import { newBill } from "@amrai/core/bill";
import type { Booking, Quote } from "@amrai/core/contract/bookings";
import type { Availability, Property } from "@amrai/core/contract/property-page";
import type { Review } from "@amrai/core/contract/reviews";
import { rupees } from "@amrai/core/money";
import { priceStay } from "@amrai/core/pricing";
import { showBill } from "@amrai/core/show-bill";
import { overnightDates } from "@amrai/core/stay";

/** A Monday. The stay below runs from the Thursday of the next week to its Sunday. */
export const now = "2027-02-01T06:30:00.000Z";
export const chosenStay = "checkIn=2027-02-11&checkOut=2027-02-14&guests=10";

const photo = { id: "photo", url: "/f", cardUrl: "/c", thumbUrl: "/t", placeholder: "XZk5BYB4" };

export const review: Review = {
  id: "review",
  guestName: "Kiran",
  stars: 4,
  text: "A lovely lawn, though the road is rough.",
  reply: null,
  createdAt: now,
};

export const property: Property = {
  id: "farm",
  name: "Mango Grove Farm",
  type: "farmhouse",
  description: "Four bedrooms in a mango orchard.",
  town: "Moinabad",
  district: "Ranga Reddy",
  state: "Telangana",
  approxLat: 17.33,
  approxLng: 78.27,
  hostName: "Meera",
  bedrooms: 4,
  bathrooms: 4,
  baseGuests: 10,
  maxGuests: 20,
  maxVisitors: 0,
  amenities: ["pool", "lawn"],
  rules: "No smoking indoors.",
  weekdayPrice: rupees(8000),
  weekendPrice: rupees(12_000),
  cleaningFee: rupees(1000),
  extraGuestFee: rupees(500),
  visitorFee: 0,
  instantBook: true,
  policy: "moderate",
  slots: [],
  addOns: [],
  partyRules: null,
  stayRules: null,
  addOnPhotos: [],
  discounts: [],
  checkInTime: "12:00",
  checkOutTime: "10:00",
  proofChecked: false,
  ratingAvg: 4,
  ratingCount: 1,
  photos: [photo],
  reviews: [review],
};

export const availability: Availability = {
  today: "2027-02-01",
  weekdayPrice: property.weekdayPrice,
  weekendPrice: property.weekendPrice,
  customPrices: [],
  takenNights: [],
  slots: [],
};

const stay = { ...overnightDates("2027-02-11", "2027-02-14"), guests: 10, visitors: 0, addOns: [] };

export const quote: Quote = {
  ...showBill(newBill(priceStay(property, stay), "moderate", stay.startsAt), stay, new Date(now)),
  checkIn: stay.checkIn,
  checkOut: stay.checkOut,
  startsAt: "2027-02-11T06:30:00.000Z",
  endsAt: "2027-02-14T04:30:00.000Z",
  slotName: null,
  instantBook: true,
  policy: "moderate",
  refundSteps: [{ until: "2027-02-09T06:30:00.000Z", percent: 50, amount: rupees(16_500) }],
  advice: null,
  obstacle: null,
};

export const hold: Booking = {
  ...quote,
  id: "trip",
  reference: "WJHR4FZ6Q",
  propertyId: property.id,
  propertyName: property.name,
  town: property.town,
  cover: photo,
  rules: property.rules,
  partyRules: null,
  status: "pending_payment",
  guestId: "guest",
  guests: 10,
  visitors: 0,
  occasion: null,
  note: null,
  contactPhone: "+919876543210",
  createdAt: now,
  expiresAt: "2027-02-01T06:45:00.000Z",
  cancelledBy: null,
  orderId: "order_1",
  paymentId: null,
  paymentKeyId: "rzp_test",
  refundAmount: 0,
  refundStatus: "none",
  payments: [],
  refunds: [],
  timeline: [],
  arrival: null,
  actions: ["pay"],
};

export const confirmed: Booking = {
  ...hold,
  status: "confirmed",
  payments: [{ id: "pay_1", amount: hold.total, method: "upi", capturedAt: now }],
  timeline: [{ move: "payInstant", status: "confirmed", reason: null, at: now }],
  arrival: {
    address: "Survey 42",
    directions: "Ours is the green gate.",
    phone: "+919848012345",
    hostName: "Meera Reddy",
    lat: 17.326,
    lng: 78.275,
  },
  actions: ["cancel"],
};
