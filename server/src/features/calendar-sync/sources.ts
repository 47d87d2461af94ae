import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { wordStock } from "../../platform/stock-words";
import { wordFailure } from "../../ports/feeds";
import { vacate } from "../calendar/occupancy";
import { lockProperty } from "../listings/lock-property";
import { exportPathOf } from "./export-calendar";
import { wordSkipped } from "./ical/impossible-event";

export const allSources = (db: Db) =>
  db
    .selectFrom("calendarSources as s")
    .innerJoin("properties as p", "p.id", "s.propertyId")
    .select(["s.id", "propertyId", "s.name", "site", "syncedAt", "failure", "nights", "skipped"])
    .orderBy("s.createdAt")
    .orderBy("s.name");

export const wordSource = <Row extends { name: string; failure: string | null; skipped: string[] }>(
  row: Row,
) => ({
  ...row,
  name: wordStock(row.name),
  failure: row.failure && wordFailure(row.failure),
  skipped: row.skipped.map(wordSkipped),
});

export const readSource = (db: Db, id: string) =>
  allSources(db)
    .where("s.id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("calendar"))
    .then(wordSource);

export async function readSync(db: Db, propertyId: string) {
  const { name, token } = await db
    .selectFrom("properties")
    .leftJoin("calendarExports", "propertyId", "id")
    .select(["name", "token"])
    .where("id", "=", propertyId)
    .executeTakeFirstOrThrow(() => notFound("property"));
  const sources = await allSources(db).where("propertyId", "=", propertyId).execute();
  return { name, exportPath: token && exportPathOf(token), sources: sources.map(wordSource) };
}

export const removeSource = ({ db }: Deps, id: string) =>
  db.transaction().execute(async (tx) => {
    const { propertyId } = await readSource(tx, id);
    await lockProperty(tx, propertyId);
    await vacate(tx, id);
    await tx.deleteFrom("calendarSources").where("id", "=", id).execute();
  });
