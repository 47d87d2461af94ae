import type { Photo } from "@amrai/core/contract/media";
import { presentPhoto } from "../media/present-photo";

export const coverOf = (row: {
  coverPhotoId: string | null;
  coverPlaceholder: string;
}): Photo | null =>
  row.coverPhotoId === null
    ? null
    : presentPhoto({ id: row.coverPhotoId, placeholder: row.coverPlaceholder });
