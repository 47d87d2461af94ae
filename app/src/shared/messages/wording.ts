import type { AskedStay, ThreadSummary } from "@amrai/core/contract/messages";
import { problemTopicNames } from "@amrai/core/problems";
import { t } from "@amrai/core/translate";
import { describeDates, describeParty } from "../stay/describe-stay";

type Named = Pick<ThreadSummary, "side" | "withName" | "property" | "problem">;

export const whyGuarded = () =>
  t(
    "Until a booking is confirmed, we hide phone numbers, emails, UPI IDs and links, and photos are off. We can protect and refund only what is paid through Amrai.",
  );

export const titleOf = ({ side, problem, withName }: Named): string =>
  problem && side !== "staff" ? t("Amrai support") : withName;

export const subjectOf = ({ property, problem }: Named): string | undefined =>
  problem ? `${problem.number} · ${problemTopicNames[problem.topic]}` : property?.name;

export const describeAsked = ({ checkIn, ...stay }: AskedStay): string =>
  [checkIn && describeDates({ checkIn, ...stay }), describeParty(stay)].filter(Boolean).join(" · ");

/** The booking that a thread is about. An ended one no longer is, once later dates are asked about. */
export function bookingInView({ booking, stay }: Pick<ThreadSummary, "booking" | "stay">) {
  if (!booking || booking.status === "confirmed" || booking.status === "requested") return booking;
  return (stay?.checkIn ?? "") > booking.checkIn ? null : booking;
}
