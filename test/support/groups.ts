import { randomUUID } from "node:crypto";
import { castVote, getSharedShortlist } from "@amrai/core/contract/shortlists";
import { getTripPage, sendRsvp } from "@amrai/core/contract/trip-pages";
import type { Marketplace } from "./start-marketplace";

/** Someone with no account, who has opened a link in their own browser. */
export function friendWith({ anyone }: Pick<Marketplace, "anyone">, token: string, name = "Kiran") {
  const visit = { params: { token }, headers: { "friend-key": randomUUID() } };
  return {
    readShortlist: () => anyone.call(getSharedShortlist, visit),
    vote: (...places: { id: string }[]) =>
      anyone.call(castVote, { ...visit, body: { name, propertyIds: places.map(({ id }) => id) } }),
    readTripPage: () => anyone.call(getTripPage, visit),
    rsvp: (heads: number) => anyone.call(sendRsvp, { ...visit, body: { name, heads } }),
  };
}
