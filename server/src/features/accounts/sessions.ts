import { after, dayMs } from "@amrai/core/dates";
import { createSigner } from "fast-jwt";
import type { Db, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { redeemSignInCode } from "./email-codes";
import { profileColumns } from "./profile";

const sessionDays = 400;

export async function signInWithCode(deps: Deps, { email, code }: { email: string; code: string }) {
  await redeemSignInCode(deps, email, code);
  return deps.db.transaction().execute((tx) => startSession(tx, deps, email));
}

/** Signs a device in to the account with this proven email, which is opened if it is new. */
export async function startSession(tx: Tx, { clock, settings }: Deps, email: string) {
  const now = clock.now();
  const { authSubject, ...user } = await tx
    .insertInto("users")
    .values({ email, createdAt: now })
    // The update changes nothing, but returns the row and locks it against deletion.
    .onConflict((clash) => clash.column("email").doUpdateSet({ deletedAt: null }))
    .returning([...profileColumns, "authSubject"])
    .$narrowType<{ email: string }>()
    .executeTakeFirstOrThrow();
  const signIn = await tx
    .insertInto("signIns")
    .values({ userId: user.id, createdAt: now, expiresAt: after(now, sessionDays * dayMs) })
    .returning("id")
    .executeTakeFirstOrThrow();

  const sign = createSigner({ key: settings.SESSION_SECRET, algorithm: "HS256" });
  return { token: sign({ sub: authSubject, sid: signIn.id }), user };
}

export const signOut = (db: Db, signInId: string) =>
  db.deleteFrom("signIns").where("id", "=", signInId).execute();

export const clearExpiredSignIns = ({ db, clock }: Deps) =>
  db.deleteFrom("signIns").where("expiresAt", "<=", clock.now()).execute();
