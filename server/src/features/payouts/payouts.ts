import { payoutStopTexts, reversibleDays } from "@amrai/core/payouts";
import type { Deps } from "../../platform/deps";
import type { GatewayPayout } from "../../ports/payouts";
import { openBank } from "../kyc/bank-details";
import { noteDifference } from "../ledger/differences";
import { postOnce } from "../ledger/post-entry";
import { lockProperty } from "../listings/lock-property";
import { lookAtRefundsOf } from "../payments/refunds";
import { asDifference, isLive } from "../transfers/attempts";
import type { Attempt } from "../transfers/attempts";
import { takeIn, transferOf } from "../transfers/take-in";
import { lockTransfer, withTransfer } from "../transfers/transfer-kind";
import type { GatewayRecord, Locked, NextTry, TransferKind } from "../transfers/transfer-kind";
import { addToDebt, netOfDebt } from "./debts";
import { tellOwner } from "./notices";
import { bookingIdIn, insertPayout, isUnsent, lockPayout } from "./payout-rows";
import { ownPayoutOf, updatePayout } from "./payout-rows";
import type { Payout } from "./payout-rows";
import { isUnbanked, payoutStops, unbankedText } from "./stops";

/** After these, it is tried daily: a closed account does not mend within the hour. */
const hourlyTries = 3;

/** A payout, as the transfer driver needs it described. */
export const payouts: TransferKind<Payout> = {
  name: "payout",
  statuses: {
    none: "scheduled",
    asked: "processing",
    under_way: "processing",
    paid: "paid",
    refused: "failed",
    failed: "failed",
    returned: "reversed",
  },
  entries: {
    paid: "payout",
    repeated: "payout_repeated",
    byHand: "payout_by_hand",
    returned: "payout_reversed",
  },
  watchDays: reversibleDays,
  sentCode: "already_sent",
  lock: lockPayout,

  async look(deps, payout, references) {
    if (isUnsent(payout)) await lookAtRefundsOfBooking(deps, payout.bookingId);
    for (const reference of references) {
      for (const made of await deps.payouts.findPayouts(reference)) await notePayout(deps, made);
    }
  },

  async obstacle({ tx, transfer }, way) {
    const { stops, unbanked } = await tx
      .selectFrom("payouts")
      .select([payoutStops.as("stops"), isUnbanked.as("unbanked")])
      .where("id", "=", transfer.id)
      .executeTakeFirstOrThrow();
    if (stops[0]) return payoutStopTexts[stops[0]];
    return unbanked && way === "gateway" ? unbankedText : undefined;
  },

  async finalAmount({ tx, now, transfer }) {
    const amount = netOfDebt(transfer.amount, await addToDebt(tx, transfer, 0, now));
    const taken = transfer.amount - amount;
    await addToDebt(tx, transfer, -taken, now);
    await updatePayout(tx, transfer.id, { amount, deducted: transfer.deducted + taken });
    return amount;
  },

  async sealedBank({ tx, transfer }) {
    const { sealedBank } = await tx
      .selectFrom("kyc")
      .select("sealedBank")
      .where("userId", "=", transfer.ownerId)
      .where("status", "=", "verified")
      .executeTakeFirstOrThrow();
    return sealedBank;
  },

  async send(deps, { fallback }, { amount, receipt: reference, idempotencyKey, sealedBank }) {
    if (!sealedBank) throw new Error("A payout's request names no bank account.");
    const { holder, accountNumber: number, ifsc } = openBank(deps.vault, sealedBank);
    const request = { amount, reference, idempotencyKey, account: { holder, number, ifsc } };
    return recordOf(await deps.payouts.createPayout({ ...request, avoidImps: fallback }));
  },

  // A refund can lower a payout after its request was sent or staff began to pay it. The owner
  // then gets the earlier amount, and owes us the difference.
  async onOtherAmount({ tx, now, transfer }, amount) {
    await updatePayout(tx, transfer.id, { amount });
    await addToDebt(tx, transfer, amount - transfer.amount, now);
  },

  onPaid: (locked, attempt) => tellOwner(locked, "payout_paid", attempt),
  onFailed: decideNextTry,

  async onRepeat(locked, attempt) {
    await addToDebt(locked.tx, locked.transfer, attempt.amount, locked.now);
    await noteDifference(locked.tx, "payout_repeated", asDifference(attempt), locked.now);
    await tellOwner(locked, "payout_repeated", attempt);
  },

  async onRepeatUndone(locked, attempt) {
    await addToDebt(locked.tx, locked.transfer, -attempt.amount, locked.now);
    await noteDifference(locked.tx, "repeat_reversed", asDifference(attempt), locked.now);
  },
};

/** Takes in what RazorpayX says of a payout, however often. False if the payout is none of ours. */
export async function notePayout(deps: Deps, made: GatewayPayout): Promise<boolean> {
  const { id: sourceId, amount, bankReference } = made;
  if (made.collectsFees) {
    const fees = { kind: "payout_fees", amount, bookingId: null, sourceId, bankReference } as const;
    if (made.status === "paid") await postOnce(deps.db, fees, deps.clock.now());
    return true;
  }
  const record = recordOf(made);
  const payout = await transferOf(payouts, deps.db, record);
  if (!payout) return isLive(record) && noteForgottenPayout(deps, record);
  await withTransfer(payouts, deps, payout.id, (locked) => takeIn(locked, record));
  return true;
}

/**
 * After a restore, RazorpayX can have paid for a stay that our records have yet to share out. The
 * owner then owes us that money until the stay earns it.
 */
async function noteForgottenPayout({ db, clock }: Deps, record: GatewayRecord) {
  const bookingId = bookingIdIn(record.receipt);
  if (!bookingId) return false;
  const booking = await db
    .selectFrom("bookings")
    .select(["ownerId", "propertyId"])
    .where("id", "=", bookingId)
    .executeTakeFirst();
  if (!booking) return false;

  await db.transaction().execute(async (tx) => {
    await lockProperty(tx, booking.propertyId);
    const now = clock.now();
    const unearned = { bookingId, ownerId: booking.ownerId, share: 0, amount: 0, checkAt: null };
    const id = (await ownPayoutOf(tx, bookingId)) ?? (await insertPayout(tx, unearned, now));
    const locked = await lockTransfer(payouts, tx, id, now);
    if (locked) await takeIn(locked, record);
  });
  return true;
}

/** A refund from Razorpay's dashboard holds the payout, even if its webhook never came. */
async function lookAtRefundsOfBooking(deps: Deps, bookingId: string) {
  const paid = deps.db.selectFrom("payments").select("id").where("bookingId", "=", bookingId);
  for (const { id } of await paid.orderBy("id").execute()) await lookAtRefundsOf(deps, id);
}

function recordOf(made: GatewayPayout): GatewayRecord {
  const statuses = {
    processing: "under_way",
    paid: "paid",
    failed: "failed",
    reversed: "returned",
  } as const;
  return {
    ...made,
    receipt: made.reference,
    status: statuses[made.status],
    trouble: made.failure ?? made.waitingFor,
    failure: made.failureReason,
  };
}

async function decideNextTry(locked: Locked<Payout>, attempt: Attempt): Promise<NextTry> {
  const { tx, transfer, current } = locked;
  const { trouble } = attempt;
  if (trouble === "no_imps" && !transfer.fallback) return "by_fallback";
  // A person stopped it in RazorpayX's dashboard, so only a person starts it again.
  if (trouble === "stopped") await updatePayout(tx, transfer.id, { held: true });

  if (trouble === "bank_details" && (current?.status === "paid" || !(await wasTold(locked)))) {
    await tellOwner(locked, "payout_failed", attempt);
  } else if (current?.status === "paid") {
    await tellOwner(locked, "payout_returned", attempt);
  }
  return transfer.attempts < hourlyTries ? "in_an_hour" : "in_a_day";
}

/** An owner is asked to check their bank details once for a payout, and not at every retry. */
function wasTold({ tx, transfer }: Locked<Payout>) {
  return tx
    .selectFrom("notifications")
    .select("id")
    .where("userId", "=", transfer.ownerId)
    .where("bookingId", "=", transfer.bookingId)
    .where("type", "=", "payout_failed")
    .executeTakeFirst();
}
