import Joi from "joi";
import type { PaymentGateway } from "../../ports/payments";
import {
  createRazorpayClient,
  largestPage,
  unlessAlreadyDone,
  type RazorpayAccess,
} from "./client";
import { collectionOf, paymentShape, refundShape, toPayment, toRefund } from "./entities";
import { isSigned, openWebhook } from "./signatures";

const orderShape = Joi.object<{ id: string }>({ id: Joi.string() });
const paymentsShape = collectionOf(paymentShape);
const refundsShape = collectionOf(refundShape);

const paymentPath = (id: string) => `/payments/${encodeURIComponent(id)}`;

export function createRazorpayPayments(access: RazorpayAccess): PaymentGateway {
  const client = createRazorpayClient(access);

  const gateway: PaymentGateway = {
    keyId: access.keyId,

    createOrder({ amount, receipt }) {
      return client.post(orderShape, "/orders", { amount, currency: "INR", receipt });
    },

    async orderPayments(orderId) {
      const path = `/orders/${encodeURIComponent(orderId)}/payments`;
      const { items } = await client.get(paymentsShape, path);
      return items.map(toPayment);
    },

    async fetchPayment(paymentId) {
      return toPayment(await client.get(paymentShape, paymentPath(paymentId)));
    },

    capturePayment(paymentId, amount) {
      const path = `${paymentPath(paymentId)}/capture`;
      const capture = client.post(paymentShape, path, { amount, currency: "INR" });
      return unlessAlreadyDone(capture.then(toPayment), async () => {
        const payment = await gateway.fetchPayment(paymentId);
        return payment.status === "captured" ? payment : undefined;
      });
    },

    verifyCheckoutSignature({ orderId, paymentId, signature }) {
      return isSigned(`${orderId}|${paymentId}`, signature, access.keySecret);
    },

    createRefund({ paymentId, amount, receipt, idempotencyKey }) {
      const refund = client.post(
        refundShape,
        `${paymentPath(paymentId)}/refund`,
        { amount, receipt, speed: "normal" },
        { "x-refund-idempotency": idempotencyKey },
      );
      return unlessAlreadyDone(refund.then(toRefund), async () => {
        const refunds = await gateway.paymentRefunds(paymentId);
        return refunds.find((made) => made.receipt === receipt && made.status !== "failed");
      });
    },

    async fetchRefund(refundId) {
      return toRefund(await client.get(refundShape, `/refunds/${encodeURIComponent(refundId)}`));
    },

    async paymentRefunds(paymentId) {
      const path = `${paymentPath(paymentId)}/refunds`;
      const { items } = await client.get(refundsShape, path, largestPage);
      return items.map(toRefund);
    },

    async *paymentsBetween(span) {
      for await (const each of client.list(paymentsShape, "/payments", span)) yield toPayment(each);
    },

    async *refundsBetween(span) {
      for await (const each of client.list(refundsShape, "/refunds", span)) yield toRefund(each);
    },

    readWebhook(rawBody, headers) {
      const event = openWebhook(rawBody, headers, access.webhookSecrets);
      if (!event) return null;

      // A refund's event carries its payment as well.
      const { id, refund, payment } = event;
      if (refund) return { id, kind: "refund", refund: toRefund(refund.entity) };
      if (payment) return { id, kind: "payment", payment: toPayment(payment.entity) };
      return { id, kind: "other" };
    },
  };
  return gateway;
}
