import { statusNames } from "@amrai/core/lifecycle";
import type { BookingStatus, Party } from "@amrai/core/lifecycle";
import { Pill } from "../../ui/pill";
import type { Tone } from "../../ui/theme";

const statusTones: Record<BookingStatus, Tone> = {
  pending_payment: "warning",
  requested: "info",
  confirmed: "success",
  completed: "neutral",
  rejected: "danger",
  expired: "neutral",
  cancelled_by_guest: "danger",
  cancelled_by_owner: "danger",
  cancelled_by_staff: "danger",
};

const ownNames: Record<Party, Partial<Record<BookingStatus, string>>> = {
  guest: { cancelled_by_guest: "Cancelled by you" },
  owner: { cancelled_by_owner: "Cancelled by you", rejected: "Rejected by you" },
};

/** Without a `reader`, it is worded for staff. */
export function StatusPill({ status, reader }: { status: BookingStatus; reader?: Party }) {
  const ownName = reader && ownNames[reader][status];
  return <Pill label={ownName ?? statusNames[status]} tone={statusTones[status]} />;
}
