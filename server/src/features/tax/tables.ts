import type { KycStatus } from "@amrai/core/contract/kyc";
import type { IsoDate } from "@amrai/core/dates";
import type { TaxAccount } from "@amrai/core/ledger";
import type { Party } from "@amrai/core/lifecycle";
import type { Paise } from "@amrai/core/money";
import type { DocumentKind } from "@amrai/core/tax/documents";
import type { FinancialYear } from "@amrai/core/tax/financial-year";
import type { Taxed } from "@amrai/core/tax/gst";
import type { DatedBill, Supplier, Supply, TaxTerms } from "@amrai/core/tax/reckon-tax";
import type { Withheld } from "@amrai/core/tax/withholding";
import type { Generated, GeneratedAlways } from "kysely";
import type { Json } from "../../platform/database";

interface DescribedStay {
  reference: string;
  propertyName: string;
  checkIn: IsoDate;
  checkOut: IsoDate;
  slotName: string | null;
  guests: number;
}

/** What tax needs to know of a booking. */
export type TaxedBooking = DatedBill &
  DescribedStay & { id: string; ownerId: string; tax: TaxTerms };

/** What a document says beside its figures and its parties, as things stood when it was issued. */
export interface DocumentDetails extends DescribedStay {
  supplier: Supplier;
  placeOfSupply?: string;
  /** It is made out to someone with a GSTIN. */
  toBusiness?: boolean;
  payment?: { id: string; method: string };
}

/** What a booking has earned its owner, and the tax that follows from that alone. */
export type Earned = Record<
  "gross" | "commission" | "commissionGst" | "taxable" | "tdsBase" | "tcsDue" | "gst",
  Paise
>;

declare module "../../platform/database" {
  interface Tables {
    /** A booking's guest and owner, as its documents and our returns name them. */
    taxParties: {
      bookingId: string;
      role: Party;
      userId: string;
      sealed: Buffer;
      /** A keyed hash, which shows when two accounts share a PAN. */
      panKey: string | null;
      /** Their account is deleted, so this is kept only while the law asks. */
      hasLeft: Generated<boolean>;
      createdAt: Date;
    };
    taxDocuments: Taxed & {
      /** A receipt's is its charge's. */
      id: Generated<string>;
      position: Generated<number>;
      bookingId: string;
      kind: DocumentKind;
      /** Null for a receipt, which states no tax. */
      supply: Supply | null;
      series: string;
      /** Null until `numberDocuments` has run. From then on, PostgreSQL refuses any change. */
      serial: number | null;
      number: GeneratedAlways<string | null>;
      /** The friend whose receipt it is. */
      friendId: string | null;
      against: string[];
      isLate: boolean;
      details: Json<DocumentDetails>;
      issuedAt: Date;
    };
    /** Each row is a change in what a booking earns and has withheld. A refund's is below zero. */
    withholdings: Earned &
      Withheld & {
        /** That of its entries in the ledger. */
        sourceId: string;
        /** A row's TCS and TDS depend on the owner's rows before it, so their order is kept. */
        position: Generated<number>;
        bookingId: string;
        ownerId: string;
        panKey: string | null;
        /** The property's. */
        state: string;
        isRegistered: boolean;
        countsAt: Date;
      };
    /** Sending a GSTIN again gives it a new id, so a reviewer decides only on what they read. */
    ownerGstins: {
      id: Generated<string>;
      ownerId: string;
      state: string;
      /** The GSTIN, which contains their PAN, and its address. */
      sealed: Buffer;
      status: KycStatus;
      reason: string | null;
      submittedAt: Date;
    };
    ownerDeclarations: {
      ownerId: string;
      askedFor: FinancialYear | null;
      declaredFor: FinancialYear | null;
      /** The state and the address that they declared. */
      sealed: Buffer | null;
      /** When their sales without a GSTIN passed the limit for registering. */
      overLimitAt: Date | null;
    };
    taxPayments: {
      id: string;
      account: TaxAccount;
      /** The first day of the month whose tax it pays. */
      month: IsoDate;
      amount: Paise;
      inputCredit: Paise;
      /** The paise that rounding to the rupee let us off. Below zero where it cost us some. */
      rounding: Paise;
    };
  }
}
