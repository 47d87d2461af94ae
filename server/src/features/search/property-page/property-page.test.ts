import { randomUUID } from "node:crypto";
import { getQuote } from "@amrai/core/contract/bookings";
import { blockNights, setNightPrices } from "@amrai/core/contract/calendar";
import { getAvailability, getProperty, previewProperty } from "@amrai/core/contract/property-page";
import { rupees } from "@amrai/core/money";
import { firstName } from "@amrai/core/wording";
import { expect, test } from "vitest";
import { book, hold, nightsFrom } from "../../../../../test/support/bookings";
import { listingForm, publishListing } from "../../../../../test/support/listings";
import { useMarketplace } from "../../../../../test/support/marketplace";
import { useScene } from "../../../../../test/support/scene";

const terms = {
  weekdayPrice: rupees(5000),
  weekendPrice: rupees(7000),
  baseGuests: 9,
  maxGuests: 9,
};
const day = { ...terms, id: randomUUID(), name: "Day", startTime: "10:00", endTime: "18:00" };
const evening = { ...terms, id: randomUUID(), name: "Eve", startTime: "19:00", endTime: "08:00" };

const market = useMarketplace({ frozen: true });
const scene = useScene(market, { slots: [day, evening] });
const date = (daysAhead: number) => nightsFrom(market, daysAhead).checkIn;
const at = () => ({ params: { id: scene.property.id } });
const availability = () => market.anyone.call(getAvailability, at());

test("the page holds no address, directions, phone, surname or exact position", async () => {
  const page = await market.anyone.call(getProperty, at());
  expect(page).toMatchObject({ name: listingForm.name, hostName: "Meera", slots: [day, evening] });
  const { address, directions, contactPhone, lat, lng } = listingForm;
  for (const secret of [
    address,
    directions,
    contactPhone,
    lat,
    lng,
    scene.owner.name,
    scene.owner.id,
  ]) {
    expect(JSON.stringify(page)).not.toContain(String(secret));
  }
});

test.each([
  ["Asha Rao", "Asha"],
  ["K. Asha Rao", "Asha"],
  ["P.V. Sindhu", "Sindhu"],
  ["आशा राव", "आशा"],
])("%s is %s in public", (name, shown) => expect(firstName(name)).toBe(shown));

test("a listing that is not on sale shows only to its owner, as a preview", async () => {
  for (const status of ["draft", "in_review", "rejected", "paused"] as const) {
    const params = { id: (await publishListing(market, scene.owner, { status })).id };
    for (const route of [getProperty, getAvailability, previewProperty]) {
      await expect(scene.guest.call(route, { params })).rejects.toMatchObject({ status: 404 });
    }
    expect(await scene.owner.call(previewProperty, { params })).toMatchObject(params);
  }
});

test("a hold takes its nights only until it lapses, whether or not a sweep has run", async () => {
  const { checkIn } = await hold(scene.guest, scene.property, nightsFrom(market, 5, 1));
  expect((await availability()).takenNights).toEqual([checkIn]);
  market.clock.advanceMinutes(15);
  expect((await availability()).takenNights).toEqual([]);
});

test("the calendar agrees with the quote for every night and slot", async () => {
  const { guest, owner, property } = scene;
  await book(market, guest, property, nightsFrom(market, 2, 2));
  await book(market, guest, property, { checkIn: date(5), slotId: day.id });
  await book(market, guest, property, { checkIn: date(7), slotId: evening.id });
  await owner.call(blockNights, { ...at(), body: { from: date(9), to: date(9) } });
  const price = rupees(15_000);
  await owner.call(setNightPrices, { ...at(), body: { from: date(10), to: date(10), price } });

  const calendar = await availability();
  expect(calendar).toMatchObject({
    today: date(0),
    customPrices: [{ date: date(10), price }],
    takenNights: [2, 3, 5, 7, 9].map(date),
  });
  const ways = [{ id: undefined, takenDates: calendar.takenNights }, ...calendar.slots];
  for (const { id: slotId, takenDates } of ways) {
    for (let ahead = 1; ahead <= 10; ahead++) {
      const query = { ...nightsFrom(market, ahead, 1), slotId, guests: 2 };
      const { status } = await market.anyone.send(getQuote, { ...at(), query });
      expect(status, `${slotId} on day ${ahead}`).toBe(
        takenDates.includes(date(ahead)) ? 409 : 200,
      );
    }
  }
});
