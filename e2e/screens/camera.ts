import { setTimeout as sleep } from "node:timers/promises";
import { checkLiveness } from "@amrai/core/contract/health";
import { chromium } from "@playwright/test";
import type { Page, Request, Route } from "@playwright/test";
import { seriousFindings } from "../support/axe";
import type { BrowserMarketplace } from "../support/browser-marketplace";
import { launchOptions, phone } from "../support/chromium";
import { openApp, watch } from "../support/open-app";
import { heightBelowFold, isDrawn, sidewaysOverflow } from "./in-page";
import { devices } from "./view";
import type { Device, View } from "./view";

export interface Picture {
  device: Device;
  caption: string;
  png: Buffer;
}

const tallest = 6000;
const quietMs = 150;
const timeoutMs = 20_000;

const failure = { code: "server_error", message: "Something went wrong on our side. Try again." };
const answers: Record<NonNullable<View["api"]>, (route: Route) => unknown> = {
  silent: () => undefined,
  failing: (route) => route.fulfill({ status: 500, json: { error: failure } }),
  unreachable: (route) => route.abort(),
};

/** One page takes every picture, since a new one would compile the app again. */
export async function startCamera(market: BrowserMarketplace) {
  const browser = await chromium.launch(launchOptions);
  const context = await browser.newContext({
    ...phone,
    baseURL: market.url,
    serviceWorkers: "block",
  });
  context.setDefaultTimeout(timeoutMs);
  const errors = await watch(context, market);
  const page = await context.newPage();
  const awaited = new Set<Request>();
  page.on("request", (request) => awaited.add(request));
  page.on("response", (reply) => awaited.delete(reply.request()));
  page.on("requestfailed", (request) => awaited.delete(request));
  page.on("console", (message) => {
    const isBrowsersOwn = message.text().startsWith("Failed to load resource");
    if (message.type() === "error" && !isBrowsersOwn) errors.push(message.text());
  });

  async function settle({ api }: View) {
    const deadline = Date.now() + timeoutMs;
    const isBusy = () => [...awaited].some((each) => api !== "silent" || !isApi(each.url()));
    do {
      await page.waitForFunction(isDrawn, api === "silent");
      await sleep(quietMs);
    } while (isBusy() && Date.now() < deadline);
    await page.waitForFunction(isDrawn, api === "silent");
  }

  /** Loads the view once, and then resizes it and switches its colours in place. */
  async function capture(name: string, view: View) {
    const pictures: Picture[] = [];
    const findings = new Set<string>();
    try {
      await startAfresh(page, view);
      awaited.clear();
      await openApp(page, market, view.path, view.as);
      await settle(view);
      await view.act?.(page);
      const hasSheet = () => page.getByRole("dialog").first().isVisible();
      const opensSheet = await settle(view).then(hasSheet);
      for (const device of view.only ? [view.only] : (["phone", "desktop"] as const)) {
        await page.setViewportSize(devices[device]);
        await settle(view);
        // A sheet that belongs to one layout closes with it.
        if (opensSheet && !(await hasSheet())) await view.act?.(page);
        if (await unfold(page, device)) await settle(view);
        const found = await page.evaluate(sidewaysOverflow);
        for (const colorScheme of ["light", "dark"] as const) {
          await page.emulateMedia({ colorScheme });
          await settle(view);
          const png = await page.screenshot();
          pictures.push({ device, caption: `${name}, ${colorScheme}`, png });
          const rules = colorScheme === "dark" ? ["color-contrast"] : undefined;
          found.push(...(await seriousFindings(page, rules)));
        }
        for (const finding of found) findings.add(`${device}: ${finding}`);
      }
    } catch (error) {
      findings.add(`Could not be captured: ${(error as Error).message}`);
    }
    return { pictures, findings: [...findings, ...new Set(errors.splice(0))] };
  }

  return { capture, close: () => browser.close() };
}

const isApi = (url: string) => new URL(url).pathname.startsWith("/v1/");

async function startAfresh(page: Page, { api, only }: View) {
  await page.context().setOffline(false);
  await page.goto(checkLiveness.path);
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.evaluate(() => localStorage.clear());
  await page.setViewportSize(devices[only ?? "phone"]);
  await page.emulateMedia({ colorScheme: "light" });
  if (!api) return;
  await page.route("**", (route, request) => {
    // A public page would bring its own data.
    if (request.isNavigationRequest())
      return route.continue({ url: new URL("/index.html", request.url()).href });
    const isCut = api === "unreachable" && request.resourceType() === "fetch";
    return isCut || isApi(request.url()) ? answers[api](route) : route.continue();
  });
}

/** Makes the window tall enough for what is below the fold, if anything is. */
async function unfold(page: Page, device: Device) {
  const { width, height } = devices[device];
  const more = await page.evaluate(heightBelowFold);
  if (more > 0) await page.setViewportSize({ width, height: Math.min(height + more, tallest) });
  return more > 0;
}
