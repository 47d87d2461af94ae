import { getBookingCase, listAttention } from "@amrai/core/contract/staff";
import { refundAsStaff, staffActions, staffSettlements } from "@amrai/core/contract/staff-actions";
import { beforeEach } from "vitest";
import { signUpReviewer } from "./people";
import type { Person } from "./people";
import type { Marketplace } from "./start-marketplace";

export const staffReason = "Asked by phone";

let paymentsByHand = 0;
/** A bank reference that has not been recorded yet. */
export const byHand = () => ({ bankReference: `UTRN${++paymentsByHand}X` });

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
    async itemsOn({ id }: { id: string }) {
      const { items } = await desk.staff.call(listAttention, { query: { limit: 50 } });
      return items.filter(({ bookingId }) => bookingId === id);
    },
    /** The action of this name that the staff's list offers on a booking. */
    async offered(booking: { id: string }, name: string) {
      const actions = (await desk.itemsOn(booking)).flatMap((item) => item.actions);
      return actions.find((action) => action.name === name)!;
    },
    caseOf: ({ id }: { id: string }) => desk.staff.call(getBookingCase, { params: { id } }),
  };
  beforeEach(async () => void (desk.staff = await signUpReviewer(market)));
  return desk;
}
