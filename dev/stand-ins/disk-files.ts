import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import { mkdir, readFile, rm } from "node:fs/promises";
import path from "node:path";
import type { FileStore } from "@amrai/server/ports/files";
import { filesIn } from "@amrai/server/web/files-in";

/** Keeps each key as a file under `root`. */
export function createDiskFiles(root: string): FileStore {
  // Resolving against "/" first keeps a key with ".." inside the folder.
  const fileOf = (key: string) => path.join(root, path.posix.resolve("/", key));
  return {
    // Tests store thousands of tiny files, where a trip to the thread pool costs more than the write.
    put(key, bytes) {
      const file = fileOf(key);
      const draft = `${file}.${crypto.randomUUID()}.draft`;
      mkdirSync(path.dirname(file), { recursive: true });
      writeFileSync(draft, bytes);
      renameSync(draft, file);
      return Promise.resolve();
    },
    async get(key) {
      try {
        return await readFile(fileOf(key));
      } catch (error) {
        if (error instanceof Error && "code" in error && error.code === "ENOENT") return null;
        throw error;
      }
    },
    async list(folder, after) {
      await mkdir(fileOf(folder), { recursive: true });
      const keys = (await filesIn(fileOf(folder))).map((name) => folder + name);
      return keys.filter((key) => key > after && !key.endsWith(".draft")).sort();
    },
    remove: (key) => rm(fileOf(key), { force: true }),
  };
}
