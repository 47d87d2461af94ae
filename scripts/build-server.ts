import { bundleServer } from "./bundle-server";

console.log(`Built ${await bundleServer()}`);
