import { ownersPart } from "../bill";
import { formatRupees, rupees } from "../money";
import type { Paise } from "../money";
import { ownerSharePercent, serviceFeeOn, serviceFeePercent } from "../pricing";
import { t } from "../translate";
import { splitGst } from "./gst";
import { lowRateCeiling, stayPercent } from "./rates";
import type { TaxRates } from "./rates";
import { withheldOn } from "./reckon-tax";
import { nothingWithheld, tdsOn, transferOf } from "./withholding";

/** How an owner would be taxed today on a stay at one property. */
export interface OwnerTax {
  rates: TaxRates;
  ownerRegistered: boolean;
  bearsTds: boolean;
}

/** What reaches the bank for a stay of so many days at this price. */
export function ownerGets(stay: Paise, tax: OwnerTax | null, days = 1) {
  const ownerPayout = ownersPart(stay, ownerSharePercent);
  const withheld = tax ? withheldFrom(stay, tax, days) : nothingWithheld;
  return { ownerPayout, withheld, transfer: transferOf(ownerPayout, withheld) };
}

/**
 * Just above the low rate's ceiling, a higher price leaves the owner with less, whoever pays the
 * GST. For such a price, this gives the ceiling and the price from which they are no worse off.
 */
export function rateStepAt(stay: Paise, rates: TaxRates) {
  const ceiling = lowRateCeiling(rates);
  const left = (price: Paise) =>
    ownerGets(price, { rates, ownerRegistered: false, bearsTds: false }).transfer;
  if (stay <= ceiling || left(stay) >= left(ceiling)) return null;
  let evenAt = ceiling + rupees(1);
  while (left(evenAt) < left(ceiling)) evenAt += rupees(1);
  return { ceiling, evenAt, loss: left(ceiling) - left(stay) };
}

function withheldFrom(stay: Paise, tax: OwnerTax, days: number) {
  const { rates, bearsTds } = tax;
  const earned = splitGst(stay, stayPercent(rates, stay, days), true);
  const fee = splitGst(serviceFeeOn(stay, serviceFeePercent), rates.servicePercent, true);
  const tds = bearsTds ? tdsOn(earned.taxable + fee.taxable, "other", rates) : 0;
  return { ...withheldOn(earned, tax), tds };
}

export const howOwnersAreTaxed = (rates: TaxRates) => [
  {
    title: t("Your prices include GST"),
    detail: t(
      "It is {low}% up to {amount} a day, cleaning and extras included, and {high}% above that.",
      {
        low: rates.lowStayPercent,
        amount: formatRupees(lowRateCeiling(rates)),
        high: rates.highStayPercent,
      },
    ),
  },
  {
    title: t("Without a GSTIN, we pay it for you"),
    detail: t("We invoice the guest, and take that GST out of your payout."),
  },
  {
    title: t("With a GSTIN, you pay it"),
    detail: t(
      "If it is for the property's state, you invoice the guest. We withhold {percent}% as TCS, which you claim on the GST portal.",
      { percent: rates.tcsBasisPoints / 100 },
    ),
  },
  {
    title: t("We withhold some income tax"),
    detail: t(
      "TDS is {percent}%, credited to your PAN. An individual or an HUF bears none until the year passes {amount}, and then bears it on the whole year.",
      { percent: rates.tdsBasisPoints / 100, amount: formatRupees(rates.tdsFreeUpTo) },
    ),
  },
];
