import { randomUUID } from "node:crypto";
import { recordTaxPayment } from "@amrai/core/contract/business";
import { listHostInvoices } from "@amrai/core/contract/invoices";
import { addGstin, declareUnregistered } from "@amrai/core/contract/owner-tax";
import { rupees } from "@amrai/core/money";
import type { Marketplace } from "../support/start-marketplace";
import { address, gstinOf, invoicesOf } from "../support/tax";
import { openingDay } from "./details";
import type { People } from "./details";

export const taxPayment = {
  account: "stay_gst",
  month: openingDay.slice(0, 10),
  amount: rupees(100),
} as const;

/** A declaration, a GSTIN that awaits review, a payment of tax, and the documents of a past stay. */
export async function settleTax(
  { db }: Marketplace,
  { guest, owner, reviewer }: People,
  id: string,
) {
  await owner.call(declareUnregistered, { body: { state: "Telangana", address } });
  const { gstins } = await owner.call(addGstin, { body: { gstin: gstinOf(), address } });
  const body = { ...taxPayment, bankReference: "CPIN0001" };
  await reviewer.call(recordTaxPayment, { params: { id: randomUUID() }, body });
  const friends = db.selectFrom("taxDocuments").select("id").where("friendId", "is not", null);
  return {
    gstin: gstins[0]!.id,
    invoice: (await invoicesOf(guest, { id })).items[0]!.id,
    commissionInvoice: (await owner.call(listHostInvoices, { params: { id } })).items[0]!.id,
    receiptLink: (await friends.executeTakeFirstOrThrow()).id,
  };
}
