import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { registerDevice } from "@amrai/core/contract/accounts";
import * as api from "@amrai/core/contract/messages";
import { listNotifications } from "@amrai/core/contract/notifications";
import { writeReview } from "@amrai/core/contract/reviews";
import { listStaffLog } from "@amrai/core/contract/staff";
import { removeMember } from "@amrai/core/contract/teams";
import { maskMark, messageLimits } from "@amrai/core/messages";
import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import { book, cancel, completeStay, nightsFrom } from "../../../../test/support/bookings";
import { change } from "../../../../test/support/changes";
import { useDesk } from "../../../../test/support/desk";
import { publishListing } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { ask, connectLive, messagesIn, say, uploadPhoto } from "../../../../test/support/messages";
import { signUp } from "../../../../test/support/people";
import { useScene } from "../../../../test/support/scene";
import { startSecondServer } from "../../../../test/support/start-second-server";
import { joinTeam } from "../../../../test/support/teams";

const market = useMarketplace();
const scene = useScene(market);
const desk = useDesk(market);
const { threadRoutes, staffThreadRoutes } = api;
const unreadOf = async (who) => (await who.call(api.listThreads)).items.map(({ unread }) => unread);
const newCoHost = async () =>
  joinTeam(scene.owner, scene.property, "co_host", await signUp(market, { name: "Arjun Reddy" }));

describe("a thread", () => {
  it("goes from the first question through the booking, and is masked until that is confirmed", async () => {
    const { guest, owner, property } = scene;
    const stay = { ...nightsFrom(market, 20), guests: 8 };
    const thread = await ask(guest, property, "₹20,000? Call 98765 43210", stay);
    const photoIds = [await uploadPhoto(owner)];
    await expect(say(owner, thread, "", { photoIds })).rejects.toMatchObject({
      code: "photos_off",
    });

    const booking = await book(market, guest, property, stay);
    await change(market, scene, booking, { guests: 9 });
    expect(await ask(guest, property, "Call 98765 43210")).toEqual(thread);
    const { photos } = await say(owner, thread, "", { photoIds });

    expect(await messagesIn(owner, thread)).toMatchObject([
      { text: `₹20,000? Call ${maskMark}`, masked: true, stay, sender: { name: "Asha" } },
      { event: "confirmed", bookingId: booking.id },
      { event: "changed", stay: { guests: 9 } },
      { text: "Call 98765 43210", masked: false, mine: false },
      { photos, mine: true },
    ]);
    expect((await fetch(market.url + photos[0].url)).status).toBe(200);
    await market.advance(120);
    expect((await fetch(market.url + photos[0].url)).status).toBe(404);
  });

  it("that starts after a booking begins with that booking's events", async () => {
    const { id } = await book(market, scene.guest, scene.property, nightsFrom(market, 20));
    await cancel(scene.guest, { id });
    const { threadId } = await scene.owner.call(api.openBookingThread.owner, { params: { id } });
    const events = (await messagesIn(scene.guest, { id: threadId })).map(({ event }) => event);
    expect(events).toEqual(["confirmed", "cancelled_by_guest"]);
  });

  it("is answered by a co-host under their own name, until they are removed", async () => {
    const thread = await ask(scene.guest, scene.property);
    const coHost = await newCoHost();
    await say(coHost, thread, "It is.");
    await say(scene.guest, thread, "Good.");
    expect((await messagesIn(scene.guest, thread))[1].sender).toEqual({
      name: "Arjun",
      side: "owner",
      isCoHost: true,
    });
    expect(await coHost.call(api.getUnreadMessages)).toEqual({ count: 1 });

    await scene.owner.call(removeMember, {
      params: { id: scene.property.id, memberId: coHost.id },
    });
    await expect(messagesIn(coHost, thread)).rejects.toMatchObject({ status: 404 });
    expect([await unreadOf(coHost), await coHost.call(api.getUnreadMessages)]).toEqual([
      [],
      { count: 0 },
    ]);
  });

  it("is one, and stores a keyed message once, however the requests race or repeat", async () => {
    const input = { params: { id: scene.property.id }, body: { text: "Hello", key: randomUUID() } };
    const sent = await Promise.all([1, 2, 3].map(() => scene.guest.call(api.askOwner, input)));
    await market.advance(3 * 24 * 60);
    sent.push(await say(scene.guest, { id: sent[0].threadId }, "Hello", input.body));
    expect(new Set(sent.map(({ id }) => id)).size).toBe(1);
    expect(await unreadOf(scene.owner)).toEqual([1]);
  });

  it("is read page by page, and stays unread past what was shown", async () => {
    const params = await ask(scene.guest, scene.property, "1");
    for (const text of ["2", "3"]) await say(scene.guest, params, text);
    const first = await scene.owner.call(threadRoutes.messages, { params, query: { limit: 2 } });
    const query = { cursor: first.nextCursor! };
    const rest = await scene.owner.call(threadRoutes.messages, { params, query });
    expect([...first.items, ...rest.items].map(({ text }) => text)).toEqual(["3", "2", "1"]);

    for (const upTo of [2, 1])
      await scene.owner.call(threadRoutes.markRead, { params, body: { upTo } });
    expect([await unreadOf(scene.owner), await unreadOf(scene.guest)]).toEqual([[1], [0]]);
  });

  it("takes only the sender's own unused photos", async () => {
    await book(market, scene.guest, scene.property, nightsFrom(market, 20));
    const thread = await ask(scene.guest, scene.property);
    const photoIds = [await uploadPhoto(scene.owner)];
    await expect(say(scene.guest, thread, "", { photoIds })).rejects.toMatchObject({ status: 400 });
    await say(scene.owner, thread, "", { photoIds });
    await expect(say(scene.owner, thread, "", { photoIds })).rejects.toMatchObject({ status: 400 });
  });
});

describe("the live connection", () => {
  it("hears of a message that another process took, and a stranger's does not", async () => {
    const url = await startSecondServer(market);
    const stranger = await signUp(market);
    const [owners, strangers] = [
      await connectLive(url, scene.owner.token),
      await connectLive(url, stranger.token),
    ];
    const [toOwner, toStranger] = [nextNews(owners), nextNews(strangers)];

    const thread = await ask(scene.guest, scene.property);
    const own = await ask(stranger, scene.property);
    expect([await toOwner, await toStranger]).toEqual([
      { threadId: thread.id },
      { threadId: own.id },
    ]);
  });

  it("hangs up on a bad token, and on everyone when news may have been missed", async () => {
    const refused = await connectLive(market.url, "not-a-token");
    expect(refused.readyState).toBe(refused.CLOSED);

    const closed = once(await connectLive(market.url, scene.owner.token), "close");
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'amrai-live'`.execute(market.db);
    await closed;
    const news = nextNews(await connectLive(market.url, scene.owner.token));
    const thread = await ask(scene.guest, scene.property);
    expect(await news).toEqual({ threadId: thread.id });
  });
});

it("pushes a message that stays unread, then sends one email, and notifies of neither", async () => {
  const { guest, owner, property } = scene;
  const pushToken = `ExponentPushToken[${guest.id}]`;
  await guest.call(registerDevice, { body: { pushToken } });
  const nudges = () => [
    market.push.sent(pushToken).length,
    market.mail.sent(guest.email).filter(({ subject }) => subject.includes("wrote")).length,
  ];
  const params = await ask(guest, property);
  const { number: upTo } = await say(owner, params, "Read at once");
  await guest.call(threadRoutes.markRead, { params, body: { upTo } });
  await market.advance(20);
  expect(nudges()).toEqual([0, 0]);

  await say(owner, params, "Are you coming?");
  await market.advance(1);
  expect(nudges()).toEqual([1, 0]);
  await market.advance(15);
  expect(market.mail.sent(guest.email)[0].text).toContain("Are you coming?");
  await say(owner, params, "Hello?");
  await market.advance(60);
  expect(nudges()).toEqual([2, 1]);
  expect((await guest.call(listNotifications)).items).toEqual([]);
});

it("says how soon an owner replies from three questions on, counting those never answered", async () => {
  const usual = async () =>
    (await market.anyone.call(api.getReplyTime, { params: { id: scene.property.id } })).minutes;
  for (const minutes of [4.5, 29.5, 200]) {
    expect(await usual()).toBeNull();
    const thread = await ask(await signUp(market), scene.property);
    await market.advance(minutes);
    await say(scene.owner, thread, "Yes.");
  }
  expect(await usual()).toBe(30);

  for (let count = 0; count < 3; count++) await ask(await signUp(market), scene.property);
  expect(await usual()).toBe(30);
  await market.advance(25 * 60);
  expect(await usual()).toBeNull();
});

describe("against abuse", () => {
  it("one account writes to ten new places a day, and ten times to one that hasn't answered", async () => {
    const { guest, owner, property } = scene;
    const thread = await ask(guest, property);
    for (let count = 1; count < messageLimits.newThreadsDaily; count++) {
      await ask(guest, await publishListing(market, owner));
      await say(guest, thread, "Hello?");
    }
    const next = await publishListing(market, owner);
    await expect(ask(guest, next)).rejects.toMatchObject({ code: "too_many_threads" });
    await expect(say(guest, thread, "Hello?")).rejects.toMatchObject({ code: "unanswered" });

    await say(owner, thread, "Sorry.");
    await say(guest, thread, "At last.");
    await market.advance(24 * 60);
    await ask(guest, next);
  });

  it("a block stops both sides, is lifted only by its maker, and rests during a booking", async () => {
    const { guest, owner, property } = scene;
    const params = await ask(guest, property);
    const block = (who, blocked) => who.call(api.setThreadBlock, { params, body: { blocked } });
    await block(owner, true);
    await block(guest, false);
    const refusal = { code: "blocked" };
    for (const who of [guest, owner])
      await expect(say(who, params, "Hi")).rejects.toMatchObject(refusal);
    await expect(ask(guest, await publishListing(market, owner))).rejects.toMatchObject(refusal);

    const booking = await book(market, guest, property, nightsFrom(market, 20));
    await say(guest, params, "We are coming.");
    await expect(block(guest, true)).rejects.toMatchObject({ code: "booking_confirmed" });
    await cancel(guest, booking);
    expect(await guest.call(threadRoutes.get, { params })).toMatchObject({ blockedBy: "them" });
    await block(owner, false);
    await say(guest, params, "Sorry.");
  });

  it("blocking a review's author hides their reviews from the blocker alone", async () => {
    const booking = await book(market, scene.guest, scene.property, nightsFrom(market, 1, 1));
    await completeStay(market, booking);
    const body = { stars: 1, text: "Twenty characters of plain abuse." };
    const { id } = await scene.guest.call(writeReview, { params: { id: booking.id }, body });
    const reader = await signUp(market);
    await reader.call(api.setReviewBlock, { params: { id }, body: { blocked: true } });
    expect(await reader.call(api.listBlockedReviews)).toEqual({ ids: [id] });
    expect(await scene.owner.call(api.listBlockedReviews)).toEqual({ ids: [] });
  });

  it("staff read a thread only while it is reported, never write in it, and are logged each time", async () => {
    const params = await ask(scene.guest, scene.property, "Something rude");
    const read = () => desk.staff.call(staffThreadRoutes.messages, { params });
    await expect(read()).rejects.toMatchObject({ status: 404 });

    await scene.owner.call(api.reportThread, { params, body: { reason: "Abuse" } });
    const [report] = await desk.attention("report");
    expect(report).toMatchObject({ title: "A conversation was reported", threadId: params.id });
    await read();
    expect((await read()).items).toMatchObject([{ text: "Something rude" }]);
    const writing = desk.staff.call(staffThreadRoutes.send, { params, body: { text: "Stop" } });
    await expect(writing).rejects.toMatchObject({ status: 403 });
    const { items: log } = await desk.staff.call(listStaffLog);
    expect(log.filter(({ action }) => action.startsWith("Read the messages"))).toHaveLength(2);

    await desk.act(report.actions.at(-1)!);
    await expect(read()).rejects.toMatchObject({ status: 404 });
  });
});

/** Passes over the beats. */
const nextNews = (socket) =>
  new Promise((resolve) =>
    socket.on("message", (frame) => frame.length > 2 && resolve(JSON.parse(frame))),
  );
