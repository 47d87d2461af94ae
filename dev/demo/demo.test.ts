import { listTrips, tripTabs } from "@amrai/core/contract/bookings";
import { searchProperties } from "@amrai/core/contract/search";
import { listAttention } from "@amrai/core/contract/staff";
import { sql } from "kysely";
import sharp from "sharp";
import { hourMs } from "@amrai/core/dates";
import { beforeAll, expect, it, vi } from "vitest";
import { cancel, reread } from "../../test/support/bookings";
import { useMarketplace } from "../../test/support/marketplace";
import { signIn, signUp } from "../../test/support/people";
import { testStart } from "../../test/support/settings";
import * as pictures from "../pictures/draw-picture";
import { loadDemoData } from "./load-demo-data";
import { discardUnfinishedDemo, markedAsUnfinished } from "./unfinished-demo";

const market = useMarketplace();
beforeAll(async () => {
  // Drawing two hundred pictures is most of the load's time.
  const plain = sharp({ create: { width: 8, height: 6, channels: 3, background: "green" } });
  const drawing = vi
    .spyOn(pictures, "drawPicture")
    .mockResolvedValue(await plain.jpeg().toBuffer());
  await loadDemoData(market.server, market).finally(() => drawing.mockRestore());
}, 180_000);

it("loads once, and leaves the clock where it was", async () => {
  await loadDemoData(market.server, market);
  const { items } = await market.anyone.call(searchProperties, { query: { limit: 50 } });
  expect(items).toHaveLength(40);
  expect(market.clock.now().getTime() / hourMs).toBeCloseTo(Date.parse(testStart) / hourMs, 0);
});

it("has trips that can really be refunded, and books that agree with the gateway", async () => {
  const guest = await signIn(market, "guest@example.com");
  const tabs = await Promise.all(tripTabs.map((tab) => guest.call(listTrips, { query: { tab } })));
  expect(tabs.map(({ items }) => items.length)).toEqual([2, 1, 1, 1]);

  const [upcoming] = tabs[0].items;
  await cancel(guest, upcoming);
  await market.settle();
  await market.advance(3);
  expect(await reread(guest, upcoming)).toMatchObject({
    refundStatus: "done",
    refundAmount: upcoming.total,
  });

  await market.advance(2 * 24 * 60);
  const reviewer = await signIn(market, "reviewer@example.com");
  expect((await reviewer.call(listAttention)).items).toMatchObject([
    { kind: "report" },
    { kind: "problem" },
    { kind: "payout", title: "A payout is held" },
  ]);
});

it("discards a load that was cut short, but never a real person's data", async () => {
  const { DATABASE_URL } = market.env;
  expect(await discardUnfinishedDemo(DATABASE_URL)).toBe(false);

  await expect(
    markedAsUnfinished(market.db, () => Promise.reject(new Error("Stopped"))),
  ).rejects.toThrow("Stopped");
  const { id } = await signUp(market, { email: "someone@example.org" });
  expect(await discardUnfinishedDemo(DATABASE_URL)).toBe(false);

  await market.db
    .updateTable("users")
    .set({ email: "someone@example.com" })
    .where("id", "=", id)
    .execute();
  expect(await discardUnfinishedDemo(DATABASE_URL)).toBe(true);
  const tables = await sql`select from pg_tables where schemaname = 'public'`.execute(market.db);
  expect(tables.rows).toEqual([]);
});
