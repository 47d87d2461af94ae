import { generateKeyPairSync, hash, randomUUID } from "node:crypto";
import Fastify from "fastify";
import { exportJWK, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from "jose";

const issuer = "https://appleid.apple.com";
const client = { clientId: "com.amrai.stand-in", teamId: "STANDINTM1", keyId: "STANDINKY1" };
const codeMs = 5 * 60_000;

interface Form {
  Body: Record<string, string | undefined>;
}

/** Someone at Apple's sheet. Any claim can be overridden: `sub`, `aud`, `email_verified`. */
export type AppleAccount = JWTPayload & { email: string; hideEmail?: boolean };

/** Apple's three endpoints, with keys of its own, so that the real adapter runs. */
export async function startAppleStandIn() {
  const ours = generateKeyPairSync("ec", { namedCurve: "P-256" });
  // Making an RSA key is slow, and most runs never need one.
  let madeKeys: ReturnType<typeof generateKeyPair> | undefined;
  const keys = () => (madeKeys ??= generateKeyPair("RS256"));
  const grants = new Map<string, { claims: JWTPayload; untilMs: number }>();
  const state = { down: false, revoked: [] as string[] };

  const http = Fastify({ forceCloseConnections: true });
  http.addContentTypeParser<string>(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    (_, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );
  http.addHook<Form>("preHandler", async ({ method, body }, reply) => {
    if (state.down) return reply.code(503).send();
    if (method === "GET" || (await isOurClient(body))) return undefined;
    return reply.code(400).send({ error: "invalid_client" });
  });

  http.get("/auth/keys", async () => ({
    keys: [{ ...(await exportJWK((await keys()).publicKey)), kid: "stand-in", alg: "RS256" }],
  }));

  http.post<Form>("/auth/token", async ({ body: { code = "", grant_type } }, reply) => {
    const grant = grants.get(code);
    grants.delete(code);
    if (grant_type !== "authorization_code" || !grant || grant.untilMs < Date.now()) {
      return reply.code(400).send({ error: "invalid_grant" });
    }
    return {
      access_token: randomUUID(),
      token_type: "Bearer",
      expires_in: 3600,
      refresh_token: `refresh.${String(grant.claims.sub)}`,
      id_token: await sign(grant.claims),
    };
  });

  http.post<Form>("/auth/revoke", ({ body: { token } }, reply) => {
    if (!token) return reply.code(400).send({ error: "invalid_request" });
    state.revoked.push(token);
    return reply.send();
  });

  async function sign(claims: JWTPayload, at = new Date()) {
    return new SignJWT({ iss: issuer, aud: client.clientId, ...claims })
      .setProtectedHeader({ alg: "RS256", kid: "stand-in" })
      .setIssuedAt(at)
      .setExpirationTime("10 minutes")
      .sign((await keys()).privateKey);
  }

  async function isOurClient({ client_id, client_secret = "" }: Form["Body"]) {
    const expected = { issuer: client.teamId, audience: issuer, subject: client.clientId };
    const secret = await jwtVerify(client_secret, ours.publicKey, {
      ...expected,
      requiredClaims: ["iat", "exp"],
    }).catch(() => undefined);
    return client_id === client.clientId && secret?.protectedHeader.kid === client.keyId;
  }

  const apiUrl = await http.listen({ host: "127.0.0.1", port: 0 });
  const privateKey = ours.privateKey.export({ type: "pkcs8", format: "pem" }).toString();
  return Object.assign(state, {
    access: { ...client, apiUrl, privateKey },
    /** Gives the code that an iPhone would get. */
    authorize({ email, hideEmail = false, ...overrides }: AppleAccount) {
      const sub = hash("sha256", email.toLowerCase()).slice(0, 20);
      const shown = hideEmail ? `${sub.slice(0, 10)}@privaterelay.appleid.com` : email;
      const claims = {
        sub,
        email: shown,
        email_verified: "true",
        is_private_email: String(hideEmail),
      };
      const code = randomUUID();
      grants.set(code, { claims: { ...claims, ...overrides }, untilMs: Date.now() + codeMs });
      return code;
    },
    /** Gives the `payload` that Apple would post about an event, such as `consent-revoked`. */
    signEvent: (type: string, sub: string, at: Date, overrides?: JWTPayload) =>
      sign({ events: JSON.stringify({ type, sub, event_time: +at }), ...overrides }, at),
    close: () => http.close(),
  });
}
