const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

const plainNode = (displayName, testMatch) => ({
  displayName,
  testMatch,
  moduleNameMapper,
  transform: { "\\.ts$": "<rootDir>/test/support/esbuild-transform.js" },
  // Jest's sandbox makes each use of a global slow, and the statistics use these in every loop.
  sandboxInjectedGlobals: ["Math", "Number", "Object", "Array", "JSON"],
});

const SHIPPED_AS_MODULES = "react-redux|immer|@reduxjs|@gorhom|@rn-primitives";

const tablet = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/{lib,test}/**/*.test.tsx"],
  moduleNameMapper: {
    ...moduleNameMapper,
    // Metro takes this from source, where Babel can make its worklets.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
    "^react-native-gesture-handler$": "<rootDir>/node_modules/react-native-gesture-handler/src",
  },
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/native/stand-ins.ts"],
  transform: { "\\.md$": "<rootDir>/test/native/markdown-asset.js" },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${SHIPPED_AS_MODULES}|`),
  ),
});

module.exports = {
  // A first test waits for React Native to be transformed, while the other checks share the cores.
  testTimeout: 600_000,
  projects: [
    plainNode("logic", ["<rootDir>/lib/**/*.test.ts", "<rootDir>/test/*.test.ts"]),
    plainNode("reference", ["<rootDir>/test/reference/*.test.ts"]),
    tablet("android"),
    tablet("ios"),
  ],
};
