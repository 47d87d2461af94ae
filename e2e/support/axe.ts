import type { Page } from "@playwright/test";
import axeCore from "axe-core";
import type { RunOptions } from "axe-core";

declare const axe: typeof axeCore;

/** What axe-core rates serious or critical, by all of its rules or by the named ones. */
export async function seriousFindings(page: Page, rules?: string[]) {
  if (await page.evaluate(() => typeof axe === "undefined")) await page.evaluate(axeCore.source);
  const options: RunOptions = { resultTypes: ["violations"], ...(rules && { runOnly: rules }) };
  const violations = await page.evaluate(
    async (given) => (await axe.run(given)).violations,
    options,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`));
}
