import { counted } from "@amrai/core/wording";
import Camera from "lucide-react-native/icons/camera";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useState } from "react";
import { Linking } from "react-native";
import { useDevice } from "../device/services";
import type { PhotoPick, PickedFile } from "../device/services";
import { Button } from "./button";
import { Notice } from "./notice";
import { ProgressBar } from "./progress-bar";
import { Stack } from "./stack";
import { Text } from "./text";

interface PickPhotosProps {
  label: string;
  limit: number;
  /** Completes "Amrai needs your camera to…". */
  purpose: string;
  onPicked: (files: PickedFile[]) => void;
}

const sourceNames = { library: "photo library", camera: "camera" };
type Source = keyof typeof sourceNames;

/** Opens the library or the camera, and explains when the phone won't allow it. */
export function PickPhotos({ label, limit, purpose, onPicked }: PickPhotosProps) {
  const { photoPicker } = useDevice();
  const [last, setLast] = useState<PhotoPick & { source: string }>();
  const [progress, setProgress] = useState<{ done: number; total: number }>();
  const unreadable = last?.status === "picked" ? (last.unreadable ?? 0) : 0;

  async function pick(source: Source) {
    const result = await photoPicker.pick(source, limit, (done, total) =>
      setProgress({ done, total }),
    );
    setProgress(undefined);
    setLast({ ...result, source: sourceNames[source] });
    if (result.status === "picked") onPicked(result.files);
  }

  if (progress) {
    const preparing = `Preparing photo ${progress.done + 1} of ${progress.total}`;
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
          label="Take a photo"
          onPress={() => pick("camera")}
        />
      )}
      {unreadable > 0 && (
        <Notice
          tone="danger"
          message={`We left out ${counted(unreadable, "photo")} that we couldn't read.`}
        />
      )}
      {last?.status === "denied" && (
        <Notice
          tone="warning"
          message={`Amrai needs your ${last.source} to ${purpose}. Allow it in your phone's settings.`}
        >
          <Button variant="link" label="Open settings" onPress={() => Linking.openSettings()} />
        </Notice>
      )}
      {last?.status === "unavailable" && (
        <Notice
          tone="warning"
          message={
            limit > 1 && last.source === sourceNames.library
              ? "We couldn't get those photos. One of them may not be a photo, so try a few at a time."
              : `We couldn't get a photo from your ${last.source}.`
          }
        />
      )}
    </Stack>
  );
}
