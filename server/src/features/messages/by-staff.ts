import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { forbidden, notFound } from "../../platform/errors";
import type { PageQuery } from "../../platform/paging";
import { logStaffAction, refuseOwnCase } from "../audit/log-staff-action";
import { caseOfProblem } from "../problems/read-problems";
import { findThreadId } from "../threads/booking-events";
import { listMessages, lockThread, markRead } from "./read-messages";
import { findThread } from "./read-threads";
import { sendInto } from "./send-message";

/** Staff are a side of a problem's thread. Any other they can only read, from a report or a problem. */
export async function openAsStaff(db: Db, staffId: string, id: string) {
  const thread = await findThread(db, staffId, id);
  const { problem, personId, ownerId, propertyId } = thread ?? {};
  const grounds = problem
    ? await caseOfProblem(db, problem.id)
    : personId &&
      ownerId &&
      propertyId &&
      (await groundsToRead(db, { id, personId, ownerId, propertyId }));
  if (!thread || !grounds) throw notFound("conversation");
  const act = { staffId, subjectId: grounds.subjectId, concerns: grounds.concerns };
  await refuseOwnCase(db, act);
  return {
    ...thread,
    side: "staff" as const,
    blockedBy: null,
    actions: problem && !problem.closedAt ? ["write" as const] : [],
    stayThreadId: (grounds.booking && (await findThreadId(db, grounds.booking))) ?? null,
    act,
  };
}

export async function readAsStaff(deps: Deps, staffId: string, id: string, query: PageQuery) {
  const { db, clock } = deps;
  const thread = await openAsStaff(db, staffId, id);
  // Their own conversation loads again with every message, so only its first opening is logged.
  const isLogged = thread.problem && thread.hasOpened;
  const action = thread.problem
    ? `Opened problem ${thread.problem.number}`
    : "Read the messages between a guest and a host";
  if (!isLogged) await logStaffAction(db, { ...thread.act, action }, clock.now());
  if (thread.problem && !thread.hasOpened) await markRead(deps, thread, staffId, 0);
  return listMessages(deps, thread, staffId, query);
}

export function answerAsStaff(
  deps: Deps,
  staffId: string,
  id: string,
  draft: Parameters<typeof sendInto>[2],
) {
  return sendInto(deps, staffId, draft, async (tx) => {
    await lockThread(tx, id);
    const thread = await openAsStaff(tx, staffId, id);
    if (!thread.problem) throw forbidden("Staff can't write between a guest and a host.");
    return thread;
  });
}

async function groundsToRead(
  db: Db,
  thread: Record<"id" | "personId" | "ownerId" | "propertyId", string>,
) {
  const { id, personId: guestId, ownerId, propertyId } = thread;
  const reports = db.selectFrom("reports").select("id").where("threadId", "=", id);
  const troubledBookings = db
    .selectFrom("problems")
    .innerJoin("bookings", "bookings.id", "problems.bookingId")
    .select("bookings.id")
    .where((eb) => eb.and({ guestId, propertyId }));
  const open = await reports
    .where("closedAt", "is", null)
    .unionAll(troubledBookings.where("closedAt", "is", null))
    .executeTakeFirst();
  return open && { subjectId: open.id, concerns: [guestId, ownerId], booking: undefined };
}
