import type { Role } from "@amrai/core/contract/accounts";
import { t } from "@amrai/core/translate";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import { conflict } from "../../platform/errors";
import { readProfile } from "./profile";

/** An emailed code guards an owner's bank account, and staff never sign in by text. */
export const needsEmail = (role: Role): boolean => role !== "guest";

/** Does nothing if the person has the role already. */
export async function grantRole(db: Db, userId: string, role: Role) {
  if (needsEmail(role) && !(await readProfile(db, userId)).email) {
    throw conflict(
      "email_required",
      t("To host, first add an email in Profile, under Ways to sign in."),
    );
  }
  await db
    .updateTable("users")
    .set({ roles: sql`array_append(roles, ${role})` })
    .where("id", "=", userId)
    .where(sql<boolean>`${role} <> all(roles)`)
    .execute();
}

export async function withdrawRole(db: Db, userId: string, role: Role) {
  await db
    .updateTable("users")
    .set({ roles: sql`array_remove(roles, ${role})` })
    .where("id", "=", userId)
    .execute();
}
