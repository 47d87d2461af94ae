import { getBookingCase, listAttention } from "@amrai/core/contract/staff";
import { refundAsStaff, staffActions, staffSettlements } from "@amrai/core/contract/staff-actions";
import { beforeEach } from "vitest";
import { signUpReviewer } from "./people";
import type { Person } from "./people";
import type { Marketplace } from "./start-marketplace";

export const staffReason = "Asked by phone";

const routes = { ...staffActions, ...staffSettlements, refundAsStaff };

/** Gives each test a new member of staff, who takes actions in the form in which replies offer them. */
export function useDesk(market: Marketplace) {
  const desk = {
    staff: {} as Person,
    act: ({ name, id }: { name: string; id: string }, more = {}, who?: Person) =>
      (who ?? desk.staff).call(routes[name], {
        params: { id },
        body: { reason: staffReason, ...more },
      }),
    async attention(kind: string) {
      const { items } = await desk.staff.call(listAttention, { query: { limit: 50 } });
      return items.filter((item) => item.kind === kind);
    },
    caseOf: ({ id }: { id: string }) => desk.staff.call(getBookingCase, { params: { id } }),
  };
  beforeEach(async () => void (desk.staff = await signUpReviewer(market)));
  return desk;
}
