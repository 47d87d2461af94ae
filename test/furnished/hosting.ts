import { blockNights, setNightPrices, setStayRules } from "@amrai/core/contract/calendar";
import { addCalendarFeed, renewCalendarExport } from "@amrai/core/contract/calendar-sync";
import { countView } from "@amrai/core/contract/insights";
import { approveKyc, submitKyc } from "@amrai/core/contract/kyc";
import * as listings from "@amrai/core/contract/listings";
import { recordOwnBooking } from "@amrai/core/contract/own-bookings";
import { photoCount } from "@amrai/core/listing";
import { rupees } from "@amrai/core/money";
import { nightsFrom } from "../support/bookings";
import { calendarOf, stayEvent } from "../support/feeds";
import type { FeedSite } from "../support/feeds";
import { kycForm, plainPhoto } from "../support/listings";
import type { Person } from "../support/people";
import type { Marketplace } from "../support/start-marketplace";
import { addOn, draftName, walkIn, wholeListing } from "./details";
import type { People } from "./details";

/** A listing on sale, a finished draft, and another owner's KYC that awaits review. */
export async function openListings({ owner, applicant, reviewer }: People) {
  const file = await plainPhoto();
  await applicant.call(submitKyc, { body: { ...kycForm, legalName: applicant.name }, file });
  await owner.call(submitKyc, { body: kycForm, file });
  await reviewer.call(approveKyc, { params: { id: owner.id }, body: { version: 1 } });

  async function finishDraft(name: string) {
    const { id } = await owner.call(listings.createListing, { body: { ...wholeListing, name } });
    for (let added = 0; added < photoCount.min; added += 1) {
      await owner.call(listings.addPhoto, { params: { id }, file });
    }
    await owner.call(listings.setAddOnPhoto, { params: { id, addOnId: addOn.id }, file });
    return owner.call(listings.setProof, { params: { id }, body: { kind: "lease" }, file });
  }
  const [listed, draft] = [await finishDraft(wholeListing.name), await finishDraft(draftName)];
  const params = { id: listed.id };
  const { version } = await owner.call(listings.submitListing, { params });
  await reviewer.call(listings.approveListing, { params, body: { version, proofChecked: true } });
  await applicant.call(countView, { params, body: {} });
  return {
    property: listed.id,
    photo: listed.photos[0]!.id,
    draft: draft.id,
    draftPhoto: draft.photos[1]!.id,
  };
}

/** The imported calendar clashes with the owner's own booking, and its alert is still to be mailed. */
export async function fillCalendar(
  market: Marketplace,
  owner: Person,
  params: { id: string },
  site: FeedSite,
) {
  const seasons = [{ ...rangeFrom(market, 200), minNights: 2 }];
  const rules = { minNights: 1, weekendMinNights: 1, noticeDays: 1, seasons };
  await owner.call(setStayRules, { params, body: rules });
  await owner.call(blockNights, { params, body: rangeFrom(market, 60) });
  await owner.call(setNightPrices, {
    params,
    body: { ...rangeFrom(market, 70), price: rupees(15_000) },
  });

  const stay = nightsFrom(market, 80);
  const own = await owner.call(recordOwnBooking, {
    params,
    body: { ...stay, ...walkIn, amount: rupees(20_000), advance: rupees(5000) },
  });
  const { address } = site.publish(calendarOf(stayEvent(stay.checkIn, stay.checkOut)));
  const feed = await owner.call(addCalendarFeed, { params, body: { name: "Airbnb", address } });
  const { exportPath } = await owner.call(renewCalendarExport, { params });
  return {
    ownBooking: own.id,
    feed: feed.id,
    feedAddress: address,
    exportLink: exportPath.split("/").at(-2)!,
  };
}

export function rangeFrom(market: Marketplace, daysAhead: number) {
  const { checkIn: from, checkOut: to } = nightsFrom(market, daysAhead, 1);
  return { from, to };
}
