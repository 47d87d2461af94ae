import { createVerifier } from "fast-jwt";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import type { Authenticate } from "../../platform/http/bind-endpoint";
import { statement } from "../../platform/statement";

interface Claims {
  sub: string;
  sid: string;
}

/** Reads the sign-in on every request, so that signing out or losing a role takes effect at once. */
export function createAuthenticator({ db, clock, settings }: Deps): Authenticate {
  const verify = createVerifier({ key: settings.SESSION_SECRET, algorithms: ["HS256"] });
  const claimsOf = (token: string) => {
    try {
      return verify(token) as Claims;
    } catch {
      return undefined;
    }
  };
  return async (token) => {
    const claims = claimsOf(token);
    if (!claims) return undefined;
    const [viewer] = await findViewer(db, { signInId: claims.sid, now: clock.now() });
    return viewer?.authSubject === claims.sub ? viewer : undefined;
  };
}

const findViewer = statement<{ signInId: string; now: Date }>()((db, arg) =>
  db
    .selectFrom("signIns")
    .innerJoin("users", "users.id", "signIns.userId")
    .select(["users.id", "users.authSubject", "users.roles", "signIns.id as signInId"])
    .where("signIns.id", "=", arg("signInId"))
    .where("signIns.expiresAt", ">", arg("now"))
    .where("users.deletedAt", "is", null)
    // A device that signed in by text before its owner joined the staff must sign in again.
    .where(sql<boolean>`(way <> 'mobile' or 'reviewer' <> all(roles))`),
);
