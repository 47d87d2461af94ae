import { uploadAttachment } from "@amrai/core/contract/attachments";
import type { Attachment } from "@amrai/core/contract/attachments";
import { messageLimits } from "@amrai/core/messages";
import { t } from "@amrai/core/translate";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { messageOf } from "../../api/api-error";
import { upload } from "../../api/upload";
import { discardFile } from "../../device/picked-files";
import type { PickedFile } from "../../device/services";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { PickPhotos } from "../../ui/pick-photos";
import { ProgressBar } from "../../ui/progress-bar";
import { Stack } from "../../ui/stack";
import { Attachments } from "./attachments";

type NewPhotos = ReturnType<typeof useNewPhotos>;

/** Photos are uploaded as they are picked, so that what they go with is one small request. */
export function useNewPhotos() {
  const [uploaded, setUploaded] = useState<Attachment[]>([]);
  const [unsent, setUnsent] = useState<PickedFile[]>([]);
  const [progress, setProgress] = useState(0);
  const [leftOut, setLeftOut] = useState(0);
  const room = messageLimits.photos - uploaded.length;
  const sending = useMutation({
    async mutationFn(files: PickedFile[]) {
      for (const [index, file] of files.entries()) {
        setUnsent(files.slice(index));
        const onProgress = (sent: number) => setProgress((index + sent) / files.length);
        const photo = await upload(uploadAttachment, { file, onProgress });
        setUploaded((before) => [...before, photo]);
        discardFile(file);
      }
    },
  });
  return {
    uploaded,
    ids: uploaded.map(({ id }) => id),
    room,
    leftOut,
    progress,
    isUploading: sending.isPending,
    error: sending.error,
    add(files: PickedFile[]) {
      // A browser's picker, like some phones', doesn't keep to the limit that it is given.
      const extra = files.slice(room);
      for (const file of extra) discardFile(file);
      setLeftOut(extra.length);
      sending.mutate(files.slice(0, room));
    },
    retry: () => sending.mutate(unsent),
    remove: (photo: Attachment) => setUploaded((before) => before.filter((it) => it !== photo)),
    clear() {
      setUploaded([]);
      setLeftOut(0);
      sending.reset();
    },
  };
}

export function PhotoField({ photos }: { photos: NewPhotos }) {
  return (
    <Stack gap={3}>
      <PickedPhotos photos={photos} />
      {photos.room > 0 && !photos.isUploading && <AddPhotos photos={photos} />}
    </Stack>
  );
}

export function AddPhotos({ photos, onPicked }: { photos: NewPhotos; onPicked?: () => void }) {
  return (
    <PickPhotos
      label={t("Add photos")}
      limit={photos.room}
      purpose="message"
      onPicked={(files) => {
        photos.add(files);
        onPicked?.();
      }}
    />
  );
}

export function PickedPhotos({ photos }: { photos: NewPhotos }) {
  return (
    <>
      <Attachments photos={photos.uploaded} onRemove={photos.remove} />
      {photos.isUploading && <ProgressBar label={t("Uploading photos")} value={photos.progress} />}
      {photos.leftOut > 0 && (
        <Notice
          tone="warning"
          message={t(
            "We left out {count, plural, one {# photo} other {# photos}}. You can add at most {max}.",
            { count: photos.leftOut, max: messageLimits.photos },
          )}
        />
      )}
      {photos.error && (
        <Notice
          tone="danger"
          title={t("A photo wasn't uploaded")}
          message={messageOf(photos.error)}
        >
          <Button small variant="link" label={t("Try again")} onPress={photos.retry} />
        </Notice>
      )}
    </>
  );
}
