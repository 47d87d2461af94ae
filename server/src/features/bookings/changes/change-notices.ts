import { reckon } from "@amrai/core/bill";
import { reckonChange } from "@amrai/core/changes";
import type { ChangeEnding } from "@amrai/core/changes";
import { dateInIndia } from "@amrai/core/dates";
import type { Party } from "@amrai/core/lifecycle";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { outlineOf, showChange, whatChanges } from "@amrai/core/show-change";
import { formatInstant } from "@amrai/core/wording";
import type { Tx } from "../../../platform/database";
import { noteInThread } from "../../threads/booking-events";
import type { LockedBooking } from "../booking-rows";
import { balanceInWords, billInMail, earningsInWords, stayInWords, tell } from "../notices";
import type { Change } from "./change-rows";

type Difference = Pick<Change, "before" | "after">;

const parties = ["guest", "owner"] as const;

/** Tells both sides of a change that now awaits an answer, with the bill as it would be. */
export async function announceProposal(
  tx: Tx,
  booking: LockedBooking,
  change: Difference & Pick<Change, "proposedBy" | "expiresAt" | "createdAt">,
  now: Date,
) {
  const { proposedBy, expiresAt } = change;
  const deadline = formatInstant(expiresAt, dateInIndia(now));
  const { bill, payNow } = reckonChange(booking, change.after, change.createdAt);
  const proposed = { ...bill, paid: bill.paid + (proposedBy === "guest" ? payNow : 0) };
  const { ownerPayout, afterGst } = showChange(booking, change.after, change.createdAt);
  const earnings = afterGst
    ? `After GST or TCS you would get ${formatRupees(afterGst.after)}, in place of ${formatRupees(afterGst.before)}.`
    : `You would earn ${formatRupees(ownerPayout)}.`;
  const asked = { guest: "The owner proposes a change", owner: "A guest asks for a change" };

  for (const party of parties) {
    const [title, next] =
      party === proposedBy
        ? ["Change proposed", `Unless it is accepted by ${deadline}, the booking stays as it is.`]
        : [asked[party], `Answer by ${deadline}.`];
    const body = `${differenceInWords(booking, change, now)} ${next}`;
    const notice = { type: "change_proposed", title, body, bill: billInMail(proposed, now) };
    await tell(tx, booking, party, { ...notice, earnings }, now);
  }
  await noteInThread(tx, booking, "change_proposed", now);
}

export async function announceChange(
  tx: Tx,
  booking: LockedBooking,
  change: Difference & { refund: Paise },
  now: Date,
) {
  const money: Record<Party, string | undefined> = {
    guest: change.refund
      ? `We are refunding ${formatRupees(change.refund)}.`
      : balanceInWords(booking, now),
    owner: undefined,
  };
  for (const party of parties) {
    const notice = {
      type: "booking_changed",
      title: "Booking changed",
      body: [differenceInWords(booking, change, now), money[party]].join(" ").trim(),
      earnings: earningsInWords(booking, reckon(booking, now).ownerPayout),
      bill: billInMail(booking, now),
    };
    await tell(tx, booking, party, notice, now);
  }
  await noteInThread(tx, booking, "changed", now);
}

const endings = {
  rejected: "The change was declined",
  withdrawn: "The change was withdrawn",
  expired: "The change ran out of time",
  dropped: "The change can't be made",
};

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

  const body = `${stayInWords(booking, dateInIndia(now))}. The booking stays as it was.`;
  for (const party of isUnpaid ? (["guest"] as const) : parties) {
    const notice = { type: `change_${ending}`, title: endings[ending], body };
    await tell(tx, booking, party, { ...notice, bill: billInMail(booking, now) }, now);
  }
}

function differenceInWords(booking: LockedBooking, { before, after }: Difference, now: Date) {
  const rows = whatChanges(
    { before: outlineOf(before), after: outlineOf(after) },
    dateInIndia(now),
  );
  const sentences = rows.map((row) => `${row.label}: ${row.before} → ${row.after}.`);
  return [`${booking.propertyName}, booking ${booking.reference}.`, ...sentences].join(" ");
}
