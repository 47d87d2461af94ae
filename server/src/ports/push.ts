/** Both calls take any number of items, and throw when the push service can't be reached. */
export interface PushSender {
  /** One ticket for each message, in order. */
  send(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Receipts are ready about 15 minutes after sending and kept for a day. Others are left out. */
  receipts(ticketIds: string[]): Promise<PushReceipt[]>;
}

export interface PushMessage {
  /** The device's push token. */
  to: string;
  title: string;
  body: string;
  data?: Record<string, unknown>;
}

/** A `dead_token`'s device is gone for good. What was sent `too_fast` may pass later. */
export type PushFailure =
  | { status: "dead_token" | "too_fast" }
  | { status: "failed"; cause: string };

export type PushTicket = { status: "accepted"; id: string } | PushFailure;

export type PushReceipt = { ticketId: string } & ({ status: "delivered" } | PushFailure);
