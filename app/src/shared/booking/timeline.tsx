import type { Booking } from "@amrai/core/contract/bookings";
import type { BookingStatus, MoveName, Party } from "@amrai/core/lifecycle";
import { orElse } from "@amrai/core/or-else";
import { formatInstant } from "../../ui/dates";
import { Steps } from "../../ui/steps";
import type { Step } from "../../ui/steps";

const moveTitles: Record<MoveName, string> = orElse("Booking updated", {
  payInstant: "Paid and confirmed",
  payRequest: "Paid, and request sent",
  release: "Dates released",
  lapseHold: "Hold ended",
  loseHold: "Hold ended",
  revive: "Payment arrived late",
  accept: "Accepted by the owner",
  reject: "Declined by the owner",
  withdraw: "Request withdrawn",
  lapseRequest: "Request not answered in time",
  staffDecline: "Request closed by Amrai",
  guestCancel: "Cancelled by the guest",
  lapseBalance: "Cancelled for an unpaid balance",
  ownerCancel: "Cancelled by the owner",
  staffCancel: "Cancelled by Amrai's staff",
  complete: "Stay completed",
});

const onCourse: BookingStatus[] = ["pending_payment", "requested", "confirmed", "completed"];

const ownTitles: Record<Party, Partial<Record<MoveName, string>>> = {
  guest: { guestCancel: "Cancelled by you" },
  owner: { accept: "Accepted by you", reject: "Rejected by you", ownerCancel: "Cancelled by you" },
};

interface TimelineProps extends Pick<Booking, "timeline" | "createdAt" | "startsAt" | "endsAt"> {
  /** Without one, it is worded for staff. */
  reader?: Party;
}

/** What has happened to a booking. */
export function Timeline({ timeline, createdAt, startsAt, endsAt, reader }: TimelineProps) {
  const titles = { ...moveTitles, ...(reader && ownTitles[reader]) };
  const steps = timeline.map(({ move, status, reason, at }): Step => ({
    title: titles[move],
    // A stay is recorded as complete at midnight, but people remember when they left.
    detail: [formatInstant(move === "complete" ? endsAt : at), reason].filter(Boolean).join("\n"),
    color: onCourse.includes(status) ? "primary" : "accent",
  }));
  steps.unshift({ title: "Dates held", detail: formatInstant(createdAt) });
  if (timeline.at(-1)?.status === "confirmed") {
    steps.push({ title: "Stay begins", detail: formatInstant(startsAt), isAhead: true });
  }
  return <Steps steps={steps} />;
}
