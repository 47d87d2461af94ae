import { expect } from "@playwright/test";
import type { Locator, Page } from "@playwright/test";

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole("button", { name });

export const link = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole("link", { name });

export const heading = (page: Page, name: string | RegExp) => page.getByRole("heading", { name });

/** Takes the whole name, where `button` also finds a part of one. */
export const press = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).click();

export async function fill(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole("textbox", { name, exact: true }).fill(text);
  }
}

export async function tick(page: Page, name: string) {
  await page.getByRole("checkbox", { name }).click();
  await expect(page.getByRole("checkbox", { name })).toBeChecked();
}

export async function chooseFiles(page: Page, button: string, contents: Buffer[]) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, button)]);
  await chooser.setFiles(
    contents.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })),
  );
}
