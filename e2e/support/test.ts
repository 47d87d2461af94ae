import { test as base, expect } from "@playwright/test";
import type { BrowserContext, BrowserContextOptions, Page } from "@playwright/test";
import { seriousFindings } from "./axe";
import { startBrowserMarketplace } from "./browser-marketplace";
import type { BrowserMarketplace } from "./browser-marketplace";
import { openApp, watch } from "./open-app";

export { expect };

type Person = { token: string };

interface Fixtures {
  market: BrowserMarketplace;
  /** Opens the app in the test's page, signed in as this person if one is given. */
  open: (path: string, person?: Person) => Promise<Page>;
  /** The same in a browser of its own, as on another person's phone. */
  openElsewhere: (path: string, person?: Person, device?: BrowserContextOptions) => Promise<Page>;
}

/** The tests of one file share a server and its clock, so each makes its own people and dates. */
export const test = base.extend<
  Fixtures,
  { marketFor: (file: string) => Promise<BrowserMarketplace> }
>({
  marketFor: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
    async ({}, use) => {
      let current: { file: string; market: BrowserMarketplace } | undefined;
      await use(async (file) => {
        if (current?.file !== file) {
          await current?.market.close();
          current = {
            file,
            market: await startBrowserMarketplace({ isTaxed: file.endsWith("tax.spec.ts") }),
          };
        }
        return current.market;
      });
      await current?.market.close();
    },
    { scope: "worker" },
  ],

  market: async ({ marketFor }, use, { file }) => use(await marketFor(file)),

  baseURL: ({ market }, use) => use(market.url),

  async context({ context, market }, use) {
    const faults = await watch(context, market);
    await use(context);
    expect(faults, "errors that the app did not catch").toEqual([]);
  },

  open: ({ page, market }, use) => use((path, person) => openApp(page, market, path, person)),

  async openElsewhere({ browser, market }, use) {
    const opened: { context: BrowserContext; faults: string[] }[] = [];
    await use(async (path, person, device) => {
      const context = await browser.newContext(device);
      opened.push({ context, faults: await watch(context, market) });
      return openApp(await context.newPage(), market, path, person);
    });
    await Promise.all(opened.map(({ context }) => context.close()));
    expect(opened.flatMap(({ faults }) => faults)).toEqual([]);
  },
});

export async function expectAccessible(page: Page) {
  expect(await seriousFindings(page)).toEqual([]);
}

/** Text that is in view. Covered screens stay in the page, and may hold the same words. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();
