import { randomUUID } from "node:crypto";
import { hourMs } from "@amrai/core/dates";
import type { Db, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { enqueue } from "../../platform/jobs";
import type { Job } from "../../platform/jobs";
import type { JournalEntry } from "./tables";

const folder = "journal/";

/** The entry is copied to the file store, which outlives a restore of the database. */
export async function writeInJournal(tx: Tx, entry: JournalEntry, now: Date) {
  const key = `${folder}${now.getTime()}-${randomUUID()}.json`;
  await tx
    .insertInto("journal")
    .values({ key, entry: JSON.stringify(entry) })
    .execute();
  await enqueue(tx, copyJournalEntry, { key, entry });
}

export const copyJournalEntry: Job<{ key: string; entry: JournalEntry }> = {
  name: "copy-journal-entry",
  priority: "first",
  run: ({ files }, { key, entry }) =>
    files.put(key, Buffer.from(JSON.stringify(entry)), "application/json"),
};

/** Takes in the entries that only the file store has. After an ordinary start there are none. */
export async function recoverJournal({ db, files }: Deps, startedAt: Date) {
  const keys = db.selectFrom("journal").select("key");
  const newest = await keys
    .where("key", "<", `${folder}${startedAt.getTime()}`)
    .orderBy("key", "desc")
    .limit(1)
    .executeTakeFirst();
  // Entries don't commit in the order of their keys, so a dump can lack one from before its newest.
  const from = `${folder}${newest ? parseInt(newest.key.slice(folder.length)) - hourMs : ""}`;

  const copied = await files.list(folder, from);
  const known = new Set((await keys.where("key", ">", from).execute()).map(({ key }) => key));
  for (const key of copied.filter((each) => !known.has(each))) {
    const copy = await files.get(key);
    if (!copy) continue;
    await db
      .insertInto("journal")
      .values({ key, entry: copy.toString(), wasLost: true })
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
}

/** All the entries of one kind that a restore has ever lost. */
export async function lostEntries<Kind extends JournalEntry["kind"]>(db: Db, kind: Kind) {
  const lost = await db
    .selectFrom("journal")
    .select("entry")
    .where("wasLost", "=", (eb) => eb.lit(true))
    .execute();
  return lost
    .map(({ entry }) => entry)
    .filter((entry): entry is Extract<JournalEntry, { kind: Kind }> => entry.kind === kind);
}
