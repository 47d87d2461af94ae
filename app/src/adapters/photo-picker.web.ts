import { sentPhoto } from "@amrai/core/contract/media";
import { getDocumentAsync } from "expo-document-picker";
import type { PhotoPicker, PickedFile } from "../device/services";

/** The image picker's web version gives no file names, and decodes every photo at once. */
export const photoPicker: PhotoPicker = {
  hasCamera: false,
  async pick(_source, limit, onProgress) {
    const { output } = await getDocumentAsync({
      type: "image/*",
      multiple: limit > 1,
      base64: false,
    });
    const chosen = Array.from(output ?? []);
    const files = [];
    // One at a time, since a decoded photo can take 250 MB.
    for (const file of chosen) {
      onProgress?.(files.length, chosen.length);
      files.push(await toSend(file));
    }
    return files.length > 0 ? { status: "picked", files } : { status: "cancelled" };
  },
};

/** A file that the browser can't draw goes as it is, and the server says what is wrong with it. */
async function toSend(file: File): Promise<PickedFile> {
  const sent = await shrunk(file).catch(() => file);
  return { uri: await dataUrlOf(sent), name: file.name, type: sent.type, size: sent.size };
}

async function shrunk(file: File) {
  const upright = await createImageBitmap(file);
  const scale = Math.min(1, sentPhoto.longestSide / Math.max(upright.width, upright.height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  const [width, height] = [scaled(upright.width), scaled(upright.height)];
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext("2d");
  if (!pen) return file;
  // JPEG has no transparency, which would otherwise come out black.
  Object.assign(pen, { fillStyle: "white", imageSmoothingQuality: "high" });
  pen.fillRect(0, 0, width, height);
  pen.drawImage(upright, 0, 0, width, height);
  upright.close();
  return canvas.convertToBlob({ type: "image/jpeg", quality: sentPhoto.quality });
}

function dataUrlOf(blob: Blob) {
  const reader = new FileReader();
  reader.readAsDataURL(blob);
  return new Promise<string>((resolve) => {
    reader.onloadend = () => resolve(typeof reader.result === "string" ? reader.result : "");
  });
}
