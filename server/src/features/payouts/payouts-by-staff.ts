import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, notFound } from "../../platform/errors";
import { logOnBooking } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { ensureNothingMayLand, paidByHand } from "../payments/attempts";
import { askAgainLater } from "../payments/gateway-failures";
import { markPaid, notePayout } from "./payout-outcomes";
import { isUnsent, lockPayout, updatePayout } from "./payout-rows";
import type { Payout } from "./payout-rows";
import { queuePayout } from "./pursue-payout";
import { chargeRepeat } from "./repeated-payouts";

export function holdPayout(deps: Deps, request: StaffRequest) {
  return actOnPayout(deps, request, "Held the payout", async (tx, payout) => {
    ensureUnsent(payout);
    await updatePayout(tx, payout.id, { held: true });
  });
}

export function releasePayout(deps: Deps, request: StaffRequest) {
  return actOnPayout(deps, request, "Released the payout", async (tx, payout, now) => {
    ensureUnsent(payout);
    if (!payout.held) throw conflict("not_held", "This payout is not held.");
    await updatePayout(tx, payout.id, { held: false });
    if (!payout.takenOverBy) await sendNow(tx, payout, now);
  });
}

/** Tries again now. It also hands a payout that was taken over back to the retries. */
export function retryPayout(deps: Deps, request: StaffRequest) {
  return actOnPayout(deps, request, "Retried the payout", async (tx, payout, now) => {
    ensureFailed(payout, now);
    await sendNow(tx, payout, now);
  });
}

/** Stops the retries, so that paying by hand can't pay twice. */
export async function takeOverPayout(deps: Deps, request: StaffRequest) {
  await confirmRefusal(deps, request.id);
  return actOnPayout(deps, request, "Took over the payout", async (tx, payout, now) => {
    ensureFailed(payout, now);
    if (payout.takenOverBy) throw conflict("taken_over", "This payout is already taken over.");
    await updatePayout(tx, payout.id, { takenOverBy: request.staffId, checkAt: null });
  });
}

/** The money has left the bank, so it is recorded whatever RazorpayX has done since the takeover. */
export function settlePayoutByHand(deps: Deps, request: StaffRequest & { bankReference: string }) {
  return actOnPayout(deps, request, "Settled the payout by hand", async (tx, payout, now) => {
    const { id, gatewayId, amount, bookingId, ownerId } = payout;
    if (!payout.takenOverBy) {
      ensureUnsent(payout);
      throw conflict("not_taken_over", "Take the payout over first, so that its retries stop.");
    }
    const { bankReference } = request;
    await updatePayout(tx, id, { ...paidByHand, bankReference });
    await markPaid(tx, { ...payout, bankReference }, { kind: "payout_by_hand", sourceId: id }, now);
    if (payout.status === "paid" && gatewayId) {
      await chargeRepeat(tx, { id: gatewayId, amount, bookingId, ownerId }, now);
    }
  });
}

/** A request that timed out can land after a later one was refused, so RazorpayX is asked once more. */
async function confirmRefusal(deps: Deps, id: string) {
  const refused = await deps.db
    .selectFrom("payouts")
    .select("attemptKey")
    .where("id", "=", id)
    .where("status", "=", "failed")
    .where("gatewayId", "is", null)
    .executeTakeFirst();
  if (!refused?.attemptKey) return;
  const late = await deps.payouts.findPayouts(refused.attemptKey).catch(askAgainLater);
  for (const gatewayRecord of late) await notePayout(deps, gatewayRecord);
}

function ensureUnsent(payout: Payout) {
  if (!isUnsent(payout)) throw conflict("already_sent", "This payout has already been sent.");
}

function ensureFailed(payout: Payout, now: Date) {
  const { status, held } = payout;
  ensureUnsent(payout);
  if (status === "scheduled") throw conflict("not_failed", "This payout has not been tried yet.");
  if (held) throw conflict("held", "This payout is held. Release it first.");
  ensureNothingMayLand(payout, now);
}

async function sendNow(tx: Tx, { id }: Payout, now: Date) {
  await updatePayout(tx, id, { takenOverBy: null, checkAt: now });
  await queuePayout(tx, id);
}

function actOnPayout(
  { db, clock }: Deps,
  { id, staffId, reason }: StaffRequest,
  action: string,
  work: (tx: Tx, payout: Payout, now: Date) => Promise<void>,
) {
  return db.transaction().execute(async (tx) => {
    const payout = await lockPayout(tx, "id", id);
    if (!payout) throw notFound("payout");
    const now = clock.now();
    await logOnBooking(tx, { staffId, action, subjectId: payout.bookingId, reason }, now);
    await work(tx, payout, now);
  });
}
