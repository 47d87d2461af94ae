import type { Tx } from "../../platform/database";
import { issueDocuments } from "../tax/issue-documents";
import { findBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";

/** Follows every change to a locked booking's bill, with an invoice or a credit note if it needs one. */
export async function invoiceBill(tx: Tx, { id, tax }: LockedBooking, now: Date) {
  if (!tax) return;
  const booking = await findBooking(tx, { id });
  await issueDocuments(tx, { ...booking, tax }, { hasEarned: false }, now);
}
