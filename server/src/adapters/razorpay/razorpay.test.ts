import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";
import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { startRazorpayStandIn } from "../../../../dev/stand-ins/razorpay/start-razorpay";
import {
  GatewayBusy,
  GatewayRefusal,
  GatewaySetupFault,
  GatewayUnavailable,
} from "../../ports/gateway";
import { createRazorpayPayments } from "./payments";
import { createRazorpayPayouts } from "./payouts";

const start = new Date("2027-02-01T06:30:00Z");
const day = 24 * 60;
let now: Date;
let razorpay: Awaited<ReturnType<typeof startRazorpayStandIn>>;
let payments: ReturnType<typeof createRazorpayPayments>;
let payouts: ReturnType<typeof createRazorpayPayouts>;

beforeEach(async () => {
  now = start;
  razorpay = await startRazorpayStandIn({ now: () => now }, {});
  payments = createRazorpayPayments(razorpay.access);
  payouts = createRazorpayPayouts(razorpay.access);
});
afterEach(() => razorpay.close());

async function advance(minutes: number) {
  now = new Date(now.getTime() + minutes * 60_000);
  await razorpay.catchUp();
}

async function pay(attempt = {}) {
  const order = await payments.createOrder({ amount: 34_650_00, receipt: randomUUID() });
  return razorpay.pay(order.id, attempt);
}

const all = <Item>(items: AsyncIterable<Item>) => Readable.from(items).toArray();

const refundOf = ({ paymentId }: { paymentId: string }, amount = 16_500_00) => ({
  paymentId,
  amount,
  receipt: randomUUID(),
  idempotencyKey: randomUUID(),
});

const payoutOf = (amount = 29_700_00) => ({
  amount,
  reference: randomUUID(),
  idempotencyKey: randomUUID(),
  account: { holder: "Meera Reddy", number: "50100234567890", ifsc: "HDFC0001234" },
});

describe("payments", () => {
  it.each(["captured", "authorized", "failed", "under_way"])(
    "reads one that is %s",
    async (outcome) => {
      const { orderId, paymentId } = await pay({ outcome, method: "card" });
      expect(await payments.fetchPayment(paymentId)).toEqual({
        id: paymentId,
        orderId,
        amount: 34_650_00,
        currency: "INR",
        status: outcome,
        amountRefunded: 0,
        ...(outcome === "captured" ? { fee: 817_74, tax: 124_74 } : { fee: 0, tax: 0 }),
        method: "card",
        createdAt: start,
      });
    },
  );

  it("knows of a payment under way, though the order's list leaves it out", async () => {
    const { orderId } = await pay({ outcome: "failed" });
    expect((await payments.fetchOrder(orderId)).isUnderWay).toBe(false);
    const { paymentId } = await razorpay.pay(orderId, { outcome: "under_way" });
    expect(await payments.fetchOrder(orderId)).toMatchObject({
      payments: [{ status: "failed" }],
      isUnderWay: true,
    });
    await razorpay.finishPayment(paymentId);
    expect(await payments.fetchOrder(orderId)).toMatchObject({
      payments: [{ status: "failed" }, { status: "captured" }],
      isUnderWay: false,
    });
  });

  it("accepts a signature only for its own order and payment", async () => {
    const [proof, other] = [await pay(), await pay()];
    expect(payments.verifyCheckoutSignature(proof)).toBe(true);
    expect(payments.verifyCheckoutSignature({ ...proof, orderId: other.orderId })).toBe(false);
    expect(payments.verifyCheckoutSignature({ ...proof, signature: "₹".repeat(64) })).toBe(false);
  });

  it("captures once, however many ask", async () => {
    const { paymentId } = await pay({ outcome: "authorized" });
    await expect(payments.capturePayment(paymentId, 100)).rejects.toThrow(GatewayRefusal);
    const captures = [1, 2].map(() => payments.capturePayment(paymentId, 34_650_00));
    expect(await Promise.all(captures)).toMatchObject([
      { status: "captured" },
      { status: "captured" },
    ]);
  });

  it("tells a refunded capture from money that went back uncaptured", async () => {
    const [refunded, lapsed] = [await pay(), await pay({ outcome: "authorized" })];
    await payments.createRefund(refundOf(refunded, 34_650_00));
    await advance(3 * day);
    expect((await payments.fetchPayment(refunded.paymentId)).status).toBe("captured");
    expect((await payments.fetchPayment(lapsed.paymentId)).status).toBe("failed");
  });

  it("pages through a period", async () => {
    const { orderId } = await pay();
    await advance(1);
    for (let tries = 0; tries < 205; tries++) await razorpay.pay(orderId, { outcome: "failed" });
    const ids = new Set();
    for await (const { id } of payments.paymentsBetween({ from: now, to: now })) ids.add(id);
    expect(ids.size).toBe(205);
  });
});

describe("failures", () => {
  it("calls an outage unknown, never a refusal", async () => {
    const request = refundOf(await pay());
    razorpay.faults.down = true;
    await expect(payments.createRefund(request)).rejects.toThrow(GatewayUnavailable);
    expect(await payments.isUp()).toBe(false);
  });

  it("blames our set-up for a key that is refused with a 400, on reads and on writes", async () => {
    const paid = await pay();
    razorpay.faults.setup = "wrong_key";
    await expect(payments.fetchOrder(paid.orderId)).rejects.toThrow(GatewaySetupFault);
    await expect(payments.createRefund(refundOf(paid))).rejects.toThrow(GatewaySetupFault);
    expect(await payments.isUp()).toBe(false);
  });

  it("blames an owner's bank details for nothing but their own faults", async () => {
    const wrongAccount = createRazorpayPayouts({ ...razorpay.access, accountNumber: "12345678" });
    await expect(wrongAccount.createPayout(payoutOf())).rejects.toThrow(GatewaySetupFault);
    razorpay.faults.payouts = "refuse";
    await expect(payouts.createPayout(payoutOf())).rejects.toMatchObject({
      reason: "bank_details",
    });
    razorpay.faults.setup = "wrong_address";
    await expect(payouts.createPayout(payoutOf())).rejects.toThrow(GatewaySetupFault);
  });

  it("takes a 429 to mean that Razorpay is up, and tries again", async () => {
    razorpay.faults.callsPerSecond = 0;
    expect(await payments.isUp()).toBe(true);

    const answers: unknown[] = [];
    payments.watch((failure) => {
      answers.push(failure);
      razorpay.faults.callsPerSecond = Infinity;
    });
    await pay();
    expect(answers).toEqual([expect.any(GatewayBusy), undefined]);
    expect(razorpay.books.orders.size).toBe(1);
  });

  it("paces refunds, and lets a guest's order pass those that wait", async () => {
    const paid = await pay();
    const slow = createRazorpayPayments({ ...razorpay.access, callsPerSecond: 1 });
    const calls: string[] = [];
    razorpay.faults.delay = (call) => void calls.push(call);
    const refunds = [1, 2].map(() => slow.createRefund(refundOf(paid, 100)));
    await setImmediate();
    await Promise.all([slow.createOrder({ amount: 100, receipt: "now" }), ...refunds]);
    const paths = calls.map((call) => call.split("/").at(-1));
    expect(paths.slice(0, 2)).toContain("orders");
    expect(paths.slice(2)).toEqual(["refund"]);
  });
});

describe("refunds", () => {
  it("makes one when the reply is lost, even once the key has been forgotten", async () => {
    const request = refundOf(await pay());
    razorpay.faults.loseReplies.add("refund");
    await expect(payments.createRefund(request)).rejects.toThrow(GatewayUnavailable);
    const { id } = await payments.createRefund(request);
    await advance(8 * day);
    expect(await payments.createRefund(request)).toMatchObject({ id, receipt: request.receipt });
    expect(razorpay.books.refunds.size).toBe(1);
  });

  it("follows one to the bank's reference", async () => {
    const { paymentId } = await payments.createRefund(refundOf(await pay({ method: "card" })));
    const stateAfter = (minutes: number) =>
      advance(minutes).then(() => payments.paymentRefunds(paymentId));
    expect(await stateAfter(1)).toMatchObject([{ status: "pending", bankReference: null }]);
    expect(await stateAfter(1)).toMatchObject([{ status: "processed", bankReference: null }]);
    expect((await stateAfter(day))[0]!.bankReference).toMatch(/^\d{12}$/);
  });

  it("after six months is refused as too old, unless the bank takes an instant one", async () => {
    const [upi, card] = [await pay(), await pay({ method: "card" })];
    await advance(200 * day);
    const tooOld = { name: "GatewayRefusal", reason: "too_old" };
    await expect(payments.createRefund(refundOf(upi))).rejects.toMatchObject(tooOld);
    const instantly = (paid: typeof upi) =>
      payments.createRefund({ ...refundOf(paid), instant: true });
    await expect(instantly(card)).rejects.toMatchObject(tooOld);
    expect(await instantly(upi)).toMatchObject({ status: "pending" });
  });

  it("reads one that is processed at once and fails afterwards", async () => {
    razorpay.faults.refunds = "process_at_once";
    const { id, status } = await payments.createRefund(refundOf(await pay()));
    await razorpay.failRefund(id);
    expect([status, (await payments.fetchRefund(id)).status]).toEqual(["processed", "failed"]);
  });
});

it("settles a payment less its fee, a dashboard refund and a lost dispute, two days later", async () => {
  const { paymentId } = await pay();
  await razorpay.refundInDashboard(paymentId, { amount: 1000_00 });
  const { id } = await razorpay.openDispute(paymentId, { amount: 5000_00 });
  expect(await all(payments.disputes())).toMatchObject([{ id, status: "open", amountDeducted: 0 }]);
  await razorpay.decideDispute(id, { outcome: "lost" });
  expect(await payments.fetchDispute(id)).toMatchObject({
    status: "lost",
    amountDeducted: 5000_00,
  });

  await advance(day);
  await advance(day);
  expect(await all(payments.settledOn("2027-02-02"))).toEqual([]);
  expect(await all(payments.settledOn("2027-02-03"))).toMatchObject([
    { kind: "adjustment", paymentId, debit: 5000_00, disputeId: id },
    { kind: "refund", paymentId, debit: 1000_00, fee: 0 },
    {
      kind: "payment",
      paymentId,
      credit: 33_832_26,
      fee: 817_74,
      bankReference: expect.any(String),
    },
  ]);
});

describe("payouts", () => {
  it("makes one when the reply is lost, and follows it through a reversal", async () => {
    const request = payoutOf();
    razorpay.faults.loseReplies.add("payout");
    await expect(payouts.createPayout(request)).rejects.toThrow(GatewayUnavailable);
    const { id } = await payouts.createPayout(request);
    await payouts.createPayout(payoutOf());
    expect(await payouts.findPayouts(request.reference)).toMatchObject([
      { id, status: "processing" },
    ]);

    await advance(2);
    expect(await payouts.fetchPayout(id)).toMatchObject({ status: "paid", failureReason: null });
    await razorpay.reversePayout(id);
    expect(await payouts.fetchPayout(id)).toMatchObject({
      status: "reversed",
      failureReason: "beneficiary_bank_rejected",
    });
  });

  it.each([
    [5_00_000_00, "IMPS"],
    [5_00_000_01, "RTGS"],
  ])("sends %i paise by %s", async (amount, mode) => {
    const { id } = await payouts.createPayout(payoutOf(amount));
    expect(razorpay.books.payouts.get(id)?.mode).toBe(mode);
  });

  it("reaches by NEFT an account that refuses IMPS", async () => {
    razorpay.faults.payouts = "refuse_imps";
    const first = await payouts.createPayout(payoutOf());
    const second = await payouts.createPayout({ ...payoutOf(), avoidImps: true });
    await advance(2);
    expect(await payouts.fetchPayout(first.id)).toMatchObject({ failure: "no_imps", fee: 0 });
    expect(await payouts.fetchPayout(second.id)).toMatchObject({ status: "paid", fee: 5_90 });

    const { id } = await razorpay.collectPayoutFees();
    expect(await payouts.fetchPayout(id)).toMatchObject({ collectsFees: true, amount: 5_90 });
  });

  it.each([
    ["queue", "balance"],
    ["await_approval", "approval"],
  ] as const)(
    "says why one must %s, and that a person stopped it",
    async (handling, waitingFor) => {
      razorpay.faults.payouts = handling;
      const payout = await payouts.createPayout(payoutOf());
      expect(payout).toMatchObject({ status: "processing", waitingFor });
      await razorpay.stopPayout(payout.id);
      expect(await payouts.fetchPayout(payout.id)).toMatchObject({
        status: "failed",
        failure: "stopped",
      });
    },
  );
});

describe("webhooks", () => {
  const signed = (webhook: any) =>
    [Buffer.from(webhook.body), razorpay.webhooks.headersFor(webhook)] as const;

  it("translates each event, and keeps nothing about the payer", async () => {
    await payments.createRefund(refundOf(await pay()));
    await payouts.createPayout(payoutOf());
    await advance(2);
    const { waiting } = razorpay.webhooks;
    const events = waiting.map((webhook) =>
      (webhook.event.startsWith("payout") ? payouts : payments).readWebhook(...signed(webhook)),
    );
    expect(events).toMatchObject([
      { id: waiting[0]!.id, kind: "payment", payment: { status: "authorized" } },
      { kind: "payment", payment: { status: "captured" } },
      { kind: "payment", payment: { status: "captured" } },
      { kind: "payout", payout: { status: "processing" } },
      { kind: "refund", refund: { status: "processed", amount: 16_500_00 } },
      { kind: "payout", payout: { status: "paid" } },
    ]);
    expect(JSON.stringify(waiting)).toContain("payer@");
    expect(JSON.stringify(events)).not.toMatch(/payer@|\+91|HDFC/);
  });

  it.each(["failed", "authorized"])(
    "goes by the status %s, though the event says captured",
    async (status) => {
      await pay({ outcome: status, method: "card" });
      const [webhook] = razorpay.webhooks.waiting;
      expect(webhook!.body).toContain('"captured":true');
      expect(payments.readWebhook(...signed(webhook))).toMatchObject({ payment: { status } });
    },
  );

  it("reads a dispute, and not the payment that comes with it", async () => {
    const { paymentId } = await pay({ webhook: false });
    await razorpay.openDispute(paymentId);
    expect(payments.readWebhook(...signed(razorpay.webhooks.waiting[0]))).toMatchObject({
      kind: "dispute",
      dispute: { paymentId, amount: 34_650_00, respondBy: new Date("2027-02-08T06:30:00Z") },
    });
  });

  it("accepts the previous secret, and no other secret or changed byte", async () => {
    await pay();
    const [body, headers] = signed(razorpay.webhooks.waiting[0]);
    const knowing = (...webhookSecrets: string[]) =>
      createRazorpayPayments({ ...razorpay.access, webhookSecrets });
    expect(knowing("new", razorpay.webhooks.secret).readWebhook(body, headers)).not.toBeNull();
    expect(knowing("new").readWebhook(body, headers)).toBeNull();
    expect(payments.readWebhook(Buffer.from(`${body} `), headers)).toBeNull();
    expect(payments.readWebhook(body, {})).toBeNull();
  });

  it.each([[[]], [null], [undefined]])(
    "reads a refund whose acquirer data is %j",
    (acquirer_data) => {
      const entity = {
        id: "rfnd_1",
        payment_id: "pay_1",
        amount: 100,
        status: "failed",
        created_at: 1,
        acquirer_data,
      };
      const body = JSON.stringify({ payload: { refund: { entity } } });
      expect(payments.readWebhook(...signed({ id: "evt_1", body }))).toMatchObject({
        refund: { receipt: null, bankReference: null },
      });
    },
  );

  it.each(['{"payload":{"settlement":{"entity":{}}}}', "{"])(
    "acknowledges the signed body %s",
    (body) => {
      expect(payments.readWebhook(...signed({ id: "evt_1", body }))).toEqual({
        id: "evt_1",
        kind: "other",
      });
    },
  );
});
