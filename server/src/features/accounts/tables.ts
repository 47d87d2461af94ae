import type { Role } from "@amrai/core/contract/accounts";
import type { Generated } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    users: {
      id: Generated<string>;
      authSubject: Generated<string>;
      name: Generated<string>;
      /** Null once the account is deleted. */
      email: string | null;
      phone: string | null;
      phoneConfirmed: Generated<boolean>;
      roles: Generated<Role[]>;
      createdAt: Date;
      deletedAt: Date | null;
    };
    signIns: {
      id: Generated<string>;
      userId: string;
      pushToken: string | null;
      createdAt: Date;
      expiresAt: Date;
    };
    googleIdentities: { subject: string; userId: string };
    /** `key`, `askedBy` and `hash` are keyed hashes, so a row gives away no address and no code. */
    oneTimeCodes: {
      key: string;
      askedBy: string;
      hash: string;
      triesLeft: number;
      triesByOthers: number;
      expiresAt: Date;
    };
    /** The devices and networks from which an account has signed in, as keyed hashes. */
    familiarCallers: { key: string; userId: string; expiresAt: Date };
  }
}
