import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { newestCode } from "../../test/support/people";
import type { BrowserMarketplace } from "./browser-marketplace";

export const newAddress = (domain = "example.com") => `${randomUUID().slice(0, 8)}@${domain}`;

/** From the sign-in screen. A new account is left at its first profile form. */
export async function signInByEmail(page: Page, market: BrowserMarketplace, email: string) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Email me a code" }).click();
  await enterCode(page, () => market.mail.sent(email));
}

export async function enterCode(page: Page, messages: () => { text: string }[]) {
  const field = page.getByRole("textbox", { name: "6-digit code" });
  await field.waitFor();
  await field.fill(newestCode(messages()));
}

export async function saveFirstProfile(page: Page, name: string) {
  await page.getByRole("textbox", { name: "Full name" }).fill(name);
  await page.getByRole("button", { name: "Save and continue" }).click();
}
