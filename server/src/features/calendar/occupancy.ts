import { overlaps } from "@amrai/core/stay";
import type { Period } from "@amrai/core/stay";
import { sql } from "kysely";
import type { Expression } from "kysely";
import type { Db, Tables, Tx } from "../../platform/database";
import { statement } from "../../platform/statement";

interface Occupant extends Period {
  propertyId: string;
  kind: Tables["occupancy"]["kind"];
  sourceId: string | null;
  expiresAt?: Date;
}

export type Question = Period & { propertyId: string; now: Date };
type QuestionInSql = { [K in keyof Question]: Expression<Question[K]> };

/** The one definition of "taken": whether the occupancy row named `o` takes any of the period. */
export const takes = (q: QuestionInSql) => sql<boolean>`
  o.property_id = ${q.propertyId} and o.ends_at > ${q.startsAt} and o.starts_at < ${q.endsAt}
  and (o.expires_at is null or o.expires_at > ${q.now})`;

/** Whether anything takes any of the period, to use inside any query. */
export const taken = (q: QuestionInSql) =>
  sql<boolean>`exists (select from occupancy o where ${takes(q)})`;

export type TakenPeriods = [startsAt: string, endsAt: string][] | null;

/** Whatever takes any of the period, as one JSON column for `overlapsAny` to judge. */
export const takenPeriods = (q: QuestionInSql) => sql<TakenPeriods>`(
  select json_agg(json_build_array(o.starts_at, o.ends_at)) from occupancy o where ${takes(q)}
)`;

export const overlapsAny = (period: Period, others: TakenPeriods): boolean =>
  (others ?? []).some(([from, to]) =>
    overlaps(period, { startsAt: new Date(from), endsAt: new Date(to) }),
  );

export async function isTaken(db: Db, question: Question): Promise<boolean> {
  return (await askIfTaken(db, question)).some((row) => row.taken);
}

/** The caller holds the property's lock and has found the period free. */
export async function occupy(tx: Tx, occupant: Occupant, now: Date) {
  await insertOverLapsedHolds(tx, { ...occupant, now });
}

export const vacate = (tx: Tx, sourceId: string) =>
  tx.deleteFrom("occupancy").where("sourceId", "=", sourceId).execute();

const askIfTaken = statement<Question>()((db, arg) =>
  db.selectNoFrom(
    taken({
      propertyId: arg("propertyId"),
      startsAt: arg("startsAt"),
      endsAt: arg("endsAt"),
      now: arg("now"),
    }).as("taken"),
  ),
);

const insertOverLapsedHolds = statement<Occupant & { now: Date }>()((_, arg) => {
  const occupant = sql`(
    select ${arg("propertyId")}::uuid as property_id, ${arg("kind")} as kind,
           ${arg("sourceId")}::uuid as source_id, ${arg("startsAt")}::timestamptz as starts_at,
           ${arg("endsAt")}::timestamptz as ends_at, ${arg("expiresAt")}::timestamptz as expires_at
  )`;
  return sql`with occupant as ${occupant}, ${occupying("occupant", arg("now"))} select`;
});

/** `occupy` as steps of a larger statement, for each row, as `next`, of its earlier step `occupant`. */
export function occupying(occupant: string, now: Expression<Date>) {
  const columns = sql`property_id, kind, source_id, starts_at, ends_at, expires_at`;
  // Counting the lapsed holds makes their removal finish before the new row meets the constraint.
  return sql`
    lapsed as (
      delete from occupancy o using ${sql.table(occupant)} as next
      where o.property_id = next.property_id and o.ends_at > next.starts_at and o.expires_at <= ${now}
      returning o.id
    ), occupied as (
      insert into occupancy (${columns})
      select ${columns} from ${sql.table(occupant)}, (select count(*) from lapsed) as cleared
    )`;
}
