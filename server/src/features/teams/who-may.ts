import { permissions } from "@amrai/core/team";
import type { Permission } from "@amrai/core/team";
import { sql } from "kysely";
import type { Expression } from "kysely";
import type { Member } from "../../platform/http/endpoint";

/**
 * Who has a permission, and at which property: a table to join as `member`. Every decision about
 * access to a property comes from it, whether for a route, a list or a notice.
 */
export const whoMay = (permission: Permission) =>
  sql<Member>`(
    select * from (
      select id as property_id, owner_id as user_id, 'owner' as role from properties
      union all
      select property_id, user_id, role from members
    ) as everyone
    where role in (${sql.join(permissions[permission].map((role) => sql.lit(role)))})
  )`.as("member");

/** In any role. Nobody books such a property, or judges it as staff. */
export const isInTeam = (userId: Expression<string>, propertyId: Expression<string>) =>
  sql<boolean>`exists (
    select from ${whoMay("receive_guests")}
    where member.user_id = ${userId} and member.property_id = ${propertyId}
  )`;
