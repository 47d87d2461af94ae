import type { createGoogleSession } from "@amrai/core/contract/accounts";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, invalid, unavailable } from "../../platform/errors";
import type { Call } from "../../platform/http/endpoint";
import { redeemSignInCode, sendSignInCode } from "./email-codes";
import { startSession } from "./sessions";

export async function signInWithGoogle(deps: Deps, call: Call<typeof createGoogleSession>) {
  const { idToken, code, deviceKey } = call.body;
  const caller = { client: call.client, deviceKey };
  const { subject, email, vouchesForEmail, name } = await verify(deps, idToken);
  const linked = await findLinkedAccount(deps.db, subject);

  // Anyone can open a Google account under an address that Google doesn't run, or keep one after
  // losing the address, so such a token alone joins no account.
  if (!linked && !vouchesForEmail) {
    if (code === undefined) {
      await sendSignInCode(deps, email, caller);
      return { email, name, session: null };
    }
    await redeemSignInCode(deps, email, code, caller);
  }

  return deps.db.transaction().execute(async (tx) => {
    const session = await startSession(tx, deps, linked?.email ?? email, caller);
    await tx
      .insertInto("googleIdentities")
      .values({ subject, userId: session.user.id })
      .onConflict((clash) => clash.doNothing())
      .execute();
    return { email, name, session };
  });
}

async function verify({ google, log }: Deps, idToken: string) {
  if (!google) throw conflict("not_offered", "Google sign-in isn't available. Use your email.");
  const identity = await google.verify(idToken).catch((err: unknown) => {
    log.error({ err }, "Google's keys could not be fetched");
    throw unavailable("We couldn't reach Google. Try again, or use your email.");
  });
  if (!identity) throw invalid("idToken", "Google didn't confirm who you are. Try again.");
  return identity;
}

function findLinkedAccount(db: Db, subject: string) {
  return db
    .selectFrom("googleIdentities")
    .innerJoin("users", "users.id", "googleIdentities.userId")
    .select("users.email")
    .where("subject", "=", subject)
    .executeTakeFirst();
}
