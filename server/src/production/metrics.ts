import { dateInIndia } from "@amrai/core/dates";
import { fastify } from "fastify";
import { sql } from "kysely";
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from "prom-client";
import type { Server } from "../create-server";
import type { Deps } from "../platform/deps";

const backlogHelp = {
  job_lag_seconds: "How long the oldest job that is due has waited",
  dead_jobs: "Jobs that have used up their tries",
  oldest_unpaid_refund_age_seconds: "Age of the oldest refund that hasn't reached the guest",
  texts_sent_today: "Texts sent since midnight in India",
  texts_refused_today: "Texts not sent since midnight in India, because of SMS_DAILY_LIMIT",
  texts_daily_limit: "SMS_DAILY_LIMIT",
};

/** A server for a private port: Prometheus metrics, and health checks for a process with no API. */
export function createMetricsServer({ http, deps, worker, liveConnections }: Server) {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requests = new Histogram({
    name: "amrai_http_request_duration_seconds",
    help: "Time to answer a request",
    labelNames: ["method", "route", "status"],
    registers,
  });
  http.addHook("onResponse", ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? "none", status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const backlog = new Map(
    Object.entries(backlogHelp).map(([name, help]) => [
      name,
      new Gauge({ name: `amrai_${name}`, help, registers }),
    ]),
  );

  const sweepLag = new Gauge({
    name: "amrai_sweep_lag_seconds",
    help: "How long ago a sweep last began a run that left nothing undone",
    labelNames: ["sweep"],
    registers,
  });

  new Gauge({
    name: "amrai_live_connections",
    help: "Apps that have a live connection to this process",
    registers,
    collect() {
      this.set(liveConnections());
    },
  });

  const gatewayCalls = new Counter({
    name: "amrai_gateway_calls_total",
    help: "Calls to Razorpay and RazorpayX, by how they ended",
    labelNames: ["gateway", "outcome"],
    registers,
  });
  for (const gateway of ["payments", "payouts"] as const) {
    deps[gateway].watch((failure) =>
      gatewayCalls.inc({ gateway, outcome: failure?.name ?? "Answered" }),
    );
  }

  const metrics = fastify({ forceCloseConnections: true });
  metrics.get("/metrics", async (_request, reply) => {
    // While PostgreSQL is away the backlog is unknown, and the process's own figures matter most.
    const rows = await measureBacklog(deps).catch(() => []);
    for (const [name, gauge] of backlog) {
      gauge.set(rows.find((row) => row.name === name)?.value ?? NaN);
    }
    const runs = await deps.db
      .selectFrom("sweepRuns")
      .select(["name", "caughtUpAt"])
      .execute()
      .catch(() => []);
    sweepLag.reset();
    for (const { name: sweep, caughtUpAt } of runs) {
      // The table also remembers the sweeps of earlier releases.
      if (!worker.sweeps.some(({ name }) => name === `sweep:${sweep}`)) continue;
      sweepLag.set({ sweep }, (deps.clock.now().getTime() - caughtUpAt.getTime()) / 1000);
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });
  metrics.get("/health/:check", async ({ url }, reply) => {
    const { statusCode, body } = await http.inject(url);
    return reply.code(statusCode).type("application/json").send(body);
  });
  return metrics;
}

async function measureBacklog({ db, clock, settings }: Deps) {
  const { rows } = await sql<{ name: keyof typeof backlogHelp; value: number }>`
    select 'job_lag_seconds' as name, coalesce(extract(epoch from now() - min(run_at)), 0) as value
    from graphile_worker.jobs
    where locked_at is null and attempts < max_attempts and run_at <= now()
    union all
    select unnest(array['texts_sent_today', 'texts_refused_today', 'texts_daily_limit']),
           unnest(array[coalesce(max(sent), 0), coalesce(max(refused), 0), ${settings.SMS_DAILY_LIMIT}])
    from text_counts where day = ${dateInIndia(clock.now())}
    union all
    select 'dead_jobs', count(*)
    from graphile_worker.jobs where locked_at is null and attempts >= max_attempts
    union all
    select 'oldest_unpaid_refund_age_seconds',
           coalesce(extract(epoch from ${clock.now()}::timestamptz - min(created_at)), 0)
    from refunds where status <> 'done'
  `.execute(db);
  return rows;
}
