// A furnished marketplace for tests in another process. It runs until that process lets go of it.
import { sampleCompany } from "../../dev/demo/company";
import { startFeedSite } from "../support/feeds";
import { startMarketplace } from "../support/start-marketplace";
import { openingDay } from "./details";
import { furnish } from "./furnish";

const market = await startMarketplace({ now: openingDay, frozen: true, settings: sampleCompany });
const site = await startFeedSite();
process.send!({ url: market.url, ...(await furnish(market, site)) });
process.once("disconnect", async () => {
  site.close();
  await market.close();
});
