import { depositSteps } from "../deposits";
import { amount, instant, paise, reason } from "../fields";
import { rupees } from "../money";
import { list, nullable, object, oneOf, optional, string } from "../schema";
import type { Infer } from "../schema";
import { attachment, photoIds } from "./attachments";
import { byId, route } from "./route";

const step = oneOf(depositSteps);

/** The money itself changes hands at the property. */
export const depositRecord = object({
  /** As the booking was sold. Zero if it has none. */
  deposit: paise,
  /** Null until something is recorded. */
  status: nullable(step),
  recordedAt: nullable(instant),
  kept: paise,
  returned: paise,
  reason: nullable(string()),
  photos: list(attachment),
  /** What the property's team can record now. */
  nextSteps: list(step),
});
export type DepositRecord = Infer<typeof depositRecord>;

export const keptFields = { kept: amount(rupees(1)), reason };

const reading = {
  method: "GET",
  summary: "Read the record of a booking's deposit",
  params: byId,
  reply: depositRecord,
} as const;

export const getDeposit = {
  guest: route({ ...reading, path: "/v1/bookings/:id/deposit", access: "guest" }),
  owner: route({ ...reading, path: "/v1/host/bookings/:id/deposit", access: "receive_guests" }),
};

export const recordDeposit = route({
  method: "PUT",
  path: "/v1/host/bookings/:id/deposit",
  summary: "Record a deposit as taken, as returned, or as partly kept with a reason and photos",
  access: "receive_guests",
  params: byId,
  body: object({
    status: step,
    kept: optional(keptFields.kept),
    reason: optional(reason),
    photoIds,
  }),
  reply: depositRecord,
});
