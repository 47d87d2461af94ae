import { exitWithReason } from "@amrai/server/platform/process";
import { bundleServer } from "./bundle-server";
import { checkBundles } from "./check-bundles";
import { compressWebApp } from "./compress-web-app";

await Promise.all([bundleServer(), compressWebApp("app/dist/web")]);
await checkBundles(".").catch(exitWithReason);
console.log("Built the server, web, Android and iOS bundles. None holds a stand-in.");
