import type { Line } from "@amrai/core/bill-lines";
import type { Offer } from "@amrai/core/contract/offers";
import type { outlineOf } from "@amrai/core/show-change";
import type { Generated } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    /** Whether one has been used is read from `bookings.offer_id`. */
    offers: {
      id: Generated<string>;
      token: string;
      propertyId: string;
      madeBy: string;
      /** Null if it is for whoever gets the link. */
      guestId: string | null;
      request: Json<Offer["request"]>;
      outline: Json<ReturnType<typeof outlineOf>>;
      /** The bill of the booking that it leads to. */
      lines: Json<Line[]>;
      withdrawn: Generated<boolean>;
      expiresAt: Date;
      createdAt: Date;
    };
  }
}
