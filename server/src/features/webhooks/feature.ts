import { receivePaymentEvent, receivePayoutEvent } from "@amrai/core/contract/webhooks";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import {
  forgetOldEvents,
  processCapture,
  processEvent,
  processStalledEvents,
} from "./process-event";
import { receiveEvent } from "./receive-event";

export const webhooks: Feature = {
  routes: [
    serve(receivePaymentEvent, (deps, { rawBody, rawHeaders }) =>
      receiveEvent(deps, deps.payments.readWebhook(rawBody, rawHeaders)),
    ),
    serve(receivePayoutEvent, (deps, { rawBody, rawHeaders }) =>
      receiveEvent(deps, deps.payouts.readWebhook(rawBody, rawHeaders)),
    ),
  ],
  jobs: [processEvent, processCapture],
  sweeps: { processStalledEvents, forgetOldEvents },
};
