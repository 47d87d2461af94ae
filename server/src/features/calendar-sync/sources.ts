import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { vacate } from "../calendar/occupancy";
import { lockProperty } from "../listings/lock-property";
import { exportPathOf } from "./export-calendar";

export const allSources = (db: Db) =>
  db
    .selectFrom("calendarSources as s")
    .innerJoin("properties as p", "p.id", "s.propertyId")
    .select(["s.id", "propertyId", "s.name", "site", "syncedAt", "failure", "nights", "skipped"])
    .orderBy("s.createdAt")
    .orderBy("s.name");

export const readSource = (db: Db, id: string) =>
  allSources(db)
    .where("s.id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("calendar"));

export async function readSync(db: Db, propertyId: string) {
  const { name, token } = await db
    .selectFrom("properties")
    .leftJoin("calendarExports", "propertyId", "id")
    .select(["name", "token"])
    .where("id", "=", propertyId)
    .executeTakeFirstOrThrow(() => notFound("property"));
  return {
    name,
    exportPath: token && exportPathOf(token),
    sources: await allSources(db).where("propertyId", "=", propertyId).execute(),
  };
}

export const removeSource = ({ db }: Deps, id: string) =>
  db.transaction().execute(async (tx) => {
    const { propertyId } = await readSource(tx, id);
    await lockProperty(tx, propertyId);
    await vacate(tx, id);
    await tx.deleteFrom("calendarSources").where("id", "=", id).execute();
  });
