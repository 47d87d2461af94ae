import type { PushMessage, PushSender, PushTicket } from "@amrai/server/ports/push";
import { Recorder } from "./recorder";

/** Records pushes, and answers with tickets and receipts as Expo's service does. */
export class PushRecorder extends Recorder<PushMessage> {
  /** Add a token before sending to get a dead ticket, or afterwards to get a dead receipt. */
  readonly deadTokens = new Set<string>();
  readonly #tokenOfTicket = new Map<string, string>();

  readonly sender: PushSender = {
    send: (messages) => Promise.all(messages.map((message) => this.#ticketFor(message))),
    receipts: (ticketIds) =>
      Promise.resolve(
        ticketIds.flatMap((ticketId) => {
          const token = this.#tokenOfTicket.get(ticketId);
          if (!token) return [];
          return { ticketId, status: this.deadTokens.has(token) ? "dead_token" : "delivered" };
        }),
      ),
  };

  async #ticketFor(message: PushMessage): Promise<PushTicket> {
    if (this.deadTokens.has(message.to)) return { status: "dead_token" };

    await this.send(message);
    const id = crypto.randomUUID();
    this.#tokenOfTicket.set(id, message.to);
    return { status: "accepted", id };
  }
}
