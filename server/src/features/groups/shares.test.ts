import { editListing } from "@amrai/core/contract/listings";
import { deleteMe } from "@amrai/core/contract/privacy";
import { getTripGroup, removeRsvp, saveTripPage } from "@amrai/core/contract/trip-pages";
import { addDays, after, dayMs } from "@amrai/core/dates";
import { expect, it } from "vitest";
import * as stays from "../../../../test/support/bookings";
import { change, openBalance, payBalance } from "../../../../test/support/changes";
import { friendWith } from "../../../../test/support/groups";
import { useMarketplace } from "../../../../test/support/marketplace";
import { balances } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";
import { findTraces } from "../../../../test/support/traces";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);

/** ₹34,650 among ten, of which the organiser has paid an advance. */
async function trip() {
  const stay = { ...stays.longWeekend(market, 18), payNow: "advance" as const };
  const booking = await stays.book(market, scene.guest, scene.property, stay);
  const { group } = await scene.guest.call(saveTripPage, {
    params: booking,
    body: { organiserHeads: 1, splitAmong: "booked", upiId: "asha@okhdfcbank" },
  });
  async function join(name: string, heads: number) {
    const friend = friendWith(market, group!.token!, name);
    return { ...friend, rsvpId: (await friend.rsvp(heads)).you!.id };
  }
  return { booking, join };
}

const refundsOf = ({ orderId }) =>
  market.razorpay.order(orderId).refunds.map(({ amount }) => amount);
const mailTo = ({ email }) =>
  market.mail
    .sent(email)
    .map(({ text }) => text)
    .join("\n");

it("takes a friend's share, shows everyone the progress, and the organiser who has paid", async () => {
  const { booking, join } = await trip();
  const [kiran, dev] = [await join("Kiran", 2), await join("Dev", 1)];
  expect((await kiran.readTripPage()).you).toMatchObject({
    toBooking: 6930_00,
    toOrganiser: 0,
    upiLink: null,
    refundSteps: [{ amount: 6930_00 }, { amount: 3300_00 }],
  });

  expect((await kiran.payShare()).you).toMatchObject({ paid: 6930_00, due: 0, toBooking: 0 });
  await market.settle();
  expect(mailTo(kiran)).toMatch(/We received ₹6,930.00[^]*Total: ₹34,650.00/);
  const page = await dev.readTripPage();
  expect(page.cost?.balance).toMatchObject({ paid: 15_593_00, due: 19_057_00 });
  expect(page.friends[0]).not.toHaveProperty("paid");

  const { group } = await scene.guest.call(getTripGroup, { params: booking });
  expect(group?.friends.find(({ name }) => name === "Kiran")?.paid).toBe(6930_00);
  expect(JSON.stringify([group, await stays.reread(scene.guest, booking)])).not.toContain(
    kiran.email,
  );
  await expect(
    scene.guest.call(removeRsvp, { params: { id: booking.id, rsvpId: kiran.rsvpId } }),
  ).rejects.toMatchObject({ code: "has_paid" });
});

it("lets a friend who has paid carry on from another device, with the key that the organiser sends", async () => {
  const { booking, join } = await trip();
  const [kiran, dev] = [await join("Kiran", 2), await join("Dev", 1)];
  await kiran.payShare();
  const laptop = friendWith(market, kiran.visit.params.token, "Kiran");
  await expect(laptop.rsvp(3)).rejects.toMatchObject({
    fields: { name: expect.stringContaining("your own link") },
  });

  const { group } = await scene.guest.call(getTripGroup, { params: booking });
  const spareKey = group!.friends.find(({ id }) => id === kiran.rsvpId)!.spareKey!;
  Object.assign(laptop.visit.headers, { "friend-key": spareKey });
  expect((await laptop.rsvp(3)).you).toMatchObject({ id: kiran.rsvpId, paid: 6930_00 });
  await laptop.payShare();

  expect((await kiran.readTripPage()).you).toMatchObject({ heads: 3, paid: 10_395_00, due: 0 });
  expect(JSON.stringify(await dev.readTripPage())).not.toMatch(new RegExp(`${spareKey}|"friend"`));
});

it("sends a friend to the organiser for what the balance no longer needs", async () => {
  const { booking, join } = await trip();
  const kiran = await join("Kiran", 2);
  await payBalance(market, scene.guest, booking, 24_987_00);
  expect((await kiran.readTripPage()).you).toMatchObject({
    toBooking: 1000_00,
    toOrganiser: 5930_00,
    upiLink: expect.stringContaining("am=5930.00"),
  });
});

it("returns one payment whole when two friends pay the last share at once", async () => {
  const { booking, join } = await trip();
  const friends = [await join("Kiran", 1), await join("Dev", 1)];
  await payBalance(market, scene.guest, booking, 22_522_00);
  const charges = await Promise.all(friends.map((friend) => friend.openShare()));
  const proofs = [];
  for (const { orderId } of charges)
    proofs.push(await market.razorpay.pay(orderId, { webhook: false }));
  await Promise.all(friends.map((friend, n) => friend.reportShare(proofs[n])));
  await market.settle();

  expect(charges.flatMap(refundsOf)).toEqual([3465_00]);
  expect(friends.filter((friend) => mailTo(friend).includes("refunding ₹3,465.00"))).toHaveLength(
    1,
  );
  expect(await stays.reread(scene.guest, booking)).toMatchObject({
    paid: 34_650_00,
    refundAmount: 0,
  });
});

it("gives each payer their part of a half refund, tells them, and in the end forgets them", async () => {
  const { booking, join } = await trip();
  const kiran = await join("Kiranmayi Vedula", 2);
  const charge = await kiran.openShare();
  await kiran.payShare();
  const balance = await openBalance(scene.guest, booking);
  await market.advance(1);
  await stays.pay(market, scene.guest, balance);
  await stays.advanceTo(market, after(new Date(booking.startsAt), -4 * dayMs));
  await stays.cancel(scene.guest, booking);
  await scene.guest.call(deleteMe);
  await market.advance(1);
  await market.advance(5);

  expect([booking, charge, balance].map(refundsOf)).toEqual([[], [3300_00], [13_200_00]]);
  expect(mailTo(kiran)).toContain("We are refunding ₹3,300.00 to you");
  expect(mailTo(kiran)).toContain("₹3,300.00 refunded");
  expect(Object.values(await balances(market, booking))).toContain(18_150_00);
  await market.advance(24 * 60 + 1);
  expect(await findTraces(market, [kiran.email, "Kiranmayi"])).toEqual([]);
});

it("warns a friend when nothing would come back, and still tells them of a cancellation", async () => {
  await scene.owner.call(editListing, { params: scene.property, body: { policy: "strict" } });
  const { booking, join } = await trip();
  const kiran = await join("Kiran", 1);
  expect((await kiran.readTripPage()).you?.refundSteps).toMatchObject([{ amount: 555_45 }]);
  await kiran.payShare();
  await payBalance(market, scene.guest, booking);
  await stays.advanceTo(market, after(new Date(booking.startsAt), -dayMs));
  await stays.cancel(scene.guest, booking);
  await market.settle();
  expect(mailTo(kiran)).toMatch(/Your trip is cancelled[^]*No refund is due to you/);
});

it("follows a change: the shares, the dates, and when the page is erased", async () => {
  const { booking, join } = await trip();
  const kiran = await join("Kiran", 2);
  const dates = { checkIn: addDays(booking.checkIn, 91), checkOut: addDays(booking.checkOut, 91) };
  await change(market, scene, booking, { ...dates, guests: 12 });
  await payBalance(market, scene.guest, booking);
  await stays.advanceTo(market, after(new Date(booking.endsAt), 70 * dayMs));
  expect(await kiran.readTripPage()).toMatchObject({
    ...dates,
    bookedHeads: 12,
    you: { share: 6300_00 },
  });
});

it("closes the link to new orders for a day once ten have failed", async () => {
  const { booking, join } = await trip();
  const friends = [];
  for (let n = 0; n < 10; n++) friends.push(await join(`Friend ${n}`, 1));
  const kiran = await join("Kiran", 1);
  for (const friend of friends) {
    const { orderId } = await friend.openShare();
    await market.razorpay.pay(orderId, { outcome: "failed", method: "card" });
  }
  await market.advance(1);
  await expect(kiran.openShare()).rejects.toMatchObject({ status: 429 });
  await friends[0].openShare();
  await payBalance(market, scene.guest, booking, 1000_00);
  await market.advance(24 * 60);
  expect((await kiran.payShare()).you?.due).toBe(0);
});
