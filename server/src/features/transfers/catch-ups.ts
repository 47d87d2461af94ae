import { sql } from "kysely";
import type { Db } from "../../platform/database";
import type { Book } from "./tables";

/** What a start must read: the journal, and Razorpay's books for each kind of transfer. */
const books: Book[] = ["refund", "payout", "journal"];

/** Keeps all money where it is until the books have been read. */
export async function beginCatchUp(db: Db, startedAt: Date) {
  await db
    .insertInto("catchUps")
    .values(books.map((book) => ({ book, startedAt })))
    .execute();
}

/** The starts since which this book has not been read, the earliest first. */
export function openCatchUps(db: Db, book: Book) {
  const open = db.selectFrom("catchUps").where("book", "=", book);
  return open.select(["id", "startedAt"]).orderBy("startedAt").execute();
}

export const isJournalUnread = async (db: Db) => (await openCatchUps(db, "journal")).length > 0;

/** Razorpay's payments are read before its refunds, so the refunds' catch-up stands for both. */
export const paymentsAreUnread = sql<boolean>`exists (select from catch_ups where book = 'refund')`;

export async function endCatchUps(db: Db, ended: { id: number }[]) {
  const ids = ended.map(({ id }) => id);
  if (ids.length > 0) await db.deleteFrom("catchUps").where("id", "in", ids).execute();
}
