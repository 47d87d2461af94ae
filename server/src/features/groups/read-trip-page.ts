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
import type { Booking } from "../bookings/tables";
import { coverOf } from "../listings/cover";
import { friendOn, linkEnded } from "./links";
import type { Visit } from "./links";

type Row = Awaited<ReturnType<typeof selectByToken>>[number];

/** Judged by the clock too, so that a late sweep never keeps an address on show. */
export const isShareable = (booking: Pick<Booking, "status" | "checkOut">, now: Date) =>
  booking.status === "confirmed" && now < completesAt(booking.checkOut);

/** The page as a friend sees it. */
export async function readTripPage({ db, clock }: Deps, { token, key }: Visit) {
  const [row] = await selectByToken(db, { token });
  if (!row || !isShareable(row, clock.now())) throw linkEnded();

  const group = groupOf(row);
  const upiId = group.cost && row.upiId;
  const reader = friendOn(row, key);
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
  const shareable = isShareable(row, clock.now());
  return { group: { ...groupOf(row), shareable, token: shareable ? row.token : null } };
}

function groupOf(row: Row) {
  const { friends, comingHeads, ...shares } = splitCost(row);
  return {
    ...row,
    organiserName: firstName(row.organiserName),
    comingHeads,
    cost: row.splitAmong === "nobody" ? null : { total: row.cost, ...shares },
    friends: friends.map((friend) => ({ ...friend, due: friend.share - friend.repaid })),
  };
}

const tripPages = (db: Db) =>
  db
    .selectFrom("tripPages as page")
    .innerJoin("bookings as b", "b.id", "page.bookingId")
    .innerJoin("properties as p", "p.id", "b.propertyId")
    .innerJoin("users", "users.id", "b.guestId")
    .select(["page.id", "token", "message", "organiserHeads", "splitAmong", "upiId"])
    .select(["b.status", "checkIn", "checkOut", "startsAt", "endsAt", "b.rules", "b.partyRules"])
    .select(["propertyName", "b.town", "b.address", "b.lat", "b.lng"])
    .select(["directions", "coverPhotoId", "coverPlaceholder"])
    .select((eb) => [
      "users.name as organiserName",
      sql<number>`b.guests + b.visitors`.as("bookedHeads"),
      sql<Paise>`b.total - (select refunded from payments where id = b.payment_id)`.as("cost"),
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
