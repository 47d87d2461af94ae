import { addDays, dateInIndia } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { TimeSpan } from "../../ports/gateway";
import { noteDifference } from "../ledger/differences";
import { postOnce } from "../ledger/post-entry";

/** Posts what Razorpay kept of a payment or charged for a refund, dated as its statement dates it. */
export async function postFee(db: Db, charged: { id: string; fee: Paise; tax: Paise }, at: Date) {
  const { id: sourceId, fee, tax } = charged;
  await postOnce(db, { kind: "gateway_fee_tax", amount: tax, bookingId: null, sourceId }, at);
  await postOnce(db, { kind: "gateway_fee", amount: fee - tax, bookingId: null, sourceId }, at);
}

/** Posts each settlement that reached our bank on the span's days, and the fees within it. */
export async function postSettlements({ db, clock, payments }: Deps, { from, to }: TimeSpan) {
  for (let day = dateInIndia(from); day < dateInIndia(to); day = addDays(day, 1)) {
    const settlements = new Map<
      string,
      { amount: Paise; bankReference: string | null; at: Date }
    >();
    for await (const line of payments.settledOn(day)) {
      const { id, settlementId, settledAt: at } = line;
      const amount = line.credit - line.debit;
      const soFar = settlements.get(settlementId);
      const bankReference = soFar?.bankReference ?? line.bankReference;
      settlements.set(settlementId, { amount: (soFar?.amount ?? 0) + amount, bankReference, at });

      await postFee(db, line, at);
      // An adjustment that names a payment or a dispute is a returned refund or a lost dispute.
      const isExplained = line.kind === "payment" || line.paymentId || line.disputeId;
      if (!isExplained) {
        await noteDifference(db, "adjustment", { id, amount, bookingId: null }, clock.now());
      }
    }
    for (const [sourceId, { at, ...paid }] of settlements) {
      if (paid.amount <= 0) continue;
      await postOnce(db, { ...paid, kind: "settlement", bookingId: null, sourceId }, at);
    }
  }
}
