import { after, dateInIndia, hourMs } from "./dates";
import type { IsoDate } from "./dates";
import type { BookingStatus } from "./lifecycle";

/** For so long after check-out, the owner's side can record that it kept some of a deposit. */
export const depositClaimHours = 48;

export const depositSteps = ["taken", "returned", "kept"] as const;
export type DepositStep = (typeof depositSteps)[number];

interface StayWithDeposit {
  status: BookingStatus;
  checkIn: IsoDate;
  endsAt: Date;
}

/** What can be recorded next. An owner who kept some can still give all of it back. */
export function nextDepositSteps(
  { status, checkIn, endsAt }: StayWithDeposit,
  recorded: DepositStep | null,
  now: Date,
): DepositStep[] {
  const wasStayed = status === "confirmed" || status === "completed" || recorded !== null;
  if (!wasStayed || dateInIndia(now) < checkIn) return [];
  const isOpen = {
    taken: recorded === null && now < endsAt,
    returned: recorded !== "returned",
    kept: (recorded ?? "taken") === "taken" && now <= after(endsAt, depositClaimHours * hourMs),
  };
  return depositSteps.filter((step) => isOpen[step]);
}
