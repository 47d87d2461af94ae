import Camera from "lucide-react-native/icons/camera";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useState } from "react";
import { Linking } from "react-native";
import { useDevice } from "../device/services";
import type { PickedFile } from "../device/services";
import { Button } from "./button";
import { Notice } from "./notice";
import { Stack } from "./stack";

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
  const [last, setLast] = useState<{ status: string; source: string }>();

  async function pick(source: Source) {
    const result = await photoPicker.pick(source, limit);
    setLast({ status: result.status, source: sourceNames[source] });
    if (result.status === "picked") onPicked(result.files);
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
      {last?.status === "denied" && (
        <Notice
          tone="warning"
          message={`Amrai needs your ${last.source} to ${purpose}. Allow it in your phone's settings.`}
        >
          <Button variant="link" label="Open settings" onPress={() => Linking.openSettings()} />
        </Notice>
      )}
      {last?.status === "unavailable" && (
        <Notice tone="warning" message={`We couldn't get a photo from your ${last.source}.`} />
      )}
    </Stack>
  );
}
