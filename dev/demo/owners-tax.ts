import { addGstin, declareUnregistered } from "@amrai/core/contract/owner-tax";
import { staffActions } from "@amrai/core/contract/staff-actions";
import { withCheckCharacter } from "@amrai/core/tax/gstin";
import type { Farm } from "./farms/farm";
import type { Person } from "./people";

/** In Telangana, where the demo owner's farms are. */
export async function registerForGst(owner: Person, pan: string, reviewer: Person) {
  const gstin = withCheckCharacter(`36${pan}1Z`);
  const address = "12 Example Lane, Jubilee Hills, Hyderabad 500033";
  for (const { id } of (await owner.call(addGstin, { body: { gstin, address } })).gstins) {
    const body = { reason: "Active and regular on the GST portal." };
    await reviewer.call(staffActions.verifyGstin, { params: { id }, body });
  }
}

export async function declareNoGst(host: Person, home: Farm | undefined) {
  if (!home) return;
  const [town, , state, pin] = home.place;
  await host.call(declareUnregistered, {
    body: { state, address: `3 Example Street, ${town} ${pin}` },
  });
}
