import globals from "globals";
import { defineConfig } from "oxlint";
import { importRules } from "./lint/imports.js";
import { strictRules, typedRules } from "./lint/strict.js";

const tests = ["**/*.test.{ts,tsx}", "test/**", "e2e/**", "app/test/**"];

const onPhones = [...Object.keys(globals["react-native"]), "btoa", "TextEncoder"];
const onlyInBrowsers = Object.keys(globals.browser).filter((name) => !onPhones.includes(name));

const off = (...rules) => Object.fromEntries(rules.map((rule) => [rule, "off"]));

export default defineConfig({
  plugins: ["typescript", "import"],
  categories: { correctness: "error" },
  rules: {
    ...strictRules,
    ...typedRules,
    "no-unused-vars": ["error", { ignoreRestSiblings: true }],
    "import/no-cycle": ["error", { ignoreTypes: false }],
  },
  overrides: [
    {
      files: ["app/src/**", "dev/app/**"],
      plugins: ["react"],
      rules: { "react/rules-of-hooks": "error", ...off("react/refs", "react/set-state-in-effect") },
    },
    {
      files: ["app/src/**", "core/src/**"],
      rules: {
        "no-restricted-properties": [
          "error",
          { property: "toSorted", message: "Hermes lacks it." },
          { property: "groupBy", message: "Hermes lacks it." },
        ],
      },
    },
    // These type-check, since the app also runs in a browser, and then crash on a phone.
    { files: ["app/src/**"], rules: { "no-restricted-globals": ["error", ...onlyInBrowsers] } },
    {
      files: ["**/*.web.{ts,tsx}", "**/adapters/{leaflet-*,load-script.ts}"],
      rules: off("no-restricted-globals"),
    },
    ...importRules,
    {
      files: tests,
      rules: off("no-restricted-imports", "no-restricted-globals", "no-restricted-properties"),
    },
    {
      files: [...tests, "**/*.{js,mjs,cjs}", "**/*.config.ts"],
      rules: off(
        ...Object.keys(typedRules),
        "typescript/require-array-sort-compare",
        "typescript/no-useless-default-assignment",
      ),
    },
  ],
});
