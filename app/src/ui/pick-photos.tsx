import { t, translated } from "@amrai/core/translate";
import Camera from "lucide-react-native/icons/camera";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useState } from "react";
import { Linking } from "react-native";
import { useDevice } from "../device/services";
import type { PhotoPick, PhotoSource, PickedFile } from "../device/services";
import { toast } from "../device/toast";
import { Button } from "./button";
import { Notice } from "./notice";
import { ProgressBar } from "./progress-bar";
import { Stack } from "./stack";
import { Text } from "./text";

interface PickPhotosProps {
  label: string;
  limit: number;
  purpose: PhotoPurpose;
  onPicked: (files: PickedFile[]) => void;
}

const needs = translated(() => ({
  message: {
    library: t("Amrai needs your photo library to send a photo."),
    camera: t("Amrai needs your camera to send a photo."),
  },
  id: {
    library: t("Amrai needs your photo library to add a photo of your ID."),
    camera: t("Amrai needs your camera to add a photo of your ID."),
  },
  addOn: {
    library: t("Amrai needs your photo library to add a photo of this add-on."),
    camera: t("Amrai needs your camera to add a photo of this add-on."),
  },
  document: {
    library: t("Amrai needs your photo library to add a photo of the document."),
    camera: t("Amrai needs your camera to add a photo of the document."),
  },
  place: {
    library: t("Amrai needs your photo library to add photos of your place."),
    camera: t("Amrai needs your camera to add photos of your place."),
  },
}));

export type PhotoPurpose = keyof typeof needs;

/** Opens the library or the camera, and explains when the phone won't allow it. */
export function PickPhotos({ label, limit, purpose, onPicked }: PickPhotosProps) {
  const { photoPicker } = useDevice();
  const [last, setLast] = useState<PhotoPick & { source: PhotoSource }>();
  const [progress, setProgress] = useState<{ done: number; total: number }>();

  async function pick(source: PhotoSource) {
    const result = await photoPicker.pick(source, limit, (done, total) =>
      setProgress({ done, total }),
    );
    setProgress(undefined);
    setLast({ ...result, source });
    if (result.status !== "picked") return;
    onPicked(result.files);
    sayWhatIsMissing(result);
  }

  if (progress) {
    const preparing = t("Preparing photo {number} of {total}", {
      number: progress.done + 1,
      total: progress.total,
    });
    return (
      <Stack gap={2} justify="center" style={{ minHeight: 52 }}>
        <Text variant="label">{preparing}</Text>
        <ProgressBar label={preparing} value={progress.done / progress.total} />
      </Stack>
    );
  }
  return (
    <Stack gap={2}>
      <Button variant="secondary" icon={ImagePlus} label={label} onPress={() => pick("library")} />
      {photoPicker.hasCamera && (
        <Button
          variant="secondary"
          icon={Camera}
          label={t("Take a photo")}
          onPress={() => pick("camera")}
        />
      )}
      {last?.status === "denied" && (
        <Notice
          tone="warning"
          message={`${needs[purpose][last.source]} ${t("Allow it in your phone's settings.")}`}
        >
          <Button
            variant="link"
            label={t("Open settings")}
            onPress={() => Linking.openSettings()}
          />
        </Notice>
      )}
      {last?.status === "unavailable" && (
        <Notice tone="warning" message={failureOf(last.source, limit)} />
      )}
    </Stack>
  );
}

/** A toast, because many screens take the picker's buttons away as soon as they have photos. */
function sayWhatIsMissing({ unreadable: count, isCutShort }: PhotoPick & { status: "picked" }) {
  if (isCutShort) {
    toast.error(t("We stopped at a file that isn't a photo. Add any photos that are missing."));
  } else if (count) {
    toast.error(
      t("We left out {count, plural, one {# photo} other {# photos}} that we couldn't read.", {
        count,
      }),
    );
  }
}

function failureOf(source: PhotoSource, limit: number) {
  if (source === "camera") return t("We couldn't get a photo from your camera.");
  return limit > 1
    ? t("We couldn't get those photos. One of them may not be a photo, so try a few at a time.")
    : t("We couldn't get a photo from your photo library.");
}
