const { getDefaultConfig } = require("expo/metro-config");

// The development app shares this file, and Expo runs in the folder of the app that it builds.
const config = getDefaultConfig(process.cwd());

config.resolver.assetExts.push("woff2");

// A module runs when it is first used, so a start pays for no form, sheet or map.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
