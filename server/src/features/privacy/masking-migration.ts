import { maskContacts } from "@amrai/core/mask-contacts";
import { sql } from "kysely";
import type { Kysely } from "kysely";

type Words = string | { name: string }[];

const columns = [
  ["users", "name"],
  ["reviews", "guest_name"],
  ["reviews", "text"],
  ["reviews", "reply"],
  ["properties", "slots"],
  ["properties", "add_ons"],
] as const;

const stored = (words: Words) => (typeof words === "string" ? words : JSON.stringify(words));

const masked = (words: Words): Words =>
  typeof words === "string"
    ? maskContacts(words)
    : words.map((item) => ({ ...item, name: maskContacts(item.name) }));

/** The first release stored these words as they were typed, with any contact details in them. */
export async function maskingMigration(db: Kysely<unknown>) {
  for (const [tableName, columnName] of columns) {
    const [table, column] = [sql.table(tableName), sql.ref(columnName)];
    const { rows } = await sql<{ id: string; words: Words }>`
      select id, ${column} as words from ${table} where ${column} is not null`.execute(db);
    for (const { id, words } of rows) {
      const wanted = stored(masked(words));
      if (wanted === stored(words)) continue;
      await sql`update ${table} set ${column} = ${wanted} where id = ${id}`.execute(db);
    }
  }
}
