import type { Generated } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    /** A feed, or a property's one uploaded file, which has no site or address. */
    calendarSources: {
      id: Generated<string>;
      propertyId: string;
      name: string;
      site: string | null;
      /** The address opens the owner's calendar on the other site, guests' details included. */
      sealedAddress: Buffer | null;
      triedAt: Date;
      tries: Generated<number>;
      /** The newest try whose outcome is stored, so that a slow fetch never undoes a later one. */
      settledTry: Generated<number>;
      failure: string | null;
      syncedAt: Date | null;
      /** Of the periods last stored, to leave an unchanged calendar's rows alone. */
      digest: string | null;
      nights: Generated<number>;
      skipped: Generated<string[]>;
      createdAt: Date;
    };
    /** The bookings and own bookings whose clash with an import the owner has been told of. */
    clashAlerts: { sourceId: string; stayId: string; during: string; sentAt: Date };
    calendarExports: { propertyId: string; token: string };
  }
}
