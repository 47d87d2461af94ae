import { acceptRequest } from "@amrai/core/contract/booking-answers";
import { blockNights } from "@amrai/core/contract/calendar";
import { countView, getInsights } from "@amrai/core/contract/insights";
import { saveProperty } from "@amrai/core/contract/wishlist";
import { rupees } from "@amrai/core/money";
import { expect, test } from "vitest";
import { book, nightsFrom } from "../../../../test/support/bookings";
import { ownedListing } from "../../../../test/support/calendar";
import { useMarketplace } from "../../../../test/support/marketplace";
import { ask } from "../../../../test/support/messages";
import { signUp } from "../../../../test/support/people";

const market = useMarketplace();
const days = (count: number) => market.advance(count * 24 * 60);

test("a listing's figures cover the last 30 days", async () => {
  const { owner, params } = await ownedListing(market, { instantBook: false });
  const guest = await signUp(market);
  await Promise.all([1, 2].map(() => market.anyone.call(countView, { params, body: {} })));
  for (const viewer of [guest, owner]) {
    await viewer.call(countView, { params, body: { viewerId: viewer.id } });
  }
  await guest.call(saveProperty, { params });
  await ask(guest, params, "Is the pool heated?");
  await book(market, guest, params, nightsFrom(market, 40));
  const { id } = await book(market, guest, params, nightsFrom(market, 50));
  await owner.call(acceptRequest, { params: { id }, body: {} });
  await days(2);
  await market.anyone.call(countView, { params, body: {} });

  expect(await owner.call(getInsights, { params })).toMatchObject({
    ...{ views: 4, saves: 1, questions: 1, requestsMissed: 1, bookings: 1 },
    advice: ["missed_requests", "few_photos"],
  });
  await days(29);
  expect(await owner.call(getInsights, { params })).toMatchObject({
    views: 1,
    saves: 0,
    questions: 0,
    bookings: 0,
  });
  expect(await market.db.selectFrom("listingViews").select("views").execute()).toEqual([
    { views: 1 },
  ]);
});

test("the advice names a closed calendar, and a price well above its neighbours'", async () => {
  const inPune = (price: number, maxGuests = 20) =>
    ownedListing(market, { district: "Pune", weekdayPrice: rupees(price), maxGuests });
  const { owner, params } = await inPune(20_000);
  await Promise.all([inPune(7000), inPune(9000), inPune(90_000, 100)]);
  expect(await owner.call(getInsights, { params })).toMatchObject({ nearbyPrice: null });

  await inPune(8000);
  const { checkIn: from, checkOut: to } = nightsFrom(market, 21, 100);
  await owner.call(blockNights, { params, body: { from, to } });
  expect(await owner.call(getInsights, { params })).toMatchObject({
    ...{ closedNights: 40, nearbyPrice: rupees(8000) },
    advice: ["closed_calendar", "high_price"],
  });
});
