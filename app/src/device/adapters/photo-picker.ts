import { photoLimits } from "@amrai/core/contract/media";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import type { Asset } from "react-native-image-picker";
import type { PhotoPicker, PickedFile } from "../services";

export const photoPicker: PhotoPicker = {
  hasCamera: true,
  async pick(source, limit) {
    const { didCancel, errorCode, assets } = await (source === "camera"
      ? launchCamera({ mediaType: "photo" })
      : launchImageLibrary({ mediaType: "photo", selectionLimit: limit }));
    if (errorCode) return { status: errorCode === "permission" ? "denied" : "unavailable" };
    if (didCancel || !assets) return { status: "cancelled" };

    try {
      const files = [];
      // One at a time, since a decoded photo can take 200 MB.
      for (const asset of assets.slice(0, limit)) files.push(await uploadable(asset));
      return { status: "picked", files };
    } catch {
      return { status: "unavailable" };
    }
  },
};

/** The server takes JPEG and PNG, so HEIC and anything too large are saved again as JPEG. */
async function uploadable(asset: Asset): Promise<PickedFile> {
  const { uri = "", type = "", fileName: name = "photo.jpg", fileSize: size = 0 } = asset;
  if (/^image\/(jpe?g|png)$/.test(type) && size <= photoLimits.maxBytes) {
    return { uri, name, type, size };
  }
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  context.release();
  image.release();
  return { uri: jpeg.uri, name: name.replace(/(\.\w+)?$/, ".jpg"), type: "image/jpeg" };
}
