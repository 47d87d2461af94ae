import * as invoices from "@amrai/core/contract/invoices";
import * as owners from "@amrai/core/contract/owner-tax";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { resealing } from "../../platform/reseal";
import { askOwners, declare } from "./declarations";
import { dropGstin, sellerOf, submitGstin } from "./gstins";
import { numberDocuments } from "./issue-documents";
import { taxStatusOf, taxYearOf } from "./owner-status";
import { lastBilling } from "./parties";
import { eraseOldRecords } from "./personal-data";
import { friendsPdf, guestsDocuments, guestsPdf, readersPdf } from "./read-documents";

export const tax: Feature = {
  routes: [
    serve(invoices.getBilling, (deps, { viewer }) => lastBilling(deps, viewer.id)),
    serve(invoices.listInvoices, (deps, { viewer, params }) =>
      guestsDocuments(deps, viewer.id, params.id),
    ),
    serve(invoices.getInvoice, (deps, { viewer, params }) => guestsPdf(deps, viewer.id, params)),
    serve(invoices.getHostInvoice, (deps, { viewer, params }) =>
      readersPdf(deps, "owner", viewer.id, params),
    ),
    serve(invoices.getCaseInvoice, (deps, { viewer, params }) =>
      readersPdf(deps, "staff", viewer.id, params),
    ),
    serve(invoices.getFriendsReceipt, (deps, { params }) => friendsPdf(deps, params.token)),

    serve(owners.getSeller, (deps, { params }) => sellerOf(deps, params.id)),
    serve(owners.getTaxStatus, (deps, { viewer }) => taxStatusOf(deps, viewer.id)),
    serve(owners.getTaxYear, (deps, { viewer, query }) => taxYearOf(deps, viewer.id, query.year)),
    serve(owners.addGstin, async (deps, { viewer, body }) => {
      await submitGstin(deps, viewer.id, body);
      return taxStatusOf(deps, viewer.id);
    }),
    serve(owners.removeGstin, async (deps, { viewer, params }) => {
      await dropGstin(deps, viewer.id, params.id);
      return taxStatusOf(deps, viewer.id);
    }),
    serve(owners.declareUnregistered, async (deps, { viewer, body }) => {
      await declare(deps, viewer.id, body);
      return taxStatusOf(deps, viewer.id);
    }),
  ],
  sweeps: { numberDocuments, askOwners, eraseOldRecords },
  reseal: resealing(
    { table: "taxParties", column: "sealed", key: "bookingId" },
    { table: "ownerGstins", column: "sealed", key: "id" },
    { table: "ownerDeclarations", column: "sealed", key: "ownerId" },
  ),
};
