import { t, translated } from "@amrai/core/translate";
import { randomUUID, timingSafeEqual } from "node:crypto";
import { getAttachment } from "@amrai/core/contract/attachments";
import { addressOf } from "@amrai/core/contract/route";
import { after, dayMs, hourMs } from "@amrai/core/dates";
import { sql } from "kysely";
import type { Expression, SqlBool } from "kysely";
import type { Db, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { invalid, notFound } from "../../platform/errors";
import { enqueue } from "../../platform/jobs";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { readPicture } from "../media/read-picture";
import { removeFiles } from "../media/remove-files";

const longestSide = 1600;

const uploads: RateLimit = translated(() => ({
  name: "attachments",
  most: 60,
  minutes: 60,
  message: t("That is a lot of photos. Try again in an hour."),
}));

const keyOf = (id: string) => `attachments/${id}.jpg`;

/** The row comes first, so that no file is ever stored that a sweep would not find. */
export async function storeAttachment(deps: Deps, uploaderId: string, file: Buffer) {
  const { db, files, clock } = deps;
  await countAgainstLimit(deps, uploads, uploaderId);
  const jpeg = await (await readPicture(file, longestSide))().jpeg().toBuffer();
  const id = randomUUID();
  await db.insertInto("attachments").values({ id, uploaderId, createdAt: clock.now() }).execute();
  await files.put(keyOf(id), jpeg, "image/jpeg");
  return presentAttachment(deps, id);
}

/** An image tag can't send a session, so the address itself is signed, and soon stops working. */
export function presentAttachment(deps: Deps, id: string) {
  const token = tokenFor(deps, id, deps.clock.now());
  return { id, url: addressOf(getAttachment, { params: { token } }) };
}

export async function readAttachment(deps: Deps, token: string) {
  const [id = ""] = token.split(".");
  const now = deps.clock.now();
  const given = Buffer.from(token);
  const isOurs = [now, after(now, -hourMs)]
    .map((at) => Buffer.from(tokenFor(deps, id, at)))
    .some((signed) => signed.length === given.length && timingSafeEqual(signed, given));
  const body = isOurs && (await deps.files.get(keyOf(id)));
  if (!body) throw notFound("photo");
  return { body, cacheControl: "private, max-age=3600" };
}

function tokenFor({ vault }: Deps, id: string, at: Date) {
  const hour = Math.floor(at.getTime() / hourMs);
  return `${id}.${vault.fingerprint(`attachment:${id}:${hour}`)}`;
}

/** Each upload is used once, and only by whoever uploaded it. */
export async function attach(
  tx: Tx,
  uploaderId: string,
  ids: readonly string[],
  to: { messageId: string } | { bookingId: string },
) {
  for (const [position, id] of ids.entries()) {
    await tx
      .updateTable("attachments")
      .set({ ...to, position })
      .where((eb) => eb.and({ id, uploaderId }))
      .where(isUnused)
      .returning("id")
      .executeTakeFirstOrThrow(() => invalid("photoIds", t("A photo is missing. Add it again.")));
  }
}

/** The ids of the photos whose row meets a condition, in the order in which they were given. */
export const attachmentIds = (condition: Expression<SqlBool>) =>
  sql<string[]>`array(select id from attachments where ${condition} order by position)`;

export async function removeAttachments(db: Db, condition: Expression<SqlBool>) {
  const removed = await db.deleteFrom("attachments").where(condition).returning("id").execute();
  const keys = removed.map(({ id }) => keyOf(id));
  if (keys.length > 0) await enqueue(db, removeFiles, { keys });
}

export const removeUnusedAttachments = ({ db, clock }: Deps) =>
  db
    .transaction()
    .execute((tx) =>
      removeAttachments(tx, sql`${isUnused} and created_at < ${after(clock.now(), -dayMs)}`),
    );

const isUnused = sql<boolean>`message_id is null and booking_id is null`;
