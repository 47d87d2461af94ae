import type { createSession } from "@amrai/core/contract/accounts";
import { after, dayMs } from "@amrai/core/dates";
import { createSigner } from "fast-jwt";
import type { Db, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { Call } from "../../platform/http/endpoint";
import { redeemSignInCode } from "./email-codes";
import { rememberCaller } from "./familiar-callers";
import type { Caller } from "./familiar-callers";
import { profileColumns } from "./profile";

const sessionDays = 400;

export async function signInWithCode(deps: Deps, { body, client }: Call<typeof createSession>) {
  const { email, code, deviceKey } = body;
  const caller = { client, deviceKey };
  await redeemSignInCode(deps, email, code, caller);
  return deps.db.transaction().execute((tx) => startSession(tx, deps, email, caller));
}

/** Signs a device in to the account with this proven email, which is opened if it is new. */
export async function startSession(tx: Tx, deps: Deps, email: string, caller: Caller) {
  const now = deps.clock.now();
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
  await rememberCaller(tx, deps, user, caller);

  const sign = createSigner({ key: deps.settings.SESSION_SECRET, algorithm: "HS256" });
  return { token: sign({ sub: authSubject, sid: signIn.id }), user };
}

export const signOut = (db: Db, signInId: string) =>
  db.deleteFrom("signIns").where("id", "=", signInId).execute();

export const clearExpiredSignIns = ({ db, clock }: Deps) =>
  db.deleteFrom("signIns").where("expiresAt", "<=", clock.now()).execute();
