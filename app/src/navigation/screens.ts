import type { ScreenName, ScreenParams } from "./params";

interface ScreenDeclaration<Params> {
  /** Its address. Params that it does not name travel in the query string. */
  path: string;
  /** For the browser's tab. */
  title: string;
  /** Without an account, sign-in takes the screen's place until there is one. */
  access: "anyone" | "account" | "reviewer";
  /** It makes someone an owner, and so first asks them for an email if they have none. */
  needsEmail?: true;
  /** An address holds only text, so a param of another type says how it is read back. */
  parse?: { [Name in keyof Params]?: (text: string) => Params[Name] };
}

export const screens: { [Name in ScreenName]: ScreenDeclaration<ScreenParams[Name]> } = {
  SignIn: { path: "sign-in", title: "Sign in", access: "anyone" },
  Profile: { path: "profile", title: "Profile", access: "anyone" },
  EditProfile: { path: "profile/details", title: "Name and phone", access: "account" },
  ConfirmPhone: { path: "profile/phone", title: "Confirm your phone", access: "account" },
  SignInWays: { path: "profile/sign-in", title: "Ways to sign in", access: "account" },
  SignInAddress: { path: "profile/sign-in/:kind", title: "Ways to sign in", access: "account" },
  RemoveEmail: { path: "profile/remove-email", title: "Remove your email", access: "account" },
  MyTeams: { path: "profile/teams", title: "Your teams", access: "account" },
  Invitation: { path: "invitations/:token", title: "Invitation", access: "anyone" },
  DeleteAccount: {
    path: "delete-account",
    title: "Delete my account",
    // The app stores link here, so it explains itself before it asks anyone to sign in.
    access: "anyone",
  },
  Inbox: { path: "inbox", title: "Inbox", access: "account" },
  Thread: { path: "messages/:id", title: "Messages", access: "account" },
  Complaint: { path: "complaint", title: "Write to Amrai", access: "account" },
  NotificationSettings: {
    path: "profile/notifications",
    title: "Notification settings",
    access: "account",
  },
  // The screen reads its params through the search's own schema, so none needs parsing here.
  Explore: { path: "explore", title: "Explore", access: "anyone" },
  Wishlist: { path: "wishlist", title: "Wishlist", access: "account" },
  Property: {
    path: "stays/:id",
    title: "Farmhouse",
    access: "anyone",
    parse: { guests: Number, visitors: Number },
  },
  Checkout: {
    path: "stays/:id/checkout",
    title: "Checkout",
    access: "account",
    parse: { guests: Number, visitors: Number },
  },
  AskOwner: {
    path: "stays/:id/ask",
    title: "Ask the owner",
    access: "account",
    parse: { guests: Number, visitors: Number },
  },
  Offer: { path: "offers/:token", title: "Your offer", access: "anyone" },
  Trips: { path: "trips", title: "Trips", access: "account" },
  Trip: { path: "trips/:id", title: "Your trip", access: "account" },
  ChangeTrip: { path: "trips/:id/change", title: "Change booking", access: "account" },
  TripProblem: { path: "trips/:id/problem", title: "Report a problem", access: "account" },
  Invoices: { path: "trips/:id/invoices", title: "Receipts and invoices", access: "account" },
  Receipt: { path: "receipts/:token", title: "Your receipt", access: "anyone" },
  Reviews: { path: "stays/:id/reviews", title: "Reviews", access: "anyone" },
  WriteReview: { path: "trips/:id/review", title: "Write a review", access: "account" },
  Policy: { path: "policy", title: "Cancellation and refund policy", access: "anyone" },
  Terms: { path: "terms", title: "Terms of use", access: "anyone" },
  Privacy: { path: "privacy", title: "Privacy policy", access: "anyone" },
  HostTerms: { path: "host-terms", title: "Host terms", access: "anyone" },
  Pricing: { path: "pricing", title: "Pricing and fees", access: "anyone" },
  About: { path: "about", title: "About", access: "anyone" },
  Contact: { path: "contact", title: "Contact us", access: "anyone" },
  Shortlists: { path: "shortlists", title: "Decide together", access: "account" },
  PlanShortlist: { path: "plan-shortlist", title: "Your shortlist", access: "account" },
  Shortlist: { path: "shortlists/:token", title: "Shortlist", access: "anyone" },
  TripGroup: { path: "trips/:id/group", title: "Your group", access: "account" },
  TripPage: { path: "trip-pages/:token", title: "Trip page", access: "anyone" },
  Dashboard: { path: "host", title: "Hosting", access: "account" },
  HostRequests: { path: "host/requests", title: "Requests", access: "account" },
  HostBookings: { path: "host/bookings", title: "Bookings", access: "account" },
  HostBooking: { path: "host/bookings/:id", title: "Booking", access: "account" },
  ChangeBooking: { path: "host/bookings/:id/change", title: "Change booking", access: "account" },
  BookingProblem: {
    path: "host/bookings/:id/problem",
    title: "Report a problem",
    access: "account",
  },
  Offers: { path: "host/listings/:id/offers", title: "Open offers", access: "account" },
  MakeOffer: {
    path: "host/listings/:id/offers/new",
    title: "Make an offer",
    access: "account",
    parse: { guests: Number, visitors: Number },
  },
  Today: { path: "host/today", title: "Today", access: "account" },
  Gate: { path: "host/gate", title: "Today", access: "account" },
  Calendar: { path: "host/calendar", title: "Calendar", access: "account" },
  HostCalendar: { path: "host/listings/:id/calendar", title: "Calendar", access: "account" },
  Seasons: { path: "host/listings/:id/seasons", title: "Seasons", access: "account" },
  StayRules: { path: "host/listings/:id/stay-rules", title: "Stay rules", access: "account" },
  CalendarSync: {
    path: "host/listings/:id/calendar-sync",
    title: "Sync calendars",
    access: "account",
  },
  NewOwnBooking: { path: "host/own-bookings/new", title: "Add a booking", access: "account" },
  OwnBooking: { path: "host/own-bookings/:id", title: "Your own booking", access: "account" },
  EditOwnBooking: { path: "host/own-bookings/:id/edit", title: "Edit booking", access: "account" },
  Kyc: { path: "host/verification", title: "KYC", access: "account", needsEmail: true },
  ResubmitKyc: { path: "host/verification/correction", title: "KYC", access: "account" },
  ChangeBank: { path: "host/verification/bank", title: "Change bank details", access: "account" },
  Tax: { path: "host/tax", title: "GST and tax", access: "account" },
  NewListing: {
    path: "host/listings/new",
    title: "List your farmhouse",
    access: "account",
    needsEmail: true,
  },
  Listing: { path: "host/listings/:id", title: "Your listing", access: "account" },
  ListingStep: {
    path: "host/listings/:id/edit/:step",
    title: "Edit your listing",
    access: "account",
  },
  Team: { path: "host/listings/:id/team", title: "Team", access: "account" },
  ListingPreview: { path: "host/listings/:id/preview", title: "Preview", access: "account" },
  ListingSlots: { path: "host/listings/:id/slots", title: "Slots", access: "account" },
  ListingVisitors: { path: "host/listings/:id/visitors", title: "Day visitors", access: "account" },
  ListingPartyRules: {
    path: "host/listings/:id/party-rules",
    title: "Party rules",
    access: "account",
  },
  ListingAddOns: { path: "host/listings/:id/add-ons", title: "Add-ons", access: "account" },
  ListingDiscounts: { path: "host/listings/:id/discounts", title: "Discounts", access: "account" },
  ListingTimes: { path: "host/listings/:id/times", title: "Check-in times", access: "account" },
  ListingProof: {
    path: "host/listings/:id/proof",
    title: "Proof of possession",
    access: "account",
  },
  ListingInsights: {
    path: "host/listings/:id/insights",
    title: "Why am I not booked?",
    access: "account",
  },
  ReviewQueue: { path: "staff/reviews", title: "Staff desk", access: "reviewer" },
  Ledger: { path: "staff/ledger", title: "Ledger", access: "reviewer" },
  StaffThread: { path: "staff/problems/:id", title: "Problem", access: "reviewer" },
  StaffReading: { path: "staff/threads/:id", title: "Messages", access: "reviewer" },
  StaffDesk: { path: "staff", title: "Staff desk", access: "reviewer" },
};

export const screenNames = Object.keys(screens) as ScreenName[];
