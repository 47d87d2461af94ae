import type { IsoDate } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import type { Split } from "@amrai/core/shares";
import type { Generated } from "kysely";

interface Answer {
  id: Generated<string>;
  /** A digest of the key that the friend's browser holds. */
  friend: string;
  name: string;
  createdAt: Date;
}

declare module "../../platform/database" {
  interface Tables {
    shortlists: {
      id: Generated<string>;
      organiserId: string;
      token: string;
      title: string;
      checkIn: IsoDate;
      /** Null for a day out. */
      checkOut: IsoDate | null;
      guests: number;
      propertyIds: string[];
      endsAt: Date;
      createdAt: Date;
    };
    votes: Answer & { shortlistId: string; propertyIds: string[] };
    tripPages: {
      id: Generated<string>;
      bookingId: string;
      /** Null while the link is withdrawn. */
      token: string | null;
      message: string | null;
      organiserHeads: number;
      splitAmong: Split;
      upiId: string | null;
      /** A trigger moves it whenever a change moves the booking's end. */
      eraseAt: Date;
    };
    rsvps: Answer & { tripPageId: string; heads: number; repaid: Generated<Paise> };
  }
}
