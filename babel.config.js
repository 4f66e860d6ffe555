// In a browser a module is evaluated when it is first used. Metro's inline requires miss default
// imports, through which react-native-web alone would load every one of its components.
const web = { disableImportExportTransform: false, lazyImports: () => true };

const isRouteMatcher = (path) => /expo-router.+getStateFromPath/.test(path);

module.exports = {
  presets: [["babel-preset-expo", { web }]],
  overrides: [{ test: isRouteMatcher, plugins: ["./scripts/plain-compare"] }],
};
