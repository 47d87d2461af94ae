import { randomBytes } from "node:crypto";
import * as accounts from "@amrai/core/contract/accounts";
import { listKycQueue } from "@amrai/core/contract/kyc";
import { addPhoto } from "@amrai/core/contract/listings";
import { releaseAbandonedJobs } from "@amrai/server/platform/jobs";
import { createVault } from "@amrai/server/platform/vault";
import { sql } from "kysely";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { cancel, hold, longWeekend, reread } from "../support/bookings";
import { deploy, type Deployment, type ServerProcess } from "../support/built-server";
import { createClient } from "../support/client";
import { startDatabaseProxy } from "../support/database-proxy";
import { kycForm, plainPhoto } from "../support/listings";
import { useMarketplace } from "../support/marketplace";
import { newestCode } from "../support/people";
import { useScene } from "../support/scene";

// The built server runs on the real clock.
const market = useMarketplace({ now: undefined });
const scene = useScene(market);
let deployment: Deployment;
let database: Awaited<ReturnType<typeof startDatabaseProxy>>;
let api: ServerProcess;
let worker: ServerProcess;

beforeAll(async () => {
  deployment = await deploy(market);
  database = await startDatabaseProxy(market.env.DATABASE_URL);
  const start = (ROLE: string) =>
    deployment.start({ ROLE, DATABASE_URL: database.url, LOG_LEVEL: "debug" });
  [api, worker] = await Promise.all([start("api"), start("worker")]);
  market.razorpay.webhooks.apiUrl = api.url;
});
afterAll(async () => {
  await deployment.close();
  database.close();
});

const eventually = (read: () => unknown) => expect.poll(read, { timeout: 30_000, interval: 25 });
const statusOf = async (url: string) => (await fetch(url)).status;
const as = ({ token }: { token: string }) => createClient(api.url, token);

async function metric(name: string) {
  const text = await (await fetch(`${worker.metricsUrl}/metrics`)).text();
  return Number(new RegExp(`^amrai_${name} (.*)`, "m").exec(text)![1]);
}

/** Keeps a table locked while `meanwhile` runs, which can wait for some query to queue behind it. */
function whileLocked(
  table: string,
  meanwhile: (someoneWaits: () => Promise<void>) => Promise<void>,
) {
  const waiters = sql`select from pg_locks where relation = ${table}::regclass and not granted`;
  return market.db.transaction().execute(async (tx) => {
    await sql`lock table ${sql.table(table)}`.execute(tx);
    await meanwhile(async () => {
      await eventually(async () => (await waiters.execute(tx)).rows.length).toBeGreaterThan(0);
    });
  });
}

it("signs in, books, cancels and refunds through the real adapters", async () => {
  const anyone = createClient(api.url);
  const email = "asha.rao@example.com";
  await anyone.call(accounts.sendEmailCode, { body: { email } });
  const code = newestCode(deployment.smtp.inbox);
  const guest = as(await anyone.call(accounts.createSession, { body: { email, code } }));
  await guest.call(accounts.updateMe, { body: { name: "Asha Rao" } });
  await guest.call(accounts.registerDevice, { body: { pushToken: "ExponentPushToken[asha]" } });

  const booking = await hold(guest, scene.property, longWeekend(market));
  await market.razorpay.pay(booking.orderId);
  await eventually(() => reread(guest, booking)).toMatchObject({ status: "confirmed" });
  await eventually(() => deployment.expo.requests.map(({ body }) => body).join()).toContain(
    "[asha]",
  );

  await cancel(guest, booking);
  const refunds = () => market.razorpay.order(booking.orderId).refunds;
  await eventually(refunds).toMatchObject([{ amount: 34_650_00, status: "pending" }]);
  expect(await metric("oldest_unpaid_refund_age_seconds")).toBeGreaterThan(0);

  market.clock.advanceMinutes(2);
  await market.razorpay.catchUp();
  await eventually(() => reread(guest, booking)).toMatchObject({
    status: "cancelled_by_guest",
    refundStatus: "done",
  });
  await eventually(() => deployment.smtp.inbox.map(({ subject }) => subject).join()).toMatch(
    /refund/i,
  );
  expect(await metric("oldest_unpaid_refund_age_seconds")).toBe(0);
  expect([...api.log, ...worker.log].join()).not.toMatch(/asha|9876543210/i);
});

it("signs in with Google, and keeps photos in the bucket", async () => {
  const idToken = await market.google.signToken({ email: "meera@gmail.com" });
  const { session } = await createClient(api.url).call(accounts.createGoogleSession, {
    body: { idToken },
  });
  expect(session?.user.email).toBe("meera@gmail.com");

  const upload = { params: { id: scene.property.id }, file: await plainPhoto() };
  const { photos } = await as(scene.owner).call(addPhoto, upload);
  expect(await statusOf(api.url + photos.at(-1)!.cardUrl)).toBe(200);
  expect(deployment.bucket.requests.map(({ method }) => method)).toEqual([
    "PUT",
    "PUT",
    "PUT",
    "GET",
  ]);
});

it("keeps metrics off the public port, and logs a request under the id that it returned", async () => {
  const response = await fetch(`${api.url}/metrics`);
  expect(response.status).toBe(404);
  await eventually(() => api.log.join()).toContain(response.headers.get("x-request-id"));
  expect(worker.url).toBeUndefined();
  await eventually(() => metric("job_lag_seconds")).toBe(0);
});

it("names every missing or weak setting at once, and doesn't start", async () => {
  const wrong = {
    ENCRYPTION_KEYS: Buffer.alloc(32).toString("base64"),
    PUBLIC_URL: "http://amrai.example",
    RAZORPAY_KEY_SECRET: undefined,
    SESSION_SECRET: "secret".repeat(8),
    SMTP_URL: "",
    TRUSTED_PROXIES: "true",
  };
  const { code, stderr } = await deployment.run([], wrong).catch((failure) => failure);
  expect(code).toBe(1);
  expect(stderr.match(/(?<=^ {2})\w+/gm)).toEqual(Object.keys(wrong));
  expect(stderr).not.toContain(wrong.SESSION_SECRET);
});

it("grants and withdraws the reviewer role by command, from the next request", async () => {
  const openQueue = async () => (await as(scene.guest).send(listKycQueue)).status;
  await deployment.run(["grant-reviewer", scene.guest.email.toUpperCase()]);
  expect(await openQueue()).toBe(200);
  await deployment.run(["withdraw-reviewer", scene.guest.email]);
  expect(await openQueue()).toBe(403);
});

it("rotates the encryption key, after which the old one isn't needed", async () => {
  const newKey = randomBytes(32).toString("base64");
  await deployment.run(["rotate-key"], {
    ENCRYPTION_KEYS: `${newKey},${market.env.ENCRYPTION_KEYS}`,
  });
  const vault = createVault({ ...market.deps.settings, ENCRYPTION_KEYS: newKey });
  const { sealedPan } = await market.db
    .selectFrom("kyc")
    .select("sealedPan")
    .executeTakeFirstOrThrow();
  expect(String(vault.open(sealedPan!))).toBe(kycForm.pan);
});

it("outlives losing PostgreSQL in the middle of a job, and works again when it returns", async () => {
  const guest = as(scene.guest);
  const booking = await hold(guest, scene.property, longWeekend(market));
  onTestFinished(database.mend);
  await whileLocked("rate_limits", async (someoneWaits) => {
    await sql`select graphile_worker.add_job('sweep:clearSpentLimits')`.execute(market.db);
    await someoneWaits();
    database.cut();
  });
  await expect(reread(guest, booking)).rejects.toMatchObject({ status: 503 });
  for (const url of [api.url, worker.metricsUrl]) {
    expect(await statusOf(`${url}/health/ready`)).toBe(503);
    expect(await statusOf(`${url}/health/live`)).toBe(200);
  }
  expect(await metric("job_lag_seconds")).toBeNaN();

  database.mend();
  await market.razorpay.pay(booking.orderId);
  await eventually(() => reread(guest, booking)).toMatchObject({ status: "confirmed" });
});

it("frees the jobs of a worker that vanished", async () => {
  const abandoned = sql`select from graphile_worker.jobs where locked_by = 'killed'`;
  await sql`select graphile_worker.add_job('interrupted', job_key => 'interrupted')`.execute(
    market.db,
  );
  const lockedFor = (time: string) =>
    sql`
    update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now() - ${time}::interval
    where key = 'interrupted'`.execute(market.db);

  for (const [time, stillLocked] of [
    ["4 minutes", 1],
    ["6 minutes", 0],
  ] as const) {
    await lockedFor(time);
    await releaseAbandonedJobs(market.deps);
    expect((await abandoned.execute(market.db)).rows).toHaveLength(stillLocked);
  }
});

it("answers the request under way on SIGTERM, takes no new one, and exits cleanly", async () => {
  expect(await worker.stop()).toBe(0);
  let underWay, exitCode;
  await whileLocked("sign_ins", async (someoneWaits) => {
    underWay = as(scene.guest).call(accounts.getMe);
    await someoneWaits();
    exitCode = api.stop();
    await eventually(() => statusOf(`${api.url}/health/live`).catch(() => "refused")).toBe(
      "refused",
    );
  });
  expect(await underWay).toMatchObject({ id: scene.guest.id });
  expect(await exitCode).toBe(0);
});
