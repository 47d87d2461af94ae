import { addPhoto } from "@amrai/core/contract/listings";
import { photoLimits } from "@amrai/core/contract/media";
import { formatSize } from "@amrai/core/wording";
import { onlineManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { ApiError, messageOf } from "../../../api/api-error";
import { whenSignedOut } from "../../../api/session";
import { upload } from "../../../api/upload";
import type { PickedFile } from "../../../device/services";
import { showListing } from "../queries";

export const largestPhoto = formatSize(photoLimits.maxBytes);

export interface Upload {
  /** Sent with each try, so a photo whose reply was lost is not added twice. */
  key: string;
  listingId: string;
  file: PickedFile;
  /** A `failed` upload can be tried again. A `refused` file would only be refused again. */
  state: "waiting" | "sending" | "failed" | "refused";
  progress: number;
  problem?: string;
}

// The queue lives outside any screen, so uploads carry on when the owner leaves the step.
const useQueue = create((): { uploads: Upload[] } => ({ uploads: [] }));

whenSignedOut(() => change(() => []));
onlineManager.subscribe((isOnline) => isOnline && retryUploads());

export const useUploads = (listingId: string) =>
  useQueue(useShallow(({ uploads }) => uploads.filter((each) => each.listingId === listingId)));

export function queueUploads(listingId: string, files: PickedFile[]) {
  const added = files.map((file) => ({
    key: randomUUID(),
    listingId,
    file,
    progress: 0,
    ...admit(file),
  }));
  change((uploads) => [...uploads, ...added]);
  sendNext();
}

export function retryUploads() {
  change((uploads) =>
    uploads.map((each) =>
      each.state === "failed" ? { ...each, state: "waiting", problem: undefined } : each,
    ),
  );
  sendNext();
}

export const dropUpload = (key: string) =>
  change((uploads) => uploads.filter((each) => each.key !== key));

function admit({ size = 0 }: PickedFile): Pick<Upload, "state" | "problem"> {
  if (size <= photoLimits.maxBytes) return { state: "waiting" };
  return {
    state: "refused",
    problem: `This photo is over ${largestPhoto}. Choose a smaller one.`,
  };
}

/** One at a time keeps the photos in the order chosen, and suits a weak signal. */
function sendNext() {
  const { uploads } = useQueue.getState();
  const next = uploads.find(({ state }) => state === "waiting");
  if (next && !uploads.some(({ state }) => state === "sending")) void send(next).then(sendNext);
}

async function send({ key, listingId, file }: Upload) {
  update(key, { state: "sending" });
  try {
    const onProgress = (progress: number) => update(key, { progress });
    const listing = await upload(addPhoto, {
      params: { id: listingId },
      body: { uploadKey: key },
      file,
      onProgress,
    });
    // After a sign-out the queue is empty, and the next person must not be shown this reply.
    if (useQueue.getState().uploads.some((each) => each.key === key)) showListing(listing);
    dropUpload(key);
  } catch (error) {
    const state = error instanceof ApiError && error.isTemporary ? "failed" : "refused";
    update(key, { state, progress: 0, problem: messageOf(error) });
  }
}

function update(key: string, news: Partial<Upload>) {
  change((uploads) => uploads.map((each) => (each.key === key ? { ...each, ...news } : each)));
}

function change(changed: (uploads: Upload[]) => Upload[]) {
  useQueue.setState(({ uploads }) => ({ uploads: changed(uploads) }));
}
