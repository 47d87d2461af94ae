import { createPrivateKey } from "node:crypto";
import { createRemoteJWKSet, errors, jwtVerify, SignJWT } from "jose";
import type { AppleEvent, AppleSignIn } from "../ports/apple";
import { callService, formPost } from "./call-service";
import { withDeadline } from "./deadline";

interface AppleAccess {
  /** Such as `https://appleid.apple.com`. */
  apiUrl: string;
  /** The app's bundle identifier. */
  clientId: string;
  teamId: string;
  keyId: string;
  /** The text of the `.p8` file. */
  privateKey: string;
}

/** Apple sends each flag as a boolean or as text. */
interface IdentityClaims {
  sub: string;
  email?: string;
  email_verified?: boolean | string;
  is_private_email?: boolean | string;
}

interface RawEvent {
  type: string;
  sub: string;
}

/** Apple's manual shows `events` as an object, and its servers send that object's JSON as text. */
interface EventClaims {
  iat: number;
  events: RawEvent | string;
}

/** Apple has spelt a deletion both ways. */
const eventKinds: Record<string, AppleEvent["kind"]> = {
  "consent-revoked": "consent_revoked",
  "account-deleted": "account_deleted",
  "account-delete": "account_deleted",
};

const issuer = "https://appleid.apple.com";

/** With these the library says that it couldn't get Apple's keys. Its others are about the token. */
const keyFailures = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

export function createAppleSignIn(access: AppleAccess, deadlineMs = 8000): AppleSignIn {
  const { apiUrl, clientId, teamId, keyId } = access;
  const privateKey = createPrivateKey(access.privateKey);
  const keys = createRemoteJWKSet(new URL(`${apiUrl}/auth/keys`), { timeoutDuration: deadlineMs });

  async function post(path: string, fields: Record<string, string>) {
    const secret = await new SignJWT({ iss: teamId, aud: issuer, sub: clientId })
      .setProtectedHeader({ alg: "ES256", kid: keyId })
      .setIssuedAt()
      .setExpirationTime("5 minutes")
      .sign(privateKey);
    const form = { client_id: clientId, client_secret: secret, ...fields };
    const reply = await callService("Apple", deadlineMs, formPost(apiUrl + path, form));
    const body = reply.body.toString();
    if (reply.ok) return body;
    const [, error = "no reason"] = /"error": *"(\w+)"/.exec(body) ?? [];
    if (error === "invalid_grant") return null;
    throw new Error(`Apple answered ${reply.status} (${error})`);
  }

  /** Null unless Apple signed the token for our app, and it has not expired. */
  async function claimsIn<Claims>(token: string) {
    const expected = { issuer, audience: clientId, algorithms: ["RS256"] };
    const verify = () => jwtVerify<Claims>(token, keys, expected);
    try {
      return (await withDeadline("Apple", deadlineMs, verify)).payload;
    } catch (error) {
      if (error instanceof errors.JOSEError && !keyFailures.includes(error.code)) return null;
      throw error;
    }
  }

  return {
    async redeem(code) {
      const body = await post("/auth/token", { grant_type: "authorization_code", code });
      if (body === null) return null;
      const tokens = JSON.parse(body) as { id_token: string; refresh_token: string };
      const claims = await claimsIn<IdentityClaims>(tokens.id_token);
      if (!claims) throw new Error("Apple's reply holds no token that it signed for our app");
      const email = (isSet(claims.email_verified) && claims.email?.toLowerCase()) || null;
      // Relay addresses have more than one domain, so only the flag tells them.
      const isApples = isSet(claims.is_private_email) || /@(icloud|me|mac)\.com$/.test(email ?? "");
      return {
        subject: claims.sub,
        email,
        vouchesForEmail: isApples,
        refreshToken: tokens.refresh_token,
      };
    },
    async revoke(token) {
      await post("/auth/revoke", { token, token_type_hint: "refresh_token" });
    },
    async readEvent(payload) {
      const claims = await claimsIn<EventClaims>(payload);
      // An ID token has the same signature and audience, and no events.
      if (!claims?.events) return null;
      const { events, iat } = claims;
      const { type, sub } = typeof events === "string" ? (JSON.parse(events) as RawEvent) : events;
      return { kind: eventKinds[type] ?? "other", subject: sub, sentAt: new Date(iat * 1000) };
    },
  };
}

const isSet = (flag?: boolean | string) => String(flag) === "true";
