import path from "node:path";
import { startDevServer } from "../../dev/start-dev-server";
import { createMigratedDatabase } from "../../test/support/database";
import { freePort } from "../../test/support/free-port";
import { testStart } from "../../test/support/settings";
import { handlesOn } from "../../test/support/start-marketplace";
import { webRoot } from "./export-app";

export type BrowserMarketplace = Awaited<ReturnType<typeof startBrowserMarketplace>>;

// A browser keeps the app's compiled code for as long as its address stays the same.
let ports: [number, number] | undefined;

/**
 * The dev server on a scratch database, in the shape that the server tests' set-up code takes.
 * A process has one at a time.
 */
export async function startBrowserMarketplace({ isTaxed = true } = {}) {
  const database = await createMigratedDatabase();
  const [port, consolePort] = (ports ??= [await freePort(), await freePort()]);
  const { apiUrl, consoleUrl, server, standIns, close } = await startDevServer({
    databaseUrl: database.url,
    webRoot: path.resolve(webRoot),
    port,
    consolePort,
    demoData: false,
    now: testStart,
    env: {
      // Most journeys follow the specification's figures, which are before tax.
      ...(!isTaxed && { COMPANY_GSTINS: "" }),
      // The server tests run beside these, and PostgreSQL allows 100 connections by default.
      DATABASE_POOL_SIZE: "6",
      LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
    },
  });

  const handles = handlesOn(standIns, () => ({ server, url: apiUrl }));
  return {
    ...handles,
    consoleUrl,
    async close() {
      // The browser outlives the server, which would wait for its spare connections.
      server.http.server.closeAllConnections();
      await close();
      await database.drop();
    },
  };
}
