import { randomBytes } from "node:crypto";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { readPicture } from "./read-picture";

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
 * Copies a document under the newest encryption key, and gives the copy's key. Writing over the
 * old one could bring back a document that was being erased. Null if the file is missing.
 */
export async function resealDocument(safe: Safe, key: string): Promise<string | null> {
  const sealed = await safe.files.get(key);
  return sealed && sealAway(safe, safe.vault.open(sealed));
}

async function sealAway({ files, vault }: Safe, jpeg: Buffer) {
  const key = `documents/${randomBytes(24).toString("hex")}`;
  await files.put(key, vault.seal(jpeg), "application/octet-stream");
  return key;
}
