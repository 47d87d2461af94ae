import { features } from "./features";
import { createAuthenticator } from "./features/accounts/authenticate";
import { forItsTeam } from "./features/teams/authorize";
import { migrations } from "./migrations";
import { openDatabase } from "./platform/database";
import type { Deps } from "./platform/deps";
import { createHttp } from "./platform/http/create-http";
import { serveLive } from "./platform/live";
import { createLog } from "./platform/log";
import { migrate } from "./platform/migrate";
import type { Settings } from "./platform/settings";
import { createVault } from "./platform/vault";
import { createWorker } from "./platform/worker";
import { GatewaySetupFault, GatewayUnavailable } from "./ports/gateway";
import type { Services } from "./ports/services";

export type Server = Awaited<ReturnType<typeof createServer>>;

/** Migrates and assembles the server. The caller listens, starts the worker, or both. */
export async function createServer(
  settings: Settings,
  services: Services,
  log = createLog(settings.LOG_LEVEL),
) {
  await migrate(settings.DATABASE_URL, migrations, log);
  const { pool, db } = openDatabase(settings, log);
  const deps: Deps = { ...services, db, settings, log, vault: createVault(settings) };
  for (const { onStart } of features) await onStart?.(deps);
  const endpoints = features.flatMap((feature) => feature.routes ?? []).map(forItsTeam);
  const authenticate = createAuthenticator(deps);
  const http = await createHttp(deps, endpoints, authenticate);
  const liveConnections = serveLive(http, deps, authenticate);
  const worker = createWorker(deps, pool, features);
  for (const gateway of [services.payments, services.payouts]) {
    gateway.watch((err) => {
      if (err instanceof GatewaySetupFault) log.error({ err }, "Razorpay refuses our set-up");
      else if (err instanceof GatewayUnavailable) log.warn({ err }, "A call to Razorpay failed");
    });
  }
  http.addHook("onListen", async () => {
    for (const { warmUp } of features) {
      await warmUp?.(deps).catch((err: unknown) => log.warn({ err }, "Warming up failed"));
    }
  });

  return {
    http,
    deps,
    worker,
    liveConnections,
    waitingQueries: () => pool.waitingCount,
    close: async () => {
      await Promise.all([http.close(), worker.stop()]);
      await pool.end();
    },
  };
}
