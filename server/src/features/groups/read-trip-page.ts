import { amountToAsk, leastPayment, refundStepsOfShare } from "@amrai/core/balance";
import { reckon } from "@amrai/core/bill";
import { completesAt } from "@amrai/core/lifecycle";
import type { Paise } from "@amrai/core/money";
import { splitCost } from "@amrai/core/shares";
import { upiLink } from "@amrai/core/upi";
import { firstName } from "@amrai/core/wording";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { statement } from "../../platform/statement";
import { bookingsWithBills } from "../bookings/booking-rows";
import { canPayBalance } from "../bookings/charge-balance";
import type { Booking } from "../bookings/tables";
import { approvedCover, coverOf } from "../listings/cover";
import { isUnpaid } from "../payments/charges";
import { answerOf, linkEnded, spareKeyOf } from "./links";
import type { Visit } from "./links";

type Row = Awaited<ReturnType<typeof selectByToken>>[number];

/** Judged by the clock too, so that a late sweep never keeps an address on show. */
export const isShareable = (booking: Pick<Booking, "status" | "checkOut">, now: Date) =>
  booking.status === "confirmed" && now < completesAt(booking.checkOut);

/** The page as a friend sees it. */
export const readTripPage = ({ db, clock }: Deps, visit: Visit) =>
  findTripPage(db, visit, clock.now());

export async function findTripPage(db: Db, { token, key }: Visit, now: Date) {
  const [row] = await selectByToken(db, { token });
  if (!row || !isShareable(row, now)) throw linkEnded();

  const group = groupOf(row, now);
  const upiId = group.cost && row.upiId;
  const friend = answerOf({ token, key }, group, group.friends);
  const you = friend && { ...friend, ...whomToPay(row, friend.due, now) };
  const linkToPay = (due: Paise) =>
    upiId && due > 0 ? upiLink({ upiId, name: group.organiserName }, due, row.propertyName) : null;
  return {
    ...group,
    bookingId: row.id,
    upiId,
    cover: coverOf(row),
    arrival: row,
    you: you ? { ...you, upiLink: linkToPay(you.toOrganiser) } : null,
  };
}

function whomToPay(row: Row, owed: Paise, now: Date) {
  const balance = canPayBalance(row, now) && owed >= leastPayment ? reckon(row, now).due : 0;
  const toBooking = amountToAsk(balance, owed);
  return {
    toBooking,
    toOrganiser: Math.max(0, owed - toBooking),
    refundSteps: toBooking > 0 ? refundStepsOfShare(row, toBooking, now) : [],
  };
}

/** The page as its organiser sees it. The caller has checked that the booking is theirs. */
export async function readGroup({ db, clock }: Deps, bookingId: string) {
  const [row] = await selectByBooking(db, { bookingId });
  if (!row) return { group: null };
  const now = clock.now();
  const shareable = isShareable(row, now);
  const token = shareable ? row.token : null;
  const group = groupOf(row, now);
  const friends = group.friends.map((friend) => ({
    ...friend,
    spareKey: token ? spareKeyOf(friend, token) : undefined,
  }));
  return { group: { ...group, friends, shareable, token } };
}

function groupOf(row: Row, now: Date) {
  const { inHand, due } = reckon(row, now);
  const cost = inHand + due;
  const { friends, comingHeads, ...shares } = splitCost({ ...row, cost });
  const balance = row.balanceDueAt ? { paid: inHand, due, dueAt: row.balanceDueAt } : undefined;
  return {
    ...row,
    id: row.pageId,
    organiserName: firstName(row.organiserName),
    comingHeads,
    cost: row.splitAmong === "nobody" ? null : { total: cost, ...shares, balance },
    friends: friends.map((friend) => ({
      ...friend,
      shareLeft: friend.share - friend.paid,
      due: friend.share - friend.paid - friend.repaid,
    })),
  };
}

const paidByFriend = sql<Paise>`(
  select coalesce(sum(payments.amount - refunded), 0)
  from charges join payments on payments.id = charges.payment_id where friend_id = payer.id)`;

// Without `is not null`, PostgreSQL may read every charge once in place of using the index.
const friendIsPaying = sql<boolean>`exists (
  select from charges
  where friend_id = payer.id and friend_id is not null and proven_at is not null and ${isUnpaid})`;

const tripPages = (db: Db) =>
  bookingsWithBills(db)
    .innerJoin("tripPages as page", "page.bookingId", "bookings.id")
    .innerJoin("properties", "properties.id", "bookings.propertyId")
    .innerJoin("users", "users.id", "bookings.guestId")
    .select(["page.id as pageId", "token", "message", "organiserHeads", "splitAmong", "upiId"])
    .select(["bookings.rules", "bookings.partyRules", "directions", ...approvedCover])
    .select(["bookings.town", "bookings.address", "bookings.lat", "bookings.lng"])
    .select((eb) => [
      "users.name as organiserName",
      sql<number>`bookings.guests + bookings.visitors`.as("bookedHeads"),
      jsonArrayFrom(
        eb
          .selectFrom("rsvps as r")
          .leftJoin("payingFriends as payer", "payer.rsvpId", "r.id")
          .select(["r.id", "r.friend", "r.name", "r.heads", "r.repaid"])
          .select([paidByFriend.as("paid"), friendIsPaying.as("confirmingPayment")])
          .whereRef("r.tripPageId", "=", "page.id")
          .orderBy("r.createdAt"),
      ).as("friends"),
    ]);

const selectByToken = statement<{ token: string }>()((db, arg) =>
  tripPages(db).where("token", "=", arg("token")),
);

const selectByBooking = statement<{ bookingId: string }>()((db, arg) =>
  tripPages(db).where("page.bookingId", "=", arg("bookingId")),
);
