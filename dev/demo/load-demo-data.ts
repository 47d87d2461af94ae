import { after, dayMs } from "@amrai/core/dates";
import type { Server } from "@amrai/server/create-server";
import type { StandIns } from "../stand-ins/start-stand-ins";
import { planGuestsGroup } from "./guests-group";
import { planGuestsTrips } from "./guests-trips";
import { fillReviewQueue, openListings } from "./open-listings";
import { planOwnersDiary } from "./owners-diary";
import { planPastStays } from "./past-stays";
import { signUpEveryone } from "./people";
import { createStory } from "./story";
import { markedAsUnfinished } from "./unfinished-demo";

const openingDay = -160;

/** Fills a database that has no accounts yet. Call it before the worker starts or the API listens. */
export async function loadDemoData(server: Server, standIns: StandIns) {
  const { db } = server.deps;
  if (await db.selectFrom("users").select("id").limit(1).executeTakeFirst()) return;

  console.log("  Drawing the demo farmhouses. This happens once, and takes about half a minute.");
  await markedAsUnfinished(db, () => liveThroughThePast(server, standIns));
}

/** Sets the clock back and lets people use the product, so that every book and ledger agrees. */
async function liveThroughThePast(server: Server, standIns: StandIns) {
  const { clock, razorpay } = standIns;
  const present = clock.now();
  const startedAt = performance.now();
  const goTo = (day: number) =>
    clock.set(after(present, day * dayMs + performance.now() - startedAt));

  goTo(openingDay);
  const people = await signUpEveryone(server);
  const story = createStory(people, await openListings(people), standIns, present);
  planPastStays(story);
  planGuestsTrips(story);
  planGuestsGroup(story);
  planOwnersDiary(story);
  void story.on(-1, () => fillReviewQueue(people));

  for (const [day, events] of [...story.events].sort(([a], [b]) => a - b)) {
    goTo(day);
    await server.runDueWork();
    for (const happen of events) await happen();
  }
  await server.runJobs();
  // The server has learnt all of this by asking the gateway.
  razorpay.webhooks.waiting = [];
}
