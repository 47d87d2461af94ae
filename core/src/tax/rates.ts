import type { IsoDate } from "../dates";
import { rupees } from "../money";
import type { Paise } from "../money";

export interface TaxRates {
  from: IsoDate;
  /** A stay bears the low rate up to this value for each day, before GST. */
  lowRateUpTo: Paise;
  lowStayPercent: number;
  highStayPercent: number;
  /** On the guest's service fee and the owner's commission. */
  servicePercent: number;
  /** A basis point is a hundredth of one percent. */
  tcsBasisPoints: number;
  tdsBasisPoints: number;
  tdsWithoutPanBasisPoints: number;
  /** An individual or an HUF bears no TDS up to this much in a financial year. */
  tdsFreeUpTo: Paise;
  /** Above this turnover an owner must register for GST. */
  registerAbove: Paise;
  registerAboveInSpecialStates: Paise;
}

/** Newest first. When the law changes, add a row: a booking keeps the one that it was paid under. */
const datedRates: [TaxRates, ...TaxRates[]] = [
  {
    from: "2025-09-22",
    lowRateUpTo: rupees(7500),
    lowStayPercent: 5,
    highStayPercent: 18,
    servicePercent: 18,
    tcsBasisPoints: 50,
    tdsBasisPoints: 10,
    tdsWithoutPanBasisPoints: 500,
    tdsFreeUpTo: rupees(5_00_000),
    registerAbove: rupees(20_00_000),
    registerAboveInSpecialStates: rupees(10_00_000),
  },
];

export const ratesOn = (date: IsoDate): TaxRates =>
  datedRates.reduce((newer, older) => (newer.from <= date ? newer : older));

/** The most that a day can cost a guest and still bear the low rate: ₹7,875. */
export const lowRateCeiling = ({ lowRateUpTo, lowStayPercent }: TaxRates): Paise =>
  (lowRateUpTo * (100 + lowStayPercent)) / 100;

export const stayPercent = (rates: TaxRates, stay: Paise, days: number): number =>
  stay <= lowRateCeiling(rates) * days ? rates.lowStayPercent : rates.highStayPercent;

// Not translated: these are the stored names.
export const registrationLimit = (rates: TaxRates, state: string): Paise =>
  ["Manipur", "Mizoram", "Nagaland", "Tripura"].includes(state)
    ? rates.registerAboveInSpecialStates
    : rates.registerAbove;
