import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { noteDifference } from "../ledger/differences";
import { notify } from "../notifications/notify";
import { noticeWords } from "../notifications/wording";
import { asDifference } from "./attempts";
import type { Attempt } from "./attempts";
import type { Locked, Transfer } from "./transfer-kind";

/** Whoever has taken a transfer over may be at a bank's form, so they hear of each change to it. */
export async function tellOfNewAmount<T extends Transfer>(locked: Locked<T>, amount: Paise) {
  const { kind, tx, now, transfer } = locked;
  if (!transfer.takenOverBy) return;
  const notice = {
    type: "taken_over_changed",
    ...takenOverChanged({ kind: kind.name, before: transfer.amount, amount }),
    link: transfer.bookingId ? `/staff?open=${transfer.bookingId}` : "/staff",
  };
  await notify(tx, { ...notice, userId: transfer.takenOverBy, email: "always" }, now);
}

const takenOverChanged = noticeWords(
  "taken_over_changed",
  ({ kind, before, amount }: { kind: string; before: Paise; amount: Paise }) => {
    const what = `the ${kind} of ${formatRupees(before)}`;
    return {
      title:
        amount === 0 ? `Do not pay ${what}` : `Pay ${formatRupees(amount)} in place of ${what}`,
      body: "If you have already paid it, record the amount that you paid on the booking's case.",
    };
  },
);

/**
 * A restore has lost something that staff did at the bank for this booking, or for this owner, and
 * they have yet to put the books right. Until then, only they know whether the money is still owed.
 */
export async function mayBePaidByHand<T extends Transfer & { ownerId?: string }>({
  tx,
  transfer: { bookingId, ownerId },
}: Locked<T>) {
  const lost = await tx
    .selectFrom("differences")
    .leftJoin("bookings", "bookings.id", "differences.bookingId")
    .select(["bookingId", "ownerId"])
    .where("kind", "in", ["takeover_lost", "bank_entry_lost"])
    .where("closedAt", "is", null)
    .execute();
  return lost.some((each) => each.bookingId === bookingId || each.ownerId === ownerId);
}

export const lostByHandText = "A restore lost what staff did at the bank, which may have paid it.";

/** Razorpay has sent money that staff were about to pay by hand. */
export async function noteOvertaken<T extends Transfer>(locked: Locked<T>, attempt: Attempt) {
  const { kind, tx, now, transfer } = locked;
  if (!transfer.takenOverBy) return;
  await noteDifference(tx, `${kind.name}_overtaken`, asDifference(attempt), now);
  await tellOfNewAmount(locked, 0);
}
