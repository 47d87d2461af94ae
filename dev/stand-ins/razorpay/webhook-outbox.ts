import { createHmac } from "node:crypto";
import { Agent, request } from "undici";
import type { Dispute, Order, Payment, Payout, Refund } from "./books";

export interface Stamps {
  newId(prefix: string): string;
  /** Unix seconds on the movable clock. */
  now(): number;
}

interface Webhook {
  id: string;
  /** Such as `payment.captured`. */
  event: string;
  body: string;
}

const replyLimitMs = 5_000;
const connections = new Agent({ headersTimeout: replyLimitMs, bodyTimeout: replyLimitMs });
const keptDeliveries = 1_000;

/** Events wait here until `flush`. Edit `waiting` to drop, repeat or reorder them. */
export class WebhookOutbox {
  /** The server to deliver to. Until it is set, events wait. */
  apiUrl?: string;
  /** While true, `flush` delivers nothing. */
  held = false;
  waiting: Webhook[] = [];
  /** The latest deliveries, oldest first. */
  readonly delivered: Webhook[] = [];
  #flushing = Promise.resolve();

  constructor(
    readonly secret: string,
    private readonly stamps: Stamps,
  ) {}

  /** The entities are written out now, so a late delivery tells old news, as Razorpay's do. */
  add(event: string, ...entities: (Order | Payment | Refund | Payout | Dispute)[]) {
    const body = JSON.stringify({
      entity: "event",
      account_id: "acc_StandIn0000000",
      event,
      contains: entities.map(({ entity }) => entity),
      payload: Object.fromEntries(entities.map((entity) => [entity.entity, { entity }])),
      created_at: this.stamps.now(),
    });
    this.waiting.push({ id: this.stamps.newId("evt"), event, body });
  }

  /** Delivers what waits, in order. Whatever the server doesn't take waits for the next flush. */
  flush() {
    this.#flushing = this.#flushing.then(async () => {
      if (this.held || !this.apiUrl) return;
      for (const webhook of this.waiting.splice(0)) {
        if (!(await this.deliver(webhook))) this.waiting.push(webhook);
      }
    });
    return this.#flushing;
  }

  /** Sends one event, held or not and however often before. True when the server took it. */
  async deliver(webhook: Webhook) {
    if (!this.apiUrl) return false;

    const product = webhook.event.startsWith("payout.") ? "razorpayx" : "razorpay";
    try {
      const response = await request(`${this.apiUrl}/v1/webhooks/${product}`, {
        method: "POST",
        headers: this.headersFor(webhook),
        body: webhook.body,
        dispatcher: connections,
      });
      await response.body.dump();
      if (response.statusCode >= 300) return false;
    } catch {
      return false;
    }
    if (this.delivered.push(webhook) > keptDeliveries) this.delivered.shift();
    return true;
  }

  headersFor({ id, body }: Webhook) {
    return {
      "content-type": "application/json",
      "x-razorpay-event-id": id,
      "x-razorpay-signature": createHmac("sha256", this.secret).update(body).digest("hex"),
    };
  }
}
