import { reckon } from "@amrai/core/bill";
import type { recordComplaint, sendComplaint } from "@amrai/core/contract/problems";
import type { RequestOf } from "@amrai/core/contract/route";
import { dateInIndia, instantOf } from "@amrai/core/dates";
import type { Party } from "@amrai/core/lifecycle";
import { payoutHeldUntil, problemNumber } from "@amrai/core/problems";
import { t, translated } from "@amrai/core/translate";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, invalid } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { lockAccount } from "../accounts/lock-account";
import { accountFor, holderOf, wayAt } from "../accounts/ways";
import { logOnBooking, refuseOwnCase } from "../audit/log-staff-action";
import { withBooking } from "../bookings/booking-rows";
import type { BookingKey, LockedBooking } from "../bookings/booking-rows";
import { stayFacts } from "../bookings/notice-facts";
import { tell } from "../bookings/notices";
import { notify } from "../notifications/notify";
import { isUnsent, lockPayout, ownPayoutOf } from "../payouts/payout-rows";
import { postMessage } from "../threads/post-message";
import { problemRecorded, problemReported } from "./notices";
import { presentProblem, problemsOf, selectProblems } from "./read-problems";

type Report = RequestOf<typeof sendComplaint>["body"] & {
  reporterId: string;
  reportedBy: Party;
  /** The member of staff who took it down for them. */
  staffId?: string;
};

const reporting: RateLimit = translated(() => ({
  name: "problems",
  most: 10,
  minutes: 24 * 60,
  message: t("You have reported many problems today. Add to one of them, or call us."),
}));

export async function complain(deps: Deps, report: Report) {
  await countAgainstLimit(deps, reporting, report.reporterId);
  return deps.db.transaction().execute((tx) => openProblem(tx, report, deps.clock.now()));
}

export async function complainFor(
  deps: Deps,
  staffId: string,
  { address, reference, ...words }: RequestOf<typeof recordComplaint>["body"],
) {
  const { db, clock } = deps;
  if (!reference) {
    return db.transaction().execute(async (tx) => {
      const reporterId = await accountFor(tx, wayAt(address), clock.now());
      await refuseSecondRecord(tx, reporterId, words.topic);
      return openProblem(tx, { ...words, staffId, reporterId, reportedBy: "guest" }, clock.now());
    });
  }
  const reporterId = await holderOf(db, wayAt(address));
  const booking = await db
    .selectFrom("bookings")
    .select(["id", "guestId", "ownerId"])
    .where("reference", "=", reference.toUpperCase())
    .executeTakeFirst();
  if (!booking || !reporterId || ![booking.guestId, booking.ownerId].includes(reporterId)) {
    // Not translated: only staff read it.
    throw invalid("reference", "This email or mobile has no booking with that reference.");
  }
  const reportedBy = reporterId === booking.guestId ? "guest" : "owner";
  return reportProblem(deps, { id: booking.id }, { ...words, staffId, reporterId, reportedBy });
}

/** Two members of staff may read the same email. The caller has locked the reporter's address. */
// Not translated: for staff.
async function refuseSecondRecord(tx: Tx, reporterId: string, topic: Report["topic"]) {
  const open = await selectProblems(tx)
    .where("reporterId", "=", reporterId)
    .where("topic", "=", topic)
    .where("bookingId", "is", null)
    .where("closedAt", "is", null)
    .executeTakeFirst();
  if (!open) return;
  const number = problemNumber(open.serial);
  throw conflict("problem_open", `Their complaint ${number} about this is open. Add to that one.`);
}

export async function reportProblem(deps: Deps, key: BookingKey, report: Report) {
  await countAgainstLimit(deps, reporting, report.reporterId);
  return withBooking(deps, key, async (tx, booking, now) => {
    const open = (await problemsOf(tx, booking.id)).find(
      ({ reporterId, closedAt }) => reporterId === report.reporterId && !closedAt,
    );
    if (open) {
      throw conflict(
        "problem_open",
        t("Your problem {number} is still open. Add to that one.", { number: open.number }),
      );
    }
    const holds = report.reportedBy === "guest" && (await hasPayoutToHold(tx, booking, now));
    const holdsUntil = holds ? payoutHeldUntil(now) : null;
    const problem = await openProblem(tx, { ...report, bookingId: booking.id, holdsUntil }, now);
    if (holdsUntil) {
      const words = problemReported({
        number: problem.number,
        stay: stayFacts(booking, now),
        holdsUntil: instantOf(holdsUntil),
      });
      await tell(tx, booking, "owner", { ...words, type: "problem_reported" }, now);
    }
    return problem;
  });
}

/** Takes the payout's lock, so that it can't be sent between this look and the hold. */
async function hasPayoutToHold(tx: Tx, booking: LockedBooking, now: Date) {
  if (!booking.soldAt || reckon(booking, now).ownerPayout === 0) return false;
  const id = await ownPayoutOf(tx, booking.id);
  const payout = id && (await lockPayout(tx, id));
  return !payout || isUnsent(payout);
}

async function openProblem(
  tx: Tx,
  { text, photoIds, staffId, ...facts }: Report & { bookingId?: string; holdsUntil?: Date | null },
  now: Date,
) {
  const { reporterId: userId, reportedBy: side, bookingId, topic } = facts;
  await lockAccount(tx, userId);
  const { id: threadId } = await tx
    .insertInto("threads")
    .values({ personId: userId })
    .returning("id")
    .executeTakeFirstOrThrow();
  await postMessage(tx, threadId, { id: userId, side }, { text, photoIds }, now);
  await tx
    .insertInto("problems")
    .values({ ...facts, threadId, createdAt: now })
    .execute();
  const problem = presentProblem(
    await selectProblems(tx).where("threadId", "=", threadId).executeTakeFirstOrThrow(),
  );

  if (staffId) {
    // Not translated: the staff's log.
    const act = {
      staffId,
      action: `Recorded complaint ${problem.number}`,
      subjectId: bookingId ?? problem.id,
    };
    await refuseOwnCase(tx, { ...act, concerns: [userId] });
    await logOnBooking(tx, act, now);
  }

  const copy = {
    type: "problem_recorded",
    ...problemRecorded({
      number: problem.number,
      topic,
      text,
      replyBy: instantOf(problem.replyBy),
      resolveBy: instantOf(problem.resolveBy),
      today: dateInIndia(now),
    }),
    link: `/messages/${threadId}`,
  };
  // The law asks that whoever complains gets a copy of what was recorded.
  await notify(tx, { ...copy, userId, bookingId, email: "always" }, now);
  return problem;
}
