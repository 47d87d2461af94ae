import type { Tick } from "@amrai/core/contract/diary";
import { sql } from "kysely";
import type { Expression } from "kysely";

/** What the team has noted of a stay, and who noted it: one JSON column for any query. */
export const ticksOf = (stayId: Expression<string>) => sql<
  { tick: Tick; by: string; at: string }[]
>`(
  select coalesce(json_agg(json_build_object(
    'tick', tick, 'by', actor.name, 'at', to_char(made_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  ) order by made_at, tick), '[]')
  from stay_ticks join users actor on actor.id = actor_id where stay_id = ${stayId}
)`;
