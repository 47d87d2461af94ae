import { reckon } from "../bill";
import type { Bill } from "../bill";
import { daysBetween } from "../dates";
import type { IsoDate } from "../dates";
import { rupees } from "../money";
import type { Paise } from "../money";
import { gstIn, portion, splitGst } from "./gst";
import type { Taxed } from "./gst";
import { stateOfGstin } from "./gstin";
import { stayPercent } from "./rates";
import type { TaxRates } from "./rates";
import type { PanKind } from "./withholding";

/** One of Amrai's registrations, as its documents name it. */
export type Supplier = Record<"name" | "address" | "gstin" | "signatory", string>;

/** What decides a booking's tax. It is fixed by the first payment. */
export interface TaxTerms {
  rates: TaxRates;
  /** Invoices the service fee and the commission. */
  home: Supplier;
  /** Invoices an unregistered owner's stay: the registration in the property's state, or else `home`. */
  local: Supplier;
  states: Record<"property" | "guest" | "owner", string>;
  ownerRegistered: boolean;
  /** The owner has a GSTIN, though perhaps not in the property's state. */
  ownerHasGstin: boolean;
  guestHasGstin: boolean;
  /** This alone can come later, when a change makes the stay large enough to need one. */
  guestHasAddress?: boolean;
  pan: PanKind;
}

export const supplies = ["stay", "service_fee", "commission"] as const;
export type Supply = (typeof supplies)[number];

export const sacCodes: Record<Supply, string> = {
  stay: "996311",
  service_fee: "998552",
  commission: "998552",
};

export const supplierOf = (terms: TaxTerms, supply: Supply | null): Supplier =>
  supply === "stay" ? terms.local : terms.home;

export const placeOf = ({ states }: TaxTerms, supply: Supply): string =>
  ({ stay: states.property, service_fee: states.guest, commission: states.owner })[supply];

export type DatedBill = Bill & Record<"checkIn" | "checkOut", IsoDate>;

export const isTaxed = <Booking extends { tax?: TaxTerms | null }>(
  booking: Booking,
): booking is Booking & { tax: TaxTerms } => Boolean(booking.tax);

/** The tax inside what `reckon` gives. It changes none of those figures. */
export function reckonTax(bill: DatedBill, terms: TaxTerms, now: Date) {
  const { rates, ownerRegistered } = terms;
  const { stay, inHand, due, earnedStay, ownerPayout, platformShare } = reckon(bill, now);
  const isLocal = (supply: Supply) =>
    stateOfGstin(supplierOf(terms, supply).gstin) === placeOf(terms, supply);
  // The rate follows the bill's lines, so a change can move it and a refund can't.
  const percent = stayPercent(rates, stay, daysOf(bill));
  const onStay = (total: Paise) => splitGst(total, percent, ownerRegistered || isLocal("stay"));
  const onService = (supply: Supply, total: Paise) =>
    splitGst(total, rates.servicePercent, isLocal(supply));

  // Money that went back at Amrai's cost still earns the owner their share, but is not invoiced.
  const keptStay = reckon({ ...bill, absorbed: 0 }, now).earnedStay;
  const invoiced: Record<Supply, Taxed> = {
    stay: onStay(ownerRegistered ? 0 : keptStay),
    service_fee: onService("service_fee", inHand + due - keptStay),
    commission: onService("commission", earnedStay - ownerPayout),
  };
  const earned = onStay(earnedStay);
  const { gst, tcs } = withheldOn(earned, terms);
  const ownGst =
    gstIn(invoiced.stay) + gstIn(invoiced.service_fee) + gstIn(invoiced.commission) - gst;

  return {
    /** What Amrai's invoices, less its credit notes, must come to. */
    invoiced,
    /** What a registered owner's own invoice must come to. */
    ownersInvoice: ownerRegistered ? onStay(keptStay) : null,
    earned,
    gst,
    tcs,
    tdsBase: earned.taxable + invoiced.service_fee.taxable,
    /** What reaches the owner's bank, before any TDS. */
    afterGst: ownerPayout - gst - tcs,
    /** The GST that comes out of Amrai's share. */
    ownGst,
    revenue: platformShare - ownGst,
  };
}

/** Amrai pays an unregistered owner's GST for them, and collects TCS from a registered one. */
export function withheldOn(
  stay: Taxed,
  { rates, ownerRegistered }: Pick<TaxTerms, "rates" | "ownerRegistered">,
) {
  return ownerRegistered
    ? { gst: 0, tcs: 2 * portion(stay.taxable, rates.tcsBasisPoints, 20_000) }
    : { gst: gstIn(stay), tcs: 0 };
}

/** An invoice must give its buyer's address from a taxable value of ₹50,000. */
export function needsAddress(bill: DatedBill, rates: TaxRates, now: Date): boolean {
  const { stay } = reckon(bill, now);
  return splitGst(stay, stayPercent(rates, stay, daysOf(bill)), true).taxable >= rupees(50_000);
}

/** A slot is one day. */
const daysOf = ({ checkIn, checkOut }: DatedBill) => Math.max(1, daysBetween(checkIn, checkOut));
