import * as api from "@amrai/core/contract/notifications";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { countUnread, listInbox, markAllRead, markRead } from "./inbox";
import { readPushReceipts } from "./read-push-receipts";
import { sendMail } from "./send-mail";
import { pushToDevice, sendPush } from "./send-push";
import { readSettings, saveSettings } from "./settings";
import { textNotice } from "./text-notice";

export const notifications: Feature = {
  routes: [
    serve(api.listNotifications, ({ db }, { viewer, query }) => listInbox(db, viewer.id, query)),
    serve(api.getUnread, ({ db }, { viewer }) => countUnread(db, viewer.id)),
    serve(api.markRead, ({ db }, { viewer, params }) => markRead(db, viewer.id, params.id)),
    serve(api.markAllRead, ({ db }, { viewer }) => markAllRead(db, viewer.id)),
    serve(api.getNotificationSettings, ({ db }, { viewer }) => readSettings(db, viewer.id)),
    serve(api.saveNotificationSettings, ({ db }, { viewer, body }) =>
      saveSettings(db, viewer.id, body),
    ),
  ],
  jobs: [sendPush, pushToDevice, sendMail, textNotice],
  sweeps: { readPushReceipts },
};
