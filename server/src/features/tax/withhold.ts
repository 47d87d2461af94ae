import { dateInIndia } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import { financialYearAt, monthsFrom, spanOf } from "@amrai/core/tax/financial-year";
import { gstIn } from "@amrai/core/tax/gst";
import { ratesOn, registrationLimit } from "@amrai/core/tax/rates";
import { reckonTax } from "@amrai/core/tax/reckon-tax";
import { tcsToWithhold, tdsToWithhold } from "@amrai/core/tax/withholding";
import type { Withheld } from "@amrai/core/tax/withholding";
import { sql } from "kysely";
import type { Db, Tx } from "../../platform/database";
import { postChange, postEntry, postUpTo } from "../ledger/post-entry";
import { noteOverLimit } from "./declarations";
import { issueDocuments } from "./issue-documents";
import type { Earned, TaxedBooking } from "./tables";

interface Sharing {
  /** Its ledger entries' source. */
  sourceId: string;
  /** A stay's earnings count at its check-out, though they are posted the day after. */
  countsAt: Date;
  now: Date;
}

/**
 * Follows each sharing of a locked booking's money: invoices the commission, moves the tax out of
 * both shares, and gives all that the booking has had withheld. Repeating it changes nothing.
 */
export async function withhold(tx: Tx, booking: TaxedBooking, sharing: Sharing): Promise<Withheld> {
  const { id: bookingId, ownerId, tax } = booking;
  const { sourceId, countsAt, now } = sharing;
  await issueDocuments(tx, booking, { hasEarned: true }, now);
  const { ownGst } = reckonTax(booking, tax, now);
  await postUpTo(tx, ownGst, { kind: "own_gst", bookingId, sourceId }, now);

  // The booking's lock is its property's, and one PAN can earn at several properties at once.
  const panKey = await panKeyOf(tx, bookingId);
  await sql`select pg_advisory_xact_lock(hashtext(${panKey ?? ownerId}))`.execute(tx);
  const { change, withheld, year } = await planWithholding(tx, booking, panKey, sharing);
  if (Object.values(change).every((amount) => amount === 0)) return withheld;

  const where = { state: tax.states.property, isRegistered: tax.ownerRegistered };
  await tx
    .insertInto("withholdings")
    .values({ ...change, ...where, sourceId, bookingId, ownerId, panKey, countsAt })
    .execute();
  const entry = { bookingId, ownerId, sourceId };
  await postChange(tx, { ...entry, kind: "gst_withheld", amount: change.gst }, countsAt);
  await postChange(tx, { ...entry, kind: "tcs_withheld", amount: change.tcs }, countsAt);
  await postEntry(tx, { ...entry, kind: "tds_withheld", amount: change.tds }, countsAt);
  const limit = registrationLimit(ratesOn(dateInIndia(countsAt)), where.state);
  if (!tax.ownerRegistered && change.taxable > 0 && year.sales + change.taxable > limit) {
    await noteOverLimit(tx, { ownerId, state: where.state }, now);
  }
  return withheld;
}

/** What a booking has had withheld or, if it has yet to earn, what would be withheld today. */
export async function withheldFrom(db: Db, booking: TaxedBooking, now: Date): Promise<Withheld> {
  const panKey = await panKeyOf(db, booking.id);
  return (await planWithholding(db, booking, panKey, { countsAt: now, now })).withheld;
}

async function planWithholding(
  db: Db,
  booking: TaxedBooking,
  panKey: string | null,
  { countsAt, now }: Omit<Sharing, "sourceId">,
) {
  const { ownerId, tax } = booking;
  const { earned, invoiced, gst, tcs: tcsDue, tdsBase } = reckonTax(booking, tax, now);
  const before = await db
    .selectFrom("withholdings")
    .select(totalsOf(["gross", "commission", "commissionGst", "taxable", "tdsBase", "tcsDue"]))
    .select(totalsOf(["gst", "tcs", "tds"]))
    .where("bookingId", "=", booking.id)
    .executeTakeFirstOrThrow();
  const change: Earned = {
    gross: earned.total - before.gross,
    commission: invoiced.commission.total - before.commission,
    commissionGst: gstIn(invoiced.commission) - before.commissionGst,
    taxable: earned.taxable - before.taxable,
    tdsBase: tdsBase - before.tdsBase,
    tcsDue: tcsDue - before.tcsDue,
    gst: gst - before.gst,
  };

  const year = await yearSoFar(db, { ownerId, panKey, state: tax.states.property }, countsAt);
  const tcs = tcsToWithhold(year.tcsDueThisMonth, change.tcsDue);
  // Without a PAN there is nothing to add bookings up under, so each stands alone.
  const credited = panKey ? year : before;
  const tds = tdsToWithhold(
    { base: credited.tdsBase + change.tdsBase, withheld: credited.tds },
    change.gross - change.commission - change.gst - tcs,
    { pan: tax.pan, rates: ratesOn(dateInIndia(countsAt)) },
  );
  const withheld = { gst, tcs: before.tcs + tcs, tds: before.tds + tds };
  return { change: { ...change, tcs, tds }, withheld, year };
}

/** The owner's own rows count too, since a new SESSION_SECRET gives their PAN a new key. */
export function yearSoFar(
  db: Db,
  { ownerId, panKey, state = "" }: { ownerId: string; panKey: string | null; state?: string },
  at: Date,
) {
  const [year, month] = [spanOf(financialYearAt(at)), monthsFrom(dateInIndia(at))];
  const sameReturn = sql`state = ${state} and counts_at >= ${month.from} and counts_at < ${month.to}`;
  return db
    .selectFrom("withholdings")
    .select(totalsOf(["tdsBase", "tds"]))
    .select(sql<Paise>`coalesce(sum(taxable), 0)`.as("sales"))
    .select(
      sql<Paise>`coalesce(sum(tcs_due) filter (where ${sameReturn}), 0)`.as("tcsDueThisMonth"),
    )
    .where(sql<boolean>`(pan_key = ${panKey} or owner_id = ${ownerId} and pan_key is not null)`)
    .where("countsAt", ">=", year.from)
    .where("countsAt", "<", year.to)
    .executeTakeFirstOrThrow();
}

export const totalsOf = <Name extends string>(columns: Name[]) =>
  columns.map((name) => sql<Paise>`coalesce(sum(${sql.ref(name)}), 0)`.as(name));

async function panKeyOf(db: Db, bookingId: string) {
  const owner = db.selectFrom("taxParties").where((eb) => eb.and({ bookingId, role: "owner" }));
  return (await owner.select("panKey").executeTakeFirst())?.panKey ?? null;
}
