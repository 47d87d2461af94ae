import { once } from "node:events";
import { createServer } from "node:net";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { startDevServer } from "../../dev/start-dev-server";
import { createClient } from "../../test/support/client";
import { createScratchDatabase } from "../../test/support/database";
import { webRoot } from "./export-app";

export type BrowserMarketplace = Awaited<ReturnType<typeof startBrowserMarketplace>>;

/** The dev server on a scratch database, in the shape that the server tests' set-up code takes. */
export async function startBrowserMarketplace() {
  const database = await createScratchDatabase();
  const [port, consolePort] = await Promise.all([freePort(), freePort()]);
  const { apiUrl, consoleUrl, server, standIns, close } = await startDevServer({
    databaseUrl: database.url,
    webRoot: path.resolve(webRoot),
    port,
    consolePort,
    demoData: false,
    env: { LOG_LEVEL: process.env.LOG_LEVEL ?? "silent" },
  });

  async function settle() {
    await server.runJobs();
    await standIns.razorpay.catchUp();
    await server.runJobs();
  }

  return {
    ...standIns,
    url: apiUrl,
    consoleUrl,
    server,
    deps: server.deps,
    db: server.deps.db,
    anyone: createClient(apiUrl),
    as: (token: string) => createClient(apiUrl, token),
    settle,
    async advance(minutes: number) {
      standIns.clock.advanceMinutes(minutes);
      await standIns.razorpay.catchUp();
      await server.runDueWork();
      await settle();
    },
    async close() {
      await close();
      await database.drop();
    },
  };
}

async function freePort() {
  const server = createServer().listen(0, "localhost");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}
