const { transformSync } = require("esbuild");

// Plain TypeScript needs none of Expo's Babel preset, which takes many times as long.
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: "ts",
      format: "cjs",
      sourcemap: true,
      tsconfigRaw: { compilerOptions: { strict: true } },
    }),
};
