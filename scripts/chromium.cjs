const { existsSync } = require("node:fs");
const { delimiter, join } = require("node:path");

// The headless shell first: it runs the tests a third faster.
const NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

/** CHROMIUM_PATH, else the system's Chromium, else Playwright's own; undefined where there is none. */
function findChromium() {
  const onPath = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const playwrights = require("@playwright/test").chromium.executablePath();
  return process.env.CHROMIUM_PATH ?? [...onPath, playwrights].find((path) => existsSync(path));
}

const launchOptions = (...moreArgs) => ({
  executablePath: findChromium(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
    // No test can answer the system's save dialog, so a backup is a download unless a test stands in for it.
    "--disable-blink-features=FileSystemAccessLocal",
    ...moreArgs,
  ],
});

module.exports = { findChromium, launchOptions };
