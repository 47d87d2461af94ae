import { writeReview } from "@amrai/core/contract/reviews";
import { addDays, instantAt } from "@amrai/core/dates";
import {
  advanceTo,
  book,
  completeStay,
  longWeekend,
  nightsFrom,
  reread,
} from "../test/support/bookings";
import { button, heading, link } from "./support/controls";
import { listingAndGuest } from "./support/stays";
import { expect, expectAccessible, shown, test } from "./support/test";

const acceptance = { tag: "@acceptance" };

test(
  "cancelling a moderate stay four days ahead refunds half of it",
  acceptance,
  async ({ page, market, open }) => {
    const { property, guest } = await listingAndGuest(market);
    const booking = await book(market, guest, property, longWeekend(market, 5));
    await advanceTo(market, instantAt(addDays(booking.checkIn, -4), "12:00"));
    await open("/trips", guest);
    await expect(shown(page, "In 4 days")).toBeVisible();
    await expectAccessible(page);

    await link(page, /Mango Grove Farm/).click();
    await button(page, "Cancel booking").click();
    await expect(page.getByRole("dialog")).toContainText("Your refund₹16,500.00");
    await expect(shown(page, "50% of the stay, without the ₹1,650.00 service fee.")).toBeVisible();
    await button(page, "Yes, cancel it").click();

    await expect(heading(page, "You cancelled this booking")).toBeInViewport();
    await expect(page.getByRole("main")).toContainText("Refund pending₹16,500.00");
    expect(await reread(guest, booking)).toMatchObject({
      status: "cancelled_by_guest",
      refundStatus: "pending",
    });

    await market.settle();
    await market.advance(3);
    await button(page, "Back").click();
    await expect(shown(page, "No upcoming trips")).toBeVisible();
    await page.getByRole("tab", { name: "Cancelled" }).click();
    await link(page, /Mango Grove Farm/).click();
    await expect(page.getByRole("main")).toContainText("Refunded₹16,500.00");
    await expect(shown(page, /Expect it in your account by.+Bank reference \w+/s)).toBeVisible();
  },
);

test("a completed stay takes one review", acceptance, async ({ page, market, open }) => {
  const { property, guest } = await listingAndGuest(market);
  const earlier = await book(market, guest, property, nightsFrom(market, 1, 1));
  const booking = await book(market, guest, property, nightsFrom(market, 2, 1));
  await completeStay(market, booking);
  const body = { stars: 5, text: "The best weekend that we have had." };
  await guest.call(writeReview, { params: { id: earlier.id }, body });

  const text = "A lovely lawn, though the road is rough.";
  await open(`/trips/${booking.id}`, guest);
  await button(page, "Write review").click();
  await page.getByRole("textbox", { name: "Your review" }).fill("Nice");
  await button(page, "Post review").click();
  await expect(shown(page, "Choose from one to five stars.")).toBeVisible();
  await expect(shown(page, "Write at least 20 characters.")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("radio", { name: "4 stars" }).click();
  await page.getByRole("textbox", { name: "Your review" }).fill(text);
  await page.goBack();
  await button(page, "Write review").click();
  await page.reload();
  await button(page, "Post review").click();
  await expect(heading(page, "Your review")).toBeVisible();

  await button(page, /Mango Grove Farm/).click();
  await expect(page.getByRole("img", { name: "Rated 4.5 from 2 reviews" })).toBeVisible();
  await expect(shown(page, text)).toBeVisible();
  await link(page, "See all reviews").click();
  await expect(shown(page, body.text)).toBeInViewport();
  await expectAccessible(page);

  await page.goto(`/trips/${booking.id}/review`);
  await expect(heading(page, "This stay can't be reviewed now")).toBeVisible();
  const second = guest.call(writeReview, { params: { id: booking.id }, body });
  await expect(second).rejects.toMatchObject({ status: 409 });
});

test("an owner replies to a review once, and reports it", async ({ page, market, open }) => {
  const { property, guest, owner } = await listingAndGuest(market);
  const booking = await book(market, guest, property, nightsFrom(market, 1, 1));
  await completeStay(market, booking);
  const body = { stars: 2, text: "Ring the caretaker on 98480 12345 instead." };
  await guest.call(writeReview, { params: { id: booking.id }, body });

  await open(`/host/bookings/${booking.id}`, owner);
  await page.getByRole("textbox", { name: "Your reply" }).fill("धन्यवाद! Do come again.");
  await button(page, "Post reply").click();
  await expect(button(page, "Post reply")).toBeHidden();
  await expect(shown(page, "धन्यवाद! Do come again.")).toBeVisible();

  await page.goto(`/stays/${property.id}/reviews`);
  await expect(shown(page, "Reply from the host")).toBeVisible();
  await expect(shown(page, "धन्यवाद! Do come again.")).toBeVisible();
  for (const name of ["Report this review", "It shows personal details", "Send report"]) {
    await button(page, name).click();
  }
  await expect(shown(page, "Our staff will look into it")).toBeVisible();

  await open("/inbox", guest);
  await button(page, "Your host replied").click();
  await expect(heading(page, "You stayed in Moinabad")).toBeVisible();
  await expect(shown(page, "धन्यवाद! Do come again.")).toBeVisible();
});
