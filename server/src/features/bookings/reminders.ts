import type { Instant } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { formatInstant } from "@amrai/core/wording";
import { noticeWords } from "../notifications/wording";
import { balanceInWords, billInMail, sentences, stayInWords } from "./notice-facts";
import type { BalanceFacts, BillFacts, StayFacts } from "./notice-facts";
import { wordText } from "./texts";
import type { TextFacts } from "./texts";

export const requestExpiring = noticeWords(
  "request_expiring",
  ({ stay, expiresAt, text }: { stay: StayFacts; expiresAt: Instant; text: TextFacts }) => ({
    title: t("A request is about to expire"),
    body: sentences(
      stayInWords(stay),
      t("Answer by {deadline}, or the guest is refunded.", {
        deadline: formatInstant(expiresAt, stay.today),
      }),
    ),
    sms: wordText(text),
  }),
);

export const balanceDue = noticeWords(
  "balance_due",
  (facts: { stay: StayFacts; balance: BalanceFacts; bill: BillFacts; text: TextFacts }) => ({
    title: t("Your balance is due soon"),
    body: sentences(stayInWords(facts.stay), balanceInWords(facts.balance, facts.stay.today)),
    bill: billInMail(facts.bill),
    sms: wordText(facts.text),
  }),
);

interface Arrival {
  place: string;
  startsAt: Instant;
  guests: number;
}

export const stayIsNear = noticeWords("stay_is_near", (arrival: Arrival) => ({
  title: t("Your stay is nearly here"),
  body: sentences(
    arrivalInWords(arrival),
    t("Open your trip now, so that the directions are there without signal."),
  ),
}));

export const guestsAreNear = noticeWords("guests_are_near", (arrival: Arrival) => ({
  title: t("{guests, plural, one {# guest} other {# guests}} arriving soon", arrival),
  body: arrivalInWords(arrival),
}));

const arrivalInWords = ({ place, startsAt }: Arrival) =>
  t("{place}, from {time}.", { place, time: formatInstant(startsAt) });
