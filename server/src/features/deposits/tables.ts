import type { DepositStep } from "@amrai/core/deposits";
import type { Paise } from "@amrai/core/money";

declare module "../../platform/database" {
  interface Tables {
    /** What the property's team says became of a booking's deposit. None of it passes through us. */
    deposits: {
      bookingId: string;
      status: DepositStep;
      kept: Paise;
      reason: string | null;
      recordedAt: Date;
    };
  }
}
