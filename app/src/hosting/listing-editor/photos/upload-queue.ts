import { addPhoto } from "@amrai/core/contract/listings";
import type { Listing } from "@amrai/core/contract/listings";
import { photoLimits } from "@amrai/core/contract/media";
import { photoCount } from "@amrai/core/listing";
import { t } from "@amrai/core/translate";
import { formatSize } from "@amrai/core/wording";
import { onlineManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect } from "react";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { ApiError, messageOf } from "../../../api/api-error";
import { whenSignedOut } from "../../../api/session";
import { upload } from "../../../api/upload";
import { discardFile, findKeptFile, keepFile } from "../../../device/picked-files";
import type { PickedFile } from "../../../device/services";
import { readDraft, writeDraft } from "../../../ui/forms/drafts";
import { showListing } from "../queries";
import { needsReview, photoTerms } from "../steps/review-warning";

export const largestPhoto = formatSize(photoLimits.maxBytes);

export interface Upload {
  /** Sent with each try, so a photo whose reply was lost is not added twice. */
  key: string;
  listingId: string;
  file: PickedFile;
  /**
   * A `failed` upload is tried again when the signal returns, and a `late` one only if the owner
   * says so, since its listing has been approved meanwhile. A `refused` one would be refused again.
   */
  state: "waiting" | "sending" | "failed" | "late" | "refused";
  /** Has the server refuse the photo if it would take the listing off sale, as the owner was not warned. */
  keepApproval: boolean;
  progress: number;
  problem?: string;
}

// The queue lives outside any screen, so uploads carry on when the owner leaves the step.
const useQueue = create((): { uploads: Upload[] } => ({ uploads: [] }));

const draft = "uploads";

whenSignedOut(() => useQueue.setState({ uploads: [] }));
onlineManager.subscribe((isOnline) => isOnline && retryUploads());

/** A listing's photos that are not on it yet. The first use after a restart carries on sending them. */
export function useUploads(listingId: string) {
  useEffect(resumeUploads, []);
  return useQueue(
    useShallow(({ uploads }) => uploads.filter((each) => each.listingId === listingId)),
  );
}

/** `room` is how many more photos the listing can take. */
export function queueUploads(listing: Listing, files: PickedFile[], room: number) {
  const admitted = files.filter((file) => !isTooLarge(file)).slice(0, room);
  const added = files.map((file): Upload => {
    const upload = {
      key: randomUUID(),
      listingId: listing.id,
      progress: 0,
      ...photoTerms(listing),
    };
    if (admitted.includes(file)) return { ...upload, file: keepFile(file), state: "waiting" };
    const problem = isTooLarge(file)
      ? t("This photo is over {size}. Choose a smaller one.", { size: largestPhoto })
      : t("Not added: a listing has at most {max} photos.", { max: photoCount.max });
    return { ...upload, file, state: "refused", problem };
  });
  change((uploads) => [...uploads, ...added]);
  saveQueue();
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

export function sendForReview(key: string) {
  update(key, { state: "waiting", problem: undefined, keepApproval: false });
  sendNext();
}

export function dropUpload({ key, file }: Upload) {
  change((uploads) => uploads.filter((each) => each.key !== key));
  discardFile(file);
  saveQueue();
}

const isTooLarge = ({ size = 0 }: PickedFile) => size > photoLimits.maxBytes;

function saveQueue() {
  const kept = useQueue.getState().uploads.filter(({ file }) => findKeptFile(file));
  const saved = kept.map(({ key, listingId, file }) => ({ key, listingId, file }));
  writeDraft(draft, saved.length > 0 ? saved : undefined);
}

function resumeUploads() {
  const saved = readDraft(draft) as Pick<Upload, "key" | "listingId" | "file">[] | undefined;
  if (!saved || useQueue.getState().uploads.length > 0) return;
  change(() =>
    saved.flatMap((upload) => {
      const file = findKeptFile(upload.file);
      return file ? { ...upload, file, state: "waiting", progress: 0, keepApproval: true } : [];
    }),
  );
  sendNext();
}

/** One at a time keeps the photos in the order chosen, and suits a weak signal. */
function sendNext() {
  const { uploads } = useQueue.getState();
  const next = uploads.find(({ state }) => state === "waiting");
  if (next && !uploads.some(({ state }) => state === "sending")) void send(next).then(sendNext);
}

async function send(sent: Upload) {
  const { key, listingId, file, keepApproval } = sent;
  update(key, { state: "sending" });
  try {
    const onProgress = (progress: number) => update(key, { progress });
    const listing = await upload(addPhoto, {
      params: { id: listingId },
      body: { uploadKey: key, keepApproval },
      file,
      onProgress,
    });
    // After a sign-out the queue is empty, and the next person must not be shown this reply.
    if (useQueue.getState().uploads.some((each) => each.key === key)) showListing(listing);
    dropUpload(sent);
    // The owner agreed to one review. A photo that lags behind it must not cause another.
    change((uploads) =>
      uploads.map((each) =>
        each.listingId === listingId ? { ...each, keepApproval: true } : each,
      ),
    );
  } catch (error) {
    update(key, { state: stateAfter(error), progress: 0, problem: messageOf(error) });
  }
}

function stateAfter(error: unknown): Upload["state"] {
  if (!(error instanceof ApiError)) return "refused";
  if (needsReview(error)) return "late";
  return error.isTemporary || error.code === "outcome_unknown" ? "failed" : "refused";
}

function update(key: string, fields: Partial<Upload>) {
  change((uploads) => uploads.map((each) => (each.key === key ? { ...each, ...fields } : each)));
}

function change(changed: (uploads: Upload[]) => Upload[]) {
  useQueue.setState(({ uploads }) => ({ uploads: changed(uploads) }));
}
