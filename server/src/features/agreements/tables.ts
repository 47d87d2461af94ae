import type { Agreement } from "@amrai/core/agreements";

declare module "../../platform/database" {
  interface Tables {
    acceptances: {
      userId: string;
      agreement: Agreement;
      version: number;
      acceptedAt: Date;
      /** The newest version that the person has accepted or been told of. Null once they have left. */
      knowsOf: number | null;
    };
  }
}
