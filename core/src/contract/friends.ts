import { id, line } from "../fields";
import { object, optional, string } from "../schema";

export const friendName = line(1, 40);

/** Friends have no account. Their browser makes up a key, which lets it change its own answer. */
export const readByLink = {
  access: "link",
  params: object({ token: string(64) }),
  headers: object({ "friend-key": optional(id) }),
} as const;

export const answerByLink = { ...readByLink, headers: object({ "friend-key": id }) };
