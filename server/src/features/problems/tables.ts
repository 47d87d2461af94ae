import type { Party } from "@amrai/core/lifecycle";
import type { Paise } from "@amrai/core/money";
import type { ProblemTopic } from "@amrai/core/problems";
import type { Generated } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    /** What was reported is the first message of its thread. */
    problems: {
      id: Generated<string>;
      serial: Generated<number>;
      reporterId: string;
      reportedBy: Party;
      /** Null for a complaint about something else. */
      bookingId: string | null;
      /** Null once its reporter has deleted their account. */
      threadId: string | null;
      topic: ProblemTopic;
      /** The booking's payout is held for as long as this is set. A sweep clears it. */
      holdsUntil: Date | null;
      outcome: string | null;
      refunded: Generated<Paise>;
      createdAt: Date;
      closedAt: Date | null;
    };
  }
}
