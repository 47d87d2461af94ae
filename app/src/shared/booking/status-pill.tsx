import { statusNames } from "@amrai/core/lifecycle";
import type { BookingStatus, MoveName, Party } from "@amrai/core/lifecycle";
import { t, translated } from "@amrai/core/translate";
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

const ownNames: Record<Party, Partial<Record<BookingStatus, string>>> = translated(() => ({
  // The timeline says whether it was the guest, or their unpaid balance.
  guest: { cancelled_by_guest: t("Cancelled") },
  // The timeline says which member of the team it was.
  owner: { cancelled_by_owner: t("Cancelled by host") },
}));

interface StatusPillProps {
  status: BookingStatus;
  /** Without one, it is worded for staff. */
  reader?: Party;
  /** The move that led to it, where that is known. */
  move?: MoveName;
}

export function StatusPill({ status, reader, move }: StatusPillProps) {
  if (move === "lapseBalance") return <Pill label={t("Cancelled, unpaid")} tone="danger" />;
  const ownName = reader && ownNames[reader][status];
  return <Pill label={ownName ?? statusNames[status]} tone={statusTones[status]} />;
}
