import { after } from "@amrai/core/dates";
import type { Deps } from "./deps";
import type { Sweep } from "./jobs";

export const sweepRunsMigration = `
  create table sweep_runs (name text primary key, caught_up_at timestamptz not null);
`;

declare module "./database" {
  interface Tables {
    /** When each sweep last began a run that left nothing undone. */
    sweepRuns: { name: string; caughtUpAt: Date };
  }
}

/** A run takes on no more work after this, so that it ends before the next minute's is due. */
const budgetMs = 40_000;

export async function runSweep(deps: Deps, name: string, sweep: Sweep) {
  const { db, clock } = deps;
  const caughtUpAt = clock.now();
  const deadline = after(caughtUpAt, budgetMs);
  let isBehind = false;
  const budget = { isSpent: () => clock.now() >= deadline, leaveWork: () => (isBehind = true) };
  try {
    await sweep({ ...deps, budget });
  } catch (error) {
    budget.leaveWork();
    throw error;
  } finally {
    // A sweep that has never caught up counts its lag from its first run.
    await db
      .insertInto("sweepRuns")
      .values({ name, caughtUpAt })
      .onConflict((clash) =>
        isBehind ? clash.doNothing() : clash.column("name").doUpdateSet({ caughtUpAt }),
      )
      .execute();
  }
}
