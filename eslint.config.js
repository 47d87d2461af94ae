import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import ts from "typescript-eslint";

/** A server feature imports only features on the rows below its own. */
const featureRows = [
  ["privacy"],
  ["staff"],
  ["groups", "webhooks"],
  ["search", "reviews", "wishlist", "earnings", "calendar-sync", "diary"],
  ["bookings", "own-bookings"],
  ["calendar", "payouts"],
  ["listings", "payments"],
  ["kyc"],
  ["notifications"],
  ["accounts", "media", "ledger", "audit"],
];

const tests = ["**/*.test.{ts,tsx}", "test/**", "e2e/**", "app/test/**"];

const onPhones = [...Object.keys(globals["react-native"]), "btoa", "TextEncoder"];
const onlyInBrowsers = Object.keys(globals.browser).filter((name) => !onPhones.includes(name));

const standIns = {
  regex: "(^|/)(dev|test|e2e|bench)/|^@amrai/dev",
  message: "Stand-ins are handed in by the dev entry point.",
};
const adapters = { regex: "/adapters/", message: "Only an entry point imports an adapter." };
const theApp = { regex: "^@amrai/app|/app/src/", message: "Share code through core." };
const theServer = { regex: "^@amrai/server|/server/src/", message: "Share code through core." };

function forbid(files, patterns) {
  return {
    files,
    ignores: tests,
    rules: { "no-restricted-imports": ["error", { patterns: [standIns, ...patterns] }] },
  };
}

const importDirection = featureRows.flatMap((row, index) =>
  row.map((feature) => {
    const notBelow = featureRows
      .slice(0, index + 1)
      .flat()
      .filter((other) => other !== feature);
    return forbid(
      [`server/src/features/${feature}/**`],
      [
        theApp,
        adapters,
        {
          regex: `^(\\.\\./)+(${notBelow.join("|")})/`,
          message: `${feature} may import only the features below it.`,
        },
      ],
    );
  }),
);

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", ".data/", "**/test-results/", "**/playwright-report/"]),
  js.configs.recommended,
  ts.configs.strictTypeChecked,
  {
    languageOptions: {
      globals: globals.node,
      parserOptions: {
        project: ["tsconfig.json", "app/tsconfig.json"],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      "@typescript-eslint/no-confusing-void-expression": "off",
      "@typescript-eslint/no-misused-promises": [
        "error",
        { checksVoidReturn: { attributes: false } },
      ],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: [...tests, "**/*.{js,mjs,cjs}", "**/*.config.ts"],
    extends: [ts.configs.disableTypeChecked],
    rules: {
      "@typescript-eslint/no-explicit-any": "off",
      "@typescript-eslint/no-non-null-assertion": "off",
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  {
    files: ["app/src/**", "dev/app/**"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: ["app/src/**", "core/src/**"],
    ignores: tests,
    rules: {
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes lacks it." },
        { property: "groupBy", message: "Hermes lacks it." },
      ],
    },
  },
  {
    // These type-check, since the app also runs in a browser, and then crash on a phone.
    files: ["app/src/**"],
    ignores: [...tests, "**/*.web.{ts,tsx}", "**/adapters/{leaflet-*,load-script.ts}"],
    rules: { "no-restricted-globals": ["error", ...onlyInBrowsers] },
  },
  forbid(["core/src/**"], [theApp, theServer, { regex: "^node:", message: "Core does no I/O." }]),
  forbid(["app/src/**"], [theServer]),
  forbid(["server/src/**"], [theApp]),
  forbid(["server/src/{platform,ports}/**"], [theApp, adapters, { regex: "/features/" }]),
  importDirection,
);
