import type { ChangeEnding, ChangeStatus } from "@amrai/core/changes";
import type { Paise } from "@amrai/core/money";
import { outlineOf, showChange } from "@amrai/core/show-change";
import { may } from "@amrai/core/team";
import type { TeamRole } from "@amrai/core/team";
import type { LockedBooking } from "../booking-rows";
import type { StoredStay } from "../tables";
import { hasRunOut, readStay } from "./change-rows";
import type { Change } from "./change-rows";

/** A change as it comes inside a booking's row, where its moments are text. */
type ChangeInJson = Pick<
  Change,
  "id" | "proposedBy" | "status" | "reason" | "paymentId" | "isBeingPaid"
> &
  Record<"before" | "after", StoredStay> &
  Record<"expiresAt" | "createdAt", string> &
  Record<"endedAt" | "orderId", string | null> & { asked: Paise | null };

/** A booking's open change and its past ones. One that has run out is past, however late the sweep. */
export function showChanges(booking: LockedBooking, rows: ChangeInJson[], now: Date) {
  const changes = rows.map((row) => ({ ...row, expiresAt: new Date(row.expiresAt) }));
  const open = changes.find((change) => !change.endedAt && !hasRunOut(change, now));
  return {
    change: open ? showOpen(booking, open, now) : null,
    changeOrderId: open?.status === "awaiting_payment" ? open.orderId : null,
    pastChanges: changes
      .filter((change) => change !== open)
      // One that was never paid for was never put to anyone.
      .filter(({ status, orderId, paymentId }) => status === "made" || !orderId || paymentId)
      .map((change) => ({
        ...change,
        status: change.endedAt ? (change.status as ChangeEnding) : "expired",
        before: outlineOf(readStay(change.before)),
        after: outlineOf(readStay(change.after)),
        endedAt: new Date(change.endedAt ?? change.expiresAt),
      })),
  };
}

export const asSeenBy = <Figures>(role: TeamRole, figures: Figures) =>
  may(role, "see_earnings")
    ? figures
    : { ...figures, ownerPayout: undefined, ownerPayoutBefore: undefined, afterGst: undefined };

/** The guest agreed to their own change when they proposed it, and has yet to agree to the owner's. */
function showOpen(
  booking: LockedBooking,
  change: Omit<ChangeInJson, "expiresAt"> & { expiresAt: Date },
  now: Date,
) {
  const changed = readStay(change.after);
  return {
    ...change,
    ...(change.proposedBy === "guest"
      ? showChange(booking, changed, new Date(change.createdAt), change.asked ?? 0)
      : showChange(booking, changed, now)),
    status: change.status as Exclude<ChangeStatus, ChangeEnding>,
    expiresAt: change.isBeingPaid ? null : change.expiresAt,
  };
}
