import type { Payout } from "./books";
import { bankDelaySeconds, bankReferenceFor, find, Rejection, type Gateway } from "./gateway";
import { feeOf } from "./settlements";

export interface PayoutBody {
  amount: number;
  mode: "IMPS" | "NEFT" | "RTGS";
  reference_id?: string;
  fund_account: { bank_account: { ifsc: string; account_number: string } };
}

const payoutFee = feeOf(5_00);

export function createPayout(gateway: Gateway, body: PayoutBody) {
  const { amount, mode, reference_id = null } = body;
  if (gateway.faults.payouts === "refuse") throw new Rejection("The bank account isn't valid");
  if (mode === "IMPS" && amount > 5_00_000_00) throw new Rejection("IMPS carries up to ₹5 lakh");
  if (mode === "RTGS" && amount < 2_00_000_00) throw new Rejection("RTGS starts at ₹2 lakh");

  const { ifsc, account_number } = body.fund_account.bank_account;
  const fund_account = { bank_account: { ifsc, last4: account_number.slice(-4) } };
  const payout = { ...newPayout(gateway, amount), fund_account, mode, reference_id };
  if (gateway.faults.payouts !== "await_approval") return release(gateway, payout);
  return announce(gateway, { ...payout, status: "pending" }, "pending_approval");
}

/** Sends what waited for money or approval once its fault is lifted, and ends what is due. */
export function settlePayouts(gateway: Gateway) {
  const handling = gateway.faults.payouts;
  const cutoff = gateway.now() - bankDelaySeconds;
  for (const payout of gateway.books.payouts.values()) {
    const { status, created_at } = payout;
    if (status === "pending" && handling !== "await_approval") release(gateway, payout);
    else if (status === "queued" && handling !== "queue") release(gateway, payout);
    else if (status === "processing" && created_at <= cutoff) endPayout(gateway, payout);
  }
}

/** The owner's bank sends the money back. */
export function reversePayout(gateway: Gateway, payoutId: string) {
  const payout = find(gateway.books.payouts, payoutId);
  if (payout.status !== "processing" && payout.status !== "processed") {
    throw new Rejection(`A ${payout.status} payout can't be reversed`);
  }
  return announce(gateway, { ...payout, status: "reversed" }, "beneficiary_bank_rejected");
}

/** In RazorpayX's dashboard, someone rejects a payout that awaits approval or cancels a queued one. */
export function stopPayout(gateway: Gateway, payoutId: string) {
  const payout = find(gateway.books.payouts, payoutId);
  if (payout.status === "pending") return announce(gateway, { ...payout, status: "rejected" });
  if (payout.status !== "queued") throw new Rejection(`A ${payout.status} payout can't be stopped`);
  // RazorpayX has no event for a cancellation.
  return gateway.books.save<Payout>({ ...payout, status: "cancelled", status_details: null });
}

/** RazorpayX pays itself the fees that it has not yet collected, as it does daily. */
export function collectPayoutFees(gateway: Gateway) {
  const owed = [...gateway.books.payouts.values()]
    .filter(({ status }) => status === "processed")
    .reduce((sum, { purpose, amount, fees }) => sum + (purpose === "rzp_fees" ? -amount : fees), 0);
  if (owed <= 0) throw new Rejection("No fees are owed");
  return deliver(gateway, { ...newPayout(gateway, owed), purpose: "rzp_fees" });
}

function newPayout(gateway: Gateway, amount: number): Payout {
  return {
    entity: "payout",
    id: gateway.newId("pout"),
    fund_account: { bank_account: { ifsc: "RAZR0000001", last4: "0001" } },
    amount,
    currency: "INR",
    fees: 0,
    tax: 0,
    purpose: "payout",
    status: "processing",
    mode: "NEFT",
    reference_id: null,
    utr: null,
    status_details: null,
    created_at: gateway.now(),
  };
}

function release(gateway: Gateway, payout: Payout) {
  if (gateway.faults.payouts === "queue") {
    return announce(gateway, { ...payout, status: "queued" }, "low_balance");
  }
  const { fee: fees, tax } = payoutFee;
  return announce(gateway, { ...payout, status: "processing", fees, tax });
}

function endPayout(gateway: Gateway, payout: Payout) {
  const handling = gateway.faults.payouts;
  const failed: Payout = { ...payout, status: "failed", fees: 0, tax: 0 };
  if (handling === "fail") return announce(gateway, failed, "bank_account_closed");
  if (handling === "refuse_imps" && payout.mode === "IMPS") {
    return announce(gateway, failed, "imps_not_allowed");
  }
  return deliver(gateway, payout);
}

function deliver(gateway: Gateway, payout: Payout) {
  const utr = bankReferenceFor(payout.id);
  return announce(gateway, { ...payout, status: "processed", utr }, "payout_processed");
}

function announce({ books, webhooks }: Gateway, payout: Payout, reason?: string) {
  const saved = books.save<Payout>({ ...payout, status_details: reason ? { reason } : null });
  webhooks.add(`payout.${payout.status === "processing" ? "initiated" : payout.status}`, saved);
  return saved;
}
