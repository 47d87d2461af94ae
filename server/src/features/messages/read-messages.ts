import { maskContacts } from "@amrai/core/mask-contacts";
import { firstName } from "@amrai/core/wording";
import { sql } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { announce } from "../../platform/live";
import { defaultPageSize, notAPage } from "../../platform/paging";
import type { PageQuery } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { presentOffer, selectOffers } from "../offers/read-offers";
import { attachmentIds, presentAttachment } from "../threads/attachments";
import type { OpenedThread } from "./read-threads";

const pastTheLast = 2 ** 31 - 1;

export async function listMessages(
  deps: Deps,
  thread: OpenedThread,
  userId: string,
  { cursor, limit = defaultPageSize }: PageQuery,
) {
  if (cursor !== undefined && !/^\d{1,9}$/.test(cursor)) throw notAPage();
  const before = cursor === undefined ? pastTheLast : Number(cursor);
  const rows = await selectPage(deps.db, { threadId: thread.id, before, rows: limit + 1 });
  const items = rows.slice(0, limit).map(({ senderId, senderName, side, ...row }) => ({
    ...row,
    mine: senderId === userId,
    sender: side && {
      name: firstName(maskContacts(senderName ?? "")),
      side,
      isCoHost: side === "owner" && thread.ownerId !== null && senderId !== thread.ownerId,
    },
    photos: row.photos.map((id) => presentAttachment(deps, id)),
    offer: row.offer && presentOffer(row.offer, deps.clock.now()),
  }));
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.number) : null };
}

export async function readMessage(
  deps: Deps,
  thread: OpenedThread,
  userId: string,
  number: number,
) {
  const query = { cursor: String(number + 1), limit: 1 };
  const [message] = (await listMessages(deps, thread, userId, query)).items;
  if (!message) throw notFound("conversation");
  return message;
}

/** Whatever came after the last message that their screen showed stays unread. */
export function markRead({ db }: Deps, thread: OpenedThread, userId: string, shown: number) {
  const upTo = Math.min(shown, thread.lastNumber);
  return db.transaction().execute(async (tx) => {
    await lockThread(tx, thread.id);
    const { unread } = await tx
      .selectFrom("messages")
      .select((eb) => eb.fn.countAll<number>().as("unread"))
      .where("threadId", "=", thread.id)
      .where("number", ">", upTo)
      .where("senderId", "<>", userId)
      .executeTakeFirstOrThrow();
    const place = { readUpTo: upTo, unread, mailed: false };
    const moved = await tx
      .insertInto("threadReaders")
      .values({ threadId: thread.id, userId, ...place })
      .onConflict((known) =>
        known
          .columns(["threadId", "userId"])
          .doUpdateSet({ ...place, ...(unread === 0 && { pushAt: null, mailAt: null }) })
          .where("threadReaders.readUpTo", "<", upTo),
      )
      .returning("unread")
      .executeTakeFirst();
    // Their other devices drop their badges.
    if (moved) await announce(tx, [userId], { threadId: thread.id });
  });
}

export const lockThread = (tx: Tx, id: string) =>
  tx.selectFrom("threads").select("id").where("id", "=", id).forNoKeyUpdate().execute();

const selectPage = statement<{ threadId: string; before: number; rows: number }>()((db, arg) => {
  const offer = selectOffers(db).where("offers.id", "=", sql<string>`messages.offer_id`);
  return db
    .selectFrom("messages")
    .leftJoin("users", "users.id", "messages.senderId")
    .select(["messages.id", "threadId", "number", "key", "text", "masked", "messages.createdAt"])
    .select(["senderId", "side", "users.name as senderName", "stay", "event", "bookingId"])
    .select(attachmentIds(sql`message_id = messages.id`).as("photos"))
    .select(jsonObjectFrom(offer).as("offer"))
    .where("threadId", "=", arg("threadId"))
    .where("number", "<", arg("before"))
    .orderBy("number", "desc")
    .limit(arg("rows"));
});
