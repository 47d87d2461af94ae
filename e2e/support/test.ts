import { test as base, expect } from "@playwright/test";
import type { BrowserContextOptions, Page } from "@playwright/test";
import { seriousFindings } from "./axe";
import { startBrowserMarketplace } from "./browser-marketplace";
import type { BrowserMarketplace } from "./browser-marketplace";
import { openApp } from "./open-app";
import { borrowPhone } from "./phones";

export { expect };

type Person = { token: string };

interface Fixtures {
  market: BrowserMarketplace;
  /** How the test's phone differs from the usual one. Playwright's options take effect only here. */
  device: BrowserContextOptions | undefined;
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

  device: [undefined, { option: true }],

  async context({ browser, market, device }, use) {
    const { context, giveBack } = await borrowPhone(browser, market, device);
    await use(context);
    await giveBack();
  },

  open: ({ page, market }, use) =>
    use((path, person) => openApp(page, market, path, person).then(takenOver)),

  async openElsewhere({ browser, market }, use) {
    const borrowed = new Map<Page, () => Promise<void>>();
    await use(async (path, person, device) => {
      for (const [page, giveBack] of borrowed) {
        if (page.isClosed() && borrowed.delete(page)) await giveBack();
      }
      const { context, giveBack } = await borrowPhone(browser, market, device);
      const page = await context.newPage();
      borrowed.set(page, giveBack);
      return openApp(page, market, path, person).then(takenOver);
    });
    for (const giveBack of borrowed.values()) await giveBack();
  },
});

/** A tap on a page that the server drew is lost if the app takes the page over in the midst of it. */
async function takenOver(page: Page) {
  await page.locator("#page").waitFor({ state: "detached" });
  return page;
}

export async function expectAccessible(page: Page) {
  expect(await seriousFindings(page)).toEqual([]);
}

/** Text that is in view. Covered screens stay in the page, and may hold the same words. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();
