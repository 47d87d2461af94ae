import { adviceCodes, insightDays } from "../advice";
import { id, paise } from "../fields";
import { boolean, integer, list, nullable, object, oneOf, optional, string } from "../schema";
import type { Infer } from "../schema";
import { byId, route } from "./route";

export const countView = route({
  method: "POST",
  path: "/v1/properties/:id/views",
  summary: "Count one look at a property's page. Who looked is not stored",
  access: "anyone",
  params: byId,
  /** A look by the property's own team is left out. */
  body: object({ viewerId: optional(id) }),
});

const insights = object({
  name: string(),
  town: string(),
  onSale: boolean,
  views: integer(),
  saves: integer(),
  questions: integer(),
  requestsMissed: integer(),
  bookings: integer(),
  /** What is most worth fixing, first things first. The figures below explain it. */
  advice: list(oneOf(adviceCodes)),
  closedNights: integer(),
  weekdayPrice: paise,
  nearbyPrice: nullable(paise),
  photos: integer(),
  minNights: integer(),
});
export type Insights = Infer<typeof insights>;

export const getInsights = route({
  method: "GET",
  path: "/v1/host/properties/:id/insights",
  summary: `See how a listing did over ${insightDays} days, and what is most worth fixing`,
  access: "edit_listing",
  params: byId,
  reply: insights,
});
