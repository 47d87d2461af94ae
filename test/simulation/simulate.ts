import { Refusal } from "@amrai/server/platform/errors";
import { createLog } from "@amrai/server/platform/log";
import { GatewayUnavailable } from "@amrai/server/ports/gateway";
import { sampleCompany } from "../../dev/demo/company";
import { startMarketplace } from "../support/start-marketplace";
import { actAtRandom } from "./actions/choose";
import { mendSomething } from "./actions/faults";
import { restoreDump, takeDump } from "./actions/restore";
import { decideAllLosses } from "./actions/staff";
import { Auditor } from "./auditor";
import { Background } from "./background";
import { controls } from "./controls";
import type { Safeguard } from "./controls";
import { day, hour } from "./model/arithmetic";
import { World } from "./world";

export interface Plan {
  seed: number;
  steps: number;
  without?: Safeguard;
}

/** Long enough for the last late payment, daily retry and reconciliation, and for each to end. */
const calmWaits = [day, 4 * day, day, day].flatMap((wait) => [wait, hour]);

/** One seeded run on a database of its own. It ends at the first broken promise, as `failure`. */
export async function simulate({ seed, steps, without }: Plan) {
  const errors: unknown[] = [];
  const market = await startMarketplace({
    seed,
    now: "2027-03-01T09:00:00+05:30",
    frozen: true,
    // On the smallest pool a sweep takes its rows one by one.
    settings: { ...sampleCompany, DATABASE_POOL_SIZE: "4" },
    log: Object.assign(createLog("silent"), {
      error: ({ err }: any) => void (isOutage(err) || errors.push(err)),
    }),
  });
  const world = new World(market, seed);
  const { model, tally } = world;
  const { faults, webhooks } = market.razorpay;
  const auditor = new Auditor(market, model);
  const background = new Background(world);
  const trace: string[] = [];

  async function step(wait: number, act: () => Promise<string> | string) {
    world.now += wait;
    const toLose = [...faults.loseReplies];
    const { restores } = world;
    trace.push(`${market.clock.now().toISOString()} ${await act()}`);
    if (world.restores > restores) await auditor.followRestore();
    const hadTrouble = faults.down || faults.loseReplies.size > 0;
    const swept = await background.catchUp();
    if (errors.length > 0) throw errors[0];

    const { moves, entries, changesMade } = await auditor.audit({
      swept,
      hadTrouble,
    });
    tally.add("move: a change made", changesMade);
    const labelOf = (id: string | null) => model.bookingsById.get(id!)?.label ?? "unmatched";
    // An import ends its clashing holds in the order of their random ids.
    moves.sort((a, b) => labelOf(a.booking).localeCompare(labelOf(b.booking)));
    for (const { booking, move } of moves) {
      tally.add(`move: ${move}`);
      trace.push(`  ${labelOf(booking)} ${move}`);
    }
    for (const { booking, kind, amount } of entries) {
      tally.add(`ledger: ${kind}`);
      trace.push(`  ${labelOf(booking)} ${kind} ${amount}`);
    }
    for (const call of toLose) {
      if (!faults.loseReplies.has(call)) tally.add(`fault: a reply lost after ${call}`);
    }
  }

  async function closeBooksInCalm() {
    for (const wait of calmWaits) await step(wait, () => decideAllLosses(world));
    while (await isMoneyMoving(world)) await step(6 * hour, () => "calm");
    return auditor.closeBooks(world.staff);
  }

  try {
    webhooks.held = true;
    await world.populate({ guests: 6, owners: 2 });
    if (without) await controls[without](market);
    for (let count = 0; count < steps; count++) await step(1000, () => actAtRandom(world));

    mendSomething(world, 1);
    faults.loseReplies.clear();
    faults.hangRequests.clear();
    // Most payouts leave in the calm, so every run ends by losing it and living it again.
    await takeDump(world);
    await closeBooksInCalm();
    await step(0, async () => `restoreDump ${await restoreDump(world)}`);
    for (const [place, paise] of Object.entries(await closeBooksInCalm())) {
      tally.add(`paise: ${place}`, paise);
    }
    countFailures(world);
    return { trace, tally };
  } catch (failure) {
    return { trace, tally, failure };
  } finally {
    await world.dump?.close();
    await market.close();
  }
}

/** The only errors that the server may log here are those that an outage explains. */
const isOutage = (error: unknown) =>
  error instanceof GatewayUnavailable || (error instanceof Refusal && error.status === 503);

/**
 * Stays go on completing in the calm, and balances lapsing. A payout or a refund older than a day
 * is stuck, and is not waited for.
 */
function isMoneyMoving({ market: { db }, now }: World) {
  const recent = (transfers: "payouts" | "refunds") =>
    db
      .selectFrom(transfers)
      .select("id")
      .where("createdAt", ">", new Date(now - day));
  return recent("payouts")
    .where("status", "in", ["scheduled", "processing"])
    .unionAll(recent("refunds").where("status", "=", "pending"))
    .executeTakeFirst();
}

function countFailures({ market, tally }: World) {
  const { refunds, payouts } = market.razorpay.books;
  for (const { entity, status } of [...refunds.values(), ...payouts.values()]) {
    if (status === "failed") tally.add(`fault: a ${entity} failed at the bank`);
  }
}
