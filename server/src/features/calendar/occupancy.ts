import { overlaps } from "@amrai/core/stay";
import type { Period } from "@amrai/core/stay";
import { sql } from "kysely";
import type { Expression } from "kysely";
import type { Db, Tables, Tx } from "../../platform/database";
import { command, insertRow, statement } from "../../platform/statement";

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
  await clearLapsedHolds(tx, { ...occupant, now });
  const { propertyId, kind, sourceId, startsAt, endsAt, expiresAt } = occupant;
  await insertRow(tx, "occupancy", { propertyId, kind, sourceId, startsAt, endsAt, expiresAt });
}

/** Gives a booking's stay another period, in place of the holds that kept its new time. */
export async function moveStay(
  tx: Tx,
  { from, to, ...stay }: Record<"propertyId" | "sourceId", string> & Record<"from" | "to", Period>,
  now: Date,
) {
  const { startsAt, endsAt } = to;
  if (!overlaps(from, to)) {
    await vacate(tx, stay.sourceId);
    return occupy(tx, { ...stay, kind: "stay", startsAt, endsAt }, now);
  }
  // It keeps its row, by whose id we recognise other sites' copies of the nights that remain.
  await releaseHolds(tx, stay.sourceId);
  await clearLapsedHolds(tx, { ...stay, startsAt, now });
  const row = tx.updateTable("occupancy").where("sourceId", "=", stay.sourceId);
  await row.set({ startsAt, endsAt }).execute();
}

/** A lapsed hold keeps nobody out, but its row would still meet the constraint. */
const clearLapsedHolds = command<Omit<Question, "endsAt">>((db, arg) =>
  db
    .deleteFrom("occupancy")
    .where("propertyId", "=", arg("propertyId"))
    .where("endsAt", ">", arg("startsAt"))
    // Only holds expire. Saying so lets PostgreSQL keep one plan, in place of planning each time.
    .where("kind", "=", sql.lit("hold"))
    .where("expiresAt", "<=", arg("now")),
);

export const releaseHolds = (tx: Tx, sourceId: string) =>
  tx.deleteFrom("occupancy").where("sourceId", "=", sourceId).where("kind", "=", "hold").execute();

/** Moves the end of a hold that has not lapsed. The caller holds the property's lock. */
export const holdUntil = (tx: Tx, sourceId: string, expiresAt: Date) =>
  updateHolds(tx, { sourceId, expiresAt });

const updateHolds = command<{ sourceId: string; expiresAt: Date }>((db, arg) =>
  db
    .updateTable("occupancy")
    .set({ expiresAt: arg("expiresAt") })
    .where("sourceId", "=", arg("sourceId"))
    .where("kind", "=", "hold"),
);

export const vacate = (tx: Tx, sourceId: string) => deleteRowsOf(tx, { sourceId });

const deleteRowsOf = command<{ sourceId: string }>((db, arg) =>
  db.deleteFrom("occupancy").where("sourceId", "=", arg("sourceId")),
);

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
