import expo from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";
import globals from "globals";
import { configs as typescript } from "typescript-eslint";
import hermes from "./scripts/eslint-hermes.mjs";

/** Top to bottom: a layer imports only from those after it. */
const LAYERS = [
  "app",
  "lib/components",
  "lib/hooks",
  "lib/state",
  "lib/export",
  "lib/charts",
  "lib/storage",
  "lib/device",
  ["lib/theme.ts", "lib/colours.ts", "lib/i18n.ts", "lib/error-log.ts"],
  "lib/overview",
  "lib/tablets",
  "lib/paper",
  "lib/records",
  "lib/methods",
  "lib/study",
  "lib/stats",
].map((layer) => [layer].flat());

const TESTS = ["**/*.test.{ts,tsx}", "test/**", "e2e/**", "bench/**"];

const onlyImports = (regex, message) => ({
  "@typescript-eslint/no-restricted-imports": ["error", { patterns: [{ regex, message }] }],
});

export default defineConfig(
  { ignores: ["dist", ".expo", "android", "ios", "test-results"] },
  expo,
  { linterOptions: { reportUnusedDisableDirectives: "error" } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.recommended],
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", varsIgnorePattern: "^_" },
      ],
    },
  },
  {
    files: ["{app,lib}/**/*.{ts,tsx}"],
    ignores: TESTS,
    extends: [typescript.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", varsIgnorePattern: "^_" },
      ],
      "@typescript-eslint/no-unnecessary-condition": [
        "error",
        { allowConstantLoopConditions: true },
      ],
      // tsc checks this, and sooner.
      "import/namespace": "off",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: LAYERS.map((target, index) => ({
            target,
            from: ["test", "e2e", ...LAYERS.slice(0, index).flat()],
            message: "A folder imports only from those below it.",
          })),
        },
      ],
    },
  },
  {
    files: ["lib/{overview,tablets,paper,records,methods,study}/**"],
    ignores: [...TESTS, "lib/study/message.ts"],
    rules: onlyImports(
      "^(?!\\.|@/lib/|@/assets/hints$|zod/mini$|fast-deep-equal$)",
      "These folders know nothing of React, Expo or Japanese.",
    ),
  },
  {
    files: ["lib/charts/**"],
    ignores: TESTS,
    rules: onlyImports(
      "^(?!\\.$|\\./|@/lib/(study|stats)/)",
      "Charts know nothing of React, Expo or Japanese.",
    ),
  },
  {
    files: ["lib/stats/**"],
    ignores: TESTS,
    rules: onlyImports("^(?!\\./)", "Statistics import nothing."),
  },
  hermes,
  {
    files: ["{app,lib}/**/*.tsx"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        ...hermes.rules["no-restricted-syntax"],
        {
          selector: 'TemplateLiteral[quasis.0.value.raw="/study/"][quasis.1.value.raw=/^\\u002F/]',
          message: "tsc cannot check this address. Write { pathname, params }.",
        },
      ],
    },
  },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ["{scripts,plugins}/**", "*.config.*"], languageOptions: { globals: globals.node } },
);
