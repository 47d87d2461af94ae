import { entryKinds } from "@amrai/core/ledger";
import type { Account, EntryKind } from "@amrai/core/ledger";
import type { Paise } from "@amrai/core/money";
import { sql } from "kysely";
import type { Db, Tx } from "../../platform/database";
import { insertRow } from "../../platform/statement";

interface Entry {
  kind: EntryKind;
  amount: Paise;
  bookingId: string | null;
  ownerId?: string;
  sourceId?: string;
  bankReference?: string | null;
  /** Only a correction or a payment of tax names its own accounts. */
  debit?: Account;
  credit?: Account;
}

/** Written in the transaction that moves the money. A correction is another entry. */
export async function postEntry(tx: Tx, entry: Entry, now: Date) {
  if (entry.amount !== 0) await insertRow(tx, "ledgerEntries", rowOf(entry, now));
}

type Reversible<Kind = EntryKind> = Kind extends `${infer Forward extends EntryKind}_returned`
  ? Forward
  : never;

/** An amount below zero is posted the other way round. */
export function postChange(tx: Tx, entry: Entry & { kind: Reversible }, now: Date) {
  const kind = entry.amount < 0 ? (`${entry.kind}_returned` as const) : entry.kind;
  return postEntry(tx, { ...entry, kind, amount: Math.abs(entry.amount) }, now);
}

/** Posts whatever brings a booking's entries of one kind, less those returned, to a total. */
export async function postUpTo(
  tx: Tx,
  total: Paise,
  entry: Omit<Entry, "amount"> & { kind: Reversible; bookingId: string },
  now: Date,
) {
  const { kind, bookingId } = entry;
  const { net } = await tx
    .selectFrom("ledgerEntries")
    .select(sql<Paise | null>`sum(case kind when ${kind} then amount else -amount end)`.as("net"))
    .where("bookingId", "=", bookingId)
    .where("kind", "in", [kind, `${kind}_returned`])
    .executeTakeFirstOrThrow();
  await postChange(tx, { ...entry, amount: total - (net ?? 0) }, now);
}

/** For what we may hear of again and again. False if its source had already posted it. */
export async function postOnce(db: Db, entry: Entry & { sourceId: string }, at: Date) {
  if (entry.amount === 0) return false;
  const posted = db
    .insertInto("ledgerEntries")
    .values(rowOf(entry, at))
    .onConflict((clash) => clash.doNothing());
  return (await posted.returning("id").execute()).length > 0;
}

function rowOf(entry: Entry, postedAt: Date) {
  const { debit, credit } = entryKinds[entry.kind];
  return { debit, credit, ...entry, postedAt };
}
