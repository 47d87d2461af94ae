import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

interface TextFile {
  name: string;
  /** In bytes, to check before reading. */
  size: number;
  read: () => Promise<string>;
}

/** Offers every file, because phones disagree about the media types of text formats. */
export async function pickTextFile(): Promise<TextFile | undefined> {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!picked) return undefined;
  const file = picked.file ?? new File(picked.uri);
  return { name: picked.name, size: file.size, read: () => file.text() };
}
