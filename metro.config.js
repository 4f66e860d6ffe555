const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The browser's SQLite and the hints ship as assets.
config.resolver.assetExts.push("wasm", "md");

// A module is evaluated when it is first used, which keeps most of them out of start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
