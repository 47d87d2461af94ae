import { inLanguage } from "@amrai/core/language";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { enqueue } from "../../platform/jobs";
import type { Job } from "../../platform/jobs";
import type { Log } from "../../platform/log";
import type { PushMessage, PushReceipt, PushTicket } from "../../ports/push";
import { forgetPushTokens } from "../accounts/devices";
import { wordNotice } from "./wording";

/** A push holds 4,096 bytes, and a character takes up to four. The inbox has the whole text. */
const mostCharacters = { title: 100, body: 500 };

/** Each device gets a job of its own, since one bad token can make Expo refuse a whole request. */
export const sendPush: Job<{ id: string }> = {
  name: "send-push",
  async run({ db }, { id }) {
    const devices = await devicesFor(db, id).select("signIns.id as signInId").execute();
    for (const { signInId } of devices) {
      await enqueue(db, pushToDevice, { id, signInId }, `${id}:${signInId}`);
    }
  },
};

export const pushToDevice: Job<{ id: string; signInId: string }> = {
  name: "push-to-device",
  async run(deps, { id, signInId }) {
    const notice = await deps.db
      .selectFrom("notifications")
      .innerJoin("users", "users.id", "notifications.userId")
      .select(["wording", "title", "body", "link", "language"])
      .where("notifications.id", "=", id)
      .executeTakeFirst();
    if (!notice) return;
    const data = { notificationId: id, link: notice.link ?? "/inbox" };
    const { title, body } = inLanguage(notice.language, () => wordNotice(notice));
    await pushTo(deps, signInId, { title, body, data });
  },
};

/** Does nothing if the device has signed out. Call it from a job, which tries again if it throws. */
export async function pushTo(
  { db, clock, push, log }: Deps,
  signInId: string,
  { title, body, data }: Omit<PushMessage, "to">,
) {
  const sentAt = clock.now();
  const device = await db
    .selectFrom("signIns")
    .select("pushToken")
    .where("id", "=", signInId)
    .where("expiresAt", ">", sentAt)
    .executeTakeFirst();
  const pushToken = device?.pushToken;
  if (!pushToken) return;

  const tickets = await push.send([
    {
      to: pushToken,
      title: shortened(title, mostCharacters.title),
      body: shortened(body, mostCharacters.body),
      data,
    },
  ]);
  const [ticket] = tickets;
  if (ticket?.status === "too_fast") throw new Error("The device is getting pushes too fast.");
  logRefusals(log, tickets);
  if (ticket?.status === "dead_token") await forgetPushTokens(db, [pushToken]);
  if (ticket?.status === "accepted") {
    await db.insertInto("pushTickets").values({ id: ticket.id, signInId, sentAt }).execute();
  }
}

function devicesFor(db: Db, notificationId: string) {
  return db
    .selectFrom("notifications")
    .innerJoin("signIns", "signIns.userId", "notifications.userId")
    .where("notifications.id", "=", notificationId)
    .where("pushToken", "is not", null);
}

/** Wrong credentials for Apple or Google show nowhere else. */
export function logRefusals(log: Log, answers: (PushTicket | PushReceipt)[]) {
  for (const answer of answers) {
    if (answer.status === "failed") log.error({ cause: answer.cause }, "A push was refused");
  }
}

function shortened(text: string, most: number) {
  const characters = Array.from(text);
  return characters.length > most ? `${characters.slice(0, most - 1).join("")}…` : text;
}
