import { kindOf } from "@amrai/core/contract/sign-in-ways";
import type { WayKind } from "@amrai/core/contract/sign-in-ways";
import { sql } from "kysely";
import type { Db, Tx } from "../../platform/database";
import { lockUnlessDeleted } from "./lock-account";
import { revokeLater } from "./revoke-apple-token";

/** A way to sign in that someone has just proved is theirs. */
export interface Way {
  kind: WayKind;
  subject: string;
  address: string | null;
  sealedToken?: Buffer;
}

export const wayAt = (address: string): Way => ({
  kind: kindOf(address),
  subject: address,
  address,
});

export const waysOf = (db: Db, userId: string) =>
  db
    .selectFrom("signInWays")
    .select(["kind", "subject", "address"])
    .where("userId", "=", userId)
    .orderBy("kind")
    .execute();

export async function holderOf(db: Db, { kind, subject }: Way) {
  const held = db.selectFrom("signInWays").where((eb) => eb.and({ kind, subject }));
  return (await held.select("userId").executeTakeFirst())?.userId;
}

/** Locks the way, though it may have no row yet, and then the account that it opens, if any. */
export async function lockHolderOf(tx: Tx, way: Way) {
  await lockWay(tx, way);
  const userId = await holderOf(tx, way);
  // While we waited for the account, it may have given the way up.
  return userId && (await lockUnlessDeleted(tx, userId)) ? holderOf(tx, way) : undefined;
}

export async function lockWay(tx: Tx, { kind, subject }: Way) {
  await sql`select pg_advisory_xact_lock(hashtext(${kind}), hashtext(${subject}))`.execute(tx);
}

/** The locked account that this way opens, which is a new one if there was none. */
export async function accountFor(tx: Tx, way: Way, now: Date) {
  const holder = await lockHolderOf(tx, way);
  if (holder) return holder;
  const { id } = await tx
    .insertInto("users")
    .values({ createdAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  await attachWay(tx, id, way);
  return id;
}

/** The caller has locked both, and the way opens no other account. */
export async function attachWay(tx: Tx, userId: string, way: Way) {
  await tx
    .insertInto("signInWays")
    .values({ ...way, userId })
    .onConflict((clash) => clash.columns(["kind", "subject"]).doUpdateSet(way))
    .execute();
  const user = tx.updateTable("users").where("id", "=", userId);
  if (way.kind === "email") await user.set({ email: way.subject }).execute();
  if (way.kind === "mobile") await user.set({ phone: way.subject, phoneConfirmed: true }).execute();
}

export async function markMobileProved(tx: Tx, { kind, subject }: Way, provedAt: Date) {
  if (kind !== "mobile") return;
  const way = tx.updateTable("signInWays").where((eb) => eb.and({ kind, subject }));
  await way.set({ provedAt }).execute();
}

/** Takes away a locked account's ways of one kind, or all of them. */
export async function detachWays(tx: Tx, userId: string, only?: WayKind) {
  const removed = await tx
    .deleteFrom("signInWays")
    .where((eb) => eb.and({ userId, kind: only }))
    .returning(["kind", "subject", "sealedToken"])
    .execute();
  const user = tx.updateTable("users").where("id", "=", userId);
  for (const { kind, subject, sealedToken } of removed) {
    if (kind === "email") await user.set({ email: null }).execute();
    // The number may now be someone else's, so it gets no more texts.
    if (kind === "mobile")
      await user.set({ phoneConfirmed: false }).where("phone", "=", subject).execute();
    if (sealedToken) await revokeLater(tx, sealedToken);
  }
}
