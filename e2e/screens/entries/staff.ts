import type { Page } from "@playwright/test";
import { press } from "../../support/controls";
import type { World } from "../data/owners";
import { loaded, pressing } from "../view";
import type { Entries } from "../view";

export function staffEntries({ reviewer, guest, owner, hosts, trips, troubled }: World): Entries {
  const at = (path: string, ...buttons: string[]) => ({
    path: `/staff${path}`,
    as: reviewer,
    act: pressing(...buttons),
  });
  const listingCase = `/reviews?open=${hosts.inReview.listing.id}`;
  return {
    ReviewQueue: {
      ...loaded(at("/reviews")),
      listing: at(listingCase),
      reject: at(listingCase, "Reject"),
      owners: at("/reviews?tab=kyc"),
      owner: at(`/reviews?tab=kyc&open=${hosts.starting.id}`, "Show ID photo"),
      newBank: at(`/reviews?tab=kyc&open=${hosts.paused.id}`),
      decided: at(`/reviews?tab=kyc&open=${hosts.refused.id}`),
    },
    StaffDesk: {
      ...loaded(at("")),
      action: at("", "Take over"),
      ledger: at("", "Download the ledger"),
      stuckRefund: at(`?open=${troubled.id}`),
      completedStay: at(`?open=${trips.reviewed.id}`),
      refund: at(`?open=${trips.confirmed.id}`, "Cancel with a refund"),
      search: at("?part=search"),
      bookings: { ...at("?part=search"), act: searching(guest.email) },
      listings: { ...at("?part=search&tab=listings"), act: searching(owner.email) },
      log: at("?part=log"),
    },
  };
}

const searching = (text: string) => async (page: Page) => {
  await page.getByRole("textbox").fill(text);
  await press(page, "Search");
};
