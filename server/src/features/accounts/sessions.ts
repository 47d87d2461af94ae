import { after, dayMs } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { createSigner } from "fast-jwt";
import type { Db, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { forbidden } from "../../platform/errors";
import { rememberCaller } from "./familiar-callers";
import type { Caller } from "./familiar-callers";
import { profileColumns } from "./profile";
import { accountFor, attachWay, lockHolderOf, wayAt } from "./ways";
import type { Way } from "./ways";

const sessionDays = 400;

/** Numbers are reissued, and whoever gets one next must not get the staff's desk with it. */
export const notForStaff = () => forbidden(t("Staff can't sign in by text. Use your email."));

/**
 * Signs in by a Google or Apple account. One that is new to us joins or opens the account with
 * `provenEmail`, and without that opens an account that has no email.
 */
export function signInLinked(deps: Deps, way: Way, provenEmail: string | null, caller: Caller) {
  return deps.db.transaction().execute(async (tx) => {
    const userId =
      (await lockHolderOf(tx, way)) ??
      (await accountFor(tx, provenEmail ? wayAt(provenEmail) : way, deps.clock.now()));
    await attachWay(tx, userId, way);
    return startSession(tx, deps, { userId, way, caller });
  });
}

/** Signs a device in to a locked account. */
export async function startSession(
  tx: Tx,
  deps: Deps,
  { userId, way, caller }: { userId: string; way: Way; caller: Caller },
) {
  const now = deps.clock.now();
  const { authSubject, ...user } = await tx
    .selectFrom("users")
    .select([...profileColumns, "authSubject"])
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  if (way.kind === "mobile" && user.roles.includes("reviewer")) throw notForStaff();
  const signIn = await tx
    .insertInto("signIns")
    .values({ userId, way: way.kind, createdAt: now, expiresAt: after(now, sessionDays * dayMs) })
    .returning("id")
    .executeTakeFirstOrThrow();
  const address = way.kind === "mobile" ? way.subject : user.email;
  if (address) await rememberCaller(tx, deps, userId, address, caller);

  const sign = createSigner({ key: deps.settings.SESSION_SECRET, algorithm: "HS256" });
  return { token: sign({ sub: authSubject, sid: signIn.id }), user };
}

export const signOut = (db: Db, signInId: string) =>
  db.deleteFrom("signIns").where("id", "=", signInId).execute();

/** A device can outlast the way that it came in by, so removing ways doesn't reach them all. */
export const signOutOthers = (db: Db, userId: string, signInId: string) =>
  db.deleteFrom("signIns").where("userId", "=", userId).where("id", "<>", signInId).execute();

export const clearExpiredSignIns = ({ db, clock }: Deps) =>
  db.deleteFrom("signIns").where("expiresAt", "<=", clock.now()).execute();
