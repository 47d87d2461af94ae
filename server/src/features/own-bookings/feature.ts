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
    serve(recordOwnBooking, (deps, { viewer, params, body }) =>
      record(deps, viewer.id, params.id, body),
    ),
    serve(getOwnBooking, ({ db }, { viewer, params }) => readOwnBooking(db, viewer.id, params.id)),
    serve(editOwnBooking, (deps, { viewer, params, body }) =>
      edit(deps, viewer.id, params.id, body),
    ),
    serve(markOwnBalance, (deps, { viewer, params, body }) =>
      markBalance(deps, viewer.id, params.id, body.paid),
    ),
    serve(cancelOwnBooking, (deps, { viewer, params }) => cancel(deps, viewer.id, params.id)),
  ],
};
