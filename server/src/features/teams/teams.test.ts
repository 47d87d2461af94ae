import { getMe } from "@amrai/core/contract/accounts";
import { acceptRequest, cancelAsOwner, rejectRequest } from "@amrai/core/contract/booking-answers";
import { getToday, setTick } from "@amrai/core/contract/diary";
import * as earnings from "@amrai/core/contract/earnings";
import * as listings from "@amrai/core/contract/listings";
import * as inbox from "@amrai/core/contract/notifications";
import { recordOwnBooking } from "@amrai/core/contract/own-bookings";
import { deleteMe, downloadMyData } from "@amrai/core/contract/privacy";
import * as teams from "@amrai/core/contract/teams";
import { addDays, hourMs, instantAt } from "@amrai/core/dates";
import { formatRupees, rupees } from "@amrai/core/money";
import { formatInstant } from "@amrai/core/wording";
import { describe, expect, it } from "vitest";
import { wholeListing } from "../../../../test/furnished/details";
import {
  advanceTo,
  book,
  cancel,
  completeStay,
  hold,
  nightsFrom,
  reread,
  sendPayouts,
} from "../../../../test/support/bookings";
import { acceptChange, change, propose } from "../../../../test/support/changes";
import { retryJobs } from "../../../../test/support/jobs";
import { publishListing } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { addMobile, signInByText, signUp, signUpReviewer } from "../../../../test/support/people";
import { useScene } from "../../../../test/support/scene";
import { invite, joinTeam } from "../../../../test/support/teams";
import { findTraces } from "../../../../test/support/traces";

const buffet = {
  id: "add00000-0000-4000-8000-000000000002",
  name: "Lunch buffet",
  price: rupees(450),
  per: "guest",
} as const;
const addOns = [...wholeListing.addOns, buffet];

const market = useMarketplace({ now: "2027-01-04T04:30:00Z", frozen: true });
const scene = useScene(market, { instantBook: false, partyRules: wholeListing.partyRules, addOns });

const join = (role: any, member: any, property = scene.property) =>
  joinTeam(scene.owner, property, role, member);
const newCoHost = async () => join("co_host", await signUp(market, { name: "Arjun Reddy" }));
const newCaretaker = async () => join("caretaker", await signInByText(market));
const accepting = (person: any, token: string) =>
  person.call(teams.acceptInvitation, { params: { token }, body: {} });
const readTeam = () => scene.owner.call(teams.getTeam, { params: { id: scene.property.id } });
const noticesOf = async (person: any) =>
  (await person.call(inbox.listNotifications)).items.reverse();
const titlesOf = async (person: any) => (await noticesOf(person)).map(({ title }: any) => title);
const textsTo = (mobile: string) =>
  market.sms
    .sent(mobile)
    .map(({ text }) => text)
    .filter((text) => text.startsWith("Amrai:"))
    .reverse();
const tick = (person: any, id: string, name: string, done = true) =>
  person.call(setTick, { params: { id, tick: name }, body: { done } });

async function confirmed(stay: object, host: any = scene.owner, guest: any = scene.guest) {
  const booking = await book(market, guest, scene.property, stay as any);
  await host.call(acceptRequest, { params: { id: booking.id }, body: {} });
  await market.settle();
  return booking;
}

describe("an invitation", () => {
  it("lets in one of the people who open it together, and the owner sees who", async () => {
    const { token } = await invite(scene.owner, scene.property, "caretaker");
    expect(await findTraces(market, [token])).toEqual([]);
    await expect(accepting(scene.owner, token)).rejects.toMatchObject({ code: "own_invitation" });
    const people = [
      await signInByText(market),
      await signInByText(market),
      await signInByText(market),
    ];
    const tries = await Promise.allSettled(people.map((person) => accepting(person, token)));
    const joined = people.filter((_, n) => tries[n].status === "fulfilled");

    expect(joined).toHaveLength(1);
    expect(await accepting(joined[0], token), "a second tap").toMatchObject({ role: "caretaker" });
    expect(await readTeam()).toMatchObject({
      members: [{ address: joined[0].mobile }],
      invitations: [],
    });
    expect(
      (await titlesOf(scene.owner)).filter((title: string) => /joined/.test(title)),
    ).toHaveLength(1);
  });

  it("ends after seven days, or when it is withdrawn", async () => {
    const [left, withdrawn] = [
      await invite(scene.owner, scene.property, "co_host"),
      await invite(scene.owner, scene.property, "co_host"),
    ];
    await scene.owner.call(teams.withdrawInvitation, {
      params: { id: scene.property.id, invitationId: withdrawn.id },
    });
    await expect(accepting(scene.guest, withdrawn.token)).rejects.toMatchObject({ status: 404 });

    market.clock.advanceMinutes(7 * 24 * 60 - 1);
    expect(
      await market.anyone.call(teams.getInvitation, { params: { token: left.token } }),
    ).toMatchObject({ role: "co_host" });
    market.clock.advanceMinutes(1);
    await expect(accepting(scene.guest, left.token)).rejects.toMatchObject({ status: 404 });
  });

  it("lets a removed member no way back", async () => {
    const { id } = scene.property;
    const { token } = await invite(scene.owner, { id }, "co_host");
    await accepting(scene.guest, token);
    await scene.guest.call(listings.getListing, { params: { id } });
    await scene.owner.call(teams.removeMember, { params: { id, memberId: scene.guest.id } });

    await expect(scene.guest.call(listings.getListing, { params: { id } })).rejects.toMatchObject({
      status: 404,
    });
    await expect(accepting(scene.guest, token)).rejects.toMatchObject({ status: 404 });
    expect((await scene.guest.call(getMe)).teamRoles).toEqual([]);
  });

  it("is refused once a team has twenty", async () => {
    const asked = Array.from({ length: 22 }, () =>
      invite(scene.owner, scene.property, "caretaker"),
    );
    await Promise.allSettled(asked);
    expect((await readTeam()).invitations).toHaveLength(20);
  });
});

describe("a co-host", () => {
  it("answers a request under their own name, and sees none of the owner's earnings", async () => {
    const coHost = await newCoHost();
    const other = await publishListing(market, scene.owner, { instantBook: true });
    await book(market, scene.guest, other, nightsFrom(market, 2));
    const request = await book(market, scene.guest, scene.property, nightsFrom(market, 2));
    const params = { id: request.id };
    const waiting = await coHost.call(earnings.listRequests);
    expect(waiting.items).toMatchObject([params]);
    expect(await coHost.call(earnings.getDashboard)).toMatchObject({
      pendingRequests: 1,
      upcoming: 0,
    });
    await coHost.call(acceptRequest, { params, body: {} });
    await completeStay(market, request);
    await sendPayouts(market);

    const forOwner = await scene.owner.call(earnings.getHostBooking, { params });
    expect(forOwner).toMatchObject({
      ownerPayout: request.ownerPayout,
      payout: { status: "paid" },
    });
    expect(forOwner.timeline.map(({ actor }) => actor?.name)).toEqual([
      undefined,
      "Arjun Reddy",
      undefined,
    ]);
    expect(JSON.stringify(await reread(scene.guest, request))).not.toContain("Arjun");

    const past = await coHost.call(earnings.listHostBookings, { query: { tab: "past" } });
    expect(past.items).toMatchObject([{ ...params, payoutStatus: null }]);
    expect(
      (await coHost.call(earnings.listHostBookings, { query: { tab: "past", payout: "paid" } }))
        .items,
    ).toEqual([]);
    const seen = [
      waiting,
      past,
      await coHost.call(earnings.getHostBooking, { params }),
      await noticesOf(coHost),
      market.mail.sent(coHost.email),
    ];
    expect(JSON.stringify(seen)).not.toMatch(
      new RegExp(`${request.ownerPayout}|You earn|payout is`),
    );
    expect(await titlesOf(coHost)).toContain("New booking request");
  });

  it("is named on a change that they accept or propose, which the caretaker hears of", async () => {
    const [coHost, caretaker] = [await newCoHost(), await newCaretaker()];
    const booking = await confirmed(nightsFrom(market, 3, 1));
    await change(market, { guest: scene.guest, owner: coHost }, booking, nightsFrom(market, 10, 1));
    await acceptChange(
      scene.guest,
      await propose(coHost, booking, { guests: 5 }, "owner"),
      "guest",
    );

    const { pastChanges } = await scene.owner.call(earnings.getHostBooking, {
      params: { id: booking.id },
    });
    expect(pastChanges!.map(({ actor }) => actor?.name)).toEqual(["Arjun Reddy", "Arjun Reddy"]);
    expect(JSON.stringify(await reread(scene.guest, booking))).not.toContain("Arjun");
    expect(await titlesOf(caretaker)).toEqual(["Guests are coming", "A stay has changed"]);
  });

  it("can't book the property, or judge it as staff", async () => {
    const { id } = scene.property;
    for (const role of ["co_host", "caretaker"]) {
      const reviewer = await join(role, await signUpReviewer(market));
      await expect(hold(reviewer, { id }, nightsFrom(market, 20))).rejects.toMatchObject({
        status: 403,
      });
    }
    const reviewer = await join("caretaker", await signUpReviewer(market));
    const { version } = await scene.owner.call(listings.editListing, {
      params: { id },
      body: { name: "Another Name" },
    });

    expect((await reviewer.call(listings.listListingQueue)).items).toEqual([]);
    await expect(
      reviewer.call(listings.approveListing, { params: { id }, body: { version } }),
    ).rejects.toMatchObject({ status: 403 });
  });
});

describe("a caretaker", () => {
  it("sees a stay from seven days ahead, its phone from the day before, and no earnings ever", async () => {
    const caretaker = await newCaretaker();
    const party = {
      guests: 8,
      occasion: "birthday",
      acceptsRules: true,
      addOnIds: addOns.map(({ id }) => id),
    };
    const stay = await confirmed({ ...nightsFrom(market, 8), ...party });
    const replies: unknown[] = [];
    async function seenAt(instant: Date | string) {
      await advanceTo(market, instant);
      const diary = await caretaker.call(getToday, { query: { date: stay.checkIn } });
      replies.push(diary);
      return diary.arrivals[0];
    }
    const on = (days: number, time: string) => instantAt(addDays(stay.checkIn, days), time);

    expect(await seenAt(on(-8, "23:59"))).toBeUndefined();
    const toPrepare = [
      { name: "Bonfire", heads: null },
      { name: "Lunch buffet", heads: 8 },
    ];
    expect(await seenAt(on(-7, "00:00"))).toMatchObject({
      guests: 8,
      occasion: "birthday",
      addOns: toPrepare,
      deposit: rupees(5000),
    });
    const owners = await scene.owner.call(earnings.getHostBooking, { params: { id: stay.id } });
    expect(owners.addOns).toEqual(toPrepare);
    expect((await caretaker.call(getToday, { query: { ahead: true } })).coming).toMatchObject([
      { id: stay.id },
    ]);
    expect(await seenAt(on(-2, "23:59"))).toMatchObject({ guestPhone: null });
    expect(await seenAt(on(-1, "09:00"))).toMatchObject({ guestPhone: "+919876543210" });
    expect(await seenAt(stay.endsAt)).toMatchObject({ guestPhone: null });
    expect(await seenAt(on(3, "00:00"))).toBeUndefined();
    await sendPayouts(market);

    expect(await titlesOf(caretaker)).toEqual(["Guests are arriving soon"]);
    expect(textsTo(caretaker.mobile)).toEqual([
      expect.stringMatching(/guests arrive at .*host.gate$/),
    ]);
    const download = await caretaker.call(downloadMyData);
    expect(JSON.parse(download).teams).toMatchObject([{ role: "caretaker" }]);
    const everything = JSON.stringify([replies, await noticesOf(caretaker), download]);
    expect(everything).not.toMatch(
      new RegExp(`₹|:(${stay.total}|${stay.ownerPayout}|${buffet.price})\\b`),
    );
  });

  it("ticks a stay on its days, once however often they tap, and the owner hears of it", async () => {
    const caretaker = await newCaretaker();
    const { id, startsAt } = await confirmed(nightsFrom(market, 2));
    await expect(tick(caretaker, id, "arrived")).rejects.toMatchObject({ code: "not_today" });
    await advanceTo(market, startsAt);
    await Promise.all([
      tick(caretaker, id, "arrived"),
      tick(caretaker, id, "arrived"),
      tick(caretaker, id, "ids_seen"),
    ]);
    await tick(caretaker, id, "ids_seen", false);

    const { ticks } = await scene.owner.call(earnings.getHostBooking, { params: { id } });
    expect(ticks).toEqual([{ tick: "arrived", by: "Ramu Yadav", at: startsAt }]);
    expect(
      (await titlesOf(scene.owner)).filter((title: string) => /have arrived/.test(title)),
    ).toHaveLength(1);
  });

  it("sees an own booking's balance and deposit, at their own property alone", async () => {
    const caretaker = await newCaretaker();
    const body = {
      ...nightsFrom(market, 0),
      guestName: "Kiran",
      amount: rupees(21_000),
      advance: rupees(6000),
      deposit: rupees(3000),
      note: "Agreed 21k",
    };
    for (const { id } of [scene.property, await publishListing(market, scene.owner)]) {
      await scene.owner.call(recordOwnBooking, { params: { id }, body });
    }
    const diary = await caretaker.call(getToday);
    expect(diary).toMatchObject({
      arrivals: [{ balanceDue: rupees(15_000), deposit: rupees(3000) }],
      balanceTotal: rupees(15_000),
    });
    expect(JSON.stringify(diary)).not.toMatch(/:2100000|21k/);
  });

  it("is told of a booking and of its cancellation only within the week", async () => {
    const caretaker = await newCaretaker();
    for (const days of [7, 8])
      await cancel(scene.guest, await confirmed(nightsFrom(market, days, 1)));
    await market.settle();

    expect(await titlesOf(caretaker)).toEqual(["Guests are coming", "These guests are not coming"]);
    expect(textsTo(caretaker.mobile)).toEqual([
      expect.stringMatching(/guests arrive/),
      expect.stringMatching(/is cancelled/),
    ]);
  });
});

describe("texts", () => {
  it("tell the owner and a co-host of a request, and once more before it expires", async () => {
    const mobiles = [
      await addMobile(market, scene.owner),
      await addMobile(market, await newCoHost()),
    ];
    const guest = await signInByText(market);
    await book(market, guest, scene.property, nightsFrom(market, 20));
    await market.advance(20 * 60 - 1);
    for (const mobile of mobiles)
      expect(textsTo(mobile)).toEqual([expect.stringMatching(/a guest has paid/)]);

    for (const minutes of [1, 60, 180]) await market.advance(minutes);
    for (const mobile of mobiles)
      expect(textsTo(mobile).slice(1)).toEqual([expect.stringMatching(/expires .* Answer now/)]);
    expect(textsTo(guest.mobile)).toEqual([expect.stringMatching(/was not accepted/)]);
    expect(
      market.sms
        .sent()
        .map(({ text }) => text)
        .join(),
    ).toMatch(/^[ -~]+$/);
  });

  it("confirm a booking only to someone with no email, and tell the other side of a cancellation", async () => {
    const [ownersMobile, guestsMobile] = [
      await addMobile(market, scene.owner),
      await addMobile(market, scene.guest),
    ];
    const noEmail = await signInByText(market);
    const { id } = await confirmed(nightsFrom(market, 20));
    await cancel(noEmail, await confirmed(nightsFrom(market, 30), scene.owner, noEmail));
    await scene.owner.call(cancelAsOwner, { params: { id }, body: { reason: "The roof leaks" } });
    await market.settle();

    expect(textsTo(noEmail.mobile)).toEqual([expect.stringMatching(/is confirmed/)]);
    expect(textsTo(guestsMobile)).toEqual([expect.stringMatching(/is cancelled/)]);
    expect(textsTo(ownersMobile).filter((text) => /is cancelled/.test(text))).toHaveLength(1);
  });

  it("remind a guest of a balance, with its amount", async () => {
    const mobile = await addMobile(market, scene.guest);
    const { id } = await confirmed({ ...nightsFrom(market, 40), payNow: "advance" });
    const { due, balanceDueAt } = await reread(scene.guest, { id });
    await advanceTo(market, new Date(Date.parse(balanceDueAt!) - 72 * hourMs));

    const amount = formatRupees(due!).slice(1);
    expect(textsTo(mobile)).toEqual([
      expect.stringContaining(
        `Rs ${amount} for ${scene.property.name} by ${formatInstant(balanceDueAt!)} `,
      ),
    ]);
  });

  it("stop for the kind that is switched off, which an older app's save leaves off", async () => {
    const mobile = await addMobile(market, scene.owner);
    const { texts, ...older } = await scene.owner.call(inbox.getNotificationSettings);
    await scene.owner.call(inbox.saveNotificationSettings, {
      body: { ...older, texts: { ...texts!, requests: false } },
    });
    await scene.owner.call(inbox.saveNotificationSettings, { body: older });
    await book(market, scene.guest, scene.property, nightsFrom(market, 20));
    await market.advance(21 * 60);

    expect(textsTo(mobile)).toEqual([expect.stringMatching(/expires/)]);
  });

  it("are sent once after a short outage, which costs none of the day's ceiling", async () => {
    const mobile = await addMobile(market, scene.owner);
    const sent = async () =>
      (
        await market.db
          .selectFrom("textCounts")
          .select((eb) => eb.fn.sum("sent").as("n"))
          .execute()
      )[0].n as number;
    const before = [await sent(), market.sms.sent().length];
    market.sms.down = true;
    await book(market, scene.guest, scene.property, nightsFrom(market, 20));
    market.sms.down = false;
    await retryJobs(market);

    expect(textsTo(mobile)).toHaveLength(1);
    expect((await sent()) - before[0]).toBe(market.sms.sent().length - before[1]);
  });
});

describe("deleting an account", () => {
  it("leaves nothing of a member, in the team or in what they did", async () => {
    const coHost = await join("co_host", await signInByText(market, undefined, "Zubin Contractor"));
    const { id } = await book(market, scene.guest, scene.property, nightsFrom(market, 20));
    await coHost.call(rejectRequest, { params: { id }, body: { reason: "Call Zubin instead" } });
    expect(await coHost.call(downloadMyData)).toContain("Call Zubin instead");
    await coHost.call(deleteMe);

    expect((await readTeam()).members).toEqual([]);
    expect(await titlesOf(scene.owner)).toContain("Someone has left your team");
    expect(await findTraces(market, ["Zubin", coHost.mobile])).toEqual([]);
  });

  it("ends an owner's team and invitations", async () => {
    const coHost = await newCoHost();
    const { token } = await invite(scene.owner, scene.property, "co_host");
    await scene.owner.call(deleteMe);

    expect((await coHost.call(listings.listOwnListings)).items).toEqual([]);
    await expect(accepting(scene.guest, token)).rejects.toMatchObject({ status: 404 });
  });
});
