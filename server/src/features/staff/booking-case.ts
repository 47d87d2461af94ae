import type { OpenActions } from "@amrai/core/contract/staff";
import { accountNames, entryKinds } from "@amrai/core/ledger";
import { openMoves } from "@amrai/core/lifecycle";
import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { statement } from "../../platform/statement";
import { readBooking } from "../bookings/read-booking";
import { isBookingsOwn } from "../payouts/payout-rows";
import { payoutActions, refundActions, reviewActions } from "./open-actions";
import { logAbout } from "./staff-log";
import { isUnbanked, storyOf } from "./transfer-story";
import type { TriedTransfer } from "./transfer-story";

export async function bookingCase(deps: Deps, id: string) {
  const { db, clock } = deps;
  const [booking, [behind]] = await Promise.all([
    readBooking(deps, { id }),
    readBehindTheBooking(db, { id }),
  ]);
  if (!behind) throw notFound("booking");
  const { guest, owner, payout, review } = behind;
  return {
    ...booking,
    guest,
    owner,
    log: await logAbout(db, review ? [id, review.id] : [id]),
    cancellable: openMoves("staff", booking, clock.now()).length > 0,
    refundable: booking.sold ? booking.total - booking.refundAmount : 0,
    refunds: behind.refunds.map((refund) => presentTransfer(refund, refundActions)),
    payout: payout && presentTransfer(payout, payoutActions),
    review: review && {
      ...review,
      reply: review.reply ?? review.hiddenReply,
      replyHidden: review.hiddenReply !== null,
      actions: reviewActions(review),
    },
    ledger: behind.ledger.map(({ kind, debit, credit, amount, at }) => ({
      name: entryKinds[kind].name,
      debit: accountNames[debit],
      credit: accountNames[credit],
      amount,
      postedAt: new Date(at),
    })),
  };
}

function presentTransfer<Transfer extends TriedTransfer>(
  transfer: Transfer,
  actionsOn: (transfer: NoInfer<Transfer>) => OpenActions,
) {
  return { ...transfer, details: storyOf(transfer), actions: actionsOn(transfer) };
}

const transferColumns = [
  "t.id",
  "t.amount",
  "t.status",
  "t.attempts",
  "t.failure",
  "t.gatewayId",
  "t.bankReference",
  "t.takenOverBy",
] as const;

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
      const refunds = db
        .selectFrom("refunds as t")
        .innerJoin("payments", "payments.id", "t.paymentId")
        .select(transferColumns)
        .orderBy("t.createdAt");
      const payout = db
        .selectFrom("payouts as t")
        .select([...transferColumns, "held"])
        .select((row) => isUnbanked(row.ref("t.ownerId")).as("unbanked"))
        .where(isBookingsOwn);
      const review = db
        .selectFrom("reviews")
        .select(["id", "stars", "text", "hidden", "reply", "hiddenReply"]);
      const ledger = db
        .selectFrom("ledgerEntries")
        .select(["kind", "debit", "credit", "amount", "postedAt as at"])
        .orderBy("id");
      return [
        person("bookings.guestId").as("guest"),
        person("bookings.ownerId").as("owner"),
        jsonArrayFrom(refunds.where("bookingId", "=", arg("id"))).as("refunds"),
        jsonObjectFrom(payout.where("bookingId", "=", arg("id"))).as("payout"),
        jsonObjectFrom(review.where("bookingId", "=", arg("id"))).as("review"),
        jsonArrayFrom(ledger.where("bookingId", "=", arg("id"))).as("ledger"),
      ];
    })
    .where("id", "=", arg("id")),
);
