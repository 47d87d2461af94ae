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
}
