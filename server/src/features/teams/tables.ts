import type { TeamRole } from "@amrai/core/team";

declare module "../../platform/database" {
  interface Tables {
    /** Everyone in a property's team but its owner, whom the property itself names. */
    members: {
      propertyId: string;
      userId: string;
      role: Exclude<TeamRole, "owner">;
      joinedAt: Date;
    };
  }
}
