import { t, translated } from "@amrai/core/translate";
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

export const screens: { [Name in ScreenName]: ScreenDeclaration<ScreenParams[Name]> } = translated(
  () => ({
    SignIn: { path: "sign-in", title: t("Sign in"), access: "anyone" },
    Profile: { path: "profile", title: t("Profile"), access: "anyone" },
    EditProfile: { path: "profile/details", title: t("Name and phone"), access: "account" },
    ConfirmPhone: { path: "profile/phone", title: t("Confirm your phone"), access: "account" },
    SignInWays: { path: "profile/sign-in", title: t("Ways to sign in"), access: "account" },
    SignInAddress: {
      path: "profile/sign-in/:kind",
      title: t("Ways to sign in"),
      access: "account",
    },
    RemoveEmail: { path: "profile/remove-email", title: t("Remove your email"), access: "account" },
    MyTeams: { path: "profile/teams", title: t("Your teams"), access: "account" },
    Invitation: { path: "invitations/:token", title: t("Invitation"), access: "anyone" },
    DeleteAccount: {
      path: "delete-account",
      title: t("Delete my account"),
      // The app stores link here, so it explains itself before it asks anyone to sign in.
      access: "anyone",
    },
    Inbox: { path: "inbox", title: t("Inbox"), access: "account" },
    Thread: { path: "messages/:id", title: t("Messages"), access: "account" },
    Complaint: { path: "complaint", title: t("Write to Amrai"), access: "account" },
    NotificationSettings: {
      path: "profile/notifications",
      title: t("Notification settings"),
      access: "account",
    },
    // The screen reads its params through the search's own schema, so none needs parsing here.
    Explore: { path: "explore", title: t("Explore"), access: "anyone" },
    Wishlist: { path: "wishlist", title: t("Wishlist"), access: "account" },
    Property: {
      path: "stays/:id",
      title: t("Farmhouse"),
      access: "anyone",
      parse: { guests: Number, visitors: Number },
    },
    Checkout: {
      path: "stays/:id/checkout",
      title: t("Checkout|paying"),
      access: "account",
      parse: { guests: Number, visitors: Number },
    },
    AskOwner: {
      path: "stays/:id/ask",
      title: t("Ask the owner"),
      access: "account",
      parse: { guests: Number, visitors: Number },
    },
    Offer: { path: "offers/:token", title: t("Your offer"), access: "anyone" },
    Trips: { path: "trips", title: t("Trips"), access: "account" },
    Trip: { path: "trips/:id", title: t("Your trip"), access: "account" },
    ChangeTrip: { path: "trips/:id/change", title: t("Change booking"), access: "account" },
    TripProblem: { path: "trips/:id/problem", title: t("Report a problem"), access: "account" },
    Invoices: { path: "trips/:id/invoices", title: t("Receipts and invoices"), access: "account" },
    Receipt: { path: "receipts/:token", title: t("Your receipt"), access: "anyone" },
    Reviews: { path: "stays/:id/reviews", title: t("Reviews"), access: "anyone" },
    WriteReview: { path: "trips/:id/review", title: t("Write a review"), access: "account" },
    Policy: { path: "policy", title: t("Cancellation and refund policy"), access: "anyone" },
    Terms: { path: "terms", title: t("Terms of use"), access: "anyone" },
    Privacy: { path: "privacy", title: t("Privacy policy"), access: "anyone" },
    HostTerms: { path: "host-terms", title: t("Host terms"), access: "anyone" },
    Pricing: { path: "pricing", title: t("Pricing and fees"), access: "anyone" },
    About: { path: "about", title: t("About"), access: "anyone" },
    Contact: { path: "contact", title: t("Contact us"), access: "anyone" },
    Shortlists: { path: "shortlists", title: t("Decide together"), access: "account" },
    PlanShortlist: { path: "plan-shortlist", title: t("Your shortlist"), access: "account" },
    Shortlist: { path: "shortlists/:token", title: t("Shortlist"), access: "anyone" },
    TripGroup: { path: "trips/:id/group", title: t("Your group"), access: "account" },
    TripPage: { path: "trip-pages/:token", title: t("Trip page"), access: "anyone" },
    Dashboard: { path: "host", title: t("Hosting"), access: "account" },
    HostRequests: { path: "host/requests", title: t("Requests"), access: "account" },
    HostBookings: { path: "host/bookings", title: t("Bookings"), access: "account" },
    HostBooking: { path: "host/bookings/:id", title: t("Booking"), access: "account" },
    ChangeBooking: {
      path: "host/bookings/:id/change",
      title: t("Change booking"),
      access: "account",
    },
    BookingProblem: {
      path: "host/bookings/:id/problem",
      title: t("Report a problem"),
      access: "account",
    },
    Offers: { path: "host/listings/:id/offers", title: t("Offers"), access: "account" },
    MakeOffer: {
      path: "host/listings/:id/offers/new",
      title: t("Make an offer"),
      access: "account",
      parse: { guests: Number, visitors: Number, price: Number },
    },
    Today: { path: "host/today", title: t("Today"), access: "account" },
    Gate: { path: "host/gate", title: t("Today"), access: "account" },
    Calendar: { path: "host/calendar", title: t("Calendar"), access: "account" },
    HostCalendar: { path: "host/listings/:id/calendar", title: t("Calendar"), access: "account" },
    Seasons: { path: "host/listings/:id/seasons", title: t("Seasons"), access: "account" },
    StayRules: { path: "host/listings/:id/stay-rules", title: t("Stay rules"), access: "account" },
    CalendarSync: {
      path: "host/listings/:id/calendar-sync",
      title: t("Sync calendars"),
      access: "account",
    },
    NewOwnBooking: { path: "host/own-bookings/new", title: t("Add a booking"), access: "account" },
    OwnBooking: { path: "host/own-bookings/:id", title: t("Your own booking"), access: "account" },
    EditOwnBooking: {
      path: "host/own-bookings/:id/edit",
      title: t("Edit booking"),
      access: "account",
    },
    Kyc: { path: "host/verification", title: t("KYC"), access: "account", needsEmail: true },
    ResubmitKyc: { path: "host/verification/correction", title: t("KYC"), access: "account" },
    ChangeBank: {
      path: "host/verification/bank",
      title: t("Change bank details"),
      access: "account",
    },
    Tax: { path: "host/tax", title: t("GST and tax"), access: "account" },
    NewListing: {
      path: "host/listings/new",
      title: t("List your farmhouse"),
      access: "account",
      needsEmail: true,
    },
    Listing: { path: "host/listings/:id", title: t("Your listing"), access: "account" },
    ListingStep: {
      path: "host/listings/:id/edit/:step",
      title: t("Edit your listing"),
      access: "account",
    },
    Team: { path: "host/listings/:id/team", title: t("Team"), access: "account" },
    ListingPreview: { path: "host/listings/:id/preview", title: t("Preview"), access: "account" },
    ListingSlots: { path: "host/listings/:id/slots", title: t("Slots"), access: "account" },
    ListingVisitors: {
      path: "host/listings/:id/visitors",
      title: t("Day visitors"),
      access: "account",
    },
    ListingPartyRules: {
      path: "host/listings/:id/party-rules",
      title: t("Party rules"),
      access: "account",
    },
    ListingAddOns: { path: "host/listings/:id/add-ons", title: t("Add-ons"), access: "account" },
    ListingDiscounts: {
      path: "host/listings/:id/discounts",
      title: t("Discounts"),
      access: "account",
    },
    ListingTimes: {
      path: "host/listings/:id/times",
      title: t("Check-in times"),
      access: "account",
    },
    ListingProof: {
      path: "host/listings/:id/proof",
      title: t("Proof of possession"),
      access: "account",
    },
    ListingInsights: {
      path: "host/listings/:id/insights",
      title: t("Why am I not booked?"),
      access: "account",
    },
    ReviewQueue: { path: "staff/reviews", title: t("Staff desk"), access: "reviewer" },
    Ledger: { path: "staff/ledger", title: t("Ledger"), access: "reviewer" },
    StaffThread: { path: "staff/problems/:id", title: t("Problem"), access: "reviewer" },
    StaffReading: { path: "staff/threads/:id", title: t("Messages"), access: "reviewer" },
    StaffDesk: { path: "staff", title: t("Staff desk"), access: "reviewer" },
  }),
);

export const screenNames = Object.keys(screens) as ScreenName[];

/** For screens whose address doesn't begin with their parent's. */
// Not translated: the names of screens.
const parents: Partial<Record<ScreenName, ScreenName>> = {
  DeleteAccount: "Profile",
  Complaint: "Profile",
  StaffDesk: "Profile",
  Thread: "Inbox",
  Shortlists: "Wishlist",
  PlanShortlist: "Shortlists",
  NewOwnBooking: "Calendar",
  OwnBooking: "Calendar",
};

/** The screen that this one belongs to: a trip's change to the trip, and the trip to Trips. */
export function parentOf(name: ScreenName): ScreenName | undefined {
  const { path } = screens[name];
  const above = screenNames.filter((other) => path.startsWith(`${screens[other].path}/`));
  return parents[name] ?? above.sort((a, b) => screens[b].path.length - screens[a].path.length)[0];
}
