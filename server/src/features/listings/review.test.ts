import * as api from "@amrai/core/contract/listings";
import { rupees } from "@amrai/core/money";
import { beforeAll, expect, test } from "vitest";
import { book, nightsFrom, reread } from "../../../../test/support/bookings";
import { plainPhoto, publishListing, verifiedOwner } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp, signUpReviewer } from "../../../../test/support/people";
import type { Person } from "../../../../test/support/people";
import { liftSuspension, suspendListing } from "./suspension";

const market = useMarketplace();
let owner: Person;
let reviewer: Person;

beforeAll(async () => {
  owner = await verifiedOwner(market);
  reviewer = await signUpReviewer(market);
});

type Params = { id: string };

const read = (params: Params) => owner.call(api.getListing, { params });
const edit = (params: Params, body: api.ListingEdit) =>
  owner.call(api.editListing, { params, body });

async function submitted(): Promise<Params> {
  const { id } = await publishListing(market, owner, { status: "draft" });
  await owner.call(api.submitListing, { params: { id } });
  return { id };
}

async function approve(params: Params) {
  const { listing } = await reviewer.call(api.getListingCase, { params });
  await reviewer.call(api.approveListing, { params, body: { version: listing.version } });
  return params;
}

test("a finished listing can't be submitted without verified KYC", async () => {
  const newcomer = await signUp(market);
  const params = await publishListing(market, newcomer, { status: "draft" });
  await expect(newcomer.call(api.submitListing, { params })).rejects.toMatchObject({
    code: "kyc_required",
  });
  await expect(reviewer.call(api.getListingCase, { params })).rejects.toMatchObject({
    status: 404,
  });
});

test("a rejected listing shows the reason, and can be fixed and approved", async () => {
  const params = await submitted();
  const body = { version: (await read(params)).version, reason: "Show the bedrooms." };
  await reviewer.call(api.rejectListing, { params, body });
  expect(await edit(params, { name: "Neem Shade" })).toMatchObject({
    status: "rejected",
    rejectReason: body.reason,
  });

  await owner.call(api.submitListing, { params });
  expect(await read(await approve(params))).toMatchObject({
    status: "approved",
    rejectReason: null,
  });
  await expect(approve(params)).rejects.toMatchObject({ code: "not_waiting" });
  await market.settle();
  expect(market.mail.sent(owner.email).map((mail) => mail.subject)).toEqual(
    expect.arrayContaining(["Mango Grove Farm needs changes", "Neem Shade is approved"]),
  );
  const log = await market.db
    .selectFrom("staffActions")
    .select("action")
    .where("subjectId", "=", params.id)
    .orderBy("action")
    .execute();
  expect(log).toEqual([{ action: "Approved the listing" }, { action: "Rejected the listing" }]);
});

test("the queue is oldest first across pages, and nobody reviews their own listing", async () => {
  const first = await submitted();
  market.clock.advanceMinutes(1);
  const own = await publishListing(market, reviewer, { status: "in_review" });
  const second = await submitted();

  const page = await reviewer.call(api.listListingQueue, { query: { limit: 1 } });
  const rest = await reviewer.call(api.listListingQueue, { query: { cursor: page.nextCursor! } });
  expect([...page.items, ...rest.items]).toMatchObject([first, second]);
  await expect(approve(own)).rejects.toMatchObject({ status: 403 });
});

test("an approval is refused if the listing has changed since it was read", async () => {
  const params = await submitted();
  const { version } = await read(params);
  await edit(params, { name: "Something else" });
  await expect(
    reviewer.call(api.approveListing, { params, body: { version } }),
  ).rejects.toMatchObject({ code: "changed" });
});

test.each<[string, api.ListingEdit]>([
  ["in_review", { name: "Neem Shade" }],
  ["in_review", { description: "A new description. ".repeat(4) }],
  ["in_review", { address: "Plot 7, Lake Road" }],
  ["in_review", { pin: "500075" }],
  ["in_review", { lat: 17.4, lng: 78.3 }],
  ["approved", { weekdayPrice: rupees(9000), instantBook: false, amenities: ["pool"] }],
  ["approved", { contactPhone: "98765 43210", directions: "Use the back gate." }],
  ["approved", { name: " Mango  Grove Farm ", state: "telangana", pin: "501 504" }],
])("a live listing is %s after saving %j", async (status, body) => {
  expect((await edit(await publishListing(market, owner), body)).status).toBe(status);
});

test("saving without a change is no edit", async () => {
  const params = await publishListing(market, owner);
  const before = await read(params);
  const { name, lat, lng, amenities, slots } = before;
  await edit(params, { name, lat, lng, amenities, slots });
  const photoIds = before.photos.map(({ id }) => id);
  expect(await owner.call(api.orderPhotos, { params, body: { photoIds } })).toEqual(before);
});

test("each change to the photos needs review, and the reviewer sees what changed", async () => {
  const params = await approve(await submitted());
  const changes = async () => (await reviewer.call(api.getListingCase, { params })).changes;
  const formerTerms = expect.anything();
  const none = {
    fields: [],
    formerTerms,
    addedPhotoIds: [],
    photosRemoved: 0,
    photosReordered: false,
  };

  const { photos } = await owner.call(api.addPhoto, { params, file: await plainPhoto() });
  const photoId = photos[5]!.id;
  expect(await changes()).toEqual({ ...none, addedPhotoIds: [photoId] });
  await approve(params);

  await owner.call(api.orderPhotos, { params, body: { photoIds: [photoId] } });
  expect(await changes()).toEqual({ ...none, photosReordered: true });
  await approve(params);

  expect((await owner.call(api.removePhoto, { params: { ...params, photoId } })).status).toBe(
    "in_review",
  );
  await edit(params, { town: "Chevella" });
  const fields = [{ field: "town", before: "Moinabad", after: "Chevella" }];
  expect(await changes()).toEqual({ ...none, fields, photosRemoved: 1 });
});

test("the reviewer also gets the rules, phone, rooms and prices that were approved", async () => {
  const params = await approve(await submitted());
  const { rules, contactPhone, bedrooms, weekdayPrice, slots } = await read(params);
  await edit(params, { rules: "Pay me in cash.", contactPhone: "90000 22222" });
  await edit(params, { bedrooms: 9, weekdayPrice: rupees(900), name: "Neem Shade" });

  const { changes } = await reviewer.call(api.getListingCase, { params });
  expect(changes!.formerTerms).toMatchObject({
    rules,
    contactPhone,
    bedrooms,
    weekdayPrice,
    slots,
  });
});

test("a paused listing that is edited needs review, and stays paused after it", async () => {
  const params = await publishListing(market, owner);
  expect((await owner.call(api.pauseListing, { params })).status).toBe("paused");
  expect((await edit(params, { name: "Neem Shade" })).status).toBe("in_review");
  await expect(owner.call(api.resumeListing, { params })).rejects.toMatchObject({ status: 409 });

  expect((await read(await approve(params))).status).toBe("paused");
  expect((await owner.call(api.resumeListing, { params })).status).toBe("approved");
});

test("only staff lift a suspension, and an edit made during it still needs review", async () => {
  const params = await publishListing(market, owner);
  const suspend = () =>
    market.db.transaction().execute((tx) => suspendListing(tx, params.id, "Unsafe pool."));
  const lift = () => market.db.transaction().execute((tx) => liftSuspension(tx, params.id));

  await suspend();
  for (const route of [api.resumeListing, api.pauseListing, api.submitListing, api.deleteDraft]) {
    expect((await owner.send(route, { params })).status).toBe(409);
  }
  await lift();
  expect((await read(params)).status).toBe("approved");

  await suspend();
  expect(await edit(params, { name: "Neem Shade" })).toMatchObject({
    status: "suspended",
    suspensionReason: "Unsafe pool.",
  });
  await lift();
  expect(await read(params)).toMatchObject({ status: "in_review", suspensionReason: null });
});

test("a booking stands through a pause, a review and a suspension, with the current directions", async () => {
  const params = await publishListing(market, owner);
  const guest = await signUp(market);
  const booking = await book(market, guest, params, nightsFrom(market, 10));
  await owner.call(api.pauseListing, { params });
  await edit(params, {
    name: "Neem Shade",
    address: "Plot 7, Lake Road",
    directions: "Use the back gate.",
  });
  await market.db.transaction().execute((tx) => suspendListing(tx, params.id, "Unsafe pool."));
  expect(await reread(guest, booking)).toMatchObject({
    status: "confirmed",
    arrival: { address: params.address, directions: "Use the back gate." },
  });
});
