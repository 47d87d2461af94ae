import { setTick } from "@amrai/core/contract/diary";
import * as teams from "@amrai/core/contract/teams";
import { invite, joinTeam } from "../../support/teams";
import { as, at, sentBy } from "./sample";

const [owner, applicant] = [sentBy("owner"), sentBy("applicant")];

export const teamSamples = [
  owner(teams.getTeam, (s) => at(s.property)),
  owner(teams.createInvitation, (s) => ({
    ...at(s.property),
    body: { role: "caretaker" as const },
  })),
  owner(teams.withdrawInvitation, (s) => ({
    params: { id: s.property, invitationId: s.invitation },
  })),
  owner(teams.removeMember, (s) => ({ params: { id: s.property, memberId: s.caretaker.id } })),
  owner(setTick, (s) => ({
    params: { id: s.stayingNow, tick: "left" as const },
    body: { done: true },
  })),

  applicant(teams.getInvitation, async (s) => {
    const { token } = await invite(as(s, "owner"), { id: s.property }, "caretaker");
    return { params: { token } };
  }),
  applicant(teams.acceptInvitation, (s) => ({ params: { token: s.invitationLink }, body: {} })),
  applicant(teams.listMemberships),
  applicant(teams.leaveTeam, async (s) => {
    await joinTeam(as(s, "owner"), { id: s.property }, "co_host", as(s, "applicant"));
    return at(s.property);
  }),
];
