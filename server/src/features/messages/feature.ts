import { getAttachment, uploadAttachment } from "@amrai/core/contract/attachments";
import * as api from "@amrai/core/contract/messages";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { keyFor } from "../bookings/booking-rows";
import { readAttachment, removeUnusedAttachments, storeAttachment } from "../threads/attachments";
import { blockAuthor, blockedReviews, blockInThread } from "./blocks";
import { answerAsStaff, openAsStaff, readAsStaff } from "./by-staff";
import { mailUnread, nudgeReaders, pushUnread } from "./nudges";
import { listMessages, markRead } from "./read-messages";
import { countUnreadThreads, listThreads, openThread } from "./read-threads";
import { usualReplyTime } from "./reply-time";
import { askOwner, openThreadOfBooking, sendMessage } from "./send-message";

const { threadRoutes: own, staffThreadRoutes: staff } = api;

export const messages: Feature = {
  routes: [
    serve(api.askOwner, (deps, { viewer, params, body }) =>
      askOwner(deps, viewer.id, params.id, body),
    ),
    serve(api.getReplyTime, (deps, { params }) => usualReplyTime(deps, params.id)),
    ...(["guest", "owner"] as const).map((party) =>
      serve(api.openBookingThread[party], (deps, call) =>
        openThreadOfBooking(deps, keyFor(party, call)),
      ),
    ),
    serve(api.listThreads, ({ db }, { viewer, query }) => listThreads(db, viewer.id, query)),
    serve(api.getUnreadMessages, ({ db }, { viewer }) => countUnreadThreads(db, viewer.id)),

    serve(own.get, ({ db }, { viewer, params }) => openThread(db, viewer.id, params.id)),
    serve(own.messages, async (deps, { viewer, params, query }) =>
      listMessages(deps, await openThread(deps.db, viewer.id, params.id), viewer.id, query),
    ),
    serve(own.send, (deps, { viewer, params, body }) =>
      sendMessage(deps, viewer.id, params.id, body),
    ),
    serve(own.markRead, async (deps, { viewer, params, body }) =>
      markRead(deps, await openThread(deps.db, viewer.id, params.id), viewer.id, body.upTo),
    ),

    serve(staff.get, ({ db }, { viewer, params }) => openAsStaff(db, viewer.id, params.id)),
    serve(staff.messages, (deps, { viewer, params, query }) =>
      readAsStaff(deps, viewer.id, params.id, query),
    ),
    serve(staff.send, (deps, { viewer, params, body }) =>
      answerAsStaff(deps, viewer.id, params.id, body),
    ),
    serve(staff.markRead, async (deps, { viewer, params, body }) =>
      markRead(deps, await openAsStaff(deps.db, viewer.id, params.id), viewer.id, body.upTo),
    ),

    serve(api.setThreadBlock, (deps, { viewer, params, body }) =>
      blockInThread(deps, viewer.id, params.id, body.blocked),
    ),
    serve(api.setReviewBlock, (deps, { viewer, params, body }) =>
      blockAuthor(deps, viewer.id, params.id, body.blocked),
    ),
    serve(api.listBlockedReviews, (deps, { viewer }) => blockedReviews(deps, viewer.id)),

    serve(uploadAttachment, (deps, { viewer, file }) => storeAttachment(deps, viewer.id, file)),
    serve(getAttachment, (deps, { params }) => readAttachment(deps, params.token)),
  ],
  jobs: [pushUnread, mailUnread],
  sweeps: { nudgeReaders, removeUnusedAttachments },
};
