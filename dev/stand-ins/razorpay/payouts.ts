import type { Payout } from "./books";
import { bankDelaySeconds, bankReferenceFor, find, Rejection, type Gateway } from "./gateway";

export interface PayoutBody {
  amount: number;
  mode: "IMPS" | "NEFT" | "RTGS";
  reference_id?: string;
  fund_account: { bank_account: { ifsc: string; account_number: string } };
}

export function createPayout(gateway: Gateway, body: PayoutBody) {
  const { amount, mode, reference_id = null } = body;
  if (gateway.faults.payouts === "refuse") throw new Rejection("The bank account isn't valid");
  if (mode === "IMPS" && amount > 5_00_000_00) throw new Rejection("IMPS carries up to ₹5 lakh");
  if (mode === "RTGS" && amount < 2_00_000_00) throw new Rejection("RTGS starts at ₹2 lakh");

  const { ifsc, account_number } = body.fund_account.bank_account;
  const payout = gateway.books.save<Payout>({
    entity: "payout",
    id: gateway.newId("pout"),
    fund_account: { bank_account: { ifsc, last4: account_number.slice(-4) } },
    amount,
    currency: "INR",
    status: "processing",
    mode,
    reference_id,
    utr: null,
    status_details: null,
    created_at: gateway.now(),
  });
  gateway.webhooks.add("payout.initiated", payout);
  return payout;
}

export function settlePayouts(gateway: Gateway) {
  const cutoff = gateway.now() - bankDelaySeconds;
  for (const payout of gateway.books.payouts.values()) {
    if (payout.status !== "processing" || payout.created_at > cutoff) continue;
    if (gateway.faults.payouts === "fail") {
      announce(gateway, { ...payout, status: "failed" }, "bank_account_closed");
    } else {
      const utr = bankReferenceFor(payout.id);
      announce(gateway, { ...payout, status: "processed", utr }, "payout_processed");
    }
  }
}

/** The owner's bank sends the money back. */
export function reversePayout(gateway: Gateway, payoutId: string) {
  const payout = find(gateway.books.payouts, payoutId);
  if (payout.status !== "processing" && payout.status !== "processed") {
    throw new Rejection(`A ${payout.status} payout can't be reversed`);
  }
  announce(gateway, { ...payout, status: "reversed" }, "beneficiary_bank_rejected");
}

function announce({ books, webhooks }: Gateway, payout: Payout, reason: string) {
  webhooks.add(`payout.${payout.status}`, books.save({ ...payout, status_details: { reason } }));
}
