import type { InvitedRole } from "@amrai/core/team";
import type { Generated } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    /** Everyone in a property's team but its owner, whom the property itself names. */
    members: {
      propertyId: string;
      userId: string;
      role: InvitedRole;
      joinedAt: Date;
    };
    invitations: {
      id: Generated<string>;
      propertyId: string;
      role: InvitedRole;
      tokenHash: string;
      acceptedBy: string | null;
      expiresAt: Date;
    };
  }
}
