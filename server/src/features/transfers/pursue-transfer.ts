import { after, hourMs } from "@amrai/core/dates";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { enqueue, nextPoll } from "../../platform/jobs";
import type { Job } from "../../platform/jobs";
import { GatewayRefusal, GatewaySetupFault, GatewayUnavailable } from "../../ports/gateway";
import {
  addAttempt,
  awaitsAnswerTo,
  hoursToLand,
  isLive,
  keyFrom,
  nextReceipt,
  updateAttempt,
} from "./attempts";
import type { Attempt } from "./attempts";
import { openCatchUps } from "./catch-ups";
import { closeUnsent, makeCurrent, markFailed, takeIn, withdrawRequest } from "./take-in";
import { lostByHandText, mayBePaidByHand } from "./taken-over";
import { updateTransfer, withTransfer } from "./transfer-kind";
import type { Locked, Transfer, TransferKind } from "./transfer-kind";

type Claim<T extends Transfer> = Omit<Locked<T>, "tx" | "now">;

/** The job that moves a refund or a payout on: claim, look, send, and take in the answer. */
export const pursuitOf = <T extends Transfer>(kind: TransferKind<T>): Job<{ id: string }> => ({
  name: `pursue-${kind.name}`,
  lane: "gateway",
  async run(deps, { id }) {
    const claimed = await withTransfer(kind, deps, id, claim);
    if (!claimed) return;
    try {
      await look(deps, claimed);
      if (!isLive(claimed.current)) await send(deps, claimed);
    } catch (error) {
      // An unanswered request may have gone through, so it keeps its key until the next check.
      if (!(error instanceof GatewayUnavailable)) throw error;
      if (error instanceof GatewaySetupFault) await noteSetupFault(deps, claimed, error);
    }
  },
});

export const queueTransfer = <T extends Transfer>(kind: TransferKind<T>, db: Db, id: string) =>
  enqueue(db, pursuitOf(kind), { id }, id);

export async function pursueNow<T extends Transfer>(locked: Locked<T>) {
  await updateTransfer(locked, { checkAt: locked.now });
  await queueTransfer(locked.kind, locked.tx, locked.transfer.id);
}

/** Moving the next check on keeps every other process off the transfer meanwhile. */
async function claim<T extends Transfer>(locked: Locked<T>): Promise<Claim<T> | undefined> {
  const { kind, tx, now, transfer, current } = locked;
  if (!transfer.checkAt || transfer.checkAt > now) return undefined;
  if ((await openCatchUps(tx, kind.name)).length > 0) return undefined;
  await updateTransfer(locked, { checkAt: nextPoll(current?.since ?? transfer.checkAt, now) });
  return locked;
}

/**
 * Takes in what has already left. Razorpay forgets a key after some days, and after a restore it
 * has attempts that we don't, so a receipt is used only once Razorpay has shown nothing under it.
 */
export async function look<T extends Transfer>(deps: Deps, claimed: Claim<T>) {
  const { kind, transfer, attempts, current } = claimed;
  const live = attempts.filter(isLive).flatMap(({ receipt }) => receipt ?? []);
  if (isLive(current)) return kind.look(deps, transfer, [...new Set(live)]);

  let looked: string | undefined;
  for (let next; (next = await nextReceipt(deps.db, transfer.key)) !== looked; looked = next) {
    await kind.look(deps, transfer, [next]);
  }
}

async function send<T extends Transfer>(deps: Deps, claimed: Claim<T>) {
  const { kind, transfer } = claimed;
  const onTransfer = <Result>(work: (locked: Locked<T>) => Promise<Result>) =>
    withTransfer(kind, deps, transfer.id, work);
  const request = await onTransfer((locked) => storeRequest(locked, claimed.current));
  if (!request) return;
  try {
    const record = await kind.send(deps, transfer, request);
    await onTransfer((locked) => takeIn(locked, record));
  } catch (error) {
    if (!(error instanceof GatewayRefusal)) throw error;
    await onTransfer((locked) => takeInRefusal(locked, request, error));
  }
}

type Request = NonNullable<Awaited<ReturnType<typeof storeRequest>>>;

/** Gives the request to send, with its attempt as it was before, or nothing if none may go now. */
async function storeRequest<T extends Transfer>(locked: Locked<T>, claimed: Attempt | undefined) {
  const { kind, tx, now, transfer, current } = locked;
  // Whatever has changed the transfer since the claim has also decided what happens next.
  if (!transfer.checkAt || current?.id !== claimed?.id || current?.status !== claimed?.status) {
    return undefined;
  }
  if (await mayBePaidByHand(locked)) {
    await postpone(locked);
    // As a failed one, it can be taken over and recorded as paid.
    await updateTransfer(locked, { status: kind.statuses.refused, failure: lostByHandText });
    return undefined;
  }
  if (await kind.obstacle(locked, "gateway")) return postpone(locked);

  const attempt = current?.status === "asked" ? current : await beginAttempt(locked);
  if (!attempt?.receipt || !attempt.idempotencyKey) return undefined;
  await updateAttempt(tx, attempt.id, { unansweredAt: now });
  return { ...attempt, receipt: attempt.receipt, idempotencyKey: attempt.idempotencyKey };
}

async function postpone<T extends Transfer>(locked: Locked<T>): Promise<undefined> {
  await withdrawRequest(locked);
  await updateTransfer(locked, { checkAt: after(locked.now, hourMs) });
}

async function beginAttempt<T extends Transfer>(locked: Locked<T>) {
  const { kind, tx, now, transfer, attempts } = locked;
  const amount = (await kind.finalAmount?.(locked)) ?? transfer.amount;
  if (amount === 0) {
    await closeUnsent(locked);
    return undefined;
  }

  const tries = transfer.attempts + 1;
  const receipt = await nextReceipt(tx, transfer.key);
  const sealedBank = await kind.sealedBank?.(locked);
  // A refusal left nothing at Razorpay to keep an id of, so its row serves again.
  const refused = attempts.find((it) => it.receipt === receipt);
  // Razorpay carries out one request for each key, so an unanswered request keeps its key through
  // its retries. One for another amount, way or account needs a new key, and must wait.
  const digest = keyFrom(
    receipt,
    amount,
    Number(transfer.fallback),
    sealedBank?.toString("hex") ?? "",
  );
  const isRepeat = refused && awaitsAnswerTo(refused, digest, now);
  if (!isRepeat && hoursToLand(attempts, now) > 0) return postpone(locked);

  const asked = {
    way: "gateway",
    status: "asked",
    since: now,
    amount,
    receipt,
    sealedBank,
    trouble: null,
    ...(!isRepeat && { idempotencyKey: digest + tries.toString(36), unansweredAt: null }),
  } as const;
  const attempt = await (refused
    ? updateAttempt(tx, refused.id, asked)
    : addAttempt(tx, transfer, asked));
  await makeCurrent(tx, attempt);
  await updateTransfer(locked, {
    status: kind.statuses.asked,
    attempts: tries,
    checkAt: nextPoll(now, now),
  });
  return attempt;
}

async function takeInRefusal<T extends Transfer>(
  locked: Locked<T>,
  { idempotencyKey, unansweredAt }: Request,
  { reason, message }: GatewayRefusal,
) {
  const { tx, now, current } = locked;
  if (current?.status !== "asked" || current.idempotencyKey !== idempotencyKey) return;
  // This request was answered, but an earlier one under the same key may still land.
  const refused = { status: "refused", since: now, unansweredAt, sealedBank: null } as const;
  const attempt = await updateAttempt(tx, current.id, { ...refused, trouble: reason });
  await markFailed(locked, attempt, message);
}

/** It shows on the staff's list. The transfer has not failed, so its payee is told nothing. */
function noteSetupFault<T extends Transfer>(deps: Deps, claimed: Claim<T>, fault: Error) {
  return withTransfer(claimed.kind, deps, claimed.transfer.id, async (locked) => {
    if (isLive(locked.current) || locked.transfer.amount === 0) return;
    await updateTransfer(locked, { failure: `Our own set-up is at fault. ${fault.message}` });
  });
}
