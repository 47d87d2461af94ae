import { getMe } from "@amrai/core/contract/accounts";
import { checkLiveness } from "@amrai/core/contract/health";
import type { BrowserContext, Page } from "@playwright/test";
import type { BrowserMarketplace } from "./browser-marketplace";
import { savedSession } from "./saved-session";

/** Points the app's stand-ins at this marketplace, and collects the errors that the app does not catch. */
export async function watch(context: BrowserContext, { consoleUrl }: BrowserMarketplace) {
  const faults: string[] = [];
  context.on("weberror", (fault) => faults.push(fault.error().stack ?? fault.error().message));
  await context.addInitScript((url) => {
    if (location.protocol === "http:") sessionStorage.setItem("consoleUrl", url);
  }, consoleUrl);
  return faults;
}

export async function openApp(
  page: Page,
  market: BrowserMarketplace,
  path: string,
  person?: { token: string },
) {
  if (person) {
    const user = await market.as(person.token).call(getMe);
    await page.goto(checkLiveness.path);
    await page.evaluate(
      (items) => {
        localStorage.clear();
        for (const { name, value } of items) localStorage.setItem(name, value);
      },
      savedSession({ ...user, token: person.token }),
    );
  }
  await page.goto(path);
  return page;
}
