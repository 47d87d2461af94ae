import { getMe } from "@amrai/core/contract/accounts";
import { signUp } from "../test/support/people";
import { phone } from "./support/chromium";
import { expect, expectAccessible, shown, test } from "./support/test";

test("the language follows the device, changes in place, and follows the account", async ({
  page,
  market,
  open,
  openElsewhere,
}) => {
  const hindiFiles: string[] = [];
  page.on("request", (request) => {
    if (/app-words|devanagari/.test(request.url())) hindiFiles.push(request.url());
  });
  const asha = await signUp(market);
  await open("/profile", asha);
  await page.getByRole("button", { name: "Language" }).click();
  await expectAccessible(page);
  expect(hindiFiles).toEqual([]);
  await page.getByRole("radio", { name: "हिन्दी" }).click();
  await expect(shown(page, "नाम और फ़ोन")).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "hi-IN");
  expect(hindiFiles.join()).toContain("app-words");
  await expect.poll(async () => (await asha.call(getMe)).language).toBe("hi");
  await expect(shown(await openElsewhere("/profile", asha), "नाम और फ़ोन")).toBeVisible();

  const visitor = await openElsewhere("/sign-in", undefined, { ...phone, locale: "hi-IN" });
  await visitor.getByRole("textbox").fill("ravi@example.com");
  await visitor.getByRole("button", { name: "भाषा" }).click();
  await visitor.getByRole("radio", { name: "English" }).click();
  await expect(shown(visitor, "Browse first")).toBeVisible();
  await expect(visitor.getByRole("textbox")).toHaveValue("ravi@example.com");
  await visitor.reload();
  await expect(shown(visitor, "Browse first")).toBeVisible();

  const worker = await (await page.request.get("/sw.js")).text();
  expect(worker).not.toMatch(/app-words-\w+\.js|devanagari-\d/);
});
