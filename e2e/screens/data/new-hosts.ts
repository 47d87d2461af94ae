import { changeBankDetails, getKycCase, rejectKyc, submitKyc } from "@amrai/core/contract/kyc";
import { approveListing, createListing, editListing } from "@amrai/core/contract/listings";
import { drawSpecimenId } from "../../../dev/pictures/specimen-id";
import { kycForm, publishListing, verifiedOwner } from "../../../test/support/listings";
import { freshCode, signUp } from "../../../test/support/people";
import type { BrowserMarketplace } from "../../support/browser-marketplace";
import type { Places } from "./places";

/** An owner at each stage on the way to a live listing, which also fills the review queue. */
export async function furnishNewHosts(market: BrowserMarketplace, { reviewer, palace }: Places) {
  const pending = await apply(market, "Thiruvananthapuram Padmanabhan Ananthakrishnan");
  const refused = await apply(market, "Harpreet Kaur Gill");
  const params = { id: refused.id };
  const { version } = await reviewer.call(getKycCase, { params });
  const reason = "The name on the ID doesn't match the PAN card. कृपया साफ़ फ़ोटो दोबारा भेजें।";
  await reviewer.call(rejectKyc, { params, body: { version, reason } });

  async function withListing(details: Parameters<typeof publishListing>[2]) {
    const owner = await verifiedOwner(market, { name: "Bhanumathi Ramachandra Deshpande" });
    return { ...owner, listing: await publishListing(market, owner, details) };
  }
  const { slots, addOns, partyRules, weekdayPrice, weekendPrice } = palace;
  const inReview = await withListing({
    status: "in_review",
    slots,
    addOns,
    partyRules,
    weekdayPrice,
    weekendPrice,
  });
  await reviewer.call(approveListing, {
    params: { id: inReview.listing.id },
    body: { version: inReview.listing.version },
  });
  await inReview.call(editListing, {
    params: { id: inReview.listing.id },
    body: {
      name: "आमराई Riverside Retreat and Organic Jackfruit Plantation",
      rules: "Music stops at 2 am. Pay the caretaker in cash.",
      contactPhone: "90000 22222",
      bedrooms: 6,
      lat: 17.4,
      lng: 78.3,
    },
  });

  const paused = await withListing({ status: "paused" });
  const bank = {
    bankHolder: "Deshpande Agro Tourism",
    bankAccount: "30012345678",
    ifsc: "SBIN0004321",
  };
  await paused.call(changeBankDetails, {
    body: { ...bank, code: await freshCode(market, paused) },
  });

  return {
    refused,
    verified: await verifiedOwner(market),
    starting: { ...pending, listing: await pending.call(createListing, { body: {} }) },
    ready: { ...refused, listing: await publishListing(market, refused, { status: "draft" }) },
    inReview,
    rejected: await withListing({
      status: "rejected",
      rejectReason: "Add clear photos of each room.",
    }),
    paused,
    suspended: await withListing({
      status: "suspended",
      suspendedFrom: "approved",
      suspensionReason: "Guests were asked to pay outside Amrai.",
    }),
  };
}

async function apply(market: BrowserMarketplace, name: string) {
  const person = await signUp(market, { name, phone: "98480 54321" });
  await person.call(submitKyc, {
    body: { ...kycForm, legalName: name, bankHolder: name },
    file: await drawSpecimenId(name),
  });
  return person;
}
