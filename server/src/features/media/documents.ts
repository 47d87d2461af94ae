import { randomBytes } from "node:crypto";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import type { SealedColumn } from "../../platform/reseal";
import { readPicture } from "./read-picture";
import { removeDocument } from "./remove-files";

type Safe = Pick<Deps, "files" | "vault">;

/** Enough to read the small print on an ID. */
const longestSide = 2400;

/** Checks a photo of a private document, and stores it encrypted. Gives its random key. */
export async function storeDocument(safe: Safe, file: Buffer): Promise<string> {
  const picture = await readPicture(file, longestSide);
  return sealAway(safe, await picture().jpeg({ quality: 88 }).toBuffer());
}

/** The document as a JPEG. The caller decides who may see it. */
export async function readDocument({ files, vault }: Safe, key: string): Promise<Buffer> {
  const sealed = await files.get(key);
  if (!sealed) throw notFound("document");
  return vault.open(sealed);
}

/**
 * Copies each document that a column names under the newest encryption key. Writing over the old
 * one could bring back a document that was being erased.
 */
export async function resealDocuments(deps: Deps, names: SealedColumn) {
  const { db, files, vault, log } = deps;
  const [table, column, key] = [sql.table(names.table), sql.ref(names.column), sql.ref(names.key)];
  const { rows } = await sql<{ id: string; original: string }>`
    select ${key} as id, ${column} as original from ${table} where ${column} is not null
  `.execute(db);
  for (const { id, original } of rows) {
    const sealed = await files.get(original);
    if (!sealed) {
      log.warn({ table: names.table, id }, "A document is missing from the bucket");
      continue;
    }
    const copy = await sealAway(deps, vault.open(sealed));
    await db.transaction().execute(async (tx) => {
      // The owner may have replaced or erased the document while it was being copied.
      const { numAffectedRows } = await sql`
        update ${table} set ${column} = ${copy} where ${key} = ${id} and ${column} = ${original}
      `.execute(tx);
      await removeDocument(tx, numAffectedRows ? original : copy);
    });
  }
}

async function sealAway({ files, vault }: Safe, jpeg: Buffer) {
  const key = `documents/${randomBytes(24).toString("hex")}`;
  await files.put(key, vault.seal(jpeg), "application/octet-stream");
  return key;
}
