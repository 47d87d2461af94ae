import type { closeProblem as route } from "@amrai/core/contract/problems";
import type { RequestOf } from "@amrai/core/contract/route";
import { instantOf } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import { payoutHeldUntil, problemNumber } from "@amrai/core/problems";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, invalid } from "../../platform/errors";
import { sweepBatch, sweepEach } from "../../platform/jobs";
import { logStaffAction } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { withBooking } from "../bookings/booking-rows";
import type { LockedBooking } from "../bookings/booking-rows";
import { stayFacts } from "../bookings/notice-facts";
import { tell } from "../bookings/notices";
import { refundPart } from "../bookings/refund-by-staff";
import { notify } from "../notifications/notify";
import { wakePayouts } from "../payouts/pursue-payout";
import { announceThread } from "../threads/post-message";
import { complaintClosed, holdExtended, problemClosed } from "./notices";
import { caseOfProblem, selectProblems } from "./read-problems";

type Closure = RequestOf<typeof route>["body"] & Omit<StaffRequest, "reason">;

// Not translated: for staff.
const bearerNames = { owner: "the owner", amrai: "Amrai" };

/** A problem closes once, so its refund can't be given twice. */
// Not translated: for staff.
export function closeProblem(deps: Deps, { id, staffId, outcome, refund }: Closure) {
  const terms = refund
    ? ` with a refund of ${formatRupees(refund.amount)}, borne by ${bearerNames[refund.bearer]}`
    : "";
  const act = {
    id,
    staffId,
    reason: outcome,
    action: (number: string) => `Closed problem ${number}${terms}`,
  };
  return actOnProblem(deps, act, async ({ tx, problem, number, booking, now }) => {
    if (refund && !booking) throw invalid("refund", "This complaint has no booking to refund.");
    await tx
      .updateTable("problems")
      .set({ closedAt: now, holdsUntil: null, outcome, refunded: refund?.amount })
      .where("id", "=", id)
      .execute();
    if (problem.threadId) await announceThread(tx, problem.threadId);

    const type = "problem_closed";
    if (!booking) {
      const link = problem.threadId ? `/messages/${problem.threadId}` : undefined;
      const notice = {
        ...complaintClosed({ number, outcome }),
        type,
        userId: problem.reporterId,
        link,
      };
      return notify(tx, { ...notice, email: "always" }, now);
    }
    if (refund) await refundPart(tx, booking, refund, now);
    await wakePayouts(tx, { id: booking.id }, now);
    const closed = { ...problemClosed({ number, stay: stayFacts(booking, now) }), type };
    await tell(tx, booking, "guest", closed, now);
    if (booking.soldAt) await tell(tx, booking, "owner", closed, now);
  });
}

/** The days count from now, so that a second tap adds nothing. */
// Not translated: for staff.
export function extendHold(deps: Deps, request: StaffRequest) {
  const act = {
    ...request,
    action: (number: string) => `Held the payout longer for problem ${number}`,
  };
  return actOnProblem(deps, act, async ({ tx, problem, number, booking, now }) => {
    if (!problem.holdsUntil || !booking) {
      throw conflict("not_held", "This problem no longer holds a payout.");
    }
    const holdsUntil = payoutHeldUntil(now);
    await tx.updateTable("problems").set({ holdsUntil }).where("id", "=", problem.id).execute();
    const notice = {
      type: "problem_hold_extended",
      to: "see_earnings" as const,
      ...holdExtended({
        number,
        stay: stayFacts(booking, now),
        holdsUntil: instantOf(holdsUntil),
      }),
    };
    await tell(tx, booking, "owner", notice, now);
  });
}

export async function endProblemHolds(deps: Deps) {
  const due = await deps.db
    .selectFrom("problems")
    .select("bookingId as id")
    .where("holdsUntil", "<=", deps.clock.now())
    .limit(sweepBatch)
    .$narrowType<{ id: string }>()
    .execute();
  await sweepEach(deps, due, (booking) =>
    withBooking(deps, booking, async (tx, { id }, now) => {
      await tx
        .updateTable("problems")
        .set({ holdsUntil: null })
        .where("bookingId", "=", id)
        .where("holdsUntil", "<=", now)
        .execute();
      await wakePayouts(tx, { id }, now);
    }),
  );
}

interface OpenProblem {
  tx: Tx;
  problem: Awaited<ReturnType<typeof lockProblem>>;
  number: string;
  booking: LockedBooking | undefined;
  now: Date;
}

/** One logged transaction on an open problem, with its booking locked first if it has one. */
async function actOnProblem(
  deps: Deps,
  { id, action, ...who }: StaffRequest & { action: (number: string) => string },
  work: (open: OpenProblem) => Promise<void>,
) {
  const { booking: found, ...about } = await caseOfProblem(deps.db, id);
  async function act(tx: Tx, booking?: LockedBooking) {
    const problem = await lockProblem(tx, id);
    const [number, now] = [problemNumber(problem.serial), deps.clock.now()];
    await logStaffAction(tx, { ...who, ...about, action: action(number) }, now);
    // Not translated: for staff.
    if (problem.closedAt) throw conflict("closed", "This problem is closed already.");
    await work({ tx, problem, number, booking, now });
  }
  await (found ? withBooking(deps, { id: found.id }, act) : deps.db.transaction().execute(act));
}

const lockProblem = (tx: Tx, id: string) =>
  selectProblems(tx).where("id", "=", id).forUpdate().executeTakeFirstOrThrow();
