import { sum } from "@amrai/core/money";
import { randomUUID } from "node:crypto";
import type { Paise } from "@amrai/core/money";
import { documentsToIssue, seriesOf } from "@amrai/core/tax/documents";
import { gstIn, splitGst } from "@amrai/core/tax/gst";
import { placeOf, reckonTax, supplierOf, supplies } from "@amrai/core/tax/reckon-tax";
import type { Supply } from "@amrai/core/tax/reckon-tax";
import { sql } from "kysely";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { sweepBatch } from "../../platform/jobs";
import { insertRow, statement } from "../../platform/statement";
import { lostEntries, writeInJournal } from "../journal/journal";
import { postEntry } from "../ledger/post-entry";
import { isJournalUnread } from "../transfers/catch-ups";
import type { DocumentDetails, TaxedBooking } from "./tables";

type Draft = ReturnType<typeof documentsToIssue>[number] & { id?: string; supply: Supply | null };

/**
 * Brings a locked booking's invoices and credit notes into line with its bill, and posts their GST.
 * Repeating it changes nothing. The commission is invoiced only once the owner has earned.
 */
export async function issueDocuments(
  tx: Tx,
  booking: TaxedBooking,
  { hasEarned }: { hasEarned: boolean },
  now: Date,
) {
  const { id: bookingId, tax } = booking;
  const { invoiced } = reckonTax(booking, tax, now);
  const issued = await selectIssued(tx, { bookingId });

  for (const supply of supplies.filter((each) => hasEarned || each !== "commission")) {
    const earlier = issued.filter((document) => document.supply === supply);
    for (const draft of documentsToIssue(earlier, invoiced[supply], now)) {
      const toBusiness = supply === "commission" ? tax.ownerHasGstin : tax.guestHasGstin;
      const details = { placeOfSupply: placeOf(tax, supply), toBusiness };
      const sourceId = await insertDocument(tx, booking, { ...draft, supply }, details, now);
      const amount = draft.kind === "invoice" ? gstIn(draft) : -gstIn(draft);
      const kind = entryFor({ ...draft, supply }, amount);
      await postEntry(tx, { kind, amount: Math.abs(amount), bookingId, sourceId }, now);
    }
  }
}

interface Received {
  charge: { id: string; friendId: string | null };
  payment: { id: string; method: string; amount: Paise };
}

export async function issueReceipt(tx: Tx, booking: TaxedBooking, received: Received, now: Date) {
  const { id, method, amount } = received.payment;
  const receipt = {
    ...splitGst(amount, 0, true),
    id: received.charge.id,
    friendId: received.charge.friendId,
    kind: "receipt" as const,
    supply: null,
    against: [],
    isLate: false,
  };
  await insertDocument(tx, booking, receipt, { payment: { id, method } }, now);
}

/**
 * Gives each new document the next number of its series. If a payment's own transaction did this,
 * every payment would wait for the one before. It runs each minute, and before anyone reads one.
 */
export async function numberDocuments({ db, clock }: Deps) {
  if (await isJournalUnread(db)) return;
  for (let numbered = sweepBatch; numbered === sweepBatch;) {
    numbered = await db.transaction().execute((tx) => numberOldest(tx, clock.now()));
  }
}

/** People may hold the documents that a restore has lost, so their numbers are passed over. */
async function numberOldest(tx: Tx, now: Date) {
  await sql`select pg_advisory_xact_lock(hashtext('number documents'))`.execute(tx);
  const lost = JSON.stringify(await lostEntries(tx, "numbering"));
  const { rows } = await sql<{ series: string; serial: number; count: number }>`
    with numbered as (
      update tax_documents as document
      set serial = place + greatest(0, lost.serial, (select max(serial) from tax_documents where series = document.series))
      from (
        select id, series, row_number() over (partition by series order by issued_at, position) as place
        from (
          select id, series, issued_at, position from tax_documents
          where serial is null order by issued_at, position limit ${sweepBatch}
        ) as waiting
      ) as placed left join (
        select series, max(serial) as serial
        from jsonb_to_recordset(${lost}) as entry (series text, serial integer) group by series
      ) as lost using (series)
      where placed.id = document.id
      returning document.series, document.serial
    )
    select series, max(serial) as serial, count(*) as count from numbered group by series`.execute(
    tx,
  );
  for (const { series, serial } of rows) {
    await writeInJournal(tx, { kind: "numbering", series, serial }, now);
  }
  return sum(rows.map(({ count }) => count));
}

function entryFor({ supply, isLate }: Draft, gst: Paise) {
  const kind = supply === "stay" ? "stay_gst" : "service_gst";
  if (gst >= 0) return kind;
  return isLate ? "gst_lost" : (`${kind}_returned` as const);
}

async function insertDocument(
  tx: Tx,
  booking: TaxedBooking,
  draft: Draft,
  more: Partial<DocumentDetails>,
  now: Date,
) {
  const { reference, propertyName, checkIn, checkOut, slotName, guests } = booking;
  const supplier = supplierOf(booking.tax, draft.supply);
  const details = {
    reference,
    propertyName,
    checkIn,
    checkOut,
    slotName,
    guests,
    supplier,
    ...more,
  };
  const id = draft.id ?? randomUUID();
  await insertRow(tx, "taxDocuments", {
    id,
    bookingId: booking.id,
    series: seriesOf(draft.kind, draft.supply, supplier.gstin, now),
    details: JSON.stringify(details satisfies DocumentDetails),
    issuedAt: now,
    ...draft,
  });
  return id;
}

const selectIssued = statement<{ bookingId: string }>()((db, arg) =>
  db
    .selectFrom("taxDocuments")
    .select(["id", "kind", "supply", "issuedAt"])
    .select(["percent", "total", "taxable", "cgst", "sgst", "igst"])
    .where("bookingId", "=", arg("bookingId"))
    .orderBy("position"),
);
