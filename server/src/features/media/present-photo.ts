import type { Photo, PhotoSize } from "@amrai/core/contract/media";

/** All that a table needs to keep of a photo. */
export interface StoredPhoto {
  id: string;
  placeholder: string;
}

export const presentPhoto = ({ id, placeholder }: StoredPhoto): Photo => ({
  id,
  url: `/v1/photos/${id}/full`,
  cardUrl: `/v1/photos/${id}/card`,
  thumbUrl: `/v1/photos/${id}/thumb`,
  placeholder,
});

export const photoKey = (id: string, size: PhotoSize) => `photos/${id}/${size}.jpg`;
