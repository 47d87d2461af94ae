import { after, minuteMs } from "@amrai/core/dates";
import { sql } from "kysely";
import type { Deps } from "./deps";
import { tooMany } from "./errors";
import { statement } from "./statement";

export interface RateLimit {
  name: string;
  most: number;
  minutes: number;
  /** Meant to stop one client's flood, and so multiplied by `CLIENT_LIMIT_SCALE`. */
  perClient?: true;
  message: string;
}

// Not translated: this is SQL.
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
  const key = vault.fingerprint(`${limit.name}:${who}`);
  const used = (await countOneUse(db, { key, now, resetsAt }))[0]?.used ?? 1;
  const scale = limit.perClient ? settings.CLIENT_LIMIT_SCALE : 1;
  if (used > limit.most * scale) throw tooMany(limit.message);
  return used;
}

const countOneUse = statement<{ key: string; now: Date; resetsAt: Date }>()((db, arg) => {
  const running = sql`rate_limits.resets_at > ${arg("now")}`;
  return db
    .insertInto("rateLimits")
    .values({ key: arg("key"), used: 1, resetsAt: arg("resetsAt") })
    .onConflict((clash) =>
      clash.column("key").doUpdateSet({
        used: sql`case when ${running} then rate_limits.used + 1 else 1 end`,
        resetsAt: sql`case when ${running} then rate_limits.resets_at else excluded.resets_at end`,
      }),
    )
    .returning("used");
});

export const clearSpentLimits = ({ db, clock }: Deps) =>
  db.deleteFrom("rateLimits").where("resetsAt", "<=", clock.now()).execute();
