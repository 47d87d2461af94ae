import { Expo, type ExpoPushErrorReceipt, type ExpoPushTicket } from "expo-server-sdk";
import { Agent } from "undici";
import type { PushFailure, PushReceipt, PushSender, PushTicket } from "../ports/push";

/** Android shows nothing on a channel that the app hasn't created. */
const delivery = { channelId: "bookings", priority: "high", sound: "default" } as const;
const timeoutMs = 10_000;

export function createExpoPush(accessToken?: string): PushSender {
  const httpAgent = new Agent({
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  const expo = new Expo({ accessToken, httpAgent });
  return {
    async send(messages) {
      const chunks = expo.chunkPushNotifications(
        messages.map((each) => ({ ...each, ...delivery })),
      );
      const tickets = await Promise.all(
        chunks.map((chunk) => expo.sendPushNotificationsAsync(chunk)),
      );
      return tickets.flat().map(toTicket);
    },

    async receipts(ticketIds) {
      const chunks = expo.chunkPushNotificationReceiptIds(ticketIds);
      const found = await Promise.all(
        chunks.map((ids) => expo.getPushNotificationReceiptsAsync(ids)),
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
