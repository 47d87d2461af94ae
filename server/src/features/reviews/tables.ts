import type { Generated } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    reviews: {
      id: Generated<string>;
      bookingId: string;
      propertyId: string;
      guestId: string;
      /** The first name that the review is signed with. */
      guestName: string;
      stars: number;
      text: string;
      reply: string | null;
      /** A reply that staff hide moves here, so that no reader of `reply` can show it by mistake. */
      hiddenReply: string | null;
      /** Hidden by staff: shown nowhere, and left out of the average. */
      hidden: Generated<boolean>;
      createdAt: Date;
    };
  }
}
