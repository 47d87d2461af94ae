import type { Paise } from "@amrai/core/money";
import { sql } from "kysely";
import type { InferResult } from "kysely";
import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres";
import type { Db } from "../../platform/database";
import { statement } from "../../platform/statement";
import { whyRefundsWait } from "../payments/refund-obstacles";
import { netOfDebt } from "../payouts/debts";
import { isBookingsOwn, isUnsent } from "../payouts/payout-rows";
import { isUnbanked, payoutStops } from "../payouts/stops";
import { payoutActions, payoutStory, refundActions, refundStory } from "./transfer-story";
import type { TriedTransfer } from "./transfer-story";

/** A booking's refunds and its own payout, as the desk shows them. */
export async function transfersOf(db: Db, bookingId: string) {
  const [refunds, [payout]] = await Promise.all([
    readRefunds(db, { bookingId }),
    readPayout(db, { bookingId }),
  ]);
  return { refunds: refunds.map(presentRefund), payout: payout ? presentPayout(payout) : null };
}

// One that has fallen to nothing is left out, unless someone may still have to record paying it.
const readRefunds = statement<{ bookingId: string }>()((db, arg) =>
  selectRefunds(db)
    .where("payments.bookingId", "=", arg("bookingId"))
    .where((eb) => eb("refunds.amount", ">", 0).or("takenOverAmount", "is not", null))
    .orderBy("refunds.createdAt"),
);

const readPayout = statement<{ bookingId: string }>()((db, arg) =>
  selectPayouts(db)
    .where("payouts.bookingId", "=", arg("bookingId"))
    .where("extra", "=", 0)
    .where((eb) => eb.or([isBookingsOwn, eb("takenOverAmount", "is not", null)])),
);

export const selectRefunds = (db: Db) =>
  db
    .selectFrom("refunds")
    .innerJoin("payments", "payments.id", "refunds.paymentId")
    .select(["refunds.id", "refunds.amount", "status", "cause", "paymentId", "payments.bookingId"])
    .select(triedColumns(db, "refunds"))
    .select(whyRefundsWait(sql.ref("refunds.paymentId")).as("waitsFor"));

export const selectPayouts = (db: Db) =>
  db
    .selectFrom("payouts")
    .leftJoin("ownerDebts", "ownerDebts.ownerId", "payouts.ownerId")
    .select(["payouts.id", "payouts.amount", "status", "payouts.bookingId", "deducted", "extra"])
    .select(triedColumns(db, "payouts"))
    .select([payoutStops.as("stops"), isUnbanked.as("unbanked")])
    .select(sql<Paise>`coalesce(owner_debts.amount, 0)`.as("ownersDebt"));

function triedColumns(db: Db, table: "refunds" | "payouts") {
  const taker = db
    .selectFrom("users")
    .select(["users.id", "users.name"])
    .where("users.id", "=", sql.ref<string>(`${table}.takenOverBy`));
  const attempts = db
    .selectFrom("transferAttempts as a")
    .select(["a.way", "a.status", "a.amount", "a.gatewayId", "a.bankReference", "a.since"])
    .select(["a.trouble", "a.isCurrent"])
    .where("a.transferId", "=", sql.ref<string>(`${table}.id`))
    .orderBy("a.id");
  return [
    "attempts as tries",
    "failure",
    "bankReference",
    "takenOverAmount",
    "checkAt",
    jsonObjectFrom(taker).as("takenOverBy"),
    jsonArrayFrom(attempts).as("attempts"),
  ] as const;
}

export function presentRefund(row: InferResult<ReturnType<typeof selectRefunds>>[number]) {
  return { ...row, ...attemptsIn(row), details: refundStory(row), actions: refundActions(row) };
}

/** Its `amount` is what would reach the bank if it left now, and `debt` what is kept back of it. */
export function presentPayout(row: InferResult<ReturnType<typeof selectPayouts>>[number]) {
  const isOpen = isUnsent(row);
  const amount = isOpen && !row.takenOverBy ? netOfDebt(row.amount, row.ownersDebt) : row.amount;
  const stops = isOpen ? row.stops : [];
  const payout = { ...row, amount, stops, debt: Math.max(0, row.deducted + row.amount - amount) };
  return {
    ...payout,
    ...attemptsIn(row),
    held: stops.length > 0,
    details: payoutStory(payout),
    actions: payoutActions(payout),
  };
}

const attemptsIn = ({ attempts }: TriedTransfer) => ({
  gatewayId: attempts.find(({ isCurrent }) => isCurrent)?.gatewayId ?? null,
  attempts: attempts.map((attempt) => ({ ...attempt, since: new Date(attempt.since) })),
});
