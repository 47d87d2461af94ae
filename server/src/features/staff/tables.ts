import type { IsoDate } from "@amrai/core/dates";
import type { Generated } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    reports: {
      id: Generated<string>;
      reporterId: string;
      propertyId: string;
      /** Both are null when the listing itself is reported. */
      reviewId: string | null;
      threadId: string | null;
      reason: string;
      createdAt: Date;
      closedAt: Date | null;
    };
    /** A day's run compares everything up to the start of that day. */
    reconciliations: { day: IsoDate; startedAt: Date; done: Generated<boolean> };
  }
}
