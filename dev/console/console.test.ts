import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { cancel, hold, longWeekend, reread } from "../../test/support/bookings";
import { useMarketplace } from "../../test/support/marketplace";
import { useScene } from "../../test/support/scene";
import { startStandIns } from "../stand-ins/start-stand-ins";
import { createConsole } from "./create-console";

const market = useMarketplace();
const scene = useScene(market);
let devConsole: Awaited<ReturnType<typeof createConsole>>;
beforeAll(async () => void (devConsole = await createConsole(market.server, market)));
afterAll(() => devConsole.close());

const call = async (method: "GET" | "POST" | "PUT", url: string, payload?: object) =>
  (await devConsole.inject({ method, url, payload })).json();

it("pays an order, and settles its refund two minutes of the clock later", async () => {
  const { guest, property } = scene;
  const booking = await hold(guest, property, longWeekend(market));
  const order = `/orders/${booking.orderId}`;
  const payment = await call("POST", `${order}/payments`, { webhook: true });
  expect(payment).toMatchObject({ order_id: booking.orderId, amount: 34_650_00, captured: true });
  expect((await reread(guest, booking)).status).toBe("confirmed");

  await cancel(guest, booking);
  await call("POST", "/clock", { advanceMinutes: 0 });
  expect((await call("GET", order)).refunds).toMatchObject([{ status: "pending" }]);
  await call("POST", "/clock", { advanceMinutes: 2 });
  expect((await reread(guest, booking)).refundStatus).toBe("done");

  const { items } = await call("GET", `/mail?to=${guest.email.toUpperCase()}`);
  expect(new Set(items.map(({ to }: any) => to))).toEqual(new Set([guest.email]));
  expect(items[0].subject).toMatch(/refund/i);
});

it("opens and decides a dispute, and refunds in the dashboard, with or without webhooks", async () => {
  const { orderId } = await hold(scene.guest, scene.property, longWeekend(market));
  const payment = `/payments/${(await call("POST", `/orders/${orderId}/payments`, {})).id}`;
  const { delivered } = market.razorpay.webhooks;
  delivered.length = 0;

  const dispute = await call("POST", `${payment}/disputes`, { amount: 5000_00, webhook: false });
  expect(dispute).toMatchObject({ amount: 5000_00, status: "open" });
  await call("POST", `/disputes/${dispute.id}/outcome`, { outcome: "won" });
  expect(await call("POST", `${payment}/refunds`, { amount: 1000_00 })).toMatchObject({
    status: "processed",
    receipt: null,
  });
  expect(delivered.map(({ event }) => event)).toEqual(["payment.dispute.won", "refund.processed"]);
  expect(await call("POST", `${payment}/disputes`, { amount: 99_999_00 })).toMatchObject({
    statusCode: 400,
  });
});

it("turns the gateway off and on", async () => {
  const booking = () => hold(scene.guest, scene.property, longWeekend(market));
  await call("PUT", "/gateway", { up: false });
  await expect(booking()).rejects.toMatchObject({ status: 503 });
  await call("PUT", "/gateway", { up: true });
  expect((await booking()).status).toBe("pending_payment");
});

it("lets another origin reach the payment sheet's route, but not the mail", async () => {
  const headers = { origin: "http://localhost:8081" };
  const allowed = async (method: "GET" | "POST", url: string) =>
    (await devConsole.inject({ method, url, headers })).headers["access-control-allow-origin"];
  expect(await allowed("POST", "/orders/any/checkout")).toBe("*");
  expect(await allowed("GET", "/mail")).toBeUndefined();
});

it("keeps the gateway's books, the clock and the files across a restart", async () => {
  const dataFolder = await mkdtemp(path.join(tmpdir(), "amrai-data-"));
  onTestFinished(() => rm(dataFolder, { recursive: true }));
  const before = await startStandIns({ dataFolder, now: "2040-06-01" });
  const order = await before.services.payments.createOrder({ amount: 100, receipt: "first" });
  const { paymentId } = await before.razorpay.pay(order.id);
  await before.services.files.put("photos/one", Buffer.from("a photo"), "image/jpeg");
  await before.close();

  const { services, close } = await startStandIns({ dataFolder });
  onTestFinished(close);
  expect((await services.payments.fetchOrder(order.id)).payments).toMatchObject([
    { id: paymentId, status: "captured" },
  ]);
  expect(services.clock.now().getUTCFullYear()).toBe(2040);
  expect(String(await services.files.get("photos/one"))).toBe("a photo");
});
