import { dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { moves, reviewDays } from "@amrai/core/lifecycle";
import type { MoveName, Party } from "@amrai/core/lifecycle";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { counted, formatDays, formatInstant } from "@amrai/core/wording";
import type { Tx } from "../../platform/database";
import { notify } from "../notifications/notify";
import type { LockedBooking } from "./booking-rows";

interface Notice {
  type: string;
  title: string;
  body: string;
  /** Reminders can be switched off, and are never emailed. */
  reminder?: boolean;
}

export function tell(
  tx: Tx,
  booking: LockedBooking,
  party: Party,
  { reminder, ...notice }: Notice,
  now: Date,
) {
  const { link, topic } = channels[party];
  return notify(
    tx,
    {
      ...notice,
      userId: booking[`${party}Id`],
      bookingId: booking.id,
      link: link + booking.id,
      topic: reminder ? "reminders" : topic,
      email: !reminder,
    },
    now,
  );
}

const channels = {
  guest: { link: "/trips/", topic: "bookings" },
  owner: { link: "/host/bookings/", topic: "hosting" },
} as const;

type MovedBooking = LockedBooking & Record<"refund" | "ownerPayout", Paise>;

export async function announceMove(tx: Tx, booking: MovedBooking, name: MoveName, now: Date) {
  const { to, tells } = moves[name];
  for (const party of tells) {
    const [title, body] = wording(booking, dateInIndia(now))[name]?.[party] ?? [];
    if (!title || !body) throw new Error(`${name} has no words for the ${party}.`);
    await tell(
      tx,
      booking,
      party,
      { type: `booking_${to}`, title, body, reminder: to === "completed" },
      now,
    );
  }
}

type Wording = Partial<Record<MoveName, Partial<Record<Party, [title: string, body: string]>>>>;

/** Nobody's name or own words are in these, so that none are left in the other person's inbox. */
function wording(booking: MovedBooking, today: IsoDate): Wording {
  const { propertyName, reference, expiresAt, refund, ownerPayout } = booking;
  const stay = `${propertyName}, ${formatDays(booking.checkIn, booking.checkOut, today)}`;
  const party = `${stay}, for ${counted(booking.guests, "guest")}`;
  const deadline = expiresAt ? formatInstant(expiresAt, today) : "";
  const refunded = refund > 0 ? `We are refunding ${formatRupees(refund)}.` : "No refund is due.";
  const earned = `You earn ${formatRupees(ownerPayout)}.`;
  const toGuest = `${stay}. ${refunded}`;
  const toOwner = `${stay}. The dates are free again.${ownerPayout > 0 ? ` ${earned}` : ""}`;
  const confirmed = `${party}. Your reference is ${reference}. Open your trip for directions.`;

  return {
    payInstant: {
      guest: ["Booking confirmed", confirmed],
      owner: ["New booking", `${party}. ${earned}`],
    },
    payRequest: {
      guest: [
        "Request sent",
        `${stay}. If the owner doesn't accept by ${deadline}, you get a full refund.`,
      ],
      owner: ["New booking request", `${party}. ${earned} Answer by ${deadline}.`],
    },
    loseHold: {
      guest: [
        "Those dates have gone",
        `${stay} is no longer available. If you paid, we refund it in full.`,
      ],
    },
    accept: {
      guest: ["Booking confirmed", confirmed],
      owner: ["You accepted a request", `${party}. ${earned}`],
    },
    reject: { guest: ["Request declined", toGuest], owner: ["You rejected a request", toOwner] },
    withdraw: {
      guest: ["Request withdrawn", toGuest],
      owner: ["A request was withdrawn", toOwner],
    },
    lapseRequest: {
      guest: ["Request expired", `The owner didn't answer in time for ${toGuest}`],
      owner: ["A request expired unanswered", toOwner],
    },
    staffDecline: {
      guest: ["We cancelled your request", toGuest],
      owner: ["We cancelled a request", toOwner],
    },
    guestCancel: { guest: ["Booking cancelled", toGuest], owner: ["A guest cancelled", toOwner] },
    ownerCancel: {
      guest: ["The owner cancelled your booking", toGuest],
      owner: [
        "You cancelled a booking",
        `${stay}. The guest gets a full refund, and the dates are blocked.`,
      ],
    },
    staffCancel: {
      guest: ["We cancelled your booking", toGuest],
      owner: ["We cancelled a booking", toOwner],
    },
    complete: {
      guest: [
        `How was ${propertyName}?`,
        `Write a review within ${reviewDays} days to help the next guests.`,
      ],
      owner: ["Stay completed", `${stay}. ${earned} Your payout is scheduled.`],
    },
  };
}
