import { reckon } from "@amrai/core/bill";
import { formatRupees } from "@amrai/core/money";
import { formatInstant } from "@amrai/core/wording";
import { sql } from "kysely";
import { bookingsWithBills } from "../bookings/booking-rows";
import { isOpenDispute } from "../payments/refund-obstacles";
import { attentionSource } from "./attention-source";
import { actionsOn } from "./open-actions";

export const openDisputes = attentionSource({
  select: (db) =>
    db
      .selectFrom("disputes")
      .select(["id", "paymentId", "bookingId", "amount", "reasonCode", "status", "respondBy"])
      .where(isOpenDispute),
  orderBy: ["createdAt", "id"],
  present: ({ id, reasonCode, respondBy, ...dispute }) => ({
    ...dispute,
    kind: "dispute",
    deadline: dispute.status === "open" ? respondBy : null,
    title: dispute.status === "open" ? "A payment is disputed" : "A bank is deciding a dispute",
    subject: `Payment ${dispute.paymentId}`,
    details: [
      dispute.status === "open"
        ? `Answer ${id} in Razorpay's dashboard by ${formatInstant(respondBy)}, or it is lost.`
        : `Our answer to ${id} is with the bank.`,
      ...(reasonCode ? [`The bank's reason: ${reasonCode.replaceAll("_", " ")}.`] : []),
      "Until it ends, no refund of this payment and no payout of its booking is sent.",
    ],
    actions: [],
  }),
});

export const undecidedLosses = attentionSource({
  select: (db) =>
    bookingsWithBills(db)
      .innerJoin("payments", "payments.bookingId", "bookings.id")
      .innerJoin("refunds", "refunds.paymentId", "payments.id")
      .select(["refunds.id as refundId", "unexplained as amount", "cause", "payments.bookingId"])
      .where("unexplained", ">", sql.lit(0)),
  orderBy: ["refunds.createdAt", "refunds.id"],
  present: (loss, { clock }) => {
    const ownersShare = (absorbed: number) =>
      formatRupees(
        reckon({ ...loss, absorbed: loss.absorbed + absorbed }, clock.now()).ownerPayout,
      );
    const [ifShared, ifAbsorbed] = [ownersShare(0), ownersShare(loss.amount)];
    const isMoot = ifShared === ifAbsorbed;
    const refund = { id: loss.refundId, amount: loss.amount };
    const stands = loss.status === "confirmed" || loss.status === "requested";
    return {
      ...loss,
      kind: "loss",
      title:
        loss.cause === "dispute"
          ? "A dispute was lost"
          : "Razorpay made a refund that we did not ask for",
      details: [
        "The guest has this money, and the ledger counts it as refunded.",
        isMoot
          ? `The owner earns ${ifShared} whoever bears it.`
          : `The owner earns ${ifShared} if they share the loss, and ${ifAbsorbed} if Amrai bears it.`,
        ...(stands ? ["The booking still stands. Cancel it if the guest is not coming."] : []),
      ],
      actions: isMoot
        ? actionsOn(refund, "absorbLoss")
        : actionsOn(refund, "shareLoss", "absorbLoss"),
    };
  },
});

export const ownersDebts = attentionSource({
  select: (db) =>
    db
      .selectFrom("ownerDebts")
      .innerJoin("users", "users.id", "ownerDebts.ownerId")
      .select(["users.id", "name", "deletedAt", "amount", "bookingId", "sealedIdentity"])
      .where("amount", ">", sql.lit(0)),
  orderBy: ["ownerDebts.since", "users.id"],
  present: ({ name, deletedAt, sealedIdentity, ...debt }, { vault }) => ({
    ...debt,
    kind: "debt",
    title: deletedAt ? "An owner has left with a debt" : "An owner owes us money",
    details: deletedAt
      ? [
          "They have deleted their account, so no new stay will pay it off.",
          ...(sealedIdentity
            ? [`Kept for the claim: ${vault.open(sealedIdentity).toString()}.`]
            : []),
        ]
      : [`It comes out of ${name}'s next payouts, unless they pay it into our bank first.`],
    actions: actionsOn(debt, "recordOwnerRepayment", "writeOffDebt"),
  }),
});
