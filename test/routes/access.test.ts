import { randomUUID } from "node:crypto";
import { accessRules, isPermission, needsAccount } from "@amrai/core/contract/route";
import type { Access } from "@amrai/core/contract/route";
import type { Permission } from "@amrai/core/team";
import { createServer } from "@amrai/server/create-server";
import { statusOf } from "@amrai/server/platform/http/endpoint";
import { readSettings } from "@amrai/server/platform/settings";
import { logRequests } from "@amrai/server/production/log-requests";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { arrivalDetails, draftName } from "../furnished/details";
import { createClient } from "../support/client";
import { borrowedIds } from "./borrowed-ids";
import type { Input, Sample } from "./samples/sample";
import { servedRoutes } from "./served-routes";
import { useStage } from "./use-stage";

const stage = useStage();

/** What each rule means for everyone but the rightful caller. */
const keepsOthersOut: Record<Exclude<Access, Permission>, (sample: Sample) => Promise<void>> = {
  anyone: showsNothingPrivate,

  async link(sample) {
    await showsNothingPrivate(
      sample,
      /trip.*(?<!charges)$/.test(sample.route.path) ? arrivalDetails : [],
    );
    const guess = (input: Input) => ({ ...input, params: { token: stage.confirmed } });
    expect(await attempt(sample, stage.tokens.guest, guess)).toMatchObject(refusal(404));
  },

  async invited(sample) {
    const guess = (input: Input) => ({ ...input, params: { token: stage.tripLink } });
    for (const [who, token] of Object.entries(signedInOthers(sample))) {
      expect(await attempt(sample, token, guess), who).toMatchObject(refusal(404));
    }
  },

  async gateway(sample) {
    for (const signature of ["", "0".repeat(64)]) {
      const missigned = (input: any) => ({
        ...input,
        headers: { ...input.headers, "x-razorpay-signature": signature },
      });
      expect(await attempt(sample, stage.tokens.reviewer, missigned)).toMatchObject(refusal(400));
    }
  },

  async account(sample) {
    const { guest, owner, reviewer } = stage.strangers;
    for (const [who, { id, token }] of Object.entries({ guest, owner, reviewer, ...stage.team })) {
      const { status, text, shown, lost } = await attempt(sample, token);
      expect(status, who).toBeLessThan(500);
      expect(
        lost.filter((row) => !row.includes(id)),
        who,
      ).toEqual([]);
      // Whoever was invited to the draft's team has been told its name.
      const unknown = shown.filter(
        (secret) => secret !== draftName || !/caretaker|removed/.test(who),
      );
      if (who === "coHost") expect(text).not.toMatch(earnings);
      else expect(unknown, who).toEqual([]);
      if (who === "caretaker") expect(text).not.toMatch(anyPrice);
    }
  },

  guest: (sample) => looksLikeNoRecord(sample, signedInOthers(sample)),

  participant(sample) {
    const { "the other party": _owner, "a co-host": _coHost, ...others } = signedInOthers(sample);
    return looksLikeNoRecord(sample, others);
  },

  async reviewer(sample) {
    const { "a reviewer": _, ...others } = signedInOthers(sample);
    for (const [who, token] of Object.entries(others)) {
      expect(await attempt(sample, token), who).toMatchObject(refusal(403));
    }
  },
};

describe("each route admits its rightful caller, and nobody else:", () => {
  test.each(servedRoutes.map((each) => [each.name, each] as const))("%s", async (_, sample) => {
    const { access, path } = sample.route;
    expect(accessRules).toHaveProperty(access);
    expect(access === "reviewer").toBe(path.startsWith("/v1/staff/"));
    if (/^\/v1\/(host|me|bookings)\b/.test(path)) expect(needsAccount(access)).toBe(true);

    for (const [who, token] of needsAccount(access) ? Object.entries(signedOut(sample)) : []) {
      expect(await attempt(sample, token), who).toMatchObject(refusal(401));
    }
    await (isPermission(access) ? keepsToTheTeam : keepsOthersOut[access])(sample);
    const rightful = await attempt(sample, stage.tokens[sample.by]);
    expect(rightful.status, rightful.text).toBe(statusOf(sample.route));
  });
});

describe("someone else's id, inside a request of one's own, shows and changes nothing:", () => {
  test.each(Object.entries(borrowedIds))("%s", async (_, [sample, status]) => {
    const { token } = stage.strangers[sample.by as "guest" | "owner"];
    expect(await attempt(sample, token)).toMatchObject({ status, ...noHarm });
  });
});

test("the fullest log holds nothing private, even while every write and service fails", async () => {
  const { market, snapshot, tokens } = stage;
  const stdout = vi.spyOn(process.stdout, "write").mockReturnValue(true);
  const settings = readSettings({ ...market.env, LOG_LEVEL: "debug" });
  const server = await createServer(settings, market.deps);
  onTestFinished(() => server.close().finally(() => stdout.mockRestore()));
  logRequests(server);
  const url = await server.http.listen({ host: "127.0.0.1", port: 0 });

  const inputs: Input[] = [];
  for (const { prepare } of servedRoutes) {
    inputs.push(await prepare(stage));
    await snapshot.restore();
  }
  const services = [market.mail, market.sms, market.razorpay.faults];
  for (const service of services) service.down = true;
  onTestFinished(() => services.forEach((service) => (service.down = false)));
  onTestFinished(await snapshot.refuseWrites());
  for (const [index, { route, by }] of servedRoutes.entries()) {
    await (await createClient(url, tokens[by]).send(route, inputs[index])).arrayBuffer();
  }

  const log = stdout.mock.calls.map(([line]) => String(line).replace(/"pid":\d+/, "")).join("");
  const messages = [...market.mail.sent(), ...market.sms.sent()];
  const codes = messages.flatMap(({ text }) => /^\d{6}\b/.exec(text) ?? []);
  expect(log).toContain("GET /v1/trip-pages/:token");
  expect(log).toContain("violates check constraint");
  expect(secretsIn(log)).toEqual([]);
  expect(log).not.toMatch(new RegExp(`\\b(${codes.join("|")})\\b`));
});

const noHarm = { shown: [], lost: [] };
const refusal = (status: number) => ({ status, changed: false, shown: [] });
const secretsIn = (text: string) => stage.secrets.filter((secret) => text.includes(secret));

const signedOut = ({ by }: Sample) => ({
  nobody: undefined,
  "the rightful caller, signed out": stage.strangers.signedOut[by],
  "the rightful caller's token, unsigned": stage.tokens[by].replace(/[^.]+$/, ""),
  "a deleted account": stage.tokens.leaver,
});

const signedInOthers = (sample: Sample) => ({
  ...outsiders(sample),
  "a co-host": stage.team.coHost.token,
  "a caretaker": stage.team.caretaker.token,
});

const outsiders = ({ by }: Sample) => ({
  "a removed member": stage.team.removed.token,
  "a member of another property": stage.team.elsewhere.token,
  "another guest": stage.strangers.guest.token,
  "another owner": stage.strangers.owner.token,
  "the other party": stage.tokens[by === "owner" ? "guest" : "owner"],
  "a reviewer": stage.strangers.reviewer.token,
  "a former reviewer": stage.strangers.formerReviewer.token,
});

async function showsNothingPrivate(sample: Sample, allowed: string[] = []) {
  for (const [who, token] of Object.entries({ ...signedOut(sample), ...signedInOthers(sample) })) {
    const outcome = { status: statusOf(sample.route), shown: allowed };
    expect(await attempt(sample, token), who).toMatchObject(outcome);
  }
}

const earnings =
  /"(ownerPayout|allTime|pendingPayouts)": ?[1-9]|"(payout|withheld)":\{|"payoutStatus":"|You earn/;
const anyPrice = new RegExp(`${earnings.source}|"(total|amount|price|\\w+Price)": ?[1-9]|₹\\d`);

/** Stated here again, so that a slip in core's table of permissions shows. */
async function keepsToTheTeam(sample: Sample) {
  const { access } = sample.route;
  const { coHost, caretaker } = stage.team;
  const allowed = (hidden: RegExp) => ({
    status: statusOf(sample.route),
    text: expect.not.stringMatching(hidden),
  });
  await looksLikeNoRecord(sample, outsiders(sample));
  expect(await attempt(sample, coHost.token), "a co-host").toMatchObject(
    ["see_earnings", "manage_team", "copy_listing", "delete_listing"].includes(access)
      ? refusal(403)
      : allowed(earnings),
  );
  expect(await attempt(sample, caretaker.token), "a caretaker").toMatchObject(
    access === "receive_guests" ? allowed(anyPrice) : refusal(403),
  );
}

async function looksLikeNoRecord(sample: Sample, others: Record<string, string>) {
  const madeUp = (input: any) => ({ ...input, params: { ...input.params, id: randomUUID() } });
  const { text } = await attempt(sample, stage.tokens[sample.by], madeUp);
  for (const [who, token] of Object.entries(others)) {
    expect(await attempt(sample, token), who).toMatchObject({ ...refusal(404), text });
  }
}

/** Sends the sample with this token, notes what it showed and what it did, and undoes it. */
async function attempt(sample: Sample, token?: string, alter = (same: Input) => same) {
  const client = createClient(stage.market.url, token);
  const outcome = await stage.trySample(sample, (input) =>
    client.sendForText(sample.route, alter(input)),
  );
  return { ...outcome, shown: secretsIn(outcome.text) };
}
