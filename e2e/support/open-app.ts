import { getMe } from "@amrai/core/contract/accounts";
import type { BrowserContext, Page } from "@playwright/test";
import { testStart } from "../../test/support/settings";
import type { BrowserMarketplace } from "./browser-marketplace";
import { savedSession } from "./saved-session";

/** Points the app's stand-ins at this marketplace, and collects the errors that the app does not catch. */
export async function watch(context: BrowserContext, { consoleUrl }: BrowserMarketplace) {
  const faults: string[] = [];
  context.on("weberror", (fault) => faults.push(fault.error().stack ?? fault.error().message));
  await context.addInitScript(
    ({ url, aheadMs }) => {
      if (location.protocol === "http:") sessionStorage.setItem("consoleUrl", url);
      // The app goes by the device's clock until its first reply, and no result may depend on the
      // day of the run. Playwright's own clock would also replace the browser's timers.
      const realNow = Date.now;
      Date.now = () => realNow() + aheadMs;
    },
    { url: consoleUrl, aheadMs: Date.parse(testStart) - Date.now() },
  );
  return faults;
}

export async function openApp(
  page: Page,
  market: BrowserMarketplace,
  path: string,
  person?: { token: string },
) {
  const signingIn = person && (await signInAtLoad(page, market, person.token));
  await page.goto(path);
  await signingIn?.dispose();
  return page;
}

async function signInAtLoad(page: Page, market: BrowserMarketplace, token: string) {
  const user = await market.as(token).call(getMe);
  return page.addInitScript(
    (items) => {
      localStorage.clear();
      for (const { name, value } of items) localStorage.setItem(name, value);
    },
    savedSession({ ...user, token }),
  );
}
