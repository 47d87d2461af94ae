import DataLoader from "dataloader";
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
  // Requests that arrive together share one query. Nothing is kept from one query to the next.
  const viewers = new DataLoader(
    async (claims: readonly Claims[]) => {
      const found = await findViewers(db, { ids: claims.map(({ sid }) => sid), now: clock.now() });
      return claims.map(({ sid, sub }) =>
        found.find((row) => row.signInId === sid && row.authSubject === sub),
      );
    },
    { cache: false, maxBatchSize: 50, batchScheduleFn: setImmediate },
  );
  return async (token) => {
    const claims = claimsOf(token);
    return claims && viewers.load(claims);
  };
}

const findViewers = statement<{ ids: string[]; now: Date }>()((db, arg) =>
  db
    .selectFrom("signIns")
    .innerJoin("users", "users.id", "signIns.userId")
    .select(["users.id", "users.authSubject", "users.roles", "signIns.id as signInId"])
    // Behind a subquery the list's length is unknown, so PostgreSQL keeps one plan for all lengths.
    .where("signIns.id", "=", sql<string>`any((select ${arg("ids")}::uuid[])::uuid[])`)
    .where("signIns.expiresAt", ">", arg("now"))
    .where("users.deletedAt", "is", null),
);
