import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const root = join(__dirname, "..");

/** Generates the native projects in a scratch folder, which needs no platform SDK, and reads them. */
function prebuild(variant) {
  const folder = mkdtempSync(join(tmpdir(), "prebuild-"));
  try {
    for (const name of ["package.json", "app.config.ts", "assets/images"])
      cpSync(join(root, name), join(folder, name), { recursive: true });
    symlinkSync(join(root, "node_modules"), join(folder, "node_modules"), "junction");
    execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
      cwd: folder,
      env: {
        ...process.env,
        APP_VARIANT: variant,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        CI: "1",
      },
      stdio: "pipe",
    });
    const read = (...path) => readFileSync(join(folder, ...path), "utf8");
    const xcodeProject = readdirSync(join(folder, "ios")).find((name) =>
      name.endsWith(".xcodeproj"),
    );
    const target = xcodeProject.replace(".xcodeproj", "");
    return {
      manifest: read("android/app/src/main/AndroidManifest.xml"),
      project: read("ios", xcodeProject, "project.pbxproj"),
      info: read("ios", target, "Info.plist"),
      expo: read("ios", target, "Supporting/Expo.plist"),
    };
  } finally {
    rmSync(folder, { recursive: true });
  }
}

function permissions(manifest, removed) {
  const tags = manifest
    .match(/<uses-permission [^>]+>/g)
    .filter((tag) => tag.includes('tools:node="remove"') === removed);
  return tags.map((tag) => tag.match(/android\.permission\.(\w+)/)[1]).sort();
}

test("by default the build is the release: no network, storage, overlay, cloud backup or updates", () => {
  const { manifest, project, info, expo } = prebuild(undefined);
  expect(permissions(manifest, false)).toEqual(["VIBRATE"]);
  expect(permissions(manifest, true)).toEqual([
    "ACCESS_NETWORK_STATE",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:enableOnBackInvokedCallback="false"');
  expect(manifest).toContain('android:screenOrientation="unspecified"');
  expect(manifest).toContain('"expo.modules.updates.ENABLED" android:value="false"');
  expect(expo).toMatch(/EXUpdatesEnabled<\/key>\s*<false\/>/);
  expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  expect(info).toMatch(/UIInterfaceOrientationPortrait[^]*UIInterfaceOrientationLandscapeLeft/);
});

test("the development variant can reach Metro", () => {
  expect(permissions(prebuild("development").manifest, false)).toContain("INTERNET");
});
