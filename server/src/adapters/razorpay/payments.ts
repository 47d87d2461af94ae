import Joi from "joi";
import { GatewayBusy } from "../../ports/gateway";
import type { PaymentGateway } from "../../ports/payments";
import { createRazorpayClient, largestPage, within, type RazorpayAccess } from "./client";
import { unlessAlreadyDone } from "./failures";
import { disputeShape, paymentShape, refundShape, settledShape } from "./payment-entities";
import { toDispute, toPayment, toRefund, toSettledLine } from "./payment-entities";
import { collectionOf, text, textOrNull, whole } from "./shapes";
import { isSigned, openWebhook } from "./signatures";

const orderShape = Joi.object<{
  id: string;
  status: string;
  attempts: number;
  receipt: string | null;
}>({
  id: text,
  receipt: textOrNull,
  status: text,
  attempts: whole,
});
const disputesShape = collectionOf(disputeShape);
const settledLinesShape = collectionOf(settledShape);
const paymentsShape = collectionOf(paymentShape);
const refundsShape = collectionOf(refundShape);

const paymentPath = (id: string) => `/payments/${encodeURIComponent(id)}`;

export function createRazorpayPayments(access: RazorpayAccess): PaymentGateway {
  const { urgent, paced, watch } = createRazorpayClient(access);

  const gateway: PaymentGateway = {
    keyId: access.keyId,
    watch,

    // Razorpay has no health route, so this asks for one payment.
    isUp: () =>
      urgent.get(paymentsShape, "/payments", { count: "1" }).then(
        () => true,
        (error: unknown) => error instanceof GatewayBusy,
      ),

    async createOrder({ amount, receipt }) {
      const { id } = await urgent.post(orderShape, "/orders", { amount, currency: "INR", receipt });
      return { id };
    },

    async fetchOrder(orderId) {
      const path = `/orders/${encodeURIComponent(orderId)}`;
      const order = await urgent.get(orderShape, path);
      const { receipt } = order;
      if (order.status === "created") return { receipt, payments: [], isUnderWay: false };

      const { items } = await urgent.get(paymentsShape, `${path}/payments`);
      const payments = items
        .toReversed()
        .toSorted((a, b) => a.created_at - b.created_at)
        .map(toPayment);
      const has = (status: string) => payments.some((payment) => payment.status === status);
      // The list leaves out a payment that the bank has yet to answer, but the order counts it.
      const isAhead =
        Math.max(order.attempts, 1) > payments.length ||
        (order.status === "paid" && !has("captured"));
      return { receipt, payments, isUnderWay: isAhead || has("under_way") };
    },

    async fetchPayment(paymentId) {
      return toPayment(await urgent.get(paymentShape, paymentPath(paymentId)));
    },

    capturePayment(paymentId, amount) {
      const path = `${paymentPath(paymentId)}/capture`;
      const capture = urgent.post(paymentShape, path, { amount, currency: "INR" });
      return unlessAlreadyDone(capture.then(toPayment), async () => {
        const payment = await gateway.fetchPayment(paymentId);
        return payment.status === "captured" ? payment : undefined;
      });
    },

    verifyCheckoutSignature({ orderId, paymentId, signature }) {
      return isSigned(`${orderId}|${paymentId}`, signature, access.keySecret);
    },

    createRefund({ paymentId, amount, receipt, idempotencyKey, instant }) {
      const refund = paced.post(
        refundShape,
        `${paymentPath(paymentId)}/refund`,
        { amount, receipt, speed: instant ? "optimum" : "normal" },
        { "x-refund-idempotency": idempotencyKey },
      );
      return unlessAlreadyDone(refund.then(toRefund), async () => {
        const refunds = await gateway.paymentRefunds(paymentId);
        return refunds.find((made) => made.receipt === receipt && made.status !== "failed");
      });
    },

    async fetchRefund(refundId) {
      return toRefund(await paced.get(refundShape, `/refunds/${encodeURIComponent(refundId)}`));
    },

    async paymentRefunds(paymentId) {
      const path = `${paymentPath(paymentId)}/refunds`;
      const { items } = await paced.get(refundsShape, path, largestPage);
      return items.map(toRefund);
    },

    async *paymentsBetween(span) {
      for await (const each of paced.list(paymentsShape, "/payments", within(span))) {
        yield toPayment(each);
      }
    },

    async *refundsBetween(span) {
      for await (const each of paced.list(refundsShape, "/refunds", within(span))) {
        yield toRefund(each);
      }
    },

    async fetchDispute(disputeId) {
      return toDispute(await paced.get(disputeShape, `/disputes/${encodeURIComponent(disputeId)}`));
    },

    async *disputes() {
      for await (const each of paced.list(disputesShape, "/disputes", {})) yield toDispute(each);
    },

    async *settledOn(date) {
      const [year = "", month = "", day = ""] = date.split("-");
      const query = { year, month, day, count: "1000" };
      const lines = paced.list(settledLinesShape, "/settlements/recon/combined", query);
      for await (const each of lines) yield toSettledLine(each);
    },

    readWebhook(rawBody, headers) {
      const event = openWebhook(rawBody, headers, access.webhookSecrets);
      if (!event) return null;

      // The event of a dispute or a refund carries its payment as well.
      const { id, dispute, refund, payment } = event;
      if (dispute) return { id, kind: "dispute", dispute: toDispute(dispute.entity) };
      if (refund) return { id, kind: "refund", refund: toRefund(refund.entity) };
      if (payment) return { id, kind: "payment", payment: toPayment(payment.entity) };
      return { id, kind: "other" };
    },
  };
  return gateway;
}
