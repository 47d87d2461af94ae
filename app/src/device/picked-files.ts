import { Directory, File, Paths } from "expo-file-system";
import type { PickedFile } from "./services";

/** Named afresh at each use, since iOS moves the app's folders when the app is updated. */
const keptFolder = () => new Directory(Paths.document, "uploads");

/** Moves a photo out of the cache, which the phone may empty before the photo has been sent. */
export function keepFile(file: PickedFile): PickedFile {
  const kept = new File(file.uri);
  keptFolder().create({ idempotent: true });
  kept.moveSync(keptFolder());
  return { ...file, uri: kept.uri };
}

/** Where a photo that was kept before a restart is now, unless it is gone. */
export function findKeptFile(file: PickedFile): PickedFile | undefined {
  const { exists, uri } = new File(keptFolder(), Paths.basename(file.uri));
  return exists ? { ...file, uri } : undefined;
}

export const discardFile = ({ uri }: Pick<PickedFile, "uri">): void => remove(new File(uri));

export const discardKeptFiles = (): void => remove(keptFolder());

/** Removes what the last run left in the cache: the ID in an unsent form, a calendar, a download. */
export function discardLeftoverFiles(): void {
  // Not translated: folders' names.
  for (const folder of ["ImageManipulator", "DocumentPicker", "Downloads"]) {
    remove(new Directory(Paths.cache, folder));
  }
}

function remove(entry: File | Directory) {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    // Failing to tidy up must not stop what the person is doing.
    console.warn(error);
  }
}
