import { createServer } from "@amrai/server/create-server";
import type { Server } from "@amrai/server/create-server";
import type { Log } from "@amrai/server/platform/log";
import { readSettings } from "@amrai/server/platform/settings";
import { advance, settle } from "../../dev/due-work";
import { startStandIns } from "../../dev/stand-ins/start-stand-ins";
import type { StandInOptions, StandIns } from "../../dev/stand-ins/start-stand-ins";
import { createClient } from "./client";
import { createMigratedDatabase } from "./database";
import { testSettings } from "./settings";

export interface MarketplaceOptions extends StandInOptions {
  settings?: Record<string, string>;
  log?: Log;
}

export type Marketplace = Awaited<ReturnType<typeof startMarketplace>>;

/** The real server on a scratch database and stand-ins. Jobs and sweeps run only when asked to. */
export async function startMarketplace(options: MarketplaceOptions = {}) {
  const database = await createMigratedDatabase();
  const standIns = await startStandIns(options);
  const env = { ...testSettings(database.url), ...options.settings };

  async function start() {
    const server = await createServer(readSettings(env), standIns.services, options.log);
    const url = await server.http.listen({ host: "127.0.0.1", port: 0 });
    standIns.razorpay.webhooks.apiUrl = url;
    return { server, url };
  }
  let running = await start();

  const handles = handlesOn(standIns, () => running);
  return Object.assign(handles, {
    env,
    /** Replaces the server with a new one on the same database. */
    async restart(changedSettings: Record<string, string> = {}) {
      await running.server.close();
      Object.assign(env, changedSettings);
      running = await start();
    },
    async close() {
      await running.server.close();
      await Promise.all([standIns.close(), database.drop()]);
    },
  });
}

/** What a test's set-up holds a marketplace by. Each follows the server through a restart. */
export function handlesOn(standIns: StandIns, running: () => { server: Server; url: string }) {
  return {
    ...standIns,
    get url() {
      return running().url;
    },
    get server() {
      return running().server;
    },
    get deps() {
      return running().server.deps;
    },
    get db() {
      return running().server.deps.db;
    },
    anyone: createClient(() => running().url),
    as: (token: string) => createClient(() => running().url, token),
    settle: () => settle(running().server, standIns),
    advance: (minutes: number) => advance(running().server, standIns, minutes),
  };
}
