import { beforeEach } from "vitest";
import { publishListing, verifiedOwner } from "./listings";
import { signUp } from "./people";
import type { Person } from "./people";
import type { Marketplace } from "./start-marketplace";

type Listing = Awaited<ReturnType<typeof publishListing>>;

/** Gives each test a new guest, owner and listing, and a gateway without faults. */
export function useScene(market: Marketplace, listing: Partial<Listing> = {}) {
  const scene = {} as { guest: Person; owner: Person; property: Listing };
  beforeEach(async () => {
    const { faults, webhooks } = market.razorpay;
    Object.assign(faults, { down: false, setup: "right", refunds: "process", payouts: "process" });
    webhooks.held = false;
    scene.guest = await signUp(market);
    scene.owner = await verifiedOwner(market);
    scene.property = await publishListing(market, scene.owner, listing);
  });
  return scene;
}
