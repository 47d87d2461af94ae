import { callersMigration } from "./features/accounts/callers-migration";
import { languagesMigration } from "./features/accounts/languages-migration";
import { accountsMigration } from "./features/accounts/migration";
import { waysMigration } from "./features/accounts/ways-migration";
import { agreementsMigration } from "./features/agreements/migration";
import { auditMigration } from "./features/audit/migration";
import { billMigration } from "./features/bookings/bill-migration";
import { changesMigration } from "./features/bookings/changes-migration";
import { followingMigration } from "./features/bookings/following-migration";
import { bookingsMigration } from "./features/bookings/migration";
import { calendarMigration } from "./features/calendar/migration";
import { calendarHistoryMigration } from "./features/calendar-sync/history-migration";
import { calendarSyncMigration } from "./features/calendar-sync/migration";
import { depositsMigration } from "./features/deposits/migration";
import { groupsMigration } from "./features/groups/migration";
import { insightsMigration } from "./features/insights/migration";
import { journalMigration } from "./features/journal/migration";
import { kycMigration } from "./features/kyc/migration";
import { ledgerMigration } from "./features/ledger/migration";
import { listingsMigration } from "./features/listings/migration";
import { phoneIndexMigration } from "./features/listings/phone-index-migration";
import { sellingMigration } from "./features/listings/selling-migration";
import { notificationsMigration } from "./features/notifications/migration";
import { offersMigration } from "./features/offers/migration";
import { ownBookingsMigration } from "./features/own-bookings/migration";
import { paymentsMigration } from "./features/payments/migration";
import { payoutsMigration } from "./features/payouts/migration";
import { privacyMigration } from "./features/privacy/migration";
import { problemsMigration } from "./features/problems/migration";
import { hiddenRepliesMigration } from "./features/reviews/hidden-replies-migration";
import { reviewsMigration } from "./features/reviews/migration";
import { signaturesMigration } from "./features/reviews/signatures-migration";
import { freedTimeMigration } from "./features/search/freed-time-migration";
import { searchMigration } from "./features/search/migration";
import { staffMigration } from "./features/staff/migration";
import { taxMigration } from "./features/tax/migration";
import { teamsMigration } from "./features/teams/migration";
import { threadsMigration } from "./features/threads/migration";
import { transfersMigration } from "./features/transfers/migration";
import { webhooksMigration } from "./features/webhooks/migration";
import { wishlistMigration } from "./features/wishlist/migration";
import { keptRepliesMigration } from "./platform/http/act-once";
import type { Migrations } from "./platform/migrate";
import { rateLimitsMigration } from "./platform/rate-limits";
import { sweepRunsMigration } from "./platform/sweep-runs";

/** A released migration never changes: add a new one at the end. */
export const migrations: Migrations = {
  "001-rate-limits": rateLimitsMigration,
  "002-accounts": accountsMigration,
  "003-ledger": ledgerMigration,
  "004-audit": auditMigration,
  "005-notifications": notificationsMigration,
  "006-kyc": kycMigration,
  "007-listings": listingsMigration,
  "008-payments": paymentsMigration,
  "009-calendar": calendarMigration,
  "010-payouts": payoutsMigration,
  "011-bookings": bookingsMigration,
  "012-own-bookings": ownBookingsMigration,
  "013-search": searchMigration,
  "014-reviews": reviewsMigration,
  "015-wishlist": wishlistMigration,
  "016-calendar-sync": calendarSyncMigration,
  "017-groups": groupsMigration,
  "018-webhooks": webhooksMigration,
  "019-staff": staffMigration,
  "020-privacy": privacyMigration,
  "021-bills": billMigration,
  "022-sweep-runs": sweepRunsMigration,
  "023-hidden-replies": hiddenRepliesMigration,
  "024-kept-replies": keptRepliesMigration,
  "025-callers": callersMigration,
  "026-calendar-history": calendarHistoryMigration,
  "027-freed-time": freedTimeMigration,
  "028-following-payments": followingMigration,
  "029-agreements": agreementsMigration,
  "030-transfers": transfersMigration,
  "031-teams": teamsMigration,
  "032-listing-phones": phoneIndexMigration,
  "033-changes": changesMigration,
  "034-selling": sellingMigration,
  "035-insights": insightsMigration,
  "036-sign-in-ways": waysMigration,
  "037-threads": threadsMigration,
  "038-offers": offersMigration,
  "039-problems": problemsMigration,
  "040-deposits": depositsMigration,
  "041-tax": taxMigration,
  "042-review-signatures": signaturesMigration,
  "043-languages": languagesMigration,
  "044-journal": journalMigration,
};
