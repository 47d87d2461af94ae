import { getAttachment, uploadAttachment } from "@amrai/core/contract/attachments";
import { getDeposit, recordDeposit } from "@amrai/core/contract/deposits";
import * as messages from "@amrai/core/contract/messages";
import * as offers from "@amrai/core/contract/offers";
import {
  closeProblem,
  problemRoutes,
  recordComplaint,
  sendComplaint,
} from "@amrai/core/contract/problems";
import { staffActions } from "@amrai/core/contract/staff-actions";
import { rupees } from "@amrai/core/money";
import { longWeekend } from "../../support/bookings";
import type { Stage } from "../stage";
import { at, sentBy } from "./sample";

const [guest, owner, reviewer] = [sentBy("guest"), sentBy("owner"), sentBy("reviewer")];
const report = { topic: "other", text: "The geyser is broken." } as const;
const offered = ({ market }: Stage) => ({ ...longWeekend(market, 220), price: rupees(28_000) });

export const messageSamples = [
  guest(messages.askOwner, (s) => ({
    ...at(s.property),
    body: { text: "Is there parking?", stay: longWeekend(s.market) },
  })),
  guest(messages.getReplyTime, (s) => at(s.property)),
  guest(messages.listThreads),
  guest(messages.getUnreadMessages),
  ...(["guest", "reviewer"] as const).flatMap((by) => {
    const sample = sentBy(by);
    const routes = by === "guest" ? messages.threadRoutes : messages.staffThreadRoutes;
    const thread = (s: Stage) => at(by === "guest" ? s.thread : s.problemThread);
    return [
      sample(routes.get, thread),
      sample(routes.messages, thread),
      sample(routes.send, (s) => ({ ...thread(s), body: { text: "Thank you." } })),
      sample(routes.markRead, (s) => ({ ...thread(s), body: { upTo: 1000 } })),
    ];
  }),
  guest(messages.reportThread, (s) => ({ ...at(s.thread), body: { reason: "Rude" } })),
  guest(messages.setThreadBlock, (s) => ({ ...at(s.thread), body: { blocked: false } })),
  owner(messages.setReviewBlock, (s) => ({ ...at(s.review), body: { blocked: true } })),
  guest(messages.listBlockedReviews),
  guest(uploadAttachment, (s) => ({ file: s.file })),
  guest(getAttachment, (s) => ({ params: { token: s.attachmentLink } })),

  owner(offers.getOfferQuote, (s) => ({ ...at(s.property), query: offered(s) })),
  owner(offers.makeOffer, (s) => ({
    ...at(s.property),
    body: { ...offered(s), threadId: s.thread },
  })),
  owner(offers.listOpenOffers, (s) => at(s.property)),
  owner(offers.withdrawOffer, (s) => at(s.offer)),
  guest(offers.getOffer, (s) => ({ params: { token: s.offerLink } })),

  ...(["guest", "owner"] as const).flatMap((side) => [
    sentBy(side)(messages.openBookingThread[side], (s) => at(s.confirmed)),
    sentBy(side)(problemRoutes[side].report, (s) => ({ ...at(s.confirmed), body: report })),
    sentBy(side)(problemRoutes[side].list, (s) => at(s.shared)),
    sentBy(side)(getDeposit[side], (s) => at(s.unreviewed)),
  ]),
  guest(sendComplaint, () => ({ body: report })),
  reviewer(recordComplaint, () => ({
    body: { address: "caller@example.com", topic: report.topic, text: report.text },
  })),
  reviewer(staffActions.extendHold, (s) => ({ ...at(s.problem), body: { reason: "No answer" } })),
  reviewer(closeProblem, (s) => ({
    ...at(s.problem),
    body: {
      outcome: "The ramp was missing.",
      refund: { amount: rupees(500), bearer: "owner" as const, expectedRefunded: 0 },
    },
  })),
  owner(recordDeposit, (s) => ({ ...at(s.reviewed), body: { status: "returned" as const } })),
];
