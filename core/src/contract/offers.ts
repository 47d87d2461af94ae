import { id, instant, isoDate, paise } from "../fields";
import { integer, list, nullable, object, oneOf, optional, string } from "../schema";
import type { Infer } from "../schema";
import { photo } from "./media";
import { byId, route } from "./route";
import { offerToken, ownPrice, stayRequestFields } from "./terms";

const offerFields = {
  id,
  /** Its link is `/offers/` and this. A quote and a booking take it as `offer`. */
  token: string(),
  propertyId: id,
  status: oneOf(["open", "used", "expired", "withdrawn"]),
  /** What a quote and a booking must ask for. */
  request: object(stayRequestFields),
  checkIn: isoDate,
  checkOut: isoDate,
  slotName: nullable(string()),
  guests: integer(),
  visitors: integer(),
  addOns: list(string()),
  /** With the service fee. */
  total: paise,
  expiresAt: instant,
};

export const offer = object(offerFields);
export type Offer = Infer<typeof offer>;

const forHosts = { access: "manage_bookings", params: byId } as const;

export const getOfferQuote = route({
  ...forHosts,
  method: "GET",
  path: "/v1/host/properties/:id/offer-quote",
  summary: "See what an offer would cost the guest and earn you. 409 if the stay is taken",
  query: object({ ...stayRequestFields, price: optional(ownPrice) }),
  reply: object({
    /** What the stay costs at the listing's prices, before the service fee. */
    listedPrice: paise,
    price: paise,
    serviceFee: paise,
    total: paise,
    /** The owner's share, and what reaches their bank after tax. A co-host sees neither. */
    ownerPayout: optional(paise),
    transfer: optional(paise),
  }),
});

export const makeOffer = route({
  ...forHosts,
  method: "POST",
  path: "/v1/host/properties/:id/offers",
  summary: "Offer a stay at your own price: to a thread's guest, or to whoever gets the link",
  body: object({ ...stayRequestFields, price: ownPrice, threadId: optional(id) }),
  status: 201,
  reply: offer,
});

export const listOpenOffers = route({
  ...forHosts,
  method: "GET",
  path: "/v1/host/properties/:id/offers",
  summary: "A property's open offers, newest first",
  reply: object({ items: list(object({ ...offerFields, guestName: nullable(string()) })) }),
});

export const withdrawOffer = route({
  ...forHosts,
  method: "POST",
  path: "/v1/host/offers/:id/withdrawal",
  summary: "Withdraw an offer. 409 if it has been used, or is being paid for",
});

export const getOffer = route({
  method: "GET",
  path: "/v1/offers/:token",
  summary: "Read an offer",
  access: "link",
  params: object({ token: offerToken }),
  reply: object({ ...offerFields, propertyName: string(), town: string(), cover: nullable(photo) }),
});
