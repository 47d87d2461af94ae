import type { Services } from "../ports/services";
import type { Db } from "./database";
import type { Log } from "./log";
import type { Settings } from "./settings";
import type { Vault } from "./vault";

/** Everything that a use case is handed. */
export interface Deps extends Services {
  db: Db;
  settings: Settings;
  log: Log;
  vault: Vault;
  /** Only within a run of a sweep. `sweepEach` keeps to it, and so must any other long loop. */
  budget?: SweepBudget;
}

interface SweepBudget {
  isSpent(): boolean;
  /** Says that something due is left for the next run, so that the sweep's lag keeps growing. */
  leaveWork(): void;
}
