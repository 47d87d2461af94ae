import { hash } from "node:crypto";
import { after, dayMs, hourMs } from "@amrai/core/dates";
import { sql } from "kysely";
import type { Insertable, Selectable, Updateable } from "kysely";
import type { Db, Tables, Tx } from "../../platform/database";
import { isBankReference } from "../ledger/bank-references";

type Attempts = Tables["transferAttempts"];
export type Attempt = Selectable<Attempts>;

/** How long Razorpay is given to carry out a request that it did not answer. */
const landingMs = dayMs;
/** Razorpay may answer a key with the refusal that it saved, so no key is tried for longer than this. */
const keyKeptMs = 7 * dayMs;

/** 32 characters, which leaves room for a number in a receipt and fits RazorpayX's keys. */
export const keyFrom = (...parts: (string | number)[]) =>
  hash("sha256", parts.join("/")).slice(0, 32);

/** A receipt is a transfer's key, a hyphen and a number in base 36. */
export const keyIn = (receipt: string | null) => /^(\w+)-\w+$/.exec(receipt ?? "")?.[1];

/**
 * The receipt after the last one that Razorpay is known to have used. It stays the same after a
 * refusal, so a request that lands late is found under the receipt that we are about to use.
 */
export async function nextReceipt(db: Db, key: string): Promise<string> {
  const earlier = await db
    .selectFrom("transferAttempts")
    .select(["receipt", "gatewayId"])
    .where(sql`split_part(receipt, '-', 1)`, "=", key)
    .$narrowType<{ receipt: string }>()
    .execute();
  const numbers = earlier.map(
    ({ receipt, gatewayId }) => parseInt(receipt.slice(key.length + 1), 36) + (gatewayId ? 1 : 0),
  );
  return `${key}-${Math.max(1, ...numbers).toString(36)}`;
}

/** The money has left, or is leaving. */
export const isLive = (attempt?: Pick<Attempt, "status">) =>
  attempt?.status === "under_way" || attempt?.status === "paid";

/** Until these have passed, the money may leave under no other key, and not by hand. */
export function hoursToLand(attempts: Attempt[], now: Date): number {
  const ends = attempts.map(({ gatewayId, unansweredAt }) =>
    gatewayId || !unansweredAt ? 0 : unansweredAt.getTime() + landingMs - now.getTime(),
  );
  return Math.ceil(Math.max(0, ...ends) / hourMs);
}

/** Whether this request went unanswered lately. A key begins with the digest of its request. */
export function awaitsAnswerTo(attempt: Attempt, digest: string, now: Date) {
  const { unansweredAt, idempotencyKey } = attempt;
  const isRecent = unansweredAt !== null && now < after(unansweredAt, keyKeptMs);
  return isRecent && idempotencyKey?.startsWith(digest);
}

/** An attempt as the staff's list of differences names it. */
export const asDifference = ({ gatewayId, transferId, amount, bookingId }: Attempt) => ({
  id: gatewayId ?? transferId,
  amount,
  bookingId,
});

/** The ids of the bookings with an attempt that Razorpay or a bank knows by what was typed. */
export const bookingsWithTransfer = (typed: string) =>
  sql`select booking_id from transfer_attempts where gateway_id = ${typed} or ${isBankReference(typed)}`;

const columns = [
  "id",
  "transferId",
  "bookingId",
  "way",
  "amount",
  "status",
  "since",
  "isCurrent",
  "receipt",
  "idempotencyKey",
  "sealedBank",
  "unansweredAt",
  "gatewayId",
  "bankReference",
  "trouble",
  "sentBack",
] as const;

export const attemptsOf = (db: Db, transferId: string): Promise<Attempt[]> =>
  db
    .selectFrom("transferAttempts")
    .select(columns)
    .where("transferId", "=", transferId)
    .orderBy("id")
    .execute();

export const addAttempt = (
  tx: Tx,
  { id, bookingId }: { id: string; bookingId: string | null },
  attempt: Omit<Insertable<Attempts>, "transferId">,
): Promise<Attempt> =>
  tx
    .insertInto("transferAttempts")
    .values({ ...attempt, transferId: id, bookingId })
    .returning(columns)
    .executeTakeFirstOrThrow();

export const updateAttempt = (tx: Tx, id: number, changes: Updateable<Attempts>) =>
  tx
    .updateTable("transferAttempts")
    .set(changes)
    .where("id", "=", id)
    .returning(columns)
    .executeTakeFirstOrThrow();
