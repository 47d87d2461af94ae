import { dateAt, ownersShare, sumOf, written } from "./arithmetic";
import { dueOn, inHand } from "./model";
import type { Booking, Listing, Member, Model } from "./model";
import type { LedgerCopy } from "./money";
import { ensure, ensureSame } from "./violation";

const isOdd = ({ label }: Member | Listing) => Number(label.replace(/\D/g, "")) % 2 === 1;

/** Every other owner is a firm with a GSTIN in Amrai's state, and the rest are individuals without one. */
export const isFirm = isOdd;
/** Every other listing is in Amrai's state, and the rest are in Goa. */
const isAtHome = isOdd;
const isRegistered = (listing: Listing) => isFirm(listing.owner) && isAtHome(listing);

/** Within a state the tax is two halves, each rounded by itself. */
function gstWithin(price: number, percent: number, isOneState: boolean) {
  const heads = isOneState ? 2 : 1;
  return heads * Math.round((price * percent) / (heads * (100 + percent)));
}

type Stay = Pick<Booking, "stay" | "wanted">;

function onStay(listing: Listing, { stay, wanted }: Stay, price: number) {
  const gst = gstWithin(price, stay > 787_500 * wanted.days ? 18 : 5, isAtHome(listing));
  const value = price - gst;
  return isRegistered(listing)
    ? { value, gst: 0, tcs: 2 * Math.round(value / 400) }
    : { value, gst, tcs: 0 };
}

/** The part of its stay on which a booking earns, if the stay were this one. */
const earnedOf = (booking: Booking, stay = booking.stay) =>
  Math.max(
    0,
    stay -
      booking.total +
      Math.min(
        booking.cancellationFee ?? booking.total,
        inHand(booking) + dueOn(booking) + booking.absorbed,
      ),
  );

export function lowersTransfer(booking: Booking, changed: Stay) {
  const [before, after] = [booking, changed].map((stay) => {
    const earned = earnedOf(booking, stay.stay);
    const { gst, tcs } = onStay(booking.listing, stay, earned);
    return earned - Math.ceil(earned / 10) - gst - tcs;
  });
  return after! < before!;
}

/** What a booking's documents should come to by now, and what its shares should have given up. */
export function taxOn(booking: Booking) {
  const { listing, sold, stay, total, firstShare } = booking;
  const kept = sold ? inHand(booking) + dueOn(booking) : 0;
  const keptStay = Math.max(0, Math.min(kept, total) - (total - stay));
  const fee = kept - keptStay;
  const hasEarned = firstShare !== undefined;
  const earned = hasEarned ? earnedOf(booking) : 0;
  const commission = Math.ceil(earned / 10);
  const { value, gst, tcs } = onStay(listing, booking, earned);

  const stayGst = onStay(listing, booking, keptStay).gst;
  const feeGst = gstWithin(fee, 18, true);
  const serviceGst = feeGst + gstWithin(commission, 18, isFirm(listing.owner) || isAtHome(listing));
  return {
    invoiced: { stay: isRegistered(listing) ? 0 : keptStay, service_fee: fee, commission },
    stayGst,
    serviceGst,
    gst,
    tcsDue: tcs,
    tdsBase: hasEarned ? value + fee - feeGst : 0,
    ownGst: hasEarned ? stayGst + serviceGst - gst : 0,
  };
}

export const shareAfterGst = (booking: Booking) =>
  ownersShare(booking) - onStay(booking.listing, booking, earnedOf(booking)).gst;

/** `checkTax` has held these against the rules. */
export function tcsAndTds(ledger: LedgerCopy, { id }: Booking) {
  const posted = ledger.postedOn(id);
  return {
    tcs: posted.of("tcs_withheld") - posted.of("tcs_withheld_returned"),
    tds: posted.of("tds_withheld"),
  };
}

export interface TaxRecords {
  documents: {
    bookingId: string;
    kind: string;
    supply: string | null;
    total: number;
    series: string;
    serial: number | null;
  }[];
  /** In the order in which they were made, on which TCS and TDS depend. */
  sharings: ({ bookingId: string } & Record<
    "countsAt" | "gross" | "commission" | "gst" | "tcsDue" | "tdsBase",
    number
  >)[];
}

export function checkTax(model: Model, ledger: LedgerCopy, { documents, sharings }: TaxRecords) {
  const withheld = withholdInTurn(model, sharings);
  for (const booking of model.bookings) {
    const { id, label } = booking;
    const same = (what: string, found: number, due: number) =>
      ensureSame("tax", `${what} of ${label}`, found, due);
    const total = (name: "tcs" | "tds" | "tcsDue" | "tdsBase") =>
      sumOf(withheld, (it) => (it.bookingId === id ? it[name] : 0));
    same("The TCS", tcsAndTds(ledger, booking).tcs, total("tcs"));
    same("The TDS", tcsAndTds(ledger, booking).tds, total("tds"));
    // Documents wait, as the shares do, until staff have decided who bears a loss.
    if (booking.losses.size > 0) continue;

    const due = taxOn(booking);
    for (const [supply, kept] of Object.entries(due.invoiced)) {
      const issued = documents.filter((it) => it.bookingId === id && it.supply === supply);
      same(
        `Invoices less credit notes for the ${supply}`,
        sumOf(issued, (it) => (it.kind === "invoice" ? it.total : -it.total)),
        kept,
      );
    }
    const net = (kind: string) =>
      ledger.postedOn(id).of(kind) - ledger.postedOn(id).of(`${kind}_returned`);
    same("The GST on the stay", net("stay_gst"), due.stayGst);
    same("The GST on the fee and commission", net("service_gst"), due.serviceGst);
    same("The GST withheld", net("gst_withheld"), due.gst);
    same("The GST in our share", net("own_gst"), due.ownGst);
    same("The TCS due", total("tcsDue"), due.tcsDue);
    same("The base for TDS", total("tdsBase"), due.tdsBase);
  }

  for (const series of new Set(documents.map((it) => it.series))) {
    const serials = documents.flatMap((it) => (it.series === series ? (it.serial ?? []) : []));
    ensure("tax", Math.max(0, ...serials) === new Set(serials).size, `${series} has a gap.`);
  }
}

function withholdInTurn(model: Model, sharings: TaxRecords["sharings"]) {
  const totals = new Map<string, number>();
  const add = (key: string, amount: number) =>
    totals.set(key, (totals.get(key) ?? 0) + amount).get(key)!;
  return sharings.map((sharing) => {
    const { owner } = model.bookingsById.get(sharing.bookingId)!.listing;
    const [year, month] = written(dateAt(sharing.countsAt)).split("-").map(Number);
    const inYear = `${owner.id} ${month! < 4 ? year! - 1 : year}`;
    const dueInMonth = add(`tcs ${inYear} ${month}`, sharing.tcsDue);
    const tcs = Math.max(0, dueInMonth) - Math.max(0, dueInMonth - sharing.tcsDue);

    const base = add(`base ${inYear}`, sharing.tdsBase);
    const dueInYear = isFirm(owner) || base > 50_000_000 ? Math.round(base / 1000) : 0;
    const available = sharing.gross - sharing.commission - sharing.gst - tcs;
    const tds = Math.max(0, Math.min(available, dueInYear - add(`tds ${inYear}`, 0)));
    add(`tds ${inYear}`, tds);
    return { ...sharing, tcs, tds };
  });
}
