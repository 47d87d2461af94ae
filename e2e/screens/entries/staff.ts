import { listKycQueue } from "@amrai/core/contract/kyc";
import { listListingQueue } from "@amrai/core/contract/listings";
import { listAttention, listStaffLog } from "@amrai/core/contract/staff";
import type { Page } from "@playwright/test";
import { press } from "../../support/controls";
import type { World } from "../data/owners";
import { loaded, pressing } from "../view";
import type { Entries } from "../view";

export function staffEntries({ reviewer, guest, owner, hosts, trips, troubled }: World): Entries {
  const at = (path: string, ...buttons: (string | RegExp)[]) => ({
    path: `/staff${path}`,
    as: reviewer,
    act: pressing(...buttons),
  });
  const listingCase = `/reviews?open=${hosts.inReview.listing.id}`;
  return {
    ReviewQueue: {
      ...loaded(at("/reviews")),
      empty: { ...at("/reviews"), act: emptying },
      noOwners: { ...at("/reviews?tab=kyc"), act: emptying },
      listing: at(listingCase),
      reject: at(listingCase, "Reject"),
      owners: at("/reviews?tab=kyc"),
      owner: at(`/reviews?tab=kyc&open=${hosts.starting.id}`, "Show ID photo"),
      enlargedId: at(
        `/reviews?tab=kyc&open=${hosts.starting.id}`,
        "Show ID photo",
        "Enlarge the ID",
      ),
      longEmail: at(`/reviews?tab=kyc&open=${troubled.applicant.id}`),
      newBank: at(`/reviews?tab=kyc&open=${hosts.paused.id}`),
      decided: at(`/reviews?tab=kyc&open=${hosts.refused.id}`),
    },
    StaffDesk: {
      ...loaded(at("")),
      empty: { ...at(""), act: emptying },
      action: at("", "Take over"),
      recordAsPaid: { ...at(""), act: scrollingTo("Record as paid") },
      suspend: at("", "Suspend listing"),
      disputes: at("?tab=disputes"),
      business: at("?part=business"),
      tax: { ...at("?part=business"), act: pressing(/^Tax and returns/) },
      debts: at("?tab=debts"),
      repayment: at("?tab=debts", "Record repayment"),
      dispute: at(`?tab=disputes&open=${troubled.disputed.id}`),
      evidence: at(`?tab=disputes&open=${troubled.disputed.id}`, "See the evidence"),
      loss: at(`?tab=disputes&open=${troubled.refundedOutside.id}`),
      payByHand: at(`?open=${troubled.failedPayout.id}`, "Show the account to pay"),
      failedRefund: at(`?open=${troubled.failedRefund.id}`),
      anotherRefund: at(`?open=${troubled.failedRefund.id}`, "Make another refund"),
      failedPayout: at(`?open=${troubled.failedPayout.id}`),
      completedStay: at(`?open=${trips.reviewed.id}`, /^Timeline/, /^Receipts/, /^Ledger Each/),
      refund: at(`?open=${trips.confirmed.id}`, "Cancel with a refund"),
      search: at("?part=search"),
      bookings: { ...at("?part=search"), act: searching(guest.email) },
      listings: { ...at("?part=search&tab=listings"), act: searching(owner.email) },
      suspended: at(`?part=search&tab=listings&listing=${hosts.suspended.listing.id}`),
      log: at("?part=log"),
      loggedBooking: at("?part=log", `Open booking ${troubled.paidOut.reference}`),
      emptyLog: { ...at("?part=log"), act: emptying },
    },
    Ledger: {
      ...loaded(at("/ledger")),
      download: at("/ledger", "Download the ledger"),
      correction: at("/ledger", "Post a correction", "A bank's charge"),
    },
  };
}

/** All staff share one desk, which the other views need full. */
async function emptying(page: Page) {
  const lists = [listAttention, listStaffLog, listListingQueue, listKycQueue];
  await page.route(
    ({ pathname }) => lists.some(({ path }) => path === pathname),
    (route) => route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.reload();
}

/** A long list draws its later rows only as they come near. */
const scrollingTo = (name: string) => async (page: Page) => {
  await page.getByRole("button").last().scrollIntoViewIfNeeded();
  await press(page, name);
};

const searching = (text: string) => async (page: Page) => {
  await page.getByRole("textbox").fill(text);
  await press(page, "Search");
};
