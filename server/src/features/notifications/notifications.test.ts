import { randomUUID } from "node:crypto";
import { endSession, registerDevice } from "@amrai/core/contract/accounts";
import * as api from "@amrai/core/contract/notifications";
import { describe, expect, it, vi } from "vitest";
import { retryJobs } from "../../../../test/support/jobs";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signIn, signUp } from "../../../../test/support/people";
import type { Person } from "../../../../test/support/people";
import { notify } from "./notify";
import type { Notice } from "./notify";

const market = useMarketplace({ frozen: true });

const write = ({ id }: Person, notice: Partial<Notice> = {}) =>
  notify(
    market.db,
    { userId: id, type: "news", title: "News", body: "Details.", ...notice },
    market.clock.now(),
  );
const tell = (person: Person, notice?: Partial<Notice>) =>
  write(person, notice).then(market.settle);
const inboxOf = (person: Person, query = {}) => person.call(api.listNotifications, { query });
const pushedTo = (token: string) => market.push.sent(token).map(({ title }) => title);
const mailedTo = ({ email }: Person) => market.mail.sent(email);

async function addDevice(person: Person, pushToken = `ExponentPushToken[${randomUUID()}]`) {
  await person.call(registerDevice, { body: { pushToken } });
  return pushToken;
}

describe("the inbox", () => {
  it("pages newest first, also through notices of one instant", async () => {
    const asha = await signUp(market);
    for (const title of ["1", "2", "3", "4", "5"]) await write(asha, { title });
    const first = await inboxOf(asha, { limit: 3 });
    const second = await inboxOf(asha, { limit: 3, cursor: first.nextCursor });

    expect([...first.items, ...second.items].map(({ title }) => title).join("")).toBe("54321");
    expect(second.nextCursor).toBeNull();
  });

  it("counts what is unread, and lets only its owner read it", async () => {
    const [asha, stranger] = [await signUp(market), await signUp(market)];
    for (const person of [asha, asha, asha, stranger]) await write(person);
    const { id } = (await inboxOf(asha)).items[0]!;
    await expect(stranger.call(api.markRead, { params: { id } })).rejects.toMatchObject({
      status: 404,
    });
    expect(await asha.call(api.getUnread)).toEqual({ count: 3, newestId: id });

    await asha.call(api.markRead, { params: { id } });
    expect((await inboxOf(asha)).items.map(({ read }) => read)).toEqual([true, false, false]);

    await asha.call(api.markAllRead);
    expect(await asha.call(api.getUnread)).toEqual({ count: 0, newestId: null });
    expect((await stranger.call(api.getUnread)).count).toBe(1);
  });

  it("has the notice while push and email are down, and they follow later", async () => {
    const asha = await signUp(market);
    const device = await addDevice(asha);
    market.mail.down = market.push.down = true;
    await tell(asha, { email: true });
    market.mail.down = market.push.down = false;
    expect((await inboxOf(asha)).items).toMatchObject([{ title: "News" }]);
    expect([...pushedTo(device), ...mailedTo(asha)]).toEqual([]);

    await retryJobs(market);
    expect(pushedTo(device)).toEqual(["News"]);
    expect(mailedTo(asha)).toMatchObject([{ subject: "News" }]);
  });
});

describe("push", () => {
  it("reaches each of a person's devices until it signs out", async () => {
    const phone = await signUp(market);
    const tablet = await signIn(market, phone.email);
    const [phoneToken, tabletToken] = [await addDevice(phone), await addDevice(tablet)];
    await tell(phone, { title: "First", link: "/trips/1" });
    await phone.call(endSession);
    await tell(phone, { title: "Second" });

    expect(market.push.sent(phoneToken)).toMatchObject([
      { title: "First", data: { link: "/trips/1" } },
    ]);
    expect(pushedTo(tabletToken)).toEqual(["Second", "First"]);
  });

  it("follows a device to the next person who signs in on it", async () => {
    const [first, second] = [await signUp(market), await signUp(market)];
    const device = await addDevice(second, await addDevice(first));
    await write(first, { title: "For the first" });
    await tell(second, { title: "For the second" });

    expect(pushedTo(device)).toEqual(["For the second"]);
  });

  it("forgets a token that a ticket or a receipt calls dead", async () => {
    const asha = await signUp(market);
    const byTicket = await addDevice(asha);
    const byReceipt = await addDevice(await signIn(market, asha.email));
    const alive = await addDevice(await signIn(market, asha.email));
    market.push.deadTokens.add(byTicket);
    await tell(asha, { title: "Before" });
    market.push.deadTokens.add(byReceipt);
    await market.advance(15);
    expect(await market.db.selectFrom("pushTickets").select("id").execute()).toEqual([]);

    market.push.deadTokens.clear();
    await tell(asha, { title: "After" });
    expect([byTicket, byReceipt, alive].map(pushedTo)).toEqual([
      [],
      ["Before"],
      ["After", "Before"],
    ]);
  });

  it.each([
    ["fails its whole request", () => Promise.reject(new Error("Tokens of two projects"))],
    ["is told to slow down", async () => [{ status: "too_fast" as const }]],
  ])("reaches each device once, though one of them %s at first", async (_, refuse) => {
    const asha = await signUp(market);
    const [good, bad] = [await addDevice(asha), await addDevice(await signIn(market, asha.email))];
    const { send } = market.deps.push;
    const refusing = vi
      .spyOn(market.deps.push, "send")
      .mockImplementation((all) => (all.some(({ to }) => to === bad) ? refuse() : send(all)));
    await tell(asha);
    refusing.mockRestore();
    expect([good, bad].map(pushedTo)).toEqual([["News"], []]);

    await retryJobs(market);
    expect([good, bad].map(pushedTo)).toEqual([["News"], ["News"]]);
  });

  it("logs why the push service refused one", async () => {
    const asha = await signUp(market);
    await addDevice(asha);
    const cause = "InvalidCredentials";
    vi.spyOn(market.deps.push, "send").mockResolvedValueOnce([{ status: "failed", cause }]);
    const logged = vi.spyOn(market.deps.log, "error");
    await tell(asha);
    expect(logged).toHaveBeenCalledWith({ cause }, "A push was refused");
  });

  it("fits a long text into the push service's limit", async () => {
    const asha = await signUp(market);
    const device = await addDevice(asha);
    await tell(asha, { body: "🥭".repeat(2000) });

    expect(Buffer.byteLength(JSON.stringify(market.push.sent(device)[0]))).toBeLessThan(4096);
  });
});

describe("email", () => {
  it("links to the app, and keeps people's text as text", async () => {
    const asha = await signUp(market);
    await write(asha, { title: "Not by email" });
    await tell(asha, { body: "<b>Mango</b> & Co", link: "/trips/1", email: true });

    expect(mailedTo(asha)).toMatchObject([
      {
        text: expect.stringContaining(`<b>Mango</b> & Co\n\n${market.env.PUBLIC_URL}/trips/1`),
        html: expect.stringContaining("&lt;b&gt;Mango&lt;/b&gt; &amp; Co"),
      },
    ]);
  });
});

it("obeys each topic's settings, and still fills the inbox", async () => {
  const asha = await signUp(market);
  const device = await addDevice(asha);
  const body = {
    bookings: { push: false, email: true },
    hosting: { push: true, email: false },
    reminders: { push: false, email: false },
  };
  await asha.call(api.saveNotificationSettings, { body });
  for (const topic of ["bookings", "hosting", "reminders"] as const) {
    await write(asha, { topic, title: topic, email: true });
  }
  await market.settle();

  expect(await asha.call(api.getNotificationSettings)).toMatchObject(body);
  expect(pushedTo(device)).toEqual(["hosting"]);
  expect(mailedTo(asha)).toMatchObject([{ subject: "bookings" }]);
  expect((await inboxOf(asha)).items).toHaveLength(3);
});
