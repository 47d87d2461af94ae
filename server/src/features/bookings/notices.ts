import { instantOf } from "@amrai/core/dates";
import { moves, reviewDays } from "@amrai/core/lifecycle";
import type { MoveName, Party } from "@amrai/core/lifecycle";
import type { Paise } from "@amrai/core/money";
import type { Permission } from "@amrai/core/team";
import { t } from "@amrai/core/translate";
import { formatInstant } from "@amrai/core/wording";
import type { Tx } from "../../platform/database";
import { notify } from "../notifications/notify";
import { noticeWords } from "../notifications/wording";
import type { Worded } from "../notifications/wording";
import { notifyTeam } from "../teams/notify-team";
import type { LockedBooking } from "./booking-rows";
import {
  balanceFacts,
  balanceInWords,
  billFacts,
  billInMail,
  earningsFacts,
  earningsInWords,
  partyInWords,
  placeAndDates,
  refundInWords,
  sentences,
  stayFacts,
  stayInWords,
} from "./notice-facts";
import { tellCaretakers } from "./tell-caretakers";
import { textOfMove, wordText } from "./texts";

interface Notice extends Worded {
  type: string;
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

type MovedBooking = LockedBooking & Record<"refund" | "ownerPayout", Paise>;

export async function announceMove(tx: Tx, booking: MovedBooking, name: MoveName, now: Date) {
  const { from, to, refund, tells } = moves[name];
  for (const party of tells) {
    const words = bookingMoved(moveFacts(booking, name, party, now));
    await tell(
      tx,
      booking,
      party,
      { ...words, type: `booking_${to}`, reminder: to === "completed" },
      now,
    );
  }
  if (to === "confirmed") await tellCaretakers(tx, booking, "guests_coming", now);
  if (from === "confirmed" && refund) await tellCaretakers(tx, booking, "guests_not_coming", now);
}

function moveFacts(booking: MovedBooking, move: MoveName, party: Party, now: Date) {
  const { to } = moves[move];
  return {
    move,
    party,
    stay: stayFacts(booking, now),
    expiresAt: booking.expiresAt && instantOf(booking.expiresAt),
    refund: booking.refund,
    earnings: earningsFacts(booking, booking.ownerPayout),
    balance: party === "guest" && to === "confirmed" ? balanceFacts(booking, now) : null,
    bill: to === "confirmed" || to === "requested" ? billFacts(booking, now) : null,
    text: textOfMove(booking, move, party, now),
  };
}

type MoveFacts = ReturnType<typeof moveFacts>;

const bookingMoved = noticeWords("booking_moved", (facts: MoveFacts) => {
  const { move, party, stay, balance, bill, text } = facts;
  const [title, body, earnings] = wordsOfMoves(facts)[move]?.()[party] ?? [];
  if (!title || !body) throw new Error(`${move} has no words for the ${party}.`);
  return {
    title,
    body: sentences(body, balanceInWords(balance, stay.today)),
    earnings,
    bill: bill && billInMail(bill),
    sms: text && wordText(text),
  };
});

type Told = [title: string, body: string, earnings?: string];
type ToldByMove = Partial<Record<MoveName, () => Partial<Record<Party, Told>>>>;

/** Nobody's name or own words are in these, so that none are left in the other person's inbox. */
function wordsOfMoves({ stay, expiresAt, refund, earnings }: MoveFacts): ToldByMove {
  const [which, party, named] = [stayInWords(stay), partyInWords(stay), placeAndDates(stay)];
  const deadline = expiresAt ? formatInstant(expiresAt, stay.today) : "";
  const refunded = refundInWords(refund);
  const earned = earningsInWords(earnings);
  const toGuest = sentences(which, refunded);
  const toOwner = [
    sentences(which, t("The dates are free again.")),
    earnings.ownerPayout > 0 ? earned : "",
  ] as const;
  const confirmed = sentences(
    party,
    t("Your reference is {reference}. Open your trip for directions.", stay),
  );

  return {
    payInstant: () => ({
      guest: [t("Booking confirmed"), confirmed],
      owner: [t("New booking"), party, earned],
    }),
    payRequest: () => ({
      guest: [
        t("Request sent"),
        sentences(
          which,
          t("If the owner doesn't accept by {deadline}, you get a full refund.", { deadline }),
        ),
      ],
      owner: [
        t("New booking request"),
        sentences(party, t("Answer by {deadline}.", { deadline })),
        earned,
      ],
    }),
    loseHold: () => ({
      guest: [
        t("Those dates have gone"),
        t("{place}, {dates} is no longer available. If you paid, we refund it in full.", named),
      ],
    }),
    accept: () => ({
      guest: [t("Booking confirmed"), confirmed],
      owner: [t("A request was accepted"), party, earned],
    }),
    reject: () => ({
      guest: [t("Request rejected"), toGuest],
      owner: [t("A request was rejected"), ...toOwner],
    }),
    withdraw: () => ({
      guest: [t("Request withdrawn"), toGuest],
      owner: [t("A request was withdrawn"), ...toOwner],
    }),
    lapseRequest: () => ({
      guest: [
        t("Request expired"),
        sentences(t("The owner didn't answer in time for {place}, {dates}.", named), refunded),
      ],
      owner: [t("A request expired unanswered"), ...toOwner],
    }),
    staffDecline: () => ({
      guest: [t("We cancelled your request"), toGuest],
      owner: [t("We cancelled a request"), ...toOwner],
    }),
    guestCancel: () => ({
      guest: [t("Booking cancelled"), toGuest],
      owner: [t("A guest cancelled"), ...toOwner],
    }),
    lapseBalance: () => ({
      guest: [t("Booking cancelled, as its balance wasn't paid"), toGuest],
      owner: [t("A booking was cancelled, as its balance wasn't paid"), ...toOwner],
    }),
    ownerCancel: () => ({
      guest: [t("The owner cancelled your booking"), toGuest],
      owner: [
        t("A booking was cancelled"),
        sentences(which, t("The guest gets a full refund, and the dates are blocked.")),
      ],
    }),
    staffCancel: () => ({
      guest: [t("We cancelled your booking"), toGuest],
      owner: [t("We cancelled a booking"), ...toOwner],
    }),
    complete: () => ({
      guest: [
        t("How was {place}?", stay),
        t("Write a review within {days} days to help the next guests.", { days: reviewDays }),
      ],
      owner: [t("Stay completed"), which, sentences(earned, t("Your payout is scheduled."))],
    }),
  };
}
