// Bundles the JavaScript for both tablets, which catches imports that only the browser accepts.
import { run } from "./run.mjs";

run("npx", [
  "expo",
  "export",
  "--platform",
  "android",
  "--platform",
  "ios",
  "--no-bytecode",
  "--no-minify",
  "--output-dir",
  ".expo/native-bundles",
]);
