import type { IsoDate } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import type { Generated, GeneratedAlways } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    /** Bookings that an owner took by phone or WhatsApp. Their money never passes through us. */
    ownBookings: {
      id: string;
      propertyId: string;
      ownerId: string;
      status: Generated<"confirmed" | "cancelled">;
      checkIn: IsoDate;
      checkOut: IsoDate;
      startsAt: Date;
      endsAt: Date;
      /** Null for an overnight stay. */
      slotId: string | null;
      slotName: string | null;
      guestName: string;
      guestPhone: string | null;
      note: string | null;
      amount: Paise;
      advance: Paise;
      /** Received after the advance. */
      collected: Generated<Paise>;
      balanceDue: GeneratedAlways<Paise>;
      deposit: Generated<Paise>;
      createdAt: Date;
    };
  }
}
