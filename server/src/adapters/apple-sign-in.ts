import { createPrivateKey } from "node:crypto";
import got from "got";
import { createRemoteJWKSet, jwtVerify, SignJWT } from "jose";
import type { AppleSignIn } from "../ports/apple";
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
interface Claims {
  sub: string;
  email?: string;
  email_verified?: boolean | string;
  is_private_email?: boolean | string;
}

const issuer = "https://appleid.apple.com";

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
    const { ok, statusCode, body } = await withDeadline("Apple", deadlineMs, (signal) =>
      got.post(apiUrl + path, { form, signal, throwHttpErrors: false }),
    );
    if (ok) return body;
    const [, error = "no reason"] = /"error": *"(\w+)"/.exec(body) ?? [];
    if (error === "invalid_grant") return null;
    throw new Error(`Apple answered ${statusCode} (${error})`);
  }

  async function claimsIn(idToken: string) {
    const expected = { issuer, audience: clientId, algorithms: ["RS256"] };
    const { payload } = await withDeadline("Apple", deadlineMs, () =>
      jwtVerify<Claims>(idToken, keys, expected),
    ).catch((error: unknown) => {
      // The library's error carries the token's claims, so only its words go further.
      throw new Error(`Apple's token could not be checked: ${String(error)}`);
    });
    return payload;
  }

  return {
    async redeem(code) {
      const body = await post("/auth/token", { grant_type: "authorization_code", code });
      if (body === null) return null;
      const tokens = JSON.parse(body) as { id_token: string; refresh_token: string };
      const claims = await claimsIn(tokens.id_token);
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
  };
}

const isSet = (flag?: boolean | string) => String(flag) === "true";
