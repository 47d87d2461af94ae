import { financialYearAt } from "@amrai/core/tax/financial-year";
import { t } from "@amrai/core/translate";
import { sql } from "kysely";
import type { Db, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { lockAccount, lockUnlessDeleted } from "../accounts/lock-account";
import { notify } from "../notifications/notify";
import { taxNotices } from "./notices";
import { sealedAddress } from "./parties";
import { isTaxOn } from "./registrations";

/** For each minute, so that these emails never crowd out a booking's. */
const batchSize = 100;

export function declare(
  { db, vault, clock }: Deps,
  ownerId: string,
  home: Record<"state" | "address", string>,
) {
  return db.transaction().execute(async (tx) => {
    await lockAccount(tx, ownerId);
    const declaration = {
      declaredFor: financialYearAt(clock.now()),
      sealed: sealedAddress.seal(vault, home),
    };
    const { overLimitAt } = await tx
      .insertInto("ownerDeclarations")
      .values({ ownerId, ...declaration })
      .onConflict((earlier) => earlier.column("ownerId").doUpdateSet(declaration))
      .returning("overLimitAt")
      .executeTakeFirstOrThrow();
    if (!overLimitAt) return;
    throw conflict(
      "must_register",
      t("Your sales on Amrai have passed the limit, so you must register."),
    );
  });
}

/** Tells each verified owner once how tax works, and asks again each year if they need to declare. */
export async function askOwners({ db, clock, settings }: Deps) {
  if (!isTaxOn(settings)) return;
  const year = financialYearAt(clock.now());
  const unasked = await db
    .selectFrom("kyc")
    .leftJoin("ownerDeclarations", "ownerId", "userId")
    .select(["userId", "askedFor", "declaredFor"])
    .where("identityVerified", "=", true)
    .where("sealedPan", "is not", null)
    .where(sql<boolean>`coalesce(asked_for, 0) < ${year}`)
    .limit(batchSize)
    .execute();

  for (const { userId, askedFor, declaredFor } of unasked) {
    await db.transaction().execute(async (tx) => {
      if (!(await lockUnlessDeleted(tx, userId))) return;
      await tx
        .insertInto("ownerDeclarations")
        .values({ ownerId: userId, askedFor: year })
        .onConflict((earlier) => earlier.column("ownerId").doUpdateSet({ askedFor: year }))
        .execute();
      if (askedFor && (declaredFor === year || !(await lacksGstin(tx, userId)))) return;
      const notice = askedFor ? taxNotices.newYear : taxNotices.introduction;
      await notify(tx, { ...notice, userId }, clock.now());
    });
  }
}

/** They have given no GSTIN, or none for the state of one of their listings. */
export async function lacksGstin(db: Db, ownerId: string): Promise<boolean> {
  const given = sql`select state from owner_gstins where owner_id = ${ownerId} and status <> 'rejected'`;
  const { rows } = await sql`
    select where not exists (${given}) or exists (
      select from properties where owner_id = ${ownerId} and status <> 'draft' and state not in (${given}))
  `.execute(db);
  return rows.length > 0;
}

/** Puts an owner before staff, and tells them, unless they have registered since the booking was paid. */
export async function noteOverLimit(
  tx: Tx,
  { ownerId, state }: Record<"ownerId" | "state", string>,
  now: Date,
) {
  const registration = await tx
    .selectFrom("ownerGstins")
    .select("id")
    .where((eb) => eb.and({ ownerId, state, status: "verified" }))
    .executeTakeFirst();
  if (registration) return;
  const isNews = await tx
    .insertInto("ownerDeclarations")
    .values({ ownerId, overLimitAt: now })
    .onConflict((known) =>
      known
        .column("ownerId")
        .doUpdateSet({ overLimitAt: now })
        .where("ownerDeclarations.overLimitAt", "is", null),
    )
    .returning("ownerId")
    .executeTakeFirst();
  if (isNews) await notify(tx, { ...taxNotices.overLimit, userId: ownerId }, now);
}
