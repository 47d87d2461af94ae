import { getQuote, releaseHold } from "@amrai/core/contract/bookings";
import { changeRoutes } from "@amrai/core/contract/changes";
import { editListing } from "@amrai/core/contract/listings";
import * as api from "@amrai/core/contract/offers";
import { leaveTeam } from "@amrai/core/contract/teams";
import { rupees } from "@amrai/core/money";
import { noStayRules } from "@amrai/core/stay-rules";
import { expect, it } from "vitest";
import { sampleCompany } from "../../../../dev/demo/company";
import {
  book,
  cancel,
  completeStay,
  hold,
  longWeekend,
  pay,
  reread,
  sendPayouts,
} from "../../../../test/support/bookings";
import { acceptChange, change, propose } from "../../../../test/support/changes";
import { useMarketplace } from "../../../../test/support/marketplace";
import { ask, holdOffer, messagesIn } from "../../../../test/support/messages";
import { signUp } from "../../../../test/support/people";
import { payoutsFor } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";
import { joinTeam } from "../../../../test/support/teams";

const market = useMarketplace();
const scene = useScene(market);
const atProperty = () => ({ params: { id: scene.property.id } });
const wanted = () => ({ ...longWeekend(market, 30), guests: 14, price: rupees(30_000) });
const newOffer = (more = {}) =>
  scene.owner.call(api.makeOffer, { ...atProperty(), body: { ...wanted(), ...more } });
const statusOf = async ({ token }) =>
  (await market.anyone.call(api.getOffer, { params: { token } })).status;

it("books at the owner's price with an advance, past stay rules and with no acceptance", async () => {
  const { guest, owner, property } = scene;
  const stayRules = JSON.stringify({ ...noStayRules, minNights: 5 });
  await market.db
    .updateTable("properties")
    .set({ stayRules })
    .where("id", "=", property.id)
    .execute();
  expect(await owner.call(api.getOfferQuote, { ...atProperty(), query: wanted() })).toMatchObject({
    serviceFee: rupees(1500),
    total: rupees(31_500),
    ownerPayout: rupees(27_000),
  });
  const thread = await ask(guest, property);
  const offer = await newOffer({ threadId: thread.id });
  const body = { instantBook: false, cleaningFee: rupees(9000) };
  await owner.call(editListing, { ...atProperty(), body });

  await expect(holdOffer(await signUp(market), offer)).rejects.toMatchObject({ status: 403 });
  await expect(holdOffer(guest, offer, { guests: 15 })).rejects.toMatchObject({
    code: "not_as_offered",
  });
  const query = { ...offer.request, offer: offer.token };
  expect(await guest.call(getQuote, { ...atProperty(), query })).toMatchObject({
    instantBook: true,
  });
  expect(
    await pay(market, guest, await holdOffer(guest, offer, { payNow: "advance" })),
  ).toMatchObject({
    status: "confirmed",
    nightsTotal: rupees(29_000),
    total: rupees(31_500),
    paid: rupees(7875),
    ownerPayout: rupees(27_000),
  });
  expect((await messagesIn(guest, thread))[1].offer).toMatchObject({ status: "used" });
});

it("ends when the co-host who made it leaves, so that they can't then book it", async () => {
  const coHost = await joinTeam(scene.owner, scene.property, "co_host", await signUp(market));
  const body = { ...wanted(), price: rupees(2000) };
  const theirs = await coHost.call(api.makeOffer, { ...atProperty(), body });
  const owners = await newOffer();
  expect(await statusOf(theirs)).toBe("open");

  await coHost.call(leaveTeam, atProperty());
  await expect(holdOffer(coHost, theirs)).rejects.toMatchObject({ code: "offer_withdrawn" });
  expect([await statusOf(theirs), await statusOf(owners)]).toEqual(["withdrawn", "open"]);
});

it("holds no nights, and lasts 48 hours", async () => {
  const offer = await newOffer();
  await hold(await signUp(market), scene.property, offer.request);
  await expect(holdOffer(scene.guest, offer)).rejects.toMatchObject({ code: "taken" });
  await market.advance(48 * 60 - 5);
  expect(await statusOf(offer)).toBe("open");
  await market.advance(5);
  await expect(holdOffer(scene.guest, offer)).rejects.toMatchObject({ code: "offer_expired" });
});

it("is used once, even after a cancellation or by a payment that comes late", async () => {
  const [offer, slow] = [await newOffer(), await signUp(market)];
  const released = await holdOffer(slow, offer);
  await slow.call(releaseHold, { params: { id: released.id } });
  await cancel(scene.guest, await pay(market, scene.guest, await holdOffer(scene.guest, offer)));

  await expect(holdOffer(scene.guest, offer)).rejects.toMatchObject({ code: "offer_used" });
  expect(await pay(market, slow, released)).toMatchObject({
    status: "expired",
    refundAmount: offer.total,
  });
});

it("can be withdrawn, except while a guest is paying", async () => {
  const offer = await newOffer();
  const withdraw = () => scene.owner.call(api.withdrawOffer, { params: { id: offer.id } });
  const { id } = await holdOffer(scene.guest, offer);
  await expect(withdraw()).rejects.toMatchObject({ status: 409 });
  await scene.guest.call(releaseHold, { params: { id } });
  await withdraw();
  await expect(holdOffer(scene.guest, offer)).rejects.toMatchObject({ code: "offer_withdrawn" });
  expect(await scene.owner.call(api.listOpenOffers, atProperty())).toEqual({ items: [] });
});

it("must cover its cleaning, and keeps its price through a change", async () => {
  await expect(newOffer({ price: rupees(1200) })).rejects.toMatchObject({
    fields: { price: expect.stringContaining("₹1,300.00") },
  });
  const booking = await pay(market, scene.guest, await holdOffer(scene.guest, await newOffer()));
  expect(await change(market, scene, booking, { guests: 15 })).toMatchObject({
    nightsTotal: rupees(29_000),
    extraGuestTotal: 3 * scene.property.extraGuestFee,
  });
});

it("lets an owner, and no guest, name the price of a change", async () => {
  const { guest, owner, property } = scene;
  const booking = await book(market, guest, property, longWeekend(market, 30));
  const named = { ...wanted(), price: rupees(34_000) };
  const asGuest = guest.call(changeRoutes.guest.quote, {
    params: { id: booking.id },
    query: named,
  });
  await expect(asGuest).rejects.toMatchObject({ fields: { price: expect.any(String) } });

  const { orderId, amount } = await acceptChange(
    guest,
    await propose(owner, booking, named, "owner"),
    "guest",
  );
  expect(amount).toBe(rupees(1050));
  await pay(market, guest, { id: booking.id, orderId: orderId! });
  expect(await reread(guest, booking)).toMatchObject({ guests: 14, total: rupees(35_700), due: 0 });
});

it("shows an owner, with tax on, the very sum that later reaches their bank", async () => {
  await market.restart(sampleCompany);
  // Three nights at this price bear the lower rate of GST, which one night would not.
  const stay = { ...longWeekend(market, 1), price: rupees(21_000) };
  const quote = await scene.owner.call(api.getOfferQuote, { ...atProperty(), query: stay });
  const booking = await pay(
    market,
    scene.guest,
    await holdOffer(scene.guest, await newOffer(stay)),
  );
  await completeStay(market, booking);
  await sendPayouts(market);
  expect(quote.transfer).toBe(rupees(17_900));
  expect(payoutsFor(market, booking)).toEqual([["processed", quote.transfer]]);
});
