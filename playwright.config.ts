import { defineConfig } from "@playwright/test";
import { launchOptions } from "./scripts/chromium.cjs";

const port = process.env.E2E_PORT ?? "4121";

export default defineConfig({
  projects: [
    { name: "tests", testDir: "e2e" },
    { name: "screenshots", testDir: "e2e", testMatch: "screenshots.ts" },
  ],
  fullyParallel: true,
  workers: "100%",
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 820, height: 1180 },
    locale: "ja-JP",
    timezoneId: "Asia/Tokyo",
    actionTimeout: 30_000,
    // Filling the offline cache costs more than most tests do. Those that need it ask for it.
    serviceWorkers: "block",
    // A test's page is gone before optimising its code has paid off.
    launchOptions: launchOptions("--js-flags=--no-opt --no-maglev --liftoff-only"),
  },
  webServer: { command: "node scripts/serve.mjs", port: Number(port), env: { PORT: port } },
});
