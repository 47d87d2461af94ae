import { migrations } from "@amrai/server/migrations";
import { createLog } from "@amrai/server/platform/log";
import { migrate } from "@amrai/server/platform/migrate";
import { createScratchDatabase } from "./database";

/** Migrates one database for a whole run, since copying it is far quicker than migrating another. */
export default async function makeTemplate() {
  const { name, url, drop } = await createScratchDatabase();
  await migrate(url, migrations, createLog("silent"));
  process.env.TEST_TEMPLATE_DATABASE = name;
  return drop;
}
