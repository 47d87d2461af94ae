import { OAuth2Client } from "google-auth-library";
import type { GoogleVerifier } from "../ports/google";
import { withDeadline } from "./deadline";

interface GoogleAccess {
  webClientId: string;
  iosClientId?: string;
  certsUrl: string;
}

/** Accepts only tokens that Google issued to one of our own OAuth clients. */
export function createGoogleVerifier(access: GoogleAccess, deadlineMs = 5000): GoogleVerifier {
  const { webClientId, iosClientId = webClientId, certsUrl } = access;
  const client = new OAuth2Client({
    endpoints: { oauth2FederatedSignonPemCertsUrl: certsUrl },
    transporterOptions: { timeout: deadlineMs },
  });
  return {
    webClientId,
    async verify(idToken) {
      // Fetched apart from the check, so that an outage isn't taken for a bad token.
      const { certs } = await withDeadline("Google", deadlineMs, () =>
        client.getFederatedSignonCertsAsync(),
      );
      const ticket = await client
        .verifySignedJwtWithCertsAsync(idToken, certs, [webClientId, iosClientId], client.issuers)
        .catch(() => null); // Its errors quote the token, so they go no further.
      const claims = ticket?.getPayload();
      if (!claims?.email) return null;

      const email = claims.email.toLowerCase();
      const isWorkspace = claims.email_verified === true && claims.hd !== undefined;
      return {
        subject: claims.sub,
        email,
        vouchesForEmail: email.endsWith("@gmail.com") || isWorkspace,
        name: claims.name ?? null,
      };
    },
  };
}
