import { id, reason } from "../fields";
import { object, optional } from "../schema";
import { route } from "./route";

export const sendReport = route({
  method: "POST",
  path: "/v1/reports",
  summary: "Report a listing, or one of its reviews, to staff",
  access: "account",
  body: object({ propertyId: id, reviewId: optional(id), reason }),
});
