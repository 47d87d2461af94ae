import { entryKinds } from "@amrai/core/ledger";
import type { Account, EntryKind } from "@amrai/core/ledger";
import type { Paise } from "@amrai/core/money";
import type { Db, Tx } from "../../platform/database";

interface Entry {
  kind: EntryKind;
  amount: Paise;
  bookingId: string | null;
  ownerId?: string;
  sourceId?: string;
  bankReference?: string | null;
  /** Only a correction names its own accounts. */
  debit?: Account;
  credit?: Account;
}

/** Written in the transaction that moves the money. A correction is another entry. */
export async function postEntry(tx: Tx, entry: Entry, now: Date) {
  if (entry.amount !== 0) await insertEntry(tx, entry, now).execute();
}

/** For what we may hear of again and again. False if its source had already posted it. */
export async function postOnce(db: Db, entry: Entry & { sourceId: string }, at: Date) {
  if (entry.amount === 0) return false;
  const posted = insertEntry(db, entry, at).onConflict((clash) => clash.doNothing());
  return (await posted.returning("id").execute()).length > 0;
}

function insertEntry(db: Db, entry: Entry, postedAt: Date) {
  const { debit, credit } = entryKinds[entry.kind];
  return db.insertInto("ledgerEntries").values({ debit, credit, ...entry, postedAt });
}
