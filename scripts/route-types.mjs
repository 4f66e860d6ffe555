// Declares the app's addresses to TypeScript, which Expo otherwise does only while its dev server runs.
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT, run } from "./run.mjs";

const types = join(ROOT, ".expo", "types");
const stamp = join(types, "routes.txt");
const routes = readdirSync(join(ROOT, "app"), { recursive: true }).sort().join("\n");

if (!existsSync(stamp) || readFileSync(stamp, "utf8") !== routes) {
  rmSync(types, { recursive: true, force: true });
  run("npx", ["expo", "customize", "tsconfig.json"], { stdio: ["inherit", 2, 2] });
  // Expo only logs a failure, and without the file every address would pass.
  if (!existsSync(join(types, "router.d.ts")))
    throw new Error("Expo wrote no types for the routes");
  writeFileSync(stamp, routes);
}
