import type { Job } from "../../platform/jobs";
import type { Log } from "../../platform/log";
import type { PushReceipt, PushTicket } from "../../ports/push";
import { forgetPushTokens } from "../accounts/devices";

/** A push holds 4,096 bytes, and a character takes up to four. The inbox has the whole text. */
const mostCharacters = { title: 100, body: 500 };

export const sendPush: Job<{ id: string }> = {
  name: "send-push",
  async run({ db, clock, push, log }, { id }) {
    const sentAt = clock.now();
    const devices = await db
      .selectFrom("notifications")
      .innerJoin("signIns", "signIns.userId", "notifications.userId")
      .select(["title", "body", "link", "signIns.id as signInId", "pushToken"])
      .where("notifications.id", "=", id)
      .where("pushToken", "is not", null)
      .where("signIns.expiresAt", ">", sentAt)
      .$narrowType<{ pushToken: string }>()
      .execute();
    if (devices.length === 0) return;

    const tickets = await push.send(
      devices.map(({ pushToken, title, body, link }) => ({
        to: pushToken,
        title: shortened(title, mostCharacters.title),
        body: shortened(body, mostCharacters.body),
        data: { notificationId: id, link: link ?? "/inbox" },
      })),
    );

    logRefusals(log, tickets);
    const dead = devices.filter((_, index) => tickets[index]?.status === "dead_token");
    await forgetPushTokens(
      db,
      dead.map(({ pushToken }) => pushToken),
    );
    const accepted = devices.flatMap(({ signInId }, index) => {
      const ticket = tickets[index];
      return ticket?.status === "accepted" ? { id: ticket.id, signInId, sentAt } : [];
    });
    if (accepted.length > 0) await db.insertInto("pushTickets").values(accepted).execute();
  },
};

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
