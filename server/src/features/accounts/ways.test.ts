import { randomBytes } from "node:crypto";
import * as api from "@amrai/core/contract/accounts";
import { getConfig } from "@amrai/core/contract/config";
import { createListing } from "@amrai/core/contract/listings";
import { deleteMe, downloadMyData } from "@amrai/core/contract/privacy";
import * as ways from "@amrai/core/contract/sign-in-ways";
import { describe, expect, it, onTestFinished } from "vitest";
import { retryJobs } from "../../../../test/support/jobs";
import { useMarketplace } from "../../../../test/support/marketplace";
import {
  addMobile,
  addressCode,
  newestCode,
  newMobile,
  signIn,
  signInByText,
  signUp,
  signUpReviewer,
} from "../../../../test/support/people";
import { findTraces } from "../../../../test/support/traces";
import { createAppleSignIn } from "../../adapters/apple-sign-in";
import { createServer } from "../../create-server";
import { createMetricsServer } from "../../production/metrics";
import { readProductionSettings } from "../../production/settings";
import { replaceLostEmail } from "./change-ways";
import { accounts } from "./feature";
import { grantRole } from "./roles";

const market = useMarketplace({ frozen: true });
const kindsOf = async (person: any) =>
  (await person.call(ways.listSignInWays)).items.map(({ kind }: any) => kind);
const remove = (person: any, kind: string, emailCode?: string) =>
  person.call(ways.removeSignInWay, { params: { kind }, body: { emailCode } });
const another = (code: string) => (code === "000000" ? "111111" : "000000");
const refusedAt = (field: string) => ({ status: 400, fields: { [field]: expect.any(String) } });

function from(network: string, deviceKey?: string) {
  const headers = { "x-forwarded-for": network };
  const send = async (route: any, body: object) =>
    (await market.anyone.send(route, { headers, body: { ...body, deviceKey } } as any)).status;
  return {
    ask: (mobile: string) => send(api.sendMobileCode, { mobile }),
    enter: (mobile: string, code: string) => send(api.createMobileSession, { mobile, code }),
  };
}

describe("a mobile number", () => {
  it("opens one account with no email, however it is typed", async () => {
    await market.anyone.call(api.sendMobileCode, { body: { mobile: "098111 22334" } });
    const body = { mobile: "+91 98111-22334", code: newestCode(market.sms.sent("+919811122334")) };
    const { user } = await market.anyone.call(api.createMobileSession, { body });

    expect(user).toMatchObject({ email: null, phone: "+919811122334", phoneConfirmed: true });
    expect((await signInByText(market, "+919811122334")).id).toBe(user.id);
  });

  it("is texted only if it is an Indian mobile", async () => {
    const before = market.sms.sent().length;
    for (const mobile of ["+971 50 123 4567", "040 2345 6789"]) {
      await expect(
        market.anyone.call(api.sendMobileCode, { body: { mobile } }),
      ).rejects.toMatchObject(refusedAt("mobile"));
    }
    expect(market.sms.sent()).toHaveLength(before);
  });

  it("signs in to an account only once it is confirmed for that", async () => {
    const asha = await signUp(market, { phone: newMobile() });
    await asha.call(api.sendPhoneCode);
    const code = newestCode(market.sms.sent(asha.phone!));
    await expect(
      asha.call(ways.addAddress, { body: { address: asha.phone!, code } }),
    ).rejects.toMatchObject(refusedAt("code"));
    await asha.call(api.confirmPhone, { body: { code } });
    const second = await signInByText(market, asha.phone!);
    expect(second.id).not.toBe(asha.id);

    await expect(addMobile(market, asha, asha.phone!)).rejects.toMatchObject({ code: "way_taken" });
    await second.call(deleteMe);
    await addMobile(market, asha, asha.phone!);
    expect((await signInByText(market, asha.phone!)).id).toBe(asha.id);
  });

  it("goes to one of two accounts that add it at once", async () => {
    const address = newMobile();
    const people = [await signUp(market), await signUp(market)];
    const codes = [
      await addressCode(market, people[0], address),
      await addressCode(market, people[1], address),
    ];
    const replies = await Promise.all(
      people.map(({ send }, n) => send(ways.addAddress, { body: { address, code: codes[n] } })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("has a code that a stranger can neither spoil nor use up", async () => {
    const [mobile, person, stranger] = [newMobile(), from("203.0.113.1"), from("203.0.113.2")];
    await person.ask(mobile);
    const code = newestCode(market.sms.sent(mobile));
    for (let tried = 0; tried < 6; tried++) await stranger.enter(mobile, another(code));
    for (let asked = 0; asked < 4; asked++) await stranger.ask(mobile);

    expect(await stranger.ask(mobile)).toBe(429);
    expect(await person.enter(mobile, code)).toBe(200);
    expect(await person.ask(mobile)).toBe(204);
  });

  it("never signs staff in, not even on a device that it signed in before", async () => {
    await expect(addMobile(market, await signUpReviewer(market))).rejects.toMatchObject({
      status: 403,
    });

    const recruit = await signUp(market);
    const phone = await signInByText(market, await addMobile(market, recruit));
    await grantRole(market.db, recruit.id, "reviewer");
    await expect(phone.call(api.getMe)).rejects.toMatchObject({ status: 401 });
    await expect(signInByText(market, phone.mobile)).rejects.toMatchObject({ status: 403 });
    expect((await recruit.call(api.getMe)).roles).toContain("reviewer");
  });

  it("is not enough for an owner, who adds an email and then keeps one", async () => {
    const ramu = await signInByText(market);
    await expect(ramu.call(createListing, { body: {} })).rejects.toMatchObject({
      code: "email_required",
    });

    const address = "ramu@example.com";
    await ramu.call(ways.addAddress, {
      body: { address, code: await addressCode(market, ramu, address) },
    });
    await ramu.call(createListing, { body: {} });
    await expect(remove(ramu, "email")).rejects.toMatchObject({ code: "email_required" });
  });

  it("stops at the day's ceiling: for strangers first, and then for a device that we know", async () => {
    market.clock.advanceMinutes(24 * 60);
    await market.restart({ SMS_DAILY_LIMIT: "5" });
    onTestFinished(() => market.restart({ SMS_DAILY_LIMIT: "" }));
    const [mobile, known] = [newMobile(), from("203.0.113.9", "the key of Ramu's phone")];
    await known.ask(mobile);
    await known.enter(mobile, newestCode(market.sms.sent(mobile)));

    const flood = await Promise.all(
      Array.from({ length: 8 }, () => from("203.0.113.8").ask(newMobile())),
    );
    expect(flood.filter((status) => status === 204)).toHaveLength(2);
    expect([await known.ask(mobile), await known.ask(mobile), await known.ask(mobile)]).toEqual([
      204, 204, 429,
    ]);
    expect(await known.enter(mobile, newestCode(market.sms.sent(mobile)))).toBe(200);

    const watched = await createServer(market.deps.settings, market.services);
    onTestFinished(watched.close);
    const { body } = await createMetricsServer(watched).inject("/metrics");
    expect(body.match(/(?<=^amrai_texts_).*/gm)).toEqual([
      "sent_today 5",
      "refused_today 7",
      "daily_limit 5",
    ]);

    market.clock.advanceMinutes(24 * 60);
    expect(await from("203.0.113.8").ask(newMobile())).toBe(204);
  });
});

describe("changing the ways to sign in", () => {
  it("replaces an email only with a code from the old one too, and tells the old one", async () => {
    const laptop = await signUp(market);
    const phone = await signInByText(market, await addMobile(market, laptop));
    const address = "new-asha@example.com";
    const code = await addressCode(market, phone, address);
    const emailCode = await addressCode(market, phone, laptop.email);
    const change = (codes: object) =>
      phone.call(ways.addAddress, { body: { address, code, ...codes } });

    await expect(change({})).rejects.toMatchObject(refusedAt("emailCode"));
    await expect(remove(phone, "email")).rejects.toMatchObject(refusedAt("emailCode"));
    await expect(change({ emailCode: another(emailCode) })).rejects.toMatchObject(
      refusedAt("emailCode"),
    );
    await expect(change({ code: another(code), emailCode })).rejects.toMatchObject(
      refusedAt("code"),
    );
    await change({ emailCode });

    expect(market.mail.sent(laptop.email)[0].subject).toMatch(/ways to sign in/);
    await expect(laptop.call(api.getMe)).rejects.toMatchObject({ status: 401 });
    expect(await signIn(market, address)).toMatchObject({ id: laptop.id, email: address });
    expect((await signIn(market, laptop.email)).id).not.toBe(laptop.id);
  });

  it("signs out whoever came in by a number that is given up", async () => {
    const asha = await signUp(market);
    const oldPhone = await signInByText(market, await addMobile(market, asha));
    const address = await addMobile(market, asha);

    expect((await asha.call(ways.listSignInWays)).items).toMatchObject([
      { kind: "email" },
      { address },
    ]);
    await expect(oldPhone.call(api.getMe)).rejects.toMatchObject({ status: 401 });
    await remove(asha, "mobile");
    expect((await asha.call(api.getMe)).phoneConfirmed).toBe(false);
  });

  it("can sign out a device that came in by a number and then removed it", async () => {
    const asha = await signUp(market);
    const nextHolder = await signInByText(market, await addMobile(market, asha));
    await remove(nextHolder, "mobile");
    expect((await nextHolder.call(api.getMe)).id).toBe(asha.id);

    await asha.call(ways.endOtherSessions);
    await expect(nextHolder.call(api.getMe)).rejects.toMatchObject({ status: 401 });
    expect(await kindsOf(asha)).toEqual(["email"]);
  });

  it("lets an operator replace a lost email, but never with another account's", async () => {
    const [asha, ravi] = [await signUp(market), await signUp(market)];
    await expect(replaceLostEmail(market.deps, asha.email, ravi.email)).rejects.toThrow(/already/);
    await replaceLostEmail(market.deps, asha.email, "found@example.com");

    expect(market.mail.sent(asha.email)[0]!.subject).toMatch(/ways to sign in/);
    await expect(asha.call(api.getMe)).rejects.toMatchObject({ status: 401 });
    expect((await signIn(market, "found@example.com")).id).toBe(asha.id);
    expect((await signIn(market, asha.email)).id).not.toBe(asha.id);
  });

  it("never removes the last, even when two devices each remove one", async () => {
    const asha = await signUp(market);
    await expect(remove(asha, "email")).rejects.toMatchObject({ code: "last_way" });
    await addMobile(market, asha);
    const emailCode = await addressCode(market, asha, asha.email);

    await Promise.allSettled([remove(asha, "email", emailCode), remove(asha, "mobile")]);
    expect(await kindsOf(asha)).toHaveLength(1);
  });
});

describe("Sign in with Apple", () => {
  const withApple = (account: any) =>
    market.anyone.call(api.createAppleSession, {
      body: { authorizationCode: market.apple.authorize(account) },
    });

  it("opens an account at a relay address, and follows the subject when the email changes", async () => {
    const { session } = await withApple({ sub: "a1", email: "kiran@gmail.com", hideEmail: true });
    expect(session!.user.email).toMatch(/@privaterelay.appleid.com$/);
    const other = await signUp(market, { email: "kiran@icloud.com" });

    expect((await withApple({ sub: "a1", email: other.email })).session!.user).toEqual(
      session!.user,
    );
  });

  it.each([
    { email: "leela@icloud.com" },
    { email: "x7k2@private.icloud.com", is_private_email: true, email_verified: true },
  ])("joins the account of $email, whose mailbox Apple runs", async (account) => {
    const { id } = await signUp(market, { email: account.email });
    expect((await withApple(account)).session?.user.id).toBe(id);
  });

  it("needs our code, once, to join any other account", async () => {
    const { id, email } = await signUp(market, { email: "dev@gmail.com" });
    const { session, link } = await withApple({ email });
    expect(session).toBeNull();
    const code = newestCode(market.mail.sent(email));
    const finish = (more = {}) =>
      market.anyone.call(api.linkAppleSession, { body: { ticket: link!.ticket, code, ...more } });

    await expect(finish({ code: another(code) })).rejects.toMatchObject(refusedAt("code"));
    await expect(finish({ ticket: link!.ticket.slice(0, -4) })).rejects.toMatchObject(
      refusedAt("ticket"),
    );
    expect((await finish()).user.id).toBe(id);
    expect((await withApple({ email })).session?.user.id).toBe(id);
  });

  it("stays linked while the account's email is its relay address", async () => {
    const { session } = await withApple({ email: "hidden@gmail.com", hideEmail: true });
    await expect(remove(market.as(session!.token), "apple")).rejects.toMatchObject({
      code: "relay_email",
    });
  });

  const fromApple = async (payload: Promise<string> | string) =>
    (await market.anyone.send(ways.receiveAppleEvent, { body: { payload: await payload } })).status;
  const event = (type: string, sub: string, claims = {}) =>
    market.apple.signEvent(type, sub, market.clock.now(), claims);
  const isSignedIn = async (person: any) => (await person.send(api.getMe)).status === 200;

  it("signs out Apple's devices when it is unlinked there, but none that came in afterwards", async () => {
    const byEmail = await signUp(market, { email: "unlinker@icloud.com" });
    const iPhone = async () =>
      market.as((await withApple({ sub: "unlinker", email: byEmail.email })).session!.token);
    const before = await iPhone();
    market.clock.advanceMinutes(1);
    expect(await fromApple(event("email-disabled", "unlinker"))).toBe(200);
    expect(await isSignedIn(before)).toBe(true);

    const unlinking = await event("consent-revoked", "unlinker");
    market.clock.advanceMinutes(1);
    const afterwards = await iPhone();
    expect(await fromApple(unlinking)).toBe(200);
    expect(await Promise.all([before, afterwards, byEmail].map(isSignedIn))).toEqual([
      false,
      true,
      true,
    ]);
    expect(await kindsOf(byEmail)).toEqual(["apple", "email"]);
  });

  it("forgets a deleted Apple account, and leaves its device signed in", async () => {
    const { session } = await withApple({ sub: "gone", email: "gone@gmail.com" });
    onTestFinished(async () => {
      await market.settle();
      market.apple.revoked.length = 0;
    });
    const asTheManualShows = { events: { type: "account-deleted", sub: "gone" } };
    expect(await fromApple(event("", "", asTheManualShows))).toBe(200);
    expect(await kindsOf(market.as(session!.token))).toEqual(["email"]);
  });

  it("takes only an event that Apple signed for our app, and tells an outage from a forgery", async () => {
    const signed = await event("consent-revoked", "any");
    const [header, , signature] = signed.split(".");
    const [, otherClaims] = (await event("consent-revoked", "another")).split(".");
    for (const payload of [
      "not a token",
      [header, otherClaims, signature].join("."),
      event("consent-revoked", "any", { aud: "com.example.other" }),
      event("consent-revoked", "any", { events: undefined }),
    ]) {
      expect(await fromApple(payload)).toBe(400);
    }

    market.apple.down = true;
    onTestFinished(() => void (market.apple.down = false));
    await expect(createAppleSignIn(market.apple.access).readEvent(signed)).rejects.toThrow(
      "200 OK",
    );
  });

  it("needs its whole key in production, which may be given on one line", () => {
    const reading = (APPLE_PRIVATE_KEY?: string) => () =>
      readProductionSettings({ APPLE_KEY_ID: "K", APPLE_TEAM_ID: "T", APPLE_PRIVATE_KEY });
    const { privateKey } = market.apple.access;
    for (const wrong of [undefined, "AuthKey.p8"])
      expect(reading(wrong)).toThrow("APPLE_PRIVATE_KEY");
    for (const right of [privateKey, privateKey.replaceAll("\n", "\\n")])
      expect(reading(right)).not.toThrow("APPLE_");
  });

  it("takes no email that Apple has not verified", async () => {
    const { email } = await signUp(market, { email: "pupil@icloud.com" });
    expect((await withApple({ email, email_verified: "false" })).session?.user.email).toBeNull();
  });

  it("refuses a used code, and a token for another app or from another issuer", async () => {
    const body = { authorizationCode: market.apple.authorize({ email: "once@icloud.com" }) };
    await market.anyone.call(api.createAppleSession, { body });
    await expect(market.anyone.call(api.createAppleSession, { body })).rejects.toMatchObject(
      refusedAt("authorizationCode"),
    );
    for (const claims of [{ aud: "com.example.other" }, { iss: "https://example.com" }]) {
      await expect(withApple({ email: "once@icloud.com", ...claims })).rejects.toMatchObject({
        status: 503,
      });
    }
  });

  it("tells a fault of our key from a bad code", async () => {
    const apple = createAppleSignIn({ ...market.apple.access, keyId: "ANOTHERKEY" });
    await expect(apple.redeem("any")).rejects.toThrow("Apple answered 400 (invalid_client)");
  });

  it("isn't offered unless it is set up", async () => {
    market.deps.apple = undefined;
    onTestFinished(() => void (market.deps.apple = market.services.apple));
    expect((await market.anyone.call(getConfig)).appleSignIn).toBe(false);
    await expect(withApple({ email: "none@icloud.com" })).rejects.toMatchObject({
      code: "not_offered",
    });
  });

  it("is revoked at deletion, through an outage and a new key, and no way is left behind", async () => {
    const { session } = await withApple({ sub: "leaver-sub", email: "leaver@icloud.com" });
    const leaver = market.as(session!.token);
    const mobile = await addMobile(market, leaver);
    const idToken = await market.google.signToken({ email: "leaver@gmail.com" });
    await leaver.call(ways.addGoogle, { body: { idToken } });
    const details = ["leaver@icloud.com", "leaver@gmail.com", "leaver-sub", mobile];
    const download = await leaver.call(downloadMyData);
    for (const detail of details) expect(download).toContain(detail);
    expect(download).not.toContain("refresh.");

    market.apple.down = true;
    await leaver.call(deleteMe);
    await market.settle();
    market.apple.down = false;
    const newKey = randomBytes(32).toString("base64");
    await market.restart({ ENCRYPTION_KEYS: `${newKey},${market.env.ENCRYPTION_KEYS}` });
    await accounts.reseal!(market.deps);
    await market.restart({ ENCRYPTION_KEYS: newKey });
    expect(market.apple.revoked).toEqual([]);

    await retryJobs(market);
    expect(market.apple.revoked).toEqual(["refresh.leaver-sub"]);
    expect(await findTraces(market, details)).toEqual([]);
  });
});
