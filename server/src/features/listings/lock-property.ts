import type { Tx } from "../../platform/database";
import { notFound } from "../../platform/errors";
import { command, statement } from "../../platform/statement";

/** What a stay is planned, priced and sold on. */
export const termColumns = [
  "id",
  "ownerId",
  "status",
  "name",
  "baseGuests",
  "maxGuests",
  "weekdayPrice",
  "weekendPrice",
  "cleaningFee",
  "extraGuestFee",
  "maxVisitors",
  "visitorFee",
  "slots",
  "addOns",
  "stayRules",
  "seasons",
  "discounts",
  "checkInTime",
  "checkOutTime",
  "partyRules",
  "instantBook",
  "takesAdvance",
  "policy",
] as const;

export type LockedProperty = Awaited<ReturnType<typeof lockProperty>>;

/** Every change to a listing, its calendar or its bookings takes this lock first, and reads afterwards. */
export async function lockProperty(tx: Tx, id: string) {
  const [property] = await lockAndRead(tx, { id });
  if (!property) throw notFound("property");
  return property;
}

/** The same lock, for a caller who reads what they need afterwards. */
export const lockPropertyOnly = command<{ id: string }>((db, arg) =>
  db.selectFrom("properties").where("id", "=", arg("id")).forNoKeyUpdate(),
);

const lockAndRead = statement<{ id: string }>()((db, arg) =>
  db.selectFrom("properties").select(termColumns).where("id", "=", arg("id")).forNoKeyUpdate(),
);
