import { listNotifications } from "@amrai/core/contract/notifications";
import { getProperty } from "@amrai/core/contract/property-page";
import * as api from "@amrai/core/contract/reviews";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { book, completeStay, nightsFrom, reread } from "../../../../test/support/bookings";
import { verifiedOwner } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { useScene } from "../../../../test/support/scene";
import { setReviewHidden } from "./hide-review";
import { reviewsData } from "./personal-data";
import { signaturesMigration } from "./signatures-migration";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);
const text = "A lovely lawn, and the pool was spotless.";

async function completedStays(count: number) {
  const stays = [];
  for (let day = 2; stays.length < count; day++) {
    stays.push(await book(market, scene.guest, scene.property, nightsFrom(market, day, 1)));
  }
  await completeStay(market, stays.at(-1)!);
  return stays;
}

const completedStay = async () => (await completedStays(1))[0]!;

const review = ({ id }: { id: string }, body: { stars?: number; text?: string } = {}) =>
  scene.guest.call(api.writeReview, { params: { id }, body: { stars: 4, text, ...body } });

const ownReview = ({ id }: { id: string }) =>
  scene.guest.call(api.getOwnReview, { params: { id } });

const propertyPage = () => market.anyone.call(getProperty, { params: { id: scene.property.id } });

const listed = (query = {}) =>
  market.anyone.call(api.listReviews, { params: { id: scene.property.id }, query });

test("a review shows under a first name, tells the owner, and can't be repeated", async () => {
  const stay = await completedStay();
  const tries = await Promise.allSettled([review(stay), review(stay)]);

  expect(tries.filter(({ status }) => status === "rejected")).toMatchObject([
    { reason: { status: 409, code: "already_reviewed" } },
  ]);
  expect(await propertyPage()).toMatchObject({
    ratingAvg: 4,
    ratingCount: 1,
    reviews: [{ guestName: "Asha", stars: 4, text, reply: null }],
  });
  expect((await reread(scene.guest, stay)).actions).toEqual([]);
  const { items } = await scene.owner.call(listNotifications);
  expect(items.filter(({ type }) => type === "review_received")).toHaveLength(1);
});

test("reviews sent at once are all counted; the page has five, and the list all", async () => {
  const stays = await completedStays(7);
  await Promise.all(stays.slice(1).map((stay) => review(stay, { stars: 5 })));
  await market.advance(1);
  const newest = await review(stays[0]!, { stars: 1 });

  const page = await propertyPage();
  expect(page.ratingCount).toBe(7);
  expect(page.ratingAvg).toBeCloseTo(31 / 7);
  const first = await listed({ limit: 5 });
  const rest = await listed({ limit: 5, cursor: first.nextCursor });
  expect(page.reviews).toEqual(first.items);
  expect(first.items[0]).toEqual(newest);
  expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(7);
  expect(rest.nextCursor).toBeNull();
});

test("reviews open at completion, and close 30 days after it", async () => {
  const ahead = await book(market, scene.guest, scene.property, nightsFrom(market, 60));
  await expect(review(ahead)).rejects.toMatchObject({ code: "not_completed" });

  const [earlier, later] = await completedStays(2);
  await market.advance(29 * 24 * 60);
  await expect(review(earlier!)).rejects.toMatchObject({ code: "review_closed" });
  await market.advance(24 * 60 - 1);
  expect(await review(later!)).toMatchObject({ stars: 4 });
});

test("a review's length counts trimmed Unicode characters", async () => {
  const [one, other] = await completedStays(2);
  for (const wrong of [`  ${"a".repeat(19)}\n`, "🌴".repeat(19), "a".repeat(1001)]) {
    await expect(review(one!, { text: wrong })).rejects.toMatchObject({
      fields: { text: expect.stringContaining("characters") },
    });
  }
  expect((await review(one!, { text: ` ${"अ".repeat(20)} ` })).text).toBe("अ".repeat(20));
  expect((await review(other!, { text: "🌴".repeat(1000) })).text).toBe("🌴".repeat(1000));
});

test("only the owner replies, in public and once", async () => {
  const stay = await completedStay();
  const ofBooking = () => scene.owner.call(api.getReviewOfBooking, { params: { id: stay.id } });
  expect(await ofBooking()).toEqual({ review: null });
  const reply = { params: { id: (await review(stay)).id }, body: { text: "Come again!" } };

  const stranger = await verifiedOwner(market);
  await expect(stranger.call(api.replyToReview, reply)).rejects.toMatchObject({ status: 404 });
  await scene.owner.call(api.replyToReview, reply);
  await expect(
    scene.owner.call(api.replyToReview, { ...reply, body: { text: "Or don't." } }),
  ).rejects.toMatchObject({ status: 409 });

  expect((await propertyPage()).reviews).toMatchObject([{ reply: "Come again!" }]);
  expect(await ofBooking()).toMatchObject({ review: { reply: "Come again!" } });
  expect(await ownReview(stay)).toMatchObject({ review: { text, reply: "Come again!" } });
});

test("a hidden review leaves the page and the average, and makes no room for another", async () => {
  const stay = await completedStay();
  const { id } = await review(stay);
  await market.db.transaction().execute((tx) => setReviewHidden(tx, id, true));

  expect(await propertyPage()).toMatchObject({ ratingAvg: 0, ratingCount: 0, reviews: [] });
  expect((await listed()).items).toEqual([]);
  expect(await ownReview(stay)).toEqual({ review: null, hidden: true });
  await expect(review(stay)).rejects.toMatchObject({ code: "already_reviewed" });
});

test("erasing a guest keeps only the stars", async () => {
  const { id } = await review(await completedStay());
  await scene.owner.call(api.replyToReview, { params: { id }, body: { text: "Thanks, Asha!" } });
  await market.db.transaction().execute((tx) => reviewsData.erase(tx, scene.guest.id, market.deps));

  expect(await propertyPage()).toMatchObject({
    ratingAvg: 4,
    reviews: [{ guestName: "", text: "", reply: null, stars: 4 }],
  });
});

test("a stored review that was signed with a title gets the first name, and no other changes", async () => {
  const params = { id: (await completedStay()).id };
  const { id } = await scene.guest.call(api.writeReview, { params, body: { stars: 5, text } });

  for (const [name, before, after] of [
    ["Dr. Nisha Kapoor", "Dr.", "Nisha"],
    ["Lt.Col. (Retd) K. Vikram Rao", "Lt.Col.", "Vikram"],
    ["श्रीमती आशा राव", "श्रीमती", "आशा"],
    ["Dr. K", "Dr.", "Dr."],
    ["Meera Rao", "Asha", "Asha"],
  ]) {
    await sql`update users set name = ${name} where id = ${scene.guest.id}`.execute(market.db);
    await sql`update reviews set guest_name = ${before} where id = ${id}`.execute(market.db);
    await sql.raw(signaturesMigration).execute(market.db);
    const signed = market.db.selectFrom("reviews").select("guestName").where("id", "=", id);
    expect(await signed.executeTakeFirst()).toEqual({ guestName: after });
  }
});
