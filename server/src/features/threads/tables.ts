import type { AskedStay } from "@amrai/core/contract/messages";
import type { Side, ThreadEvent } from "@amrai/core/messages";
import type { Generated } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    threads: {
      id: Generated<string>;
      /** The guest, or whoever reported the problem. */
      personId: string;
      /** Null for a problem's thread, which is with staff. */
      propertyId: string | null;
      /** What the guest last asked about. */
      stay: Json<AskedStay | null, string | null>;
      lastNumber: Generated<number>;
      lastAt: Date | null;
      /** When the person first wrote unprompted, and when the other side first wrote. */
      askedAt: Date | null;
      answeredAt: Date | null;
    };
    messages: {
      id: Generated<string>;
      threadId: string;
      number: number;
      key: string | null;
      /** Null, as is `side`, for an event. */
      senderId: string | null;
      side: Side | null;
      /** As it is shown. What was masked is never stored. */
      text: Generated<string>;
      masked: Generated<boolean>;
      stay: Json<AskedStay | null, string | null>;
      event: ThreadEvent | null;
      bookingId: string | null;
      offerId: string | null;
      createdAt: Date;
    };
    threadReaders: {
      threadId: string;
      userId: string;
      readUpTo: number;
      unread: number;
      /** When they get a push, and an email, unless they read the thread first. */
      pushAt: Date | null;
      mailAt: Date | null;
      /** They have had their one email, and get no other until they read or their side answers. */
      mailed: Generated<boolean>;
    };
    /** A private photo: of a message, of a booking's deposit, or as yet of neither. */
    attachments: {
      id: string;
      uploaderId: string;
      messageId: string | null;
      bookingId: string | null;
      position: Generated<number>;
      createdAt: Date;
    };
    /** A co-host blocks in the owner's name. */
    blockedPeople: { blockerId: string; blockedId: string; createdAt: Date };
  }
}
