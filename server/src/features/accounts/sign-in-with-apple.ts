import type { createAppleSession, linkAppleSession } from "@amrai/core/contract/accounts";
import { hourMs } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict, invalid, unavailable } from "../../platform/errors";
import type { Call } from "../../platform/http/endpoint";
import type { AppleIdentity } from "../../ports/apple";
import { signInLinked } from "./sessions";
import { redeemSignInCode, sendSignInCode } from "./sign-in-codes";
import { detachWays, holderOf, lockHolderOf, wayAt } from "./ways";
import type { Way } from "./ways";

/** Apple's code works once, so what it proved waits in the app, sealed, while ours is fetched. */
interface Ticket {
  apple: AppleIdentity & { email: string };
  untilMs: number;
}

export async function signInWithApple(
  deps: Deps,
  { body, client }: Call<typeof createAppleSession>,
) {
  const caller = { client, deviceKey: body.deviceKey };
  const apple = await askApple(deps, body.authorizationCode);
  const { email } = apple;
  const way = wayOf(deps, apple);
  const isLinked = (await holderOf(deps.db, way)) !== undefined;

  // Apple checked the address once, but an Apple account outlasts a mailbox that has changed hands.
  if (!isLinked && email && !apple.vouchesForEmail && (await holderOf(deps.db, wayAt(email)))) {
    await sendSignInCode(deps, email, caller);
    const ticket: Ticket = { apple: { ...apple, email }, untilMs: +deps.clock.now() + hourMs };
    const sealed = deps.vault.seal(JSON.stringify(ticket)).toString("base64url");
    return { session: null, link: { email, ticket: sealed } };
  }
  return { session: await signInLinked(deps, way, isLinked ? null : email, caller), link: null };
}

export async function linkApple(deps: Deps, { body, client }: Call<typeof linkAppleSession>) {
  const caller = { client, deviceKey: body.deviceKey, retryKey: body.retryKey };
  const apple = readTicket(deps, body.ticket);
  if (!apple) throw invalid("ticket", t("That took too long. Sign in with Apple again."));
  await redeemSignInCode(deps, apple.email, body.code, caller);
  return signInLinked(deps, wayOf(deps, apple), apple.email, caller);
}

export const proveApple = async (deps: Deps, authorizationCode: string) =>
  wayOf(deps, await askApple(deps, authorizationCode));

/**
 * Someone who unlinks Amrai in Apple's settings is signed out wherever Apple signed them in. The
 * way itself stays, since linking again gives the same subject, and it may be their only one.
 *
 * A deleted Apple account never signs in again, so that way goes. Its devices stay signed in,
 * because they may be the person's last chance to reach their trips and add another way.
 */
export async function takeInAppleEvent({ apple, db }: Deps, payload: string) {
  const event = await apple?.readEvent(payload);
  // Not translated: only Apple's servers read it.
  if (!event) throw invalid("payload", "Apple didn't sign this for our app.");
  const { kind, subject, sentAt } = event;
  await db.transaction().execute(async (tx) => {
    const userId = await lockHolderOf(tx, { kind: "apple", subject, address: null });
    if (!userId) return;
    if (kind === "account_deleted") await detachWays(tx, userId, "apple");
    if (kind === "consent_revoked") {
      await tx
        .deleteFrom("signIns")
        .where((eb) => eb.and({ userId, way: "apple" }))
        // An event that is late or repeated must not end a session that began after it.
        .where("createdAt", "<=", sentAt)
        .execute();
    }
  });
  return { received: true };
}

async function askApple({ apple, log }: Deps, authorizationCode: string) {
  if (!apple)
    throw conflict("not_offered", t("Sign in with Apple isn't available. Use your email."));
  const identity = await apple.redeem(authorizationCode).catch((err: unknown) => {
    log.error({ err }, "Apple did not take a sign-in");
    throw unavailable(t("We couldn't reach Apple. Try again, or use your email."));
  });
  if (!identity)
    throw invalid("authorizationCode", t("Apple didn't confirm who you are. Try again."));
  return identity;
}

function wayOf({ vault }: Deps, { subject, email, refreshToken }: AppleIdentity): Way {
  return { kind: "apple", subject, address: email, sealedToken: vault.seal(refreshToken) };
}

function readTicket({ vault, clock }: Deps, sealed: string) {
  try {
    const ticket = JSON.parse(vault.open(Buffer.from(sealed, "base64url")).toString()) as Ticket;
    return +clock.now() < ticket.untilMs ? ticket.apple : undefined;
  } catch {
    return undefined;
  }
}
