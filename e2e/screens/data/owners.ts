import { recordOwnBooking } from "@amrai/core/contract/own-bookings";
import { rupees } from "@amrai/core/money";
import { nightsFrom } from "../../../test/support/bookings";
import type { BrowserMarketplace } from "../../support/browser-marketplace";
import type { Guests } from "./guests";

export type World = Awaited<ReturnType<typeof furnishOwners>>;

/** What only owners and staff see. Moving the clock here would lapse the guest's hold. */
export async function furnishOwners(market: BrowserMarketplace, world: Guests) {
  const ownBooking = await world.owner.call(recordOwnBooking, {
    params: { id: world.palace.id },
    body: {
      ...nightsFrom(market, 0),
      guestName: "चौधरी रणवीर सिंह राठौड़ and family",
      guestPhone: "98765 04444",
      amount: rupees(12_50_000),
      advance: rupees(2_75_000),
    },
  });
  return { ...world, ownBooking };
}
