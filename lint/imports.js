/** A server feature imports only features on the rows below its own. */
const serverRows = [
  ["privacy"],
  ["staff"],
  ["groups", "messages", "webhooks"],
  ["search", "reviews", "wishlist", "earnings", "calendar-sync", "diary", "insights", "disputes"],
  ["offers", "problems", "deposits"],
  ["bookings", "own-bookings"],
  ["calendar", "threads", "payouts"],
  ["payments", "tax"],
  ["listings", "transfers"],
  ["kyc", "agreements", "teams"],
  ["notifications"],
  ["accounts", "media", "ledger", "audit", "locations"],
  ["journal"],
];

/** The same holds for the app's folders, and for the features in each of its four sides. */
const appFloors = [
  ["shell"],
  ["staff", "hosting", "guest", "account"],
  ["shared"],
  ["navigation", "adapters"],
  ["ui"],
  ["api"],
  ["device"],
];

const appRows = {
  staff: [["desk"], ["review-queue"]],
  hosting: [
    ["dashboard"],
    ["bookings", "offers", "today", "team"],
    ["own-bookings"],
    ["calendar", "listing-editor"],
    ["calendar-sync", "kyc", "tax"],
  ],
  guest: [
    ["reviews"],
    ["trips"],
    ["checkout", "offers", "groups", "wishlist"],
    ["property", "explore"],
  ],
  account: [["profile"], ["sign-in", "inbox", "policy"]],
};

const standIns = {
  regex: "(^|/)(dev|test|e2e|bench)/|^@amrai/dev",
  message: "Stand-ins are handed in by the dev entry point.",
};
const withExtension = {
  regex: "\\.tsx?$",
  message: "Metro's dev server drops the extension, so a .web file would be sent itself.",
};
const adapters = { regex: "/adapters/", message: "Only an entry point imports an adapter." };
const theApp = { regex: "^@amrai/app|/app/src/", message: "Share code through core." };
const theServer = { regex: "^@amrai/server|/server/src/", message: "Share code through core." };
const nodeItself = { regex: "^node:", message: "Core does no I/O." };
const yearlessDates = {
  regex: "^@amrai/core/(wording|nights)$",
  importNames: ["formatDay", "formatDays", "formatInstant", "formatNights"],
  message: "Use ui/dates, which shows the year of a date that is not in this one.",
};
const inTheApp = [theServer, adapters, yearlessDates];

const secondRootView = {
  regex: "^react-native-gesture-handler$",
  importNames: ["GestureHandlerRootView"],
  message: "On Android a second root view swallows every touch. The shell has the only one.",
};

const nativeModal = {
  regex: "^react-native$",
  importNames: ["Modal"],
  message: "iOS can strand this over the app. Use Sheet, or ui/modal.",
};
const webOnly = {
  regex: "\\.web$",
  message: "What serves a browser must not change what a phone mounts. Give this file a .web twin.",
};
const phoneTraps = [secondRootView, nativeModal, webOnly];

export const importRules = [
  forbid("core/src/**", [theApp, theServer, nodeItself]),
  forbid("server/src/**", [theApp]),
  forbid("server/src/{platform,ports}/**", [theApp, adapters, { regex: "/features/" }]),
  ...onRows("server/src/features", serverRows, [theApp, adapters]),
  ...onRows("app/src", appFloors, [...inTheApp, ...phoneTraps], appRows),
  ...onRows("app/src", appFloors, inTheApp, appRows).map(forWebFiles),
  forbid("app/src/shell/root.tsx", [...inTheApp, nativeModal, webOnly]),
];

/** Where two entries match a file, the later one replaces the earlier. */
function onRows(parent, rows, patterns, innerRows = {}) {
  const reach = (folders, message) => ({ regex: `^(\\.\\./)+(${folders.join("|")})/`, message });
  const onNoRow = reach(rows.flat(), "Give this folder a row in lint/imports.js.");
  const placed = rows.flatMap((row, index) =>
    row.flatMap((folder) => {
      const notBelow = rows.slice(0, index + 1).flat();
      const upward = reach(
        notBelow.filter((other) => other !== folder),
        `${folder} may import only what is on the rows below it.`,
      );
      const [path, own] = [`${parent}/${folder}`, [...patterns, upward]];
      const inner = innerRows[folder] ? onRows(path, innerRows[folder], own) : [];
      return [forbid(`${path}/**`, own), ...inner];
    }),
  );
  return [forbid(`${parent}/*/**/*`, [...patterns, onNoRow]), ...placed];
}

function forWebFiles({ files: [folder], rules }) {
  return { files: [folder.replace(/\*\*(\/\*)?$/, "**/*.web.{ts,tsx}")], rules };
}

function forbid(files, patterns) {
  return {
    files: [files],
    rules: {
      "no-restricted-imports": ["error", { patterns: [standIns, withExtension, ...patterns] }],
    },
  };
}
