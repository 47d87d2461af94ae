import { amount, isoDate, line, paise } from "../fields";
import { taxAccounts } from "../ledger";
import { rupees } from "../money";
import { integer, list, object, oneOf, refined, skippable } from "../schema";
import type { Infer } from "../schema";
import { financialYear } from "./owner-tax";
import { byId, page, route } from "./route";

const taxAccount = oneOf(taxAccounts);

const businessMonth = object({
  /** Its first day. */
  month: isoDate,
  /** Those first paid for in the month, at their totals as they stand. */
  bookings: integer(),
  value: paise,
  /** Amrai's share of the stays that earned, less GST, Razorpay's fees and losses. */
  revenue: paise,
  refunds: paise,
  /** As the month ended. */
  owedToOwners: paise,
  owedToGovernment: paise,
  taxes: list(
    object({
      account: taxAccount,
      /** What arose in the month, which is the total of its return. */
      arose: paise,
      /** What is left of that, rounded to the rupee. */
      toPay: paise,
    }),
  ),
});
export type BusinessMonth = Infer<typeof businessMonth>;

export const getBusiness = route({
  method: "GET",
  path: "/v1/staff/business",
  summary: "A financial year's figures for each month since money first moved, newest first",
  access: "reviewer",
  query: object({ year: financialYear }),
  reply: page(businessMonth),
});

export const returnNames = {
  "gstr-1": "GSTR-1: supplies",
  "gstr-1-sac": "GSTR-1: summary by SAC",
  "gstr-1-documents": "GSTR-1: documents issued",
  "gstr-8": "GSTR-8: TCS",
  tds: "Form 140: TDS",
} as const;
export type ReturnName = keyof typeof returnNames;

export const getTaxReturn = route({
  method: "GET",
  path: "/v1/staff/tax/returns",
  summary: "One month's figures in the shape of a return. Any day names its month",
  access: "reviewer",
  query: object({ name: oneOf(Object.keys(returnNames) as ReturnName[]), month: isoDate }),
  produces: "text/csv",
});

export const taxPaymentFields = {
  /** From the bank. */
  amount: amount(0, rupees(1000_00_00_000)),
  /** Set off from the GST that we paid on Razorpay's fees. */
  inputCredit: skippable(amount()),
  /** The challan's number. */
  bankReference: line(4, 60),
};

export const recordTaxPayment = route({
  method: "PUT",
  path: "/v1/staff/tax/payments/:id",
  summary: "Record a month's tax as paid, once for each id that the caller makes up",
  access: "reviewer",
  params: byId,
  body: refined(
    object({ account: taxAccount, month: isoDate, ...taxPaymentFields }),
    ({ account, inputCredit }) =>
      inputCredit && account !== "service_gst"
        ? { field: "inputCredit", message: "This tax must be paid in cash." }
        : undefined,
  ),
});
