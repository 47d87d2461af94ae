import path from "node:path";
import { build } from "esbuild";
import server from "../server/package.json" with { type: "json" };

/** Bundles our own source into one file in `server/dist`. Libraries load from `node_modules`. */
export async function bundleServer({ entry = "server/src/main.ts", name = "main.js" } = {}) {
  const absWorkingDir = path.join(import.meta.dirname, "..");
  const outfile = path.join(absWorkingDir, "server/dist", name);
  await build({
    absWorkingDir,
    entryPoints: [entry],
    outfile,
    bundle: true,
    external: Object.keys(server.dependencies).filter((library) => !library.startsWith("@amrai/")),
    platform: "node",
    target: "node20",
    format: "esm",
    sourcemap: true,
  });
  return outfile;
}
