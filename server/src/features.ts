import { accounts } from "./features/accounts/feature";
import { agreements } from "./features/agreements/feature";
import { bookings } from "./features/bookings/feature";
import { calendar } from "./features/calendar/feature";
import { calendarSync } from "./features/calendar-sync/feature";
import { deposits } from "./features/deposits/feature";
import { diary } from "./features/diary/feature";
import { disputes } from "./features/disputes/feature";
import { earnings } from "./features/earnings/feature";
import { groups } from "./features/groups/feature";
import { insights } from "./features/insights/feature";
import { journal } from "./features/journal/feature";
import { kyc } from "./features/kyc/feature";
import { listings } from "./features/listings/feature";
import { locations } from "./features/locations/feature";
import { media } from "./features/media/feature";
import { messages } from "./features/messages/feature";
import { notifications } from "./features/notifications/feature";
import { offers } from "./features/offers/feature";
import { ownBookings } from "./features/own-bookings/feature";
import { payments } from "./features/payments/feature";
import { payouts } from "./features/payouts/feature";
import { privacy } from "./features/privacy/feature";
import { problems } from "./features/problems/feature";
import { reviews } from "./features/reviews/feature";
import { search } from "./features/search/feature";
import { staff } from "./features/staff/feature";
import { tax } from "./features/tax/feature";
import { teams } from "./features/teams/feature";
import { webhooks } from "./features/webhooks/feature";
import { wishlist } from "./features/wishlist/feature";
import { basics } from "./platform/basics";

/** From the top row down, which is also the order in which their sweeps feed each other. */
export const features = [
  privacy,
  staff,
  webhooks,
  groups,
  messages,
  offers,
  problems,
  deposits,
  disputes,
  diary,
  insights,
  calendarSync,
  earnings,
  wishlist,
  reviews,
  search,
  ownBookings,
  bookings,
  payouts,
  calendar,
  payments,
  tax,
  listings,
  kyc,
  agreements,
  teams,
  notifications,
  media,
  locations,
  accounts,
  journal,
  basics,
];
