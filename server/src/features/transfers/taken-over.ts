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

/** Razorpay has sent money that staff were about to pay by hand. */
export async function noteOvertaken<T extends Transfer>(locked: Locked<T>, attempt: Attempt) {
  const { kind, tx, now, transfer } = locked;
  if (!transfer.takenOverBy) return;
  await noteDifference(tx, `${kind.name}_overtaken`, asDifference(attempt), now);
  await tellOfNewAmount(locked, 0);
}
