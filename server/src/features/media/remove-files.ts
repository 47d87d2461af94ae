import { photoSizes } from "@amrai/core/contract/media";
import type { Db } from "../../platform/database";
import { enqueue } from "../../platform/jobs";
import type { Job } from "../../platform/jobs";
import { forgetPhoto } from "./photo-cache";
import { photoKey } from "./present-photo";

/** Call these in the transaction that forgets the files. They go once it commits. */
export async function removePhotos(db: Db, ids: string[]) {
  const keys = ids.flatMap((id) => photoSizes.map((size) => photoKey(id, size)));
  if (keys.length > 0) await enqueue(db, removeFiles, { keys });
}

export const removeDocument = (db: Db, key: string) => enqueue(db, removeFiles, { keys: [key] });

export const removeFiles: Job<{ keys: string[] }> = {
  name: "remove-files",
  async run({ files }, { keys }) {
    for (const key of keys) {
      await files.remove(key);
      forgetPhoto(files, key);
    }
  },
};
