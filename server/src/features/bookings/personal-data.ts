import type { Db } from "../../platform/database";
import type { PersonalData } from "../../platform/feature";

/** The ids of a person's paid bookings, as guest and as owner. */
export function bookingsOf(db: Db, userId: string) {
  const sold = db.selectFrom("bookings").select("id").where("soldAt", "is not", null);
  return sold.where("guestId", "=", userId).union(sold.where("ownerId", "=", userId));
}

export const bookingsData: PersonalData = {
  async collect({ db }, userId) {
    const bookings = db
      .selectFrom("bookings")
      .select([
        "id",
        "reference",
        "propertyName",
        "status",
        "checkIn",
        "checkOut",
        "guests",
        "createdAt",
      ])
      .orderBy("createdAt");
    return {
      trips: await bookings
        .select(["visitors", "occasion", "contactPhone", "note", "total"])
        .where("guestId", "=", userId)
        .execute(),
      hostedStays: await bookings
        .select("ownerPayout")
        .where("ownerId", "=", userId)
        .where("soldAt", "is not", null)
        .execute(),
      changes: await db
        .selectFrom("bookingChanges")
        .select(["bookingId", "proposedBy", "status", "before", "after", "reason", "createdAt"])
        .where("bookingId", "in", bookingsOf(db, userId))
        .orderBy("createdAt")
        .execute(),
      changesAsHost: await db
        .selectFrom("bookingChanges")
        .select(["bookingId", "proposedBy", "status", "reason", "createdAt"])
        .where("hostId", "=", userId)
        .orderBy("createdAt")
        .execute(),
      answersAsHost: await db
        .selectFrom("bookingMoves")
        .select(["bookingId", "move", "reason", "madeAt"])
        .where("actorId", "=", userId)
        .where("move", "in", ["accept", "reject", "ownerCancel"])
        .orderBy("madeAt")
        .execute(),
      payments: await db
        .selectFrom("payments")
        .select(["id", "bookingId", "amount", "refunded", "method", "capturedAt"])
        .where("payerId", "=", userId)
        .orderBy("capturedAt")
        .execute(),
      // A payment's `refunded` counts these whether or not they have arrived.
      refunds: await db
        .selectFrom("refunds")
        .innerJoin("payments", "payments.id", "refunds.paymentId")
        .select([
          "paymentId",
          "bookingId",
          "refunds.amount",
          "status",
          "bankReference",
          "refunds.createdAt",
        ])
        .where("payerId", "=", userId)
        .orderBy("refunds.createdAt")
        .execute(),
    };
  },

  // The bookings themselves stay, for the accounts.
  async erase(tx, userId) {
    const bookings = tx.updateTable("bookings").returning("id");
    const asGuest = await bookings
      .set({
        contactPhone: null,
        note: null,
        occasion: null,
        idempotencyKey: null,
        requestDigest: null,
      })
      .where("guestId", "=", userId)
      .execute();
    const asOwner = await bookings
      .set({ address: "", lat: 0, lng: 0, rules: "" })
      .where(
        "propertyId",
        "in",
        tx.selectFrom("properties").select("id").where("ownerId", "=", userId),
      )
      .execute();
    const ids = [...asGuest, ...asOwner].map(({ id }) => id);
    // Only the reasons that a person typed can name anyone.
    await tx
      .updateTable("bookingChanges")
      .set({ reason: null })
      .where((eb) => eb("bookingId", "=", eb.fn.any(eb.val(ids))).or("hostId", "=", userId))
      .execute();
    await tx
      .updateTable("bookingMoves")
      .set({ reason: null })
      .where("move", "in", ["reject", "ownerCancel", "staffDecline", "staffCancel"])
      .where((eb) => eb("bookingId", "=", eb.fn.any(eb.val(ids))).or("actorId", "=", userId))
      .execute();
  },
};
