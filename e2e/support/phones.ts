import { checkLiveness } from "@amrai/core/contract/health";
import { expect } from "@playwright/test";
import type { Browser, BrowserContextOptions } from "@playwright/test";
import type { BrowserMarketplace } from "./browser-marketplace";
import { watch } from "./open-app";

type Phone = Awaited<ReturnType<typeof newPhone>>;

const spare: Phone[] = [];

/**
 * A browser with no history and nothing stored. A new one spends much of a test compiling the app,
 * so the usual phone is wiped and lent again. Naming a `device` always gives a new one.
 */
export const borrowPhone = async (
  browser: Browser,
  market: BrowserMarketplace,
  device?: BrowserContextOptions,
) => (!device && spare.pop()) || newPhone(browser, market, device);

async function newPhone(
  browser: Browser,
  market: BrowserMarketplace,
  device?: BrowserContextOptions,
) {
  const context = await browser.newContext(device);
  const faults = await watch(context, market);
  // This page stays open between tests, and so does the process that holds the compiled app.
  const keeper = device ? undefined : await context.newPage();
  await keeper?.goto(checkLiveness.path);

  async function giveBack(): Promise<void> {
    expect(faults, "errors that the app did not catch").toEqual([]);
    if (!keeper) return context.close();

    for (const page of context.pages()) if (page !== keeper) await page.close();
    await Promise.all([context.setOffline(false), context.clearPermissions()]);
    await keeper.evaluate(() => localStorage.clear());
    // Closing a page cuts off its requests, which is no fault of the next test's.
    faults.length = 0;
    spare.push({ context, giveBack });
  }

  return { context, giveBack };
}
