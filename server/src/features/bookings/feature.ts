import { acceptRequest, cancelAsOwner, rejectRequest } from "@amrai/core/contract/booking-answers";
import {
  abandonBooking,
  cancelBooking,
  createBooking,
  createCharge,
  getBooking,
  getQuote,
  listTrips,
  previewCancellation,
  releaseHold,
  reportPayment,
} from "@amrai/core/contract/bookings";
import { addBillingAddress } from "@amrai/core/contract/invoices";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { abandonHold } from "./abandon-hold";
import { accept, turnAway } from "./answer-as-owner";
import { keyFor } from "./booking-rows";
import type { BookingCall } from "./booking-rows";
import { cancelAsGuest, previewRefund } from "./cancel-booking";
import { addAddress } from "./changes/add-address";
import { changeEndpoints } from "./changes/routes";
import { chargeBalance } from "./charge-balance";
import { askAboutFailedPayments } from "./failed-payments";
import { confirmPayment, releaseIfUnpaid } from "./follow-order";
import { holdStay } from "./hold-stay";
import { tripsOf } from "./list-trips";
import { pollPayments } from "./poll-payments";
import { settleProvenCharges } from "./proof-of-payment";
import { quoteStay } from "./quote-stay";
import { readBooking } from "./read-booking";
import {
  completeStays,
  lapseBalances,
  lapseChanges,
  lapseHolds,
  lapseRequests,
  postponeBalances,
  remindOfArrivals,
  remindOfRequests,
  remindOfBalances,
  shareOutCancelledStays,
} from "./timed-rules";

const asGuest = (call: BookingCall) => keyFor("guest", call);
const asHost = ({ params, viewer }: BookingCall) => ({ id: params.id, actorId: viewer.id });

export const bookings: Feature = {
  routes: [
    serve(getQuote, (deps, { params, query }) => quoteStay(deps, params.id, query)),
    serve(createBooking, (deps, { viewer, body, headers }) =>
      holdStay(deps, {
        guestId: viewer.id,
        checkout: body,
        idempotencyKey: headers["idempotency-key"],
      }),
    ),
    serve(createCharge, (deps, call) => chargeBalance(deps, asGuest(call), call.body)),
    serve(reportPayment, (deps, call) => confirmPayment(deps, asGuest(call), call.body)),
    serve(releaseHold, (deps, call) => releaseIfUnpaid(deps, asGuest(call))),
    serve(abandonBooking, (deps, call) => abandonHold(deps, asGuest(call))),
    serve(listTrips, (deps, { viewer, query }) => tripsOf(deps, viewer.id, query)),
    serve(getBooking, (deps, call) => readBooking(deps, asGuest(call))),
    serve(previewCancellation, (deps, call) => previewRefund(deps, asGuest(call))),
    serve(cancelBooking, (deps, call) =>
      cancelAsGuest(deps, asGuest(call), call.body.expectedRefund),
    ),
    serve(acceptRequest, (deps, call) => accept(deps, asHost(call), call.body.despiteClash)),
    serve(rejectRequest, (deps, call) => turnAway(deps, asHost(call), "reject", call.body.reason)),
    serve(cancelAsOwner, (deps, call) =>
      turnAway(deps, asHost(call), "ownerCancel", call.body.reason),
    ),
    serve(addBillingAddress, (deps, call) => addAddress(deps, asGuest(call), call.body.address)),
    ...changeEndpoints("guest"),
    ...changeEndpoints("owner"),
  ],
  urgentSweeps: { pollPayments, settleProvenCharges },
  sweeps: {
    askAboutFailedPayments,
    lapseHolds,
    lapseRequests,
    lapseChanges,
    postponeBalances,
    lapseBalances,
    remindOfBalances,
    remindOfArrivals,
    remindOfRequests,
    completeStays,
    shareOutCancelledStays,
  },
};
