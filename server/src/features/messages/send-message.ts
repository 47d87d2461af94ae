import type { AskedStay } from "@amrai/core/contract/messages";
import { after, dayMs } from "@amrai/core/dates";
import { maskContacts } from "@amrai/core/mask-contacts";
import { messageLimits } from "@amrai/core/messages";
import { t, translated } from "@amrai/core/translate";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, forbidden, invalid, notFound } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { lockAccount, lockUnlessDeleted } from "../accounts/lock-account";
import { withBooking } from "../bookings/booking-rows";
import type { BookingKey } from "../bookings/booking-rows";
import { lockProperty } from "../listings/lock-property";
import { whoMay } from "../teams/who-may";
import { blocked } from "../threads/active-blockers";
import { ensureThread, findThreadId } from "../threads/booking-events";
import { postMessage } from "../threads/post-message";
import { lockThread, readMessage } from "./read-messages";
import { openThread } from "./read-threads";
import type { OpenedThread } from "./read-threads";

interface Draft {
  key?: string;
  text?: string;
  photoIds?: string[];
  stay?: AskedStay;
}

const sending: RateLimit = translated(() => ({
  name: "messages",
  most: 150,
  minutes: 10,
  message: t("You are sending messages very quickly. Wait a few minutes."),
}));

export function sendMessage(deps: Deps, userId: string, threadId: string, draft: Draft) {
  return sendInto(deps, userId, draft, async (tx) => {
    await lockAccount(tx, userId);
    await lockThread(tx, threadId);
    return openThread(tx, userId, threadId);
  });
}

export function askOwner(deps: Deps, guestId: string, propertyId: string, draft: Draft) {
  return sendInto(deps, guestId, draft, async (tx) => {
    const { status } = await lockProperty(tx, propertyId);
    await lockAccount(tx, guestId);
    if (!(await findThreadId(tx, { guestId, propertyId }))) {
      if (status !== "approved") throw notFound("property");
      await ensureMayAsk(tx, guestId, propertyId, deps.clock.now());
    }
    const id = await ensureThread(tx, { guestId, propertyId });
    await lockThread(tx, id);
    return openThread(tx, guestId, id);
  });
}

export function openThreadOfBooking(deps: Deps, key: BookingKey) {
  return withBooking(deps, key, async (tx, booking) => {
    if (!booking.soldAt) throw notFound("booking");
    for (const userId of [booking.guestId, booking.ownerId].sort()) {
      if (await lockUnlessDeleted(tx, userId)) continue;
      throw conflict("account_closed", t("They have closed their account."));
    }
    return { threadId: await ensureThread(tx, booking) };
  });
}

/** `lock` takes the thread's lock, and gives the thread as the sender sees it. */
export async function sendInto(
  deps: Deps,
  senderId: string,
  draft: Draft,
  lock: (tx: Tx) => Promise<OpenedThread>,
) {
  await countAgainstLimit(deps, sending, senderId);
  const sent = await deps.db.transaction().execute(async (tx) => {
    const thread = await lock(tx);
    const earlier = draft.key && (await findByKey(tx, senderId, draft.key));
    if (!earlier)
      return { thread, ...(await write(tx, thread, senderId, draft, deps.clock.now())) };
    if (earlier.threadId !== thread.id)
      throw invalid("key", t("This key belongs to another message."));
    return { thread, ...earlier };
  });
  return readMessage(deps, sent.thread, senderId, sent.number);
}

async function write(tx: Tx, thread: OpenedThread, id: string, draft: Draft, now: Date) {
  ensureMayWrite(thread, draft);
  const { text: typed = "", stay } = draft;
  const text = thread.guarded ? maskContacts(typed, await latestWordsOf(tx, thread)) : typed;
  if (stay) {
    const asked = { stay: JSON.stringify(stay) };
    await tx.updateTable("threads").set(asked).where("id", "=", thread.id).execute();
  }
  const content = { ...draft, text, masked: text !== typed };
  return postMessage(tx, thread.id, { id, side: thread.side }, content, now);
}

async function latestWordsOf(tx: Tx, { id: threadId, side }: OpenedThread) {
  const latest = await tx
    .selectFrom("messages")
    .select("text")
    .where((eb) => eb.and({ threadId, side }))
    .orderBy("number", "desc")
    .limit(4)
    .execute();
  return latest
    .map(({ text }) => text)
    .reverse()
    .join("\n");
}

function findByKey(tx: Tx, senderId: string, key: string) {
  return tx
    .selectFrom("messages")
    .select(["threadId", "number"])
    .where((eb) => eb.and({ senderId, key }))
    .executeTakeFirst();
}

function ensureMayWrite(thread: OpenedThread, { text, photoIds = [] }: Draft) {
  if (!text && photoIds.length === 0) throw invalid("text", t("Write something, or add a photo."));
  if (thread.blockedBy) throw blocked();
  if (thread.problem?.closedAt) {
    throw conflict("closed", t("This problem is closed. If you still need help, report it again."));
  }
  if (!thread.guarded) return;
  if (photoIds.length > 0) {
    throw conflict("photos_off", t("Photos can be sent once a booking is confirmed."));
  }
  const isUnanswered = thread.side === "guest" && !thread.answeredAt && !thread.booking;
  if (isUnanswered && thread.lastNumber >= messageLimits.unanswered) {
    throw conflict("unanswered", t("Wait for the owner's reply before you write again."));
  }
}

async function ensureMayAsk(tx: Tx, userId: string, propertyId: string, now: Date) {
  const inTeam = await tx
    .selectFrom(whoMay("receive_guests"))
    .select("role")
    .where((eb) => eb.and({ userId, propertyId }))
    .executeTakeFirst();
  if (inTeam)
    throw forbidden(t("You can't ask about your own property, or one whose team you are in."));

  const recent = await tx
    .selectFrom("threads")
    .select("id")
    .where("personId", "=", userId)
    .where("propertyId", "is not", null)
    .where("askedAt", ">", after(now, -dayMs))
    .execute();
  if (recent.length < messageLimits.newThreadsDaily) return;
  throw conflict(
    "too_many_threads",
    t("You have written to {count} new places in 24 hours. Try again tomorrow.", {
      count: messageLimits.newThreadsDaily,
    }),
  );
}
