import { randomUUID } from "node:crypto";
import { photoSizes } from "@amrai/core/contract/media";
import type { PhotoSize } from "@amrai/core/contract/media";
import { rgbaToThumbHash } from "thumbhash";
import type { Deps } from "../../platform/deps";
import { photoKey } from "./present-photo";
import type { StoredPhoto } from "./present-photo";
import { readPicture } from "./read-picture";
import type { Picture } from "./read-picture";

const widths: Record<PhotoSize, number> = { full: 1920, card: 800, thumb: 320 };

/** Checks an upload and stores it in every size. Call it outside a transaction. */
export async function storePhoto(
  { files }: Pick<Deps, "files">,
  file: Buffer,
): Promise<StoredPhoto> {
  const picture = await readPicture(file, widths.full);
  const id = randomUUID();
  const placeholder = await placeholderOf(picture);
  // One size at a time, so that an upload takes one core and leaves the rest for requests.
  const jpegs = new Map<PhotoSize, Buffer>();
  for (const size of photoSizes) {
    const resized = picture().resize({ width: widths[size], withoutEnlargement: true });
    jpegs.set(size, await resized.jpeg().toBuffer());
  }
  await Promise.all(
    [...jpegs].map(([size, jpeg]) => files.put(photoKey(id, size), jpeg, "image/jpeg")),
  );
  return { id, placeholder };
}

async function placeholderOf(picture: Picture) {
  const { data, info } = await picture()
    .resize(32, 32, { fit: "inside" })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString("base64");
}
