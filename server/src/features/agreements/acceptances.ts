import {
  agreements,
  forEveryone,
  forOwners,
  hasPresent,
  presentEdition,
} from "@amrai/core/agreements";
import type { Edition } from "@amrai/core/agreements";
import type { Role } from "@amrai/core/contract/accounts";
import { t } from "@amrai/core/translate";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { invalid } from "../../platform/errors";
import { lockAccount } from "../accounts/lock-account";

/** An older app shows older words, so an earlier version is recorded as just that, and stays due. */
export function accept({ db, clock }: Deps, userId: string, shown: Edition[]) {
  if (shown.some(({ agreement, version }) => version > agreements[agreement].version)) {
    throw invalid("shown", t("This version has not been published."));
  }
  return db.transaction().execute(async (tx) => {
    await lockAccount(tx, userId);
    const acceptedAt = clock.now();
    await tx
      .insertInto("acceptances")
      .values(
        shown.map((edition) => ({ userId, ...edition, acceptedAt, knowsOf: edition.version })),
      )
      .onConflict((clash) => clash.doNothing())
      .execute();
  });
}

export async function agreementsOf(db: Db, { id, roles }: { id: string; roles: Role[] }) {
  const accepted = await acceptancesOf(db, id);
  const applying = roles.includes("owner") ? forOwners : forEveryone;
  return {
    accepted,
    due: applying.filter((kind) => !hasPresent(accepted, kind)).map(presentEdition),
  };
}

export const acceptancesOf = (db: Db, userId: string) =>
  db
    .selectFrom("acceptances")
    .select(["agreement", "version", "acceptedAt"])
    .where("userId", "=", userId)
    .orderBy("acceptedAt")
    .orderBy("agreement")
    .execute();
