import { copyFileSync } from "node:fs";
import { join } from "node:path";
import { generateSW } from "workbox-build";
import { ROOT, run } from "./run.mjs";

const dist = join(ROOT, "dist");

run("npx", ["tsx", "scripts/web-fonts.ts"]);
run("npx", ["expo", "export", "--platform", "web", "--output-dir", "dist"]);

// Many static hosts answer an unknown address with this page, which lets a deep link open the app.
copyFileSync(join(dist, "index.html"), join(dist, "404.html"));

const { warnings } = await generateSW({
  globDirectory: dist,
  globPatterns: ["**/*"],
  // The fonts and SQLite sit under assets/node_modules, which is ignored by default.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  swDest: join(dist, "sw.js"),
  navigateFallback: "/index.html",
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  // A new version waits until every tab has closed, so it never interrupts a sheet.
  skipWaiting: false,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));
