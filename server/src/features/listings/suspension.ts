import type { Tx } from "../../platform/database";
import { conflict } from "../../platform/errors";
import { lockProperty } from "./lock-property";

/** Takes a listing off sale in a way that its owner can't undo. Its bookings stand. */
export async function suspendListing(tx: Tx, id: string, reason: string) {
  const property = await lockProperty(tx, id);
  if (property.status === "suspended") {
    throw conflict("already_suspended", "This listing is already suspended.");
  }
  await tx
    .updateTable("properties")
    .set({ status: "suspended", suspendedFrom: property.status, suspensionReason: reason })
    .where("id", "=", id)
    .execute();
  return property;
}

/** Gives the listing with its new status, which an edit during the suspension may have changed. */
export async function liftSuspension(tx: Tx, id: string) {
  const property = await lockProperty(tx, id);
  if (property.status !== "suspended") {
    throw conflict("not_suspended", "This listing is not suspended.");
  }
  const { status } = await tx
    .updateTable("properties")
    .set(({ fn }) => ({
      status: fn.coalesce("suspendedFrom", "status"),
      suspendedFrom: null,
      suspensionReason: null,
    }))
    .where("id", "=", id)
    .returning("status")
    .executeTakeFirstOrThrow();
  return { ...property, status };
}
