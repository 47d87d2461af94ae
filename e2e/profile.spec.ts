import { readFile } from "node:fs/promises";
import { getMe, registerDevice } from "@amrai/core/contract/accounts";
import { getNotificationSettings } from "@amrai/core/contract/notifications";
import { book, cancel, nightsFrom } from "../test/support/bookings";
import { publishListing, verifiedOwner } from "../test/support/listings";
import { signUp } from "../test/support/people";
import { button } from "./support/controls";
import { enterCode, signInByEmail } from "./support/sign-in";
import { expect, expectAccessible, shown, test } from "./support/test";

test("a guest adds a phone, confirms it, downloads their data and switches to hosting", async ({
  page,
  market,
  open,
}) => {
  await open("/profile", await signUp(market));
  await button(page, "Confirm your phone").click();
  await button(page, "Add a number").click();
  await page.getByRole("textbox", { name: "Mobile number" }).fill("097012 34501");
  await expectAccessible(page);
  await button(page, "Save").click();

  await expect(page.getByRole("heading", { name: "+91 97012 34501" })).toBeVisible();
  await button(page, "Text me a code").click();
  await expect(shown(page, "Enter the code that we texted")).toBeVisible();
  await page.reload();
  await enterCode(page, () => market.sms.sent("+919701234501"));
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByText("Phone confirmed", { exact: true })).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Download my data").click(),
  ]);
  const { profile } = JSON.parse(await readFile(await download.path(), "utf8"));
  expect(profile).toMatchObject({ phone: "+919701234501", phoneConfirmed: true });

  await page.goto("/profile/phone");
  await expect(shown(page, "Your phone is confirmed")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Done").click();
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(shown(page, "Your data")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Switch to hosting").click();
  await expect(page.getByRole("tab", { name: "Dashboard", selected: true })).toBeVisible();
});

test.describe("on a phone whose clock is wound forward", () => {
  test.use({ device: {} });

  test("news reaches the inbox by polling and on return, opens its trip, and obeys the settings", async ({
    page,
    market,
    open,
  }) => {
    const guest = await signUp(market);
    const property = await publishListing(market, await verifiedOwner(market), {
      name: "Koel Call Farm",
    });
    const pushes = () => market.push.sent().filter(({ body }) => body.includes(property.name));
    await page.clock.install();
    await Promise.all([page.waitForResponse(registerDevice.path), open("/inbox", guest)]);
    await expect(shown(page, "Nothing here yet")).toBeVisible();

    const trip = await book(market, guest, property, nightsFrom(market, 12));
    await page.clock.fastForward(15_000);
    await expect(page.getByRole("tab", { name: "Inbox, 1 unread" })).toBeVisible();
    await expect(shown(page, "Booking confirmed")).toBeVisible();
    await expectAccessible(page);
    await button(page, "Unread: Booking confirmed").click();
    await expect(page).toHaveURL(`/trips/${trip.id}`);
    await page.goBack();
    await expect(page.getByRole("tab", { name: "Inbox", exact: true })).toBeVisible();

    await button(page, "Notification settings").click();
    await page
      .getByRole("group", { name: "Your trips" })
      .getByRole("switch", { name: "Push" })
      .click();
    await expect
      .poll(() => guest.call(getNotificationSettings))
      .toMatchObject({ bookings: { push: false } });
    await expectAccessible(page);
    await button(page, "Back").click();

    await cancel(guest, trip);
    await market.settle();
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await expect(shown(page, "Booking cancelled")).toBeVisible();
    await button(page, "Mark all read").click();
    await expect(page.getByRole("button", { name: "Unread" })).toBeHidden();
    expect(pushes()).toMatchObject([{ title: "Booking confirmed" }]);
    expect(market.mail.sent(guest.email)[0]).toMatchObject({ subject: "Booking cancelled" });
  });
});

test("the web link deletes an account, once no confirmed stay is ahead", async ({
  page,
  market,
  open,
}) => {
  const guest = await signUp(market);
  const property = await publishListing(market, await verifiedOwner(market));
  const trip = await book(market, guest, property, nightsFrom(market, 12));
  await open("/delete-account");
  await expect(shown(page, "Your personal details are erased")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Sign in to delete your account").click();
  await signInByEmail(page, market, guest.email);

  await button(page, "Delete my account").click();
  await button(page, "Yes, delete it").click();
  await expect(page.getByRole("alert")).toContainText("You have a confirmed stay");
  await cancel(guest, trip);
  await button(page, "Yes, delete it").click();

  await expect(shown(page, "Your account is deleted")).toBeVisible();
  await expect(guest.call(getMe)).rejects.toMatchObject({ status: 401 });
  await button(page, "Done").click();
  await expect(page).toHaveURL("/explore");
});
