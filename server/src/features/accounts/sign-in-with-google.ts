import type { createGoogleSession } from "@amrai/core/contract/accounts";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict, invalid, unavailable } from "../../platform/errors";
import type { Call } from "../../platform/http/endpoint";
import { signInLinked } from "./sessions";
import { redeemSignInCode, sendSignInCode } from "./sign-in-codes";
import { holderOf } from "./ways";
import type { Way } from "./ways";

export async function signInWithGoogle(deps: Deps, call: Call<typeof createGoogleSession>) {
  const { idToken, code, deviceKey } = call.body;
  const caller = { client: call.client, deviceKey };
  const { way, email, vouchesForEmail, name } = await askGoogle(deps, idToken);

  // Anyone can open a Google account under an address that Google doesn't run, or keep one after
  // losing the address, so such a token alone joins no account.
  const needsCode = !vouchesForEmail && !(await holderOf(deps.db, way));
  if (needsCode) {
    if (code === undefined) {
      await sendSignInCode(deps, email, caller);
      return { email, name, session: null };
    }
    await redeemSignInCode(deps, email, code, caller);
  }

  const provenEmail = vouchesForEmail || needsCode ? email : null;
  return { email, name, session: await signInLinked(deps, way, provenEmail, caller) };
}

export async function askGoogle({ google, log }: Deps, idToken: string) {
  if (!google) throw conflict("not_offered", t("Google sign-in isn't available. Use your email."));
  const identity = await google.verify(idToken).catch((err: unknown) => {
    log.error({ err }, "Google's keys could not be fetched");
    throw unavailable(t("We couldn't reach Google. Try again, or use your email."));
  });
  if (!identity) throw invalid("idToken", t("Google didn't confirm who you are. Try again."));
  const way: Way = { kind: "google", subject: identity.subject, address: identity.email };
  return { ...identity, way };
}
