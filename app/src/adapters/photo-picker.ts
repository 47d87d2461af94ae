import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import type { Asset } from "react-native-image-picker";
import type { PhotoPick, PhotoPicker, PickedFile } from "../device/services";

export const photoPicker: PhotoPicker = {
  hasCamera: true,
  pick: (source, limit) => pick(source, limit).catch(() => ({ status: "unavailable" })),
};

/** More than the server keeps, and a fraction of the upload that a camera's full size would be. */
const longestSide = 2560;

async function pick(source: "library" | "camera", limit: number): Promise<PhotoPick> {
  const refusal = source === "camera" ? await cameraRefusal() : undefined;
  if (refusal) return { status: refusal };

  const { didCancel, errorCode, assets } = await (source === "camera"
    ? launchCamera({ mediaType: "photo", presentationStyle: "fullScreen" })
    : launchImageLibrary({ mediaType: "photo", selectionLimit: limit }));
  if (errorCode) return { status: errorCode === "permission" ? "denied" : "unavailable" };
  if (didCancel || !assets) return { status: "cancelled" };

  const files = [];
  // One at a time, since a decoded photo can take 200 MB.
  for (const asset of assets.slice(0, limit)) files.push(await asJpeg(asset));
  return { status: "picked", files };
}

/** The picker never asks, and iOS then shows a black viewfinder. Android's camera app needs no leave. */
async function cameraRefusal() {
  if (Platform.OS !== "ios") return undefined;
  const { request, PERMISSIONS, RESULTS } = await import("react-native-permissions");
  const answer = await request(PERMISSIONS.IOS.CAMERA);
  if (answer === RESULTS.GRANTED) return undefined;
  // Screen Time or an employer can take the camera away, and then our settings can't bring it back.
  return answer === RESULTS.UNAVAILABLE ? "unavailable" : "denied";
}

/** Every photo is saved again, because on iOS the picker calls HEIC bytes `image/jpg`. */
async function asJpeg({ uri = "", fileName = "photo" }: Asset): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const scale = Math.min(1, longestSide / Math.max(upright.width, upright.height));
  const image = await context.resize({ width: Math.round(upright.width * scale) }).renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  for (const held of [context, upright, image]) held.release();
  return { uri: jpeg.uri, name: fileName.replace(/(\.\w+)?$/, ".jpg"), type: "image/jpeg" };
}
