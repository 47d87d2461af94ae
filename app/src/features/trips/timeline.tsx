import type { Booking } from "@amrai/core/contract/bookings";
import type { BookingStatus, MoveName } from "@amrai/core/lifecycle";
import { formatInstant } from "@amrai/core/wording";
import { Steps } from "./steps";
import type { Step } from "./steps";

const moveTitles: Record<MoveName, string> = {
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
  ownerCancel: "Cancelled by the owner",
  staffCancel: "Cancelled by Amrai's staff",
  complete: "Stay completed",
};

const onCourse: BookingStatus[] = ["pending_payment", "requested", "confirmed", "completed"];

const guestsTitles = { ...moveTitles, guestCancel: "Cancelled by you" };

interface TimelineProps extends Partial<Pick<Booking, "createdAt" | "startsAt">> {
  timeline: Booking["timeline"];
  forGuest?: boolean;
}

/** What has happened to a booking, in words that suit its guest, its owner and staff. */
export function Timeline({ timeline, createdAt, startsAt, forGuest }: TimelineProps) {
  const steps = timeline.map(({ move, status, reason, at }): Step => ({
    title: (forGuest ? guestsTitles : moveTitles)[move],
    detail: [formatInstant(at), reason].filter(Boolean).join("\n"),
    color: onCourse.includes(status) ? "primary" : "accent",
  }));
  if (createdAt) steps.unshift({ title: "Dates held", detail: formatInstant(createdAt) });
  if (startsAt && timeline.at(-1)?.status === "confirmed") {
    steps.push({ title: "Stay begins", detail: formatInstant(startsAt), isAhead: true });
  }
  return <Steps steps={steps} />;
}
