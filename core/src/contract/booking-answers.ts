import { id, reason } from "../fields";
import { boolean, object, optional } from "../schema";
import { bookingStatus } from "./bookings";
import { byId, route } from "./route";

const outcome = object({ id, status: bookingStatus });

export const acceptRequest = route({
  method: "POST",
  path: "/v1/host/bookings/:id/acceptance",
  summary: "Accept a request. 409 calendar_clash if an imported calendar has those nights",
  access: "manage_bookings",
  params: byId,
  body: object({ despiteClash: optional(boolean) }),
  reply: outcome,
});

export const rejectRequest = route({
  method: "POST",
  path: "/v1/host/bookings/:id/rejection",
  summary: "Reject a request, with a full refund",
  access: "manage_bookings",
  params: byId,
  body: object({ reason }),
  reply: outcome,
});

export const cancelAsOwner = route({
  method: "POST",
  path: "/v1/host/bookings/:id/cancellation",
  summary: "Cancel a confirmed booking, with a full refund. Its nights become blocked",
  access: "manage_bookings",
  params: byId,
  body: object({ reason }),
  reply: outcome,
});
