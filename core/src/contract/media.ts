import { id } from "../fields";
import { object, oneOf, string } from "../schema";
import type { Infer } from "../schema";
import { route } from "./route";

/** For any picture that people send: a listing's photo, or a photo of an ID. */
export const photoLimits = { maxBytes: 10 * 1024 * 1024, maxMegapixels: 52 };

/** What the app shrinks a photo to: more than the server keeps, and a fraction of a camera's upload. */
export const sentPhoto = { longestSide: 2560, quality: 0.85 };

export const photoSizes = ["full", "card", "thumb"] as const;
export type PhotoSize = (typeof photoSizes)[number];

/** Each address is a path on the API. */
export const photo = object({
  id,
  url: string(),
  cardUrl: string(),
  thumbUrl: string(),
  /** A ThumbHash in base64, to show while the photo loads. */
  placeholder: string(),
});
export type Photo = Infer<typeof photo>;

export const getPhoto = route({
  method: "GET",
  path: "/v1/photos/:id/:size",
  summary: "Get a photo in one of its sizes",
  access: "anyone",
  params: object({ id, size: oneOf(photoSizes) }),
  produces: "image/jpeg",
});
