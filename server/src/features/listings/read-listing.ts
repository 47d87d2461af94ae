import { awaitsSubmission, photoCount, reviewedFields } from "@amrai/core/listing";
import { stepFields, wizardSteps } from "@amrai/core/listing-fields";
import type { Schema } from "@amrai/core/schema";
import { validate } from "@amrai/core/validate";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { Db } from "../../platform/database";
import { notFound } from "../../platform/errors";
import { statement } from "../../platform/statement";
import { presentPhoto } from "../media/present-photo";
import type { StoredPhoto } from "../media/present-photo";
import { coverOf } from "./cover";
import { termColumns } from "./lock-property";

export type StoredListing = Awaited<ReturnType<typeof readListing>>;

/** The whole listing, private parts included: for its hosts and for reviewers. */
export async function readListing(db: Db, id: string) {
  const [row] = await selectListing(db, { id });
  if (!row) throw notFound("property");
  return {
    ...row,
    cover: coverOf(row),
    photos: row.photos.map(presentPhoto),
    addOnPhotos: row.addOnPhotos.map(presentAddOnPhoto),
    // No edit can leave a listing unfinished once it has been submitted.
    unfinishedSteps: awaitsSubmission(row.status) ? unfinishedSteps(row) : [],
  };
}

/** The steps that stand between a listing and its review. */
const unfinishedSteps = (listing: Record<string, unknown> & { photos: unknown[] }) =>
  wizardSteps.filter((step) =>
    step === "photos"
      ? listing.photos.length < photoCount.min
      : Object.entries<Schema>(stepFields[step]).some(
          ([name, rule]) => validate(rule, listing[name]).fields,
        ),
  );

export const allPhotosOf = ({ photos, addOnPhotos }: StoredListing) => [
  ...photos,
  ...addOnPhotos.map(({ photo }) => photo),
];

export const presentAddOnPhoto = (stored: StoredPhoto & { addOnId: string }) => ({
  addOnId: stored.addOnId,
  photo: presentPhoto(stored),
});

const selectListing = statement<{ id: string }>()((db, arg) =>
  db
    .selectFrom("properties")
    .select([...new Set([...termColumns, ...reviewedFields])])
    .select(["type", "directions", "contactPhone", "bedrooms", "bathrooms", "amenities", "rules"])
    .select([
      "approxLat",
      "approxLng",
      "coverPhotoId",
      "coverPlaceholder",
      "ratingAvg",
      "ratingCount",
    ])
    .select(["version", "submittedAt", "rejectReason", "approvedCopy"])
    .select(["addOnPhotos", "proofKind", "proofKey", "proofChecked", "submitsAfterKyc"])
    .select(["staysPaused", "suspendedFrom", "suspensionReason"])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom("photos")
          .select(["photos.id", "placeholder"])
          .whereRef("propertyId", "=", "properties.id")
          .orderBy("position"),
      ).as("photos"),
    )
    .where("id", "=", arg("id")),
);
