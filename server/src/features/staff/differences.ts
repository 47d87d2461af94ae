import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { logOnBooking } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { markExplained } from "../ledger/differences";
import type { DifferenceKind } from "../ledger/tables";
import { attentionSource } from "./attention-source";
import { actionsOn } from "./open-actions";

const doNotPay = "Do not pay it by hand. If you already have, record it as paid.";
const alreadyRecorded = "The nightly check found it, and it is in the ledger now.";

const wording: Record<DifferenceKind, [title: string, ...advice: string[]]> = {
  payment_missed: ["Razorpay did not tell us of a payment", alreadyRecorded],
  payment_unknown: ["Razorpay does not show a payment in our ledger"],
  payment_amount: ["A payment's amount differs at Razorpay"],
  refund_foreign: ["Razorpay made a refund that we did not ask for"],
  refund_unknown: ["Razorpay does not show a refund in our ledger"],
  refund_amount: ["A refund's amount differs at Razorpay"],
  refund_overtaken: ["Razorpay sent a refund after it was taken over", doNotPay],
  refund_repeated: ["A refund was paid twice", "Ask the guest to send the extra amount back."],
  payout_foreign: ["Razorpay made a payout that we did not ask for"],
  payout_unknown: ["Razorpay does not show a payout in our ledger"],
  payout_amount: ["A payout's amount differs at Razorpay"],
  payout_overtaken: ["Razorpay sent a payout after it was taken over", doNotPay],
  payout_repeated: ["A payout was made twice", "It comes out of the owner's next payouts."],
  takeover_lost: [
    "A restore lost the takeover of a refund or payout",
    "If it was paid, take it over and record that before you explain this. The booking's money waits until then.",
  ],
  bank_entry_lost: [
    "A restore lost a payment through our bank",
    "Record it again before you explain this. The money of any booking that it concerns waits until then.",
  ],
  adjustment: [
    "Razorpay adjusted our balance",
    "The ledger does not have it. Once you know what it is for, post a correction.",
  ],
  repeat_reversed: [
    "A bank returned a payout that was made twice",
    "Whatever was already taken back is sent to the owner again.",
  ],
  reversal_missed: ["Razorpay did not tell us of a returned payout", alreadyRecorded],
};

export const openDifferences = attentionSource({
  select: (db) =>
    db
      .selectFrom("differences as d")
      .leftJoin("transferAttempts as a", "a.gatewayId", "d.gatewayId")
      .leftJoin("refunds as r", (join) =>
        join.onRef("r.id", "=", "a.transferId").on("r.takenOverBy", "is not", null),
      )
      .leftJoin("payouts as p", (join) =>
        join.onRef("p.id", "=", "a.transferId").on("p.takenOverBy", "is not", null),
      )
      .select(["d.id", "d.amount", "d.kind", "d.gatewayId", "d.bookingId"])
      .select(["r.id as refundTakenOver", "p.id as payoutTakenOver"])
      // What staff took over can differ from what Razorpay went on to send.
      .select((eb) =>
        eb.fn.coalesce("r.takenOverAmount", "p.takenOverAmount").as("amountTakenOver"),
      )
      .where("closedAt", "is", null),
  orderBy: ["foundAt", "d.id"],
  present: ({ refundTakenOver, payoutTakenOver, amountTakenOver: amount, ...difference }) => {
    const [title, ...advice] = wording[difference.kind];
    return {
      ...difference,
      kind: "difference",
      title,
      details: [...advice, whereToLook(difference)],
      actions: [
        ...(difference.kind === "refund_repeated"
          ? actionsOn(difference, "recordGuestRepayment")
          : []),
        ...actionsOn(difference, "closeDifference"),
        ...(refundTakenOver ? actionsOn({ id: refundTakenOver, amount }, "settleRefund") : []),
        ...(payoutTakenOver ? actionsOn({ id: payoutTakenOver, amount }, "settlePayout") : []),
      ],
    };
  },
});

function whereToLook({ kind, gatewayId }: { kind: DifferenceKind; gatewayId: string }) {
  if (kind === "takeover_lost") return "Look for the amount in the bank's statement.";
  const books = kind === "bank_entry_lost" ? "the bank's statement" : "Razorpay's dashboard";
  return `Look up ${gatewayId} in ${books}.`;
}

export function closeDifference({ db, clock }: Deps, { id, ...who }: StaffRequest) {
  return db.transaction().execute(async (tx) => {
    const now = clock.now();
    const closed = await markExplained(tx, id, now);
    if (!closed) throw notFound("difference");
    const action = "Explained a difference with Razorpay";
    await logOnBooking(tx, { ...who, action, subjectId: closed.bookingId ?? id }, now);
  });
}
