import type { NotificationSettings } from "@amrai/core/contract/notifications";
import type { NoticeText } from "@amrai/core/texts";
import type { Generated } from "kysely";
import type { BillRow } from "../accounts/compose-mail";
import type { Wording } from "./wording";

declare module "../../platform/database" {
  interface Tables {
    notifications: {
      id: Generated<string>;
      userId: string;
      type: string;
      bookingId: string | null;
      wording: Json<Wording | null, string | null>;
      /** Its English when it was written, for a notice that has no wording that we know. */
      title: string;
      body: string;
      link: string | null;
      bill: Json<BillRow[] | null, string | null>;
      read: Generated<boolean>;
      /** Its email has yet to be sent. */
      mailDue: boolean;
      /** Its SMS, until that is sent. */
      textDue: Json<NoticeText | null, string | null>;
      createdAt: Date;
    };
    notificationSettings: { userId: string; choices: Json<NotificationSettings> };
    /** Pushes whose receipts are still to be read. */
    pushTickets: { id: string; signInId: string; sentAt: Date };
  }
}
