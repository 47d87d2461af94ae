import * as api from "@amrai/core/contract/teams";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { clearOldInvitations, invite, join, readInvitation, withdraw } from "./invitations";
import { leave, membershipsOf, readTeam, remove } from "./members";

export const teams: Feature = {
  routes: [
    serve(api.getTeam, ({ db, clock }, { params }) => readTeam(db, params.id, clock.now())),
    serve(api.createInvitation, (deps, { member, body }) => invite(deps, member, body.role)),
    serve(api.withdrawInvitation, ({ db }, { params }) =>
      withdraw(db, params.id, params.invitationId),
    ),
    serve(api.removeMember, (deps, { params }) => remove(deps, params.id, params.memberId)),
    serve(api.getInvitation, (deps, { params }) => readInvitation(deps, params.token)),
    serve(api.acceptInvitation, (deps, { viewer, params }) => join(deps, viewer.id, params.token)),
    serve(api.listMemberships, async ({ db }, { viewer }) => ({
      items: await membershipsOf(db, viewer.id),
    })),
    serve(api.leaveTeam, (deps, { viewer, params }) => leave(deps, params.id, viewer.id)),
  ],
  sweeps: { clearOldInvitations },
};
