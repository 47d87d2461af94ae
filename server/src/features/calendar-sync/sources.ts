import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { vacate } from "../calendar/occupancy";
import { lockProperty } from "../listings/lock-property";
import { exportPathOf } from "./export-calendar";

export const sourcesOf = (db: Db, ownerId: string) =>
  db
    .selectFrom("calendarSources as s")
    .innerJoin("properties as p", "p.id", "s.propertyId")
    .select(["s.id", "propertyId", "s.name", "site", "syncedAt", "failure", "nights", "skipped"])
    .where("p.ownerId", "=", ownerId)
    .orderBy("s.createdAt")
    .orderBy("s.name");

export const readSource = (db: Db, ownerId: string, id: string) =>
  sourcesOf(db, ownerId)
    .where("s.id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("calendar"));

export async function readSync(db: Db, ownerId: string, propertyId: string) {
  const { name, token } = await db
    .selectFrom("properties")
    .leftJoin("calendarExports", "propertyId", "id")
    .select(["name", "token"])
    .where("id", "=", propertyId)
    .where("ownerId", "=", ownerId)
    .executeTakeFirstOrThrow(() => notFound("property"));
  return {
    name,
    exportPath: token && exportPathOf(token),
    sources: await sourcesOf(db, ownerId).where("propertyId", "=", propertyId).execute(),
  };
}

export const removeSource = ({ db }: Deps, ownerId: string, id: string) =>
  db.transaction().execute(async (tx) => {
    const { propertyId } = await readSource(tx, ownerId, id);
    await lockProperty(tx, propertyId);
    await vacate(tx, id);
    await tx.deleteFrom("calendarSources").where("id", "=", id).execute();
  });
