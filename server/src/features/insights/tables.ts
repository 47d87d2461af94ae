import type { IsoDate } from "@amrai/core/dates";

declare module "../../platform/database" {
  interface Tables {
    listingViews: { propertyId: string; date: IsoDate; views: number };
  }
}
