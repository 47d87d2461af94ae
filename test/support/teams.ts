import { acceptInvitation, createInvitation } from "@amrai/core/contract/teams";
import type { InvitedRole } from "@amrai/core/team";
import type { Client } from "./client";

type Caller = Pick<Client, "call">;

export const invite = (owner: Caller, { id }: { id: string }, role: InvitedRole) =>
  owner.call(createInvitation, { params: { id }, body: { role } });

export async function joinTeam<Member extends Caller>(
  owner: Caller,
  property: { id: string },
  role: InvitedRole,
  member: Member,
) {
  const { token } = await invite(owner, property, role);
  await member.call(acceptInvitation, { params: { token }, body: {} });
  return member;
}
