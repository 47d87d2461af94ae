import type { Generated } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    staffActions: {
      id: Generated<string>;
      /** Null for a command run on the server. */
      staffId: string | null;
      action: string;
      subjectId: string;
      concerns: string[];
      reason: string | null;
      createdAt: Date;
    };
  }
}
