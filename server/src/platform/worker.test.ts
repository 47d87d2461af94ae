import { after } from "@amrai/core/dates";
import { makeWorkerUtils } from "graphile-worker";
import { sql } from "kysely";
import { expect, it, onTestFinished, vi } from "vitest";
import { book, cancel, hold, nightsFrom, reread } from "../../../test/support/bookings";
import { useMarketplace } from "../../../test/support/marketplace";
import { useScene } from "../../../test/support/scene";
import { removeDocument } from "../features/media/remove-files";
import { createMetricsServer } from "../production/metrics";
import { openPool } from "./database";
import { sweepBatch, sweepEach } from "./jobs";
import type { Sweep } from "./jobs";
import { runSweep } from "./sweep-runs";
import { createWorker } from "./worker";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);

const eventually = <Value>(read: () => Value) => expect.poll(read, { timeout: 60_000 });
const moreThanAnyLane = 10;

/** A service that answers nothing until the test lets it. */
function hang() {
  let end!: () => void;
  const ended = new Promise<undefined>((resolve) => (end = () => resolve(undefined)));
  return { wait: vi.fn(() => ended), end };
}

it("confirms a payment while mail, the file store and Razorpay all hang with work waiting", async () => {
  const { guest, property } = scene;
  const { razorpay, deps, server } = market;
  const stays = [];
  for (let count = 0; count < moreThanAnyLane; count++) {
    stays.push(await book(market, guest, property, nightsFrom(market, 20 + count, 1)));
  }
  for (const stay of stays) {
    await cancel(guest, stay);
    await removeDocument(market.db, `documents/${stay.id}`);
  }
  const held = await hold(guest, property, nightsFrom(market, 10));

  const [mail, files, gateway] = [hang(), hang(), hang()];
  vi.spyOn(deps.mail, "send").mockImplementation(mail.wait);
  vi.spyOn(deps.files, "remove").mockImplementation(files.wait);
  razorpay.faults.delay = gateway.wait;
  onTestFinished(async () => {
    for (const service of [mail, files, gateway]) service.end();
    await server.worker.stop();
    vi.restoreAllMocks();
  });
  await server.worker.start();
  const hungCalls = () => [mail, files, gateway].flatMap(({ wait }) => wait.mock.calls).length;
  await eventually(hungCalls).toBeGreaterThanOrEqual(8);

  await razorpay.pay(held.orderId);
  await eventually(() => reread(guest, held)).toMatchObject({ status: "confirmed" });
});

it("runs one copy of a sweep at a time across processes, however often it falls due", async () => {
  const [slow, quick] = [hang(), vi.fn(() => Promise.resolve())];
  const pgPool = openPool(market.deps.settings, market.deps.log);
  const features = [{ sweeps: { slow: slow.wait, quick } }];
  const workers = [1, 2].map(() => createWorker(market.deps, pgPool, features));
  const queue = await makeWorkerUtils({ pgPool });
  onTestFinished(async () => {
    slow.end();
    await Promise.all([...workers.map((worker) => worker.stop()), queue.release()]);
    await sql`delete from graphile_worker._private_jobs`.execute(market.db);
    await pgPool.end();
  });
  for (const worker of workers) await worker.start();

  for (let minute = 1; minute <= 3; minute++) {
    for (const { name, spec } of workers[0]!.sweeps) await queue.addJob(name, {}, spec);
    await eventually(() => quick.mock.calls.length).toBeGreaterThanOrEqual(minute);
  }
  expect(slow.wait).toHaveBeenCalledOnce();
  slow.end();
  await eventually(() => slow.wait.mock.calls.length).toBeGreaterThan(1);
});

it("stops a sweep at its time budget, and counts its lag until a run leaves nothing", async () => {
  const { deps, clock, server } = market;
  const metrics = createMetricsServer({ ...server, http: { addHook: vi.fn() } as never });
  async function lagAfter(sweep: Sweep) {
    clock.advanceMinutes(1);
    await runSweep(deps, "completeStays", sweep).catch(() => undefined);
    const { body } = await metrics.inject("/metrics");
    return Number(/amrai_sweep_lag_seconds\{sweep="completeStays"} (\d+)/.exec(body)![1]);
  }
  const rows = (length: number) => Array.from({ length }, (_, id) => ({ id: String(id) }));
  const slowRow = vi.fn(() => Promise.resolve(clock.set(after(clock.now(), 10_000))));
  const quickRow = () => Promise.resolve();

  expect(await lagAfter((run) => sweepEach(run, rows(9), quickRow))).toBe(0);
  expect(await lagAfter((run) => sweepEach(run, rows(9), slowRow))).toBe(100);
  expect(slowRow).toHaveBeenCalledTimes(4);
  expect(await lagAfter((run) => sweepEach(run, rows(sweepBatch), quickRow))).toBe(160);
  expect(await lagAfter(() => Promise.reject(new Error("It broke")))).toBe(220);
  expect(await lagAfter((run) => sweepEach(run, rows(9), quickRow))).toBe(0);
});
