import { createHash } from "node:crypto";
import Fastify from "fastify";
import { exportSPKI, generateKeyPair, SignJWT, type JWTPayload } from "jose";

const clientId = "stand-in.apps.googleusercontent.com";
const keyId = "stand-in";

/** Signs ID tokens with its own key and publishes that key, so that the real verifier runs. */
export async function startGoogleStandIn() {
  // Making an RSA key is slow, and most runs never need one.
  let madeKeys: ReturnType<typeof generateKeyPair> | undefined;
  const keys = () => (madeKeys ??= generateKeyPair("RS256"));

  const http = Fastify({ forceCloseConnections: true });
  http.get("/oauth2/v1/certs", async (_request, reply) => {
    reply.header("cache-control", "public, max-age=3600");
    return { [keyId]: await exportSPKI((await keys()).publicKey) };
  });
  const url = await http.listen({ host: "127.0.0.1", port: 0 });

  return {
    clientId,
    certsUrl: `${url}/oauth2/v1/certs`,
    /** Any claim can be overridden: `sub`, `aud`, `hd`, `email_verified`, `exp`. */
    async signToken(claims: JWTPayload & { email: string }) {
      const issuedAt = Math.floor(Date.now() / 1000);
      const token = new SignJWT({
        iss: "https://accounts.google.com",
        aud: clientId,
        sub: subjectOf(claims.email),
        email_verified: true,
        iat: issuedAt,
        exp: issuedAt + 3600,
        ...claims,
      });
      return token.setProtectedHeader({ alg: "RS256", kid: keyId }).sign((await keys()).privateKey);
    },
    close: () => http.close(),
  };
}

function subjectOf(email: string) {
  return createHash("sha256").update(email.toLowerCase()).digest().readBigUInt64BE().toString();
}
