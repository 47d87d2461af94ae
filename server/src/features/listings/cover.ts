import type { Photo } from "@amrai/core/contract/media";
import { sql } from "kysely";
import { presentPhoto } from "../media/present-photo";

export const coverOf = (row: {
  coverPhotoId: string | null;
  coverPlaceholder: string;
}): Photo | null =>
  row.coverPhotoId === null
    ? null
    : presentPhoto({ id: row.coverPhotoId, placeholder: row.coverPlaceholder });

/**
 * The columns that `coverOf` needs, of a row of `properties`, for a guest who sees a listing in any
 * state. While edits await review, the cover is the first photo that a reviewer has approved.
 */
export const approvedCover = [
  ofApprovedCover<string | null>("coverPhotoId", "id").as("coverPhotoId"),
  sql<string>`coalesce(${ofApprovedCover("coverPlaceholder", "placeholder")}, '')`.as(
    "coverPlaceholder",
  ),
] as const;

function ofApprovedCover<Value>(onListing: string, onPhoto: string) {
  return sql<Value>`case
    when properties.status in ('approved', 'paused') then ${sql.ref(`properties.${onListing}`)}
    else (
      select ${sql.ref(`photos.${onPhoto}`)} from photos
      where photos.property_id = properties.id and properties.approved_copy -> 'photoIds' ? photos.id::text
      order by photos.position limit 1
    ) end`;
}
