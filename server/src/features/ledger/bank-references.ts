import type { Paise } from "@amrai/core/money";
import { sql } from "kysely";
import type { Tx } from "../../platform/database";
import { Refusal } from "../../platform/errors";
import { writeInJournal } from "../journal/journal";

const plain = (reference: unknown) => sql`upper(translate(${reference}, ' -/', ''))`;

/** Compares a row's `bank_reference` as people type them: in either case, with or without gaps. */
export const isBankReference = (typed: string) =>
  sql<boolean>`bank_reference is not null and ${plain(sql`bank_reference`)} = ${plain(typed)}`;

interface BankEntry {
  bankReference: string;
  amount: Paise;
  bookingId: string | null;
}

/**
 * One line of the bank's statement proves one entry, so a reference is taken only once. Razorpay
 * knows nothing of such money, so it also goes in the journal.
 */
export async function claimBankReference(tx: Tx, entry: BankEntry, now: Date) {
  const { bankReference: reference, amount, bookingId } = entry;
  await sql`select pg_advisory_xact_lock(hashtext(${plain(reference)}))`.execute(tx);
  const used = await tx
    .selectFrom("ledgerEntries")
    .leftJoin("bookings", "bookings.id", "ledgerEntries.bookingId")
    .select("bookings.reference")
    .where(isBankReference(reference))
    .executeTakeFirst();
  if (!used)
    return writeInJournal(tx, { kind: "bank_entry", id: reference, amount, bookingId }, now);
  const where = used.reference ? `for booking ${used.reference}` : "in the ledger";
  const message = `This bank reference is already recorded ${where}.`;
  throw new Refusal(409, "reference_used", message, { bankReference: message });
}
