import type { BillTerms, Kept } from "@amrai/core/bill";
import type { Line } from "@amrai/core/bill-lines";
import type { ChangeStatus } from "@amrai/core/changes";
import type { PartyRules } from "@amrai/core/contract/terms";
import type { IsoDate } from "@amrai/core/dates";
import type { BookingStatus, MoveName, Party } from "@amrai/core/lifecycle";
import type { Paise } from "@amrai/core/money";
import type { Occasion } from "@amrai/core/occasions";
import type { SoldStay } from "@amrai/core/price-change";
import type { Policy } from "@amrai/core/refunds";
import type { Period } from "@amrai/core/stay";
import type { TaxTerms } from "@amrai/core/tax/reckon-tax";
import type { Generated, Selectable } from "kysely";
import type { Json, Tables } from "../../platform/database";

export type Booking = Selectable<Tables["bookings"]>;
export type StoredStay = Omit<SoldStay, keyof Period> & Record<keyof Period, string>;

declare module "../../platform/database" {
  interface Tables {
    bookings: {
      id: string;
      /** Short, for people to read out. */
      reference: string;
      propertyId: string;
      ownerId: string;
      guestId: string;
      status: BookingStatus;
      checkIn: IsoDate;
      checkOut: IsoDate;
      startsAt: Date;
      endsAt: Date;
      /** Null for an overnight stay. */
      slotName: string | null;
      guests: number;
      visitors: number;
      occasion: Occasion | null;
      contactPhone: string | null;
      note: string | null;
      /** The owner's offer that it was booked from. */
      offerId: string | null;

      // What the booking was sold with, whatever the listing says later.
      propertyName: string;
      town: string;
      address: string;
      lat: number;
      lng: number;
      rules: string;
      partyRules: Json<PartyRules | null, string | null>;
      policy: Policy;
      instantBook: boolean;
      terms: Json<BillTerms>;
      /** Null until it is paid, and for one that was paid while tax was off. */
      tax: Json<TaxTerms | null, string | null>;

      /** The revision of the bill that is in force. */
      revision: Generated<number>;
      // Core's `Bill` explains these four.
      absorbed: Generated<Paise>;
      changeRefunds: Generated<Paise>;
      leastKept: Json<Kept, string | undefined>;
      cancellationFee: Paise | null;
      // Copies of what `reckon` gives, for lists and sums. No refund or payout is decided on them.
      total: Paise;
      ownerPayout: Paise;

      idempotencyKey: string | null;
      requestDigest: string | null;
      /** When its first charge was settled. Null for a hold that was never paid. */
      soldAt: Date | null;
      /** When the hold or the request ends, or ended. */
      expiresAt: Date | null;
      /** The policy's first deadline, or later if payments were down. Null unless a balance is left. */
      balanceDueAt: Date | null;
      balanceReminderAt: Date | null;
      cancelledBy: Party | "staff" | null;
      reminded: Generated<boolean>;
      /** That its request is about to expire. */
      hostsReminded: Generated<boolean>;
      /** When what was kept of a cancelled stay is due to be shared out. */
      earnsAt: Date | null;
      /** When the money was shared between the owner and the platform. */
      earnedAt: Date | null;
      createdAt: Date;
    };
    /** A change to a bill adds a revision, and edits none. */
    billRevisions: { bookingId: string; revision: number; lines: Json<Line[]>; createdAt: Date };
    /** A proposal, and what came of it. */
    bookingChanges: {
      id: string;
      bookingId: string;
      /** Counts from 1 within its booking. */
      number: number;
      proposedBy: Party;
      /** The member who last spoke for the owner's side: who proposed, answered or withdrew it. */
      hostId: string | null;
      status: ChangeStatus;
      before: Json<StoredStay>;
      after: Json<StoredStay>;
      needsAnswer: boolean;
      /** What the guest paid while the owner had yet to answer. */
      paymentId: string | null;
      /** Why it was rejected, in the words of whoever did. */
      reason: string | null;
      expiresAt: Date;
      createdAt: Date;
      endedAt: Date | null;
    };
    bookingMoves: {
      id: Generated<number>;
      bookingId: string;
      move: MoveName;
      /** Null for a move by the clock, the gateway or a calendar. */
      actorId: string | null;
      reason: string | null;
      madeAt: Date;
    };
  }
}
