import { statusNames } from "@amrai/core/lifecycle";
import type { BookingStatus } from "@amrai/core/lifecycle";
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

const guestsNames = { ...statusNames, cancelled_by_guest: "Cancelled by you" };

export function StatusPill({ status, forGuest }: { status: BookingStatus; forGuest?: boolean }) {
  return <Pill label={(forGuest ? guestsNames : statusNames)[status]} tone={statusTones[status]} />;
}
