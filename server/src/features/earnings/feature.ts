import { listWaitingChanges } from "@amrai/core/contract/changes";
import {
  getDashboard,
  getHostBooking,
  getStatement,
  listHostBookings,
  listRequests,
} from "@amrai/core/contract/earnings";
import { listHostInvoices } from "@amrai/core/contract/invoices";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { dashboardOf } from "./dashboard";
import { historyOf } from "./history";
import { hostBooking, hostInvoices } from "./host-booking";
import { requestsTo } from "./requests";
import { statementOf } from "./statement";
import { changesAwaiting } from "./waiting-changes";

export const earnings: Feature = {
  routes: [
    serve(getDashboard, (deps, { viewer }) => dashboardOf(deps, viewer.id)),
    serve(listRequests, (deps, { viewer, query }) => requestsTo(deps, viewer.id, query)),
    serve(listWaitingChanges, (deps, { viewer, query }) => changesAwaiting(deps, viewer.id, query)),
    serve(listHostBookings, (deps, { viewer, query }) => historyOf(deps, viewer.id, query)),
    serve(getHostBooking, (deps, { member, params }) => hostBooking(deps, member, params.id)),
    serve(listHostInvoices, (deps, { params }) => hostInvoices(deps, params.id)),
    serve(getStatement, (deps, { viewer, query }) => statementOf(deps, viewer.id, query)),
  ],
};
