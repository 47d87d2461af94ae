import { addDays, dateInIndia, monthStart } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import { formatMonth } from "@amrai/core/wording";
import {
  book,
  completeStay,
  longWeekend,
  nightsFrom,
  reread,
  sendPayouts,
} from "../test/support/bookings";
import { publishListing, verifiedOwner } from "../test/support/listings";
import { signUp, signUpReviewer } from "../test/support/people";
import {
  approveCase,
  completeKyc,
  completeWizard,
  fill,
  openCase,
  press,
  submitForReview,
} from "./support/become-a-host";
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
    await expect(shown(page, "Request not answered in time")).toBeVisible();
    await expect(shown(page, /^Expired$/)).toBeVisible();
    expect(market.razorpay.order(request.orderId!).refunds).toMatchObject([{ amount: 34_650_00 }]);
  },
);

test(
  "the dashboard adds up completed stays, each in its month",
  { tag: "@acceptance" },
  async ({ page, market, open }) => {
    const [guest, owner] = [await signUp(market), await verifiedOwner(market)];
    const property = await publishListing(market, owner);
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

    await open("/host", owner);
    await expect(page.getByRole("group", { name: "All time" })).toContainText(
      formatRupees(stays[0].ownerPayout + stays[1].ownerPayout),
    );
    for (const { checkOut, ownerPayout } of stays) {
      await expect(
        page.getByRole("img", { name: `${formatMonth(checkOut)} ${formatRupees(ownerPayout)}` }),
      ).toBeVisible();
    }
    await expectAccessible(page);
  },
);

test("a new account goes from KYC through a request and a stay to a paid payout", async ({
  page,
  market,
  open,
  openElsewhere,
}) => {
  test.slow();
  await open("/host", await signUp(market));
  await press(page, "Start verification");
  await completeKyc(page, "Farida Shaikh");
  const desk = await openElsewhere("/staff/reviews", await signUpReviewer(market));
  await openCase(desk, "kyc", "Farida Shaikh");
  await approveCase(desk);

  await page.goto("/host");
  await press(page, "List your farmhouse");
  const id = await completeWizard(page, { name: "Jamun Hollow", town: "Kanakamamidi" });
  await submitForReview(page);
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
  await expect(page.getByRole("heading", { name: "No requests waiting" })).toBeVisible();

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
  await expect(shown(page, "Declined by the owner")).toBeVisible();

  await page.goto(`/host/bookings/${booking.id}`);
  await press(page, "Cancel this booking");
  await fill(page, { Reason: "The well ran dry" });
  await press(page, "Cancel and refund");
  await expect(shown(page, "Cancelled by the owner")).toBeVisible();
  for (const ended of [request, booking])
    expect((await reread(guest, ended)).refundAmount).toBe(34_650_00);
});
