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
import type { Booking } from "../bookings/tables";
import { approvedCover, coverOf } from "../listings/cover";
import { friendOn, linkEnded } from "./links";
import type { Visit } from "./links";

type Row = Awaited<ReturnType<typeof selectByToken>>[number];

/** Judged by the clock too, so that a late sweep never keeps an address on show. */
export const isShareable = (booking: Pick<Booking, "status" | "checkOut">, now: Date) =>
  booking.status === "confirmed" && now < completesAt(booking.checkOut);

/** The page as a friend sees it. */
export async function readTripPage({ db, clock }: Deps, { token, key }: Visit) {
  const [row] = await selectByToken(db, { token });
  const now = clock.now();
  if (!row || !isShareable(row, now)) throw linkEnded();

  const group = groupOf(row, now);
  const upiId = group.cost && row.upiId;
  const reader = friendOn(group, key);
  const you = group.friends.find(({ friend }) => friend === reader);
  const linkToPay = (due: Paise) =>
    upiId && due > 0 ? upiLink({ upiId, name: group.organiserName }, due, row.propertyName) : null;
  return {
    ...group,
    upiId,
    cover: coverOf(row),
    arrival: row,
    you: you ? { ...you, upiLink: linkToPay(you.due) } : null,
  };
}

/** The page as its organiser sees it. The caller has checked that the booking is theirs. */
export async function readGroup({ db, clock }: Deps, bookingId: string) {
  const [row] = await selectByBooking(db, { bookingId });
  if (!row) return { group: null };
  const now = clock.now();
  const shareable = isShareable(row, now);
  return { group: { ...groupOf(row, now), shareable, token: shareable ? row.token : null } };
}

function groupOf(row: Row, now: Date) {
  const { inHand, due } = reckon(row, now);
  const cost = inHand + due;
  const { friends, comingHeads, ...shares } = splitCost({ ...row, cost });
  return {
    ...row,
    id: row.pageId,
    organiserName: firstName(row.organiserName),
    comingHeads,
    cost: row.splitAmong === "nobody" ? null : { total: cost, ...shares },
    friends: friends.map((friend) => ({ ...friend, due: friend.share - friend.repaid })),
  };
}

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
          .select(["r.id", "r.friend", "r.name", "r.heads", "r.repaid"])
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
