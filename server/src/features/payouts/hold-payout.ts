import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import type { StaffRequest } from "../audit/log-staff-action";
import { actOnTransfer, ensureUnsent } from "../transfers/by-staff";
import { pursueNow } from "../transfers/pursue-transfer";
import { updatePayout } from "./payout-rows";
import { payouts } from "./payouts";

export function holdPayout(deps: Deps, request: StaffRequest) {
  return actOnTransfer(payouts, deps, request, "Held the payout", async (locked) => {
    ensureUnsent(locked);
    await updatePayout(locked.tx, request.id, { held: true });
  });
}

/** Lifts only staff's own hold. It is refused while another reason would keep the money here. */
export function releasePayout(deps: Deps, request: StaffRequest) {
  return actOnTransfer(payouts, deps, request, "Released the payout", async (locked) => {
    ensureUnsent(locked);
    await updatePayout(locked.tx, request.id, { held: false });
    const obstacle = await payouts.obstacle(locked, "hand");
    if (obstacle) throw conflict("held", obstacle);
    if (!locked.transfer.held) throw conflict("not_held", "This payout is not held.");
    if (!locked.transfer.takenOverBy) await pursueNow(locked);
  });
}
