import type { Tx } from "./database";
import type { Deps } from "./deps";
import type { Endpoint } from "./http/endpoint";
import type { Job, Sweep } from "./jobs";

export interface Feature {
  routes?: Endpoint[];
  jobs?: Job<never>[];
  /** Timed rules by name. Each runs every minute, in one process at a time. */
  sweeps?: Record<string, Sweep>;
  /** Those that a paying guest waits for. They run in the `confirmations` lane. */
  urgentSweeps?: Record<string, Sweep>;
  /** Runs in every process that starts, before it serves a request or takes a job. */
  onStart?: (deps: Deps) => Promise<void>;
  /** Runs once the API listens, to load what its first requests would otherwise wait for. */
  warmUp?: (deps: Deps) => Promise<unknown>;
  /** Encrypts again, with the newest key, whatever the feature has sealed. */
  reseal?: (deps: Deps) => Promise<void>;
}

/** What a feature holds about a person, for "Download my data" and for deleting an account. */
export interface PersonalData {
  collect: (deps: Deps, userId: string) => Promise<Record<string, unknown>>;
  erase: (tx: Tx, userId: string, deps: Deps) => Promise<void>;
}
