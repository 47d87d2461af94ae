import { once } from "node:events";
import { uploadAttachment } from "@amrai/core/contract/attachments";
import { createBooking } from "@amrai/core/contract/bookings";
import { askOwner, threadRoutes } from "@amrai/core/contract/messages";
import type { AskedStay } from "@amrai/core/contract/messages";
import type { Offer } from "@amrai/core/contract/offers";
import { problemRoutes } from "@amrai/core/contract/problems";
import type { Party } from "@amrai/core/lifecycle";
import { live } from "@amrai/core/messages";
import { WebSocket } from "ws";
import type { Client } from "./client";
import { plainPhoto } from "./listings";

type Caller = Pick<Client, "call">;
type Identified = { id: string };

/** Gives the thread. */
export async function ask(
  guest: Caller,
  { id }: Identified,
  text = "Is it free?",
  stay?: AskedStay,
) {
  return { id: (await guest.call(askOwner, { params: { id }, body: { text, stay } })).threadId };
}

export const say = (who: Caller, { id }: Identified, text?: string, more = {}) =>
  who.call(threadRoutes.send, { params: { id }, body: { text, ...more } });

/** The latest page, oldest first. */
export const messagesIn = async (who: Caller, { id }: Identified) =>
  (await who.call(threadRoutes.messages, { params: { id } })).items.reverse();

export const uploadPhoto = async (who: Caller) =>
  (await who.call(uploadAttachment, { file: await plainPhoto() })).id;

export const holdOffer = (guest: Caller, offer: Offer, more = {}) =>
  guest.call(createBooking, {
    body: {
      ...offer.request,
      propertyId: offer.propertyId,
      offer: offer.token,
      expectedTotal: offer.total,
      contactPhone: "98765 43210",
      acceptsRules: true,
      ...more,
    },
  });

export const reportProblem = (who: Caller, { id }: Identified, more = {}, side: Party = "guest") =>
  who.call(problemRoutes[side].report, {
    params: { id },
    body: { topic: "not_clean", text: "The pool is green.", ...more },
  });

/** Connects as the app does, and waits until the server has let it in or hung up. */
export async function connectLive(url: string, token: string) {
  const socket = new WebSocket(url + live.path);
  await once(socket, "open");
  socket.send(token);
  await Promise.race([once(socket, "message"), once(socket, "close")]);
  return socket;
}
