import { problemDeadlines, problemNumber } from "@amrai/core/problems";
import { sql } from "kysely";
import type { InferResult } from "kysely";
import type { Db } from "../../platform/database";
import { notFound } from "../../platform/errors";
import { findBooking } from "../bookings/booking-rows";
import type { BookingKey } from "../bookings/booking-rows";

type Stored = InferResult<ReturnType<typeof selectProblems>>[number];
/** Read as JSON inside another row, its times are text. */
type ProblemRow = {
  [Name in keyof Stored]: Stored[Name] | (Date extends Stored[Name] ? string : never);
};

export const selectProblems = (db: Db) =>
  db
    .selectFrom("problems")
    .select(["problems.id", "serial", "reporterId", "reportedBy", "bookingId", "threadId", "topic"])
    .select(["holdsUntil", "outcome", "refunded", "problems.createdAt", "closedAt"])
    .select(
      sql<boolean>`exists (
        select from threads its where its.id = thread_id and its.answered_at is not null
      )`.as("answered"),
    );

export const presentProblem = (row: ProblemRow) => ({
  ...row,
  ...problemDeadlines(new Date(row.createdAt)),
  number: problemNumber(row.serial),
});

/** Newest first, as staff see them. */
export async function problemsOf(db: Db, bookingId: string) {
  const rows = await selectProblems(db)
    .where("bookingId", "=", bookingId)
    .orderBy("serial", "desc")
    .execute();
  return rows.map(presentProblem);
}

/** Each side sees that the other has reported a problem, and how it ended, but not what was said. */
export async function listProblems(db: Db, userId: string, key: BookingKey) {
  const all = await problemsOf(db, (await findBooking(db, key)).id);
  return {
    items: all.map((each) => (each.reporterId === userId ? each : { ...each, threadId: null })),
  };
}

/** Under what staff's acts on a problem are logged, and whose case it is. */
export async function caseOfProblem(db: Db, id: string) {
  const { reporterId, bookingId } = await selectProblems(db)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("problem"));
  const booking = bookingId === null ? undefined : await findBooking(db, { id: bookingId });
  const concerns = new Set([reporterId, ...(booking ? [booking.guestId, booking.ownerId] : [])]);
  return { subjectId: bookingId ?? id, concerns: [...concerns], booking };
}
