import { sql } from "kysely";
import type { PersonalData } from "../../platform/feature";
import { attachmentIds, presentAttachment, removeAttachments } from "./attachments";

export const threadsData: PersonalData = {
  // Their own threads whole, and what they wrote in other people's.
  async collect(deps, userId) {
    const { db } = deps;
    const said = db
      .selectFrom("messages")
      .innerJoin("threads", "threads.id", "messages.threadId")
      .select(["threadId", "number", "propertyId", "side", "text", "messages.stay", "createdAt"])
      .select(attachmentIds(sql`message_id = messages.id`).as("photos"))
      .where("event", "is", null);
    const messages = await said
      .where("personId", "=", userId)
      .union(said.where("senderId", "=", userId))
      .orderBy("threadId")
      .orderBy("number")
      .execute();
    return {
      messages: messages.map((message) => ({
        ...message,
        photos: message.photos.map(
          (id) => deps.settings.PUBLIC_URL + presentAttachment(deps, id).url,
        ),
      })),
      blocks: await db
        .selectFrom("blockedPeople")
        .select("createdAt")
        .where("blockerId", "=", userId)
        .execute(),
    };
  },

  // The other side's words name them too, so a guest's or an owner's threads go whole.
  async erase(tx, userId) {
    const threads = sql<string>`(
      select id from threads where person_id = ${userId}
      union select id from threads
      where property_id in (select id from properties where owner_id = ${userId}))`;
    const writtenIn = tx.selectFrom("messages").select("threadId").where("senderId", "=", userId);
    // With the threads locked, nobody can add a message or a photo between these statements.
    await sql`
      select from threads where id in (${threads} union ${writtenIn}) order by id for update
    `.execute(tx);
    await removeAttachments(tx, sql`uploader_id = ${userId} and booking_id is null`);
    await removeAttachments(
      tx,
      sql`message_id in (select id from messages where thread_id in ${threads})`,
    );
    await tx.deleteFrom("threads").where("id", "in", threads).execute();
    await tx.deleteFrom("messages").where("senderId", "=", userId).execute();
    await tx.deleteFrom("threadReaders").where("userId", "=", userId).execute();
    await tx
      .deleteFrom("blockedPeople")
      .where((eb) => eb.or({ blockerId: userId, blockedId: userId }))
      .execute();
  },
};
