import type { Generated } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    staffActions: {
      id: Generated<string>;
      staffId: string;
      action: string;
      subjectId: string;
      concerns: string[];
      reason: string | null;
      createdAt: Date;
    };
  }
}
