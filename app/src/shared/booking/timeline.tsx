import type { PastChange } from "@amrai/core/contract/changes";
import type { Actor, HostBooking } from "@amrai/core/contract/earnings";
import type { BookingStatus, MoveName, Party } from "@amrai/core/lifecycle";
import { formatRupees } from "@amrai/core/money";
import { orElse } from "@amrai/core/or-else";
import { whatChanges } from "@amrai/core/show-change";
import { serverToday } from "../../api/server-clock";
import { useUser } from "../../api/session";
import { formatInstant } from "../../ui/dates";
import { Steps } from "../../ui/steps";
import type { Step } from "../../ui/steps";
import { tickNames } from "./tick-names";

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

const changeTitles: Record<PastChange["status"], string> = orElse("A change was not made", {
  made: "Booking changed",
  rejected: "A change was declined",
  withdrawn: "A change was withdrawn",
  expired: "A change was not answered in time",
  dropped: "A change could not be made",
});

const onCourse: BookingStatus[] = ["pending_payment", "requested", "confirmed", "completed"];

const ownTitles: Record<Party, Partial<Record<MoveName, string>>> = {
  guest: { guestCancel: "Cancelled by you" },
  owner: { accept: "Accepted by you", reject: "Rejected by you", ownerCancel: "Cancelled by you" },
};

const titlesBy = (name: string): Partial<Record<MoveName, string>> => ({
  accept: `Accepted by ${name}`,
  reject: `Rejected by ${name}`,
  ownerCancel: `Cancelled by ${name}`,
});

interface TimelineProps extends Pick<
  HostBooking,
  "timeline" | "ticks" | "pastChanges" | "createdAt" | "startsAt" | "endsAt"
> {
  /** Without one, it is worded for staff. */
  reader?: Party;
}

/** What has happened to a booking. */
export function Timeline(props: TimelineProps) {
  const { timeline, pastChanges = [], ticks = [], createdAt, startsAt, endsAt, reader } = props;
  const readerId = useUser()?.id;
  const titles = { ...moveTitles, ...(reader && ownTitles[reader]) };
  const steps = timeline.map(({ move, status, reason, actor, at }): Step => ({
    title: (actor && actor.id !== readerId && titlesBy(actor.name)[move]) || titles[move],
    // A stay is recorded as complete at midnight, but people remember when they left.
    detail: [formatInstant(move === "complete" ? endsAt : at), reason].filter(Boolean).join("\n"),
    color: onCourse.includes(status) ? "primary" : "accent",
  }));
  // Changes and ticks happen only while a booking is confirmed.
  const confirmedAt = timeline.findIndex(({ status }) => status === "confirmed");
  steps.splice(confirmedAt + 1, 0, ...pastChanges.map(stepOfChange), ...ticks.map(stepOfTick));
  steps.unshift({ title: "Dates held", detail: formatInstant(createdAt) });
  if (timeline.at(-1)?.status === "confirmed" && ticks.length === 0) {
    steps.push({ title: "Stay begins", detail: formatInstant(startsAt), isAhead: true });
  }
  return <Steps steps={steps} />;
}

function stepOfTick({ tick, by, at }: NonNullable<HostBooking["ticks"]>[number]): Step {
  return { title: tickNames[tick], detail: `${formatInstant(at)}\nNoted by ${by}` };
}

function stepOfChange(change: PastChange & { actor?: Actor | null }): Step {
  const { status, before, after, reason, actor, endedAt } = change;
  const hand =
    actor &&
    (change.proposedBy === "guest" ? `Answered by ${actor.name}` : `Handled by ${actor.name}`);
  const total = {
    label: "Total",
    before: formatRupees(before.total),
    after: formatRupees(after.total),
  };
  const rows = [...whatChanges(change, serverToday()), total]
    .filter((row) => row.before !== row.after)
    .map((row) => `${row.label}: ${row.before} → ${row.after}`);
  return {
    title: changeTitles[status],
    detail: [formatInstant(endedAt), ...rows, hand, reason].filter(Boolean).join("\n"),
    color: status === "made" ? "primary" : "outline",
  };
}
