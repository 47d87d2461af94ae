import { t } from "@amrai/core/translate";
import { sql } from "kysely";
import type { Tx } from "../../platform/database";
import { conflict, unavailable } from "../../platform/errors";
import { stockWords } from "../../platform/stock-words";
import { lockUnlessDeleted } from "../accounts/lock-account";
import { lockProperty } from "../listings/lock-property";
import { findBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";
import { dropOpenChange } from "./changes/end-change";
import { lapseIfDue } from "./end-hold";
import { makeMove } from "./make-move";

const mostTries = 5;

/** Readies an account for deletion: locks it, and closes its holds and requests with full refunds. */
export async function closeBookingsOf(tx: Tx, userId: string, now: Date) {
  await lockPropertiesAndAccount(tx, userId);
  for (const { id } of await openBookingsOf(tx, userId).orderBy("createdAt").execute()) {
    const booking = await lapseIfDue(tx, await findBooking(tx, { id }), now);
    await close(tx, booking, booking.guestId === userId, now);
  }
}

/**
 * Properties are locked before the account, but until the account is locked its holder can begin a
 * hold at one more property. Waiting for that property then could deadlock with a request that has
 * it and wants the account. So this lets every lock go, and starts again.
 */
async function lockPropertiesAndAccount(tx: Tx, userId: string) {
  const visited = tx.selectFrom(openBookingsOf(tx, userId).as("open")).select("propertyId as id");
  const concerned = propertiesOf(tx, userId).union(visited).orderBy("id");

  await sql`savepoint unlocked`.execute(tx);
  for (let tries = 0; tries < mostTries; tries++) {
    const locked = (await concerned.execute()).map(({ id }) => id);
    for (const id of locked) await lockProperty(tx, id);
    await lockUnlessDeleted(tx, userId);
    if ((await concerned.execute()).every(({ id }) => locked.includes(id))) return;
    await sql`rollback to savepoint unlocked`.execute(tx);
  }
  throw unavailable();
}

const propertiesOf = (tx: Tx, ownerId: string) =>
  tx.selectFrom("properties").select("id").where("ownerId", "=", ownerId);

/** As guest or as owner. Each of the three parts has an index of its own. */
function openBookingsOf(tx: Tx, userId: string) {
  const holdsAtOwn = tx
    .selectFrom("occupancy")
    .select("sourceId")
    .where("kind", "=", "hold")
    .where("propertyId", "in", propertiesOf(tx, userId));
  const live = tx
    .selectFrom("bookings")
    .select(["id", "propertyId", "createdAt"])
    .where("status", "in", ["pending_payment", "requested", "confirmed"]);
  return live
    .where("guestId", "=", userId)
    .union(live.where("ownerId", "=", userId).where("soldAt", "is not", null))
    .union(live.where("id", "in", holdsAtOwn));
}

async function close(tx: Tx, booking: LockedBooking, asGuest: boolean, now: Date) {
  const closing = { now, reason: asGuest ? stockWords.guestLeft : stockWords.ownerLeft };
  if (booking.status === "pending_payment") {
    await makeMove(tx, booking, asGuest ? "release" : "loseHold", closing);
  } else if (booking.status === "requested") {
    await makeMove(tx, booking, asGuest ? "withdraw" : "reject", closing);
  } else if (booking.status === "confirmed" && now < booking.endsAt) {
    const place = booking.propertyName;
    throw conflict(
      "stay_ahead",
      asGuest
        ? t(
            "You have a confirmed stay at {place}. You can delete your account once it is over or cancelled.",
            { place },
          )
        : t(
            "A guest of yours has a confirmed stay at {place}. You can delete your account once it is over or cancelled.",
            { place },
          ),
    );
  } else {
    await dropOpenChange(tx, booking, now);
  }
}
