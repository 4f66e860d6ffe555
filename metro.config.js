const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The browser's SQLite and the hints ship as assets.
config.resolver.assetExts.push("wasm", "md");

module.exports = config;
