import { rm } from "node:fs/promises";
import path from "node:path";
import { createServer } from "@amrai/server/create-server";
import { readSettings } from "@amrai/server/platform/settings";
import { serveWebApp } from "@amrai/server/web/serve-web-app";
import { createConsole } from "./console/create-console";
import { sampleCompany } from "./demo/company";
import { loadDemoData } from "./demo/load-demo-data";
import { discardUnfinishedDemo } from "./demo/unfinished-demo";
import { ensureDatabase } from "./postgres";
import { startStandIns, type StandInOptions } from "./stand-ins/start-stand-ins";

interface DevServerOptions extends Omit<StandInOptions, "dataFolder"> {
  databaseUrl: string;
  port: number;
  consolePort: number;
  /** This computer's address on the network. Giving it opens the servers to phones. */
  lanHost?: string;
  /** Where links in mail lead. By default, the API's own address. */
  appUrl?: string;
  /** An exported web app for the API to serve, as it does in production. */
  webRoot?: string;
  /** False for a scratch database: it is left empty, and the stand-ins keep nothing. */
  demoData?: boolean;
  /** Server settings that replace the ones for development. */
  env?: NodeJS.ProcessEnv;
}

const gatewayTickMs = 1000;

/** The real server, its worker and the console, with stand-ins for every outside service. */
export async function startDevServer(options: DevServerOptions) {
  const { databaseUrl, port, consolePort, lanHost, webRoot, demoData = true } = options;
  const host = lanHost ? "0.0.0.0" : "localhost";
  const apiUrl = `http://${lanHost ?? "localhost"}:${port}`;
  const consoleUrl = `http://${lanHost ?? "localhost"}:${consolePort}`;
  const settings = readSettings({
    PUBLIC_URL: options.appUrl ?? apiUrl,
    SUPPORT_EMAIL: "support@example.com",
    ...sampleCompany,
    SESSION_SECRET: "a session secret that is only for development",
    ENCRYPTION_KEYS: btoa("thirty-two bytes for development"),
    TILE_URL: `${consoleUrl}/tiles/{z}/{x}/{y}.png`,
    TILE_ATTRIBUTION: "Stand-in map",
    CLIENT_LIMIT_SCALE: "100000",
    LOG_LEVEL: "warn",
    ...options.env,
    DATABASE_URL: databaseUrl,
  });

  const standIns = await startStandIns({
    ...options,
    dataFolder: demoData ? await dataFolderFor(databaseUrl) : undefined,
  });
  const server = await createServer(settings, standIns.services);
  if (webRoot) await serveWebApp(server.http, server.deps, webRoot, [consoleUrl]);
  if (demoData) await loadDemoData(server, standIns);

  const devConsole = await createConsole(server, standIns);
  await server.worker.start();
  await devConsole.listen({ host, port: consolePort });
  await server.http.listen({ host, port });
  standIns.razorpay.webhooks.apiUrl = `http://localhost:${port}`;
  const ticking = setInterval(() => void standIns.razorpay.catchUp(), gatewayTickMs);

  async function close() {
    clearInterval(ticking);
    await devConsole.close();
    await server.close();
    await standIns.close();
  }

  return { apiUrl, consoleUrl, server, standIns, close };
}

/** The stand-ins' records belong to one database, so a new database starts them afresh. */
async function dataFolderFor(databaseUrl: string) {
  const { name, isEmpty } = await ensureDatabase(databaseUrl);
  const folder = path.join(import.meta.dirname, "../.data", name.replace(/[^\w-]/g, "_"));
  if (isEmpty || (await discardUnfinishedDemo(databaseUrl))) {
    await rm(folder, { recursive: true, force: true });
  }
  return folder;
}
