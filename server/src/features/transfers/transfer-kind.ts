import type { EntryKind } from "@amrai/core/ledger";
import type { Paise } from "@amrai/core/money";
import type { Selectable, Updateable } from "kysely";
import type { Tables, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { attemptsOf } from "./attempts";
import type { Attempt } from "./attempts";
import type { AttemptStatus, TransferColumns, TransferName, Trouble } from "./tables";

/** Money that we owe someone: a refund or a payout. */
export type Transfer = Selectable<TransferColumns> & { bookingId: string | null };

type Status = Selectable<Tables[`${TransferName}s`]>["status"];

/** Razorpay's record of one refund or payout, in words that fit both. */
export interface GatewayRecord {
  id: string;
  receipt: string | null;
  amount: Paise;
  status: Exclude<AttemptStatus, "asked" | "refused">;
  bankReference: string | null;
  trouble: Trouble | null;
  failure: string | null;
}

/** When a failed transfer is tried again. The fallback is tried at once. */
export type NextTry = "in_an_hour" | "in_a_day" | "by_fallback" | "when_staff_say";

/** A transfer that is locked, in the transaction that locked it. */
export interface Locked<T extends Transfer> {
  kind: TransferKind<T>;
  tx: Tx;
  now: Date;
  transfer: T;
  attempts: Attempt[];
  current: Attempt | undefined;
}

/** All that differs between a refund and a payout. The driver does the rest. */
export interface TransferKind<T extends Transfer> {
  name: TransferName;
  /** The transfer's status, by that of its current attempt. */
  statuses: Record<AttemptStatus | "none", Status>;
  entries: Record<"paid" | "repeated" | "byHand" | "returned", EntryKind>;
  /** A bank can still send paid money back, so Razorpay is asked daily for this long. */
  watchDays: number;
  /** The code with which staff's actions are refused once the money has gone. */
  sentCode: string;
  lock: (tx: Tx, id: string) => Promise<T | undefined>;

  /** Asks Razorpay what has already left, and takes that in. */
  look: (deps: Deps, transfer: T, receipts: string[]) => Promise<void>;
  /** Why no money may be sent for now, in a sentence for staff. */
  obstacle: (locked: Locked<T>, way: "gateway" | "hand") => Promise<string | undefined>;
  /** Settles the amount to send, and gives it. */
  finalAmount?: (locked: Locked<T>) => Promise<Paise>;
  sealedBank?: (locked: Locked<T>) => Promise<Buffer>;
  send: (deps: Deps, transfer: T, request: TransferRequest) => Promise<GatewayRecord>;

  /** An attempt becomes the current one, and its amount is not the transfer's. */
  onOtherAmount?: (locked: Locked<T>, amount: Paise) => Promise<void>;
  onPaid: (locked: Locked<T>, attempt: Attempt) => Promise<void>;
  onFailed: (locked: Locked<T>, attempt: Attempt) => Promise<NextTry>;
  /** An attempt is paid on top of the current one. */
  onRepeat?: (locked: Locked<T>, attempt: Attempt) => Promise<void>;
  /** A repeat has come back, or has taken the place of a current attempt that came back. */
  onRepeatUndone?: (locked: Locked<T>, attempt: Attempt) => Promise<void>;
  /** Runs last, whenever any attempt has been paid or has come back. */
  onMoneyMoved?: (locked: Locked<T>) => Promise<void>;
}

export interface TransferRequest {
  amount: Paise;
  receipt: string;
  idempotencyKey: string;
  sealedBank: Buffer | null;
}

/** One transaction on one locked transfer. Gives nothing if there is no such transfer. */
export function withTransfer<T extends Transfer, Result>(
  kind: TransferKind<T>,
  { db, clock }: Deps,
  id: string,
  work: (locked: Locked<T>) => Promise<Result>,
) {
  return db.transaction().execute(async (tx) => {
    const locked = await lockTransfer(kind, tx, id, clock.now());
    return locked && work(locked);
  });
}

export async function lockTransfer<T extends Transfer>(
  kind: TransferKind<T>,
  tx: Tx,
  id: string,
  now: Date,
): Promise<Locked<T> | undefined> {
  const transfer = await kind.lock(tx, id);
  if (!transfer) return undefined;
  const attempts = await attemptsOf(tx, id);
  return { kind, tx, now, transfer, attempts, current: attempts.find((it) => it.isCurrent) };
}

export async function updateTransfer<T extends Transfer>(
  { kind, tx, transfer }: Locked<T>,
  changes: Updateable<TransferColumns> & { status?: Status },
) {
  await tx.updateTable(`${kind.name}s`).set(changes).where("id", "=", transfer.id).execute();
}
