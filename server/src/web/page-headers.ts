import type { Settings } from "../platform/settings";

const razorpay = "https://*.razorpay.com";
const google = "https://accounts.google.com/gsi/";

/** What the browser lets the web app load: its own files and photos, Razorpay, Google sign-in and the map. */
export function pageHeaders(
  { PUBLIC_URL, TILE_URL, PHOTO_CDN_URL }: Settings,
  otherApis: string[],
) {
  const cdn = URL.parse(PHOTO_CDN_URL)?.origin ?? [];
  // Not every browser takes an origin to cover its WebSockets.
  const live = [PUBLIC_URL, ...otherApis].map((origin) => origin.replace(/^http/, "ws"));
  const policy = {
    "default-src": ["'self'"],
    "script-src": ["'self'", razorpay, google],
    // React Native for Web writes its styles into the page as it runs.
    "style-src": ["'self'", "'unsafe-inline'", google],
    "img-src": ["'self'", "data:", "blob:", razorpay, cdn, tileOrigin(TILE_URL)].flat(),
    "font-src": ["'self'", "data:"],
    // A picked photo is read from a data or blob address before it is uploaded.
    "connect-src": ["'self'", "data:", "blob:", razorpay, google, ...otherApis, ...live],
    "frame-src": [razorpay, google],
    "form-action": ["'self'", razorpay],
    "frame-ancestors": ["'none'"],
    "object-src": ["'none'"],
    "base-uri": ["'none'"],
  };
  return {
    "content-security-policy": Object.entries(policy)
      .map(([directive, sources]) => `${directive} ${sources.join(" ")}`)
      .join("; "),
    // Google's and the banks' windows report back to the page that opened them.
    "cross-origin-opener-policy": "same-origin-allow-popups",
    // Google and tile servers check our origin. A path can hold a secret link, so it is never sent.
    "referrer-policy": "strict-origin",
  };
}

/** `https://{s}.tiles.example/{z}/{x}/{y}.png` gives `https://*.tiles.example`. */
function tileOrigin(tileUrl: string) {
  return tileUrl.split("/", 3).join("/").replace("{s}", "*");
}
