import { sentPhoto } from "@amrai/core/contract/media";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import type { Asset } from "react-native-image-picker";
import { discardFile } from "../device/picked-files";
import type { PhotoPick, PhotoPicker, PhotoSource, PickedFile } from "../device/services";

const isAndroid = Platform.OS === "android";

export const photoPicker: PhotoPicker = {
  hasCamera: true,
  pick: (...asked) => pick(...asked).catch(() => ({ status: "unavailable" })),
};

async function pick(
  ...[source, limit, onProgress]: Parameters<PhotoPicker["pick"]>
): Promise<PhotoPick> {
  const refusal = source === "camera" ? await cameraRefusal() : undefined;
  if (refusal) return { status: refusal };

  // If the app was ended during the last pick, its copies must not pass for this one's.
  copiesOnAndroid().forEach(discardFile);
  const { didCancel, errorCode, assets = [] } = await launch(source, limit);
  if (didCancel) return { status: "cancelled" };

  const chosen = errorCode ? copiedBeforeFailure() : assets;
  const files = [];
  // One at a time, since a decoded photo can take 200 MB.
  for (const [done, asset] of chosen.entries()) {
    onProgress?.(done, chosen.length);
    const file = await asJpeg(asset).catch(() => undefined);
    if (file) files.push(file);
  }
  // The picker never removes its copies.
  for (const { uri } of isAndroid ? copiesOnAndroid() : assets) if (uri) discardFile({ uri });

  if (!errorCode) return { status: "picked", files, unreadable: assets.length - files.length };
  if (files.length > 0) return { status: "picked", files, isCutShort: true };
  return { status: errorCode === "permission" ? "denied" : "unavailable" };
}

function launch(source: PhotoSource, selectionLimit: number) {
  if (source === "camera")
    return launchCamera({ mediaType: "photo", presentationStyle: "fullScreen" });
  // Android's picker would otherwise convert each HEIC photo at full size, before `asJpeg` does.
  const assetRepresentationMode = isAndroid ? "current" : "auto";
  return launchImageLibrary({ mediaType: "photo", selectionLimit, assetRepresentationMode });
}

/**
 * Android's picker copies each photo twice and reports at most one of the copies. An address that
 * it reports may also be the person's own original, so its copies are known by their names.
 */
function copiesOnAndroid() {
  return (isAndroid ? Paths.cache.list() : [])
    .filter((entry) => entry instanceof File)
    .filter(({ name }) => name.startsWith("rn_image_picker_lib_temp_"));
}

/** Android's picker stops at a file that is no image, and reports none of the photos before it. */
function copiedBeforeFailure(): Asset[] {
  const copies = copiesOnAndroid().sort((a, b) => (a.lastModified ?? 0) - (b.lastModified ?? 0));
  const oneOfEach = new Map(copies.map(({ size, uri }) => [size, { uri }]));
  return [...oneOfEach.values()];
}

/** The picker never asks for the camera, and iOS shows a black viewfinder without it. Android needs no permission. */
async function cameraRefusal() {
  if (isAndroid) return undefined;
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
  for (const native of [context, upright, image]) native.release();
  return { uri: jpeg.uri, name: fileName.replace(/(\.\w+)?$/, ".jpg"), type: "image/jpeg" };
}
