import { randomBytes } from "node:crypto";
import { existsSync, readdirSync } from "node:fs";
import * as accounts from "@amrai/core/contract/accounts";
import { acceptRequest } from "@amrai/core/contract/booking-answers";
import { editListing } from "@amrai/core/contract/listings";
import { deleteMe, downloadMyData } from "@amrai/core/contract/privacy";
import { describe, expect, it } from "vitest";
import {
  advanceTo,
  book,
  cancel,
  hold,
  nightsFrom,
  reread,
  sendPayouts,
} from "../../../../test/support/bookings";
import { busyGuest, busyOwner } from "../../../../test/support/histories";
import { publishListing } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signIn } from "../../../../test/support/people";
import { balances } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";
import { findTraces, storedFiles } from "../../../../test/support/traces";
import { createVault } from "../../platform/vault";
import { privacy } from "./feature";
import { holders } from "./holders";

const market = useMarketplace();
const scene = useScene(market);
const dayMinutes = 24 * 60;
const subjectsFor = (email: string) => market.mail.sent(email).map(({ subject }) => subject);

describe("deleting an account", () => {
  it("is refused, for guest and owner, until a confirmed stay is over", async () => {
    const stay = await book(market, scene.guest, scene.property, nightsFrom(market, 3));
    for (const moment of [market.clock.now(), new Date(Date.parse(stay.endsAt) - 60_000)]) {
      await advanceTo(market, moment);
      for (const person of [scene.guest, scene.owner]) {
        await expect(person.call(deleteMe)).rejects.toMatchObject({ code: "stay_ahead" });
      }
    }

    await market.advance(1);
    await scene.guest.call(deleteMe);
  });

  it("signs every device out at once, and frees the email for a new account", async () => {
    const tablet = await signIn(market, scene.guest.email);
    await scene.guest.call(deleteMe);

    await expect(tablet.call(accounts.getMe)).rejects.toMatchObject({ status: 401 });
    expect(await findTraces(market, [tablet.email])).toEqual([]);
    const returned = await signIn(market, tablet.email);
    expect([returned.id === tablet.id, returned.name]).toEqual([false, ""]);
  });

  it("has one outcome when it races with an acceptance", async () => {
    const property = await publishListing(market, scene.owner, { instantBook: false });
    const { id } = await book(market, scene.guest, property, nightsFrom(market, 20));
    const outcomes = await Promise.all([
      scene.guest.send(deleteMe),
      scene.owner.send(acceptRequest, { params: { id }, body: {} }),
    ]);

    expect(outcomes.map(({ ok, status }) => (ok ? "done" : status)).sort()).toEqual([409, "done"]);
  });

  it("leaves nothing of a guest once their refunds are done", async () => {
    const { guest, details, bookings } = await busyGuest(market, scene);
    const property = await publishListing(market, scene.owner, { instantBook: false });
    const request = await book(market, guest, property, {
      ...nightsFrom(market, 20),
      contactPhone: guest.phone!,
    });
    const unpaid = await hold(guest, property, nightsFrom(market, 30));
    const download = await guest.call(downloadMyData);
    for (const detail of details) {
      expect(download).toContain(detail);
      expect(await findTraces(market, [detail])).not.toEqual([]);
    }

    await guest.call(deleteMe);
    await market.razorpay.pay(unpaid.orderId);
    await market.advance(0);
    expect(await findTraces(market, details)).toEqual([`kept_emails: ${guest.email}`]);

    await market.advance(3);
    await market.advance(1);
    expect(await findTraces(market, details)).toEqual([]);
    expect(
      subjectsFor(guest.email).filter((subject) => subject.endsWith(".00 refunded")),
    ).toHaveLength(2);
    expect(subjectsFor(guest.email)).toContain("Your Amrai account is deleted");
    expect(await balances(market, request, unpaid)).toEqual({});
    await expectBooksToAgree([...bookings, request, unpaid]);
  });

  it("leaves nothing of an owner once their last payout can no longer come back", async () => {
    const uploads = async () =>
      (await storedFiles(market)).filter((key) => !key.startsWith("journal/"));
    const filesBefore = await uploads();
    const { owner, property, details, stay } = await busyOwner(market, scene);
    const request = await book(market, scene.guest, property, nightsFrom(market, 20));
    const download = await owner.call(downloadMyData);
    for (const detail of details.identity) {
      expect(download).toContain(detail);
      expect(await findTraces(market, [detail])).not.toEqual([]);
    }

    await owner.call(deleteMe);
    expect(market.mail.sent(owner.email)[0].text).toContain("We keep your bank account");
    await market.advance(0);
    const everything = [...details.identity, ...details.bank];
    expect(await findTraces(market, everything)).toEqual(
      details.bank.map((text) => `kyc: ${text}`),
    );
    expect(await uploads()).toEqual(filesBefore);
    expect(await reread(scene.guest, request)).toMatchObject({
      status: "rejected",
      refundAmount: request.total,
    });
    await expect(hold(scene.guest, property, nightsFrom(market, 40))).rejects.toMatchObject({
      status: 404,
    });

    await sendPayouts(market);
    expect([...market.razorpay.books.payouts.values()].at(-1)).toMatchObject({
      status: "processed",
      fund_account: { bank_account: { last4: "7731" } },
    });
    expect(await findTraces(market, details.bank)).not.toEqual([]);

    await market.advance(10 * dayMinutes);
    await market.advance(1);
    expect(await findTraces(market, everything)).toEqual([]);
    await expectBooksToAgree([stay, request]);
  });
});

it("encrypts a kept email again under a new key", async () => {
  await cancel(
    scene.guest,
    await book(market, scene.guest, scene.property, nightsFrom(market, 20)),
  );
  await scene.guest.call(deleteMe);
  const newKey = randomBytes(32).toString("base64");
  await market.restart({ ENCRYPTION_KEYS: `${newKey},${market.env.ENCRYPTION_KEYS}` });
  await privacy.reseal!(market.deps);

  const vault = createVault({ ...market.deps.settings, ENCRYPTION_KEYS: newKey });
  const kept = await market.db.selectFrom("keptEmails").select("sealedEmail").execute();
  expect(kept.map(({ sealedEmail }) => String(vault.open(sealedEmail)))).toContain(
    scene.guest.email,
  );
});

it("gives a person nothing of anyone else's in their download", async () => {
  await book(market, scene.guest, scene.property, {
    ...nightsFrom(market, 5),
    note: "We are vegetarian",
  });

  const download = await scene.owner.call(downloadMyData);
  for (const detail of [scene.guest.name, scene.guest.email, "9876543210", "We are vegetarian"]) {
    expect(download).not.toContain(detail);
  }
});

it("says in words which place or trip each record in a download is about", async () => {
  const { guest, bookings } = await busyGuest(market, scene);
  const { name, town, id } = scene.property;
  await scene.owner.call(editListing, { params: { id }, body: { name: "An unreviewed name" } });

  const { reference, checkIn, checkOut } = bookings[0];
  const booking = { reference, propertyName: name, checkIn, checkOut };
  const place = { name, town };
  expect(JSON.parse(await guest.call(downloadMyData))).toMatchObject({
    trips: [booking],
    payments: [{ booking }],
    reviews: [{ booking }],
    tripPages: [{ booking }],
    wishlist: [{ place }],
    reports: [{ place }],
    shortlists: [{ places: [place] }],
  });
});

it("says in a download how far each refund has come", async () => {
  const stay = await book(market, scene.guest, scene.property, nightsFrom(market, 20));
  await cancel(scene.guest, stay);
  expect(JSON.parse(await scene.guest.call(downloadMyData)).refunds).toMatchObject([
    { amount: stay.total, status: "pending", booking: { reference: stay.reference } },
  ]);
});

it("asks every feature that declares personal data", async () => {
  const features = new URL("../", import.meta.url);
  const files = readdirSync(features).map((name) => new URL(`${name}/personal-data.ts`, features));
  const modules = await Promise.all(files.filter(existsSync).map(({ href }) => import(href)));
  const declared = modules.flatMap(Object.values).filter((exported) => exported.erase);

  expect(new Set(holders)).toEqual(new Set(declared));
});

/** The ledger holds, for these bookings, just what the gateway took and has not returned. */
async function expectBooksToAgree(bookings: { id: string; orderId: string | null }[]) {
  const payments = bookings.flatMap(({ orderId }) => market.razorpay.order(orderId).payments);
  const kept = payments.reduce(
    (sum, { amount, amount_refunded }) => sum + amount - amount_refunded,
    0,
  );

  expect(kept).toBeGreaterThan(0);
  expect(await balances(market, ...bookings)).toMatchObject({ gateway: kept });
}
