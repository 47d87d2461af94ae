/** As in Metro, a module runs at its first use, so a test loads only what it draws. */
const lazily = { lazy: { patterns: [".*"] } };

/** Babel takes a minute over React Native for each phone, and SWC a few seconds for both. */
const swc = (parser, module = lazily) => [
  "@swc/jest",
  {
    jsc: {
      parser,
      target: "es2022",
      // FlatList declares `state` only for its type, and defining it again would throw.
      transform: { react: { runtime: "automatic" }, useDefineForClassFields: false },
    },
    module,
  },
];

const phone = (platform, files, standIns) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...rest] = preset.transformIgnorePatterns;
  const { "\\.[jt]sx?$": babel, ...assets } = preset.transform;
  return {
    ...preset,
    transform: {
      "\\.test\\.tsx?$": swc({ syntax: "typescript", tsx: true }, {}),
      "\\.ts$": swc({ syntax: "typescript" }),
      "\\.tsx$": swc({ syntax: "typescript", tsx: true }),
      "\\.m?js$": swc({
        syntax: "flow",
        jsx: true,
        enums: true,
        components: true,
        patternMatching: true,
      }),
      ...assets,
    },
    // These also ship only as ES modules.
    transformIgnorePatterns: [
      untransformed.replace(
        "(?!(",
        "(?!(lucide-react-native|@shopify|gifted-charts|@maplibre|@formatjs|intl-messageformat|",
      ),
      ...rest,
    ],
    // Time passes only while a test waits for something, and so always inside act().
    fakeTimers: { enableGlobally: true },
    testMatch: files,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    globals: { platform, __DEV__: true },
    // Looking up a global in jest's sandbox is slow, and React looks up several for each element.
    sandboxInjectedGlobals: ["Object", "Array", "Error", "String", "Math", "Set", "__DEV__"],
    moduleNameMapper: { ...preset.moduleNameMapper, ...standIns },
    setupFiles: ["<rootDir>/test/build-settings.js", ...preset.setupFiles],
    setupFilesAfterEnv: ["<rootDir>/test/native-modules.tsx"],
  };
};

module.exports = {
  // Only what differs between the phones runs under both.
  projects: [
    phone("android", ["**/*.test.ts?(x)"], {
      // The real ones are drawn under iOS.
      "^lucide-react-native/icons/": "<rootDir>/test/icon.ts",
    }),
    phone("ios", ["**/*.phones.test.ts?(x)", "**/adapters/*.test.ts?(x)"]),
  ],
  maxWorkers: 1,
  testTimeout: 120_000,
};
