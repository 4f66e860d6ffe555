// In a browser a module is evaluated when it is first used. Metro's inline requires miss default
// imports, through which react-native-web alone would load every one of its components.
const web = { disableImportExportTransform: false, lazyImports: () => true };

module.exports = { presets: [["babel-preset-expo", { web }]] };
