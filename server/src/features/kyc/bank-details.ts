import type { Db } from "../../platform/database";
import type { Vault } from "../../platform/vault";

export interface BankDetails {
  holder: string;
  accountNumber: string;
  ifsc: string;
}

/** Where to send a payout. It outlives the owner's account, until `eraseBankDetails`. */
export async function verifiedBankDetails(
  { db, vault }: { db: Db; vault: Vault },
  ownerId: string,
) {
  const kyc = await db
    .selectFrom("kyc")
    .select("sealedBank")
    .where("userId", "=", ownerId)
    .where("status", "=", "verified")
    .executeTakeFirst();
  return kyc && openBank(vault, kyc.sealedBank);
}

/** Bank details are all that is left of a deleted account's KYC. */
export async function eraseBankDetails(db: Db, ownerId: string) {
  await db.deleteFrom("kyc").where("userId", "=", ownerId).execute();
}

export function sealBank(
  vault: Vault,
  form: { bankHolder: string; bankAccount: string; ifsc: string },
) {
  const bank: BankDetails = {
    holder: form.bankHolder,
    accountNumber: form.bankAccount,
    ifsc: form.ifsc,
  };
  return vault.seal(JSON.stringify(bank));
}

/** Enough to recognise an account by. The whole number leaves only in a payout. */
export function summariseBank(vault: Vault, sealed: Buffer) {
  const { holder, accountNumber, ifsc } = openBank(vault, sealed);
  return { bankHolder: holder, bankAccountLast4: accountNumber.slice(-4), ifsc };
}

export function openBank(vault: Vault, sealed: Buffer) {
  return JSON.parse(vault.open(sealed).toString()) as BankDetails;
}
