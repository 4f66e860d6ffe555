// Draws the app's icon and splash mark: three cups, one of them different.
import { chromium } from "@playwright/test";
import { join } from "node:path";
import { launchOptions } from "./chromium.cjs";
import { ROOT } from "./run.mjs";

const cup = (x, y, filled) =>
  `<path d="M${x - 11} ${y}h22l-3 25h-16z" fill="${filled ? "#fff" : "none"}" stroke="#fff" stroke-width="3.4" stroke-linejoin="round"/>`;
const CUPS = cup(0, -31, true) + cup(-15, 3, false) + cup(15, 3, false);

// Android masks an adaptive icon down to its middle two thirds, so the mark is drawn smaller.
const IMAGES = [
  { path: "assets/images/icon.png", size: 1024, view: 100, background: "#aa33ff" },
  { path: "assets/images/mark.png", size: 1024, view: 140, background: "transparent" },
  {
    path: "fastlane/metadata/android/ja-JP/images/icon.png",
    size: 512,
    view: 100,
    background: "#aa33ff",
  },
  { path: "public/icon.png", size: 512, view: 100, background: "#aa33ff" },
];

const browser = await chromium.launch(launchOptions());
for (const { path, size, view, background } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0;background:${background}"><svg style="display:block" viewBox="${-view / 2} ${-view / 2} ${view} ${view}">${CUPS}</svg>`,
  );
  await page.screenshot({ path: join(ROOT, path), omitBackground: true });
}
await browser.close();
