import { randomUUID } from "node:crypto";
import {
  createAppleSession,
  createGoogleSession,
  createMobileSession,
  createSession,
  endSession,
  linkAppleSession,
} from "@amrai/core/contract/accounts";
import { countView } from "@amrai/core/contract/insights";
import { createListing } from "@amrai/core/contract/listings";
import { cancelOwnBooking, recordOwnBooking } from "@amrai/core/contract/own-bookings";
import { deleteMe } from "@amrai/core/contract/privacy";
import type { Route } from "@amrai/core/contract/route";
import { after, dayMs, minuteMs } from "@amrai/core/dates";
import { forgetOldReplies } from "@amrai/server/platform/http/act-once";
import { statusOf } from "@amrai/server/platform/http/endpoint";
import { describe, expect, test } from "vitest";
import { newOwnBooking } from "./samples/owners";
import { as, at } from "./samples/sample";
import { servedRoutes } from "./served-routes";
import { useStage } from "./use-stage";

const stage = useStage();

const keyed = (input: any) => ({
  ...input,
  headers: { ...input.headers, "idempotency-key": randomUUID() },
});

/** Each of these spends the code or the session that its repeat would need. */
const refusedAgain: Route[] = [
  createSession,
  createMobileSession,
  createAppleSession,
  linkAppleSession,
  endSession,
  deleteMe,
];
/** Signing in twice is two sessions, as it is on two devices. A view leaves nothing to know it by. */
const actsAgain: Route[] = [createGoogleSession, countView];
const writes = servedRoutes.filter(
  ({ route }) => route.method !== "GET" && !actsAgain.includes(route),
);

describe("a write that is sent again changes nothing, and gets its first reply:", () => {
  test.each(writes.map((each) => [each.name, each] as const))("%s", async (_, sample) => {
    const { route, by, prepare } = sample;
    const input = keyed(await prepare(stage));
    const send = () => as(stage, by).sendForText(route, input);
    const first = await send();
    const reply = { status: first.status, text: await first.text() };
    expect(reply.status, reply.text).toBe(statusOf(route));

    expect(await stage.snapshot.tryOut(send)).toMatchObject({
      changed: false,
      ...(!refusedAgain.includes(route) && reply),
    });
  });
});

test("a write is noticed and undone, also straight after a try that wrote nothing", async () => {
  const sample = servedRoutes.find(({ route }) => route === cancelOwnBooking)!;
  const tryAs = (role: "guest" | "owner") =>
    stage.trySample(sample, (input) => as(stage, role).sendForText(sample.route, input));
  const written = {
    changed: true,
    lost: expect.arrayContaining([expect.stringMatching(/^own_bookings /)]),
  };
  expect([await tryAs("guest"), await tryAs("owner"), await tryAs("owner")]).toMatchObject([
    { changed: false, lost: [] },
    written,
    written,
  ]);
});

const newDraft = () => keyed({ body: { name: "Twin Farm" } });
const ageReplies = (ms: number) =>
  stage.market.db
    .updateTable("keptReplies")
    .set({ createdAt: after(stage.market.clock.now(), -ms) });

test("taps that arrive together make one record", async () => {
  const input = newDraft();
  const taps = Array.from({ length: 4 }, () => as(stage, "owner").call(createListing, input));
  expect(new Set((await Promise.all(taps)).map(({ id }) => id)).size).toBe(1);
});

test("a key stands for one person's one request, for a day", async () => {
  const input = newDraft();
  const made = [
    await as(stage, "owner").call(createListing, input),
    await as(stage, "guest").call(createListing, input),
    await as(stage, "owner").call(createListing, { ...input, body: { name: "Other Farm" } }),
  ];
  await ageReplies(dayMs + 1).execute();
  await forgetOldReplies(stage.market.deps);
  made.push(await as(stage, "owner").call(createListing, input));
  expect(new Set(made.map(({ id }) => id)).size).toBe(4);
});

test("a refused request is judged afresh", async () => {
  const owner = as(stage, "owner");
  const booking = { ...at(stage.property), body: newOwnBooking(stage) };
  const inTheWay = await owner.call(recordOwnBooking, booking);
  const input = keyed(booking);
  await expect(owner.call(recordOwnBooking, input)).rejects.toMatchObject({ code: "nights_taken" });

  await owner.call(cancelOwnBooking, at(inTheWay.id));
  expect(await owner.call(recordOwnBooking, input)).toMatchObject({ status: "confirmed" });
});

test("a request whose server died before it kept the reply does not act again", async () => {
  const input = newDraft();
  await as(stage, "owner").call(createListing, input);
  await ageReplies(3 * minuteMs)
    .set({ sealedReply: null })
    .execute();

  expect(
    await stage.snapshot.tryOut(() => as(stage, "owner").send(createListing, input)),
  ).toMatchObject({
    status: 409,
    text: expect.stringContaining("outcome_unknown"),
    changed: false,
  });
});
