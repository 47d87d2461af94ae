import type { TripTab } from "@amrai/core/contract/bookings";
import type { Search } from "@amrai/core/contract/search";
import type { IsoDate } from "@amrai/core/dates";

/** What each screen is opened with. A screen gets its params as props. */
export interface ScreenParams {
  /** The link in a code's email lends the device a key that no neighbour can crowd out. */
  SignIn: { deviceKey?: string };
  Profile: object;
  EditProfile: object;
  ConfirmPhone: object;
  SignInWays: object;
  SignInAddress: { kind: string };
  RemoveEmail: object;
  MyTeams: object;
  Invitation: { token: string };
  DeleteAccount: object;
  Inbox: object;
  NotificationSettings: object;
  Thread: { id: string };
  Complaint: object;
  Explore: Search & { view?: "map" };
  Wishlist: object;
  Property: StayParams;
  Checkout: StayParams;
  AskOwner: StayParams;
  Offer: { token: string };
  Trips: { tab?: TripTab };
  Trip: { id: string };
  ChangeTrip: { id: string };
  Invoices: { id: string };
  Receipt: { token: string };
  TripProblem: { id: string; topic?: string };
  Reviews: { id: string };
  WriteReview: { id: string };
  Policy: object;
  Terms: object;
  Privacy: object;
  HostTerms: object;
  Pricing: object;
  About: object;
  Contact: object;
  Shortlists: object;
  PlanShortlist: { id?: string };
  Shortlist: { token: string };
  TripGroup: { id: string };
  TripPage: { token: string; spareKey?: string };
  Dashboard: object;
  HostRequests: object;
  HostBookings: { tab?: string; propertyId?: string; payout?: string };
  HostBooking: { id: string };
  ChangeBooking: { id: string };
  BookingProblem: { id: string; topic?: string };
  Offers: { id: string };
  MakeOffer: StayParams & { threadId?: string; price?: number };
  Today: { day?: string };
  Gate: object;
  Calendar: { month?: string; from?: string };
  HostCalendar: { id: string; month?: string };
  Seasons: { id: string };
  StayRules: { id: string };
  CalendarSync: { id: string };
  NewOwnBooking: { propertyId?: string; checkIn?: string; checkOut?: string };
  OwnBooking: { id: string };
  EditOwnBooking: { id: string };
  Kyc: object;
  ResubmitKyc: object;
  ChangeBank: object;
  Tax: object;
  NewListing: object;
  Listing: { id: string };
  ListingStep: { id: string; step: string };
  Team: { id: string };
  ListingPreview: { id: string };
  ListingSlots: { id: string };
  ListingVisitors: { id: string };
  ListingPartyRules: { id: string };
  ListingAddOns: { id: string };
  ListingDiscounts: { id: string };
  ListingTimes: { id: string };
  ListingProof: { id: string };
  ListingInsights: { id: string };
  ReviewQueue: { tab?: string; open?: string };
  StaffDesk: { part?: string; tab?: string; open?: string; listing?: string };
  Ledger: object;
  StaffThread: { id: string };
  StaffReading: { id: string };
}

export type ScreenName = keyof ScreenParams;

/** What a guest has picked so far. It lives in the address, so it survives a reload and sign-in. */
export interface StayChoice {
  checkIn?: IsoDate;
  checkOut?: IsoDate;
  slotId?: string;
  guests: number;
  visitors?: number;
}

export interface StayParams extends Partial<StayChoice> {
  id: string;
  /** A day out is wanted, and no slot has been picked yet. */
  kind?: "day";
  slotKind?: Search["slotKind"];
  occasion?: string;
  /** Their ids, with commas between. */
  addOns?: string;
  payNow?: "advance";
  /** The token of the owner's offer for this stay. */
  offer?: string;
}
