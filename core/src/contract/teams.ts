import { id, instant } from "../fields";
import { list, nullable, object, oneOf, string } from "../schema";
import type { Infer } from "../schema";
import { invitedRoles } from "../team";
import { byId, route } from "./route";

const role = oneOf(invitedRoles);
const byToken = object({ token: string(100) });

const member = object({
  id,
  name: string(),
  /** The mobile or email that they sign in with, so that the owner can tell who took the link. */
  address: nullable(string()),
  role,
  joinedAt: instant,
});
export type TeamMember = Infer<typeof member>;

const invitationFields = { id, role, expiresAt: instant };

const team = object({
  propertyName: string(),
  members: list(member),
  /** Those that can still be accepted. */
  invitations: list(object(invitationFields)),
});
export type Team = Infer<typeof team>;

const placeFields = { propertyName: string(), ownerName: string(), role };
const membership = object({ propertyId: id, ...placeFields });
export type Membership = Infer<typeof membership>;

export const getTeam = route({
  method: "GET",
  path: "/v1/host/properties/:id/team",
  summary: "Who helps to run your property, and the invitations that are open",
  access: "manage_team",
  params: byId,
  reply: team,
});

export const createInvitation = route({
  method: "POST",
  path: "/v1/host/properties/:id/invitations",
  summary: "Make a link that lets one person join the team. Its token is given only now",
  access: "manage_team",
  params: byId,
  body: object({ role }),
  status: 201,
  reply: object({ ...invitationFields, token: string() }),
});

export const withdrawInvitation = route({
  method: "DELETE",
  path: "/v1/host/properties/:id/invitations/:invitationId",
  summary: "End an invitation that nobody has accepted",
  access: "manage_team",
  params: object({ id, invitationId: id }),
});

export const removeMember = route({
  method: "DELETE",
  path: "/v1/host/properties/:id/members/:memberId",
  summary: "Remove someone from the team, with effect from their next request",
  access: "manage_team",
  params: object({ id, memberId: id }),
});

export const getInvitation = route({
  method: "GET",
  path: "/v1/invitations/:token",
  summary: "See what an invitation is to",
  access: "link",
  params: byToken,
  reply: object(placeFields),
});

export const acceptInvitation = route({
  method: "POST",
  path: "/v1/invitations/:token/acceptance",
  summary: "Join a property's team. Someone who is in it already takes the new role",
  access: "invited",
  params: byToken,
  body: object({}),
  reply: membership,
});

export const listMemberships = route({
  method: "GET",
  path: "/v1/me/teams",
  summary: "The teams that you have joined",
  access: "account",
  reply: object({ items: list(membership) }),
});

export const leaveTeam = route({
  method: "DELETE",
  path: "/v1/me/teams/:id",
  summary: "Leave the team of this property",
  access: "account",
  params: byId,
});
