import { sql } from "kysely";
import type { Expression } from "kysely";
import type { Db } from "../../../platform/database";
import { statement } from "../../../platform/statement";
import { sharedRead } from "../shared-read";

/** Which transactions a catalogue has seen. Their numbers compare only within one run of PostgreSQL. */
export interface Version {
  snapshot: string | null;
  serverStart: number | null;
}

/** Never found outdated. */
export const noVersion: Version = { snapshot: null, serverStart: null };

export const versionTypes = { snapshot: "pg_snapshot", serverStart: "float8" };

type VersionArg = (name: keyof Version) => Expression<unknown>;

const serverStart = sql`date_part('epoch', pg_postmaster_start_time())`;

/** Whether a listing has changed since a version, to ask inside any statement. */
export const isOutdated = (arg: VersionArg) => sql<boolean | null>`
  ${serverStart} <> ${arg("serverStart")}
  or (select true ${changesSince(arg)} order by changed_in desc limit 1)`;

export const askIfOutdated = sharedRead<Version>(versionTypes)((db, arg) =>
  db.selectNoFrom(isOutdated(arg).as("outdated")),
);

/** The present version, and the listings changed since an earlier one: null if that can't be told. */
export async function readChanges(db: Db, since: Version) {
  const [row] = await selectChanges(db, since);
  if (!row) throw new Error("A select without a table gave no row.");
  const { ids, ...version } = row;
  return { version, ids: version.serverStart === since.serverStart ? ids : null };
}

// The upper bound leaves out numbers that a restored backup brought from another server.
const changesSince = (arg: VersionArg) => sql`
  from listing_changes
  where changed_in >= pg_snapshot_xmin(${arg("snapshot")})
    and changed_in < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(changed_in, ${arg("snapshot")})`;

const selectChanges = statement<Version>()(
  (_, arg) => sql<Version & { ids: string[] }>`
    select pg_current_snapshot()::text as snapshot, ${serverStart} as server_start,
           to_json(array(select property_id ${changesSince(arg)})) as ids`,
);
