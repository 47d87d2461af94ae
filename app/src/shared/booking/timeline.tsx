import type { PastChange } from "@amrai/core/contract/changes";
import type { Actor, HostBooking } from "@amrai/core/contract/earnings";
import type { BookingStatus, MoveName, Party } from "@amrai/core/lifecycle";
import { formatRupees } from "@amrai/core/money";
import { orElse } from "@amrai/core/or-else";
import { whatChanges } from "@amrai/core/show-change";
import { t, translated } from "@amrai/core/translate";
import { serverToday } from "../../api/server-clock";
import { useUser } from "../../api/session";
import { formatInstant } from "../../ui/dates";
import { Steps } from "../../ui/steps";
import type { Step } from "../../ui/steps";
import { tickNames } from "./tick-names";

const moveTitles: Record<MoveName, string> = translated(() =>
  orElse(t("Booking updated"), {
    payInstant: t("Paid and confirmed"),
    payRequest: t("Paid, and request sent"),
    release: t("Dates released"),
    lapseHold: t("Hold ended"),
    loseHold: t("Hold ended"),
    revive: t("Payment arrived late"),
    accept: t("Accepted by the owner"),
    reject: t("Rejected by the owner"),
    withdraw: t("Request withdrawn"),
    lapseRequest: t("Request not answered in time"),
    staffDecline: t("Request closed by Amrai"),
    guestCancel: t("Cancelled by the guest"),
    lapseBalance: t("Cancelled for an unpaid balance"),
    ownerCancel: t("Cancelled by the owner"),
    staffCancel: t("Cancelled by Amrai's staff"),
    complete: t("Stay completed"),
  }),
);

const changeTitles: Record<PastChange["status"], string> = translated(() =>
  orElse(t("A change was not made"), {
    made: t("Booking changed"),
    rejected: t("A change was rejected"),
    withdrawn: t("A change was withdrawn"),
    expired: t("A change was not answered in time"),
    dropped: t("A change could not be made"),
  }),
);

const onCourse: BookingStatus[] = ["pending_payment", "requested", "confirmed", "completed"];

const ownTitles: Record<Party, Partial<Record<MoveName, string>>> = translated(() => ({
  guest: { guestCancel: t("Cancelled by you") },
  owner: {
    accept: t("Accepted by you"),
    reject: t("Rejected by you"),
    ownerCancel: t("Cancelled by you"),
  },
}));

const titlesBy = (name: string): Partial<Record<MoveName, string>> => ({
  accept: t("Accepted by {name}", { name }),
  reject: t("Rejected by {name}", { name }),
  ownerCancel: t("Cancelled by {name}", { name }),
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
  steps.unshift({ title: t("Dates held"), detail: formatInstant(createdAt) });
  if (timeline.at(-1)?.status === "confirmed" && ticks.length === 0) {
    steps.push({ title: t("Stay begins"), detail: formatInstant(startsAt), isAhead: true });
  }
  return <Steps steps={steps} />;
}

function stepOfTick({ tick, by, at }: NonNullable<HostBooking["ticks"]>[number]): Step {
  return {
    title: tickNames[tick],
    detail: `${formatInstant(at)}\n${t("Noted by {name}", { name: by })}`,
  };
}

function stepOfChange(change: PastChange & { actor?: Actor | null }): Step {
  const { status, before, after, reason, actor, endedAt } = change;
  const answeredBy =
    actor &&
    (change.proposedBy === "guest"
      ? t("Answered by {name}", { name: actor.name })
      : t("Handled by {name}", { name: actor.name }));
  const total = {
    label: t("Total"),
    before: formatRupees(before.total),
    after: formatRupees(after.total),
  };
  const rows = [...whatChanges(change, serverToday()), total]
    .filter((row) => row.before !== row.after)
    .map((row) => `${row.label}: ${row.before} → ${row.after}`);
  return {
    title: changeTitles[status],
    detail: [formatInstant(endedAt), ...rows, answeredBy, reason].filter(Boolean).join("\n"),
    color: status === "made" ? "primary" : "outline",
  };
}
