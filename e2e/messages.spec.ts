import { makeOffer } from "@amrai/core/contract/offers";
import { rupees } from "@amrai/core/money";
import type { Page } from "@playwright/test";
import { wholeListing } from "../test/furnished/details";
import { advanceTo, book, completeStay, longWeekend, sendPayouts } from "../test/support/bookings";
import { plainPhoto } from "../test/support/listings";
import { ask, messagesIn, say } from "../test/support/messages";
import { signUpReviewer } from "../test/support/people";
import { payoutsFor } from "../test/support/records";
import { button, chooseFiles, fill, heading, press } from "./support/controls";
import { listingAndGuest, stayPath } from "./support/stays";
import { expect, expectAccessible, shown, test } from "./support/test";

const { partyRules, addOns } = wholeListing;

async function write(page: Page, text: string) {
  await fill(page, { Message: text });
  await press(page, "Send");
}

test("a question becomes an offer, which the guest pays for", async ({
  market,
  open,
  openElsewhere,
}) => {
  test.slow();
  const listing = { instantBook: false, partyRules, addOns };
  const { owner, property, guest } = await listingAndGuest(market, listing);
  const page = await open(stayPath(property, longWeekend(market, 30)), guest);
  const host = await openElsewhere("/host", owner);

  await test.step("the guest asks, and the owner hears without reloading", async () => {
    await press(page, "Ask the owner");
    await fill(page, { "Your question": "Could you do ₹30,000? Call 98765 43210" });
    await press(page, "Send");
    await expect(shown(page, "Contact details are hidden before a booking")).toBeVisible();

    await expect(host.getByRole("tab", { name: "Dashboard, 1 unread" })).toBeVisible();
    await press(host, "Inbox");
    await button(host, /^1 unread, Asha/).click();
    await expect(shown(host, "Could you do ₹30,000? Call •••••")).toBeVisible();
    await write(host, "Yes, with a bonfire.");
    await expect(shown(page, "Yes, with a bonfire.")).toBeVisible();
  });
  const thread = { id: page.url().split("/").at(-1)! };

  await test.step("a message written with no signal goes once, even if its reply is lost", async () => {
    await page.context().setOffline(true);
    await write(page, "Lovely, please send it.");
    await expect(shown(page, "Will be sent when you have signal")).toBeVisible();
    await page.route(
      (url) => url.pathname.endsWith("/messages") && url.search === "",
      (route) => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
    await page.context().setOffline(false);
    await expect(shown(host, "Lovely, please send it.")).toBeVisible();
    await page.reload();
    await write(page, "Thank you.");
    await expect(shown(host, "Thank you.")).toBeVisible();
    expect(await messagesIn(owner, thread)).toHaveLength(4);
  });

  await test.step("the owner names a price", async () => {
    await press(host, "Make an offer");
    await host.getByRole("checkbox", { name: /Bonfire/ }).click();
    await fill(host, { "Your price for the whole stay": "30,000" });
    await expect(shown(host, "₹31,500.00")).toBeVisible();
    await host.reload();
    await expect(host.getByRole("textbox", { name: "Your price" })).toHaveValue(/^30,?000/);
    await expect(host.getByRole("checkbox", { name: /Bonfire/ })).toBeChecked();
    await expect(shown(host, "₹27,000.00")).toBeVisible();
    await press(host, "Send the offer");
    await expect(button(host, "Withdraw")).toBeVisible();
  });

  await test.step("the guest pays an advance, and is confirmed with no request", async () => {
    await expect(button(page, "Book this offer")).toBeInViewport();
    await expectAccessible(page);
    await press(page, "Book this offer");
    await expect(shown(page, "Deposit of ₹5,000.00")).toBeVisible();
    await page.getByRole("radio", { name: /^Pay ₹7,875.00 now/ }).click();
    await press(page, "Pay ₹7,875.00");
    await press(page, "Pay successfully");
    await expect(shown(page, "₹7,875.00 of ₹31,500.00 paid")).toBeVisible();
    await expect(shown(host, "Booking confirmed")).toBeVisible();

    await press(page, "Message the owner");
    await write(host, "My number is 91234 56780");
    await expect(shown(page, "My number is 91234 56780")).toBeVisible();
  });
});

test("an offer's link has a preview and opens without an account", async ({
  market,
  open,
  request,
}) => {
  const { owner, property } = await listingAndGuest(market);
  const body = { ...longWeekend(market), price: rupees(20_000) };
  const { token } = await owner.call(makeOffer, { params: { id: property.id }, body });
  expect(await (await request.get(`/offers/${token}`)).text()).toMatch(
    /og:description" content="[^"]*10 guests · ₹21,000.00 in all/,
  );
  const page = await open(`/offers/${token}`);
  await expect(button(page, "Book this offer")).toBeVisible();
});

test("a long thread opens at its end, and loads earlier messages on the way up", async ({
  market,
  open,
}) => {
  const { owner, property, guest } = await listingAndGuest(market);
  const thread = await ask(guest, property, "The first question");
  for (let count = 1; count <= 40; count++) await say(owner, thread, `Answer ${count}`);
  const page = await open(`/messages/${thread.id}`, guest);
  await expect(shown(page, "Answer 40")).toBeInViewport();
  await shown(page, "Answer 11").scrollIntoViewIfNeeded();
  await expect(shown(page, "The first question")).toBeVisible();
  await expect(shown(page, "Answer 11")).toBeInViewport();

  await test.step("a block whose reply is lost closes its question all the same", async () => {
    await page.route("**/block", (route) => route.fetch().then(() => route.abort()));
    for (const name of ["More", /^Block /, "Block"]) await press(page, name);
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await expect(button(page, "Unblock")).toBeVisible();
  });
});

test("a problem holds the payout, and ends in a part refund", async ({
  market,
  open,
  openElsewhere,
}) => {
  test.slow();
  const { owner, property, guest } = await listingAndGuest(market, { partyRules });
  const booking = await book(market, guest, property, longWeekend(market, 1));
  await advanceTo(market, booking.startsAt);
  const page = await open(`/trips/${booking.id}`, guest);
  const host = await openElsewhere(`/host/bookings/${booking.id}`, owner);
  const photo = await plainPhoto();

  await test.step("the guest reports it during the stay, with a photo", async () => {
    await expect(button(page, "Report a problem")).toBeInViewport();
    await button(page, "Report a problem").click();
    await page.getByRole("radio", { name: "It isn't clean" }).click();
    await fill(page, { "What happened?": "The pool is green, and the children can't swim." });
    await chooseFiles(page, "Add photos", [photo]);
    await expect(button(page, "Remove photo 1")).toBeVisible();
    await press(page, "Send to Amrai");
    await expect(heading(page, "Amrai support")).toBeVisible();
  });

  await test.step("the owner records the deposit, and keeps some", async () => {
    await press(host, "I have taken it");
    await press(host, "Yes, record it");
    await press(host, "I have kept some");
    await fill(host, { "Amount kept": "1,500", Reason: "A garden chair was broken." });
    await chooseFiles(host, "Add photos", [photo]);
    await expect(button(host, "Remove photo 1")).toBeVisible();
    await press(host, "Tell the guest");
    await expect(shown(host, "Partly kept")).toBeVisible();
  });

  await completeStay(market, booking);
  await sendPayouts(market);
  expect(payoutsFor(market, booking)).toEqual([]);
  await host.reload();
  await expect(shown(host, "this payout waits for our decision")).toBeVisible();

  const outcome = "The pool was closed for a day, so we are refunding part of the stay.";
  await test.step("staff answer, refund part and close it", async () => {
    const desk = await openElsewhere("/staff", await signUpReviewer(market));
    await press(desk, "Open the problem");
    await write(desk, "We are sorry. We have spoken to the owner.");
    await expect(shown(page, "We have spoken to the owner.")).toBeVisible();

    await press(desk, "Decide");
    await fill(desk, { Outcome: outcome, "Refund (optional)": "5,000" });
    await desk.getByRole("radio", { name: /^The owner/ }).click();
    await expect(shown(desk, "₹25,200.00")).toBeVisible();
    await press(desk, "Close and refund ₹5,000.00");
    await expect(shown(page, outcome)).toBeVisible();
    await expectAccessible(page);
  });

  await sendPayouts(market);
  expect(payoutsFor(market, booking)).toEqual([["processed", rupees(25_200)]]);
  await host.reload();
  await expect(shown(host, outcome)).toBeVisible();
  await page.goto(`/trips/${booking.id}`);
  await expect(shown(page, "Amrai decided on this refund.")).toBeVisible();
  await press(page, "Contest this");
  await expect(page.getByRole("radio", { name: "The deposit" })).toBeChecked();
});
