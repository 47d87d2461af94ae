import { t, translated } from "@amrai/core/translate";
import { isDeepStrictEqual } from "node:util";
import type { ApprovalTerms } from "@amrai/core/contract/listings";
import { awaitsSubmission, photoCount } from "@amrai/core/listing";
import { sql } from "kysely";
import type { Db, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, notFound, Refusal } from "../../platform/errors";
import type { Member } from "../../platform/http/endpoint";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { lockAccount } from "../accounts/lock-account";
import type { StoredPhoto } from "../media/present-photo";
import { removePhotos } from "../media/remove-files";
import { storePhoto } from "../media/store-photo";
import { backToReview, changeListing } from "./change-listing";
import type { Columns } from "./change-listing";
import type { StoredListing } from "./read-listing";

const uploads: RateLimit = translated(() => ({
  name: "photo-uploads",
  most: 600,
  minutes: 60,
  message: t("You have added many photos in a short time. Try again in an hour."),
}));

type UploadTerms = ApprovalTerms & { uploadKey?: string };

export const addPhoto = (deps: Deps, member: Member, file: Buffer, terms: UploadTerms) =>
  withStoredPhoto(deps, member, file, (photo) =>
    attachPhoto(deps, member.propertyId, photo, terms),
  );

/** Stores an upload for `attach`, and removes it again if that refuses it. */
export async function withStoredPhoto(
  deps: Deps,
  member: Member,
  file: Buffer,
  attach: (photo: StoredPhoto) => Promise<StoredListing>,
) {
  await countAgainstLimit(deps, uploads, member.userId);
  const photo = await storePhoto(deps, file);
  try {
    return await attach(photo);
  } catch (error) {
    // After any other failure the row may have been committed, so its files must stay.
    if (error instanceof Refusal) await removePhotos(deps.db, [photo.id]);
    throw error;
  }
}

export const removePhoto = (
  deps: Deps,
  propertyId: string,
  photoId: string,
  terms: ApprovalTerms,
) =>
  changeListing(deps, propertyId, async (listing, now, tx) => {
    const kept = listing.photos.filter(({ id }) => id !== photoId);
    if (kept.length === listing.photos.length) throw notFound("photo");
    if (kept.length < photoCount.min && !awaitsSubmission(listing.status)) {
      throw conflict(
        "too_few_photos",
        t("A listing needs {count} photos. Add another before you remove this one.", {
          count: photoCount.min,
        }),
      );
    }
    await tx.deleteFrom("photos").where("id", "=", photoId).execute();
    await removePhotos(tx, [photoId]);
    return arrange(tx, listing, kept, now, terms);
  });

export const orderPhotos = (
  deps: Deps,
  propertyId: string,
  photoIds: string[],
  terms: ApprovalTerms,
) =>
  changeListing(deps, propertyId, (listing, now, tx) => {
    const ordered = photoIds.flatMap((id) => listing.photos.filter((photo) => photo.id === id));
    // A photo that has arrived since the owner looked keeps its place at the end.
    const photos = [...new Set([...ordered, ...listing.photos])];
    return isDeepStrictEqual(photos, listing.photos)
      ? undefined
      : arrange(tx, listing, photos, now, terms);
  });

function attachPhoto(
  deps: Deps,
  propertyId: string,
  photo: StoredPhoto,
  { uploadKey, ...terms }: UploadTerms,
) {
  return changeListing(deps, propertyId, async (listing, now, tx) => {
    await lockAccount(tx, listing.ownerId);
    if (uploadKey && (await hasUpload(tx, propertyId, uploadKey))) {
      await removePhotos(tx, [photo.id]);
      return undefined;
    }
    const position = listing.photos.length;
    if (position >= photoCount.max) {
      throw conflict(
        "too_many_photos",
        t("A listing has at most {count} photos.", { count: photoCount.max }),
      );
    }
    await tx
      .insertInto("photos")
      .values({ ...photo, propertyId, position, uploadKey })
      .execute();
    return arrange(tx, listing, [...listing.photos, photo], now, terms);
  });
}

function hasUpload(db: Db, propertyId: string, uploadKey: string) {
  return db
    .selectFrom("photos")
    .select("id")
    .where("propertyId", "=", propertyId)
    .where("uploadKey", "=", uploadKey)
    .executeTakeFirst();
}

async function arrange(
  tx: Tx,
  listing: StoredListing,
  photos: StoredPhoto[],
  now: Date,
  terms: ApprovalTerms,
): Promise<Columns> {
  await tx
    .updateTable("photos")
    .set({ position: sql`array_position(${photos.map(({ id }) => id)}::uuid[], id) - 1` })
    .where("propertyId", "=", listing.id)
    .execute();
  const [cover] = photos;
  return {
    coverPhotoId: cover?.id ?? null,
    coverPlaceholder: cover?.placeholder ?? "",
    ...backToReview(listing, now, terms),
  };
}
