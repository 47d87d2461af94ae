import type { ListingStatus } from "@amrai/core/listing";
import { t } from "@amrai/core/translate";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { logStaffAction } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { loseHoldsAt } from "../bookings/end-hold";
import type { LockedProperty } from "../listings/lock-property";
import { liftSuspension, suspendListing } from "../listings/suspension";
import { noticeWords } from "../notifications/wording";
import type { Worded } from "../notifications/wording";
import { wakePayouts } from "../payouts/pursue-payout";
import { notifyTeam } from "../teams/notify-team";

export function suspend({ db, clock }: Deps, { id, ...who }: StaffRequest) {
  return db.transaction().execute(async (tx) => {
    const listing = await suspendListing(tx, id, who.reason);
    const now = clock.now();
    await logStaffAction(tx, { ...who, ...about(listing), action: "Suspended the listing" }, now);
    await loseHoldsAt(tx, id, now);
    await tellHosts(tx, listing, now, {
      type: "listing_suspended",
      ...listingSuspended({ place: listing.name }),
    });
  });
}

const listingSuspended = noticeWords("listing_suspended", ({ place }: { place: string }) => ({
  title: t("{place} is suspended", { place }),
  body: t(
    "Guests can't book it and its payouts are held for now, but its bookings stand. Open the listing to see why.",
  ),
}));

export function reinstate({ db, clock }: Deps, { id, ...who }: StaffRequest) {
  return db.transaction().execute(async (tx) => {
    const listing = await liftSuspension(tx, id);
    const now = clock.now();
    const action = "Lifted the listing's suspension";
    await logStaffAction(tx, { ...who, ...about(listing), action }, now);
    await wakePayouts(tx, { propertyId: id }, now);
    await tellHosts(tx, listing, now, {
      type: "listing_reinstated",
      ...listingReinstated({ place: listing.name, status: listing.status }),
    });
  });
}

const listingReinstated = noticeWords(
  "listing_reinstated",
  ({ place, status }: { place: string; status: ListingStatus }) => {
    const next: Partial<Record<ListingStatus, string>> = {
      approved: t("Guests can find and book it again."),
      paused: t("It stays paused until you resume it."),
      in_review: t("It now waits for review, and stays off sale until it is approved."),
    };
    return {
      title: t("{place} is no longer suspended", { place }),
      body: next[status] ?? t("It still needs changes. Open it to see which."),
    };
  },
);

function about({ id, ownerId }: LockedProperty) {
  return { subjectId: id, concerns: [ownerId] };
}

function tellHosts(tx: Tx, { id }: LockedProperty, now: Date, notice: Worded & { type: string }) {
  const link = `/host/listings/${id}`;
  return notifyTeam(tx, { ...notice, propertyId: id, to: "edit_listing", link, email: true }, now);
}
