import { randomBytes } from "node:crypto";
import type { ServerResponse } from "node:http";
import * as api from "@amrai/core/contract/calendar-sync";
import { getDashboard } from "@amrai/core/contract/earnings";
import { listNotifications } from "@amrai/core/contract/notifications";
import { deleteMe } from "@amrai/core/contract/privacy";
import { sql } from "kysely";
import { afterAll, expect, test, vi } from "vitest";
import { ownedListing } from "../../../../test/support/calendar";
import { calendarOf, eventOf, startFeedSite, stayEvent } from "../../../../test/support/feeds";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp } from "../../../../test/support/people";
import { calendarSync } from "./feature";
import { syncDueFeeds } from "./sync-feeds";

const market = useMarketplace({ now: "2027-01-04T04:30:00Z" });
const site = await startFeedSite();
afterAll(() => site.close());

const february = stayEvent("2027-02-12", "2027-02-14", "SUMMARY:Reserved - Priya Nair");
const march = stayEvent("2027-03-01", "2027-03-02");

async function importing(text: string) {
  const listing = await ownedListing(market);
  const { owner, params } = listing;
  const add = (address: string) =>
    owner.call(api.addCalendarFeed, { params, body: { name: "Airbnb", address } });
  const feed = site.publish(text);
  const source = await add(feed.address);
  const sync = () => owner.call(api.syncCalendarFeed, { params: { id: source.id } });
  return { ...listing, feed, source, add, sync };
}

test("a stay that moves or vanishes frees its old nights within 15 minutes", async () => {
  const { feed, source, entries, sync } = await importing(calendarOf(february));
  expect(source).toMatchObject({ site: "127.0.0.1", nights: 2, failure: null });

  feed.answer = calendarOf(march);
  await market.advance(13);
  expect(await entries()).toEqual(["imported 2027-02-12 2027-02-13"]);
  await market.advance(2);
  expect(await entries()).toEqual(["imported 2027-03-01 2027-03-01"]);

  feed.answer = calendarOf();
  await sync();
  expect(await entries()).toEqual([]);
});

test.each([
  ["error 500", (response: ServerResponse) => response.writeHead(500).end()],
  ["cut short", calendarOf(march).slice(0, -20)],
  ["sign-in page", "<html><body>Log in</body></html>"],
])(
  "a failed sync (%s) keeps the nights, and shows its cause until one works",
  async (cause, answer) => {
    const { feed, source, entries, sync } = await importing(calendarOf(february));
    feed.answer = answer;
    expect(await sync()).toMatchObject({
      failure: expect.stringContaining(cause),
      syncedAt: source.syncedAt,
    });
    expect(await entries()).toEqual(["imported 2027-02-12 2027-02-13"]);

    feed.answer = calendarOf(march, stayEvent("2027-06-01", "2027-02-27"));
    const skipped = ["The event on Tue 1 Jun 2027 ends before it starts."];
    expect(await sync()).toMatchObject({ failure: null, nights: 1, skipped });
  },
);

test.each([
  ["its UID", ["UID:a", "DTSTART:soon"]],
  ["its first night", ["UID:b", "DTSTART;TZID=Mars/Base:20270212T140000"]],
  ["its check-out", ["DTEND:20270214"]],
])("an event that becomes unreadable is known by %s, and keeps its nights", async (_, lines) => {
  const whole = eventOf("UID:a", "DTSTART:20270212", "DTEND:20270214");
  const { feed, entries, sync } = await importing(calendarOf(whole, march));
  feed.answer = calendarOf(eventOf(...lines));
  await sync();
  expect(await sync()).toMatchObject({ nights: 2, skipped: [expect.any(String)] });
  expect(await entries()).toEqual(["imported 2027-02-12 2027-02-13"]);

  feed.answer = calendarOf();
  await sync();
  expect(await entries()).toEqual([]);
});

test("a feed that has failed for six hours is told to its owner, once for each outage", async () => {
  const { owner, feed } = await importing(calendarOf(february));
  async function alertsAfter(minutes: number, answer: string) {
    feed.answer = answer;
    market.clock.advanceMinutes(minutes);
    await syncDueFeeds(market.deps);
    const { items } = await owner.call(listNotifications);
    return items.filter(({ type }) => type === "calendar_stalled");
  }

  expect(await alertsAfter(345, "<html>")).toEqual([]);
  expect(await alertsAfter(15, "<html>")).toMatchObject([
    { body: expect.stringContaining('"Airbnb" for 6 hours') },
  ]);
  expect(await alertsAfter(360, "<html>")).toHaveLength(1);
  await market.settle();
  expect(market.mail.sent(owner.email)[0]!.subject).toContain("stopped syncing");
  expect((await owner.call(getDashboard)).stalledCalendars).toMatchObject([{ name: "Airbnb" }]);

  expect(await alertsAfter(15, calendarOf())).toHaveLength(1);
  expect((await owner.call(getDashboard)).stalledCalendars).toEqual([]);
  expect(await alertsAfter(360, "<html>")).toHaveLength(2);
});

test("each source replaces and frees only its own nights", async () => {
  const { owner, params, source, add, entries } = await importing(calendarOf(february));
  const upload = (rawBody: string) => owner.call(api.importCalendarFile, { params, rawBody });
  await add(site.publish(calendarOf(february)).address);
  await upload(calendarOf(stayEvent("2027-05-01", "2027-05-03")));
  await upload(calendarOf(march));
  await expect(upload("BEGIN:VCALENDAR")).rejects.toMatchObject({ status: 400 });
  await owner.call(api.removeCalendarSource, { params: { id: source.id } });

  expect(await entries()).toEqual([
    "imported 2027-02-12 2027-02-13",
    "imported 2027-03-01 2027-03-01",
  ]);
  expect((await owner.call(api.getCalendarSync, { params })).sources).toHaveLength(2);
});

test("a link that is wrong, repeated or our own is refused as it is added", async () => {
  const { owner, params, feed, add } = await importing(calendarOf());
  const { exportPath } = await owner.call(api.renewCalendarExport, { params });
  await expect(add("my calendar")).rejects.toThrow("Paste the whole link");
  await expect(add(site.publish("<html>").address)).rejects.toHaveProperty("fields.address");
  await expect(add(` \u202a<${feed.address}>. `)).rejects.toThrow("already import");
  await expect(add(market.url + exportPath)).rejects.toThrow("own link");
  expect((await owner.call(api.getCalendarSync, { params })).sources).toHaveLength(1);
});

test("a stranger can't make us fetch anything", async () => {
  const { params, source, feed } = await importing(calendarOf());
  const other = await signUp(market);
  const body = { name: "Airbnb", address: feed.address };
  expect((await other.send(api.addCalendarFeed, { params, body })).status).toBe(404);
  expect((await other.send(api.syncCalendarFeed, { params: { id: source.id } })).status).toBe(404);
  expect(feed.fetches).toBe(1);
});

test("neither a guest's name nor the feed's secret address is stored readably", async () => {
  const { feed } = await importing(calendarOf(february));
  const { rows } =
    await sql`select s::text, encode(sealed_address, 'escape') from calendar_sources s`.execute(
      market.db,
    );
  expect(JSON.stringify(rows)).toContain("Airbnb");
  expect(JSON.stringify(rows)).not.toContain("Priya");
  expect(JSON.stringify(rows)).not.toContain(new URL(feed.address).pathname);
});

test("opening checkout refreshes a stale feed afterwards, and leaves a fresh one", async () => {
  const { params, feed, entries } = await importing(calendarOf());
  const guest = await signUp(market);
  feed.answer = calendarOf(march);
  await guest.call(api.refreshCalendars, { params });
  await market.settle();
  market.clock.advanceMinutes(3);
  await guest.call(api.refreshCalendars, { params });
  expect(feed.fetches).toBe(1);

  await market.settle();
  expect(await entries()).toEqual(["imported 2027-03-01 2027-03-01"]);
});

test("a feed that hangs holds up no other, and its late answer undoes no newer one", async () => {
  const slow = await importing(calendarOf());
  const quick = await importing(calendarOf());
  const hanging = new Promise<ServerResponse>((resolve) => (slow.feed.answer = resolve));
  quick.feed.answer = calendarOf(march);

  market.clock.advanceMinutes(15);
  const twoProcesses = Promise.all([syncDueFeeds(market.deps), syncDueFeeds(market.deps)]);
  const response = await hanging;
  await vi.waitFor(async () => expect(await quick.entries()).toHaveLength(1), 10_000);

  slow.feed.answer = calendarOf(february);
  await slow.sync();
  response.end(calendarOf());
  await twoProcesses;
  expect(await slow.entries()).toEqual(["imported 2027-02-12 2027-02-13"]);
  expect(quick.feed.fetches).toBe(2);
});

test("deleting the account ends its feeds, its export and its own bookings", async () => {
  const { owner, params, feed, record } = await importing(calendarOf(march));
  await record({ checkIn: "2027-02-12", checkOut: "2027-02-13" });
  const { exportPath } = await owner.call(api.renewCalendarExport, { params });
  await owner.call(deleteMe);
  await market.advance(15);

  expect(feed.fetches).toBe(1);
  expect((await fetch(market.url + exportPath)).status).toBe(404);
  expect(await market.db.selectFrom("ownBookings").selectAll().execute()).toEqual([]);
});

test("a feed still syncs once the encryption key has been replaced", async () => {
  const { source, owner } = await importing(calendarOf(march));
  const key = randomBytes(32).toString("base64");
  await market.restart({ ENCRYPTION_KEYS: `${key},${market.env.ENCRYPTION_KEYS}` });
  await calendarSync.reseal(market.deps);
  await market.restart({ ENCRYPTION_KEYS: key });
  const synced = await owner.call(api.syncCalendarFeed, { params: { id: source.id } });
  expect(synced).toMatchObject({ failure: null, nights: 1 });
});
