import type { Generated } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    /** Written by triggers: the transaction that last changed each listing. */
    listingChanges: { propertyId: string; changedIn: Generated<string> };
  }
}
