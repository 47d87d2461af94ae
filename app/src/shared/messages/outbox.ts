import { askOwner } from "@amrai/core/contract/messages";
import type { AskedStay, Message } from "@amrai/core/contract/messages";
import { t } from "@amrai/core/translate";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { ApiError } from "../../api/api-error";
import { api } from "../../api/client";
import { serverNow } from "../../api/server-clock";
import { toast } from "../../device/toast";
import { draftsUnder, useDraftsUnder, writeDraft } from "../../ui/forms/drafts";
import { refreshThreads, routesOf, showSent } from "./queries";
import type { ThreadAddress } from "./queries";

/** A message that the server has yet to take. It is saved on the device until then. */
export interface Unsent {
  /** The server stores one message for a key, so it can be sent again after any doubt. */
  key: string;
  to: ThreadAddress | { propertyId: string; stay: AskedStay };
  text: string;
  photos: Message["photos"];
  writtenAt: number;
  /** Why the server will not take it. */
  refusal?: string;
}

const prefix = "outbox:";
const oldestFirst = (drafts: unknown[]) =>
  [...(drafts as Unsent[])].sort((a, b) => a.writtenAt - b.writtenAt);

export const useOutbox = (): Unsent[] => oldestFirst(useDraftsUnder(prefix));

/** By its key, the thread in which each first question ended up. */
export const useThreadsStarted = create((): Record<string, string> => ({}));

export function queueMessage(message: Pick<Unsent, "to" | "text" | "photos">): void {
  const key = randomUUID();
  writeDraft(prefix + key, { ...message, key, writtenAt: serverNow().getTime() });
  sendOutbox();
}

export function sendAgain(message: Unsent): void {
  writeDraft(prefix + message.key, { ...message, refusal: undefined });
  sendOutbox();
}

export const discardUnsent = ({ key }: Unsent): void => writeDraft(prefix + key, undefined);

let sending: Promise<void> | undefined;

/** Sends what waits, one at a time and in order, until the signal fails. */
export function sendOutbox(): void {
  sending ??= sendAll().finally(() => (sending = undefined));
}

async function sendAll() {
  const next = () => oldestFirst(draftsUnder(prefix)).find(({ refusal }) => !refusal);
  for (let message = next(); message; message = next()) {
    try {
      await deliver(message);
      discardUnsent(message);
    } catch (error) {
      if (!(error instanceof ApiError) || error.isTemporary || error.status === 401) return;
      if (error.code === "outcome_unknown") continue;
      writeDraft(prefix + message.key, { ...message, refusal: error.message });
      // The person may have left the thread long ago.
      toast.error(t("One of your messages wasn't sent."));
    }
    void refreshThreads();
  }
}

async function deliver({ to, key, text, photos }: Unsent) {
  if ("propertyId" in to) {
    const question = { params: { id: to.propertyId }, body: { key, text, stay: to.stay } };
    useThreadsStarted.setState({ [key]: (await api(askOwner, question)).threadId });
  } else {
    const body = { key, text, photoIds: photos.map(({ id }) => id) };
    showSent(to, await api(routesOf(to).send, { params: { id: to.id }, body }));
  }
}
