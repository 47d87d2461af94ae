import { randomUUID } from "node:crypto";
import { approveKyc, submitKyc } from "@amrai/core/contract/kyc";
import * as api from "@amrai/core/contract/listings";
import { getProperty } from "@amrai/core/contract/property-page";
import { listStaffLog } from "@amrai/core/contract/staff";
import { rupees } from "@amrai/core/money";
import { expect, test } from "vitest";
import { daySlot, ownedListing, seasonOf } from "../../../../test/support/calendar";
import { kycForm, plainPhoto, publishListing } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp, signUpReviewer } from "../../../../test/support/people";
import { listings } from "./feature";
import { readListing } from "./read-listing";

const market = useMarketplace();
const file = await plainPhoto();
const lunch = { id: randomUUID(), name: "Lunch", price: rupees(450), per: "guest" as const };

async function approve(params: { id: string }, proofChecked?: boolean) {
  const reviewer = await signUpReviewer(market);
  const { version } = (await reviewer.call(api.getListingCase, { params })).listing;
  await reviewer.call(api.approveListing, { params, body: { version, proofChecked } });
  return market.anyone.call(getProperty, { params });
}

test("the page says that the place was checked only while a reviewer's word for it holds", async () => {
  const { owner, params } = await ownedListing(market, { status: "in_review" });
  const edit = (body: api.ListingEdit) => owner.call(api.editListing, { params, body });
  expect((await approve(params, true)).proofChecked).toBe(false);

  await owner.call(api.setProof, { params, file, body: { kind: "lease" } });
  expect((await approve(params)).proofChecked).toBe(false);
  await edit({ name: "Neem Creek" });
  expect((await approve(params, true)).proofChecked).toBe(true);
  await edit({ name: "Neem Valley" });
  expect((await approve(params)).proofChecked).toBe(true);
  await edit({ address: "Plot 9, Canal Road" });
  expect((await approve(params)).proofChecked).toBe(false);
});

test("a proof is stored encrypted, logged when opened, and erased with its draft", async () => {
  const { owner, params } = await ownedListing(market);
  const reviewer = await signUpReviewer(market);
  const keyOf = async ({ id }: { id: string }) => (await readListing(market.db, id)).proofKey!;
  await expect(reviewer.call(api.getProof, { params })).rejects.toMatchObject({ status: 404 });
  await owner.call(api.setProof, { params, file, body: { kind: "electricity_bill" } });
  const first = await keyOf(params);
  expect((await market.deps.files.get(first))!.toString("hex", 0, 3)).not.toBe("ffd8ff");

  await listings.reseal!(market.deps);
  await market.settle();
  expect(await market.deps.files.get(first)).toBeNull();
  await reviewer.call(api.getProof, { params });
  expect((await reviewer.call(listStaffLog)).items[0]).toMatchObject({
    action: "Opened the proof of possession “Mango Grove Farm”",
  });

  const draft = { id: (await owner.call(api.createListing, { body: {} })).id };
  await owner.call(api.setProof, { params: draft, file, body: { kind: "lease" } });
  const second = await keyOf(draft);
  await owner.call(api.deleteDraft, { params: draft });
  await market.settle();
  expect(await market.deps.files.get(second)).toBeNull();
});

test("an add-on's photo is reviewed before guests see it, and goes with its add-on", async () => {
  const { owner, params } = await ownedListing(market, { addOns: [lunch] });
  const sent = await owner.call(api.setAddOnPhoto, {
    params: { ...params, addOnId: lunch.id },
    file,
  });
  expect(sent.status).toBe("in_review");
  const { addOnPhotos } = await approve(params);
  const statusOfPhoto = async () => (await fetch(market.url + addOnPhotos[0]!.photo.url)).status;
  expect(await statusOfPhoto()).toBe(200);

  const edited = await owner.call(api.editListing, { params, body: { addOns: [] } });
  await market.settle();
  expect(edited).toMatchObject({ status: "approved", addOnPhotos: [] });
  expect(await statusOfPhoto()).toBe(404);
});

test("a copy has the first farm's terms, and nothing that names or shows the place", async () => {
  const seasons = [seasonOf("2027-10-28", "2027-11-01", { price: rupees(25_000) })];
  const terms = { slots: [daySlot], addOns: [lunch], seasons, checkInTime: "14:00" };
  const { owner, params } = await ownedListing(market, terms);
  await owner.call(api.setProof, { params, file, body: { kind: "lease" } });
  expect(await owner.call(api.copyListing, { params })).toMatchObject({
    ...terms,
    ...{ status: "draft", name: "", address: "", directions: "", lat: 0, proofKind: null },
    unfinishedSteps: ["basics", "location", "photos"],
  });
});

test("a listing that waits for KYC submits itself only if asked to, and if it is finished", async () => {
  const owner = await signUp(market);
  const draft = async (more = {}) => ({
    id: (await publishListing(market, owner, { status: "draft", ...more })).id,
  });
  const drafts = [await draft(), await draft(), await draft({ description: "" })];
  const statuses = () =>
    Promise.all(
      drafts.map(async (params) => (await owner.call(api.getListing, { params })).status),
    );
  await owner.call(submitKyc, { body: kycForm, file });
  for (const params of drafts) await owner.call(api.submitAfterKyc, { params });
  await owner.call(api.cancelWaitingSubmission, { params: drafts[1] });
  await expect(owner.call(api.submitListing, { params: drafts[0] })).rejects.toMatchObject({
    code: "kyc_required",
  });
  await market.advance(1);
  expect(await statuses()).toEqual(["draft", "draft", "draft"]);

  const reviewer = await signUpReviewer(market);
  await reviewer.call(approveKyc, { params: { id: owner.id }, body: { version: 1 } });
  await market.advance(1);
  expect(await statuses()).toEqual(["in_review", "draft", "draft"]);
  await approve(drafts[0]!);
  await market.advance(1);
  expect(await statuses()).toEqual(["approved", "draft", "draft"]);
});
