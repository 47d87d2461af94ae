import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import { addDays, after, dateInIndia, dayMs, minuteMs } from "@amrai/core/dates";
import { afterAll, describe, expect, it } from "vitest";
import { startRazorpayStandIn } from "../../../../dev/stand-ins/razorpay/start-razorpay";
import { GatewayRefusal, GatewaySetupFault } from "../../ports/gateway";
import { createRazorpayClient } from "./client";
import { createRazorpayPayments } from "./payments";
import { createRazorpayPayouts } from "./payouts";
import { text } from "./shapes";

// What we believe of Razorpay, asked only through its API. With test-mode keys in the environment
// these tests run against Razorpay itself, and without them against the stand-in.
const { access, close } = process.env.RAZORPAY_TEST_KEY_ID
  ? testMode(process.env)
  : await standIn();
afterAll(close);

const payments = createRazorpayPayments(access);
const payouts = createRazorpayPayouts(access);

const all = <Item>(items: AsyncIterable<Item>): Promise<Item[]> => Readable.from(items).toArray();
const lastDays = (days: number) => ({
  from: after(new Date(), -days * dayMs),
  to: after(new Date(), minuteMs),
});

describe("orders and payments", () => {
  it("opens an order with no payment", async () => {
    const receipt = randomUUID();
    const { id } = await payments.createOrder({ amount: 34_650_00, receipt });
    expect(await payments.fetchOrder(id)).toEqual({ receipt, payments: [], isUnderWay: false });
    expect(await payments.isUp()).toBe(true);
  });

  it("refuses an order under ₹1, and ids that it doesn't know", async () => {
    const tooSmall = { amount: 99, receipt: randomUUID() };
    await expect(payments.createOrder(tooSmall)).rejects.toThrow(GatewayRefusal);
    await expect(payments.fetchOrder("order_AmraiUnknown00")).rejects.toThrow(GatewayRefusal);
    await expect(payments.fetchPayment("pay_AmraiUnknown00")).rejects.toThrow(GatewayRefusal);
    await expect(payments.fetchRefund("rfnd_AmraiUnknown00")).rejects.toThrow(GatewayRefusal);
  });

  it("blames our set-up for a wrong secret, and for a field that it doesn't know", async () => {
    const wrongSecret = createRazorpayPayments({ ...access, keySecret: "wrong" });
    await expect(wrongSecret.fetchOrder("order_AmraiUnknown00")).rejects.toThrow(GatewaySetupFault);
    const order = { amount: 100, currency: "INR", colour: "green" };
    const sent = createRazorpayClient(access).paced.post(text, "/orders", order);
    await expect(sent).rejects.toThrow(GatewaySetupFault);
  });

  it("gives a captured payment the same in the list, by its id and under its order", async () => {
    const listed = await capturedPayment();
    expect(listed.fee).toBeGreaterThanOrEqual(listed.tax);
    expect(await payments.fetchPayment(listed.id)).toEqual(listed);
    expect((await payments.fetchOrder(listed.orderId!)).payments).toContainEqual(listed);
    expect(await payments.capturePayment(listed.id, listed.amount)).toEqual(listed);
  });

  it("lists disputes and a day's settlements in shapes that we can read", async () => {
    for (const dispute of await all(payments.disputes())) {
      expect(await payments.fetchDispute(dispute.id)).toEqual(dispute);
    }
    const yesterday = addDays(dateInIndia(new Date()), -1);
    for (const { settledAt } of await all(payments.settledOn(yesterday))) {
      expect(dateInIndia(settledAt)).toBe(yesterday);
    }
  });
});

describe("refunds", () => {
  const refundOf = (paymentId: string, amount: number) => ({
    paymentId,
    amount,
    receipt: randomUUID(),
    idempotencyKey: randomUUID(),
  });

  it("makes one refund of a repeated request, and lists it with our receipt", async () => {
    const payment = await capturedPayment();
    const request = refundOf(payment.id, 100);
    const { id } = await payments.createRefund(request);
    const ours = expect.objectContaining({ id, amount: 100, receipt: request.receipt });

    expect(await payments.createRefund(request)).toEqual(ours);
    expect(await payments.fetchRefund(id)).toEqual(ours);
    expect(await payments.paymentRefunds(payment.id)).toContainEqual(ours);
    expect(await all(payments.refundsBetween(lastDays(1)))).toContainEqual(ours);
    const { amountRefunded, fee } = payment;
    expect(await payments.fetchPayment(payment.id)).toMatchObject({
      amountRefunded: amountRefunded + 100,
      fee,
    });
  });

  it("refuses more than is left of the payment", async () => {
    const { id, amount, amountRefunded } = await capturedPayment();
    const tooMuch = refundOf(id, amount - amountRefunded + 100);
    await expect(payments.createRefund(tooMuch)).rejects.toThrow(GatewayRefusal);
  });
});

describe.runIf(access.accountNumber)("payouts", () => {
  const payoutTo = (holder: string, ifsc = "HDFC0000053") => ({
    amount: 100,
    reference: randomUUID(),
    idempotencyKey: randomUUID(),
    account: { holder, number: "50100234567890", ifsc },
  });

  it("makes one payout of a repeated request, and finds it by our reference", async () => {
    const request = { ...payoutTo("Meera Reddy"), avoidImps: true };
    const { id } = await payouts.createPayout(request);
    const ours = expect.objectContaining({ id, reference: request.reference, collectsFees: false });

    expect(await payouts.createPayout(request)).toEqual(ours);
    expect(await payouts.fetchPayout(id)).toEqual(ours);
    expect(await payouts.findPayouts(request.reference)).toEqual([ours]);
    expect(await all(payouts.payoutsBetween(lastDays(1)))).toContainEqual(ours);
  });

  it.each([
    "Ramesh Patil (HUF)",
    "Maria D'Souza -",
    "7 Hills Farms Pvt. Ltd.",
    "Sri Venkateswara Organic Farms and Holiday Homes (Chevella) LLP",
  ])("pays an account in the name of %s", async (holder) => {
    expect(await payouts.createPayout(payoutTo(holder))).toMatchObject({ failure: null });
  });

  it("blames the bank details for a malformed IFSC", async () => {
    const refusal = { name: "GatewayRefusal", reason: "bank_details" };
    await expect(payouts.createPayout(payoutTo("Meera Reddy", "HDFC1"))).rejects.toMatchObject(
      refusal,
    );
  });
});

/** No call can make a payment, so this takes the newest that someone made in the payment sheet. */
async function capturedPayment() {
  for await (const payment of payments.paymentsBetween(lastDays(150))) {
    const { status, orderId, amount, amountRefunded } = payment;
    if (status === "captured" && orderId && amount - amountRefunded > 100) return payment;
  }
  throw new Error(
    "Book a stay with these keys first: the tests need a captured payment to refund.",
  );
}

function testMode(env: NodeJS.ProcessEnv) {
  const keyId = env.RAZORPAY_TEST_KEY_ID!;
  if (!keyId.startsWith("rzp_test_"))
    throw new Error("These tests move money. Give a test-mode key.");
  const access = {
    apiUrl: "https://api.razorpay.com/v1",
    keyId,
    keySecret: env.RAZORPAY_TEST_KEY_SECRET ?? "",
    accountNumber: env.RAZORPAYX_TEST_ACCOUNT_NUMBER ?? "",
    webhookSecrets: [],
    callsPerSecond: 4,
  };
  return { access, close: () => undefined };
}

/** An account in use: a disputed payment, which was settled yesterday. */
async function standIn() {
  let daysAgo = 3;
  const razorpay = await startRazorpayStandIn(
    { now: () => after(new Date(), -daysAgo * dayMs) },
    {},
  );
  const order = { amount: 34_650_00, receipt: randomUUID() };
  const { id } = await createRazorpayPayments(razorpay.access).createOrder(order);
  await razorpay.openDispute((await razorpay.pay(id)).paymentId);
  daysAgo = 1;
  await razorpay.catchUp();
  daysAgo = 0;
  return razorpay;
}
