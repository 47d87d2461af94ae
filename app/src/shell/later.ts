// All that Explore's list can start without. It is one file on the web, because Metro moves
// whatever two lazy files share into the first script.
import type { ComponentType } from "react";
import { InboxScreen } from "../account/inbox/inbox-screen";
import { NotificationSettingsScreen } from "../account/inbox/notification-settings-screen";
import {
  BookingProblemScreen,
  ComplaintScreen,
  TripProblemScreen,
} from "../account/inbox/problem-screens";
import { ThreadScreen } from "../account/inbox/thread-screen";
import { PublicPageScreen } from "../account/policy/public-page-screen";
import { ConfirmPhoneScreen } from "../account/profile/confirm-phone-screen";
import { DeleteAccountScreen } from "../account/profile/delete-account-screen";
import { EditProfileScreen } from "../account/profile/edit-profile-screen";
import { ProfileScreen } from "../account/profile/profile-screen";
import { RemoveEmailScreen } from "../account/profile/remove-email-screen";
import { SignInAddressScreen } from "../account/profile/sign-in-address-screen";
import { SignInWaysScreen } from "../account/profile/sign-in-ways-screen";
import { CheckoutScreen } from "../guest/checkout/checkout-screen";
import { PlanScreen } from "../guest/groups/shortlists/plan-screen";
import { ShortlistsScreen } from "../guest/groups/shortlists/shortlists-screen";
import { VotingScreen } from "../guest/groups/shortlists/voting-screen";
import { GroupScreen } from "../guest/groups/trip/group-screen";
import { ReceiptScreen } from "../guest/groups/trip/receipt-screen";
import { TripPageScreen } from "../guest/groups/trip/trip-page-screen";
import { OfferScreen } from "../guest/offers/offer-screen";
import { AskOwnerScreen } from "../guest/property/ask-owner";
import { PropertyScreen } from "../guest/property/property-screen";
import { ReviewsScreen } from "../guest/reviews/reviews-screen";
import { WriteReviewScreen } from "../guest/reviews/write-review-screen";
import { ChangeTripScreen } from "../guest/trips/change-trip-screen";
import { InvoicesScreen } from "../guest/trips/invoices-screen";
import { TripScreen } from "../guest/trips/trip-screen";
import { TripsScreen } from "../guest/trips/trips-screen";
import { WishlistScreen } from "../guest/wishlist/wishlist-screen";
import { ChangeBookingScreen } from "../hosting/bookings/change-booking-screen";
import { HistoryScreen } from "../hosting/bookings/history-screen";
import { HostBookingScreen } from "../hosting/bookings/host-booking-screen";
import { RequestsScreen } from "../hosting/bookings/requests-screen";
import { CalendarScreen } from "../hosting/calendar/calendar-screen";
import { StayRulesScreen } from "../hosting/calendar/stay-rules-screen";
import { CalendarSyncScreen } from "../hosting/calendar-sync/calendar-sync-screen";
import { DashboardScreen } from "../hosting/dashboard/dashboard-screen";
import { ChangeBankScreen } from "../hosting/kyc/change-bank-screen";
import { KycScreen, ResubmitKycScreen } from "../hosting/kyc/kyc-screen";
import { AddOnsScreen } from "../hosting/listing-editor/celebrations/add-ons-screen";
import { PartyRulesScreen } from "../hosting/listing-editor/celebrations/party-rules-screen";
import { SlotsScreen } from "../hosting/listing-editor/celebrations/slots-screen";
import { VisitorsScreen } from "../hosting/listing-editor/celebrations/visitors-screen";
import { ListingScreen } from "../hosting/listing-editor/listing-screen";
import { PreviewScreen } from "../hosting/listing-editor/preview-screen";
import { ProofScreen } from "../hosting/listing-editor/proof-screen";
import { DiscountsScreen } from "../hosting/listing-editor/selling/discounts-screen";
import { InsightsScreen } from "../hosting/listing-editor/selling/insights-screen";
import { SeasonsScreen } from "../hosting/listing-editor/selling/seasons-screen";
import { TimesScreen } from "../hosting/listing-editor/selling/times-screen";
import { ListingStepScreen, NewListingScreen } from "../hosting/listing-editor/wizard-screen";
import { MakeOfferScreen } from "../hosting/offers/make-offer-screen";
import { OffersScreen } from "../hosting/offers/offers-screen";
import { EditOwnBookingScreen } from "../hosting/own-bookings/edit-own-booking-screen";
import { NewOwnBookingScreen } from "../hosting/own-bookings/new-own-booking-screen";
import { OwnBookingScreen } from "../hosting/own-bookings/own-booking-screen";
import { TaxScreen } from "../hosting/tax/tax-screen";
import { InvitationScreen } from "../hosting/team/invitation-screen";
import { MyTeamsScreen } from "../hosting/team/my-teams-screen";
import { TeamScreen } from "../hosting/team/team-screen";
import { GateScreen } from "../hosting/today/gate-screen";
import { TodayScreen } from "../hosting/today/today-screen";
import type { ScreenName, ScreenParams } from "../navigation/params";
import { DeskAtReviews, DeskScreen } from "../staff/desk/desk-screen";
import { LedgerScreen } from "../staff/desk/ledger-screen";
import { StaffThreadScreen } from "../staff/desk/staff-thread-screen";
import { FirstScreen } from "./first-screen";

export { FilterSheet } from "../guest/explore/filter-sheet";
export { readSearch } from "../guest/explore/read-search";
export { ResultMap } from "../guest/explore/result-map";
export { SearchSheet } from "../guest/explore/search-sheet/search-sheet";

/** Each is a function, so that a screen's modules run only when it is first asked for. */
export const laterScreens: {
  [Name in Exclude<ScreenName, "Explore">]: () => ComponentType<ScreenParams[Name]>;
} = {
  SignIn: () => FirstScreen,
  Profile: () => ProfileScreen,
  EditProfile: () => EditProfileScreen,
  ConfirmPhone: () => ConfirmPhoneScreen,
  SignInWays: () => SignInWaysScreen,
  SignInAddress: () => SignInAddressScreen,
  RemoveEmail: () => RemoveEmailScreen,
  MyTeams: () => MyTeamsScreen,
  Invitation: () => InvitationScreen,
  DeleteAccount: () => DeleteAccountScreen,
  Inbox: () => InboxScreen,
  NotificationSettings: () => NotificationSettingsScreen,
  Thread: () => ThreadScreen,
  Complaint: () => ComplaintScreen,
  Wishlist: () => WishlistScreen,
  Property: () => PropertyScreen,
  Checkout: () => CheckoutScreen,
  AskOwner: () => AskOwnerScreen,
  Offer: () => OfferScreen,
  Trips: () => TripsScreen,
  Trip: () => TripScreen,
  Reviews: () => ReviewsScreen,
  WriteReview: () => WriteReviewScreen,
  Policy: () => PublicPageScreen,
  Terms: () => PublicPageScreen,
  Privacy: () => PublicPageScreen,
  HostTerms: () => PublicPageScreen,
  Pricing: () => PublicPageScreen,
  About: () => PublicPageScreen,
  Contact: () => PublicPageScreen,
  Shortlists: () => ShortlistsScreen,
  PlanShortlist: () => PlanScreen,
  Shortlist: () => VotingScreen,
  ChangeTrip: () => ChangeTripScreen,
  TripProblem: () => TripProblemScreen,
  Invoices: () => InvoicesScreen,
  Receipt: () => ReceiptScreen,
  TripGroup: () => GroupScreen,
  TripPage: () => TripPageScreen,
  Dashboard: () => DashboardScreen,
  HostRequests: () => RequestsScreen,
  HostBookings: () => HistoryScreen,
  HostBooking: () => HostBookingScreen,
  ChangeBooking: () => ChangeBookingScreen,
  BookingProblem: () => BookingProblemScreen,
  Offers: () => OffersScreen,
  MakeOffer: () => MakeOfferScreen,
  Today: () => TodayScreen,
  Gate: () => GateScreen,
  Calendar: () => CalendarScreen,
  HostCalendar: () => CalendarScreen,
  Seasons: () => SeasonsScreen,
  StayRules: () => StayRulesScreen,
  CalendarSync: () => CalendarSyncScreen,
  NewOwnBooking: () => NewOwnBookingScreen,
  OwnBooking: () => OwnBookingScreen,
  EditOwnBooking: () => EditOwnBookingScreen,
  Kyc: () => KycScreen,
  ResubmitKyc: () => ResubmitKycScreen,
  ChangeBank: () => ChangeBankScreen,
  Tax: () => TaxScreen,
  NewListing: () => NewListingScreen,
  Listing: () => ListingScreen,
  ListingStep: () => ListingStepScreen,
  Team: () => TeamScreen,
  ListingPreview: () => PreviewScreen,
  ListingSlots: () => SlotsScreen,
  ListingVisitors: () => VisitorsScreen,
  ListingPartyRules: () => PartyRulesScreen,
  ListingAddOns: () => AddOnsScreen,
  ListingDiscounts: () => DiscountsScreen,
  ListingTimes: () => TimesScreen,
  ListingProof: () => ProofScreen,
  ListingInsights: () => InsightsScreen,
  ReviewQueue: () => DeskAtReviews,
  Ledger: () => LedgerScreen,
  StaffThread: () => StaffThreadScreen,
  StaffReading: () => StaffThreadScreen,
  StaffDesk: () => DeskScreen,
};
