// Lets the web app exported to the given folder start with no network.
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { generateSW } from "workbox-build";

const [folder = "dist/web"] = process.argv.slice(2);

// Installing fetches every screen, so it waits until the first one has had the network to itself.
await writeFile(
  path.join(folder, "register-sw.js"),
  `setTimeout(() => navigator.serviceWorker?.register("/sw.js").catch(console.warn), 2500);\n`,
);

const page = path.join(folder, "index.html");
const html = await readFile(page, "utf8");
await writeFile(
  page,
  html.replace("</body>", `<script src="/register-sw.js" async></script></body>`),
);

declare const caches: {
  match(address: string, options: { ignoreSearch: boolean }): Promise<Response | undefined>;
};

/** These come with their content, which shows long before the saved app could start. */
const drawnByServer = /^\/(explore$|farmhouses\/|stays\/[^/]+$)/;

/** Other languages' words and fonts, which are kept only once a reader has fetched them. */
const forSomeReaders = ["app-words-", "poppins-devanagari-"];

const { warnings } = await generateSW({
  globDirectory: folder,
  globPatterns: ["**/*.{html,js,css,woff2,ico,jpg}"],
  // Expo files the fonts under a folder named node_modules, which Workbox's default would skip.
  globIgnores: forSomeReaders.map((name) => `**/${name}*`),
  // This leaves room for the browser tests' export, which is not minified.
  maximumFileSizeToCacheInBytes: 6 * 2 ** 20,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  swDest: path.join(folder, "sw.js"),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  navigateFallback: "/index.html",
  navigateFallbackDenylist: [/^\/(v1|health)\//, /^[^?]*\./, drawnByServer],
  runtimeCaching: [
    {
      urlPattern: new RegExp(forSomeReaders.join("|")),
      handler: "CacheFirst",
      options: { cacheName: "languages", expiration: { maxEntries: 8 } },
    },
    {
      // Workbox copies these two functions as text, so they can use nothing from this file.
      urlPattern: ({ request, url }) =>
        request.mode === "navigate" && /^\/(explore|farmhouses|stays)/.test(url.pathname),
      handler: async ({ request }) => {
        const tooSlow = new Promise<undefined>((resolve) => setTimeout(resolve, 2000, undefined));
        const drawn = await Promise.race([fetch(request), tooSlow]).catch(() => undefined);
        if (drawn?.ok) return drawn;
        return (await caches.match("/index.html", { ignoreSearch: true })) ?? fetch(request);
      },
    },
    {
      // Only listing photos, which are public. The app saves an account's data itself.
      urlPattern: /\/v1\/photos\//,
      handler: "CacheFirst",
      options: { cacheName: "photos", expiration: { maxEntries: 400, purgeOnQuotaError: true } },
    },
  ],
});

// Workbox only warns of a file that it leaves out, and the app would then not start offline.
if (warnings.length > 0) throw new Error(warnings.join("\n"));
