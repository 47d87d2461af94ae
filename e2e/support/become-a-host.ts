import type { Page } from "@playwright/test";
import { kycForm, listingForm, plainPhoto } from "../../test/support/listings";
import { chooseFiles, fill, press } from "./controls";
import { expect, shown } from "./test";

/** Runs on each screen once it is filled in, as for an accessibility check. */
type Inspect = (page: Page) => Promise<unknown>;

/** From the KYC form to its Pending status. */
export async function completeKyc(page: Page, legalName: string, inspect?: Inspect) {
  await fill(page, {
    "Legal name": legalName,
    PAN: kycForm.pan.toLowerCase(),
    "Account holder": legalName,
    "Account number": kycForm.bankAccount,
    "Confirm account number": kycForm.bankAccount,
    IFSC: kycForm.ifsc,
  });
  await chooseFiles(page, "Choose ID photo", [await plainPhoto()]);
  await expect(page.getByRole("img", { name: "Photo of the ID" })).toBeVisible();
  await inspect?.(page);
  await page.getByRole("checkbox", { name: "I agree to the Host terms" }).click();
  await press(page, "Submit for verification");
  await expect(page.getByRole("heading", { name: "Pending" })).toBeVisible();
}

/**
 * From the wizard's first step to the page of a finished draft that takes requests, at ₹8,000 and
 * ₹12,000 a night and ₹1,000 for cleaning. Gives its id.
 */
export async function completeWizard(
  page: Page,
  { name, town }: { name: string; town: string },
  inspect?: Inspect,
) {
  const finishStep = async (button = "Next") => {
    await inspect?.(page);
    await press(page, button);
  };
  await fill(page, { "Property name": name, Description: listingForm.description });
  await finishStep();

  await fill(page, {
    "Street address": listingForm.address,
    "Town or village": town,
    District: listingForm.district,
    "PIN code": "501 504",
    "Contact phone": "098480 12345",
  });
  await press(page, /^State/);
  await page.getByRole("radio", { name: "Telangana" }).click();
  await page.getByRole("group", { name: "Map for your pin" }).click();
  await expect(page.getByRole("textbox", { name: "Coordinates" })).toHaveValue(/^17\.\d+, 7\d/);
  await finishStep();

  await fill(page, { Guests: "10" });
  await press(page, "Increase bedrooms");
  await finishStep();

  await page.getByRole("checkbox", { name: "Private pool" }).click();
  await finishStep();

  const photos = await Promise.all(["green", "teal", "tan", "olive", "peru"].map(plainPhoto));
  await chooseFiles(page, "Add photos", photos);
  await expect(page.getByRole("button", { name: /^Move or remove/ })).toHaveCount(photos.length);
  await finishStep();

  await fill(page, {
    "Weekday night": "8,000",
    "Weekend night": "Rs. 12000/-",
    "Cleaning fee": "1000",
  });
  await expect(shown(page, "₹9,450.00")).toBeVisible();
  await expect(shown(page, "₹8,100.00")).toBeVisible();
  await finishStep("Finish");

  await expect(page).toHaveURL(/listings\/[\da-f-]{36}$/);
  return page.url().slice(-36);
}

export async function submitForReview(page: Page) {
  await press(page, "Submit for review");
  await expect(shown(page, "In review")).toBeVisible();
}

/** In a reviewer's page: opens the case with this owner's or listing's name. */
export async function openCase(desk: Page, tab: "kyc" | "listings", name: string) {
  await desk.goto(`/staff/reviews?tab=${tab}`);
  await desk.getByRole("button", { name }).click();
  await expect(desk.getByRole("button", { name: "Approve" })).toBeVisible();
}

export async function approveCase(desk: Page) {
  await press(desk, "Approve");
  await expect(shown(desk, "Approved.")).toBeVisible();
}
