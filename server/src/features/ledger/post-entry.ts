import { entryKinds } from "@amrai/core/ledger";
import type { EntryKind } from "@amrai/core/ledger";
import type { Paise } from "@amrai/core/money";
import type { Db, Tx } from "../../platform/database";

interface Entry {
  kind: EntryKind;
  amount: Paise;
  bookingId: string | null;
  ownerId?: string;
  sourceId?: string;
}

/** Written in the transaction that moves the money. A correction is another entry. */
export async function postEntry(tx: Tx, entry: Entry, now: Date) {
  if (entry.amount === 0) return;
  const { debit, credit } = entryKinds[entry.kind];
  await tx
    .insertInto("ledgerEntries")
    .values({ ...entry, debit, credit, postedAt: now })
    .execute();
}

export async function kindsPosted(db: Db, sourceId: string): Promise<EntryKind[]> {
  const entries = db.selectFrom("ledgerEntries").select("kind").where("sourceId", "=", sourceId);
  return (await entries.execute()).map(({ kind }) => kind);
}
