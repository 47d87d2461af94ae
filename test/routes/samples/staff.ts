import * as kyc from "@amrai/core/contract/kyc";
import * as listings from "@amrai/core/contract/listings";
import * as desk from "@amrai/core/contract/staff";
import { refundAsStaff, staffActions, staffSettlements } from "@amrai/core/contract/staff-actions";
import {
  getBalances,
  getPayoutAccount,
  postCorrection,
  previewStaffRefund,
} from "@amrai/core/contract/staff-money";
import { rupees } from "@amrai/core/money";
import { noteRefund } from "@amrai/server/features/payments/refunds";
import { profiles } from "../../furnished/details";
import type { Stage } from "../stage";
import { as, at, sentBy } from "./sample";

type Action = keyof typeof staffActions;

const sample = sentBy("reviewer");
const reason = "Asked by phone";
const bankReference = "UTR0042";

export const staffSamples = [
  sample(kyc.listKycQueue),
  sample(kyc.getKycCase, (s) => at(s.users.applicant)),
  sample(kyc.getIdDocument, (s) => at(s.users.applicant)),
  sample(kyc.approveKyc, (s) => ({ ...at(s.users.applicant), body: { version: 1 } })),
  sample(kyc.rejectKyc, (s) => ({ ...at(s.users.applicant), body: { version: 1, reason } })),

  sample(listings.listListingQueue),
  sample(listings.getListingCase, (s) => at(s.property)),
  sample(listings.getProof, (s) => at(s.property)),
  sample(listings.approveListing, (s) => onSubmitted(s, {})),
  sample(listings.rejectListing, (s) => onSubmitted(s, { reason })),

  sample(desk.listAttention),
  sample(desk.findBookings, () => ({ query: { q: profiles.guest.email } })),
  sample(desk.findListings, () => ({ query: { q: profiles.owner.email } })),
  sample(desk.getBookingCase, (s) => at(s.reviewed)),
  sample(desk.listStaffLog),
  sample(desk.getLedger),
  sample(refundAsStaff, (s) => ({
    ...at(s.confirmed),
    body: { reason, amount: rupees(500), expectedRefunded: 0 },
  })),

  action("retryRefund", (s) => s.troubles.refund),
  action("takeOverRefund", (s) => s.troubles.refund),
  action("retryPayout", (s) => s.troubles.payout),
  action("takeOverPayout", (s) => s.troubles.payout),
  action("handBackRefund", (s) => after(s, "takeOverRefund", s.troubles.refund)),
  action("handBackPayout", (s) => after(s, "takeOverPayout", s.troubles.payout)),
  action("shareLoss", (s) => afterDashboardRefund(s, "shareLoss")),
  action("absorbLoss", (s) => afterDashboardRefund(s, "absorbLoss")),
  action("writeOffDebt", (s) => s.users.owner),
  action("holdPayout", (s) => s.troubles.payout),
  action("releasePayout", (s) => after(s, "holdPayout", s.troubles.payout)),
  action("refundPayment", (s) => s.troubles.payment),
  action("retryJob", (s) => s.troubles.job),
  action("dismissJob", (s) => s.troubles.job),
  action("closeDifference", (s) => s.troubles.difference),
  action("closeReport", (s) => s.troubles.report),
  action("suspendListing", (s) => s.property),
  action("liftSuspension", (s) => after(s, "suspendListing", s.property)),
  action("hideReview", (s) => s.review),
  action("restoreReview", (s) => after(s, "hideReview", s.review)),
  action("hideReply", (s) => s.review),
  action("restoreReply", (s) => after(s, "hideReply", s.review)),
  sample(staffSettlements.settleRefund, async (s) => ({
    ...at(await after(s, "takeOverRefund", s.troubles.refund)),
    body: { reason, bankReference },
  })),
  sample(staffSettlements.settlePayout, async (s) => ({
    ...at(await after(s, "takeOverPayout", s.troubles.payout)),
    body: { reason, bankReference },
  })),
  sample(staffSettlements.recordOwnerRepayment, (s) => ({
    ...at(s.users.owner),
    body: { reason, bankReference, amount: rupees(500) },
  })),
  sample(staffSettlements.recordGuestRepayment, async (s) => ({
    ...at(await afterDashboardRefund(s, "recordGuestRepayment")),
    body: { reason, bankReference, amount: rupees(500) },
  })),
  sample(getPayoutAccount, (s) => at(s.troubles.payout)),
  sample(previewStaffRefund, (s) => ({ ...at(s.confirmed), query: { amount: rupees(500) } })),
  sample(getBalances, () => ({ query: { on: "2027-01-10" } })),
  sample(postCorrection, () => ({
    ...at("0b6f1c0e-5d0b-4c53-9a53-7c1f4f3f2a10"),
    body: { debit: "losses", credit: "bank", amount: rupees(59), reason, bankReference } as const,
  })),
];

function action(name: Action, subject: (stage: Stage) => string | Promise<string>) {
  return sample(staffActions[name], async (s) => ({ ...at(await subject(s)), body: { reason } }));
}

async function after(stage: Stage, name: Action, id: string) {
  await as(stage, "reviewer").call(staffActions[name], { ...at(id), body: { reason } });
  return id;
}

/** It is for more than was paid, so it makes both a loss and money for the guest to send back. */
async function afterDashboardRefund(stage: Stage, offered: string) {
  const staff = as(stage, "reviewer");
  const { payments, total } = await staff.call(desk.getBookingCase, at(stage.confirmed));
  await noteRefund(stage.market.deps, {
    id: "rfnd_inTheDashboard",
    paymentId: payments[0]!.id,
    amount: total + rupees(500),
    status: "processed",
    receipt: null,
    bankReference: null,
    createdAt: stage.market.clock.now(),
  });
  const { items } = await staff.call(desk.listAttention);
  return items.flatMap(({ actions }) => actions).find(({ name }) => name === offered)!.id;
}

async function onSubmitted<Body>(stage: Stage, body: Body) {
  const { version } = await as(stage, "owner").call(listings.submitListing, at(stage.draft));
  return { ...at(stage.draft), body: { version, ...body } };
}
