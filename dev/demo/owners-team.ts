import { acceptInvitation, createInvitation } from "@amrai/core/contract/teams";
import type { InvitedRole } from "@amrai/core/team";
import type { Person } from "./people";
import type { Story } from "./story";

/** Gives owner@example.com a relative who answers requests, and a caretaker who has no email. */
export function planOwnersTeam({ owner, coHost, caretaker, on, place }: Story) {
  async function join(person: Person, role: InvitedRole, farm: string) {
    const { token } = await owner.call(createInvitation, {
      params: { id: place(farm).id },
      body: { role },
    });
    await person.call(acceptInvitation, { params: { token }, body: {} });
  }
  void on(-32, async () => {
    await join(coHost, "co_host", "Mango Grove Farm");
    await join(coHost, "co_host", "Rock Garden House");
    await join(caretaker, "caretaker", "Mango Grove Farm");
    await join(caretaker, "caretaker", "Chilkur Brick Vaults");
  });
}
