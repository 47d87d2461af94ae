import { formatRupees } from "@amrai/core/money";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, invalid, notFound } from "../../platform/errors";
import { claimBankReference } from "../ledger/bank-references";
import { postEntry } from "../ledger/post-entry";
import { asDifference, updateAttempt } from "../transfers/attempts";
import { actOnTransfer } from "../transfers/by-staff";
import type { PaymentByHand } from "../transfers/by-staff";
import { listOverpayments, refunds } from "./refunds";

/** A guest who was refunded twice has paid all or part of the extra into the company's bank. */
export async function recordGuestRepayment(deps: Deps, request: PaymentByHand) {
  const { refundId, gatewayId } = await findOverpayment(deps.db, request.id);
  const action = "Recorded money that the guest sent back";
  // A payment by hand has no id at Razorpay, so its difference bears the refund's.
  const onRefund = { ...request, id: refundId ?? gatewayId };
  await actOnTransfer(refunds, deps, onRefund, action, async (locked) => {
    const { tx, now, attempts, transfer } = locked;
    const { bookingId } = transfer;
    const owed = (await findOverpayment(tx, request.id)).amount;
    const { bankReference, amount = owed } = request;
    await claimBankReference(tx, { bankReference, amount, bookingId }, now);
    const attempt = attempts.find(
      (it) => asDifference(it).id === gatewayId && it.status === "paid",
    );
    if (!attempt || owed === 0) throw conflict("nothing_owed", "This guest owes nothing now.");
    if (amount > owed) throw invalid("amount", `The guest owes only ${formatRupees(owed)}.`);

    const { id, sentBack } = attempt;
    await updateAttempt(tx, id, { sentBack: sentBack + amount });
    await postEntry(tx, { kind: "refund_sent_back", amount, bookingId, bankReference }, now);
    await listOverpayments(locked);
  });
}

const findOverpayment = (db: Db, id: string) =>
  db
    .selectFrom("differences as d")
    .leftJoin("transferAttempts as a", "a.gatewayId", "d.gatewayId")
    .select(["d.amount", "d.gatewayId", "a.transferId as refundId"])
    .where("d.id", "=", id)
    .where("kind", "=", "refund_repeated")
    .executeTakeFirstOrThrow(() => notFound("difference"));
