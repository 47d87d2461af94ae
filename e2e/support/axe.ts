import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { Page } from "@playwright/test";
import type axeCore from "axe-core";
import type { RunOptions } from "axe-core";

declare const axe: typeof axeCore;

const source = readFileSync(createRequire(import.meta.url).resolve("axe-core/axe.min.js"), "utf8");

/** What axe-core rates serious or critical, by all of its rules or by the named ones. */
export async function seriousFindings(page: Page, rules?: string[]) {
  if (await page.evaluate(() => typeof axe === "undefined")) await addAxe(page);
  const options: RunOptions = { resultTypes: ["violations"], ...(rules && { runOnly: rules }) };
  const violations = await page.evaluate(
    async (given) => (await axe.run(given)).violations,
    options,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`));
}

/** The browser keeps what it has compiled of a script, but not of what `page.evaluate` is given. */
async function addAxe(page: Page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send("Runtime.evaluate", { expression: source });
}
