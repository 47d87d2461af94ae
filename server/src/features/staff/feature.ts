import { getBusiness, getTaxReturn, recordTaxPayment } from "@amrai/core/contract/business";
import { getListingCase } from "@amrai/core/contract/listings";
import { reportThread as reportThreadRoute } from "@amrai/core/contract/messages";
import { closeProblem as closeProblemRoute } from "@amrai/core/contract/problems";
import { sendReport } from "@amrai/core/contract/reports";
import * as desk from "@amrai/core/contract/staff";
import { refundAsStaff, staffActions, staffSettlements } from "@amrai/core/contract/staff-actions";
import {
  getBalances,
  getPayoutAccount,
  postCorrection,
  previewStaffRefund,
} from "@amrai/core/contract/staff-money";
import type { Deps } from "../../platform/deps";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import type { Viewer } from "../../platform/http/endpoint";
import { refundByStaff } from "../bookings/refund-by-staff";
import { absorbLoss, shareLoss } from "../disputes/decide-loss";
import { recordGuestRepayment } from "../payments/guest-repayments";
import { refundUnmatchedPayment } from "../payments/refund-unmatched-payment";
import { refunds } from "../payments/refunds";
import { recordOwnerRepayment, writeOffDebt } from "../payouts/debts-by-staff";
import { holdPayout, releasePayout } from "../payouts/hold-payout";
import { payouts } from "../payouts/payouts";
import { closeProblem, extendHold } from "../problems/decide-problem";
import { rejectGstin, verifyGstin } from "../tax/gstins";
import { exportReturn } from "../tax/returns/export-return";
import { staffActionsOn } from "../transfers/by-staff";
import { needsAttention } from "./attention";
import { bookingCase } from "./booking-case";
import { readBusiness } from "./business";
import { catchUp, catchUpJob, stopMoneyUntilCaughtUp } from "./catch-up";
import { dismissJob, retryJob } from "./dead-jobs";
import { closeDifference } from "./differences";
import { exportLedger } from "./export-ledger";
import { lookUpBookings } from "./find-bookings";
import { lookUpListings } from "./find-listings";
import { correctLedger, readBalances } from "./keep-books";
import { listingCase } from "./listing-case";
import { hideReply, hideReview, restoreReply, restoreReview } from "./moderate-review";
import { reinstate, suspend } from "./moderation";
import { recordTaxPaid } from "./pay-tax";
import { openPayoutAccount } from "./payout-account";
import { previewRefund } from "./preview-refund";
import { reconcile } from "./reconcile";
import { closeReport, fileReport, reportThread } from "./reports";
import { staffLog } from "./staff-log";

const onRefund = staffActionsOn(refunds);
const onPayout = staffActionsOn(payouts);

export const staff: Feature = {
  routes: [
    serve(desk.listAttention, (deps, { viewer, query }) => needsAttention(deps, viewer.id, query)),
    serve(desk.findBookings, (deps, { query }) => lookUpBookings(deps, query)),
    serve(desk.getBookingCase, (deps, { viewer, params }) =>
      bookingCase(deps, viewer.id, params.id),
    ),
    serve(desk.findListings, (deps, { viewer, query }) => lookUpListings(deps, viewer.id, query)),
    serve(getListingCase, (deps, { viewer, params }) => listingCase(deps, viewer.id, params.id)),
    serve(desk.listStaffLog, (deps, { query }) => staffLog(deps, query)),
    serve(desk.getLedger, (deps, { query }) => exportLedger(deps, query)),
    serve(getBalances, (deps, { query }) => readBalances(deps, query.on)),
    serve(getBusiness, (deps, { query }) => readBusiness(deps, query.year)),
    serve(getTaxReturn, (deps, { viewer, query }) => exportReturn(deps, viewer.id, query)),
    serve(getPayoutAccount, (deps, { viewer, params }) =>
      openPayoutAccount(deps, viewer.id, params.id),
    ),
    serve(previewStaffRefund, (deps, { params, query }) =>
      previewRefund(deps, params.id, query.amount, query.bearer),
    ),
    serve(sendReport, (deps, { viewer, body }) => fileReport(deps, viewer.id, body)),
    serve(reportThreadRoute, (deps, { viewer, params, body }) =>
      reportThread(deps, viewer.id, params.id, body.reason),
    ),

    serve(refundAsStaff, acting(refundByStaff)),
    serve(staffActions.retryRefund, acting(onRefund.retry)),
    serve(staffActions.takeOverRefund, acting(onRefund.takeOver)),
    serve(staffActions.handBackRefund, acting(onRefund.handBack)),
    serve(staffSettlements.settleRefund, acting(onRefund.settle)),
    serve(staffActions.retryPayout, acting(onPayout.retry)),
    serve(staffActions.takeOverPayout, acting(onPayout.takeOver)),
    serve(staffActions.handBackPayout, acting(onPayout.handBack)),
    serve(staffSettlements.settlePayout, acting(onPayout.settle)),
    serve(staffActions.holdPayout, acting(holdPayout)),
    serve(staffActions.releasePayout, acting(releasePayout)),
    serve(staffActions.refundPayment, acting(refundUnmatchedPayment)),
    serve(staffActions.shareLoss, acting(shareLoss)),
    serve(staffActions.absorbLoss, acting(absorbLoss)),
    serve(staffActions.writeOffDebt, acting(writeOffDebt)),
    serve(staffSettlements.recordOwnerRepayment, acting(recordOwnerRepayment)),
    serve(staffSettlements.recordGuestRepayment, acting(recordGuestRepayment)),
    serve(postCorrection, acting(correctLedger)),
    serve(recordTaxPayment, acting(recordTaxPaid)),
    serve(staffActions.verifyGstin, acting(verifyGstin)),
    serve(staffActions.rejectGstin, acting(rejectGstin)),
    serve(staffActions.retryJob, acting(retryJob)),
    serve(staffActions.dismissJob, acting(dismissJob)),
    serve(staffActions.closeDifference, acting(closeDifference)),
    serve(closeProblemRoute, acting(closeProblem)),
    serve(staffActions.extendHold, acting(extendHold)),
    serve(staffActions.closeReport, acting(closeReport)),
    serve(staffActions.suspendListing, acting(suspend)),
    serve(staffActions.liftSuspension, acting(reinstate)),
    serve(staffActions.hideReview, acting(hideReview)),
    serve(staffActions.restoreReview, acting(restoreReview)),
    serve(staffActions.hideReply, acting(hideReply)),
    serve(staffActions.restoreReply, acting(restoreReply)),
  ],
  onStart: stopMoneyUntilCaughtUp,
  jobs: [catchUpJob],
  sweeps: { catchUp, reconcile },
};

function acting<Body>(
  act: (deps: Deps, request: NoInfer<Body> & { id: string; staffId: string }) => Promise<unknown>,
) {
  return (deps: Deps, call: { viewer: Viewer; params: { id: string }; body: Body }) =>
    act(deps, { ...call.body, id: call.params.id, staffId: call.viewer.id });
}
