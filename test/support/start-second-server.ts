import { fork } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { onTestFinished } from "vitest";
import { bundleServer } from "../../scripts/bundle-server";
import type { Marketplace } from "./start-marketplace";

/** Another process on the marketplace's database, until the test ends. Gives its address. */
export async function startSecondServer({ env, clock }: Marketplace): Promise<string> {
  // A bundle starts in a fraction of the time that its hundreds of modules take one by one.
  const entry = "test/support/second-server.ts";
  const bundle = await bundleServer({ entry, name: `second-${randomUUID()}.js` });
  const child = fork(bundle, [clock.now().toISOString()], {
    env: { ...process.env, ...env },
    execArgv: [],
  });
  onTestFinished(async () => {
    await Promise.all([rm(bundle), rm(`${bundle}.map`)]);
    child.disconnect();
    await once(child, "exit");
  });
  return (await once(child, "message"))[0];
}
