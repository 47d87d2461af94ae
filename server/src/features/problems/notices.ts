import type { Instant, IsoDate } from "@amrai/core/dates";
import { problemTopicNames } from "@amrai/core/problems";
import type { ProblemTopic } from "@amrai/core/problems";
import { t } from "@amrai/core/translate";
import { formatInstant } from "@amrai/core/wording";
import { sentences, stayInWords } from "../bookings/notice-facts";
import type { StayFacts } from "../bookings/notice-facts";
import { noticeWords } from "../notifications/wording";

interface Complaint {
  number: string;
  topic: ProblemTopic;
  text: string;
  replyBy: Instant;
  resolveBy: Instant;
  today: IsoDate;
}

export const problemRecorded = noticeWords(
  "problem_recorded",
  ({ number, topic, text, replyBy, resolveBy, today }: Complaint) => ({
    title: t("We have recorded your complaint as {number}", { number }),
    body: [
      t("We will reply by {replyBy}, and resolve it by {resolveBy}.", {
        replyBy: formatInstant(replyBy, today),
        resolveBy: formatInstant(resolveBy, today),
      }),
      t("Subject: {topic}", { topic: problemTopicNames[topic] }),
      text,
    ].join("\n\n"),
  }),
);

interface HeldPayout {
  number: string;
  stay: StayFacts;
  holdsUntil: Instant;
}

export const problemReported = noticeWords("problem_reported", (held: HeldPayout) => ({
  title: t("A guest has reported a problem"),
  body: sentences(
    stayInWords(held.stay),
    t("Amrai is looking into it, as problem {number}.", { number: held.number }),
  ),
  earnings: holdInWords(held),
}));

export const holdExtended = noticeWords("problem_hold_extended", (held: HeldPayout) => ({
  title: t("We need longer for problem {number}", { number: held.number }),
  body: sentences(stayInWords(held.stay), holdInWords(held)),
}));

const holdInWords = ({ holdsUntil, stay }: HeldPayout) =>
  t("Your payout waits for our decision, for now until {deadline}.", {
    deadline: formatInstant(holdsUntil, stay.today),
  });

export const complaintClosed = noticeWords(
  "complaint_closed",
  ({ number, outcome }: Record<"number" | "outcome", string>) => ({
    title: t("Problem {number} is closed", { number }),
    body: outcome,
  }),
);

/** The outcome may name either side, so it stays on the booking, where a deletion finds it. */
export const problemClosed = noticeWords(
  "problem_closed",
  ({ number, stay }: { number: string; stay: StayFacts }) => ({
    title: t("Problem {number} is closed", { number }),
    body: sentences(stayInWords(stay), t("Open the booking to read what we decided.")),
  }),
);
