import { dateInIndia } from "@amrai/core/dates";
import { oldestYearToKeep, spanOf } from "@amrai/core/tax/financial-year";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { PersonalData } from "../../platform/feature";
import { sweepBatch } from "../../platform/jobs";
import { taxStatusOf } from "./owner-status";
import { sealedParty } from "./parties";

/** Of a row of `tax_parties`. */
const hasDocumentSince = (since: Date) => sql<boolean>`exists (
  select from tax_documents where booking_id = tax_parties.booking_id and issued_at >= ${since})`;

export const taxData: PersonalData = {
  async collect(deps, userId) {
    const { gstins, declaration } = await taxStatusOf(deps, userId);
    const parties = await deps.db
      .selectFrom("taxParties")
      .select(["bookingId", "role", "sealed"])
      .where("userId", "=", userId)
      .orderBy("createdAt")
      .execute();
    return {
      gstins,
      gstDeclaration: declaration,
      onInvoices: parties.map(({ sealed, ...row }) => ({
        ...row,
        ...sealedParty.open(deps.vault, sealed),
      })),
      taxWithheld: await deps.db
        .selectFrom("withholdings")
        .select(["bookingId", "gross", "commission", "gst", "tcs", "tds", "countsAt"])
        .where("ownerId", "=", userId)
        .orderBy("countsAt")
        .execute(),
    };
  },

  // What a tax document says of them stays, sealed, until `eraseOldRecords`.
  async erase(tx, userId) {
    await tx.deleteFrom("ownerGstins").where("ownerId", "=", userId).execute();
    await tx.deleteFrom("ownerDeclarations").where("ownerId", "=", userId).execute();
    await tx
      .deleteFrom("taxParties")
      .where("userId", "=", userId)
      .where((eb) => eb.not(hasDocumentSince(new Date(0))))
      .execute();
    await tx
      .updateTable("taxParties")
      .set({ hasLeft: true })
      .where("userId", "=", userId)
      .execute();
  },
};

export async function isOnTaxRecords(db: Db, userId: string): Promise<boolean> {
  const theirs = db.selectFrom("taxParties").select("role").where("userId", "=", userId);
  return (await theirs.limit(1).execute()).length > 0;
}

/** Forgets those who have left, once the law no longer asks for any document that names them. */
export async function eraseOldRecords({ db, clock }: Deps) {
  const { from } = spanOf(oldestYearToKeep(dateInIndia(clock.now())));
  await sql`
    with erased as (
      delete from tax_parties where (booking_id, role) in (
        select booking_id, role from tax_parties
        where has_left and created_at < ${from} and not ${hasDocumentSince(from)} limit ${sweepBatch})
      returning booking_id, role)
    update withholdings set pan_key = null
    where booking_id in (select booking_id from erased where role = 'owner')`.execute(db);
}
