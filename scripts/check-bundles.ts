import { readFile } from "node:fs/promises";
import path from "node:path";
import { filesIn } from "@amrai/server/web/files-in";

const bundles = [
  { name: "server", folder: "server/dist", maps: /^main\.js\.map$/ },
  { name: "web", folder: "app/dist", maps: /\/js\/web\/.*\.map$/ },
  { name: "Android", folder: "app/dist", maps: /\/js\/android\/.*\.map$/ },
  { name: "iOS", folder: "app/dist", maps: /\/js\/ios\/.*\.map$/ },
];

const notForProduction = /(^|\/)(dev|test|e2e|bench)\/|\.test\.tsx?$|stand-in/;

/** Fails unless all four production bundles exist, and their source maps name no dev or test file. */
export async function checkBundles(root: string) {
  for (const { name, folder, maps } of bundles) {
    const sources = await ourSources(path.join(root, folder), maps);
    if (sources.length === 0) throw new Error(`The ${name} bundle or its source map is missing.`);

    const strays = sources.filter((source) => notForProduction.test(source));
    if (strays.length > 0) throw new Error(`The ${name} bundle holds ${strays.join(", ")}.`);
  }
}

async function ourSources(folder: string, maps: RegExp) {
  const sources: string[] = [];
  for (const name of (await filesIn(folder)).filter((file) => maps.test(file))) {
    const map = JSON.parse(await readFile(path.join(folder, name), "utf8")) as {
      sources: string[];
    };
    sources.push(...map.sources.filter((source) => !source.includes("node_modules/")));
  }
  return sources;
}
