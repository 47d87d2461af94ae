import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { logStaffAction } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { loseHoldsAt } from "../bookings/end-hold";
import type { LockedProperty } from "../listings/lock-property";
import { liftSuspension, suspendListing } from "../listings/suspension";
import { notify } from "../notifications/notify";
import { setReviewHidden } from "../reviews/hide-review";

export function suspend(deps: Deps, request: StaffRequest) {
  async function takeOffSale(tx: Tx) {
    const listing = await suspendListing(tx, request.id, request.reason);
    await loseHoldsAt(tx, listing.id, deps.clock.now());
    return listing;
  }
  return onListing(deps, request, takeOffSale, {
    action: "Suspended the listing",
    type: "listing_suspended",
    news: "is suspended",
    body: "Guests can't book it for now, but its bookings stand. Open the listing to see why.",
  });
}

export function reinstate(deps: Deps, request: StaffRequest) {
  return onListing(deps, request, (tx) => liftSuspension(tx, request.id), {
    action: "Lifted the listing's suspension",
    type: "listing_reinstated",
    news: "is no longer suspended",
    body: "It is back as it was before.",
  });
}

function onListing(
  { db, clock }: Deps,
  { id, ...who }: StaffRequest,
  change: (tx: Tx) => Promise<LockedProperty>,
  { action, news, ...notice }: Record<"action" | "type" | "news" | "body", string>,
) {
  return db.transaction().execute(async (tx) => {
    const { ownerId, name } = await change(tx);
    const now = clock.now();
    await logStaffAction(tx, { ...who, action, subjectId: id, concerns: [ownerId] }, now);
    const about = {
      userId: ownerId,
      link: `/host/listings/${id}`,
      topic: "hosting",
      email: true,
    } as const;
    await notify(tx, { ...notice, ...about, title: `${name} ${news}` }, now);
  });
}

export function moderateReview({ db, clock }: Deps, { id, ...who }: StaffRequest, hidden: boolean) {
  return db.transaction().execute(async (tx) => {
    const { guestId, ownerId } = await setReviewHidden(tx, id, hidden);
    const action = hidden ? "Hid the review" : "Restored the review";
    await logStaffAction(
      tx,
      { ...who, action, subjectId: id, concerns: [guestId, ownerId] },
      clock.now(),
    );
  });
}
