import { randomUUID } from "node:crypto";
import { editListing, pauseListing } from "@amrai/core/contract/listings";
import * as api from "@amrai/core/contract/wishlist";
import { rupees } from "@amrai/core/money";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { publishListing, verifiedOwner } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp } from "../../../../test/support/people";
import type { Person } from "../../../../test/support/people";

const market = useMarketplace();

const list = async (name: string) => publishListing(market, await verifiedOwner(market), { name });
const save = (person: Person, { id }: { id: string }) =>
  person.call(api.saveProperty, { params: { id } });

test("saved places list latest first, once each, page by page, and for their saver alone", async () => {
  const [asha, ravi] = [await signUp(market), await signUp(market)];
  const [first, second, third] = [await list("First"), await list("Second"), await list("Third")];
  for (const property of [first, second, third, first]) {
    market.clock.advanceMinutes(1);
    await Promise.all([save(asha, property), save(asha, property)]);
  }
  await ravi.call(api.unsaveProperty, { params: { id: first.id } });

  const page = await asha.call(api.listWishlist, { query: { limit: 2 } });
  expect(page.items).toMatchObject([
    { name: "Third", fromPrice: rupees(8000) },
    { name: "Second" },
  ]);
  expect(await asha.call(api.listWishlist, { query: { cursor: page.nextCursor! } })).toMatchObject({
    items: [{ name: "First" }],
    nextCursor: null,
  });
  expect((await ravi.call(api.listWishlist)).items).toEqual([]);

  await asha.call(api.unsaveProperty, { params: { id: second.id } });
  expect((await asha.call(api.listSavedIds)).ids.sort()).toEqual([first.id, third.id].sort());
});

test("a place that is paused or back in review stays, marked, as it was last approved", async () => {
  const [asha, owner] = [await signUp(market), await verifiedOwner(market)];
  const property = await publishListing(market, owner, { name: "Approved name" });
  const params = { id: property.id };
  const saved = async () => (await asha.call(api.listWishlist)).items;
  await save(asha, property);
  const [approved] = await saved();

  await owner.call(pauseListing, { params });
  expect(await saved()).toEqual([{ ...approved, onSale: false }]);
  await owner.call(editListing, { params, body: { name: "Unread name", town: "Unread town" } });
  expect(await saved()).toEqual([{ ...approved, onSale: false }]);
  expect((await asha.call(api.listSavedIds)).ids).toEqual([property.id]);
  await expect(save(await signUp(market), property)).rejects.toMatchObject({ status: 404 });
  await expect(save(asha, { id: randomUUID() })).rejects.toMatchObject({ status: 404 });
});

test("of two saves for a wishlist's last place, one is told that it is full", async () => {
  const [asha, one, other] = [await signUp(market), await list("One"), await list("Other")];
  await sql`
    with filler as (
      insert into properties (owner_id, status, created_at)
      select ${one.ownerId}, 'paused', now() from generate_series(2, ${api.maxWishlistItems})
      returning id
    )
    insert into wishlist_items select ${asha.id}, id, now() from filler`.execute(market.db);

  const outcomes = await Promise.allSettled([save(asha, one), save(asha, other)]);
  expect(outcomes.filter(({ status }) => status === "rejected")).toMatchObject([
    { reason: { status: 409, code: "wishlist_full" } },
  ]);
  expect((await asha.call(api.listSavedIds)).ids).toHaveLength(api.maxWishlistItems);
});
