import type { PersonalData } from "../../platform/feature";
import { accountsData } from "../accounts/personal-data";
import { auditData } from "../audit/personal-data";
import { bookingData } from "../bookings/personal-data";
import { calendarSyncData } from "../calendar-sync/personal-data";
import { groupData } from "../groups/personal-data";
import { kycData } from "../kyc/personal-data";
import { listingData } from "../listings/personal-data";
import { notificationsData } from "../notifications/personal-data";
import { ownBookingsData } from "../own-bookings/personal-data";
import { payoutData } from "../payouts/personal-data";
import { reviewsData } from "../reviews/personal-data";
import { reportData } from "../staff/personal-data";
import { wishlistData } from "../wishlist/personal-data";

/** Every feature that holds anything about a person. The inbox is last, as others write to it. */
export const holders: PersonalData[] = [
  accountsData,
  auditData,
  bookingData,
  calendarSyncData,
  groupData,
  kycData,
  listingData,
  ownBookingsData,
  payoutData,
  reportData,
  reviewsData,
  wishlistData,
  notificationsData,
];
