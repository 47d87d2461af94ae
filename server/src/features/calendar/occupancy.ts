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

// Counting the lapsed holds makes their removal finish before the new row meets the constraint.
const insertOverLapsedHolds = statement<Occupant & { now: Date }>()(
  (_, arg) => sql`
    with lapsed as (
      delete from occupancy
      where property_id = ${arg("propertyId")} and ends_at > ${arg("startsAt")}
        and expires_at <= ${arg("now")}
      returning id
    )
    insert into occupancy (property_id, kind, source_id, starts_at, ends_at, expires_at)
    select ${arg("propertyId")}, ${arg("kind")}, ${arg("sourceId")},
           ${arg("startsAt")}, ${arg("endsAt")}, ${arg("expiresAt")}
    from (select count(*) from lapsed) as cleared
  `,
);
