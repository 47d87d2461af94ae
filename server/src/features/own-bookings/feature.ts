import {
  cancelOwnBooking,
  editOwnBooking,
  getOwnBooking,
  markOwnBalance,
  recordOwnBooking,
} from "@amrai/core/contract/own-bookings";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { cancel } from "./cancel-own-booking";
import { markBalance } from "./mark-balance";
import { readOwnBooking } from "./read-own-booking";
import { edit, record } from "./save-own-booking";

export const ownBookings: Feature = {
  routes: [
    serve(recordOwnBooking, (deps, { params, body }) => record(deps, params.id, body)),
    serve(getOwnBooking, ({ db }, { params }) => readOwnBooking(db, params.id)),
    serve(editOwnBooking, (deps, { params, body }) => edit(deps, params.id, body)),
    serve(markOwnBalance, (deps, { params, body }) => markBalance(deps, params.id, body.paid)),
    serve(cancelOwnBooking, (deps, { params }) => cancel(deps, params.id)),
  ],
};
