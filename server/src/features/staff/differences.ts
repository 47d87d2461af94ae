import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { logOnBooking } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import type { Source } from "./attention";
import { differenceTitles } from "./compare-books";
import { offer } from "./open-actions";

export const openDifferences: Source = async (db, window) => {
  const rows = await db
    .selectFrom("differences")
    .leftJoin("payments", "payments.id", "differences.paymentId")
    .select(["differences.id", "differences.amount", "kind", "gatewayId", "bookingId"])
    .where("closedAt", "is", null)
    .$call(window("foundAt", "differences.id"))
    .execute();
  return rows.map((difference) => ({
    ...difference,
    kind: "difference",
    title: differenceTitles[difference.kind],
    details: [`Look up ${difference.gatewayId} in Razorpay's dashboard.`],
    actions: offer(difference.id, "closeDifference"),
  }));
};

export function closeDifference({ db, clock }: Deps, { id, ...who }: StaffRequest) {
  return db.transaction().execute(async (tx) => {
    const now = clock.now();
    const closed = await tx
      .updateTable("differences")
      .set({ closedAt: now })
      .where("id", "=", id)
      .where("closedAt", "is", null)
      .returning((eb) =>
        eb
          .selectFrom("payments")
          .select("bookingId")
          .whereRef("payments.id", "=", "paymentId")
          .as("bookingId"),
      )
      .executeTakeFirst();
    if (!closed) throw notFound("difference");
    const action = "Explained a difference with Razorpay";
    await logOnBooking(tx, { ...who, action, subjectId: closed.bookingId ?? id }, now);
  });
}
