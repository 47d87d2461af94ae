import { accountNames, entryKinds } from "@amrai/core/ledger";
import { openMoves } from "@amrai/core/lifecycle";
import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { statement } from "../../platform/statement";
import { ownSubjects } from "../audit/log-staff-action";
import { readBooking } from "../bookings/read-booking";
import { readDeposit } from "../deposits/deposit-record";
import { problemsOf } from "../problems/read-problems";
import { documentsFor } from "../tax/read-documents";
import { openDifferences } from "./differences";
import { evidenceFrom } from "./dispute-evidence";
import { ownersDebts, undecidedLosses } from "./lost-money";
import { reviewActions } from "./open-actions";
import { transfersOf } from "./read-transfers";
import { logAbout } from "./staff-log";

export async function bookingCase(deps: Deps, staffId: string, id: string) {
  const { db, clock } = deps;
  const [booking, [behind], transfers, ...decisions] = await Promise.all([
    readBooking(deps, { id }),
    readBehindTheBooking(db, { id }),
    transfersOf(db, id),
    ...[undecidedLosses, openDifferences, ownersDebts].map((source) => source.ofBooking(deps, id)),
  ]);
  if (!behind) throw notFound("booking");
  const { guest, owner, review, disputes } = behind;
  const subjectIds = review ? [id, review.id] : [id];
  const own = await ownSubjects(db, staffId, subjectIds);
  const isOwnCase = [booking.guestId, booking.ownerId].includes(staffId) || own.includes(id);
  const unlessOwn = <Part extends { id: string }>(part: Part) =>
    isOwnCase || own.includes(part.id) ? { ...part, actions: [] } : part;
  return {
    ...booking,
    isOwnCase,
    guest,
    owner,
    listingPhone: booking.phone || null,
    log: await logAbout(db, subjectIds),
    cancellable: openMoves("staff", booking, clock.now()).length > 0,
    refundable: booking.reckoning.inHand,
    refunds: transfers.refunds.map(unlessOwn),
    payout: transfers.payout && unlessOwn(transfers.payout),
    disputes: disputes.map((dispute) => ({
      ...dispute,
      reason: dispute.reasonCode?.replaceAll("_", " ") ?? null,
      respondBy: new Date(dispute.respondBy),
    })),
    evidence: disputes.length > 0 ? evidenceFrom({ booking, guest, review, ...transfers }) : [],
    decisions: decisions.flat().map(unlessOwn),
    problems: await problemsOf(db, id),
    documents: booking.invoiced ? await documentsFor(deps, "staff", id) : [],
    deposit: await readDeposit(deps, { id }),
    review:
      review &&
      unlessOwn({
        ...review,
        reply: review.reply ?? review.hiddenReply,
        replyHidden: review.hiddenReply !== null,
        actions: reviewActions(review),
      }),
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
      const disputes = db
        .selectFrom("disputes")
        .select(["id", "paymentId", "amount", "status", "reasonCode", "respondBy"])
        .orderBy("createdAt");
      return [
        person("bookings.guestId").as("guest"),
        person("bookings.ownerId").as("owner"),
        jsonObjectFrom(review.where("bookingId", "=", arg("id"))).as("review"),
        jsonArrayFrom(disputes.where("bookingId", "=", arg("id"))).as("disputes"),
        jsonArrayFrom(ledger.where("bookingId", "=", arg("id"))).as("ledger"),
      ];
    })
    .where("id", "=", arg("id")),
);
