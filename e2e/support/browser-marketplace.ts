import path from "node:path";
import { startDevServer } from "../../dev/start-dev-server";
import { createMigratedDatabase } from "../../test/support/database";
import { freePort } from "../../test/support/free-port";
import { testStart } from "../../test/support/settings";
import { handlesOn } from "../../test/support/start-marketplace";
import { webRoot } from "./export-app";

export type BrowserMarketplace = Awaited<ReturnType<typeof startBrowserMarketplace>>;

/** The dev server on a scratch database, in the shape that the server tests' set-up code takes. */
export async function startBrowserMarketplace({ isTaxed = true } = {}) {
  const database = await createMigratedDatabase();
  const [port, consolePort] = await Promise.all([freePort(), freePort()]);
  const { apiUrl, consoleUrl, server, standIns, close } = await startDevServer({
    databaseUrl: database.url,
    webRoot: path.resolve(webRoot),
    port,
    consolePort,
    demoData: false,
    now: testStart,
    // Most journeys follow the specification's figures, which are before tax.
    env: { ...(!isTaxed && { COMPANY_GSTINS: "" }), LOG_LEVEL: process.env.LOG_LEVEL ?? "silent" },
  });

  const handles = handlesOn(standIns, () => ({ server, url: apiUrl }));
  return {
    ...handles,
    consoleUrl,
    async close() {
      await close();
      await database.drop();
    },
  };
}
