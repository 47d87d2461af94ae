import type { AskedStay } from "@amrai/core/contract/messages";
import { after, minuteMs } from "@amrai/core/dates";
import type { Side, ThreadEvent } from "@amrai/core/messages";
import { sql } from "kysely";
import type { Tx } from "../../platform/database";
import { notFound } from "../../platform/errors";
import { announce } from "../../platform/live";
import { statement } from "../../platform/statement";
import { whoMay } from "../teams/who-may";
import { attach } from "./attachments";

const pushAfterMs = minuteMs / 2;
const mailAfterMs = 15 * minuteMs;

export interface Speaker {
  id: string;
  side: Side;
}

interface Content {
  key?: string;
  text?: string;
  masked?: boolean;
  stay?: AskedStay;
  offerId?: string;
}

interface Entry extends Content {
  senderId?: string;
  side?: Side;
  event?: ThreadEvent;
  bookingId?: string;
}

/** Adds what a person says to a thread, as unread for everyone else in it. The caller decides who may. */
export async function postMessage(
  tx: Tx,
  threadId: string,
  { id: senderId, side }: Speaker,
  { photoIds = [], ...content }: Content & { photoIds?: readonly string[] },
  now: Date,
) {
  const entry = await appendEntry(tx, threadId, { ...content, senderId, side }, now);
  const { id, number, personId, readers } = entry;
  await attach(tx, senderId, photoIds, { messageId: id });

  const isAnswer = senderId !== personId;
  await tx
    .updateTable("threads")
    .set(isAnswer ? { answeredAt: now } : { askedAt: sql`coalesce(asked_at, ${now})` })
    .where("id", "=", threadId)
    .where("answeredAt", "is", null)
    .execute();

  const nudges = { pushAt: after(now, pushAfterMs), mailAt: after(now, mailAfterMs) };
  const rows = [...new Set([...readers, senderId])].map((userId) => ({
    threadId,
    userId,
    readUpTo: userId === senderId ? number : number - 1,
    unread: userId === senderId ? 0 : 1,
    // Once one host has answered, the others need no reminder.
    ...(isAnswer === (userId === personId) ? nudges : { pushAt: null, mailAt: null }),
  }));
  await tx
    .insertInto("threadReaders")
    .values(rows)
    .onConflict((known) =>
      known.columns(["threadId", "userId"]).doUpdateSet({
        readUpTo: sql`case excluded.unread when 0 then excluded.read_up_to else thread_readers.read_up_to end`,
        unread: sql`case excluded.unread when 0 then 0 else thread_readers.unread + 1 end`,
        pushAt: sql`case when excluded.push_at is not null then coalesce(thread_readers.push_at, excluded.push_at) end`,
        mailAt: sql`case when excluded.mail_at is not null and not thread_readers.mailed then coalesce(thread_readers.mail_at, excluded.mail_at) end`,
        mailed: sql`thread_readers.mailed and excluded.mail_at is not null`,
      }),
    )
    .execute();
  return { id, number };
}

/** Numbers the entry under the thread's lock, and tells its readers' devices once it commits. */
export async function appendEntry(tx: Tx, threadId: string, entry: Entry, at: Date) {
  const { personId, number } = await tx
    .updateTable("threads")
    .set((eb) => ({ lastNumber: eb("lastNumber", "+", 1), lastAt: at }))
    .where("id", "=", threadId)
    .returning(["personId", "lastNumber as number"])
    .executeTakeFirstOrThrow(() => notFound("conversation"));
  const stay = entry.stay && JSON.stringify(entry.stay);
  const { id } = await tx
    .insertInto("messages")
    .values({ ...entry, stay, threadId, number, createdAt: at })
    .returning("id")
    .executeTakeFirstOrThrow();
  const readers = await announceThread(tx, threadId);
  return { id, number, personId, readers };
}

/** Tells a thread's readers that it has changed, and gives their ids. */
export async function announceThread(tx: Tx, threadId: string) {
  const readers = (await selectReaders(tx, { threadId })).map(({ userId }) => userId);
  await announce(tx, readers, { threadId });
  return readers;
}

/** The staff of a problem's thread are those who have opened it. */
const selectReaders = statement<{ threadId: string }>()(
  (_, arg) => sql<{ userId: string }>`
    select reader.user_id from threads, lateral (
      select person_id as user_id
      union
      select user_id from ${whoMay("manage_bookings")} where member.property_id = threads.property_id
      union
      select user_id from thread_readers where thread_id = threads.id and threads.property_id is null
    ) as reader
    where threads.id = ${arg("threadId")}`,
);
