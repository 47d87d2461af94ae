import { randomUUID } from "node:crypto";
import * as api from "@amrai/core/contract/listings";
import { photoLimits } from "@amrai/core/contract/media";
import { rupees } from "@amrai/core/money";
import { overlaps, periodOfNights, slotDates } from "@amrai/core/stay";
import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import { wholeListing } from "../../../../test/furnished/details";
import {
  listingForm,
  plainPhoto,
  publishListing,
  verifiedOwner,
} from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUpReviewer } from "../../../../test/support/people";
import type { Person } from "../../../../test/support/people";
import { approximatePosition } from "./approximate-position";

const market = useMarketplace();
let owner: Person;
let file: Buffer;

beforeAll(async () => {
  owner = await verifiedOwner(market);
  file = await plainPhoto();
});

const draft = (body: api.ListingEdit = listingForm) => owner.call(api.createListing, { body });
const edit = (params: { id: string }, body: api.ListingEdit) =>
  owner.call(api.editListing, { params, body });
const wrongFields = (params: { id: string }, body: api.ListingEdit) =>
  edit(params, body).then(
    () => [],
    (error) => Object.keys(error.fields).sort(),
  );
const isServed = async (url: string) => (await fetch(market.url + url)).ok;

describe("a draft", () => {
  test("is saved a step at a time, and is submitted only when every step is finished", async () => {
    const { name, description } = listingForm;
    const params = await draft({ name, description });
    expect(params.unfinishedSteps).toEqual(["location", "rooms", "photos", "pricing"]);
    await edit(params, listingForm);
    for (let count = 0; count < 5; count++) {
      await expect(owner.call(api.submitListing, { params })).rejects.toThrow("first: Photos.");
      await owner.call(api.addPhoto, { params, file });
    }
    expect(await owner.call(api.submitListing, { params })).toMatchObject({
      ...listingForm,
      status: "in_review",
    });
    expect((await owner.call(api.listOwnListings)).items).toMatchObject([
      { name, status: "in_review" },
    ]);
  });

  test("takes what people type, and names each field that is wrong", async () => {
    const params = await draft({
      pin: "501 504",
      contactPhone: "098480 12345",
      state: "jammu & kashmir",
      directions: " \n",
    });
    expect(params).toMatchObject({
      pin: "501504",
      contactPhone: "+919848012345",
      state: "Jammu and Kashmir",
      directions: "",
    });
    expect(await wrongFields(params, { pin: "5015", state: "Narnia", lat: 51, lng: 78 })).toEqual([
      "lat",
      "pin",
      "state",
    ]);
    expect(await wrongFields(params, { lng: 78 })).toEqual(["lat"]);
  });

  test("never includes more guests in its price than it has room for", async () => {
    const params = await draft();
    expect(await wrongFields(params, { baseGuests: 21 })).toEqual(["baseGuests"]);
    expect((await edit(params, { maxGuests: 6 })).baseGuests).toBe(6);

    const live = await publishListing(market, owner);
    expect(await wrongFields(live, { maxGuests: 6 })).toEqual(["maxGuests"]);
    expect((await edit(live, { maxGuests: 6, baseGuests: 6 })).baseGuests).toBe(6);
  });

  test("is deleted with its photos", async () => {
    const params = await draft();
    const { cover } = await owner.call(api.addPhoto, { params, file });
    await owner.call(api.deleteDraft, { params });
    await market.settle();
    await expect(owner.call(api.getListing, { params })).rejects.toMatchObject({ status: 404 });
    expect(await isServed(cover!.url)).toBe(false);
  });
});

describe("photos", () => {
  test("the first is the cover, through reordering and removal", async () => {
    const params = await publishListing(market, owner, { status: "draft" });
    const reversed = (await owner.call(api.getListing, { params })).photos.reverse();
    const photoIds = reversed.map(({ id }) => id);
    expect(await owner.call(api.orderPhotos, { params, body: { photoIds } })).toMatchObject({
      photos: reversed,
      cover: reversed[0],
    });

    const after = await owner.call(api.removePhoto, {
      params: { id: params.id, photoId: photoIds[0]! },
    });
    expect(after).toMatchObject({ photos: reversed.slice(1), cover: reversed[1] });
    await market.settle();
    expect([await isServed(reversed[0]!.url), await isServed(reversed[1]!.url)]).toEqual([
      false,
      true,
    ]);
  });

  test("a live listing keeps from 5 to 30, however many arrive at once", async () => {
    const { id, coverPhotoId } = await publishListing(market, owner);
    await expect(
      owner.call(api.removePhoto, { params: { id, photoId: coverPhotoId! } }),
    ).rejects.toMatchObject({ code: "too_few_photos" });

    const replies = await Promise.all(
      Array.from({ length: 27 }, () => owner.send(api.addPhoto, { params: { id }, file })),
    );
    expect(replies.filter(({ status }) => status === 409)).toHaveLength(2);
    expect((await owner.call(api.getListing, { params: { id } })).photos).toHaveLength(30);
  });

  test("an upload that is sent again is added once", async () => {
    const upload = { params: await draft(), file, body: { uploadKey: randomUUID() } };
    const replies = await Promise.all([
      owner.call(api.addPhoto, upload),
      owner.call(api.addPhoto, upload),
    ]);
    expect(replies.map(({ photos }) => photos.length)).toEqual([1, 1]);
  });

  test("a photo chosen for the draft does not take the approved listing off sale", async () => {
    const body = { keepApproval: true };
    const added = await owner.call(api.addPhoto, { params: await draft(), file, body });
    expect(added.photos).toHaveLength(1);

    const params = await publishListing(market, owner);
    await expect(owner.call(api.addPhoto, { params, file, body })).rejects.toMatchObject({
      code: "needs_review",
    });
    expect(await owner.call(api.getListing, { params })).toMatchObject({ status: "approved" });
  });

  test("no change that its owner was not warned of takes an approved listing off sale", async () => {
    const { addOns } = wholeListing;
    const params = { id: (await publishListing(market, owner, { addOns })).id };
    const { id: photoId } = (await owner.call(api.addPhoto, { params, file })).photos.at(-1)!;
    const { version } = await owner.call(api.getListing, { params });
    await (await signUpReviewer(market)).call(api.approveListing, { params, body: { version } });
    const approved = await owner.call(api.getListing, { params });

    const query = { keepApproval: true };
    const addOn = { ...params, addOnId: addOns[0]!.id };
    const tries = await Promise.allSettled([
      owner.call(api.editListing, { params, query, body: { name: "Jamun Court" } }),
      owner.call(api.orderPhotos, { params, query, body: { photoIds: [photoId] } }),
      owner.call(api.removePhoto, { params: { ...params, photoId }, query }),
      owner.call(api.setAddOnPhoto, { params: addOn, file, body: query }),
      owner.call(api.setProof, { params, file, body: { ...query, kind: "electricity_bill" } }),
    ]);
    expect(tries).toMatchObject(Array(5).fill({ reason: { code: "needs_review" } }));
    expect(await owner.call(api.getListing, { params })).toEqual(approved);

    const repriced = await owner.call(api.editListing, { params, query, body: { cleaningFee: 0 } });
    expect(repriced).toMatchObject({ status: "approved", cleaningFee: 0 });
  });

  test("a listing that is back in review is known to have been approved", async () => {
    const [fresh, params] = [await draft(), await publishListing(market, owner)];
    await owner.call(api.addPhoto, { params, file });
    const { items } = await owner.call(api.listOwnListings, { query: { limit: 50 } });
    const row = (listing: { id: string }) => items.find(({ id }) => id === listing.id);
    expect(row(fresh)).toMatchObject({ approvedBefore: false });
    expect(row(params)).toMatchObject({ status: "in_review", approvedBefore: true });
  });

  test("a bad file is refused with its cause, and leaves the listing on sale", async () => {
    const params = await publishListing(market, owner);
    const upload = (bytes: Buffer) => owner.call(api.addPhoto, { params, file: bytes });
    await expect(upload(file.subarray(0, 120))).rejects.toThrow("incomplete or damaged");
    await expect(upload(Buffer.from("%PDF-1.7"))).rejects.toThrow("not a JPEG or PNG");
    await expect(upload(Buffer.alloc(photoLimits.maxBytes + 1))).rejects.toThrow(/10\sMB/);
    expect((await owner.call(api.getListing, { params })).status).toBe("approved");
  });
});

describe("the position that guests see", () => {
  const shown = ({ id }: { id: string }) =>
    market.db
      .selectFrom("properties")
      .select(["approxLat as lat", "approxLng as lng"])
      .where("id", "=", id)
      .executeTakeFirstOrThrow();

  test("stays as it is until the pin really moves", async () => {
    const params = await draft();
    const first = await shown(params);
    await edit(params, { lat: listingForm.lat, lng: listingForm.lng, town: "Chevella" });
    expect(await shown(params)).toEqual(first);
    await edit(params, { lat: 18.75, lng: 73.4 });
    expect((await shown(params)).lat).toBeCloseTo(18.75, 1);
  });

  test("is 200 m to 1 km from the pin, and does not follow from it", () => {
    const pin = { lat: 17.32641, lng: 78.27513 };
    const draws = Array.from({ length: 300 }, () => approximatePosition(pin, { lat: 0, lng: 0 }));
    const metres = draws.map(({ lat, lng }) =>
      Math.hypot((lat - pin.lat) * 110_680, (lng - pin.lng) * 106_300),
    );
    expect(Math.min(...metres)).toBeGreaterThan(195);
    expect(Math.max(...metres)).toBeLessThan(1005);
    expect(new Set(metres).size).toBeGreaterThan(80);
  });
});

describe("slots, visitors, party rules and add-ons", () => {
  const day = {
    id: randomUUID(),
    name: "Day",
    startTime: "10:00",
    endTime: "18:00",
    weekdayPrice: rupees(6000),
    weekendPrice: rupees(9000),
    baseGuests: 15,
    maxGuests: 40,
  };
  const lunch = { id: randomUUID(), name: "Lunch", price: rupees(450), per: "guest" } as const;

  test("are saved and withdrawn without a review", async () => {
    const params = await publishListing(market, owner);
    const offers: api.ListingEdit = {
      slots: [day],
      addOns: [lunch],
      maxVisitors: 15,
      visitorFee: rupees(300),
      partyRules: {
        occasions: ["birthday"],
        musicUntil: "22:00",
        alcohol: false,
        nonVegetarian: true,
        outsideCaterers: true,
        pets: false,
        deposit: rupees(5000),
      },
    };
    expect(await edit(params, offers)).toMatchObject({ ...offers, status: "approved" });
    const none = { slots: [], addOns: [], maxVisitors: 0, partyRules: null };
    expect(await edit(params, none)).toMatchObject(none);
  });

  test("two of a kind can't share a name or an id", async () => {
    const params = await draft();
    expect(
      await wrongFields(params, { slots: [day, { ...day, id: randomUUID(), name: "day" }] }),
    ).toEqual(["slots"]);
    expect(await wrongFields(params, { addOns: [lunch, { ...lunch, name: "Tea" }] })).toEqual([
      "addOns",
    ]);
  });

  test("a slot is accepted only if blocking its date would block it", async () => {
    const params = await draft();
    const time = fc.constantFrom("00:00", "06:00", "11:59", "12:00", "12:01", "19:00");
    const blocked = periodOfNights("2027-03-01", "2027-03-02");
    const rule = fc.asyncProperty(time, time, async (startTime, endTime) => {
      const slot = { ...day, startTime, endTime };
      const expected = overlaps(slotDates("2027-03-01", slot), blocked) ? [] : ["slots.0.endTime"];
      expect(await wrongFields(params, { slots: [slot] })).toEqual(expected);
    });
    await fc.assert(rule, { seed: 1, numRuns: 60 });
  });
});
