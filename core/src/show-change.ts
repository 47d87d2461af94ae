import { deadlineOf, reckon } from "./bill";
import type { Bill } from "./bill";
import { linesOf, totalOf } from "./bill-lines";
import { reckonChange } from "./changes";
import type { IsoDate } from "./dates";
import type { Paise } from "./money";
import type { SoldStay } from "./price-change";
import { inWords, refundStepsOf } from "./show-bill";
import { needsAddress, reckonTax } from "./tax/reckon-tax";
import type { TaxTerms } from "./tax/reckon-tax";
import { t } from "./translate";
import { formatDay, formatDays } from "./wording";

/** A change as both sides weigh it: before and after, the money, and the new deadlines. */
export function showChange(
  booking: SoldStay & Bill & { tax?: TaxTerms | null },
  changed: SoldStay,
  agreedAt: Date,
  alreadyAsked?: Paise,
) {
  const { bill, refund, ...asked } = reckonChange(booking, changed, agreedAt);
  const payNow = alreadyAsked ?? asked.payNow;
  const paidFor = { ...bill, paid: bill.paid + payNow };
  const dated = { ...paidFor, checkIn: changed.checkIn, checkOut: changed.checkOut };
  const { tax } = booking;
  const was = reckon(booking, agreedAt);
  const { total, due, kept, ownerPayout } = reckon(paidFor, agreedAt);
  return {
    before: outlineOf(booking),
    after: outlineOf(changed),
    lines: inWords(changed.lines),
    total,
    difference: total - was.total,
    payNow,
    refund,
    due,
    balanceDueAt: due > 0 ? deadlineOf(bill) : null,
    kept,
    refundSteps: refundStepsOf(paidFor, agreedAt),
    refundStepsBefore: refundStepsOf(booking, agreedAt),
    ownerPayout,
    ownerPayoutBefore: was.ownerPayout,
    afterGst: tax && {
      before: reckonTax(booking, tax, agreedAt).afterGst,
      after: reckonTax(dated, tax, agreedAt).afterGst,
    },
    needsAddress: tax ? !tax.guestHasAddress && needsAddress(dated, tax.rates, agreedAt) : false,
  };
}

export function outlineOf({ checkIn, checkOut, slotName, guests, visitors, lines }: SoldStay) {
  const addOns = [...new Set(linesOf(lines, "add_on").map(({ name }) => name))].sort();
  return { checkIn, checkOut, slotName, guests, visitors, addOns, total: totalOf(lines) };
}

type Outline = ReturnType<typeof outlineOf>;

/** One row for each thing that differs. */
export function whatChanges(
  { before, after }: Record<"before" | "after", Outline>,
  today: IsoDate,
) {
  const readings: Record<string, (stay: Outline) => string> = {
    [t("Dates")]: ({ checkIn, checkOut, slotName }) =>
      slotName
        ? `${formatDay(checkIn, today)} · ${slotName}`
        : formatDays(checkIn, checkOut, today),
    [t("Guests")]: ({ guests }) => String(guests),
    [t("Day visitors")]: ({ visitors }) => String(visitors),
    [t("Add-ons")]: ({ addOns }) => addOns.join(", ") || t("None"),
  };
  return Object.entries(readings)
    .map(([label, read]) => ({ label, before: read(before), after: read(after) }))
    .filter((row) => row.before !== row.after);
}
