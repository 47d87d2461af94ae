import { editListing } from "@amrai/core/contract/listings";
import { deleteMe, downloadMyData } from "@amrai/core/contract/privacy";
import * as api from "@amrai/core/contract/trip-pages";
import { completesAt } from "@amrai/core/lifecycle";
import { rupees } from "@amrai/core/money";
import { expect, it } from "vitest";
import { book, cancel, hold, longWeekend } from "../../../../test/support/bookings";
import { friendWith } from "../../../../test/support/groups";
import { publishListing } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace();
const scene = useScene(market);
const settings = { organiserHeads: 2, splitAmong: "booked", upiId: "Asha@YBL" } as const;
const ended = { status: 404 };

async function shareTrip() {
  const booking = await book(market, scene.guest, scene.property, longWeekend(market));
  const params = { id: booking.id };
  const { group } = await scene.guest.call(api.saveTripPage, { params, body: settings });
  return { booking, params, token: group.token, friend: friendWith(market, group.token) };
}

it("is made only for a confirmed booking, by its guest", async () => {
  const { guest, owner, property } = scene;
  const onRequest = await publishListing(market, owner, { instantBook: false });
  const stay = longWeekend(market);
  for (const { id } of [
    await hold(guest, property, stay),
    await book(market, guest, onRequest, stay),
  ]) {
    const request = { params: { id }, body: settings };
    await expect(guest.call(api.saveTripPage, request)).rejects.toMatchObject({
      code: "not_confirmed",
    });
    await expect(owner.call(api.saveTripPage, request)).rejects.toMatchObject({ status: 404 });
  }
});

it("shows the address and today's directions, but no payment or contact detail", async () => {
  const { guest, owner, property } = scene;
  const { booking, friend } = await shareTrip();
  await owner.call(editListing, {
    params: { id: property.id },
    body: { directions: "Blue gate." },
  });
  const page = await friend.rsvp(1);
  expect(page).toMatchObject({
    startsAt: booking.startsAt,
    rules: property.rules,
    arrival: { address: booking.arrival.address, directions: "Blue gate." },
  });
  const { id, reference, orderId, paymentId, contactPhone } = booking;
  for (const secret of [
    id,
    reference,
    orderId,
    paymentId,
    contactPhone,
    guest.email,
    property.contactPhone,
  ]) {
    expect(JSON.stringify(page)).not.toContain(secret);
  }
});

it("gives each friend their share to repay, until the organiser ticks it off", async () => {
  const { params, token, friend } = await shareTrip();
  const { you, cost } = await friend.rsvp(3);
  expect(you).toMatchObject({ share: rupees(10_395), due: rupees(10_395) });
  expect(you.upiLink).toMatch("upi://pay?pa=asha@ybl&pn=Asha&am=10395.00&cu=INR");
  expect(cost).toEqual({
    total: rupees(34_650),
    organiserShare: rupees(6930),
    unclaimed: { heads: 5, share: rupees(17_325) },
  });

  await scene.guest.call(api.recordRepayment, {
    params: { ...params, rsvpId: you.id },
    body: { repaid: you.share },
  });
  expect((await friend.readTripPage()).you).toMatchObject({ due: 0, upiLink: null });
  expect((await friend.rsvp(4)).you.upiLink).toMatch("am=3465.00");

  const seenByAnother = await friendWith(market, token, "Zoya").readTripPage();
  expect(seenByAnother.you).toBeNull();
  expect(seenByAnother.friends).toEqual([
    { id: you.id, name: "Kiran", heads: 4, share: rupees(13_860) },
  ]);
});

it("shows no amount when it is the organiser's treat", async () => {
  const { params, friend } = await shareTrip();
  await scene.guest.call(api.saveTripPage, { params, body: { ...settings, splitAmong: "nobody" } });
  expect(await friend.rsvp(2)).toMatchObject({
    cost: null,
    upiId: null,
    you: { share: 0, upiLink: null },
  });
});

it("does not count the organiser twice", async () => {
  const { token } = await shareTrip();
  await expect(friendWith(market, token, "asha").rsvp(2)).rejects.toThrow(
    "Asha is counted already",
  );
});

it("leaves another trip's answers alone", async () => {
  const { friend } = await shareTrip();
  const { you } = await friend.rsvp(2);
  const later = await book(market, scene.guest, scene.property, longWeekend(market, 40));
  await scene.guest.call(api.saveTripPage, { params: { id: later.id }, body: settings });
  await scene.guest.call(api.removeRsvp, { params: { id: later.id, rsvpId: you.id } });
  expect((await friend.readTripPage()).you).toEqual(you);
});

it("keeps the answers when the link is withdrawn and a new one is made", async () => {
  const { params, friend } = await shareTrip();
  await friend.rsvp(2);
  await scene.guest.call(api.withdrawTripLink, { params });
  await expect(friend.rsvp(3)).rejects.toMatchObject(ended);
  const edited = await scene.guest.call(api.saveTripPage, { params, body: settings });
  expect(edited.group.token).toBeNull();

  const { group } = await scene.guest.call(api.renewTripLink, { params });
  await expect(friend.readTripPage()).rejects.toMatchObject(ended);
  expect((await friendWith(market, group.token).readTripPage()).comingHeads).toBe(4);
});

it("ends at cancellation, and shows the organiser what to give back", async () => {
  const { booking, params, friend } = await shareTrip();
  const { you } = await friend.rsvp(2);
  await scene.guest.call(api.recordRepayment, {
    params: { ...params, rsvpId: you.id },
    body: { repaid: you.share },
  });
  await cancel(scene.guest, booking);

  await expect(friend.readTripPage()).rejects.toMatchObject(ended);
  await expect(scene.guest.call(api.renewTripLink, { params })).rejects.toMatchObject({
    status: 409,
  });
  const { group } = await scene.guest.call(api.getTripGroup, { params });
  expect(group).toMatchObject({ token: null, friends: [{ share: 0, due: -you.share }] });
});

it("is in the organiser's data, and is erased with their account", async () => {
  const { booking, friend } = await shareTrip();
  const { you } = await friend.rsvp(2);
  expect(await scene.guest.call(downloadMyData)).toContain("asha@ybl");
  await cancel(scene.guest, booking);
  await scene.guest.call(deleteMe);
  expect(
    await market.db.selectFrom("rsvps").select("id").where("id", "=", you.id).execute(),
  ).toEqual([]);
});

it("ends after the stay even if no sweep has run, and is erased two months later", async () => {
  const { booking, params, friend } = await shareTrip();
  await friend.rsvp(2);
  market.clock.set(completesAt(booking.checkOut));
  await expect(friend.readTripPage()).rejects.toMatchObject(ended);

  await market.advance(58 * 24 * 60);
  expect((await scene.guest.call(api.getTripGroup, { params })).group.friends).toHaveLength(1);
  await market.advance(2 * 24 * 60);
  expect(await scene.guest.call(api.getTripGroup, { params })).toEqual({ group: null });
});
