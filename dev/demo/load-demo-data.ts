import { markAllRead } from "@amrai/core/contract/notifications";
import { addDays, after, dateInIndia, instantAt } from "@amrai/core/dates";
import { maxLiveHolds } from "@amrai/core/lifecycle";
import type { Server } from "@amrai/server/create-server";
import { runDueWork, runJobs } from "../due-work";
import type { StandIns } from "../stand-ins/start-stand-ins";
import { planChanges } from "./changing-plans";
import { planConversations } from "./conversations";
import { planGuestsGroup } from "./guests-group";
import { planGuestsTrips } from "./guests-trips";
import { openListings } from "./open-listings";
import { planOwnersDiary } from "./owners-diary";
import { planOwnersTeam } from "./owners-team";
import { planPastStays } from "./past-stays";
import { signUpEveryone } from "./people";
import { giveReviewerWork } from "./reviewers-work";
import { createStory } from "./story";
import { markedAsUnfinished } from "./unfinished-demo";

const openingDay = -160;

/** Fills a database that has no accounts yet. Call it before the worker starts or the API listens. */
export async function loadDemoData(server: Server, standIns: StandIns) {
  const { db } = server.deps;
  if (await db.selectFrom("users").select("id").limit(1).executeTakeFirst()) return;

  console.log("  Drawing the demo farmhouses. This happens once, and takes about a minute.");
  await markedAsUnfinished(db, () => liveThroughThePast(server, standIns));
}

/** Sets the clock back and lets people use the product, so that every book and ledger agrees. */
async function liveThroughThePast(server: Server, standIns: StandIns) {
  const { clock, razorpay } = standIns;
  const today = dateInIndia(clock.now());
  const aheadOfRealMs = clock.now().getTime() - Date.now();
  const goTo = (day: number) =>
    clock.set(day < 0 ? instantAt(addDays(today, day), "11:00") : after(new Date(), aheadOfRealMs));

  goTo(openingDay);
  const people = await signUpEveryone(server);
  const story = createStory(people, await openListings(people), standIns, today);
  planPastStays(story);
  planGuestsTrips(story);
  planGuestsGroup(story);
  planOwnersDiary(story);
  planChanges(story);
  planOwnersTeam(story);
  planConversations(story);
  void story.on(-1, () => giveReviewerWork(story));
  for (const { call } of [people.guest, people.owner])
    void story.on(-1, () => call(markAllRead, {}));

  for (const [day, events] of [...story.events].sort(([a], [b]) => a - b)) {
    goTo(day);
    await runDueWork(server);
    // One traveller may be in several of a day's events, and can hold only so many stays at once.
    while (events.length > 0)
      await Promise.all(events.splice(0, maxLiveHolds).map((happen) => happen()));
  }
  await runJobs(server);
  // The server has learnt all of this by asking the gateway.
  razorpay.webhooks.waiting = [];
}
