import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import type { Deps } from "../../platform/deps";
import { conflict, invalid, notFound, unavailable } from "../../platform/errors";
import { GatewayUnavailable } from "../../ports/gateway";
import { logOnBooking } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { writeInJournal } from "../journal/journal";
import { claimBankReference } from "../ledger/bank-references";
import { hoursToLand, isLive } from "./attempts";
import { openCatchUps } from "./catch-ups";
import { look, pursueNow } from "./pursue-transfer";
import { takeInPaymentByHand } from "./take-in";
import { lostByHandText, mayBePaidByHand, tellOfNewAmount } from "./taken-over";
import { updateTransfer, withTransfer } from "./transfer-kind";
import type { Locked, Transfer, TransferKind } from "./transfer-kind";

/** Money that moved through the company's bank, and not through Razorpay. */
export interface PaymentByHand extends StaffRequest {
  bankReference: string;
  /** By default, the amount that the desk asks for. */
  amount?: Paise;
}

/** What staff can do with a failed refund or payout. */
export const staffActionsOn = <T extends Transfer>(kind: TransferKind<T>) => ({
  retry: (deps: Deps, request: StaffRequest) =>
    actOnTransfer(kind, deps, request, `Retried the ${kind.name}`, retry),

  takeOver: async (deps: Deps, request: StaffRequest) => {
    await confirmFailure(kind, deps, request.id);
    await actOnTransfer(kind, deps, request, `Took over the ${kind.name}`, takeOver);
  },

  handBack: (deps: Deps, request: StaffRequest) =>
    actOnTransfer(kind, deps, request, `Handed the ${kind.name} back to Amrai`, handBack),

  settle: (deps: Deps, request: PaymentByHand) =>
    actOnTransfer(kind, deps, request, `Settled the ${kind.name} by hand`, settle),
});

export async function actOnTransfer<T extends Transfer, Request extends StaffRequest>(
  kind: TransferKind<T>,
  deps: Deps,
  request: Request,
  action: string,
  work: (locked: Locked<T>, request: Request) => Promise<void>,
) {
  const { id, staffId, reason } = request;
  const isFound = await withTransfer(kind, deps, id, async (locked) => {
    const { tx, now, transfer } = locked;
    await logOnBooking(tx, { staffId, action, subjectId: transfer.bookingId ?? id, reason }, now);
    await work(locked, request);
    return true;
  });
  if (!isFound) throw notFound(kind.name);
}

/** It is refused unless money would leave, so that the log holds no retry that sent nothing. */
async function retry<T extends Transfer>(locked: Locked<T>) {
  await amountToPay(locked, "gateway");
  await pursueNow(locked);
}

/** Stops the retries, so that paying by hand can't pay twice. */
async function takeOver<T extends Transfer>(locked: Locked<T>, { staffId }: StaffRequest) {
  const takenOverAmount = await amountToPay(locked, "hand");
  await updateTransfer(locked, { takenOverBy: staffId, takenOverAmount, checkAt: null });
  const { id, bookingId } = locked.transfer;
  const entry = { kind: "takeover", id, amount: takenOverAmount, bookingId } as const;
  await writeInJournal(locked.tx, entry, locked.now);
}

/** A colleague may do this for someone who is away, who can then still record what they had paid. */
async function handBack<T extends Transfer>(locked: Locked<T>, { staffId }: StaffRequest) {
  const { kind, transfer } = locked;
  if (!transfer.takenOverBy) throw conflict("not_taken_over", `Nobody has this ${kind.name}.`);
  if (transfer.takenOverBy === staffId) await updateTransfer(locked, { takenOverAmount: null });
  else await tellOfNewAmount(locked, 0);
  await updateTransfer(locked, { takenOverBy: null });
  await pursueNow(locked);
}

async function settle<T extends Transfer>(locked: Locked<T>, request: PaymentByHand) {
  const { kind, tx, now, transfer, current } = locked;
  const { takenOverAmount, bookingId } = transfer;
  if (takenOverAmount === null) {
    ensureUnsent(locked);
    throw conflict("not_taken_over", `Take the ${kind.name} over first, so that its retries stop.`);
  }
  const { bankReference, amount = isLive(current) ? takenOverAmount : transfer.amount } = request;
  if (amount === 0) {
    throw conflict("nothing_owed", "Nothing is owed now. If you have paid, say how much.");
  }
  const asked = [takenOverAmount, transfer.amount];
  if (amount < Math.min(...asked) || amount > Math.max(...asked)) {
    const either = [...new Set(asked)].filter((it) => it > 0).map(formatRupees);
    throw invalid("amount", `The amount to pay was ${either.join(", and then ")}.`);
  }
  await claimBankReference(tx, { bankReference, amount, bookingId }, now);
  await updateTransfer(locked, { takenOverBy: null, takenOverAmount: null });
  await takeInPaymentByHand(locked, { amount, bankReference });
}

/** Refuses unless the transfer has definitely failed and its money is free to leave. */
async function amountToPay<T extends Transfer>(locked: Locked<T>, way: "gateway" | "hand") {
  const { kind, tx, now, transfer, attempts, current } = locked;
  ensureUnsent(locked);
  if (await mayBePaidByHand(locked)) {
    if (way === "gateway") throw conflict("held", lostByHandText);
  } else if (!current) {
    throw conflict("not_failed", `This ${kind.name} has not been tried yet.`);
  }
  await ensureNobodyHasIt(locked);
  const obstacle = await kind.obstacle(locked, way);
  if (obstacle) throw conflict("held", obstacle);

  const hours = hoursToLand(attempts, now);
  if (hours > 0) {
    const why = "Razorpay left an earlier request unanswered, and may still pay it.";
    throw conflict("may_still_land", `${why} Try again in ${hours} h.`);
  }
  if (way === "gateway" && (await openCatchUps(tx, kind.name)).length > 0) {
    throw unavailable("Amrai has just started, and is checking Razorpay's books. Try again soon.");
  }
  const amount = (await kind.finalAmount?.(locked)) ?? transfer.amount;
  if (amount === 0) {
    throw conflict("nothing_owed", "Nothing would be sent: all of it goes to pay off a debt.");
  }
  return amount;
}

export function ensureUnsent<T extends Transfer>({ kind, transfer, current }: Locked<T>) {
  if (isLive(current) || current?.status === "asked" || transfer.amount === 0) {
    throw conflict(kind.sentCode, `This ${kind.name} is settled, or is with Razorpay.`);
  }
}

async function ensureNobodyHasIt<T extends Transfer>({ kind, tx, transfer }: Locked<T>) {
  if (!transfer.takenOverBy) return;
  const { name } = await tx
    .selectFrom("users")
    .select("name")
    .where("id", "=", transfer.takenOverBy)
    .executeTakeFirstOrThrow();
  const who = `${name || "A colleague"} has taken this ${kind.name} over, and may have paid it.`;
  throw conflict("taken_over", `${who} Only handing it back starts it again.`);
}

/**
 * Asks Razorpay once more where it may know more than we do: a request that timed out can land
 * after a later one was refused, and a restored database lacks the latest attempts.
 */
async function confirmFailure<T extends Transfer>(kind: TransferKind<T>, deps: Deps, id: string) {
  const found = await withTransfer(kind, deps, id, (locked) => Promise.resolve(locked));
  const isBehind = (await openCatchUps(deps.db, kind.name)).length > 0;
  if (!found || !(isBehind || found.current?.status === "refused")) return;
  await look(deps, found).catch((error: unknown) => {
    if (!(error instanceof GatewayUnavailable)) throw error;
    throw unavailable("Razorpay didn't answer, so nothing was changed. Try again soon.");
  });
}
