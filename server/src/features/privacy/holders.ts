import type { PersonalData } from "../../platform/feature";
import { accountsData } from "../accounts/personal-data";
import { agreementsData } from "../agreements/personal-data";
import { auditData } from "../audit/personal-data";
import { bookingsData } from "../bookings/personal-data";
import { calendarSyncData } from "../calendar-sync/personal-data";
import { depositsData } from "../deposits/personal-data";
import { diaryData } from "../diary/personal-data";
import { groupsData } from "../groups/personal-data";
import { kycData } from "../kyc/personal-data";
import { listingsData } from "../listings/personal-data";
import { notificationsData } from "../notifications/personal-data";
import { offersData } from "../offers/personal-data";
import { ownBookingsData } from "../own-bookings/personal-data";
import { payoutsData } from "../payouts/personal-data";
import { problemsData } from "../problems/personal-data";
import { reviewsData } from "../reviews/personal-data";
import { staffData } from "../staff/personal-data";
import { taxData } from "../tax/personal-data";
import { teamsData } from "../teams/personal-data";
import { threadsData } from "../threads/personal-data";
import { wishlistData } from "../wishlist/personal-data";

/**
 * Every feature that holds anything about a person. Payouts are first, since they are always locked
 * before the account. Threads go before the account too: a message being sent holds its thread, and
 * would wait for the account. The inbox is last, as others write to it.
 */
export const holders: PersonalData[] = [
  payoutsData,
  problemsData,
  threadsData,
  accountsData,
  agreementsData,
  auditData,
  bookingsData,
  calendarSyncData,
  depositsData,
  groupsData,
  kycData,
  listingsData,
  offersData,
  ownBookingsData,
  staffData,
  reviewsData,
  teamsData,
  diaryData,
  taxData,
  wishlistData,
  notificationsData,
];
