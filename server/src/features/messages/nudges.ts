import { inLanguage } from "@amrai/core/language";
import { t } from "@amrai/core/translate";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { enqueue, sweepBatch, sweepEach } from "../../platform/jobs";
import type { Job } from "../../platform/jobs";
import { composeMail } from "../accounts/compose-mail";
import { pushTo } from "../notifications/send-push";
import { readSettings } from "../notifications/settings";
import { listMessages } from "./read-messages";
import { findThread } from "./read-threads";

interface Reader {
  threadId: string;
  userId: string;
}

const mostQuoted = 5;

/** A message that stays unread is pushed, and later emailed. Neither leaves a row among notifications. */
export async function nudgeReaders(deps: Deps) {
  const { db, clock } = deps;
  const now = clock.now();
  const due = await db
    .selectFrom("threadReaders")
    .select(["threadId as id", "userId"])
    .where(sql<Date>`least(push_at, mail_at)`, "<=", now)
    .limit(sweepBatch)
    .execute();
  await sweepEach(deps, due, ({ id: threadId, userId }) =>
    db.transaction().execute(async (tx) => {
      const reader = { threadId, userId };
      const theirs = tx
        .updateTable("threadReaders")
        .where((eb) => eb.and(reader))
        .returning("unread");
      const push = theirs.set({ pushAt: null }).where("pushAt", "<=", now);
      const mail = theirs.set({ mailAt: null, mailed: true }).where("mailAt", "<=", now);
      const devices = tx
        .selectFrom("signIns")
        .select("id as signInId")
        .where("userId", "=", userId)
        .where("pushToken", "is not", null);
      for (const device of (await push.executeTakeFirst()) ? await devices.execute() : []) {
        await enqueue(tx, pushUnread, { ...reader, ...device });
      }
      if (await mail.executeTakeFirst()) await enqueue(tx, mailUnread, reader);
    }),
  );
}

export const pushUnread: Job<Reader & { signInId: string }> = {
  name: "push-unread",
  async run(deps, { signInId, ...reader }) {
    const unread = await stillUnread(deps, reader, "push");
    if (!unread) return;
    const { title, lines, link } = unread;
    await pushTo(deps, signInId, { title, body: lines.at(-1) ?? "", data: { link } });
  },
};

export const mailUnread: Job<Reader> = {
  name: "mail-unread",
  async run(deps, reader) {
    const unread = await stillUnread(deps, reader, "email");
    if (!unread?.email) return;
    const { title, lines, link, email: to, language } = unread;
    await inLanguage(language, () => {
      const paragraphs = [...lines, t("Answer in Amrai. A reply to this email won't reach them.")];
      return deps.mail.send(
        composeMail(deps.settings, { to, subject: title, headline: title, paragraphs, link }),
      );
    });
  },
};

/** Nothing, if they have since read it or left the team, or have turned this channel off. */
async function stillUnread(deps: Deps, { threadId, userId }: Reader, channel: "push" | "email") {
  const thread = await findThread(deps.db, userId, threadId);
  if (!thread?.isParticipant || thread.unread === 0) return undefined;
  const settings = await readSettings(deps.db, userId);
  if (!settings[thread.side === "owner" ? "hosting" : "bookings"][channel]) return undefined;

  const { items } = await listMessages(deps, thread, userId, {});
  const said = items.filter(({ sender }) => sender).slice(0, Math.min(thread.unread, mostQuoted));
  const sender = said[0]?.sender;
  if (!sender) return undefined;
  const user = await deps.db
    .selectFrom("users")
    .select(["email", "language"])
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  return inLanguage(user.language, () => ({
    ...user,
    title: thread.problem
      ? t("Amrai wrote about problem {number}", { number: thread.problem.number })
      : t("{name} wrote about {place}", { name: sender.name, place: thread.name }),
    lines: said
      .reverse()
      .map(({ text, offer }) => text || (offer ? t("Sent an offer.") : t("Sent a photo."))),
    link: `/messages/${threadId}`,
  }));
}
