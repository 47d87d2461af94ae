import type { Role } from "@amrai/core/contract/accounts";
import { sql } from "kysely";
import type { Db } from "../../platform/database";

/** Does nothing if the person has the role already. */
export async function grantRole(db: Db, userId: string, role: Role) {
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
