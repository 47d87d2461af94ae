import { leastRefund } from "@amrai/core/divide-refund";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { GatewayRefund } from "../../ports/payments";
import { setDifference } from "../ledger/differences";
import { postEntry } from "../ledger/post-entry";
import { notify } from "../notifications/notify";
import type { Worded } from "../notifications/wording";
import { asDifference, attemptsOf, isLive } from "../transfers/attempts";
import type { Attempt } from "../transfers/attempts";
import { takeIn, transferOf } from "../transfers/take-in";
import { withTransfer } from "../transfers/transfer-kind";
import type { GatewayRecord, Locked, NextTry, TransferKind } from "../transfers/transfer-kind";
import { chargeOfOrder } from "./charges";
import { tellFriend } from "./friends";
import { unlessRefused } from "./gateway-failures";
import { lockPayment, recordOutsideRefund } from "./outside-refunds";
import { isTooOldToRefund } from "./refund-age";
import { refundDone, refundNeedsAccount, refundReturned } from "./refund-notices";
import { refundObstacles, whyRefundsWait } from "./refund-obstacles";
import { lockRefund } from "./refund-rows";
import type { Refund } from "./refund-rows";

/** A bank that has sent a refund back for this many hours running will not take it that way. */
const mostTries = 24;

/** A refund, as the transfer driver needs it described. */
export const refunds: TransferKind<Refund> = {
  name: "refund",
  statuses: {
    none: "pending",
    asked: "pending",
    under_way: "pending",
    paid: "done",
    refused: "failed",
    failed: "failed",
    returned: "failed",
  },
  entries: {
    paid: "refund_paid",
    repeated: "refund_repeated",
    byHand: "refund_by_hand",
    returned: "refund_returned",
  },
  watchDays: 10,
  sentCode: "not_failed",
  lock: lockRefund,
  look: (deps, { paymentId }) => lookAtRefundsOf(deps, paymentId),

  async obstacle({ tx, transfer }) {
    const { why } = await tx
      .selectNoFrom(whyRefundsWait(transfer.paymentId).as("why"))
      .executeTakeFirstOrThrow();
    return why ? refundObstacles[why] : undefined;
  },

  /** Razorpay refuses under ₹1 however often it is asked, so such a refund ends unsent. */
  async finalAmount({ tx, now, transfer: { id, amount, bookingId } }) {
    if (amount >= leastRefund) return amount;
    await postEntry(tx, { kind: "refund_too_small", amount, bookingId, sourceId: id }, now);
    return 0;
  },

  async send({ payments }, { paymentId, fallback }, { amount, receipt, idempotencyKey }) {
    const request = { paymentId, amount, receipt, idempotencyKey, instant: fallback };
    return recordOf(await payments.createRefund(request));
  },

  async onPaid(locked, attempt) {
    if (attempt.way === "dispute") return;
    await tellPayer(locked, "refund_done", refundDone({ amount: attempt.amount }));
  },

  onFailed: decideNextTry,
  onMoneyMoved: listOverpayments,
};

/** Takes in every refund that Razorpay has of a payment, whoever made it. */
export async function lookAtRefundsOf(deps: Deps, paymentId: string) {
  const newestFirst = await deps.payments.paymentRefunds(paymentId).catch(unlessRefused);
  for (const made of newestFirst?.toReversed() ?? []) await noteRefund(deps, made);
}

/** Takes in what Razorpay says of a refund, however often. False if its payment is none of ours. */
export async function noteRefund(deps: Deps, made: GatewayRefund): Promise<boolean> {
  const { db, clock } = deps;
  const record = recordOf(made);
  const id = await refundOf(db, record);
  if (id) {
    await withTransfer(refunds, deps, id, (locked) => takeIn(locked, record));
    return true;
  }
  return db.transaction().execute(async (tx) => {
    const payment = await lockPayment(tx, made.paymentId);
    if (payment && isLive(record) && !(await refundOf(tx, record))) {
      await recordOutsideRefund(refunds, tx, { payment, record, cause: "outside" }, clock.now());
    }
    return payment !== undefined;
  });
}

/** After a restore, a receipt of ours can name less than we now owe. That pays only a part. */
async function refundOf(db: Db, record: GatewayRecord) {
  const refund = await transferOf(refunds, db, record);
  return refund && (refund.isKnown || refund.amount <= record.amount) ? refund.id : undefined;
}

function recordOf(made: GatewayRefund): GatewayRecord {
  const statuses = { pending: "under_way", processed: "paid", failed: "failed" } as const;
  // Not translated: it is stored for staff.
  const failure = made.status === "failed" ? "The bank did not accept it." : null;
  return { ...made, status: statuses[made.status], trouble: null, failure };
}

async function decideNextTry(locked: Locked<Refund>, attempt: Attempt): Promise<NextTry> {
  const { transfer, current, now } = locked;
  const { amount } = transfer;
  if (current?.status === "paid") {
    await tellPayer(locked, "refund_returned", refundReturned({ amount }));
  }

  const bankWillNotTakeIt =
    attempt.status === "failed" &&
    (transfer.attempts >= mostTries || isTooOldToRefund(transfer.capturedAt, now));
  if (!transfer.fallback) {
    return bankWillNotTakeIt || attempt.trouble === "too_old" ? "by_fallback" : "in_an_hour";
  }
  if (attempt.trouble === "low_balance") return "in_an_hour";

  // Of a friend who paid a share, we have an email and no phone number.
  const willCall = Boolean(transfer.payerId);
  await tellPayer(locked, "refund_needs_account", refundNeedsAccount({ amount, willCall }));
  return "when_staff_say";
}

/** Keeps on the staff's list whatever a guest has been paid beyond a refund, and not sent back. */
export async function listOverpayments({ tx, now, transfer }: Locked<Refund>) {
  for (const attempt of await attemptsOf(tx, transfer.id)) {
    const { status, isCurrent, amount, sentBack } = attempt;
    const extra = status === "paid" ? amount - sentBack - (isCurrent ? transfer.amount : 0) : 0;
    const owed = { ...asDifference(attempt), amount: Math.max(0, extra) };
    await setDifference(tx, "refund_repeated", owed, now);
  }
}

async function tellPayer(locked: Locked<Refund>, type: string, words: Worded) {
  const { bookingId, payerId, orderId } = locked.transfer;
  const friendId = payerId ? null : (await chargeOfOrder(locked.tx, orderId))?.friendId;
  if (friendId) return tellFriend(locked.tx, friendId, words);
  if (!bookingId || !payerId) return;
  const about = { userId: payerId, bookingId, link: `/trips/${bookingId}`, email: true };
  await notify(locked.tx, { ...about, ...words, type }, locked.now);
}
