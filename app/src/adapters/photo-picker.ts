import { sentPhoto } from "@amrai/core/contract/media";
import { Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import type { Asset } from "react-native-image-picker";
import { discardFile } from "../device/picked-files";
import type { PhotoPick, PhotoPicker, PickedFile } from "../device/services";

export const photoPicker: PhotoPicker = {
  hasCamera: true,
  pick: (...asked) => pick(...asked).catch(() => ({ status: "unavailable" })),
};

async function pick(
  ...[source, limit, onProgress]: Parameters<PhotoPicker["pick"]>
): Promise<PhotoPick> {
  const refusal = source === "camera" ? await cameraRefusal() : undefined;
  if (refusal) return { status: refusal };

  const {
    didCancel,
    errorCode,
    assets = [],
  } = await (source === "camera"
    ? launchCamera({ mediaType: "photo", presentationStyle: "fullScreen" })
    : launchImageLibrary({ mediaType: "photo", selectionLimit: limit }));
  if (didCancel) return { status: "cancelled" };

  const files = [];
  // One at a time, since a decoded photo can take 200 MB.
  for (const [done, asset] of assets.entries()) {
    onProgress?.(done, assets.length);
    const file = await asJpeg(asset).catch(() => undefined);
    if (file) files.push(file);
  }
  for (const { uri } of pickersCopies(assets)) if (uri) discardFile({ uri });
  // The picker gives up on all at a file that is no image, after copying those before it.
  if (errorCode) return { status: errorCode === "permission" ? "denied" : "unavailable" };
  return { status: "picked", files, unreadable: assets.length - files.length };
}

/**
 * The picker copies each photo and never removes the copy. On Android it makes a second one that
 * it does not report, and an address that it does report may be the person's own original.
 */
function pickersCopies(assets: Asset[]): { uri?: string }[] {
  if (Platform.OS === "ios") return assets;
  return Paths.cache.list().filter(({ name }) => name.startsWith("rn_image_picker_lib_temp_"));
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
  const scale = Math.min(1, sentPhoto.longestSide / Math.max(upright.width, upright.height));
  const image = await context.resize({ width: Math.round(upright.width * scale) }).renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: sentPhoto.quality });
  for (const held of [context, upright, image]) held.release();
  return { uri: jpeg.uri, name: fileName.replace(/(\.\w+)?$/, ".jpg"), type: "image/jpeg" };
}
