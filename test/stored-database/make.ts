import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { cp, writeFile } from "node:fs/promises";
import path from "node:path";
import { sql } from "kysely";
import { sampleCompany } from "../../dev/demo/company";
import { openingDay } from "../furnished/details";
import { furnish } from "../furnished/furnish";
import { leaveWorkUnfinished } from "../furnished/unfinished-work";
import { startFeedSite } from "../support/feeds";
import { startMarketplace } from "../support/start-marketplace";
import { countRows } from "./inspect-database";
import { dumpFile, filesFolder, recordsFile, storedSettings } from "./stored-copy";

// Stores a release's database, using pg_dump. A stored one never changes, so each has its own folder.
const [folder] = process.argv.slice(2);
if (!folder || existsSync(folder)) {
  throw new Error("Name a new folder: npm run store-database -- test/stored-database-3");
}
const namedLike = (first: string) => path.join(folder, path.basename(first));

const market = await startMarketplace({
  now: openingDay,
  frozen: true,
  settings: { ...storedSettings, ...sampleCompany },
});
const site = await startFeedSite();
try {
  const records = await furnish(market, site);
  await leaveWorkUnfinished(market, records);
  const rows = await countRows(market.env.DATABASE_URL);
  const empty = Object.keys(rows).filter((table) => rows[table] === 0);
  if (empty.length > 0) throw new Error(`test/furnished leaves ${empty.join(", ")} empty.`);

  // The queue follows the real clock, and its jobs must be due wherever the copy is opened.
  await sql`
    select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), 'epoch')
  `.execute(market.db);
  const stored = { now: market.clock.now(), rows, records };
  await cp(market.filesFolder, namedLike(filesFolder), { recursive: true });
  await writeFile(namedLike(recordsFile), `${JSON.stringify(stored, null, 2)}\n`);
  await writeFile(namedLike(dumpFile), plainDump(market.env.DATABASE_URL));
} finally {
  site.close();
  await market.close();
}

/** Without comments, psql's own commands, or the timeouts that only some versions know. */
function plainDump(databaseUrl: string) {
  const options = ["--rows-per-insert=100", "--no-owner", "--no-privileges", "--no-comments"];
  const dump = execFileSync("pg_dump", [...options, databaseUrl], { encoding: "utf8" });
  return dump.replace(/^(--.*|\\(un)?restrict .*|SET \w+_timeout = 0;)?\n/gm, "");
}
