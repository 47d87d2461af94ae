import { after, minuteMs } from "@amrai/core/dates";
import { sql } from "kysely";
import type { Deps } from "./deps";
import { tooMany } from "./errors";

export interface RateLimit {
  name: string;
  most: number;
  minutes: number;
  /** Counted by client address, and so multiplied by `CLIENT_LIMIT_SCALE`. */
  perClient?: true;
  message: string;
}

export const rateLimitsMigration = `
  create unlogged table rate_limits (
    key text primary key,
    used integer not null,
    resets_at timestamptz not null
  );
`;

/** Counts one use across all processes, and refuses past the limit. Call it outside a transaction. */
export async function countAgainstLimit(
  { db, clock, vault, settings }: Deps,
  limit: RateLimit,
  who: string,
) {
  const now = clock.now();
  const resetsAt = after(now, limit.minutes * minuteMs);
  const running = sql`rate_limits.resets_at > ${now}`;
  const { used } = await db
    .insertInto("rateLimits")
    .values({ key: vault.fingerprint(`${limit.name}:${who}`), used: 1, resetsAt })
    .onConflict((clash) =>
      clash.column("key").doUpdateSet({
        used: sql`case when ${running} then rate_limits.used + 1 else 1 end`,
        resetsAt: sql`case when ${running} then rate_limits.resets_at else excluded.resets_at end`,
      }),
    )
    .returning("used")
    .executeTakeFirstOrThrow();
  const scale = limit.perClient ? settings.CLIENT_LIMIT_SCALE : 1;
  if (used > limit.most * scale) throw tooMany(limit.message);
  return used;
}

export const clearSpentLimits = ({ db, clock }: Deps) =>
  db.deleteFrom("rateLimits").where("resetsAt", "<=", clock.now()).execute();
