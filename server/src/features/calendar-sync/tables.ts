import type { Generated } from "kysely";
import type { Json } from "../../platform/database";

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
      /** It has failed for so long that the owner has been told. */
      stalled: Generated<boolean>;
      syncedAt: Date | null;
      /** Which event took which time at the last reading, in case that event becomes unreadable. */
      periods: Json<
        { event: string | null; startsAt: string; endsAt: string }[],
        string | undefined
      >;
      /** Of the periods last stored, to leave an unchanged calendar's rows alone. */
      digest: string | null;
      nights: Generated<number>;
      skipped: Generated<string[]>;
      createdAt: Date;
    };
    /** The bookings and own bookings whose clash with an import the owner has been told of. */
    clashAlerts: { sourceId: string; stayId: string; during: string; sentAt: Date };
    calendarExports: {
      propertyId: string;
      token: string;
      /** The newest row of `occupancy` that any site has read in the export. */
      readUpTo: Generated<number>;
    };
  }
}
