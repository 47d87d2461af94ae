import { reckon } from "@amrai/core/bill";
import { reckonChange } from "@amrai/core/changes";
import type { ChangeEnding } from "@amrai/core/changes";
import { instantOf } from "@amrai/core/dates";
import type { Instant } from "@amrai/core/dates";
import type { Party } from "@amrai/core/lifecycle";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { outlineOf, showChange, whatChanges } from "@amrai/core/show-change";
import { t, translated } from "@amrai/core/translate";
import { formatInstant } from "@amrai/core/wording";
import type { Tx } from "../../../platform/database";
import { noticeWords } from "../../notifications/wording";
import { noteInThread } from "../../threads/booking-events";
import type { LockedBooking } from "../booking-rows";
import {
  balanceFacts,
  balanceInWords,
  billFacts,
  billInMail,
  earningsFacts,
  earningsInWords,
  referenceInWords,
  refundInWords,
  sentences,
  stayFacts,
  stayInWords,
} from "../notice-facts";
import type { BalanceFacts, BillFacts, EarningsFacts, StayFacts } from "../notice-facts";
import { tell } from "../notices";
import type { Change } from "./change-rows";

type Difference = Pick<Change, "before" | "after">;

interface ChangeFacts extends Record<keyof Difference, ReturnType<typeof outlineOf>> {
  stay: StayFacts;
  bill: BillFacts;
  party: Party;
}

const parties = ["guest", "owner"] as const;

/** Tells both sides of a change that now awaits an answer, with the bill as it would be. */
export async function announceProposal(
  tx: Tx,
  booking: LockedBooking,
  change: Difference & Pick<Change, "proposedBy" | "expiresAt" | "createdAt">,
  now: Date,
) {
  const { proposedBy, expiresAt } = change;
  const { bill, payNow } = reckonChange(booking, change.after, change.createdAt);
  const proposed = { ...bill, paid: bill.paid + (proposedBy === "guest" ? payNow : 0) };
  const { ownerPayout, afterGst } = showChange(booking, change.after, change.createdAt);
  const facts = {
    ...differenceFacts(booking, change, now),
    bill: billFacts(proposed, now),
    proposedBy,
    expiresAt: instantOf(expiresAt),
    ownerPayout,
    afterGst,
  };
  for (const party of parties) {
    const words = changeProposed({ ...facts, party });
    await tell(tx, booking, party, { ...words, type: "change_proposed" }, now);
  }
  await noteInThread(tx, booking, "change_proposed", now);
}

interface ProposalFacts extends ChangeFacts {
  proposedBy: Party;
  expiresAt: Instant;
  ownerPayout: Paise;
  afterGst?: Record<keyof Difference, Paise> | null;
}

const changeProposed = noticeWords("change_proposed", (facts: ProposalFacts) => {
  const { party, afterGst } = facts;
  const deadline = formatInstant(facts.expiresAt, facts.stay.today);
  const asked = { guest: t("The owner proposes a change"), owner: t("A guest asks for a change") };
  const [title, next] =
    party === facts.proposedBy
      ? [
          t("Change proposed"),
          t("Unless it is accepted by {deadline}, the booking stays as it is.", { deadline }),
        ]
      : [asked[party], t("Answer by {deadline}.", { deadline })];
  const earnings = afterGst
    ? t("After GST or TCS you would get {after}, in place of {before}.", {
        after: formatRupees(afterGst.after),
        before: formatRupees(afterGst.before),
      })
    : t("You would earn {amount}.", { amount: formatRupees(facts.ownerPayout) });
  return {
    title,
    body: sentences(differenceInWords(facts), next),
    earnings,
    bill: billInMail(facts.bill),
  };
});

export async function announceChange(
  tx: Tx,
  booking: LockedBooking,
  change: Difference & { refund: Paise },
  now: Date,
) {
  const facts = {
    ...differenceFacts(booking, change, now),
    bill: billFacts(booking, now),
    refund: change.refund,
    balance: balanceFacts(booking, now),
    earnings: earningsFacts(booking, reckon(booking, now).ownerPayout),
  };
  for (const party of parties) {
    const words = bookingChanged({ ...facts, party });
    await tell(tx, booking, party, { ...words, type: "booking_changed" }, now);
  }
  await noteInThread(tx, booking, "changed", now);
}

const bookingChanged = noticeWords(
  "booking_changed",
  (facts: ChangeFacts & { refund: Paise; balance: BalanceFacts; earnings: EarningsFacts }) => {
    const { refund, balance, stay, party } = facts;
    const money = refund ? refundInWords(refund) : balanceInWords(balance, stay.today);
    return {
      title: t("Booking changed"),
      body: sentences(differenceInWords(facts), party === "guest" && money),
      earnings: earningsInWords(facts.earnings),
      bill: billInMail(facts.bill),
    };
  },
);

export async function announceEnding(
  tx: Tx,
  booking: LockedBooking,
  { status: was }: Change,
  ending: Exclude<ChangeEnding, "made">,
  now: Date,
) {
  // A booking that has ended says so itself, and the owner never hears of an unpaid change.
  if (booking.status !== "confirmed") return;
  const isUnpaid = was === "awaiting_payment";
  if (isUnpaid && ending === "withdrawn") return;

  const words = changeEnded({
    ending,
    stay: stayFacts(booking, now),
    bill: billFacts(booking, now),
  });
  for (const party of isUnpaid ? (["guest"] as const) : parties) {
    await tell(tx, booking, party, { ...words, type: `change_${ending}` }, now);
  }
}

const endings = translated(() => ({
  rejected: t("The change was rejected"),
  withdrawn: t("The change was withdrawn"),
  expired: t("The change ran out of time"),
  dropped: t("The change can't be made"),
}));

const changeEnded = noticeWords(
  "change_ended",
  ({ ending, stay, bill }: { ending: keyof typeof endings; stay: StayFacts; bill: BillFacts }) => ({
    title: endings[ending],
    body: sentences(stayInWords(stay), t("The booking stays as it was.")),
    bill: billInMail(bill),
  }),
);

const differenceFacts = (booking: LockedBooking, { before, after }: Difference, now: Date) => ({
  stay: stayFacts(booking, now),
  before: outlineOf(before),
  after: outlineOf(after),
});

const differenceInWords = ({ stay, before, after }: ChangeFacts) =>
  sentences(
    referenceInWords(stay),
    ...whatChanges({ before, after }, stay.today).map((row) =>
      t("{label}: {before} → {after}.", row),
    ),
  );
