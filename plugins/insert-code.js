const { CodeGenerator } = require("expo/config-plugins");

/** Puts lines into a generated file, after the one that matches `anchor`. It throws if the template has none. */
exports.insertCode = (config, { tag, anchor, code, offset = 1 }) => {
  config.modResults.contents = CodeGenerator.mergeContents({
    src: config.modResults.contents,
    newSrc: code.replace(/^\n/, ""),
    comment: "//",
    tag,
    anchor,
    offset,
  }).contents;
  return config;
};
