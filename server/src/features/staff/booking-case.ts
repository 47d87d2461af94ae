import { accountNames, entryKinds } from "@amrai/core/ledger";
import { openMoves } from "@amrai/core/lifecycle";
import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { statement } from "../../platform/statement";
import { readBooking } from "../bookings/read-booking";
import { reviewActions } from "./open-actions";
import { transfersOf } from "./read-transfers";
import { logAbout } from "./staff-log";

export async function bookingCase(deps: Deps, id: string) {
  const { db, clock } = deps;
  const [booking, [behind], transfers] = await Promise.all([
    readBooking(deps, { id }),
    readBehindTheBooking(db, { id }),
    transfersOf(db, id),
  ]);
  if (!behind) throw notFound("booking");
  const { guest, owner, review } = behind;
  return {
    ...booking,
    guest,
    owner,
    log: await logAbout(db, review ? [id, review.id] : [id]),
    cancellable: openMoves("staff", booking, clock.now()).length > 0,
    refundable: booking.reckoning.inHand,
    ...transfers,
    review: review && {
      ...review,
      reply: review.reply ?? review.hiddenReply,
      replyHidden: review.hiddenReply !== null,
      actions: reviewActions(review),
    },
    ledger: behind.ledger.map(({ kind, debit, credit, amount, bankReference, at }) => ({
      name: entryKinds[kind].name,
      debit: accountNames[debit],
      credit: accountNames[credit],
      amount,
      bankReference,
      postedAt: new Date(at),
    })),
  };
}

const readBehindTheBooking = statement<{ id: string }>()((db, arg) =>
  db
    .selectFrom("bookings")
    .select((eb) => {
      const person = (party: "bookings.guestId" | "bookings.ownerId") =>
        jsonObjectFrom(
          eb
            .selectFrom("users")
            .select(["name", "email", "phone"])
            .whereRef("users.id", "=", party),
        ).$notNull();
      const review = db
        .selectFrom("reviews")
        .select(["id", "stars", "text", "hidden", "reply", "hiddenReply"]);
      const ledger = db
        .selectFrom("ledgerEntries")
        .select(["kind", "debit", "credit", "amount", "bankReference", "postedAt as at"])
        .orderBy("id");
      return [
        person("bookings.guestId").as("guest"),
        person("bookings.ownerId").as("owner"),
        jsonObjectFrom(review.where("bookingId", "=", arg("id"))).as("review"),
        jsonArrayFrom(ledger.where("bookingId", "=", arg("id"))).as("ledger"),
      ];
    })
    .where("id", "=", arg("id")),
);
