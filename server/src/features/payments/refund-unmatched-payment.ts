import type { Deps } from "../../platform/deps";
import { conflict, notFound } from "../../platform/errors";
import { logStaffAction } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { lockPayment } from "./outside-refunds";
import { oweRefund } from "./owe-refund";

export function refundUnmatchedPayment({ db, clock }: Deps, { id, staffId, reason }: StaffRequest) {
  return db.transaction().execute(async (tx) => {
    const payment = await lockPayment(tx, id);
    if (payment?.bookingId !== null) throw notFound("payment");
    const amount = payment.amount - payment.refunded;
    if (amount === 0) throw conflict("refunded", "This payment is already being refunded.");

    const now = clock.now();
    const action = "Ordered a refund of a payment that matched no booking";
    await logStaffAction(tx, { staffId, action, subjectId: id, concerns: [], reason }, now);
    await oweRefund(tx, { paymentId: id, amount, cause: "staff" }, now);
  });
}
