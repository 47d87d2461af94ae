import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { book, completeStay, longWeekend, sendPayouts } from "../test/support/bookings";
import { signUpReviewer } from "../test/support/people";
import { address, company, gstinOf } from "../test/support/tax";
import { button, fill, press } from "./support/controls";
import { listingAndGuest, stayPath } from "./support/stays";
import { expect, expectAccessible, shown, test } from "./support/test";

async function saved(page: Page, name: string) {
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, name)]);
  return readFile(await download.path(), "utf8");
}

test("a company's stay is invoiced, its tax is withheld and paid, and its owner then registers", async ({
  market,
  open,
  openElsewhere,
}) => {
  test.slow();
  const { owner, property, guest } = await listingAndGuest(market);
  const stay = longWeekend(market, 2);
  const page = await open(stayPath(property, stay, "/checkout"), guest);

  await test.step("the guest names their company, pays and saves the invoice", async () => {
    await button(page, "Asha Rao · Telangana").click();
    await page.getByRole("switch", { name: "This is for a company" }).click();
    await fill(page, {
      "Company's registered name": company.companyName,
      GSTIN: "29AAGCR4375J1ZV",
      Address: company.address,
    });
    await press(page, "Done");
    await expect(shown(page, /One character of this GSTIN is wrong/)).toBeVisible();
    await fill(page, { GSTIN: company.gstin.toLowerCase() });
    await press(page, "Done");
    await expect(button(page, `${company.companyName} · Karnataka`)).toBeVisible();
    await press(page, "Pay ₹34,650.00");
    await press(page, "Pay successfully");
    await press(page, "Receipts and invoices");
    expect(await saved(page, "Save 36T/2627/000001 as PDF")).toMatch(/^%PDF/);
    await expectAccessible(page);

    await page.reload();
    await press(page, "Back");
    await expect(button(page, "Receipts and invoices")).toBeVisible();
  });
  const bookingId = new URL(page.url()).pathname.split("/")[2];
  await completeStay(market, stay);
  await sendPayouts(market);
  const host = await openElsewhere(`/host/bookings/${bookingId}`, owner);

  await test.step("the owner sees what was withheld, is warned of the step, and sends a GSTIN", async () => {
    await expect(shown(host, "−₹5,033.90")).toBeVisible();
    await press(host, /^Invoices/);
    expect(await saved(host, "Save 36H/2627/000001 as PDF")).toMatch(/^%PDF/);
    await host.goto(`/host/listings/${property.id}/edit/pricing`);
    await fill(host, { "Weekday night": "7000" });
    await expect(shown(host, "₹5,979.66")).toBeVisible();
    await expect(shown(host, "₹8,000.00 leaves you less than ₹7,875.00 would")).toBeVisible();

    await host.goto("/host");
    await press(host, /^Are you registered for GST/);
    await expect(shown(host, "₹24,666.10")).toBeVisible();
    await press(host, "Add my GSTIN");
    await fill(host, { GSTIN: gstinOf(), Address: address });
    await press(host, "Send for review");
    await expect(shown(host, "Pending")).toBeVisible();
    await expectAccessible(host);
  });

  await test.step("staff verify it, save a return and record the tax as paid", async () => {
    const desk = await openElsewhere("/staff", await signUpReviewer(market));
    await press(desk, "Verify");
    await fill(desk, { Reason: "Active on the portal" });
    await press(desk, "Verify the GSTIN");
    await desk.getByRole("tab", { name: "Business" }).click();
    await press(desk, "Tax and returns for January 2027");
    expect(await saved(desk, "Save GSTR-1: supplies as CSV")).toContain(
      `15 URP2B,${company.gstin}`,
    );
    await press(desk, "Record GST on stays as paid");
    await fill(desk, { "Challan number": "27013600012345" });
    await press(desk, "Record as paid");
    await expect(shown(desk, /₹5,033.90 in its return\s+Nothing to pay/)).toBeVisible();
  });

  const next = await book(market, guest, property, longWeekend(market));
  await host.goto(`/host/bookings/${next.id}`);
  await expect(shown(host, "−₹139.84")).toBeVisible();
  await press(host, /^Invoices/);
  await expect(shown(host, "For your invoice")).toBeVisible();
});
