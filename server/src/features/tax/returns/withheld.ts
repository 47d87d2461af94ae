import { dateInIndia } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import { withStateCode } from "@amrai/core/tax/gstin";
import { sql } from "kysely";
import type { Db } from "../../../platform/database";
import type { Deps } from "../../../platform/deps";
import type { Vault } from "../../../platform/vault";
import { sealedParty } from "../parties";
import { collectorIn } from "../registrations";
import { totalsOf } from "../withhold";
import { sheet } from "./sheet";
import type { Month } from "./sheet";

/** GSTR-8's table 3. A GSTIN whose refunds outweigh its sales shows no net value and no tax. */
export async function tcsCollected({ db, vault, settings }: Deps, month: Month) {
  const value = (
    sign: 1 | -1,
    toBusiness: boolean,
  ) => sql<Paise>`coalesce(sum(abs(taxable)) filter (
    where sign(taxable) = ${sign} and (tax -> 'guestHasGstin')::boolean = ${toBusiness}), 0)`;
  const rows = await byOwner(db, month)
    .innerJoin("bookings", "bookings.id", "w.bookingId")
    .select(["state", ...totalsOf(["taxable", "tcs"])])
    .select([value(1, true).as("toRegistered"), value(-1, true).as("fromRegistered")])
    .select([value(1, false).as("toOthers"), value(-1, false).as("fromOthers")])
    .where("isRegistered", "=", true)
    .groupBy("state")
    .execute();
  return sheet(withOwners(vault, rows), {
    "Our GSTIN": ({ state }) => collectorIn(settings, state),
    "Supplier's GSTIN": ({ owner }) => owner?.gstin,
    Supplier: ({ owner }) => owner?.name,
    "Place of supply": ({ state }) => withStateCode(state),
    "Supplied to registered persons (₹)": (row) => row.toRegistered,
    "Returned by registered persons (₹)": (row) => row.fromRegistered,
    "Supplied to unregistered persons (₹)": (row) => row.toOthers,
    "Returned by unregistered persons (₹)": (row) => row.fromOthers,
    "Net value (₹)": ({ taxable }) => Math.max(0, taxable),
    "IGST (₹)": () => 0,
    "CGST (₹)": ({ tcs }) => tcs / 2,
    "SGST or UTGST (₹)": ({ tcs }) => tcs / 2,
  });
}

/** Form 140's deductees: one row for each PAN and each day on which it was credited. */
export async function tdsDeducted({ db, vault }: Deps, month: Month) {
  const rows = await byOwner(db, month)
    .select([sql<Date>`min(counts_at)`.as("creditedAt"), ...totalsOf(["tdsBase", "tds"])])
    .groupBy(sql`(counts_at at time zone 'Asia/Kolkata')::date`)
    .execute();
  return sheet(withOwners(vault, rows), {
    "Payment code": () => "1035",
    PAN: ({ owner }) => owner?.pan ?? "PANNOTAVBL",
    Deductee: ({ owner }) => owner?.name,
    "Date of credit": ({ creditedAt }) => dateInIndia(creditedAt),
    "Amount credited (₹)": ({ tdsBase }) => tdsBase,
    "TDS (₹)": ({ tds }) => tds,
  });
}

const byOwner = (db: Db, { from, to }: Month) =>
  db
    .selectFrom("withholdings as w")
    .leftJoin("taxParties as party", (join) =>
      join.onRef("party.bookingId", "=", "w.bookingId").on("role", "=", "owner"),
    )
    .select(sql<Buffer | null>`(array_agg(sealed order by counts_at desc))[1]`.as("sealed"))
    .where("countsAt", ">=", from)
    .where("countsAt", "<", to)
    .groupBy(sql`coalesce(w.pan_key, w.owner_id::text)`)
    .orderBy(sql`min(counts_at)`);

const withOwners = <Row extends { sealed: Buffer | null }>(vault: Vault, rows: Row[]) =>
  rows.map((row) => ({ ...row, owner: row.sealed && sealedParty.open(vault, row.sealed) }));
