import { readFile } from "node:fs/promises";
import { importCalendarFile } from "@amrai/core/contract/calendar-sync";
import { addDays, dateInIndia, monthStart } from "@amrai/core/dates";
import { formatRupees, formatRupeesShort } from "@amrai/core/money";
import { formatMonth } from "@amrai/core/wording";
import {
  book,
  completeStay,
  longWeekend,
  nightsFrom,
  reread,
  sendPayouts,
} from "../test/support/bookings";
import { ownedListing } from "../test/support/calendar";
import { calendarOf, stayEvent } from "../test/support/feeds";
import { publishListing, verifiedOwner } from "../test/support/listings";
import { signUp, signUpReviewer } from "../test/support/people";
import {
  approveCase,
  completeKyc,
  completeWizard,
  openCase,
  submitForReview,
} from "./support/become-a-host";
import { fill, press } from "./support/controls";
import { expect, expectAccessible, shown, test } from "./support/test";

test(
  "an unanswered request expires with a full refund",
  { tag: "@acceptance" },
  async ({ page, market, open }) => {
    const guest = await signUp(market);
    const property = await publishListing(market, await verifiedOwner(market), {
      instantBook: false,
    });
    const request = await book(market, guest, property, longWeekend(market));
    await market.advance(24 * 60);

    await open("/inbox", guest);
    await shown(page, "Request expired").click();
    await expect(shown(page, "The owner didn't answer in time")).toBeVisible();
    await expect(shown(page, /^Expired$/)).toBeVisible();
    expect(market.razorpay.order(request.orderId).refunds).toMatchObject([{ amount: 34_650_00 }]);
  },
);

test(
  "the dashboard adds up completed stays, each in its month",
  { tag: "@acceptance" },
  async ({ page, market, open }) => {
    const guest = await signUp(market);
    const { owner, property, record } = await ownedListing(market);
    await record({ ...nightsFrom(market, 0, 1), amount: 1_20_000_00 });
    const turn = monthStart(addDays(dateInIndia(market.clock.now()), 4), 1);
    const stays = [
      await book(market, guest, property, {
        checkIn: addDays(turn, -2),
        checkOut: addDays(turn, -1),
      }),
      await book(market, guest, property, {
        checkIn: addDays(turn, -1),
        checkOut: addDays(turn, 2),
      }),
    ];
    await completeStay(market, stays[1]);

    await page.setViewportSize({ width: 360, height: 740 });
    await open("/host", owner);
    await expect(page.getByRole("group", { name: "All time" })).toContainText(
      formatRupees(stays[0].ownerPayout + stays[1].ownerPayout),
    );
    for (const { checkOut, ownerPayout } of stays) {
      await expect(
        page.getByRole("img", { name: `${formatMonth(checkOut)} ${formatRupees(ownerPayout)}` }),
      ).toBeVisible();
      // On one line, though it is wider than its bar.
      await expect(shown(page, formatRupeesShort(ownerPayout))).toHaveCSS("height", "17px");
    }
    await press(page, /^Other earnings/);
    await expect(shown(page, "Your own bookings")).toBeVisible();
    await expect(shown(page, "₹1,20,000.00")).toBeVisible();
    await expectAccessible(page);

    await press(page, "Download statement");
    await page.getByRole("tab", { name: "Everything" }).click();
    const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Download")]);
    expect(await readFile(await download.path(), "utf8")).toContain(stays[0].reference);
  },
);

test("a new account goes from KYC to a paid payout, and is reviewed again after a renaming", async ({
  page,
  market,
  open,
  openElsewhere,
}) => {
  test.slow();
  await open("/host", await signUp(market));
  await expect(shown(page, "Step 1 of 3")).toBeVisible();
  await expectAccessible(page);
  await press(page, "Start KYC");
  await completeKyc(page, "Farida Shaikh", expectAccessible);
  await expectAccessible(page);

  const desk = await openElsewhere("/staff/reviews", await signUpReviewer(market));
  await openCase(desk, "kyc", "Farida Shaikh");
  await press(desk, "Show ID photo");
  await expect(desk.getByRole("img", { name: "Photo of the ID" })).toHaveJSProperty(
    "naturalWidth",
    96,
  );
  await expectAccessible(desk);
  await approveCase(desk);

  await press(page, "Continue");
  await press(page, "List your farmhouse");
  const place = { name: "Jamun Hollow", town: "Chevella" };
  const id = await completeWizard(page, place, expectAccessible);
  await press(page, "Preview");
  await expect(shown(page, "Private pool")).toBeVisible();
  await expectAccessible(page);
  await press(page, "Back");
  await submitForReview(page);
  await expectAccessible(page);
  await openCase(desk, "listings", "Jamun Hollow");
  await approveCase(desk);

  const guest = await signUp(market, { name: "Dev Malhotra" });
  const stay = await book(
    market,
    guest,
    { id },
    { ...nightsFrom(market, 3), note: "We are six cousins" },
  );
  await page.goto("/host");
  await press(page, "1 request to answer");
  await expect(shown(page, "We are six cousins")).toBeVisible();
  await expectAccessible(page);
  await press(page, "Accept");
  await expect(shown(page, "The booking is confirmed.")).toBeVisible();

  await completeStay(market, stay);
  await sendPayouts(market);
  await page.goto("/host/bookings?tab=past&payout=paid");
  await expect(shown(page, "Dev Malhotra")).toBeVisible();
  await expectAccessible(page);
  await shown(page, "Dev Malhotra").click();
  const transfer = [...market.razorpay.books.payouts.values()].findLast(
    ({ amount }) => amount === stay.ownerPayout,
  )!;
  expect(transfer.status).toBe("processed");
  await expect(shown(page, "Bank reference")).toBeVisible();
  await expect(shown(page, "Paid out")).toBeVisible();
  await expectAccessible(page);

  await page.goto(`/host/listings/${id}`);
  await press(page, /^Basics/);
  await fill(page, { "Property name": "Jamun Hollow Estate" });
  await press(page, "Save");
  await press(page, "Save and send for review");
  await expect(shown(page, "In review")).toBeVisible();
  await openCase(desk, "listings", "Jamun Hollow Estate");
  await expect(shown(desk, "Was: Jamun Hollow")).toBeVisible();
  await expectAccessible(desk);
  await press(desk, "Reject");
  await fill(desk, { Reason: "It is not an estate." });
  await press(desk, "Reject and tell the owner");
  await expect(shown(desk, "Rejected.")).toBeVisible();
  await page.reload();
  await expect(shown(page, "It is not an estate.")).toBeVisible();
});

test("an owner is warned before accepting nights that another calendar has taken", async ({
  page,
  market,
  open,
}) => {
  const { owner, property, params } = await ownedListing(market, { instantBook: false });
  const guest = await signUp(market);
  const request = await book(market, guest, property, longWeekend(market));
  const rawBody = calendarOf(stayEvent(request.checkIn, request.checkOut));
  await owner.call(importCalendarFile, { params, rawBody });

  await open("/host/requests", owner);
  await expect(shown(page, "These dates are taken elsewhere")).toBeVisible();
  await press(page, "See the calendar");
  await expect(page.getByTestId(`day-${request.checkIn}`)).toHaveAccessibleName(/Clash, Requested/);
  await expect(shown(page, "Clashes with Uploaded file")).toBeVisible();
  await press(page, "Back");
  await press(page, "Accept");
  await expect(page.getByRole("heading", { name: "Accept this request?" })).toBeVisible();
  expect((await reread(guest, request)).status).toBe("requested");
  await press(page, "Accept anyway");
  await expect(shown(page, "The booking is confirmed.")).toBeVisible();
  expect((await reread(guest, request)).status).toBe("confirmed");
});

test("an owner rejects a request and cancels a booking, each with a reason", async ({
  page,
  market,
  open,
}) => {
  const [guest, owner] = [await signUp(market), await verifiedOwner(market)];
  const request = await book(
    market,
    guest,
    await publishListing(market, owner, { instantBook: false }),
    longWeekend(market),
  );
  const booking = await book(
    market,
    guest,
    await publishListing(market, owner),
    longWeekend(market),
  );

  await open(`/host/bookings/${request.id}`, owner);
  await press(page, "Reject");
  await press(page, "Reject request");
  await expect(shown(page, "This is required.")).toBeVisible();
  await fill(page, { Reason: "The roof is being mended" });
  await press(page, "Reject request");
  await expect(shown(page, "Rejected by you")).toBeVisible();

  await page.goto(`/host/bookings/${booking.id}`);
  await press(page, "Cancel this booking");
  await fill(page, { Reason: "The well ran dry" });
  await press(page, "Cancel and refund");
  await expect(shown(page, "Cancelled by you")).toBeVisible();
  await press(page, /^The guest's bill/);
  await expect(shown(page, "−₹34,650.00")).toBeVisible();
  for (const ended of [request, booking])
    expect((await reread(guest, ended)).refundAmount).toBe(34_650_00);
});
