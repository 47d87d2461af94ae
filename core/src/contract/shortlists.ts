import { id, isoDate, line, paise } from "../fields";
import { adjusted, boolean, integer, list, nullable, object, setOf, string } from "../schema";
import type { Infer } from "../schema";
import { t } from "../translate";
import { answerByLink, friendName, readByLink } from "./friends";
import { photo } from "./media";
import { byId, page, route } from "./route";
import { propertySummaryFields } from "./search";
import { headCount } from "./terms";

export const shortlistLimits = { perAccount: 20, places: 10, voters: 100 };

const placeIds = setOf(id, shortlistLimits.places);

const shortlistPlan = object({
  title: line(1, 60),
  checkIn: isoDate,
  /** Null for a day out. */
  checkOut: nullable(isoDate),
  guests: headCount,
  propertyIds: adjusted(placeIds, (ids) =>
    ids.min(1).messages({ "array.min": t("Choose at least one place.") }),
  ),
});
export type ShortlistPlan = Infer<typeof shortlistPlan>;

const planFields = {
  title: string(),
  checkIn: isoDate,
  checkOut: nullable(isoDate),
  guests: integer(),
};

const shortlist = object({
  id,
  /** The secret part of its link. */
  token: string(),
  ...planFields,
  propertyIds: list(id),
  cover: nullable(photo),
  voterCount: integer(),
});
export type Shortlist = Infer<typeof shortlist>;

const candidate = object({
  ...propertySummaryFields,
  onSale: boolean,
  /** As it can be booked now. For a day out, its cheapest free slot. Null once it is `chosen`. */
  stay: nullable(
    object({ slotId: nullable(id), slotName: nullable(string()), total: paise, perHead: paise }),
  ),
  /** Why there is no `stay`. */
  obstacle: nullable(string()),
  voterNames: list(string()),
  /** The organiser has booked or requested it for these dates. */
  chosen: boolean,
  /** The organiser holds it for these dates, and has yet to pay. */
  held: boolean,
  /** None is chosen yet, and none that can be booked has more votes. */
  leading: boolean,
});
export type Candidate = Infer<typeof candidate>;

const vote = object({ name: friendName, propertyIds: placeIds });
export type Vote = Infer<typeof vote>;

const sharedShortlist = object({
  ...planFields,
  organiserName: string(),
  places: list(candidate),
  voters: list(object({ id, name: string() })),
  yourVote: nullable(vote),
});
export type SharedShortlist = Infer<typeof sharedShortlist>;

export const listShortlists = route({
  method: "GET",
  path: "/v1/shortlists",
  summary: "List your shortlists, latest first",
  access: "account",
  reply: page(shortlist),
});

export const createShortlist = route({
  method: "POST",
  path: "/v1/shortlists",
  summary: "Make a shortlist for friends to vote on",
  access: "account",
  body: shortlistPlan,
  status: 201,
  reply: shortlist,
});

export const changeShortlist = route({
  method: "PUT",
  path: "/v1/shortlists/:id",
  summary: "Change a shortlist. Its link and its votes stay",
  access: "guest",
  params: byId,
  body: shortlistPlan,
  reply: shortlist,
});

export const withdrawShortlist = route({
  method: "DELETE",
  path: "/v1/shortlists/:id",
  summary: "End a shortlist's link, and erase its votes",
  access: "guest",
  params: byId,
});

export const removeVote = route({
  method: "DELETE",
  path: "/v1/shortlists/:id/votes/:voteId",
  summary: "Remove someone's vote",
  access: "guest",
  params: object({ id, voteId: id }),
});

export const getSharedShortlist = route({
  ...readByLink,
  method: "GET",
  path: "/v1/shared-shortlists/:token",
  summary: "Read a shortlist with its live totals, availability and votes",
  reply: sharedShortlist,
});

export const castVote = route({
  ...answerByLink,
  method: "PUT",
  path: "/v1/shared-shortlists/:token/vote",
  summary: "Vote for every place that you like. Naming none takes your vote back",
  body: vote,
  reply: sharedShortlist,
});
