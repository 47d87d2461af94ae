import { after, dayMs, hourMs } from "@amrai/core/dates";
import type { EntryKind } from "@amrai/core/ledger";
import type { Db, Tx } from "../../platform/database";
import { nextPoll } from "../../platform/jobs";
import { postEntry } from "../ledger/post-entry";
import { addAttempt, isLive, keyIn, updateAttempt } from "./attempts";
import type { Attempt } from "./attempts";
import { noteOvertaken } from "./taken-over";
import { updateTransfer } from "./transfer-kind";
import type { GatewayRecord, Locked, Transfer, TransferKind } from "./transfer-kind";

/** The transfer that a record of Razorpay's belongs to: by its id, or else by its receipt. */
export async function transferOf<T extends Transfer>(
  kind: TransferKind<T>,
  db: Db,
  { id, receipt }: GatewayRecord,
) {
  const known = await db
    .selectFrom("transferAttempts")
    .select(["transferId as id", "amount"])
    .where("gatewayId", "=", id)
    .executeTakeFirst();
  if (known) return { ...known, isKnown: true };
  const named = await db
    .selectFrom(`${kind.name}s`)
    .select(["id", "amount"])
    .where("key", "=", keyIn(receipt) ?? "")
    .executeTakeFirst();
  return named && { ...named, isKnown: false };
}

/** Takes in what Razorpay says of one attempt, however often and in whatever order it says it. */
export async function takeIn<T extends Transfer>(
  locked: Locked<T>,
  record: GatewayRecord,
  way: Attempt["way"] = "gateway",
) {
  const { tx, now, transfer, attempts } = locked;
  const { id: gatewayId, receipt, status, trouble } = record;
  const before =
    attempts.find((it) => it.gatewayId === gatewayId) ??
    attempts.find((it) => !it.gatewayId && receipt && it.receipt === receipt);
  if (before && stages[status] < stages[before.status]) return;
  if (before && stages[before.status] === stages.failed) return;

  const facts = {
    gatewayId,
    status,
    trouble,
    amount: before?.gatewayId ? before.amount : record.amount,
    since: before?.status === status ? before.since : now,
    bankReference: record.bankReference ?? before?.bankReference,
    sealedBank: null,
  };
  const attempt = await (before
    ? updateAttempt(tx, before.id, facts)
    : addAttempt(tx, transfer, { ...facts, way, receipt }));
  await follow(locked, attempt, before?.status === "paid", record.failure);
}

/** An attempt only moves on, so a record from an earlier stage is out of date. */
const stages = { asked: 0, refused: 0, under_way: 1, paid: 2, failed: 3, returned: 3 };

async function follow<T extends Transfer>(
  locked: Locked<T>,
  attempt: Attempt,
  wasPaid: boolean,
  failure: string | null,
) {
  const { kind, current } = locked;
  const isPaid = attempt.status === "paid";
  // A request can land after we gave it up. It stands in for the transfer if it is further on.
  const overtakes = isLive(current) ? isPaid && current?.status !== "paid" : isLive(attempt);
  const counts = attempt.isCurrent || overtakes;
  if (isPaid !== wasPaid) {
    const paid = attempt.way === "dispute" ? "dispute_lost" : kind.entries.paid;
    await post(
      locked,
      wasPaid ? kind.entries.returned : counts ? paid : kind.entries.repeated,
      attempt,
    );
  }

  if (!counts) {
    if (isPaid && !wasPaid) await kind.onRepeat?.(locked, attempt);
    if (wasPaid && !isPaid) await kind.onRepeatUndone?.(locked, attempt);
  } else if (isLive(attempt)) {
    if (!isLive(current)) await noteOvertaken(locked, attempt);
    await markLive(locked, attempt);
    if (isPaid && !wasPaid) await kind.onPaid(locked, attempt);
  } else {
    await markFailed(locked, attempt, failure);
  }
  if (isPaid !== wasPaid) await kind.onMoneyMoved?.(locked);
}

/** Staff have paid from the bank, so this is recorded whatever Razorpay has done meanwhile. */
export async function takeInPaymentByHand<T extends Transfer>(
  locked: Locked<T>,
  payment: Pick<Attempt, "amount" | "bankReference">,
) {
  const { kind, tx, now, transfer, current } = locked;
  const paid = { ...payment, way: "hand", status: "paid", since: now } as const;
  const attempt = await addAttempt(tx, transfer, paid);
  await post(locked, kind.entries.byHand, attempt);
  await markLive(locked, attempt);
  await kind.onPaid(locked, attempt);
  if (current?.status === "paid") await kind.onRepeat?.(locked, current);
  await kind.onMoneyMoved?.(locked);
}

async function markLive<T extends Transfer>(locked: Locked<T>, attempt: Attempt) {
  const { kind, tx, now, transfer } = locked;
  const { status, since, amount, bankReference } = attempt;
  if (!attempt.isCurrent) await makeCurrent(tx, attempt);
  if (amount !== transfer.amount) await kind.onOtherAmount?.(locked, amount);

  const mayComeBack = attempt.way === "gateway" && now < after(since, kind.watchDays * dayMs);
  const progress =
    status === "paid"
      ? { paidAt: since, failure: null, checkAt: mayComeBack ? after(now, dayMs) : null }
      : { paidAt: null, checkAt: nextPoll(since, now) };
  await updateTransfer(locked, { ...progress, status: kind.statuses[status], bankReference });
}

const waits = { in_an_hour: hourMs, in_a_day: dayMs, by_fallback: 0 };

/** The current attempt has ended with the money still ours. */
export async function markFailed<T extends Transfer>(
  locked: Locked<T>,
  attempt: Attempt,
  failure: string | null,
) {
  const { kind, now, transfer, attempts } = locked;
  const repeat = attempts.find((it) => it.id !== attempt.id && isLive(it) && it.sentBack === 0);
  if (repeat) {
    if (repeat.status === "paid") await kind.onRepeatUndone?.(locked, repeat);
    return markLive(locked, repeat);
  }
  if (transfer.amount === 0) return closeUnsent(locked);

  const next = await kind.onFailed(locked, attempt);
  const waitsForStaff = next === "when_staff_say" || transfer.takenOverBy !== null;
  await updateTransfer(locked, {
    status: kind.statuses[attempt.status],
    failure,
    fallback: transfer.fallback || next === "by_fallback",
    checkAt: waitsForStaff ? null : after(now, waits[next]),
    bankReference: null,
    paidAt: null,
  });
}

/** Ends a transfer of which nothing is left to send. */
export const closeUnsent = <T extends Transfer>(locked: Locked<T>) =>
  updateTransfer(locked, {
    status: locked.kind.statuses.paid,
    paidAt: locked.now,
    failure: null,
    takenOverBy: null,
    checkAt: null,
  });

/** Stops repeating an unanswered request. If it lands all the same, its receipt finds it. */
export async function withdrawRequest<T extends Transfer>(locked: Locked<T>) {
  const { kind, tx, now, current } = locked;
  if (current?.status !== "asked") return;
  const withdrawn = { status: "refused", since: now, isCurrent: false, sealedBank: null } as const;
  await updateAttempt(tx, current.id, withdrawn);
  await updateTransfer(locked, { status: kind.statuses.none });
}

export async function makeCurrent(tx: Tx, { id, transferId }: Attempt) {
  await tx
    .updateTable("transferAttempts")
    .set((eb) => ({ isCurrent: eb("id", "=", id).$castTo<boolean>() }))
    .where("transferId", "=", transferId)
    .execute();
}

function post<T extends Transfer & { ownerId?: string }>(
  { tx, now, transfer }: Locked<T>,
  kind: EntryKind,
  { amount, gatewayId, bankReference }: Attempt,
) {
  const { id, bookingId, ownerId } = transfer;
  const sourceId = gatewayId ?? id;
  return postEntry(tx, { kind, amount, bookingId, ownerId, sourceId, bankReference }, now);
}
