import type { Language } from "@amrai/core/language";
import type { InvitedRole } from "@amrai/core/team";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import { signedOut } from "../../platform/errors";
import { statement } from "../../platform/statement";

export const profileColumns = [
  "id",
  "name",
  "email",
  "phone",
  "phoneConfirmed",
  "roles",
  "language",
  "createdAt",
  sql<InvitedRole[]>`array(select distinct role from members where user_id = users.id)`.as(
    "teamRoles",
  ),
] as const;

export async function readProfile(db: Db, userId: string) {
  const [profile] = await selectProfile(db, { userId });
  if (!profile) throw signedOut();
  return profile;
}

export function saveProfile(
  db: Db,
  userId: string,
  { name, phone: typed }: { name: string; phone?: string | null },
) {
  const phone = typed === "" ? null : typed;
  const stillConfirmed = sql<boolean>`phone_confirmed and phone is not distinct from ${phone}`;
  return changeProfile(db, userId)
    .set(phone === undefined ? { name } : { name, phone, phoneConfirmed: stillConfirmed })
    .executeTakeFirstOrThrow(signedOut);
}

export const saveLanguage = (db: Db, userId: string, language: Language) =>
  changeProfile(db, userId).set({ language }).executeTakeFirstOrThrow(signedOut);

/** An update that can't write to an account deleted a moment ago. */
export const changeProfile = (db: Db, userId: string) =>
  db
    .updateTable("users")
    .where("id", "=", userId)
    .where("deletedAt", "is", null)
    .returning(profileColumns);

const selectProfile = statement<{ userId: string }>()((db, arg) =>
  db
    .selectFrom("users")
    .select(profileColumns)
    .where("id", "=", arg("userId"))
    .where("deletedAt", "is", null),
);
