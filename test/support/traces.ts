import { readFile } from "node:fs/promises";
import path from "node:path";
import { filesIn } from "@amrai/server/web/files-in";
import { sql } from "kysely";
import type { Marketplace } from "./start-marketplace";

/** Where each text can still be found, as "place: text". Whatever is encrypted is opened first. */
export async function findTraces(market: Marketplace, texts: string[]) {
  const places = [...(await readTables(market)), ...(await readFiles(market))];
  return places.flatMap(({ place, values }) => {
    const contents = values.map((value) => legible(market, value).toLowerCase()).join("\n");
    const found = texts.filter((text) => contents.includes(text.toLowerCase()));
    return found.map((text) => `${place}: ${text}`);
  });
}

export const storedFiles = async ({ filesFolder }: Marketplace) =>
  (await filesIn(filesFolder)).sort();

/** From the catalogue, so that the job queue's tables and any added later are read too. */
async function readTables({ db }: Marketplace) {
  const { rows: tables } = await sql<{ place: string }>`
    select format('%I.%I', schemaname, tablename)::regclass::text as place from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(db);
  return Promise.all(
    tables.map(async ({ place }) => {
      const { rows } = await sql<object>`select * from ${sql.raw(place)}`.execute(db);
      return { place, values: rows.flatMap(Object.values) };
    }),
  );
}

async function readFiles(market: Marketplace) {
  const files = await storedFiles(market);
  return Promise.all(
    files.map(async (place) => ({
      place,
      values: [place, await readFile(path.join(market.filesFolder, place))],
    })),
  );
}

function legible({ deps }: Marketplace, value: unknown) {
  if (!Buffer.isBuffer(value)) return JSON.stringify(value);
  try {
    return deps.vault.open(value).toString();
  } catch {
    return value.toString();
  }
}
