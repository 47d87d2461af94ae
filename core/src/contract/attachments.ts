import { id } from "../fields";
import { messageLimits } from "../messages";
import { object, optional, setOf, string } from "../schema";
import type { Infer } from "../schema";
import { photoLimits } from "./media";
import { route } from "./route";

/** A private photo. Its address is a path on the API, which works for one to two hours. */
export const attachment = object({ id, url: string() });
export type Attachment = Infer<typeof attachment>;

export const photoIds = optional(setOf(id, messageLimits.photos));

export const uploadAttachment = route({
  method: "POST",
  path: "/v1/attachments",
  summary: "Upload a photo, to name within a day in a message, a problem or a deposit's record",
  access: "account",
  upload: { maxBytes: photoLimits.maxBytes },
  status: 201,
  reply: attachment,
});

export const getAttachment = route({
  method: "GET",
  path: "/v1/attachments/:token",
  summary: "Get a private photo, by the address that a reply gave",
  access: "link",
  params: object({ token: string(100) }),
  produces: "image/jpeg",
});
