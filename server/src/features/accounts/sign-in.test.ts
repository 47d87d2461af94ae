import * as api from "@amrai/core/contract/accounts";
import { describe, expect, it, onTestFinished } from "vitest";
import { createClient } from "../../../../test/support/client";
import { useMarketplace } from "../../../../test/support/marketplace";
import {
  freshCode,
  newestCode,
  signIn,
  signInByText,
  signUp,
} from "../../../../test/support/people";
import { createServer } from "../../create-server";
import { readSettings } from "../../platform/settings";
import { redeemFreshCode } from "./email-codes";

const market = useMarketplace({ frozen: true });
const ask = (email: string, client = market.anyone) =>
  client.send(api.sendEmailCode, { body: { email } });
const enter = (email: string, code: string) =>
  market.anyone.call(api.createSession, { body: { email, code } });
const another = (code: string) => (code === "000000" ? "111111" : "000000");
const refusedCode = { status: 400, fields: { code: expect.any(String) } };

async function codeFor(email: string) {
  await ask(email);
  return newestCode(market.mail.sent(email));
}

describe("an emailed code", () => {
  it("opens one account, however the address and the code are typed", async () => {
    const code = await codeFor(" Meera@Example.COM ");
    const { user } = await enter("MEERA@example.com", ` ${code.slice(0, 3)} ${code.slice(3)}`);

    expect(user).toMatchObject({ email: "meera@example.com", name: "", roles: ["guest"] });
    expect((await signIn(market, "meera@example.com")).id).toBe(user.id);
  });

  it("works once, even when entered many times at once", async () => {
    const code = await codeFor("once@example.com");
    const tries = await Promise.allSettled(
      Array.from({ length: 8 }, () => enter("once@example.com", code)),
    );

    expect(tries.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
  });

  it("lets only the request that used it be repeated, and only for its ten minutes", async () => {
    const email = "lost.reply@example.com";
    const code = await codeFor(email);
    const body = {
      email,
      code,
      deviceKey: "the-key-of-one-phone",
      retryKey: "the-key-of-one-sign-in",
    };
    const send = (changes = {}) =>
      market.anyone.call(api.createSession, { body: { ...body, ...changes } });
    const [first, repeat] = await Promise.all([send(), send()]);
    expect(repeat.user.id).toBe(first.user.id);

    for (const changes of [
      { retryKey: undefined },
      { retryKey: "the-key-of-the-next-one" },
      { code: another(code) },
      { email: "else@example.com" },
    ]) {
      await expect(send(changes)).rejects.toMatchObject(refusedCode);
    }
    market.clock.advanceMinutes(10);
    await expect(send()).rejects.toMatchObject(refusedCode);
  });

  it("lasts ten minutes", async () => {
    const [early, late] = [await codeFor("early@example.com"), await codeFor("late@example.com")];
    market.clock.advanceMinutes(9.9);
    await enter("early@example.com", early);
    market.clock.advanceMinutes(0.1);

    await expect(enter("late@example.com", late)).rejects.toMatchObject(refusedCode);
  });

  it.each([
    [4, "fulfilled"],
    [5, "rejected"],
  ])("after %i wrong tries is %s", async (wrong, outcome) => {
    const email = `wrong-${wrong}@example.com`;
    const code = await codeFor(email);
    await Promise.allSettled(Array.from({ length: wrong }, () => enter(email, another(code))));

    expect(await Promise.allSettled([enter(email, code)])).toMatchObject([{ status: outcome }]);
  });

  it("is stored without the code or the address", async () => {
    const code = await codeFor("hidden@example.com");
    const rows = await market.db.selectFrom("oneTimeCodes").select(["key", "hash"]).execute();

    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|hidden`));
  });

  it("serves only the purpose that it was sent for", async () => {
    const owner = await signUp(market);
    await expect(
      redeemFreshCode(market.deps, owner.id, await codeFor(owner.email)),
    ).rejects.toMatchObject(refusedCode);

    await redeemFreshCode(market.deps, owner.id, await freshCode(market, owner));
  });

  it("is answered alike whether or not the account exists", async () => {
    const replies = [await ask((await signUp(market)).email), await ask("nobody@example.com")];

    for (const reply of replies) expect([reply.status, await reply.text()]).toEqual([204, ""]);
  });

  it("can be asked for again when the mail server is down", async () => {
    market.mail.down = true;
    const refused = await ask("later@example.com");
    market.mail.down = false;

    expect(refused.status).toBe(503);
    await signIn(market, "later@example.com");
  });

  it("is limited by address and by client, across servers", async () => {
    market.clock.advanceMinutes(15);
    const second = await createServer(
      readSettings({ ...market.env, CLIENT_LIMIT_SCALE: "1" }),
      market.services,
    );
    onTestFinished(second.close);
    const atSecond = createClient(await second.http.listen({ host: "127.0.0.1", port: 0 }));

    for (let sent = 0; sent < 8; sent++) await ask("busy@example.com");
    expect((await ask("busy@example.com", atSecond)).status).toBe(429);
    expect(market.mail.sent("busy@example.com")).toHaveLength(8);

    // A carrier puts a crowd behind one address.
    const crowd = Array.from({ length: 291 }, (_, n) => ask(`crowd-${n}@example.com`, atSecond));
    expect(new Set((await Promise.all(crowd)).map(({ status }) => status))).toEqual(new Set([204]));
    expect((await ask("one-more@example.com", atSecond)).status).toBe(429);

    market.clock.advanceMinutes(15);
    expect((await ask("busy@example.com", atSecond)).status).toBe(204);
  });
});

describe("a stranger", () => {
  /** A caller behind a proxy on loopback, which the default settings believe. */
  function at(network: string, deviceKey?: string) {
    const headers = { "x-forwarded-for": network };
    const send = async (route: any, body: object) =>
      (await market.anyone.send(route, { headers, body: { ...body, deviceKey } } as any)).status;
    const ask = (email: string) => send(api.sendEmailCode, { email });
    const enter = (email: string, code: string) => send(api.createSession, { email, code });
    async function codeFor(email: string) {
      expect(await ask(email)).toBe(204);
      return newestCode(market.mail.sent(email));
    }
    return { ask, enter, codeFor, signIn: async (to: string) => enter(to, await codeFor(to)) };
  }
  const [home, elsewhere] = [at("203.0.113.1"), at("203.0.113.2")];
  const many = (count: number) => Array.from({ length: count }, (_, n) => at(`198.51.100.${n}`));
  const howMany = async (status: number, replies: Promise<number>[]) =>
    (await Promise.all(replies)).filter((each) => each === status).length;

  it("can't use up a person's codes, from one network or from forty", async () => {
    const email = "wanted@example.com";
    for (let round = 0; round < 6; round++) {
      const sent = await howMany(
        204,
        Array.from({ length: 8 }, () => elsewhere.ask(email)),
      );
      expect(sent).toBe(round < 5 ? 8 : 0);
      market.clock.advanceMinutes(15);
    }
    await Promise.all(many(40).flatMap((stranger) => [stranger.ask(email), stranger.ask(email)]));

    expect(await home.signIn(email)).toBe(200);
  });

  it.each([
    ["another network", home, elsewhere],
    ["the same network", at("203.0.113.1", "the key of Asha's phone"), home],
  ])("on %s can't spoil a live code by guessing or asking", async (where, person, stranger) => {
    const email = `${where.replaceAll(" ", "-")}@example.com`;
    const code = await person.codeFor(email);
    for (let tried = 0; tried < 5; tried++) await stranger.enter(email, another(code));
    expect(await stranger.enter(email, code), "a sixth guess").toBe(400);
    await stranger.ask(email);

    expect(await person.enter(email, code)).toBe(200);
  });

  it.each([undefined, "the key of a neighbour's phone"])(
    "on a person's own network, with the key %j, leaves their new device its turn",
    async (deviceKey) => {
      const email = `neighbour-${deviceKey?.length}@example.com`;
      const neighbour = at("203.0.113.1", deviceKey);
      const often = (times: number, send: () => Promise<number>) =>
        Promise.all(Array.from({ length: times }, send));
      for (let round = 0; round < 5; round++) {
        market.clock.advanceMinutes(15);
        await often(9, () => neighbour.ask(email));
      }
      expect(await often(61, () => neighbour.enter(email, "000000"))).toContain(429);

      expect(await at("203.0.113.1", "the key of a new phone").signIn(email)).toBe(200);
    },
  );

  it("on a person's own network, with any number of keys, can't close the link in their email", async () => {
    const email = "crowded-out@example.com";
    const neighbour = (n: number) => at("203.0.113.1", `a made-up device key ${n}`);
    for (let n = 0; n < 50; n++) {
      if (n % 10 === 0) market.clock.advanceMinutes(15);
      await neighbour(n).ask(email);
    }
    market.clock.advanceMinutes(15);
    await Promise.all(Array.from({ length: 75 }, (_, n) => neighbour(n).enter(email, "000000")));
    expect(await at("203.0.113.1", "the key of a new phone").ask(email)).toBe(429);

    const key = /sign-in\?deviceKey=(\S+)/.exec(market.mail.sent(email)[0].text)?.[1];
    expect(await at("203.0.113.1", api.linkKeyMark + key).signIn(email)).toBe(200);
  });

  it("on five networks can't spoil the code of a program that sends no device key", async () => {
    const email = "keyless@example.com";
    const code = await home.codeFor(email);
    for (const stranger of many(5)) await stranger.enter(email, another(code));

    expect(await home.enter(email, code)).toBe(200);
  });

  it("is not a person whose network changed after they asked", async () => {
    const email = "moving@example.com";
    expect(await elsewhere.enter(email, await home.codeFor(email))).toBe(200);
  });

  it("with any number of networks gets 200 guesses a day, and locks out no familiar caller", async () => {
    const [email, deviceKey] = ["besieged@example.com", "the key of Meera's phone"];
    await at("203.0.113.1", deviceKey).signIn(email);
    market.clock.advanceMinutes(24 * 60);
    const twice = [...many(130), ...many(130)];
    expect(
      await howMany(
        204,
        twice.map((stranger) => stranger.ask(email)),
      ),
    ).toBe(180);
    market.clock.advanceMinutes(10);
    expect(
      await howMany(
        400,
        twice.map((stranger) => stranger.enter(email, "000000")),
      ),
    ).toBe(200);

    expect(await home.signIn(email)).toBe(200);
    expect(await at("198.51.100.1", deviceKey).signIn(email)).toBe(200);
  });

  it("gains only a quarter from made-up device keys, or from many networks in one IPv6 /48", async () => {
    const disguises = Array.from({ length: 12 }, (_, n) =>
      at(`2001:db8:7:${n}::1`, `a made-up device key ${n}`).ask("disguised@example.com"),
    );
    expect(await howMany(204, disguises)).toBe(10);
  });
});

describe("a number that may have passed to someone else", () => {
  const quietFor = (days: number) => market.clock.advanceMinutes(days * 24 * 60);
  async function textedTo(mobile: string, deviceKey: string) {
    await market.anyone.call(api.sendMobileCode, { body: { mobile, deviceKey } });
    const body = { mobile, deviceKey, code: newestCode(market.sms.sent(mobile)) };
    return async (more = {}) =>
      (await market.anyone.call(api.createMobileSession, { body: { ...body, ...more } })).user;
  }

  it("opens its account on a new device, after 90 quiet days, only with the name on it", async () => {
    const { id, mobile } = await signInByText(market);
    for (const [days, device] of [
      [89, "first"],
      [89, "second"],
      [200, "second"],
    ] as const) {
      quietFor(days);
      expect(await (await textedTo(mobile, `the key of the ${device} phone`))()).toMatchObject({
        id,
      });
    }

    quietFor(91);
    const enter = await textedTo(mobile, "the key of a third phone");
    await expect(enter({ code: "000000" })).rejects.toMatchObject(refusedCode);
    await expect(enter()).rejects.toMatchObject({ code: "number_in_doubt" });
    await expect(enter({ holder: { name: "Raju" } })).rejects.toMatchObject({ status: 400 });
    expect(await enter({ holder: { name: "ramu" } })).toMatchObject({ id });
  });

  it("remembers no key from a link, which a stranger could have made up and sent", async () => {
    const { mobile } = await signInByText(market);
    const planted = `${api.linkKeyMark}the key that a stranger chose`;
    await textedTo(mobile, planted).then((enter) => enter());
    quietFor(91);
    const enter = await textedTo(mobile, planted);
    await expect(enter()).rejects.toMatchObject({ code: "number_in_doubt" });
  });

  it("gives its next holder five guesses, or an account of their own", async () => {
    const former = await signInByText(market);
    quietFor(91);
    const enter = await textedTo(former.mobile, "the key of a stranger's phone");
    for (const name of ["Raju", "Ravi", "Amit", "Anil", "Sunil"]) {
      await expect(enter({ holder: { name } })).rejects.toMatchObject({ status: 400 });
    }
    await expect(enter({ holder: { name: "Ramu" } })).rejects.toMatchObject({ status: 429 });

    expect(await enter({ holder: { isNew: true } })).toMatchObject({ name: "" });
    expect(await former.call(api.getMe)).toMatchObject({
      name: "Ramu Yadav",
      phoneConfirmed: false,
    });
  });
});

it("must be told its proxies, unless it listens on loopback", () => {
  const proxiesWith = (env: object) => readSettings({ ...market.env, ...env }).TRUSTED_PROXIES;
  expect(proxiesWith({ HOST: "localhost", TRUSTED_PROXIES: "" })).toContain("127.0.0.0/8");
  expect(() => proxiesWith({ HOST: "0.0.0.0" })).toThrow("TRUSTED_PROXIES: Give your proxies'");
  expect(proxiesWith({ HOST: "0.0.0.0", TRUSTED_PROXIES: "none" })).toBe("none");
});

describe("Google sign-in", () => {
  async function withGoogle(claims: Parameters<typeof market.google.signToken>[0], code?: string) {
    const idToken = await market.google.signToken(claims);
    return market.anyone.call(api.createGoogleSession, { body: { idToken, code } });
  }

  it("follows the subject when the Google account's email changes", async () => {
    const first = await withGoogle({ sub: "1", email: "kiran@gmail.com", name: "Kiran Das" });
    const later = await withGoogle({ sub: "1", email: "kiran@elsewhere.in" });

    expect(first).toMatchObject({
      name: "Kiran Das",
      session: { user: { email: "kiran@gmail.com" } },
    });
    expect(await market.as(later.session!.token).call(api.getMe)).toEqual(first.session!.user);
  });

  it.each([{ email: "leela@gmail.com" }, { email: "leela@orchard.in", hd: "orchard.in" }])(
    "joins the account of $email, whose mailbox Google runs",
    async (claims) => {
      const { id } = await signUp(market, { email: claims.email });

      expect((await withGoogle(claims)).session?.user.id).toBe(id);
    },
  );

  it("needs our code, once, for an address that Google doesn't run", async () => {
    const { id, email } = await signUp(market, { email: "dev@outlook.com" });
    expect(await withGoogle({ email })).toMatchObject({ email, session: null });

    const code = newestCode(market.mail.sent(email));
    await expect(withGoogle({ email }, another(code))).rejects.toMatchObject(refusedCode);
    expect((await withGoogle({ email }, code)).session?.user.id).toBe(id);
    expect((await withGoogle({ email })).session?.user.id).toBe(id);
    expect((await withGoogle({ email, sub: "someone else" })).session).toBeNull();
  });

  it.each([
    ["for another Google client", { aud: "another.apps.googleusercontent.com" }],
    ["from another issuer", { iss: "https://example.com" }],
    ["that has expired", { iat: 1_000_000, exp: 1_003_600 }],
  ])("refuses a token %s", async (_, claims) => {
    await expect(withGoogle({ email: "asha@gmail.com", ...claims })).rejects.toMatchObject({
      status: 400,
      fields: { idToken: expect.any(String) },
    });
  });
});
