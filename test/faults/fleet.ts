import { setTimeout } from "node:timers/promises";
import { ensure } from "../simulation/model/violation";
import { deploy } from "../support/built-server";
import { startDatabaseProxy } from "../support/database-proxy";
import type { Marketplace } from "../support/start-marketplace";

export type Fleet = Awaited<ReturnType<typeof startFleet>>;

/** Two production processes, each with its API and worker, and each behind a proxy to PostgreSQL. */
export async function startFleet(market: Marketplace) {
  const deployment = await deploy(market);
  const urls = new Set<string>();

  async function startMember() {
    const proxy = await startDatabaseProxy(market.env.DATABASE_URL);
    const start = () => deployment.start({ DATABASE_URL: proxy.url });
    let running = await start();
    urls.add(running.url);

    async function kill() {
      urls.delete(running.url);
      market.razorpay.webhooks.apiUrl = [...urls][0];
      const exitCode = await running.stop("SIGKILL");
      ensure("survives", exitCode === null, `A server had ended by itself, with ${exitCode}.`);
    }
    return {
      proxy,
      kill,
      async killAndRestart() {
        await kill();
        running = await start();
        urls.add(running.url);
      },
      async cutOff(ms: number) {
        proxy.cut();
        await setTimeout(ms);
        proxy.mend();
      },
    };
  }

  const members = await Promise.all([startMember(), startMember()]);
  return {
    members,
    /** Of the processes that are running now. */
    urls,
    async close() {
      await deployment.close();
      for (const { proxy } of members) proxy.close();
    },
  };
}
