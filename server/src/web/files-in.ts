import { readdir } from "node:fs/promises";
import path from "node:path";

/** Every file under the folder, by its path from there, with forward slashes. */
export async function filesIn(folder: string) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => path.relative(folder, path.join(parentPath, name)))
    .map((name) => name.replaceAll(path.sep, "/"));
}
