import { minuteMs } from "@amrai/core/dates";
import { LRUCache } from "lru-cache";
import type { FileStore } from "../../ports/files";

const maxBytes = 32 * 2 ** 20;
const bytesPerEntry = 500;
/** Another process may remove a photo, and this is how long ours would still show it. */
const keptMs = 10 * minuteMs;

const caches = new WeakMap<FileStore, LRUCache<string, { jpeg: Buffer | null }>>();

/** A photo never changes, so requests for one share a single read. Null if there is no such photo. */
export const readPhoto = async (files: FileStore, key: string) =>
  (await cacheOf(files).forceFetch(key)).jpeg;

export const forgetPhoto = (files: FileStore, key: string) => caches.get(files)?.delete(key);

function cacheOf(files: FileStore) {
  const cache =
    caches.get(files) ??
    new LRUCache<string, { jpeg: Buffer | null }>({
      maxSize: maxBytes,
      sizeCalculation: ({ jpeg }) => bytesPerEntry + (jpeg?.length ?? 0),
      ttl: keptMs,
      fetchMethod: async (key) => ({ jpeg: await files.get(key) }),
      // A read that is pushed out of the cache while under way must still answer its callers.
      ignoreFetchAbort: true,
    });
  caches.set(files, cache);
  return cache;
}
