const phone = (platform, files) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = preset.transform["\\.[jt]sx?$"];
  const babel = [
    "<rootDir>/test/compile-once.js",
    {
      // As for the phones, whose engine needs far less rewritten.
      caller: { ...caller, engine: "hermes" },
      // As in Metro, a module runs at its first use, so a test compiles only what it draws.
      presets: [[require.resolve("babel-preset-expo"), { lazyImports: true }]],
      plugins: [require.resolve("@babel/plugin-transform-dynamic-import")],
    },
  ];
  const [untransformed, ...rest] = preset.transformIgnorePatterns;
  return {
    ...preset,
    transform: { ...preset.transform, "\\.[jt]sx?$": babel, "\\.mjs$": babel },
    // These also ship only as ES modules.
    transformIgnorePatterns: [
      untransformed.replace("(?!(", "(?!(lucide-react-native|@shopify|gifted-charts|@maplibre|"),
      ...rest,
    ],
    // Time passes only while a test waits for something, and so always inside act().
    fakeTimers: { enableGlobally: true },
    testMatch: files,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    setupFilesAfterEnv: ["<rootDir>/test/native-modules.tsx"],
  };
};

module.exports = {
  // Only what differs between the phones runs under both.
  projects: [
    phone("android", ["**/*.test.ts?(x)"]),
    phone("ios", ["**/*.phones.test.ts?(x)", "**/adapters/*.test.ts?(x)"]),
  ],
  // In one process, the platforms share what Babel has compiled.
  maxWorkers: 1,
  // The first test on a cold cache compiles most of React Native.
  testTimeout: 180_000,
};
