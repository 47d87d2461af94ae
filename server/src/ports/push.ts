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

/** `dead_token` means that the device is gone for good, so its token should be forgotten. */
export type PushFailure = { status: "dead_token" } | { status: "failed"; cause: string };

export type PushTicket = { status: "accepted"; id: string } | PushFailure;

export type PushReceipt = { ticketId: string } & ({ status: "delivered" } | PushFailure);
