import { randomUUID } from "node:crypto";
import { getBusiness, getTaxReturn, recordTaxPayment } from "@amrai/core/contract/business";
import * as invoices from "@amrai/core/contract/invoices";
import * as owners from "@amrai/core/contract/owner-tax";
import { staffActions } from "@amrai/core/contract/staff-actions";
import { taxPayment } from "../../furnished/tax";
import { address, gstinOf } from "../../support/tax";
import { at, sentBy } from "./sample";

const [guest, owner, reviewer] = [sentBy("guest"), sentBy("owner"), sentBy("reviewer")];
const thisYear = () => ({ query: { year: 2026 } });

export const taxSamples = [
  guest(invoices.getBilling),
  guest(invoices.addBillingAddress, (s) => ({ ...at(s.reviewed), body: { address } })),
  guest(invoices.listInvoices, (s) => at(s.reviewed)),
  guest(invoices.getInvoice, (s) => ({ params: { id: s.reviewed, documentId: s.invoice } })),
  guest(invoices.getFriendsReceipt, (s) => ({ params: { token: s.receiptLink } })),
  guest(owners.getSeller, (s) => at(s.property)),

  owner(invoices.listHostInvoices, (s) => at(s.reviewed)),
  owner(invoices.getHostInvoice, (s) => ({
    params: { id: s.reviewed, documentId: s.commissionInvoice },
  })),
  owner(owners.getTaxStatus),
  owner(owners.getTaxYear, thisYear),
  owner(owners.addGstin, () => ({ body: { gstin: gstinOf(), address } })),
  owner(owners.removeGstin, (s) => at(s.gstin)),
  owner(owners.declareUnregistered, () => ({ body: { state: "Telangana", address } })),

  reviewer(staffActions.verifyGstin, (s) => ({ ...at(s.gstin), body: { reason: "Active" } })),
  reviewer(staffActions.rejectGstin, (s) => ({ ...at(s.gstin), body: { reason: "Cancelled" } })),
  reviewer(invoices.getCaseInvoice, (s) => ({ params: { id: s.reviewed, documentId: s.invoice } })),
  reviewer(getBusiness, thisYear),
  reviewer(getTaxReturn, () => ({ query: { name: "gstr-1" as const, month: taxPayment.month } })),
  reviewer(recordTaxPayment, () => ({
    ...at(randomUUID()),
    body: { ...taxPayment, bankReference: "CPIN0002" },
  })),
];
