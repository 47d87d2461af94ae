import path from "node:path";

export const dumpFile = path.join(import.meta.dirname, "database.sql");
export const filesFolder = path.join(import.meta.dirname, "files");
/** The moment of the dump, how many rows each table had, and the ids and tokens to read it by. */
export const recordsFile = path.join(import.meta.dirname, "records.json");

/** They open nothing but the stored copy. */
export const storedSettings = {
  SESSION_SECRET: "a session secret for the stored database",
  ENCRYPTION_KEYS: btoa("32 bytes for the stored database"),
};
