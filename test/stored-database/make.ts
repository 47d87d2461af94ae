import { execFileSync } from "node:child_process";
import { cp, rm, writeFile } from "node:fs/promises";
import { sql } from "kysely";
import { sampleCompany } from "../../dev/demo/company";
import { openingDay } from "../furnished/details";
import { furnish } from "../furnished/furnish";
import { startFeedSite } from "../support/feeds";
import { startMarketplace } from "../support/start-marketplace";
import { countRows } from "./inspect-database";
import { dumpFile, filesFolder, recordsFile, storedSettings } from "./stored-copy";

// Replaces the stored copy, using pg_dump. The copy stands for the oldest database in use, so a new
// migration is no reason to run this.
const market = await startMarketplace({
  now: openingDay,
  frozen: true,
  settings: { ...storedSettings, ...sampleCompany },
});
const site = await startFeedSite();
try {
  const records = await furnish(market, site);
  const rows = await countRows(market.env.DATABASE_URL);
  const empty = Object.keys(rows).filter((table) => rows[table] === 0);
  if (empty.length > 0) throw new Error(`test/furnished leaves ${empty.join(", ")} empty.`);

  // The queue follows the real clock, and its jobs must be due wherever the copy is opened.
  await sql`
    select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), 'epoch')
  `.execute(market.db);
  const stored = { now: market.clock.now(), rows, records };
  await writeFile(recordsFile, `${JSON.stringify(stored, null, 2)}\n`);
  await writeFile(dumpFile, plainDump(market.env.DATABASE_URL));
  await rm(filesFolder, { recursive: true, force: true });
  await cp(market.filesFolder, filesFolder, { recursive: true });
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
