import { reckon } from "@amrai/core/bill";
import type { Bill } from "@amrai/core/bill";
import { dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { moves, reviewDays } from "@amrai/core/lifecycle";
import type { MoveName, Party } from "@amrai/core/lifecycle";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import type { Permission } from "@amrai/core/team";
import { inWords } from "@amrai/core/show-bill";
import { counted, formatDays, formatInstant } from "@amrai/core/wording";
import type { Tx } from "../../platform/database";
import type { BillRow } from "../accounts/compose-mail";
import { notify } from "../notifications/notify";
import { notifyTeam } from "../teams/notify-team";
import type { TeamNotice } from "../teams/notify-team";
import type { LockedBooking } from "./booking-rows";
import { tellCaretakers } from "./tell-caretakers";
import { textOfMove } from "./texts";

interface Notice extends Pick<TeamNotice, "type" | "title" | "body" | "bill" | "sms" | "earnings"> {
  /** Who in the owner's team gets it: those who manage bookings, unless given. */
  to?: Permission;
  /** Reminders can be switched off, and are never emailed. */
  reminder?: boolean;
}

/** Co-hosts read what the owner's side is told, so the owner's money goes in `earnings`. */
export function tell(
  tx: Tx,
  { id, propertyId, guestId }: LockedBooking,
  party: Party,
  { reminder, to = "manage_bookings", ...words }: Notice,
  now: Date,
) {
  const notice = {
    ...words,
    bookingId: id,
    email: !reminder,
    ...(reminder && { topic: "reminders" as const }),
  };
  return party === "guest"
    ? notify(tx, { ...notice, userId: guestId, link: `/trips/${id}` }, now)
    : notifyTeam(tx, { ...notice, propertyId, to, link: `/host/bookings/${id}` }, now);
}

export function billInMail(bill: Bill, now: Date): BillRow[] {
  const { total, due } = reckon(bill, now);
  return [
    ...inWords(bill.lines),
    { label: "Total", amount: total, isTotal: true },
    { label: "Paid", amount: bill.paid },
    { label: "Refunded", amount: bill.returned },
    { label: "Still to pay", amount: due },
  ].filter(({ amount }) => amount !== 0);
}

export const stayInWords = ({ propertyName, checkIn, checkOut }: LockedBooking, today: IsoDate) =>
  `${propertyName}, ${formatDays(checkIn, checkOut, today)}`;

export const earningsInWords = ({ tax }: LockedBooking, ownerPayout: Paise) =>
  tax
    ? `You earn ${formatRupees(ownerPayout)} before tax.`
    : `You earn ${formatRupees(ownerPayout)}.`;

export function balanceInWords(booking: LockedBooking, now: Date): string | undefined {
  if (!booking.balanceDueAt) return undefined;
  const deadline = formatInstant(booking.balanceDueAt, dateInIndia(now));
  return `Pay the balance of ${formatRupees(reckon(booking, now).due)} by ${deadline}, or the booking is cancelled.`;
}

type MovedBooking = LockedBooking & Record<"refund" | "ownerPayout", Paise>;

export async function announceMove(tx: Tx, booking: MovedBooking, name: MoveName, now: Date) {
  const { from, to, refund, tells } = moves[name];
  for (const party of tells) {
    const [title, body, earnings] = wording(booking, dateInIndia(now))[name]?.[party] ?? [];
    if (!title || !body) throw new Error(`${name} has no words for the ${party}.`);
    const balance = party === "guest" && to === "confirmed" && balanceInWords(booking, now);
    const notice = {
      type: `booking_${to}`,
      title,
      body: balance ? `${body} ${balance}` : body,
      earnings,
      sms: textOfMove(booking, name, party, now),
      bill: to === "confirmed" || to === "requested" ? billInMail(booking, now) : undefined,
      reminder: to === "completed",
    };
    await tell(tx, booking, party, notice, now);
  }
  if (to === "confirmed") await tellCaretakers(tx, booking, "guests_coming", now);
  if (from === "confirmed" && refund) await tellCaretakers(tx, booking, "guests_not_coming", now);
}

type Words = [title: string, body: string, earnings?: string];
type Wording = Partial<Record<MoveName, Partial<Record<Party, Words>>>>;

/** Nobody's name or own words are in these, so that none are left in the other person's inbox. */
function wording(booking: MovedBooking, today: IsoDate): Wording {
  const { propertyName, reference, expiresAt, refund, ownerPayout } = booking;
  const stay = `${propertyName}, ${formatDays(booking.checkIn, booking.checkOut, today)}`;
  const party = `${stay}, for ${counted(booking.guests, "guest")}`;
  const deadline = expiresAt ? formatInstant(expiresAt, today) : "";
  const refunded = refund > 0 ? `We are refunding ${formatRupees(refund)}.` : "No refund is due.";
  const earned = earningsInWords(booking, ownerPayout);
  const toGuest = `${stay}. ${refunded}`;
  const toOwner = [`${stay}. The dates are free again.`, ownerPayout > 0 ? earned : ""] as const;
  const confirmed = `${party}. Your reference is ${reference}. Open your trip for directions.`;

  return {
    payInstant: {
      guest: ["Booking confirmed", confirmed],
      owner: ["New booking", `${party}.`, earned],
    },
    payRequest: {
      guest: [
        "Request sent",
        `${stay}. If the owner doesn't accept by ${deadline}, you get a full refund.`,
      ],
      owner: ["New booking request", `${party}. Answer by ${deadline}.`, earned],
    },
    loseHold: {
      guest: [
        "Those dates have gone",
        `${stay} is no longer available. If you paid, we refund it in full.`,
      ],
    },
    accept: {
      guest: ["Booking confirmed", confirmed],
      owner: ["A request was accepted", `${party}.`, earned],
    },
    reject: { guest: ["Request declined", toGuest], owner: ["A request was rejected", ...toOwner] },
    withdraw: {
      guest: ["Request withdrawn", toGuest],
      owner: ["A request was withdrawn", ...toOwner],
    },
    lapseRequest: {
      guest: ["Request expired", `The owner didn't answer in time for ${toGuest}`],
      owner: ["A request expired unanswered", ...toOwner],
    },
    staffDecline: {
      guest: ["We cancelled your request", toGuest],
      owner: ["We cancelled a request", ...toOwner],
    },
    guestCancel: {
      guest: ["Booking cancelled", toGuest],
      owner: ["A guest cancelled", ...toOwner],
    },
    lapseBalance: {
      guest: ["Booking cancelled, as its balance wasn't paid", toGuest],
      owner: ["A booking was cancelled, as its balance wasn't paid", ...toOwner],
    },
    ownerCancel: {
      guest: ["The owner cancelled your booking", toGuest],
      owner: [
        "A booking was cancelled",
        `${stay}. The guest gets a full refund, and the dates are blocked.`,
      ],
    },
    staffCancel: {
      guest: ["We cancelled your booking", toGuest],
      owner: ["We cancelled a booking", ...toOwner],
    },
    complete: {
      guest: [
        `How was ${propertyName}?`,
        `Write a review within ${reviewDays} days to help the next guests.`,
      ],
      owner: ["Stay completed", `${stay}.`, `${earned} Your payout is scheduled.`],
    },
  };
}
