import { Expo, type ExpoPushErrorReceipt, type ExpoPushTicket } from "expo-server-sdk";
import { Agent } from "undici";
import type { PushFailure, PushReceipt, PushSender, PushTicket } from "../ports/push";
import { withDeadline } from "./deadline";

/** Android shows nothing on a channel that the app hasn't created. */
const delivery = { channelId: "bookings", priority: "high", sound: "default" } as const;

export function createExpoPush(accessToken?: string, deadlineMs = 15_000): PushSender {
  /** The SDK takes no signal, so each call has connections of its own, which close with it. */
  function call<T>(ask: (expo: Expo) => Promise<T>[]) {
    const httpAgent = new Agent();
    const expo = new Expo({ accessToken, httpAgent });
    return withDeadline("Expo", deadlineMs, () => Promise.all(ask(expo))).finally(() =>
      httpAgent.destroy(),
    );
  }

  return {
    async send(messages) {
      const tickets = await call((expo) =>
        expo
          .chunkPushNotifications(messages.map((each) => ({ ...each, ...delivery })))
          .map((chunk) => expo.sendPushNotificationsAsync(chunk)),
      );
      return tickets.flat().map(toTicket);
    },

    async receipts(ticketIds) {
      const found = await call((expo) =>
        expo
          .chunkPushNotificationReceiptIds(ticketIds)
          .map((ids) => expo.getPushNotificationReceiptsAsync(ids)),
      );
      return found
        .flatMap((receipts) => Object.entries(receipts))
        .map(([ticketId, receipt]): PushReceipt => ({
          ticketId,
          ...(receipt.status === "ok" ? { status: "delivered" } : failureOf(receipt)),
        }));
    },
  };
}

function toTicket(ticket: ExpoPushTicket): PushTicket {
  return ticket.status === "ok" ? { status: "accepted", id: ticket.id } : failureOf(ticket);
}

/** Expo's message can quote the token, so only its code is passed on. */
function failureOf({ details }: ExpoPushErrorReceipt): PushFailure {
  const cause = details?.error ?? "Unknown";
  if (cause === "MessageRateExceeded") return { status: "too_fast" };
  return cause === "DeviceNotRegistered" ? { status: "dead_token" } : { status: "failed", cause };
}
