import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface FileToSave {
  name: string;
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export async function saveFile({ name, type, bytes }: FileToSave): Promise<void> {
  // Not translated: a folder's name.
  const file = new File(Paths.cache, "Downloads", name.replace(/[^\w.-]+/g, "-"));
  file.create({ overwrite: true, intermediates: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type.replace(/;.*/, "") });
}
