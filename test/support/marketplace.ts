import { readers } from "@amrai/server/platform/http/language";
import { afterAll, beforeAll } from "vitest";
import { testStart } from "./settings";
import { startMarketplace } from "./start-marketplace";
import type { Marketplace, MarketplaceOptions } from "./start-marketplace";

/** One marketplace for a test file, ready once its tests start. `LOG_LEVEL=error` shows its log. */
export function useMarketplace(options?: MarketplaceOptions): Marketplace {
  const market = {} as Marketplace;
  beforeAll(async () => {
    const started = await startMarketplace({ now: testStart, ...options });
    Object.defineProperties(market, Object.getOwnPropertyDescriptors(started));
  });
  afterAll(async () => {
    await market.close();
    // After one request in Hindi, Node would follow every promise of the files that come next.
    readers.disable();
  });
  return market;
}
