import { dateInIndia } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { documentNames } from "@amrai/core/tax/documents";
import type { Taxed } from "@amrai/core/tax/gst";
import { withStateCode } from "@amrai/core/tax/gstin";
import { sacCodes } from "@amrai/core/tax/reckon-tax";
import { sql } from "kysely";
import type { Db } from "../../../platform/database";
import type { Deps } from "../../../platform/deps";
import { sealedParty } from "../parties";
import { sheet } from "./sheet";
import type { Month } from "./sheet";

const ourGstin = sql<string>`details #>> '{supplier,gstin}'`.as("ourGstin");
const place = sql<string>`details ->> 'placeOfSupply'`.as("place");
const toBusiness = sql<boolean>`(details -> 'toBusiness')::boolean`;
const isStay = sql<boolean>`supply = 'stay'`.as("isStay");

/** A large inter-state invoice to someone unregistered is listed by itself, with its credit notes. */
const isLarge = sql<boolean>`(supply <> 'stay' and exists (
  select from tax_documents invoice where invoice.id = any(d.against || d.id)
    and invoice.kind = 'invoice' and invoice.igst > 0 and invoice.total > ${rupees(1_00_000)}))`;

/** Credit notes count against invoices. */
const netFigures = (["total", "taxable", "igst", "cgst", "sgst"] as const).map((name) =>
  sql<Paise>`sum(${sql.ref(name)} * case kind when 'invoice' then 1 else -1 end)`.as(name),
);

const figureColumns = {
  "Rate (%)": ({ percent }: Taxed) => String(percent),
  "Value (₹)": ({ total }: Taxed) => total,
  "Taxable value (₹)": ({ taxable }: Taxed) => taxable,
  "IGST (₹)": ({ igst }: Taxed) => igst,
  "CGST (₹)": ({ cgst }: Taxed) => cgst,
  "SGST or UTGST (₹)": ({ sgst }: Taxed) => sgst,
};

/** Documents to businesses are listed one by one, and the others summed by state and rate. */
export async function suppliesMade({ db, vault }: Deps, month: Month) {
  const supplies = declaredIn(db, month).select([
    ourGstin,
    place,
    isStay,
    "percent",
    ...netFigures,
  ]);
  const listed = await supplies
    .leftJoin("taxParties as party", (join) =>
      join
        .onRef("party.bookingId", "=", "d.bookingId")
        .on(sql<boolean>`role = case supply when 'commission' then 'owner' else 'guest' end`),
    )
    .select(["kind", "number", "issuedAt", "sealed", toBusiness.as("toBusiness")])
    .where(sql<boolean>`(${toBusiness} or ${isLarge})`)
    .groupBy(["d.id", "sealed"])
    .orderBy("series")
    .orderBy("serial")
    .execute();
  const summed = await supplies
    .where(sql<boolean>`not (${toBusiness} or ${isLarge})`)
    .groupBy(["ourGstin", "isStay", "place", "percent"])
    .orderBy(sql`1, 3, 2, 4`)
    .execute();

  type Row = (typeof summed)[number] & Partial<(typeof listed)[number]>;
  const rows = [...listed, ...summed].map((row: Row) => ({
    ...row,
    party: row.sealed ? sealedParty.open(vault, row.sealed) : undefined,
  }));
  return sheet(rows, {
    "Our GSTIN": (row) => row.ourGstin,
    Table: tableOf,
    "Recipient's GSTIN": ({ party }) => party?.gstin,
    Recipient: ({ party }) => party?.companyName ?? party?.name,
    Document: ({ kind }) => kind && documentNames[kind],
    Number: ({ number }) => number,
    Date: ({ issuedAt }) => issuedAt && dateInIndia(issuedAt),
    "Place of supply": (row) => withStateCode(row.place),
    ...figureColumns,
  });
}

function tableOf(row: { isStay: boolean; toBusiness?: boolean; kind?: string }) {
  if (row.isStay) return row.toBusiness ? "15 URP2B" : "15 URP2C";
  if (!row.kind) return "7 B2CS";
  if (row.toBusiness) return row.kind === "invoice" ? "4A B2B" : "9B CDNR";
  return row.kind === "invoice" ? "5 B2CL" : "9B CDNUR";
}

/** Table 12. */
export async function summaryBySac({ db }: Deps, month: Month) {
  const rows = await declaredIn(db, month)
    .select([ourGstin, toBusiness.as("toBusiness"), isStay, "percent", ...netFigures])
    .groupBy(["ourGstin", "toBusiness", "isStay", "percent"])
    .orderBy(sql`1, 2, 3, 4`)
    .execute();
  return sheet(rows, {
    "Our GSTIN": (row) => row.ourGstin,
    Recipients: (row) => (row.toBusiness ? "B2B" : "B2C"),
    SAC: (row) => (row.isStay ? sacCodes.stay : sacCodes.service_fee),
    ...figureColumns,
  });
}

/** Table 13. A credit note undoes a document, so only those that a restore lost count as cancelled. */
export async function documentsIssued({ db }: Deps, month: Month) {
  const span = sql`max(serial) - min(serial) + 1`;
  const rows = await issuedIn(db, month)
    .select([ourGstin, "kind", sql<string>`(${span})::text`.as("count")])
    .select(sql<string>`(${span} - count(*))::text`.as("cancelled"))
    .select(sql<string>`(array_agg(number order by serial))[1]`.as("first"))
    .select(sql<string>`(array_agg(number order by serial desc))[1]`.as("last"))
    .groupBy(["series", "ourGstin", "kind"])
    .orderBy("series")
    .execute();
  return sheet(rows, {
    "Our GSTIN": (row) => row.ourGstin,
    Document: ({ kind }) => documentNames[kind],
    From: ({ first }) => first,
    To: ({ last }) => last,
    "Total number": ({ count }) => count,
    Cancelled: ({ cancelled }) => cancelled,
  });
}

const declaredIn = (db: Db, month: Month) => issuedIn(db, month).where("isLate", "=", false);

const issuedIn = (db: Db, { from, to }: Month) =>
  db
    .selectFrom("taxDocuments as d")
    .where("kind", "<>", "receipt")
    .where("issuedAt", ">=", from)
    .where("issuedAt", "<", to);
