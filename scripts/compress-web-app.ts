import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { filesIn } from "@amrai/server/web/files-in";

const compressible = /\.(js|css|json|svg|ico)$/;

/** Writes Brotli and gzip copies beside each file, so the server never compresses on request. */
export async function compressWebApp(folder: string) {
  const names = (await filesIn(folder)).filter((name) => compressible.test(name));
  await Promise.all(
    names.map(async (name) => {
      const file = path.join(folder, name);
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}
