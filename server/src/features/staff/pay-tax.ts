import { monthStart } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { accountNames } from "@amrai/core/ledger";
import type { TaxAccount } from "@amrai/core/ledger";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { financialYearOf } from "@amrai/core/tax/financial-year";
import { formatMonth } from "@amrai/core/wording";
import { sql } from "kysely";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, invalid } from "../../platform/errors";
import { logStaffAction } from "../audit/log-staff-action";
import { claimBankReference } from "../ledger/bank-references";
import { postEntry } from "../ledger/post-entry";
import { readBusiness } from "./business";

interface TaxPayment {
  id: string;
  staffId: string;
  account: TaxAccount;
  month: IsoDate;
  amount: Paise;
  inputCredit?: Paise;
  bankReference: string;
}

/** The desk makes up `id` when it opens the form, so that sending it twice records one payment. */
export function recordTaxPaid(deps: Deps, request: TaxPayment) {
  const { id, staffId, account, amount, inputCredit = 0 } = request;
  const payment = { id, account, month: monthStart(request.month), amount, inputCredit };
  const paid = amount + inputCredit;
  return deps.db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock(hashtext('pay tax'))`.execute(tx);
    const recorded = tx.selectFrom("taxPayments").select("id");
    if (await recorded.where((eb) => eb.and(payment)).executeTakeFirst()) return;
    if (await recorded.where("id", "=", id).executeTakeFirst()) {
      throw conflict("posted", "This payment is already recorded, with other figures.");
    }

    const now = deps.clock.now();
    const { items } = await readBusiness({ ...deps, db: tx }, financialYearOf(payment.month));
    const taxes = items.find(({ month }) => month === payment.month)?.taxes;
    const { left = 0, toPay = 0 } = taxes?.find((tax) => tax.account === account) ?? {};
    if (paid === 0) throw invalid("amount", "Enter the amount that was paid.");
    if (paid > toPay) {
      throw invalid("amount", `Only ${formatRupees(toPay)} is left to pay for this month.`);
    }
    const rounding = paid === toPay ? left - paid : 0;
    await tx
      .insertInto("taxPayments")
      .values({ ...payment, rounding })
      .execute();
    await post(tx, { ...request, inputCredit, rounding }, now);
    const action = `Recorded ${formatRupees(paid)} of ${accountNames[account]} as paid for ${formatMonth(payment.month)}`;
    await logStaffAction(tx, { staffId, action, subjectId: id, concerns: [] }, now);
  });
}

async function post(tx: Tx, payment: Required<TaxPayment> & { rounding: Paise }, now: Date) {
  const { id, account, amount, inputCredit, rounding } = payment;
  // One challan can pay several taxes, so it is taken once for each.
  const bankReference = `${payment.bankReference} (${accountNames[account]})`;
  await claimBankReference(tx, { bankReference, amount, bookingId: null }, now);
  const parts = [
    { debit: account, credit: "bank", amount, bankReference },
    { debit: account, credit: "fee_tax", amount: inputCredit },
    { debit: account, credit: "losses", amount: Math.max(0, rounding) },
    { debit: "losses", credit: account, amount: Math.max(0, -rounding) },
  ] as const;
  for (const part of parts) {
    const sourceId = `${id}:${part.credit}`;
    await postEntry(tx, { ...part, kind: "tax_paid", bookingId: null, sourceId }, now);
  }
}
