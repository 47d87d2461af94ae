import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { logStaffAction } from "../audit/log-staff-action";
import { ensureStillAsRead } from "../kyc/decision";
import type { Decision } from "../kyc/decision";
import { noticeWords } from "../notifications/wording";
import { notifyTeam } from "../teams/notify-team";
import { copyForApproval } from "./approved-copy";
import { saveColumns } from "./change-listing";
import { lockProperty } from "./lock-property";
import { readListing } from "./read-listing";
import type { StoredListing } from "./read-listing";

export function decideListing(
  { db, clock }: Deps,
  { staffId, id, version, reason, proofChecked }: Decision & { proofChecked?: boolean },
) {
  return db.transaction().execute(async (tx) => {
    const { ownerId } = await lockProperty(tx, id);
    const listing = await readListing(tx, id);
    const now = clock.now();
    const { action, columns, notice } = reason
      ? rejection(listing, reason)
      : approval(listing, proofChecked);
    await logStaffAction(tx, { staffId, action, subjectId: id, concerns: [ownerId], reason }, now);
    ensureStillAsRead(
      { waiting: listing.status === "in_review", version: listing.version },
      version,
    );

    await saveColumns(tx, listing, columns);
    const link = `/host/listings/${id}`;
    await notifyTeam(tx, { ...notice, propertyId: id, to: "edit_listing", link, email: true }, now);
  });
}

function approval(listing: StoredListing, proofChecked = listing.proofChecked) {
  const { name, staysPaused } = listing;
  return {
    // Not translated: for staff.
    action: "Approved the listing",
    columns: {
      status: staysPaused ? "paused" : "approved",
      rejectReason: null,
      proofChecked: proofChecked && listing.proofKey !== null,
      approvedCopy: JSON.stringify(copyForApproval(listing)),
    },
    notice: { type: "listing_approved", ...listingApproved({ place: name, staysPaused }) },
  } as const;
}

function rejection({ name }: StoredListing, reason: string) {
  return {
    // Not translated: for staff.
    action: "Rejected the listing",
    columns: { status: "rejected", rejectReason: reason },
    notice: { type: "listing_rejected", ...listingRejected({ place: name, reason }) },
  } as const;
}

const listingApproved = noticeWords(
  "listing_approved",
  ({ place, staysPaused }: { place: string; staysPaused: boolean }) => ({
    title: t("{place} is approved", { place }),
    body: staysPaused
      ? t("It stays paused until you resume it.")
      : t("Guests can now find and book it."),
  }),
);

const listingRejected = noticeWords(
  "listing_rejected",
  ({ place, reason }: Record<"place" | "reason", string>) => ({
    title: t("{place} needs changes", { place }),
    body: reason,
  }),
);
