import { amountToAsk, upiLimit } from "@amrai/core/balance";
import { reckon } from "@amrai/core/bill";
import type { Booking as Reply } from "@amrai/core/contract/bookings";
import type { Actor } from "@amrai/core/contract/earnings";
import { addDays, after, dateInIndia, dayMs } from "@amrai/core/dates";
import { leastRefund } from "@amrai/core/divide-refund";
import { canPay, contactDays, isOpen, isReviewable, moves } from "@amrai/core/lifecycle";
import { maskContacts } from "@amrai/core/mask-contacts";
import type { Paise } from "@amrai/core/money";
import { refundCauses } from "@amrai/core/refunds";
import { showBill } from "@amrai/core/show-bill";
import { sql } from "kysely";
import type { Expression } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { Deps } from "../../platform/deps";
import type { Unsent } from "../../platform/http/endpoint";
import { statement } from "../../platform/statement";
import { wordStock } from "../../platform/stock-words";
import { approvedCover, coverOf } from "../listings/cover";
import { isUnpaid } from "../payments/charges";
import { awaitedUntil } from "./awaited-payment";
import { bookingsWithBills, ensureVisible } from "./booking-rows";
import type { BookingKey } from "./booking-rows";
import { changeColumns } from "./changes/change-rows";
import { isChangeable } from "./changes/quote-change";
import { showChanges } from "./changes/show-changes";
import { canPayBalance } from "./charge-balance";

/** Razorpay's "5 to 10 working days". */
const refundArrivalDays = 14;

export type BookingRow = Awaited<ReturnType<typeof selectBooking>>[number];

/** A booking as its guest sees it. The owner's and the staff's pages start from the same. */
export async function readBooking(deps: Deps, key: BookingKey) {
  const now = deps.clock.now();
  const [row] = await selectBooking(deps.db, { id: key.id, now });
  return showBooking(deps, ensureVisible(row, key), now);
}

export function showBooking({ payments, settings }: Deps, row: BookingRow, now: Date) {
  const reckoning = reckon(row, now);
  const changes = showChanges(row, row.changes, now);
  const arrival = arrivalOf(row, now);
  const reply = {
    paymentKeyId: payments.keyId,
    ...row,
    ...showBill(row, row, now),
    ...moneyOf(row),
    ...changes,
    changeable: !changes.change && isChangeable(row, now) && row.listingStatus !== "suspended",
    due: row.status === "expired" ? 0 : reckoning.due,
    balance: canPayBalance(row, now)
      ? waysToPay(reckoning.due, settings.PAYMENT_LIMIT_PAISE)
      : null,
    cover: coverOf(row),
    invoiced: row.tax !== null,
    abandoned: row.abandonedAt !== null,
    arrival,
    rules: arrival ? row.rules : maskContacts(row.rules),
    actions: actionsOf(row, now),
    timeline: row.moves.map(({ move, reason, madeAt, actor }) => ({
      move,
      reason: wordStock(move === "reject" && reason ? maskContacts(reason) : reason),
      actor: moves[move].by === "owner" && actor ? actor : undefined,
      status: moves[move].to,
      at: new Date(madeAt),
    })),
  } satisfies Unsent<Reply>;
  return { reckoning, soldLines: row.lines, ...reply };
}

function waysToPay(due: Paise, paymentLimit: Paise) {
  const part = amountToAsk(due, Math.min(upiLimit, paymentLimit));
  return { payableAtOnce: due <= paymentLimit, part: part < due ? part : null };
}

/**
 * `refundAmount` and `refundStatus` leave out money that was sent back for not being due.
 * A hold that was never sold has no payment on its bill, so they tell of the first that came for it.
 */
function moneyOf(row: BookingRow) {
  const counted = row.soldAt
    ? row.payments.filter(({ onBill }) => onBill)
    : row.payments.slice(0, 1);
  const own = row.refunds.filter(
    ({ paymentId, cause }) => cause !== "excess" && counted.some(({ id }) => id === paymentId),
  );
  const worst = (["failed", "pending", "done"] as const).find((status) =>
    own.some((refund) => refund.status === status),
  );
  return {
    paymentId: row.paymentId ?? counted[0]?.id ?? null,
    refundAmount: row.soldAt ? row.returned : (counted[0]?.refunded ?? 0),
    refundStatus: worst ?? ("none" as const),
    payments: row.payments.map((paid) => ({ ...paid, capturedAt: new Date(paid.capturedAt) })),
    refunds: row.refunds.map((refund) => ({
      ...refund,
      friendName: row.payments.find(({ id }) => id === refund.paymentId)?.friendName,
      why: refundCauses[refund.cause],
      createdAt: new Date(refund.createdAt),
      expectedBy:
        refund.status === "failed"
          ? null
          : addDays(dateInIndia(new Date(refund.paidAt ?? refund.createdAt)), refundArrivalDays),
    })),
  };
}

/** The phone and directions are the listing's current ones, and may hold a new gate code. */
function arrivalOf(row: BookingRow, now: Date) {
  const { status, address, lat, lng, hostName, directions, phone } = row;
  if (!["confirmed", "completed"].includes(status) || address === "") return null;
  const isRecent = now < after(row.endsAt, contactDays * dayMs);
  const contact = isRecent ? { directions, phone } : { directions: "", phone: "" };
  return { address, lat, lng, hostName, ...contact };
}

function actionsOf(row: BookingRow, now: Date) {
  const actions: Reply["actions"] = [];
  if (canPay(row, now)) actions.push("pay");
  if (isOpen("withdraw", row, now)) actions.push("withdraw");
  if (isOpen("guestCancel", row, now)) actions.push("cancel");
  if (!row.reviewed && isReviewable(row, now)) actions.push("review");
  return actions;
}

/** Only a host's reply declares an `actor`, so the name reaches no guest. */
const actorAt = (userId: Expression<string | null>) =>
  sql<Actor | null>`(select json_build_object('id', id, 'name', name) from users where id = ${userId})`.as(
    "actor",
  );

const selectBooking = statement<{ id: string; now: Date }>()((db, arg) =>
  bookingsWithBills(db)
    .innerJoin("charges as first", (join) =>
      join.onRef("first.bookingId", "=", "bookings.id").on("first.purpose", "=", "booking"),
    )
    .innerJoin("properties", "properties.id", "bookings.propertyId")
    .innerJoin("users as host", "host.id", "bookings.ownerId")
    .select([
      "first.orderId",
      "first.amount as orderAmount",
      "first.paymentId",
      "first.abandonedAt",
    ])
    .select(awaitedUntil(arg("now")).as("awaitedUntil"))
    .select(["occasion", "note", "cancelledBy", "bookings.contactPhone"])
    .select(["bookings.policy", "bookings.rules", "bookings.partyRules"])
    .select(["bookings.town", "bookings.address", "bookings.lat", "bookings.lng"])
    .select([...approvedCover, "directions", "properties.contactPhone as phone"])
    .select((eb) => [
      "host.name as hostName",
      "properties.status as listingStatus",
      sql<boolean>`bookings.status = 'confirmed' and exists (
        select from charges
        where booking_id = bookings.id and friend_id is null and proven_at is not null and ${isUnpaid}
      )`.as("confirmingPayment"),
      jsonArrayFrom(
        eb
          .selectFrom("bookingChanges")
          // A guest's own change has at most one charge.
          .leftJoin("charges as c", (join) =>
            join.onRef("c.changeId", "=", "bookingChanges.id").on("proposedBy", "=", "guest"),
          )
          .select([...changeColumns, "c.amount as asked", "c.orderId"])
          .select((change) => actorAt(change.ref("hostId")))
          .whereRef("bookingChanges.bookingId", "=", "bookings.id")
          .orderBy("number"),
      ).as("changes"),
      eb
        .exists(eb.selectFrom("reviews").select("id").whereRef("bookingId", "=", "bookings.id"))
        .as("reviewed"),
      jsonArrayFrom(
        eb
          .selectFrom("bookingMoves as m")
          .select((move) => ["m.move", "m.reason", "m.madeAt", actorAt(move.ref("m.actorId"))])
          .whereRef("m.bookingId", "=", "bookings.id")
          .orderBy("m.id"),
      ).as("moves"),
      jsonArrayFrom(
        eb
          .selectFrom("payments as p")
          .leftJoin("charges as c", "c.orderId", "p.orderId")
          .leftJoin("payingFriends as f", "f.id", "c.friendId")
          .select(["p.id", "p.orderId", "p.amount", "p.refunded", "p.method", "p.capturedAt"])
          .select(sql<boolean>`c.payment_id is not distinct from p.id`.as("onBill"))
          .select(
            sql<string | null>`case when f.id is not null then coalesce(f.name, '') end`.as(
              "friendName",
            ),
          )
          .select("f.email as friendEmail")
          .whereRef("p.bookingId", "=", "bookings.id")
          .orderBy("p.capturedAt"),
      ).as("payments"),
      jsonArrayFrom(
        eb
          .selectFrom("refunds as r")
          .innerJoin("payments as p", "p.id", "r.paymentId")
          .select(["r.id", "r.paymentId", "r.amount", "r.status", "r.cause"])
          .select(["r.bankReference", "r.createdAt", "r.paidAt"])
          .select(sql<boolean>`r.status = 'failed' and r.check_at is null`.as("byHand"))
          .where("r.amount", ">=", leastRefund)
          .whereRef("p.bookingId", "=", "bookings.id")
          .orderBy("r.createdAt"),
      ).as("refunds"),
    ])
    .where("bookings.id", "=", arg("id")),
);
