import { formatRupees } from "@amrai/core/money";
import type { Deps } from "../../platform/deps";
import { conflict, invalid, notFound } from "../../platform/errors";
import { logOnBooking } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { claimBankReference } from "../ledger/bank-references";
import { postEntry } from "../ledger/post-entry";
import type { PaymentByHand } from "../transfers/by-staff";
import { addToDebt } from "./debts";

/** The owner has paid all or part of their debt into the company's bank. */
export const recordOwnerRepayment = (deps: Deps, request: PaymentByHand) =>
  lowerDebt(deps, request, "debt_repaid", "Recorded an owner's repayment of");

export const writeOffDebt = (deps: Deps, request: StaffRequest) =>
  lowerDebt(deps, request, "debt_written_off", "Wrote off an owner's debt of");

function lowerDebt(
  { db, clock }: Deps,
  request: StaffRequest & Partial<PaymentByHand>,
  kind: "debt_repaid" | "debt_written_off",
  deed: string,
) {
  const { id: ownerId, staffId, reason, bankReference } = request;
  return db.transaction().execute(async (tx) => {
    const debt = await tx
      .selectFrom("ownerDebts")
      .select(["amount", "bookingId"])
      .where("ownerId", "=", ownerId)
      .forUpdate()
      .executeTakeFirst();
    if (!debt) throw notFound("debt");
    const { bookingId } = debt;
    const { amount = debt.amount } = request;
    const now = clock.now();
    const action = `${deed} ${formatRupees(amount)}`;
    await logOnBooking(tx, { staffId, action, subjectId: bookingId, reason }, now);

    if (bankReference) await claimBankReference(tx, { bankReference, amount, bookingId }, now);
    if (debt.amount <= 0) throw conflict("nothing_owed", "This owner owes nothing now.");
    if (amount > debt.amount) {
      throw invalid("amount", `The owner owes only ${formatRupees(debt.amount)}.`);
    }
    await addToDebt(tx, { ownerId, bookingId }, -amount, now);
    await postEntry(tx, { kind, amount, bookingId, ownerId, bankReference }, now);
  });
}
