import type { Role } from "@amrai/core/contract/accounts";
import type { WayKind } from "@amrai/core/contract/sign-in-ways";
import type { IsoDate } from "@amrai/core/dates";
import type { Language } from "@amrai/core/language";
import type { Generated } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    users: {
      id: Generated<string>;
      authSubject: Generated<string>;
      name: Generated<string>;
      /** Where we write: a copy of their email among `signInWays`, if they have one. */
      email: string | null;
      phone: string | null;
      phoneConfirmed: Generated<boolean>;
      roles: Generated<Role[]>;
      /** Null until they have said, and that is English. */
      language: Language | null;
      createdAt: Date;
      deletedAt: Date | null;
    };
    signIns: {
      id: Generated<string>;
      userId: string;
      /** How the device signed in. */
      way: Generated<WayKind>;
      pushToken: string | null;
      createdAt: Date;
      expiresAt: Date;
    };
    signInWays: {
      kind: WayKind;
      /** The email, the number, or Google's or Apple's lasting id for the person. */
      subject: string;
      userId: string;
      /** What the person knows it by. */
      address: string | null;
      /** Apple's refresh token, which is kept only so that it can be revoked. */
      sealedToken: Buffer | null;
      /** When a mobile's holder last entered a code that was texted to it. */
      provedAt: Date | null;
    };
    /** Tokens that Apple has yet to be told to revoke. */
    appleRevocations: { id: Generated<string>; sealedToken: Buffer };
    textCounts: { day: IsoDate; sent: Generated<number>; refused: Generated<number> };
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
