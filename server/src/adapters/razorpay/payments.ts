import Joi from "joi";
import type { PaymentGateway, Period } from "../../ports/payments";
import { createRazorpayClient, unlessAlreadyDone, type RazorpayAccess } from "./client";
import { collectionOf, paymentShape, refundShape, toPayment, toRefund } from "./entities";
import { isSigned, openWebhook } from "./signatures";

/** Razorpay's largest page. Left unsaid, a list stops at ten. */
const pageSize = 100;

const orderShape = Joi.object<{ id: string }>({ id: Joi.string() });
const paymentsShape = collectionOf(paymentShape);
const refundsShape = collectionOf(refundShape);

const paymentPath = (id: string) => `/payments/${encodeURIComponent(id)}`;
const seconds = (instant: Date) => String(Math.floor(instant.getTime() / 1000));

export function createRazorpayPayments(access: RazorpayAccess): PaymentGateway {
  const client = createRazorpayClient(access);

  async function* pages<Entity>(
    shape: Joi.Schema<{ items: Entity[] }>,
    path: string,
    { from, to }: Period,
  ) {
    const query = { from: seconds(from), to: seconds(to), count: String(pageSize) };
    for (let skip = 0; ; skip += pageSize) {
      const { items } = await client.get(shape, path, { ...query, skip: String(skip) });
      yield items;
      if (items.length < pageSize) return;
    }
  }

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

    async paymentRefunds(paymentId) {
      const path = `${paymentPath(paymentId)}/refunds`;
      const { items } = await client.get(refundsShape, path, { count: String(pageSize) });
      return items.map(toRefund);
    },

    async *paymentsBetween(period) {
      for await (const page of pages(paymentsShape, "/payments", period))
        yield* page.map(toPayment);
    },

    async *refundsBetween(period) {
      for await (const page of pages(refundsShape, "/refunds", period)) yield* page.map(toRefund);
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
