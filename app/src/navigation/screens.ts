import { calendarScreens } from "../features/calendar/screens";
import { calendarSyncScreens } from "../features/calendar-sync/screens";
import { checkoutScreens } from "../features/checkout/screens";
import { exploreScreens } from "../features/explore/screens";
import { groupsScreens } from "../features/groups/screens";
import { hostingScreens } from "../features/hosting/screens";
import { inboxScreens } from "../features/inbox/screens";
import { kycScreens } from "../features/kyc/screens";
import { listingEditorScreens } from "../features/listing-editor/screens";
import { ownBookingsScreens } from "../features/own-bookings/screens";
import { policyScreens } from "../features/policy/screens";
import { profileScreens } from "../features/profile/screens";
import { propertyScreens } from "../features/property/screens";
import { reviewQueueScreens } from "../features/review-queue/screens";
import { reviewsScreens } from "../features/reviews/screens";
import { signInScreens } from "../features/sign-in/screens";
import { staffScreens } from "../features/staff/screens";
import { todayScreens } from "../features/today/screens";
import { tripsScreens } from "../features/trips/screens";
import { wishlistScreens } from "../features/wishlist/screens";
import type { ScreenDeclaration } from "./declaration";

const declared = {
  ...signInScreens,
  ...profileScreens,
  ...inboxScreens,
  ...exploreScreens,
  ...wishlistScreens,
  ...propertyScreens,
  ...checkoutScreens,
  ...tripsScreens,
  ...reviewsScreens,
  ...policyScreens,
  ...groupsScreens,
  ...hostingScreens,
  ...todayScreens,
  ...calendarScreens,
  ...calendarSyncScreens,
  ...ownBookingsScreens,
  ...kycScreens,
  ...listingEditorScreens,
  ...reviewQueueScreens,
  ...staffScreens,
};

export type ScreenName = keyof typeof declared;

export type ParamsOf<Name extends ScreenName> =
  (typeof declared)[Name] extends ScreenDeclaration<infer Params> ? Params : never;

/** Every screen of the app, as its feature declares it. */
export const screens = declared as unknown as Record<ScreenName, ScreenDeclaration>;

export const screenNames = Object.keys(screens) as ScreenName[];
