import { inLanguage } from "@amrai/core/language";
import { t } from "@amrai/core/translate";
import { firstName } from "@amrai/core/wording";
import { sql } from "kysely";
import type { Db, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { stockWords, wordStock } from "../../platform/stock-words";
import { notify } from "../notifications/notify";
import { noticeWords } from "../notifications/wording";
import type { Worded } from "../notifications/wording";
import { notifyTeam } from "./notify-team";

/** Far more farms than one person can help to run. */
const mostListed = 1000;

export async function readTeam(db: Db, propertyId: string, now: Date) {
  const address = sql<string | null>`coalesce(
    (select subject from sign_in_ways where user_id = users.id and kind = 'mobile'), email)`;
  const members = await db
    .selectFrom("members")
    .innerJoin("users", "users.id", "members.userId")
    .select(["id", "name", "role", "joinedAt", address.as("address")])
    .where("propertyId", "=", propertyId)
    .orderBy("joinedAt")
    .orderBy("name")
    .execute();
  const invitations = await db
    .selectFrom("invitations")
    .select(["id", "role", "expiresAt"])
    .where("propertyId", "=", propertyId)
    .where("acceptedBy", "is", null)
    .where("expiresAt", ">", now)
    .orderBy("expiresAt")
    .execute();
  return { ...(await placeOf(db, propertyId)), members, invitations };
}

export async function membershipsOf(db: Db, userId: string) {
  const rows = await places(db)
    .innerJoin("members", "members.propertyId", "p.id")
    .select(["role", "joinedAt"])
    .where("members.userId", "=", userId)
    .orderBy("joinedAt")
    .limit(mostListed)
    .execute();
  return rows.map(presentPlace);
}

export async function placeOf(db: Db, propertyId: string) {
  const place = places(db).where("p.id", "=", propertyId);
  return presentPlace(await place.executeTakeFirstOrThrow(() => notFound("property")));
}

export const remove = ({ db, clock }: Deps, propertyId: string, userId: string) =>
  db.transaction().execute(async (tx) => {
    if (!(await takeOut(tx, propertyId, userId))) return;
    const place = await storedNameOf(tx, propertyId);
    const words = memberRemoved({ place });
    await notify(tx, { ...words, userId, type: "member_removed" }, clock.now());
  });

const memberRemoved = noticeWords("member_removed", ({ place }: { place: string }) => ({
  title: t("You are no longer in the team of {place}", { place: wordStock(place) }),
  body: t("The owner has removed you. Your own account and trips are as they were."),
}));

export const leave = ({ db, clock }: Deps, propertyId: string, userId: string) =>
  db.transaction().execute((tx) => leaveTeam(tx, propertyId, userId, clock.now()));

export async function leaveTeam(tx: Tx, propertyId: string, userId: string, now: Date) {
  if (!(await takeOut(tx, propertyId, userId))) return;
  const place = await storedNameOf(tx, propertyId);
  await tellOwner(tx, propertyId, { ...memberLeft({ place }), type: "member_left" }, now);
}

const memberLeft = noticeWords("member_left", ({ place }: { place: string }) => ({
  title: t("Someone has left your team"),
  body: t("Open the team of {place} to see who is still in it.", { place: wordStock(place) }),
}));

/** For a notice, whose reader may not share the caller's language. */
export const storedNameOf = async (db: Db, propertyId: string) =>
  (await inLanguage("en", () => placeOf(db, propertyId))).propertyName;

/** It names nobody, so that no name is left in the owner's inbox once an account is deleted. */
export function tellOwner(tx: Tx, propertyId: string, words: Worded & { type: string }, now: Date) {
  const link = `/host/listings/${propertyId}/team`;
  return notifyTeam(tx, { ...words, propertyId, to: "manage_team", link, email: true }, now);
}

async function takeOut(tx: Tx, propertyId: string, userId: string) {
  await tx
    .deleteFrom("invitations")
    .where((eb) => eb.and({ propertyId, acceptedBy: userId }))
    .execute();
  const membership = tx.deleteFrom("members").where((eb) => eb.and({ propertyId, userId }));
  return membership.returning("role").executeTakeFirst();
}

const places = (db: Db) =>
  db
    .selectFrom("properties as p")
    .innerJoin("users as owner", "owner.id", "p.ownerId")
    .select(["p.id as propertyId", "p.name as propertyName", "ownerId", "owner.name as ownerName"]);

const presentPlace = <Row extends { propertyName: string; ownerName: string }>(row: Row) => ({
  ...row,
  propertyName: row.propertyName || wordStock(stockWords.untitledListing),
  ownerName: firstName(row.ownerName),
});
