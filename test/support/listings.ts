import { randomUUID } from "node:crypto";
import { photoSizes } from "@amrai/core/contract/media";
import { holdsApproval, photoCount } from "@amrai/core/listing";
import { rupees } from "@amrai/core/money";
import { grantRole } from "@amrai/server/features/accounts/roles";
import { sealBank } from "@amrai/server/features/kyc/bank-details";
import { copyForApproval } from "@amrai/server/features/listings/approved-copy";
import { readListing } from "@amrai/server/features/listings/read-listing";
import { photoKey } from "@amrai/server/features/media/present-photo";
import type { Tables } from "@amrai/server/platform/database";
import type { Selectable } from "kysely";
import sharp from "sharp";
import { signUp } from "./people";
import type { Marketplace } from "./start-marketplace";

type Property = Omit<Selectable<Tables["properties"]>, "approvedCopy">;

export const kycForm = {
  legalName: "Meera Reddy",
  pan: "ABCPR1234F",
  idKind: "masked_aadhaar",
  bankHolder: "Meera Reddy",
  bankAccount: "50100234567890",
  ifsc: "HDFC0001234",
} as const;

/** Everything that the wizard asks for, but the photos. */
export const listingForm = {
  name: "Mango Grove Farm",
  type: "farmhouse",
  description: "Four bedrooms in a mango orchard, with a private pool and a lawn for long lunches.",
  address: "Survey 42, Chilkur Temple Road",
  town: "Moinabad",
  district: "Ranga Reddy",
  state: "Telangana",
  pin: "501504",
  lat: 17.32641,
  lng: 78.27513,
  directions: "Turn left at the water tank. Ours is the green gate.",
  contactPhone: "+919848012345",
  maxGuests: 20,
  bedrooms: 4,
  bathrooms: 4,
  amenities: ["pool", "lawn", "wifi", "kitchen", "parking"],
  rules: "No smoking indoors.",
  weekdayPrice: rupees(8000),
  weekendPrice: rupees(12_000),
  cleaningFee: rupees(1000),
  baseGuests: 10,
  extraGuestFee: rupees(500),
  instantBook: true,
  policy: "moderate",
} satisfies Partial<Property>;

export const plainPhoto = (background = "#6b9e5a") =>
  sharp({ create: { width: 96, height: 64, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** A new account whose KYC is verified already. It has no ID photo. */
export async function verifiedOwner(
  market: Marketplace,
  details: Parameters<typeof signUp>[1] = {},
) {
  const { db, vault, clock } = market.deps;
  const owner = await signUp(market, { name: kycForm.legalName, ...details });
  await grantRole(db, owner.id, "owner");
  await db
    .insertInto("kyc")
    .values({
      userId: owner.id,
      status: "verified",
      identityVerified: true,
      legalName: owner.name,
      sealedPan: vault.seal(kycForm.pan),
      idKind: kycForm.idKind,
      sealedBank: sealBank(vault, kycForm),
      submittedAt: clock.now(),
      reviewedAt: clock.now(),
    })
    .execute();
  return owner;
}

/** An approved listing with five photos, written straight to the database. Gives its row. */
export async function publishListing(
  market: Marketplace,
  owner: { id: string },
  given: Partial<Property> = {},
) {
  const { slots = [], addOns = [], seasons = [], discounts = [], ...others } = given;
  const { partyRules, stayRules, addOnPhotos, ...overrides } = others;
  const { db, clock } = market.deps;
  const { id = randomUUID(), lat = listingForm.lat, lng = listingForm.lng } = overrides;
  const photos = await storePlainPhotos(market, id);
  return db.transaction().execute(async (tx) => {
    const property = await tx
      .insertInto("properties")
      .values({
        ...listingForm,
        id,
        ownerId: owner.id,
        status: "approved",
        approxLat: Number((lat + 0.004).toFixed(3)),
        approxLng: Number((lng - 0.003).toFixed(3)),
        slots: JSON.stringify(slots),
        addOns: JSON.stringify(addOns),
        addOnPhotos: JSON.stringify(addOnPhotos ?? []),
        seasons: JSON.stringify(seasons),
        discounts: JSON.stringify(discounts),
        partyRules: partyRules && JSON.stringify(partyRules),
        stayRules: stayRules && JSON.stringify(stayRules),
        coverPhotoId: photos[0]!.id,
        coverPlaceholder: placeholder,
        submittedAt: clock.now(),
        createdAt: clock.now(),
        ...overrides,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await tx.insertInto("photos").values(photos).execute();
    if (holdsApproval(property.status)) {
      const approvedCopy = JSON.stringify(copyForApproval(await readListing(tx, id)));
      await tx.updateTable("properties").set({ approvedCopy }).where("id", "=", id).execute();
    }
    return property;
  });
}

const placeholder = "XZk5BYB4eAiIiIiHiIiIcAqLRW+o";
let jpeg: Buffer | undefined;

async function storePlainPhotos({ deps }: Marketplace, propertyId: string) {
  jpeg ??= await plainPhoto();
  const photos = Array.from({ length: photoCount.min }, (_, position) => ({
    id: randomUUID(),
    propertyId,
    placeholder,
    position,
  }));
  const keys = photos.flatMap(({ id }) => photoSizes.map((size) => photoKey(id, size)));
  await Promise.all(keys.map((key) => deps.files.put(key, jpeg!, "image/jpeg")));
  return photos;
}
