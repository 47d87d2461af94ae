import { sql } from "kysely";
import { approvedCover } from "./cover";

/** Places that a guest can add to a wishlist or a shortlist. */
export const listedStatuses = ["approved", "paused"] as const;

/** A place that was added stays in sight while a change to it is reviewed, or sent back. */
export const isStillShown = sql<boolean>`(properties.status in ('approved', 'paused')
  or properties.status in ('in_review', 'rejected') and properties.approved_copy is not null)`;

/** The name, place and cover as a reviewer last approved them. */
export const approvedColumns = [
  approved("name"),
  approved("town"),
  approved("state"),
  ...approvedCover,
] as const;

export function approved<Name extends string>(name: Name) {
  const column = sql.ref(`properties.${name}`);
  return sql<string>`coalesce(properties.approved_copy->>${sql.lit(name)}, ${column})`.as(name);
}
