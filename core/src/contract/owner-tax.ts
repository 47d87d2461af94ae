import { id, paise } from "../fields";
import { boolean, integer, list, nullable, object, string } from "../schema";
import type { Infer } from "../schema";
import { state } from "../states";
import { gstin } from "../tax/gstin";
import { postalAddress as address } from "./invoices";
import { kycStatus } from "./kyc";
import { byId, route } from "./route";

export const financialYear = integer(2000, 2098);

const taxStatus = object({
  /** False where the server has no GSTIN of its own. Nothing is then withheld or invoiced. */
  isOn: boolean,
  gstins: list(
    object({
      id,
      gstin: string(),
      state: string(),
      address: string(),
      status: kycStatus,
      reason: nullable(string()),
    }),
  ),
  /** The last time that they declared that they need not register. */
  declaration: nullable(object({ year: financialYear, state: string(), address: string() })),
  /** They have a listing in a state without a GSTIN, or no GSTIN at all, and no declaration this year. */
  needsAnswer: boolean,
  /** Their sales on Amrai alone have passed the limit for registering. */
  mustRegister: boolean,
  bearsTds: boolean,
});
export type TaxStatus = Infer<typeof taxStatus>;

export const getTaxStatus = route({
  method: "GET",
  path: "/v1/host/tax",
  summary: "Your GSTINs or declaration, which decide what is withheld from your payouts",
  access: "account",
  reply: taxStatus,
});

export const addGstin = route({
  method: "POST",
  path: "/v1/host/tax/gstins",
  summary: "Send a GSTIN for review. It takes the place of any that you gave for the same state",
  access: "account",
  body: object({ gstin, address }),
  reply: taxStatus,
});

export const removeGstin = route({
  method: "DELETE",
  path: "/v1/host/tax/gstins/:id",
  summary: "Stop using one of your GSTINs. Bookings that are already paid keep it",
  access: "account",
  params: byId,
  reply: taxStatus,
});

export const declareUnregistered = route({
  method: "PUT",
  path: "/v1/host/tax/declaration",
  summary: "Declare that you need not register for GST in this financial year",
  access: "account",
  body: object({ state, address }),
  reply: taxStatus,
});

const earned = {
  gross: paise,
  commission: paise,
  gst: paise,
  tcs: paise,
  tds: paise,
  transfer: paise,
};

export const getTaxYear = route({
  method: "GET",
  path: "/v1/host/tax/summary",
  summary: "What you earned and what was withheld in the financial year that begins in this April",
  access: "account",
  query: object({ year: financialYear }),
  reply: object({
    ...earned,
    /** The part of `commission` that is GST, which a registered owner can claim. */
    commissionGst: paise,
  }),
});

export const getSeller = route({
  method: "GET",
  path: "/v1/properties/:id/seller",
  summary: "The name and GSTIN under which a listing is sold, if its owner is registered",
  access: "anyone",
  params: byId,
  reply: object({ seller: nullable(object({ name: string(), gstin: string() })) }),
});
