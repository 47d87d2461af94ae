import { dateInIndia } from "@amrai/core/dates";
import { financialYearAt, spanOf } from "@amrai/core/tax/financial-year";
import type { FinancialYear } from "@amrai/core/tax/financial-year";
import { ratesOn } from "@amrai/core/tax/rates";
import { isFreeOfTds, panKindOf, transferOf } from "@amrai/core/tax/withholding";
import type { Deps } from "../../platform/deps";
import { readKyc } from "../kyc/read-kyc";
import { lacksGstin } from "./declarations";
import { keyOfPan, sealedAddress, sealedGstin } from "./parties";
import { isTaxOn } from "./registrations";
import { totalsOf, yearSoFar } from "./withhold";

export async function taxStatusOf(deps: Deps, ownerId: string) {
  const { db, vault, clock, settings } = deps;
  const now = clock.now();
  const kyc = await readKyc(deps, ownerId);
  const gstins = await db
    .selectFrom("ownerGstins")
    .select(["id", "state", "status", "reason", "sealed"])
    .where("ownerId", "=", ownerId)
    .orderBy("state")
    .execute();
  const { declaredFor, sealed, overLimitAt } =
    (await db
      .selectFrom("ownerDeclarations")
      .select(["declaredFor", "sealed", "overLimitAt"])
      .where("ownerId", "=", ownerId)
      .executeTakeFirst()) ?? {};
  const { tdsBase } = await yearSoFar(db, { ownerId, panKey: keyOfPan(vault, kyc?.pan) }, now);
  const isOn = isTaxOn(settings);
  const mayNeedAnswer =
    isOn && kyc?.identityVerified === true && declaredFor !== financialYearAt(now);
  return {
    isOn,
    gstins: gstins.map((row) => ({
      ...row,
      ...sealedGstin.open(vault, row.sealed),
      sealed: undefined,
    })),
    declaration:
      declaredFor && sealed ? { ...sealedAddress.open(vault, sealed), year: declaredFor } : null,
    needsAnswer: mayNeedAnswer && (await lacksGstin(db, ownerId)),
    mustRegister: Boolean(overLimitAt),
    bearsTds: kyc !== null && !isFreeOfTds(tdsBase, panKindOf(kyc.pan), ratesOn(dateInIndia(now))),
  };
}

export async function taxYearOf({ db }: Deps, ownerId: string, year: FinancialYear) {
  const { from, to } = spanOf(year);
  const totals = await db
    .selectFrom("withholdings")
    .select(totalsOf(["gross", "commission", "commissionGst", "gst", "tcs", "tds"]))
    .where("ownerId", "=", ownerId)
    .where("countsAt", ">=", from)
    .where("countsAt", "<", to)
    .executeTakeFirstOrThrow();
  return { ...totals, transfer: transferOf(totals.gross - totals.commission, totals) };
}
