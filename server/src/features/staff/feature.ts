import { getListingCase } from "@amrai/core/contract/listings";
import { sendReport } from "@amrai/core/contract/reports";
import * as desk from "@amrai/core/contract/staff";
import { refundAsStaff, staffActions, staffSettlements } from "@amrai/core/contract/staff-actions";
import type { Deps } from "../../platform/deps";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import type { Viewer } from "../../platform/http/endpoint";
import { refundByStaff } from "../bookings/refund-by-staff";
import * as refunds from "../payments/refunds-by-staff";
import * as payouts from "../payouts/payouts-by-staff";
import { needsAttention } from "./attention";
import { bookingCase } from "./booking-case";
import { dismissJob, retryJob } from "./dead-jobs";
import { closeDifference } from "./differences";
import { exportLedger } from "./export-ledger";
import { lookUpBookings } from "./find-bookings";
import { lookUpListings } from "./find-listings";
import { listingCase } from "./listing-case";
import { hideReply, hideReview, restoreReply, restoreReview } from "./moderate-review";
import { reinstate, suspend } from "./moderation";
import { reconcile } from "./reconcile";
import { closeReport, fileReport } from "./reports";
import { staffLog } from "./staff-log";

export const staff: Feature = {
  routes: [
    serve(desk.listAttention, (deps, { viewer, query }) => needsAttention(deps, viewer.id, query)),
    serve(desk.findBookings, (deps, { query }) => lookUpBookings(deps, query)),
    serve(desk.getBookingCase, (deps, { params }) => bookingCase(deps, params.id)),
    serve(desk.findListings, (deps, { query }) => lookUpListings(deps, query)),
    serve(getListingCase, (deps, { params }) => listingCase(deps, params.id)),
    serve(desk.listStaffLog, (deps, { query }) => staffLog(deps, query)),
    serve(desk.getLedger, (deps, { query }) => exportLedger(deps, query)),
    serve(sendReport, (deps, { viewer, body }) => fileReport(deps, viewer.id, body)),

    serve(refundAsStaff, acting(refundByStaff)),
    serve(staffActions.retryRefund, acting(refunds.retryRefund)),
    serve(staffActions.takeOverRefund, acting(refunds.takeOverRefund)),
    serve(staffSettlements.settleRefund, acting(refunds.settleRefundByHand)),
    serve(staffActions.refundPayment, acting(refunds.refundUnmatchedPayment)),
    serve(staffActions.retryPayout, acting(payouts.retryPayout)),
    serve(staffActions.takeOverPayout, acting(payouts.takeOverPayout)),
    serve(staffSettlements.settlePayout, acting(payouts.settlePayoutByHand)),
    serve(staffActions.holdPayout, acting(payouts.holdPayout)),
    serve(staffActions.releasePayout, acting(payouts.releasePayout)),
    serve(staffActions.retryJob, acting(retryJob)),
    serve(staffActions.dismissJob, acting(dismissJob)),
    serve(staffActions.closeDifference, acting(closeDifference)),
    serve(staffActions.closeReport, acting(closeReport)),
    serve(staffActions.suspendListing, acting(suspend)),
    serve(staffActions.liftSuspension, acting(reinstate)),
    serve(staffActions.hideReview, acting(hideReview)),
    serve(staffActions.restoreReview, acting(restoreReview)),
    serve(staffActions.hideReply, acting(hideReply)),
    serve(staffActions.restoreReply, acting(restoreReply)),
  ],
  sweeps: { reconcile },
};

function acting<Body>(
  act: (deps: Deps, request: NoInfer<Body> & { id: string; staffId: string }) => Promise<unknown>,
) {
  return (deps: Deps, call: { viewer: Viewer; params: { id: string }; body: Body }) =>
    act(deps, { ...call.body, id: call.params.id, staffId: call.viewer.id });
}
