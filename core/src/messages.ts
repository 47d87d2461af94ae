import { orElse } from "./or-else";
import { t, translated } from "./translate";

export const messageLimits = {
  characters: 2000,
  photos: 6,
  /** How many owners one account may write to for the first time in 24 hours. */
  newThreadsDaily: 10,
  /** How many messages a guest may send before the first reply, or a booking. */
  unanswered: 10,
};

/** Stands in a message where a phone number, an email, a UPI ID or a link was. */
export const maskMark = "•••••";

export const sides = ["guest", "owner", "staff"] as const;
export type Side = (typeof sides)[number];

/** What a thread tells of its bookings, in line with the messages. */
export const threadEventNames = translated(() =>
  orElse(t("The booking was updated"), {
    requested: t("Booking requested"),
    confirmed: t("Booking confirmed"),
    completed: t("Stay completed"),
    rejected: t("Request rejected"),
    expired: t("Request expired"),
    cancelled_by_guest: t("Cancelled by the guest"),
    cancelled_by_owner: t("Cancelled by the owner"),
    cancelled_by_staff: t("Cancelled by Amrai"),
    change_proposed: t("Change proposed"),
    changed: t("Booking changed"),
    deposit_taken: t("Deposit taken"),
    deposit_returned: t("Deposit returned"),
    deposit_kept: t("Money kept from the deposit"),
  } as const),
);

export type ThreadEvent = keyof typeof threadEventNames;
export const threadEvents = Object.keys(threadEventNames) as ThreadEvent[];

/**
 * The live connection is a WebSocket. The app's first frame is its session token. The server then
 * sends a `LiveNews` at once, whenever a thread changes, and on every beat.
 */
export const live = { path: "/v1/live", beatMs: 25_000 };

/** It carries nobody's words: those are fetched, so that access is judged at each reading. */
export interface LiveNews {
  threadId?: string;
}
