import { launchImageLibrary } from "react-native-image-picker";
import type { PhotoPicker } from "../device/services";

export const photoPicker: PhotoPicker = {
  hasCamera: false,
  async pick(_source, limit) {
    const { assets = [] } = await launchImageLibrary({ mediaType: "photo", selectionLimit: limit });
    // Here the picker gives nothing but a data URL.
    const files = assets.slice(0, limit).map(({ uri = "" }, index) => ({
      uri,
      name: `Photo ${index + 1}`,
      type: uri.slice("data:".length, uri.indexOf(";")),
      size: Math.floor((uri.length - uri.indexOf(",") - 3) * 0.75),
    }));
    return files.length > 0 ? { status: "picked", files } : { status: "cancelled" };
  },
};
