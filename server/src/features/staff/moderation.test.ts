import * as listings from "@amrai/core/contract/listings";
import { listNotifications } from "@amrai/core/contract/notifications";
import { getProperty } from "@amrai/core/contract/property-page";
import { sendReport } from "@amrai/core/contract/reports";
import * as reviews from "@amrai/core/contract/reviews";
import { listAttention, listStaffLog } from "@amrai/core/contract/staff";
import { expect, it } from "vitest";
import { book, completeStay, longWeekend } from "../../../../test/support/bookings";
import { staffReason, useDesk } from "../../../../test/support/desk";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUpReviewer } from "../../../../test/support/people";
import type { Person } from "../../../../test/support/people";
import { useScene } from "../../../../test/support/scene";
import { joinTeam } from "../../../../test/support/teams";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);
const desk = useDesk(market);
const { act } = desk;

const text = "The pool was empty all weekend.";
const reply = "This guest lives at 12 Lake Road.";

async function answeredReview() {
  const stay = await book(market, scene.guest, scene.property, longWeekend(market, 1));
  await completeStay(market, stay);
  const params = { id: stay.id };
  const { id } = await scene.guest.call(reviews.writeReview, { params, body: { stars: 1, text } });
  await scene.owner.call(reviews.replyToReview, { params: { id }, body: { text: reply } });
  return { id, stay, ofStay: { params } };
}

const report = (who: Person, reviewId?: string) =>
  who.call(sendReport, {
    body: { propertyId: scene.property.id, reviewId, reason: "It is unfair" },
  });

const reportsHere = async () =>
  (await desk.attention("report")).filter(({ propertyId }) => propertyId === scene.property.id);

const told = async (who: Person, type: string) =>
  (await who.call(listNotifications)).items.filter((notice) => notice.type === type);

it("shows a reported review with its reply and its reporter, and hides the reply alone", async () => {
  const { id, stay, ofStay } = await answeredReview();
  await report(scene.guest, id);
  const [item] = await reportsHere();
  expect(item.details).toEqual([
    "The report: It is unfair",
    `Reported by: ${scene.guest.name}, its author, ${scene.guest.email}`,
    `The review (by Asha, 1 star): ${text}`,
    `The host's reply: ${reply}`,
  ]);

  await act(item.actions.find(({ name }) => name === "hideReply"));
  await act({ name: "hideReply", id });
  const page = () => market.anyone.call(getProperty, { params: { id: scene.property.id } });
  expect(await page()).toMatchObject({ ratingCount: 1, reviews: [{ text, reply: null }] });
  expect((await desk.caseOf(stay)).review).toMatchObject({ reply, replyHidden: true });
  expect(await told(scene.owner, "reply_hidden")).toMatchObject([{ body: staffReason }]);
  expect(await scene.owner.call(reviews.getReviewOfBooking, ofStay)).toMatchObject({
    review: { reply: null },
    replyHidden: true,
  });
  await expect(
    scene.owner.call(reviews.replyToReview, { params: { id }, body: { text: reply } }),
  ).rejects.toMatchObject({ code: "reply_closed" });

  await act({ name: "restoreReply", id });
  expect((await page()).reviews).toMatchObject([{ reply }]);
});

it("tells a guest once that their review is hidden, and why, and when it is back", async () => {
  const { id, ofStay } = await answeredReview();
  await Promise.all([act({ name: "hideReview", id }), act({ name: "hideReview", id })]);
  expect(await told(scene.guest, "review_hidden")).toMatchObject([{ body: staffReason }]);
  expect(await scene.guest.call(reviews.getOwnReview, ofStay)).toEqual({
    review: null,
    hidden: true,
  });

  await act({ name: "restoreReview", id });
  expect(await told(scene.guest, "review_restored")).toHaveLength(1);
});

it("leaves what a member of staff has reported to their colleagues", async () => {
  const { id } = await answeredReview();
  await report(desk.staff);
  await report(desk.staff, id);
  const suspension = { name: "suspendListing", id: scene.property.id };

  expect((await reportsHere()).map(({ actions }) => actions)).toEqual([[], []]);
  for (const action of [suspension, { name: "hideReview", id }, { name: "hideReply", id }]) {
    await expect(act(action)).rejects.toMatchObject({ status: 403 });
  }
  await act(suspension, {}, await signUpReviewer(market));
});

it("offers no action on a guest's report to staff who reported the same, or who work there", async () => {
  const coHost = await joinTeam(
    scene.owner,
    scene.property,
    "co_host",
    await signUpReviewer(market),
  );
  await report(scene.guest);
  await report(desk.staff);
  const offeredTo = async (staff: Person) =>
    (await staff.call(listAttention, { query: { limit: 50 } })).items
      .filter(({ propertyId }) => propertyId === scene.property.id)
      .flatMap(({ actions }) => actions);

  expect(await offeredTo(desk.staff)).toEqual([]);
  expect(await offeredTo(coHost)).toEqual([]);
  expect(await offeredTo(await signUpReviewer(market))).toHaveLength(4);
});

it("logs which review and which report, with their booking and listing", async () => {
  const { id, stay } = await answeredReview();
  await report(scene.owner, id);
  await act({ name: "hideReview", id });
  await market.advance(1);
  await act((await reportsHere())[0].actions.at(-1));

  const listing = `The listing: ${scene.property.name}`;
  const quoted = [`The review (by Asha, 1 star, hidden): ${text}`, `The host's reply: ${reply}`];
  const links = { booking: { id: stay.id }, propertyId: scene.property.id };
  expect((await desk.staff.call(listStaffLog, { query: { limit: 2 } })).items).toMatchObject([
    {
      action: "Closed a report",
      details: [listing, `The report (by ${scene.owner.name}): It is unfair`, ...quoted],
      ...links,
    },
    { action: "Hid the review", details: [listing, ...quoted], ...links },
  ]);
  expect((await desk.caseOf(stay)).log).toMatchObject([{ action: "Hid the review" }]);
});

it("opens a suspended listing, and tells its owner where lifting the suspension leaves it", async () => {
  const params = { id: scene.property.id };
  async function toldAfter(meanwhile?: () => Promise<unknown>) {
    await act({ name: "suspendListing", ...params });
    await meanwhile?.();
    await market.advance(1);
    await act((await desk.staff.call(listings.getListingCase, { params })).actions[0]);
    return (await told(scene.owner, "listing_reinstated"))[0].body;
  }

  expect(await toldAfter()).toMatch(/book it again/);
  await scene.owner.call(listings.pauseListing, { params });
  expect(await toldAfter()).toMatch(/stays paused/);
  const rename = () => scene.owner.call(listings.editListing, { params, body: { name: "Neem" } });
  expect(await toldAfter(rename)).toMatch(/waits for review/);
});
