const phone = (platform) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform["\\.[jt]sx?$"];
  const babel = [
    transformer,
    {
      ...options,
      presets: ["babel-preset-expo"],
      plugins: ["@babel/plugin-transform-dynamic-import"],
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
    roots: ["<rootDir>/src", "<rootDir>/test"],
    setupFilesAfterEnv: ["<rootDir>/test/native-modules.tsx"],
  };
};

module.exports = {
  projects: [phone("ios"), phone("android")],
  maxWorkers: 2,
  // The first test on a cold cache compiles most of React Native.
  testTimeout: 180_000,
};
