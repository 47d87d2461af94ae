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

/**
 * The same, for one person, as a row named `reach` for each owner and role. Stays are indexed by
 * owner, so a list of them is read once for each row, under the condition `inReach`.
 */
export const reachOf = (userId: Expression<string>, permission: Permission) => sql`(
  select owner_id, role, array_agg(id) as property_ids
  from properties join ${whoMay(permission)} on property_id = id
  where user_id = ${userId} group by owner_id, role
) as reach`;

export const inReach = sql`
  owner_id = reach.owner_id and (reach.role = 'owner' or property_id = any(reach.property_ids))`;

/** In any role. Nobody books such a property, or judges it as staff. */
export const isInTeam = (userId: Expression<string>, propertyId: Expression<string>) =>
  sql<boolean>`exists (
    select from ${whoMay("receive_guests")}
    where member.user_id = ${userId} and member.property_id = ${propertyId}
  )`;
