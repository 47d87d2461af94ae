import { id, instant, line, paise } from "../fields";
import { boolean, integer, list, nullable, object, oneOf } from "../schema";
import { optional, refined, skippable, string } from "../schema";
import type { Infer } from "../schema";
import { state, stateName } from "../states";
import { gstin, stateOfGstin } from "../tax/gstin";
import { t } from "../translate";
import { byId, route } from "./route";

export const postalAddress = line(10, 300);
export const companyName = line(2, 120);

/** Whom a booking's invoices are made out to. */
export const billingFields = {
  state,
  address: skippable(postalAddress),
  companyName: skippable(companyName),
  gstin: skippable(gstin),
};
const billingDetails = object(billingFields);
export type Billing = Infer<typeof billingDetails>;

export const addressNeeded = (): string => t("An invoice of this size must show your address.");

function billingProblem(given: Billing) {
  const problem = (field: keyof Billing, message: string) => ({ field, message });
  if (!given.gstin) {
    return given.companyName ? problem("gstin", t("Enter the company's GSTIN.")) : undefined;
  }
  if (!given.companyName) return problem("companyName", t("Enter the company's registered name."));
  if (!given.address) return problem("address", t("Enter the company's registered address."));
  const itsState = stateOfGstin(given.gstin);
  return itsState === given.state
    ? undefined
    : problem(
        "state",
        t("This GSTIN is registered in {state}. Choose that state.", {
          state: stateName(itsState),
        }),
      );
}

export const billing = refined(billingDetails, billingProblem);

const storedBilling = {
  state: string(),
  address: optional(string()),
  companyName: optional(string()),
  gstin: optional(string()),
};

export const getBilling = route({
  method: "GET",
  path: "/v1/me/billing",
  summary: "Whom your last booking was invoiced to, to fill in the next checkout",
  access: "account",
  reply: object({ billing: nullable(object(storedBilling)) }),
});

export const billingAddress = object({ address: postalAddress });

export const addBillingAddress = route({
  method: "POST",
  path: "/v1/bookings/:id/billing-address",
  summary: "Give an address for a paid booking's further invoices. One that it has already stands",
  access: "guest",
  params: byId,
  body: billingAddress,
});

const figures = {
  percent: integer(),
  total: paise,
  taxable: paise,
  cgst: paise,
  sgst: paise,
  igst: paise,
};

const listed = {
  id,
  number: string(),
  kind: oneOf(["receipt", "invoice", "credit_note"]),
  /** Null for a receipt. */
  supply: nullable(oneOf(["stay", "service_fee", "commission"])),
  total: paise,
  issuedAt: instant,
};
export const listedDocument = object(listed);
export type ListedDocument = Infer<typeof listedDocument>;

/** Oldest first, and all on one page. */
const taxDocuments = {
  items: list(object({ ...listed, ...figures })),
  nextCursor: nullable(string()),
};

const ofBooking = object({ id, documentId: id });

export const listInvoices = route({
  method: "GET",
  path: "/v1/bookings/:id/invoices",
  summary: "Your booking's invoices and credit notes, and your receipts",
  access: "guest",
  params: byId,
  reply: object({
    ...taxDocuments,
    receipts: list(listedDocument),
    /** The owner is registered for GST, so the invoice for the stay comes from them. */
    ownerInvoices: boolean,
  }),
});

export const getInvoice = route({
  method: "GET",
  path: "/v1/bookings/:id/invoices/:documentId",
  summary: "One of your invoices, credit notes or receipts",
  access: "guest",
  params: ofBooking,
  produces: "application/pdf",
});

export const getFriendsReceipt = route({
  method: "GET",
  path: "/v1/receipts/:token",
  summary: "The receipt that a friend who paid a share was sent a link to",
  access: "link",
  params: object({ token: id }),
  produces: "application/pdf",
});

export const listHostInvoices = route({
  method: "GET",
  path: "/v1/host/bookings/:id/invoices",
  summary: "Amrai's invoices for its commission, and the figures for your own invoice",
  access: "see_earnings",
  params: byId,
  reply: object({
    ...taxDocuments,
    /** Null unless the owner is registered, and so invoices the stay themselves. */
    ownInvoice: nullable(
      object({
        ...figures,
        sac: string(),
        /** The place of supply. */
        state: string(),
        billTo: object({ name: string(), ...storedBilling }),
        /** For table 14 of the owner's GSTR-1. */
        collectorGstin: nullable(string()),
      }),
    ),
  }),
});

export const getHostInvoice = route({
  method: "GET",
  path: "/v1/host/bookings/:id/invoices/:documentId",
  summary: "An invoice or a credit note for Amrai's commission",
  access: "see_earnings",
  params: ofBooking,
  produces: "application/pdf",
});

export const getCaseInvoice = route({
  method: "GET",
  path: "/v1/staff/bookings/:id/invoices/:documentId",
  summary: "One of a booking's documents, also after its guest or owner has left",
  access: "reviewer",
  params: ofBooking,
  produces: "application/pdf",
});
