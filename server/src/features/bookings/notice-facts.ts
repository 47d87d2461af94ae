// What many notices say of a booking: the figures that are stored, and then their words.
import { reckon } from "@amrai/core/bill";
import type { Bill } from "@amrai/core/bill";
import { dateInIndia, instantOf } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { inWords } from "@amrai/core/show-bill";
import { t } from "@amrai/core/translate";
import { formatDays, formatInstant } from "@amrai/core/wording";
import type { BillRow } from "../accounts/compose-mail";
import type { LockedBooking } from "./booking-rows";

export function stayFacts(booking: LockedBooking, now: Date) {
  const { propertyName: place, reference, checkIn, checkOut, guests } = booking;
  return { place, reference, checkIn, checkOut, guests, today: dateInIndia(now) };
}

export type StayFacts = ReturnType<typeof stayFacts>;

export const placeAndDates = ({ place, checkIn, checkOut, today }: StayFacts) => ({
  place,
  dates: formatDays(checkIn, checkOut, today),
});

export const stayInWords = (stay: StayFacts) => t("{place}, {dates}.", placeAndDates(stay));

export const partyInWords = (stay: StayFacts) =>
  t("{place}, {dates}, for {guests, plural, one {# guest} other {# guests}}.", {
    ...placeAndDates(stay),
    guests: stay.guests,
  });

export const referenceInWords = (stay: StayFacts) => t("{place}, booking {reference}.", stay);

export const whatItIsFor = (stay: StayFacts) =>
  t("This is for booking {reference} at {place}.", stay);

export function billFacts(bill: Bill, now: Date) {
  const { total, due } = reckon(bill, now);
  return { lines: bill.lines, total, paid: bill.paid, returned: bill.returned, due };
}

export type BillFacts = ReturnType<typeof billFacts>;

export const billInMail = ({ lines, total, paid, returned, due }: BillFacts): BillRow[] =>
  [
    ...inWords(lines),
    { label: t("Total"), amount: total, isTotal: true },
    { label: t("Paid|a row of a bill"), amount: paid },
    { label: t("Refunded|a row of a bill"), amount: returned },
    { label: t("Still to pay"), amount: due },
  ].filter(({ amount }) => amount !== 0);

export const balanceFacts = (booking: LockedBooking, now: Date) =>
  booking.balanceDueAt && {
    due: reckon(booking, now).due,
    dueAt: instantOf(booking.balanceDueAt),
    isDueInStay: Math.max(+booking.balanceDueAt, +now) >= +booking.startsAt,
  };

export type BalanceFacts = ReturnType<typeof balanceFacts>;

export function balanceInWords(balance: BalanceFacts, today: IsoDate) {
  if (!balance) return null;
  const amount = formatRupees(balance.due);
  if (balance.isDueInStay) return t("Pay the balance of {amount} from your trip.", { amount });
  return t("Pay the balance of {amount} by {deadline}, or the booking is cancelled.", {
    amount,
    deadline: formatInstant(balance.dueAt, today),
  });
}

export const earningsFacts = ({ tax }: LockedBooking, ownerPayout: Paise) => ({
  ownerPayout,
  isTaxed: Boolean(tax),
});

export type EarningsFacts = ReturnType<typeof earningsFacts>;

export function earningsInWords({ ownerPayout, isTaxed }: EarningsFacts) {
  const amount = formatRupees(ownerPayout);
  return isTaxed
    ? t("You earn {amount} before tax.", { amount })
    : t("You earn {amount}.", { amount });
}

export const refundInWords = (refund: Paise) =>
  refund > 0
    ? t("We are refunding {amount}.", { amount: formatRupees(refund) })
    : t("No refund is due.");

export const sentences = (...all: (string | false | null)[]) => all.filter(Boolean).join(" ");
