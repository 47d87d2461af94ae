import { addDays, after, dayMs } from "@amrai/core/dates";
import type { Page } from "@playwright/test";
import { advanceTo, book, longWeekend, reread } from "../test/support/bookings";
import { button, fill, heading, press } from "./support/controls";
import { listingAndGuest, pickDays, stayPath } from "./support/stays";
import { expect, expectAccessible, shown, test } from "./support/test";

async function pay(page: Page, label: string | RegExp) {
  await press(page, label);
  await press(page, "Pay successfully");
}

test("an advance, three friends' shares, a move and a larger party end in a half refund to each payer", async ({
  market,
  open,
  openElsewhere,
}) => {
  test.slow();
  const { owner, property, guest } = await listingAndGuest(market);
  const stay = longWeekend(market, 14);
  const page = await open(stayPath(property, stay, "/checkout"), guest);

  await test.step("the organiser pays an advance", async () => {
    await page.getByRole("radio", { name: /^Pay ₹8,663.00 now.*₹25,987.00 is due by/ }).click();
    await pay(page, "Pay ₹8,663.00");
    await expect(shown(page, "₹8,663.00 of ₹34,650.00 paid")).toBeVisible();
  });
  const trip = new URL(page.url()).pathname;
  const booking = { id: trip.split("/").at(-1)! };

  await test.step("three friends with no account pay their shares", async () => {
    await button(page, "Invite your group").click();
    await press(page, "Make the trip page");
    await press(page, "See what friends see");
    await page.waitForURL(/trip-pages/);
    for (const name of ["Kiran", "Dev", "Isha"]) {
      const friend = await openElsewhere(page.url());
      await press(friend, "Say if you're coming");
      await fill(friend, { "Your name": name });
      await press(friend, "Send");
      await press(friend, "Pay your share · ₹3,465.00");
      await expect(shown(friend, "You get at least ₹1,650.00 back")).toBeVisible();
      await fill(friend, { "Your email": ` ${name}@Example.com ` });
      await pay(friend, "Pay ₹3,465.00");
      await expect(shown(friend, "You have paid your share of ₹3,465.00")).toBeVisible();
      await friend.close();
    }
    await page.goto(`${trip}/group`);
    await expect(page.getByText("Paid online")).toHaveCount(3);
    await expect(shown(page, "₹19,058.00 of ₹34,650.00 paid")).toBeVisible();
  });

  await test.step("the owner accepts a move", async () => {
    await page.goto(trip);
    await press(page, "Change booking");
    await button(page, "Move to other dates").click();
    await pickDays(page, addDays(stay.checkIn, 7), addDays(stay.checkOut, 7));
    await press(page, "Done");
    await expect(heading(page, "What changes")).toBeVisible();
    await expectAccessible(page);
    await press(page, "Review change");
    await expect(page.getByRole("dialog").getByText("Full refund: ₹19,058.00")).toBeVisible();
    await press(page, "Send to the owner");
    await expect(heading(page, "Your change is with the owner")).toBeVisible();

    const host = await openElsewhere("/host", owner);
    await press(host, "1 request to answer");
    await button(host, "asks for a change").click();
    await press(host, "Accept change");
    await expect(button(host, "Change booking")).toBeVisible();
    await host.close();
  });

  await test.step("the organiser pays the balance, and adds two guests", async () => {
    await page.reload();
    await pay(page, "Pay balance · ₹15,592.00");
    await expect(shown(page, "Payment received")).toBeVisible();
    await press(page, "Change booking");
    await fill(page, { Guests: "12" });

    await press(page, "Pay ₹3,150.00");
    await press(page, "Close");
    await expect(shown(page, "so nothing has changed")).toBeVisible();
    await pay(page, "Pay ₹3,150.00");
    await expect(shown(page, /12 guests/)).toBeVisible();
  });

  await test.step("a half refund reaches each of them", async () => {
    const changed = await reread(guest, booking);
    expect(changed).toMatchObject({ checkIn: addDays(stay.checkIn, 7), paid: 37_800_00 });
    await advanceTo(market, after(new Date(changed.startsAt), -4 * dayMs));
    await page.reload();
    await press(page, "Cancel booking");
    await expect(page.getByRole("dialog").getByText("₹18,000.00")).toBeVisible();
    await press(page, "Yes, cancel it");
    await expect(shown(page, "Kiran gets this back")).toBeVisible();

    await market.settle();
    await market.advance(5);
    const { payments } = await reread(guest, booking);
    const refundsTo = (name: string | null) =>
      payments
        .filter(({ friendName }) => friendName === name)
        .flatMap(({ id }) => market.razorpay.books.refundsOf(id))
        .map(({ amount, status }) => [amount, status]);
    expect(refundsTo(null)).toEqual([
      [9900_00, "processed"],
      [3150_00, "processed"],
    ]);
    for (const name of ["Kiran", "Dev", "Isha"]) {
      expect(refundsTo(name)).toEqual([[1650_00, "processed"]]);
      const subjects = market.mail
        .sent(`${name.toLowerCase()}@example.com`)
        .map(({ subject }) => subject);
      expect(subjects.sort()).toEqual([
        "We received ₹3,465.00",
        "Your trip is cancelled",
        "₹1,650.00 refunded",
      ]);
    }
  });
});

test("the guest pays for the extra guests that the owner proposes at the gate", async ({
  market,
  open,
  openElsewhere,
}) => {
  const { owner, property, guest } = await listingAndGuest(market);
  const booking = await book(market, guest, property, longWeekend(market, 1));
  await advanceTo(market, booking.startsAt);

  const host = await open(`/host/bookings/${booking.id}`, owner);
  await press(host, "Change booking");
  await expect(button(host, "Decrease guests")).toBeDisabled();
  await press(host, "Increase guests");
  await press(host, "Send to the guest");
  await expect(heading(host, "Your change is with the guest")).toBeVisible();

  const page = await openElsewhere(`/trips/${booking.id}`, guest);
  await pay(page, "Accept for ₹1,575.00");
  await expect(shown(page, /11 guests/)).toBeVisible();
});
