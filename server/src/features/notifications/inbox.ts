import { mostUnreadCounted } from "@amrai/core/contract/notifications";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import { notFound } from "../../platform/errors";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { PageQuery, PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { wordNotice } from "./wording";

export async function listInbox(db: Db, userId: string, query: PageQuery) {
  const start = pageStart(query, "desc");
  const rows = await selectPage(db, { userId, ...start });
  return toPage(rows, start, "createdAt", (row) => ({ ...row, ...wordNotice(row) }));
}

export async function countUnread(db: Db, userId: string) {
  const unread = await selectUnread(db, { userId });
  return { count: unread.length, newestId: unread[0]?.id ?? null };
}

export function markRead(db: Db, userId: string, id: string) {
  return reading(db, userId)
    .where("id", "=", id)
    .returning("id")
    .executeTakeFirstOrThrow(() => notFound("notification"));
}

export const markAllRead = (db: Db, userId: string) =>
  reading(db, userId).where(isUnread).execute();

const isUnread = sql<boolean>`not read`;

const reading = (db: Db, userId: string) =>
  db.updateTable("notifications").set({ read: true }).where("userId", "=", userId);

const selectPage = statement<PageStart & { userId: string }>()((db, arg) =>
  db
    .selectFrom("notifications")
    .select(["wording", "title", "body"])
    .select(["id", "type", "bookingId", "link", "read", "createdAt"])
    .where("userId", "=", arg("userId"))
    .$call(onePage(arg, "desc", "createdAt", "id")),
);

const selectUnread = statement<{ userId: string }>()((db, arg) =>
  db
    .selectFrom("notifications")
    .select("id")
    .where("userId", "=", arg("userId"))
    .where(isUnread)
    .orderBy("id", "desc")
    .limit(mostUnreadCounted),
);
