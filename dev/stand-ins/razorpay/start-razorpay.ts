import { createHmac, randomUUID } from "node:crypto";
import type { Clock } from "@amrai/server/ports/clock";
import { createRazorpayApi } from "./api";
import { Books, type Payout, type Refund } from "./books";
import { decideDispute, openDispute, type Claim, type Verdict } from "./disputes";
import { credentials, find, idsFrom, type Faults, type Gateway } from "./gateway";
import { beginPayment, decidePayment, returnUncaptured, type Attempt } from "./payments";
import { collectPayoutFees, reversePayout, settlePayouts, stopPayout } from "./payouts";
import { failRefund, refundInDashboard, settleRefunds } from "./refunds";
import { settleBalance } from "./settlements";
import { WebhookOutbox } from "./webhook-outbox";

export interface RazorpayOptions {
  /** Makes ids repeat from run to run. */
  seed?: number | string;
  webhookSecret?: string;
}

/** A loopback server that plays Razorpay and RazorpayX, and the handle that plays payers and banks. */
export async function startRazorpayStandIn(
  clock: Clock,
  options: RazorpayOptions & { journal?: string },
) {
  const { seed = randomUUID(), webhookSecret = "stand-in-razorpay-webhook-secret" } = options;
  const stamps = { newId: idsFrom(seed), now: () => Math.floor(clock.now().getTime() / 1000) };
  const books = new Books(options.journal);
  const webhooks = new WebhookOutbox(webhookSecret, stamps);
  const faults: Faults = {
    down: false,
    setup: "right",
    callsPerSecond: Infinity,
    refunds: "process",
    payouts: "process",
    loseReplies: new Set(),
    hangRequests: new Set(),
  };
  const gateway: Gateway = { ...stamps, books, webhooks, faults, hung: [], calls: new Map() };

  const http = createRazorpayApi(gateway);
  const url = await http.listen({ host: "127.0.0.1", port: 0 });

  /** Decides a payment that is under way, only authorised or marked as failed. */
  async function finishPayment(paymentId: string, attempt: Attempt = {}) {
    const { order_id: orderId } = decidePayment(gateway, paymentId, attempt);
    await webhooks.flush();
    const hmac = createHmac("sha256", credentials.keySecret).update(`${orderId}|${paymentId}`);
    return { orderId, paymentId, signature: hmac.digest("hex") };
  }

  /** Gives what a payer, a bank or someone in the dashboard did, once its webhooks have gone. */
  async function announced<Row>(row: Row) {
    await webhooks.flush();
    return row;
  }

  return {
    /** What the real adapters need to reach it. A month passes in a moment here, so nothing is paced. */
    access: {
      ...credentials,
      apiUrl: `${url}/v1`,
      webhookSecrets: [webhookSecret],
      callsPerSecond: 1_000_000,
    },
    books,
    webhooks,
    faults,
    calls: gateway.calls,
    finishPayment,

    /** Pays as a guest would, and returns what the payment sheet hands to the app. */
    async pay(orderId: string, attempt: Attempt = {}) {
      return finishPayment(beginPayment(gateway, orderId, attempt).id, attempt);
    },

    order(orderId: string) {
      const order = find(books.orders, orderId);
      const payments = books.paymentsOf(orderId);
      return { order, payments, refunds: payments.flatMap(({ id }) => books.refundsOf(id)) };
    },

    openDispute: (paymentId: string, claim: Claim = {}) =>
      announced(openDispute(gateway, paymentId, claim)),
    decideDispute: (disputeId: string, verdict: Verdict) =>
      announced(decideDispute(gateway, disputeId, verdict)),
    refundInDashboard: (paymentId: string, claim: Claim = {}) =>
      announced(refundInDashboard(gateway, paymentId, claim)),
    failRefund: (refundId: string) => announced(failRefund(gateway, refundId)),
    reversePayout: (payoutId: string) => announced(reversePayout(gateway, payoutId)),
    stopPayout: (payoutId: string) => announced(stopPayout(gateway, payoutId)),
    collectPayoutFees: () => announced(collectPayoutFees(gateway)),

    /** Carries out the requests that hung, oldest first, and gives what each has made. */
    async landHungRequests() {
      const landed = [];
      for (const { request, since } of gateway.hung.splice(0)) {
        const reply = await http.inject(request);
        if (reply.statusCode !== 200) continue;
        const made = reply.json<Refund | Payout>();
        landed.push({ ...made, secondsLate: made.created_at - since });
      }
      await webhooks.flush();
      return landed;
    },

    /** Does what has fallen due on the clock, and delivers the webhooks that wait. */
    async catchUp() {
      returnUncaptured(gateway);
      settleRefunds(gateway);
      settlePayouts(gateway);
      settleBalance(gateway);
      if (!faults.down) await webhooks.flush();
    },

    close: () => http.close(),
  };
}
